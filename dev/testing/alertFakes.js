import { createAppState } from "../standIns/alerts/appState.js";
import { createNotificationTray } from "../standIns/alerts/notificationTray.js";

// A long run must not grow.
const SOUNDS_REMEMBERED = 100;

/** The parts of device/alerts/ for an Android tablet, with plain fields to set and to look at. */
export function createAlertFakes(clock) {
	const appState = createAppState();
	const display = { isKeptAwake: false };

	return {
		appState,
		display,
		speaker: createSpeaker(),
		notifications: createNotifications({ clock, appState }),
		backgroundWork: createBackgroundWork(),
		battery: createBattery(appState),
		doNotDisturb: createDoNotDisturb(appState),
		biometrics: createBiometrics(appState),

		async keepScreenAwake(shouldStayAwake) {
			display.isKeptAwake = shouldStayAwake;
		},
	};
}

const withLatest = (sounds, sound) => [...sounds, sound].slice(-SOUNDS_REMEMBERED);

function createSpeaker() {
	const speaker = {
		isRinging: false,
		/** Each sound that was played once. */
		played: [],
		// A new run of the app starts in silence.
		prepare: () => speaker.setRinging(false),

		async setRinging(shouldRing) {
			speaker.isRinging = shouldRing;
		},

		async playOnce(sound) {
			speaker.played = withLatest(speaker.played, sound);
		},
	};
	return speaker;
}

function createNotifications({ clock, appState }) {
	function onSound({ title }) {
		notifications.sounded = withLatest(notifications.sounded, title);
	}

	const notifications = {
		...createNotificationTray({ clock, appState, areOn: () => notifications.isAllowed, onSound }),
		isAllowed: true,
		timesAsked: 0,
		/** The title of each notification that arrived with its sound. */
		sounded: [],
		titles: () => notifications.tray.getState().shown.map(({ title }) => title),
		openSettings: async () => appState.moveTo("background"),

		async askPermission() {
			notifications.timesAsked += 1;
		},
	};
	return notifications;
}

function createBackgroundWork() {
	const backgroundWork = {
		keepsWatching: true,
		isRunning: false,

		define(tasks) {
			backgroundWork.tasks = tasks;
		},

		async start() {
			backgroundWork.isRunning = true;
		},

		async stop() {
			backgroundWork.isRunning = false;
		},
	};
	return backgroundWork;
}

function createBattery(appState) {
	const battery = {
		isExempt: true,
		isOptimised: async () => !battery.isExempt,

		/** Staff answer "Allow" in the system's dialog. */
		async askForExemption() {
			appState.moveTo("background");
			battery.isExempt = true;
			appState.moveTo("active");
		},
	};
	return battery;
}

function createDoNotDisturb(appState) {
	const doNotDisturb = {
		isDetectable: true,
		isSet: false,
		isOn: async () => doNotDisturb.isSet,
		openSettings: async () => appState.moveTo("background"),
	};
	return doNotDisturb;
}

function createBiometrics(appState) {
	const biometrics = {
		hasEnrolment: true,
		willMatch: true,
		/** "inactive" for Face ID, "background" for Android's PIN screen. */
		appStateDuringPrompt: "inactive",
		timesAsked: 0,
		isEnrolled: async () => biometrics.hasEnrolment,

		async authenticate() {
			biometrics.timesAsked += 1;
			// The system answers from outside the call that asked.
			await Promise.resolve();
			appState.moveTo(biometrics.appStateDuringPrompt);
			appState.moveTo("active");
			return biometrics.willMatch;
		},
	};
	return biometrics;
}
