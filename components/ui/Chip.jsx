import { StyleSheet } from "react-native";
import { useStyles, useTheme } from "../../hooks/useTheme.js";
import Icon from "./Icon.jsx";
import Row from "./Row.jsx";
import Text from "./Text.jsx";

/**
 * A status in words, on a tint of its colour. With `iconOnly` they are read out but not drawn.
 * A `loud` one is white on red and larger, to be read at arm's length.
 */
export default function Chip({
	label,
	icon,
	iconOnly = false,
	loud = false,
	tone = "muted",
	numberOfLines,
}) {
	const { colors, tints } = useTheme();
	const styles = useStyles(createStyles);
	const spoken = iconOnly && { accessible: true, "aria-label": label };
	const backgroundColor = loud ? colors.alarmFill : tints[tone];
	const look = loud ? { size: "sm", tone: "onAlarm" } : { size: "xs", tone };

	return (
		<Row gap="xs" {...spoken} style={[styles.chip, iconOnly && styles.round, { backgroundColor }]}>
			{icon && <Icon name={icon} {...look} />}
			{!iconOnly && (
				<Text tight weight={loud ? "bold" : "semibold"} numberOfLines={numberOfLines} {...look}>
					{label}
				</Text>
			)}
		</Row>
	);
}

const createStyles = ({ chipHeight, radius, space }) =>
	StyleSheet.create({
		chip: {
			maxWidth: "100%",
			minHeight: chipHeight,
			paddingHorizontal: space.sm,
			paddingVertical: 2,
			borderRadius: radius.md,
		},
		round: { paddingHorizontal: space.xs },
	});
