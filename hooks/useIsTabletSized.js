import { Dimensions, useWindowDimensions } from "react-native";
import { useTablet } from "./useTablet.js";

const MIN_WIDTH = 600;

/** A phone on its side is wide enough too, and some 7-inch tablets are under 600 dp high. */
export function useIsTabletSized() {
	const { isTablet } = useTablet().device;
	const window = useWindowDimensions();
	const screen = Dimensions.get("screen");
	const hasLargeScreen = Math.min(screen.width, screen.height) >= MIN_WIDTH;
	return window.width >= MIN_WIDTH && (hasLargeScreen || isTablet);
}
