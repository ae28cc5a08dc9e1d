import { ListRow } from "../ui/index.js";

export default function NoPrinters({
	advice = "An admin can add one in Settings, under Printers.",
}) {
	return (
		<ListRow icon="print-outline" tone="muted" title="No printers on this tablet" detail={advice} />
	);
}
