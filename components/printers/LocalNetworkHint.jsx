import { useAction } from "../../hooks/useAction.js";
import { usePrintSetup } from "../../hooks/usePrinting.js";
import { useTablet } from "../../hooks/useTablet.js";
import { Banner, Button } from "../ui/index.js";

/** An iPad doesn't tell that this permission was refused: its printers just can't be reached. */
export default function LocalNetworkHint({ printers }) {
	const { needsLocalNetworkPermission, openAppSettings } = useTablet().device;
	const { statuses } = usePrintSetup();
	const [openSettings] = useAction(() => openAppSettings());
	const isUnreachable = ({ id, connection }) =>
		connection === "tcp" && statuses[id] === "unreachable";
	if (!needsLocalNetworkPermission || !printers.some(isUnreachable)) return null;

	return (
		<Banner
			inset
			icon="wifi"
			message="If the printer is on, check that Passbell has the Local Network permission."
		>
			<Button label="Open system settings" onPress={openSettings} />
		</Banner>
	);
}
