import { LinearGradient } from "expo-linear-gradient";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useStyles, useTheme } from "../../hooks/useTheme.js";
import Icon from "./Icon.jsx";
import Tappable from "./Tappable.jsx";
import Text from "./Text.jsx";

/**
 * `primary` is a screen's main action; the others show their label in `tone`.
 * With `iconOnly` the label is read out but not drawn.
 */
export default function Button({
	label,
	icon,
	iconOnly = false,
	primary = false,
	tone = "text",
	busy = false,
	disabled = false,
	style,
	...props
}) {
	const { colors } = useTheme();
	const styles = useStyles(createStyles);
	const labelTone = primary ? "onBrand" : tone;

	return (
		<Tappable
			aria-label={label}
			aria-busy={busy}
			disabled={disabled || busy}
			style={[styles.button, !primary && styles.plain, iconOnly && styles.square, style]}
			{...props}
		>
			{primary && (
				<LinearGradient
					colors={[colors.brandFill, colors.brandFillEnd]}
					start={[0, 0]}
					end={[1, 0]}
					style={StyleSheet.absoluteFill}
				/>
			)}
			<View style={styles.content}>
				{busy && <ActivityIndicator color={colors[labelTone]} />}
				{icon && !busy && <Icon name={icon} tone={labelTone} />}
				{!iconOnly && (
					<Text weight="bold" tone={labelTone} style={styles.label}>
						{label}
					</Text>
				)}
			</View>
		</Tappable>
	);
}

const createStyles = ({ colors, radius, space, touch }) =>
	StyleSheet.create({
		button: {
			minHeight: touch,
			minWidth: touch,
			paddingHorizontal: space.lg,
			borderRadius: radius.md,
			justifyContent: "center",
			overflow: "hidden",
		},
		plain: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.outline },
		square: { paddingHorizontal: 0 },
		content: {
			flexDirection: "row",
			alignItems: "center",
			justifyContent: "center",
			gap: space.sm,
		},
		label: { textAlign: "center" },
	});
