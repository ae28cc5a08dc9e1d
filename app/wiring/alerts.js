import { createInTurn } from "../../services/alerts/inTurn.js";
import { SIGNED_OUT } from "../../services/alerts/messages.js";
import { createNotifier } from "../../services/alerts/notifier.js";
import { createSounds } from "../../services/alerts/sounds.js";
import { playTestAlert } from "../../services/alerts/testAlert.js";
import { createAlertSetupStore } from "../../stores/alertSetupStore.js";
import { createAppStateStore } from "../../stores/appStateStore.js";
import { createLockStore } from "../../stores/lockStore.js";
import { startWorkspaceAlerts } from "./workspaceAlerts.js";

/** Sounds, notifications, background work and the lock, following the current workspace. */
export function wireAlerts({ device, session, preferences, current }) {
	const appState = createAppStateStore(device);
	const setup = createAlertSetupStore({ device, session, appState });
	const lock = createLockStore({ device, session, appState });
	const inTurn = createInTurn(device);
	const isSoundOn = () => preferences.getState().isSoundOn;
	const isAppOpen = () => appState.getState() !== "background";
	const notifier = createNotifier({ device, inTurn, isSoundOn });
	const sounds = createSounds({ device, isSoundOn });
	const outlets = { device, notifier, sounds, isSoundOn, isAppOpen };
	let stopWorkspaceAlerts = null;

	function keepRunning() {
		const isOnDuty = current.getState().workspace !== null;
		if (!isOnDuty) inTurn(device.backgroundWork.stop);
		// Android lets only the app in front start a service or hold the screen.
		if (appState.getState() !== "active") return;
		if (isOnDuty) inTurn(device.backgroundWork.start);
		inTurn(() => device.keepScreenAwake(isOnDuty));
	}

	function followWorkspace(workspace) {
		stopWorkspaceAlerts?.();
		stopWorkspaceAlerts =
			workspace && startWorkspaceAlerts({ workspace, appState, preferences, outlets });
		if (session.getState().hasExpired) notifier.show(SIGNED_OUT);
	}

	function openTappedOrder({ orderId }) {
		if (orderId) current.getState().workspace?.board.highlight(orderId);
	}

	function followCurrent({ workspace, isStarted }, before) {
		if (workspace !== before.workspace) followWorkspace(workspace);
		keepRunning();
		// Any earlier, the tap that launched the app would find no board.
		if (isStarted && !before.isStarted) device.notifications.onTap(openTappedOrder);
	}

	return {
		setup,
		lock,
		playTest: () => playTestAlert(outlets),

		async start() {
			inTurn(device.notifications.prepare);
			// A run that died while signing out has left its repeating notifications behind.
			if (!session.getState().token) notifier.clear();
			await sounds.prepare();
			setup.start();
			lock.start();
			current.subscribe(followCurrent);
			appState.subscribe(keepRunning);
		},
	};
}
