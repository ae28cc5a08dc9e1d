import { StyleSheet } from "react-native";
import { useStyles } from "../../hooks/useTheme.js";
import AlertText from "./AlertText.jsx";
import Button from "./Button.jsx";
import Icon from "./Icon.jsx";
import Row from "./Row.jsx";

/**
 * Says at the foot of a screen what was just done. Undo stands at the left, clear of a second tap
 * on the row's button that the bar has covered.
 */
export default function UndoBar({ message, warning, disabled, onUndo }) {
	const styles = useStyles(createStyles);

	return (
		<Row gap="md" style={styles.bar}>
			<Button
				label="Undo"
				aria-label={`Undo: ${message}`}
				icon="arrow-undo"
				disabled={disabled}
				onPress={onUndo}
			/>
			<AlertText size="md" weight="semibold" numberOfLines={1}>
				{message}
			</AlertText>
			{Boolean(warning) && (
				<Row grow>
					<Icon name="warning" tone="brand" />
					<AlertText weight="semibold" tone="brand" numberOfLines={2}>
						{warning}
					</AlertText>
				</Row>
			)}
		</Row>
	);
}

const createStyles = ({ colors, space }) =>
	StyleSheet.create({
		bar: {
			paddingHorizontal: space.lg,
			paddingVertical: space.xs,
			borderTopWidth: 1,
			borderColor: colors.line,
			backgroundColor: colors.card,
		},
	});
