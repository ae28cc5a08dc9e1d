import { SECOND } from "@passbell/domain/time.js";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useStore } from "zustand";
import { useAction } from "./useAction.js";
import { useTablet } from "./useTablet.js";

const REFRESH_INTERVAL = 2 * SECOND;

export function useAlertSetup(select) {
	return useStore(useTablet().alerts.setup, select);
}

/** This tablet's sound switch, as `[isSoundOn, setSoundOn]`. */
export function useSound() {
	const { preferences } = useTablet();
	const isSoundOn = useStore(preferences, (chosen) => chosen.isSoundOn);
	const [setSoundOn] = useAction((isOn) => preferences.change({ isSoundOn: isOn }));
	return [isSoundOn, setSoundOn];
}

export function useOpenSystemSettings() {
	const { notifications } = useTablet().device;
	const [openSettings] = useAction(() => notifications.openSettings());
	return openSettings;
}

/** Do Not Disturb can change with the app in front, and the system sends no event for it. */
export function useFreshAlertSetup() {
	const { alerts, device } = useTablet();
	useFocusEffect(
		useCallback(() => {
			alerts.setup.refresh();
			return device.clock.every(REFRESH_INTERVAL, alerts.setup.refresh);
		}, [alerts, device]),
	);
}
