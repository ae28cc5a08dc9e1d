import { StyleSheet } from "react-native";
import { useStyles, useTheme } from "../../hooks/useTheme.js";
import Icon from "./Icon.jsx";
import Row from "./Row.jsx";
import Text from "./Text.jsx";

/** A status in words, on a tint of its colour. */
export default function Chip({ label, icon, tone = "muted" }) {
	const { tints } = useTheme();
	const styles = useStyles(createStyles);

	return (
		<Row gap="xs" style={[styles.chip, { backgroundColor: tints[tone] }]}>
			{icon && <Icon name={icon} size="xs" tone={tone} />}
			<Text size="xs" weight="semibold" tone={tone}>
				{label}
			</Text>
		</Row>
	);
}

const createStyles = ({ radius, space }) =>
	StyleSheet.create({
		chip: {
			maxWidth: "100%",
			paddingHorizontal: space.sm,
			paddingVertical: 3,
			borderRadius: radius.md,
		},
	});
