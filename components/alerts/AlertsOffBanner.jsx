import { useAlertSetup, useOpenSystemSettings } from "../../hooks/useAlerts.js";
import { Status } from "../ui/index.js";

export default function AlertsOffBanner() {
	const areNotificationsOn = useAlertSetup((setup) => setup.areNotificationsOn);
	const openSettings = useOpenSystemSettings();
	if (areNotificationsOn) return null;

	return (
		<Status
			icon="notifications-off"
			message="Alerts off — enable in system settings"
			action="Open system settings"
			onPress={openSettings}
		/>
	);
}
