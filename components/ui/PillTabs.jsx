import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useStyles } from "../../hooks/useTheme.js";
import Icon from "./Icon.jsx";
import Tappable from "./Tappable.jsx";
import Text from "./Text.jsx";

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
					<Tab
						key={option.value}
						{...option}
						stacked={stacked}
						tone={option.value === value ? chosenTone : "muted"}
						isChosen={option.value === value}
						onPress={() => onChange(option.value)}
						onLayout={({ nativeEvent: { layout } }) =>
							setWidths((known) => ({ ...known, [option.value]: layout.width }))
						}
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

function Tab({ label, shortLabel, icon, count = 0, stacked, tone, isChosen, onPress, onLayout }) {
	const styles = useStyles(createStyles);
	const words = (
		<Text size={stacked ? "xs" : "sm"} weight="semibold" tone={tone} numberOfLines={1}>
			{shortLabel ?? label}
		</Text>
	);

	return (
		<Tappable
			role="tab"
			aria-label={count > 0 ? `${label}, ${count}` : label}
			aria-selected={isChosen}
			onPress={onPress}
			onLayout={onLayout}
			style={[styles.tab, stacked && styles.narrow]}
		>
			<View style={styles.line}>
				{icon && <Icon name={icon} tone={tone} />}
				{!stacked && words}
				{count > 0 && (
					<View style={styles.count}>
						<Text size="xs" weight="bold" tone="onBrand">
							{count}
						</Text>
					</View>
				)}
			</View>
			{stacked && words}
		</Tappable>
	);
}

const createStyles = ({ colors, tints, radius, scaled, space, touch }) =>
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
		tab: {
			flexShrink: 1,
			alignItems: "center",
			justifyContent: "center",
			minHeight: touch,
			minWidth: touch,
			paddingHorizontal: space.md,
		},
		narrow: { flexGrow: 1, minWidth: touch + space.sm, paddingHorizontal: space.sm },
		line: { flexDirection: "row", alignItems: "center", gap: 6, minHeight: scaled(21) },
		count: {
			minWidth: 21,
			alignItems: "center",
			paddingHorizontal: 6,
			paddingVertical: 2,
			borderRadius: radius.md,
			backgroundColor: colors.brandFill,
		},
	});
