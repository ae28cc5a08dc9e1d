import { useIsOffline } from "../../hooks/useWorkspace.js";
import Chip from "./Chip.jsx";

/** Says why a dialog's buttons are off, since the dialog covers the offline banner. */
export default function OfflineChip() {
	return useIsOffline() && <Chip label="Tablet offline" icon="cloud-offline" tone="brand" />;
}
