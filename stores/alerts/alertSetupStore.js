import { createStore } from "zustand/vanilla";

/** What the system's settings allow. Staff change them outside the app, so each return reads them. */
export function createAlertSetupStore({ device, session, appState }) {
	const { notifications, battery, doNotDisturb, log } = device;
	const store = createStore(() => ({
		areNotificationsOn: true,
		isBatteryOptimised: false,
		isDoNotDisturbOn: false,
	}));
	const report = (error) => log.warn("System settings not read", error);

	function refresh() {
		notifications.areOn().then((areOn) => store.setState({ areNotificationsOn: areOn }), report);
		battery.isOptimised().then((isOn) => store.setState({ isBatteryOptimised: isOn }), report);
		doNotDisturb.isOn().then((isOn) => store.setState({ isDoNotDisturbOn: isOn }), report);
	}

	return {
		...store,
		refresh,

		start() {
			session.subscribe(({ token }, before) => {
				if (token && !before.token) notifications.askPermission().then(refresh, report);
			});
			appState.subscribe((state) => {
				if (state === "active") refresh();
			});
			refresh();
		},
	};
}
