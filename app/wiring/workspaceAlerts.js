import { createAnnounced } from "../../services/alerts/announced.js";
import { startLeavingWarning } from "../../services/alerts/leavingWarning.js";
import { createOrderAlerts } from "../../services/alerts/orderAlerts.js";
import { startWatchdog } from "../../services/alerts/watchdog.js";
import { createAlertCauses } from "../../stores/alerts/alertCauses.js";
import { bookingChimes, orderChimes } from "../../stores/alerts/chimes.js";

/** Starts the alerts of a workspace that has just opened. Returns a function that ends them. */
export function startWorkspaceAlerts({
	device: { backgroundWork, clock, log, storage },
	workspace: { tenantId, watch, orders, later, rewind, notices, unseenBookings, tenant },
	notifier,
	sounds,
	appState,
	preferences,
}) {
	const chimeSources = [orderChimes({ orders, later }), bookingChimes({ unseenBookings, tenant })];
	const orderAlerts = createOrderAlerts({
		causes: createAlertCauses({ watch, orders, later, rewind, notices, chimeSources }),
		announced: createAnnounced({ storage, log, tenantId }),
		clock,
		notifier,
		sounds,
		appState,
		preferences,
	});

	const stops = [
		startWatchdog({ clock, notifier, watch }),
		startLeavingWarning({ backgroundWork, notifier, appState }),
		orderAlerts.stop,
		notifier.clear,
	];
	orderAlerts.start();

	return () => stops.forEach((stop) => stop());
}
