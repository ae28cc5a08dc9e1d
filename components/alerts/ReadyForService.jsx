import { useNavigation } from "@react-navigation/native";
import { useAction } from "../../hooks/useAction.js";
import { useAlertSetup, useFreshAlertSetup } from "../../hooks/useAlerts.js";
import { usePrinterReadiness } from "../../hooks/usePrinting.js";
import { useHasAdminRights, useTablet } from "../../hooks/useTablet.js";
import { useToast } from "../../hooks/useToast.js";
import { useIsOffline, useWorkspace } from "../../hooks/useWorkspace.js";
import { Button, Heading } from "../ui/index.js";
import OpenSettingsButton from "./OpenSettingsButton.jsx";
import ReadinessRow from "./ReadinessRow.jsx";

export default function ReadyForService() {
	useFreshAlertSetup();

	return (
		<>
			<Heading title="Ready for service" size="lg" />
			<NotificationsCheck />
			<DoNotDisturbCheck />
			<BatteryCheck />
			<ConnectionCheck />
			<PrintersCheck />
		</>
	);
}

function NotificationsCheck() {
	const isReady = useAlertSetup((setup) => setup.areNotificationsOn);
	const detail = isReady
		? "Allowed, with sound"
		: "Off or muted, so nothing rings once Passbell leaves the screen";

	return (
		<ReadinessRow
			icon="notifications-outline"
			title="Notifications"
			detail={detail}
			isReady={isReady}
		>
			<OpenSettingsButton />
		</ReadinessRow>
	);
}

function DoNotDisturbCheck() {
	const { doNotDisturb } = useTablet().device;
	const isReady = useAlertSetup((setup) => !setup.isDoNotDisturbOn);
	const [openSettings] = useAction(() => doNotDisturb.openSettings());
	if (!doNotDisturb.isDetectable) return null;

	const detail = isReady
		? "Off, so it silences nothing"
		: "On, so new orders may arrive in silence";

	return (
		<ReadinessRow icon="moon-outline" title="Do Not Disturb" detail={detail} isReady={isReady}>
			<Button label="Open Do Not Disturb" onPress={openSettings} />
		</ReadinessRow>
	);
}

function BatteryCheck() {
	const { battery, backgroundWork } = useTablet().device;
	const isReady = useAlertSetup((setup) => !setup.isBatteryOptimised);
	const [askForExemption] = useAction(() => battery.askForExemption());
	if (!backgroundWork.keepsWatching) return null;

	const detail = isReady
		? "Off for Passbell, so it keeps watching with the screen off"
		: "Android may stop Passbell while the screen is off";

	return (
		<ReadinessRow
			icon="battery-charging-outline"
			title="Battery optimisation"
			detail={detail}
			isReady={isReady}
		>
			<Button label="Keep Passbell running" onPress={askForExemption} />
		</ReadinessRow>
	);
}

function ConnectionCheck() {
	const { watch } = useWorkspace();
	const toast = useToast();
	const isReady = !useIsOffline();
	const [reconnect, isReconnecting] = useAction(async () => {
		const wasAnswered = await watch.check();
		if (!wasAnswered) toast("danger", "Still can’t reach the server");
	});
	const detail = isReady ? "The server is answering" : "Can’t reach the server. Check the Wi-Fi.";

	return (
		<ReadinessRow icon="wifi" title="Connection" detail={detail} isReady={isReady}>
			<Button label="Try again" busy={isReconnecting} onPress={reconnect} />
		</ReadinessRow>
	);
}

function PrintersCheck() {
	const navigation = useNavigation();
	const hasAdminRights = useHasAdminRights();
	const { isReady, summary } = usePrinterReadiness();
	const openPrinters = () => navigation.navigate("Settings", { section: "Printers" });

	return (
		<ReadinessRow icon="print-outline" title="Printers" detail={summary} isReady={isReady}>
			{hasAdminRights && <Button label="Open Printers" onPress={openPrinters} />}
		</ReadinessRow>
	);
}
