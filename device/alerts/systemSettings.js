import { isBatteryOptimizationEnabledAsync } from "expo-battery";
import Constants from "expo-constants";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { Linking, Platform } from "react-native";

export function openNotificationSettings() {
	if (Platform.OS === "ios") return Linking.openSettings();
	return startActivityAsync(ActivityAction.APP_NOTIFICATION_SETTINGS, {
		extra: { "android.provider.extra.APP_PACKAGE": Constants.expoConfig.android.package },
	});
}

/** Android's battery optimisation, which cuts a sleeping tablet's network. Never on for an iPad. */
export const battery = {
	isOptimised: isBatteryOptimizationEnabledAsync,

	askForExemption: () =>
		startActivityAsync(ActivityAction.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS, {
			data: `package:${Constants.expoConfig.android.package}`,
		}),
};
