import { keepRunning } from "../../services/alerts/keepRunning.js";
import { followNotificationTaps } from "../../services/alerts/notificationTaps.js";
import { createNotifier } from "../../services/alerts/notifier.js";
import { startSignedOutWarning } from "../../services/alerts/signedOutWarning.js";
import { createSounds } from "../../services/alerts/sounds.js";
import { playTestAlert } from "../../services/alerts/testAlert.js";
import { createAlertSetupStore } from "../../stores/alerts/alertSetupStore.js";
import { createSignedOutStore } from "../../stores/alerts/signedOutStore.js";
import { createAppStateStore } from "../../stores/appStateStore.js";
import { createLockStore } from "../../stores/session/lockStore.js";
import { startWorkspaceAlerts } from "./workspaceAlerts.js";

/** Sounds, notifications, background work and the lock, following the current workspace. */
export function wireAlerts({ device, session, preferences, current }) {
	const { backgroundWork, clock, keepScreenAwake, log, notifications, speaker, storage } = device;
	const appState = createAppStateStore(device);
	const setup = createAlertSetupStore({ device, session, appState });
	const lock = createLockStore({ device, session, appState });
	const signedOut = createSignedOutStore({ storage, log, session });
	const isSoundOn = () => preferences.getState().isSoundOn;
	const notifier = createNotifier({ notifications, log, isSoundOn });
	const sounds = createSounds({ speaker, backgroundWork, log, appState, isSoundOn });
	let stopWorkspaceAlerts = null;

	function followWorkspace({ workspace }, before) {
		if (workspace === before.workspace) return;
		stopWorkspaceAlerts?.();
		stopWorkspaceAlerts = workspace?.isWatching
			? startWorkspaceAlerts({ device, workspace, notifier, sounds, appState, preferences })
			: null;
	}

	return {
		appState,
		setup,
		lock,
		signedOut,
		playTest: () => playTestAlert({ clock, notifier, sounds }),

		async start() {
			notifier.prepare();
			await Promise.all([sounds.prepare(), signedOut.start()]);
			setup.start();
			lock.start();
			current.subscribe(followWorkspace);
			startSignedOutWarning({ clock, notifier, sounds, appState, session, current, signedOut });
			keepRunning({ backgroundWork, keepScreenAwake, clock, log, current, appState, signedOut });
			followNotificationTaps({ notifications, current });
		},
	};
}
