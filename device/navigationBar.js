import { NavigationBar } from "expo-navigation-bar";
import { Platform } from "react-native";

export function setNavigationBarHidden(isHidden) {
	if (Platform.OS !== "android") return;
	// The library skips a repeat, but an app that was swiped away comes back in a new window.
	NavigationBar.setHidden(false);
	NavigationBar.setHidden(isHidden);
}
