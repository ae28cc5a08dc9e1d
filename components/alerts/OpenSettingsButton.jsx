import { useAction } from "../../hooks/useAction.js";
import { useTablet } from "../../hooks/useTablet.js";
import { Button } from "../ui/index.js";

export default function OpenSettingsButton() {
	const { notifications } = useTablet().device;
	const [openSettings] = useAction(() => notifications.openSettings());
	return <Button label="Open system settings" onPress={openSettings} />;
}
