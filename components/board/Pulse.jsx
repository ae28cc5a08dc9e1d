import { StyleSheet } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { useStyles } from "../../hooks/useTheme.js";

const PULSING = {
	animationName: { from: { opacity: 1 }, to: { opacity: 0.1 } },
	animationDuration: "800ms",
	animationDirection: "alternate",
	animationIterationCount: "infinite",
	animationTimingFunction: "ease-in-out",
};

/** The amber glow behind a new order's card. It holds still under Reduce Motion. */
export default function Pulse() {
	const styles = useStyles(createStyles);
	const isMotionReduced = useReducedMotion();
	return <Animated.View style={[styles.glow, !isMotionReduced && PULSING]} />;
}

const createStyles = ({ colors, radius }) =>
	StyleSheet.create({
		glow: {
			position: "absolute",
			top: -3,
			right: -3,
			bottom: -3,
			left: -3,
			borderRadius: radius.md + 3,
			backgroundColor: colors.brandGlow,
		},
	});
