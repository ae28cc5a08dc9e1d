import { StyleSheet } from "react-native";
import { useStyles, useTheme } from "../../hooks/useTheme.js";
import Icon from "./Icon.jsx";
import Row from "./Row.jsx";
import Text from "./Text.jsx";

/** A status in words, on a tint of its colour. With `iconOnly` they are read out but not drawn. */
export default function Chip({ label, icon, iconOnly = false, tone = "muted" }) {
	const { tints } = useTheme();
	const styles = useStyles(createStyles);
	const spoken = iconOnly && { accessible: true, "aria-label": label };

	return (
		<Row gap="xs" {...spoken} style={[styles.chip, { backgroundColor: tints[tone] }]}>
			{icon && <Icon name={icon} size="xs" tone={tone} />}
			{!iconOnly && (
				<Text size="xs" weight="semibold" tone={tone}>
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
			paddingVertical: 3,
			borderRadius: radius.md,
		},
	});
