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
 * @param {{value, label, icon?, count?, iconOnly?}[]} props.options
 */
export default function PillTabs({ label, options, value, onChange }) {
	const styles = useStyles(createStyles);
	const [widths, setWidths] = useState({});
	const chosenPosition = options.findIndex((option) => option.value === value);
	const left = options
		.slice(0, chosenPosition)
		.reduce((sum, option) => sum + (widths[option.value] ?? 0), 0);

	return (
		<View role="tablist" aria-label={label} style={styles.pill}>
			<View style={styles.track}>
				{widths[value] > 0 && <Highlight left={left} width={widths[value]} />}
				{options.map((option) => (
					<Tab
						key={option.value}
						{...option}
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

function Highlight({ left, width }) {
	const styles = useStyles(createStyles);
	const place = useAnimatedStyle(
		() => ({ left: withTiming(left, SLIDE), width: withTiming(width, SLIDE) }),
		[left, width],
	);
	return <Animated.View style={[styles.highlight, place]} />;
}

function Tab({ label, icon, count = 0, iconOnly, isChosen, onPress, onLayout }) {
	const styles = useStyles(createStyles);
	const tone = isChosen ? "brand" : "muted";

	return (
		<Tappable
			role="tab"
			aria-label={count > 0 ? `${label}, ${count}` : label}
			aria-selected={isChosen}
			onPress={onPress}
			onLayout={onLayout}
			style={styles.tab}
		>
			{icon && <Icon name={icon} tone={tone} />}
			{!iconOnly && (
				<Text weight="semibold" tone={tone}>
					{label}
				</Text>
			)}
			{count > 0 && (
				<View style={styles.count}>
					<Text size="xs" weight="bold" tone="onBrand">
						{count}
					</Text>
				</View>
			)}
		</Tappable>
	);
}

const createStyles = ({ colors, tints, radius, space, touch }) =>
	StyleSheet.create({
		pill: {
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
		tab: {
			flexDirection: "row",
			alignItems: "center",
			justifyContent: "center",
			gap: 6,
			minHeight: touch,
			minWidth: touch,
			paddingHorizontal: space.md,
		},
		count: {
			minWidth: 21,
			alignItems: "center",
			paddingHorizontal: 6,
			paddingVertical: 2,
			borderRadius: radius.md,
			backgroundColor: colors.brandFill,
		},
	});
