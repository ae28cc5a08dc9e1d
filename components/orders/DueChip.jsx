import { useMoney } from "../../hooks/useWorkspace.js";
import { Chip } from "../ui/index.js";

/** Appears while there is money to collect or to give back. */
export default function DueChip({ order: { amountDue } }) {
	const money = useMoney();

	if (amountDue > 0) return <Chip label={`Collect ${money(amountDue)}`} tone="brand" />;
	if (amountDue < 0) return <Chip label="Refund due" icon="return-up-back" tone="danger" />;
	return null;
}
