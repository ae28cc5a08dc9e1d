import { isBatteryOptimizationEnabledAsync } from "expo-battery";
import Constants from "expo-constants";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { getPermissionsAsync } from "expo-notifications";
import { Linking, Platform } from "react-native";

// Android's interruption filters: priority only, total silence and alarms only.
const DO_NOT_DISTURB_FILTERS = [2, 3, 4];

export function openNotificationSettings() {
	if (Platform.OS === "ios") return Linking.openSettings();
	return startActivityAsync(ActivityAction.APP_NOTIFICATION_SETTINGS, {
		extra: { "android.provider.extra.APP_PACKAGE": Constants.expoConfig.android.package },
	});
}

/** An iPad does not tell an app about its Focus, so there this is never on. */
export const doNotDisturb = {
	isDetectable: Platform.OS === "android",

	async isOn() {
		const { android } = await getPermissionsAsync();
		return DO_NOT_DISTURB_FILTERS.includes(android?.interruptionFilter);
	},

	openSettings: () => startActivityAsync(ActivityAction.ZEN_MODE_SETTINGS),
};

/** Android's battery optimisation, which cuts a sleeping tablet's network. Never on for an iPad. */
export const battery = {
	isOptimised: isBatteryOptimizationEnabledAsync,

	askForExemption: () =>
		startActivityAsync(ActivityAction.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS, {
			data: `package:${Constants.expoConfig.android.package}`,
		}),
};
