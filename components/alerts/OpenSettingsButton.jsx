import { useOpenSystemSettings } from "../../hooks/useAlerts.js";
import { Button } from "../ui/index.js";

export default function OpenSettingsButton() {
	return <Button label="Open system settings" onPress={useOpenSystemSettings()} />;
}
