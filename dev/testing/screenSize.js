import { Dimensions } from "react-native";

/** @param [window] the app's share of the screen, as in split view */
export function resizeScreen(screen, window = screen) {
	const density = { scale: 2, fontScale: 1 };
	Dimensions.set({ screen: { ...screen, ...density }, window: { ...window, ...density } });
}
