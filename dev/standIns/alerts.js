import { createElement } from "react";
import { createRoot } from "react-dom/client";
import { createStore } from "zustand/vanilla";
import { clock } from "../../device/clock.js";
import { createAppState } from "./alerts/appState.js";
import { createBrowserSpeaker, createNotificationSound } from "./alerts/browserSpeaker.js";
import { createNotificationTray } from "./alerts/notificationTray.js";
import SystemScreens from "./alerts/SystemScreens.jsx";

/** A pretend tablet system around the preview. Alt+H is its home button. */
export function createAlertStandIns() {
	const system = createStore(() => ({
		isAtHome: false,
		areNotificationsOn: true,
		isBatteryOptimised: false,
		isDoNotDisturbOn: false,
		prompt: null,
	}));
	const appState = createAppState();
	const sound = createNotificationSound();
	const notifications = createNotificationTray({
		clock,
		appState,
		areOn: () => system.getState().areNotificationsOn,
		onSound: sound.playFor,
	});
	const goHome = async () => system.setState({ isAtHome: true });
	const onOpenApp = () => system.setState({ isAtHome: false });

	function onTap(title) {
		notifications.tap(title);
		onOpenApp();
	}

	async function authenticate(message) {
		const isMatch = await new Promise((answer) => system.setState({ prompt: { message, answer } }));
		system.setState({ prompt: null });
		return isMatch;
	}

	system.subscribe(({ isAtHome }) => appState.moveTo(isAtHome ? "background" : "active"));
	notifications.tray.subscribe(sound.stopUnlessShown);
	// Captured, because a text box keeps its key presses to itself.
	window.addEventListener("keydown", ({ altKey, code }) => altKey && code === "KeyH" && goHome(), {
		capture: true,
	});
	createRoot(document.body.appendChild(document.createElement("aside"))).render(
		createElement(SystemScreens, { system, notifications, onOpenApp, onTap }),
	);

	return {
		appState,
		speaker: createBrowserSpeaker(),
		biometrics: { isEnrolled: async () => true, authenticate },
		// A browser tab keeps running and has no screen of its own to hold.
		backgroundWork: { keepsWatching: true, async start() {}, async stop() {} },
		async keepScreenAwake() {},
		battery: {
			isOptimised: async () => system.getState().isBatteryOptimised,
			askForExemption: goHome,
		},
		doNotDisturb: {
			isDetectable: true,
			isOn: async () => system.getState().isDoNotDisturbOn,
			openSettings: goHome,
		},
		notifications: {
			...notifications,
			async askPermission() {},
			openSettings: goHome,
		},
	};
}
