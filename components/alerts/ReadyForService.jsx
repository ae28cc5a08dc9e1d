import { useNavigation } from "@react-navigation/native";
import { counted } from "../../constants/wording.js";
import { useAction } from "../../hooks/useAction.js";
import { useAlertSetup, useFreshAlertSetup } from "../../hooks/useAlerts.js";
import { usePrinterReadiness } from "../../hooks/usePrinting.js";
import { useHasAdminRights, useTablet } from "../../hooks/useTablet.js";
import { useToast } from "../../hooks/useToast.js";
import { useIsOffline, useWorkspace } from "../../hooks/useWorkspace.js";
import { Button, Caption, Heading } from "../ui/index.js";
import OpenSettingsButton from "./OpenSettingsButton.jsx";
import ReadinessRow from "./ReadinessRow.jsx";

export default function ReadyForService() {
	useFreshAlertSetup();
	const checks = [
		useNotificationsCheck(),
		useDoNotDisturbCheck(),
		useBatteryCheck(),
		useConnectionCheck(),
		usePrintersCheck(),
	].filter(Boolean);
	// Counted at the top, as the last checks are out of sight on a small tablet.
	const needyCount = checks.filter(({ isReady }) => !isReady).length;

	return (
		<>
			<Heading title="Ready for service" size="lg">
				{needyCount > 0 && (
					<Caption tone="danger">{counted(needyCount, "needs", "need")} attention</Caption>
				)}
			</Heading>
			{checks.map((check) => (
				<ReadinessRow key={check.title} {...check} />
			))}
		</>
	);
}

function useNotificationsCheck() {
	const isReady = useAlertSetup((setup) => setup.areNotificationsOn);
	const detail = isReady
		? "Allowed, with sound"
		: "Off or muted, so nothing rings once Passbell leaves the screen";

	return {
		icon: "notifications-outline",
		title: "Notifications",
		detail,
		isReady,
		fix: <OpenSettingsButton />,
	};
}

function useDoNotDisturbCheck() {
	const { doNotDisturb } = useTablet().device;
	const isReady = useAlertSetup((setup) => !setup.isDoNotDisturbOn);
	const [openSettings] = useAction(() => doNotDisturb.openSettings());
	if (!doNotDisturb.isDetectable) return null;

	const detail = isReady
		? "Off, so it silences nothing"
		: "On, so new orders may arrive in silence";

	return {
		icon: "moon-outline",
		title: "Do Not Disturb",
		detail,
		isReady,
		fix: <Button label="Open Do Not Disturb" onPress={openSettings} />,
	};
}

function useBatteryCheck() {
	const { battery, backgroundWork } = useTablet().device;
	const isReady = useAlertSetup((setup) => !setup.isBatteryOptimised);
	const [askForExemption] = useAction(() => battery.askForExemption());
	if (!backgroundWork.keepsWatching) return null;

	const detail = isReady
		? "Off for Passbell, so it keeps watching with the screen off"
		: "Android may stop Passbell while the screen is off";

	return {
		icon: "battery-charging-outline",
		title: "Battery optimisation",
		detail,
		isReady,
		fix: <Button label="Keep Passbell running" onPress={askForExemption} />,
	};
}

function useConnectionCheck() {
	const { watch } = useWorkspace();
	const toast = useToast();
	const isReady = !useIsOffline();
	const [reconnect, isReconnecting] = useAction(async () => {
		const wasAnswered = await watch.check();
		if (!wasAnswered) toast("danger", "Still can’t reach the server");
	});
	const detail = isReady ? "The server is answering" : "Can’t reach the server. Check the Wi-Fi.";

	return {
		icon: "wifi",
		title: "Connection",
		detail,
		isReady,
		fix: <Button label="Try again" busy={isReconnecting} onPress={reconnect} />,
	};
}

function usePrintersCheck() {
	const navigation = useNavigation();
	const hasAdminRights = useHasAdminRights();
	const { isReady, summary } = usePrinterReadiness();
	const openPrinters = () => navigation.navigate("Settings", { section: "Printers" });

	return {
		icon: "print-outline",
		title: "Printers",
		detail: summary,
		isReady,
		fix: hasAdminRights && <Button label="Open Printers" onPress={openPrinters} />,
	};
}
