import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { useTablet } from "../hooks/useTablet.js";
import { useIsShort, useTheme } from "../hooks/useTheme.js";

/** On a short screen they would cost each lane its third card, so they show only on a swipe. */
export default function SystemBars() {
	const { mode } = useTheme();
	const { device } = useTablet();
	const isShort = useIsShort();

	useEffect(() => {
		device.setNavigationBarHidden(isShort);
	}, [device, isShort]);

	return <StatusBar hidden={isShort} style={mode === "dark" ? "light" : "dark"} />;
}
