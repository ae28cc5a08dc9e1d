import { LinearGradient } from "expo-linear-gradient";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useStyles, useTheme } from "../../hooks/useTheme.js";
import Icon from "./Icon.jsx";
import Tappable from "./Tappable.jsx";
import Text from "./Text.jsx";

/**
 * `primary` is a screen's main action; the others show their label in `tone`.
 * With `iconOnly` the label is read out but not drawn. `stacked` saves width by drawing it small,
 * under the icon. `bare` has no box, for a toolbar.
 */
export default function Button({
	label,
	icon,
	iconOnly = false,
	stacked = false,
	bare = false,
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
			style={[
				styles.button,
				!primary && styles.plain,
				bare && styles.bare,
				iconOnly && styles.square,
				stacked && styles.narrow,
				style,
			]}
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
			<View style={stacked ? styles.stack : styles.content}>
				{busy && <ActivityIndicator color={colors[labelTone]} />}
				{icon && !busy && <Icon name={icon} tone={labelTone} />}
				{!iconOnly && (
					<Text size={stacked ? "xs" : "sm"} weight="bold" tone={labelTone} style={styles.label}>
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
		bare: { paddingHorizontal: space.sm, borderWidth: 0, backgroundColor: "transparent" },
		square: { paddingHorizontal: 0 },
		narrow: { minWidth: touch + space.md, paddingHorizontal: space.sm },
		stack: { alignItems: "center" },
		content: {
			flexDirection: "row",
			alignItems: "center",
			justifyContent: "center",
			gap: space.sm,
		},
		label: { textAlign: "center" },
	});
