import { useAlertSetup } from "../../hooks/useAlerts.js";
import { Banner } from "../ui/index.js";
import OpenSettingsButton from "./OpenSettingsButton.jsx";

export default function AlertsOffBanner() {
	const areNotificationsOn = useAlertSetup((setup) => setup.areNotificationsOn);
	if (areNotificationsOn) return null;

	return (
		<Banner icon="notifications-off" message="Alerts off — enable in system settings">
			<OpenSettingsButton />
		</Banner>
	);
}
