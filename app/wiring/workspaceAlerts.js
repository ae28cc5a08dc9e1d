import { LEFT_THE_APP, SIGNED_OUT } from "../../services/alerts/messages.js";
import { createOrderAlerts } from "../../services/alerts/orderAlerts.js";
import { startWatchdog } from "../../services/alerts/watchdog.js";
import { createAlertDesk } from "../../stores/alertDesk.js";

/** Starts the alerts of a workspace that has just opened. Returns a function that ends them. */
export function startWorkspaceAlerts({ workspace, appState, preferences, outlets }) {
	const { device, notifier, isAppOpen } = outlets;
	const { tenantId, watch } = workspace;
	const desk = createAlertDesk(workspace, [appState, preferences]);
	const orderAlerts = createOrderAlerts({ ...outlets, tenantId, desk });

	function warnIfSuspended() {
		if (isAppOpen()) notifier.dismiss(LEFT_THE_APP.id);
		else if (!device.backgroundWork.keepsWatching) notifier.show(LEFT_THE_APP);
	}

	const stops = [
		startWatchdog({ ...outlets, watch }),
		appState.subscribe(warnIfSuspended),
		orderAlerts.stop,
		notifier.clear,
	];
	notifier.dismiss(SIGNED_OUT.id);
	notifier.dismiss(LEFT_THE_APP.id);
	orderAlerts.start();

	return () => stops.forEach((stop) => stop());
}
