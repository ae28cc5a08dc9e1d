import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTablet } from "../../hooks/useTablet.js";

const TIME_TO_NOTICE = 500;

/**
 * Fills the screen under the banners. When one comes or goes, the buttons here move, so for a moment
 * they take no taps: a finger that was already on its way would hit the wrong one.
 * The keyboard resizes it too, so keep text boxes outside.
 */
export default function SteadyArea({ children }) {
	const { clock } = useTablet().device;
	const [{ height, hasJustMoved }, setPlace] = useState({ height: null, hasJustMoved: false });

	function handleLayout({ nativeEvent: { layout } }) {
		// A tab that is out of sight has no height.
		if (layout.height === 0 || layout.height === height) return;
		setPlace({ height: layout.height, hasJustMoved: height !== null });
	}

	useEffect(() => {
		if (!hasJustMoved) return undefined;
		return clock.after(TIME_TO_NOTICE, () => setPlace({ height, hasJustMoved: false }));
	}, [clock, height, hasJustMoved]);

	return (
		<View
			collapsable={false}
			onLayout={handleLayout}
			style={[styles.area, hasJustMoved && styles.untouchable]}
		>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	area: { flex: 1 },
	untouchable: { pointerEvents: "none" },
});
