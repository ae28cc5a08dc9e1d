import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useStyles } from "../../hooks/useTheme.js";
import PillTab from "./PillTab.jsx";

const SLIDE = { duration: 180 };

/**
 * Tabs in a pill, with an amber highlight that slides to the chosen one.
 * @param {{value, label, shortLabel?, icon?, count?}[]} props.options
 * @param props.stacked saves width by drawing each label small, under its icon
 * @param props.quiet greys the highlight, for a choice that needs no attention
 */
export default function PillTabs({
	label,
	options,
	value,
	onChange,
	stacked = false,
	quiet = false,
}) {
	const styles = useStyles(createStyles);
	const [widths, setWidths] = useState({});
	const noteWidth = useCallback(
		(tab, width) => setWidths((known) => ({ ...known, [tab]: width })),
		[],
	);
	const chosenTone = quiet ? "text" : "brand";
	const chosenPosition = options.findIndex((option) => option.value === value);
	const left = options
		.slice(0, chosenPosition)
		.reduce((sum, option) => sum + (widths[option.value] ?? 0), 0);

	return (
		<View role="tablist" aria-label={label} style={styles.pill}>
			<View style={styles.track}>
				{widths[value] > 0 && <Highlight left={left} width={widths[value]} quiet={quiet} />}
				{options.map((option) => (
					<PillTab
						key={option.value}
						{...option}
						stacked={stacked}
						tone={option.value === value ? chosenTone : "muted"}
						isChosen={option.value === value}
						onChoose={onChange}
						onMeasure={noteWidth}
					/>
				))}
			</View>
		</View>
	);
}

function Highlight({ left, width, quiet }) {
	const styles = useStyles(createStyles);
	const place = useAnimatedStyle(
		() => ({ left: withTiming(left, SLIDE), width: withTiming(width, SLIDE) }),
		[left, width],
	);
	return <Animated.View style={[styles.highlight, quiet && styles.quiet, place]} />;
}

const createStyles = ({ colors, tints, radius }) =>
	StyleSheet.create({
		pill: {
			maxWidth: "100%",
			padding: 1,
			borderRadius: radius.lg,
			borderWidth: 1,
			borderColor: colors.line,
			backgroundColor: colors.raised,
		},
		track: { flexDirection: "row" },
		highlight: {
			position: "absolute",
			top: 0,
			bottom: 0,
			borderRadius: radius.lg - 2,
			borderWidth: 2,
			borderColor: colors.brandGlow,
			backgroundColor: tints.brand,
		},
		quiet: { borderColor: colors.outline, backgroundColor: tints.text },
	});
