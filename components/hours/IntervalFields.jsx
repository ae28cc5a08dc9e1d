import { useRef } from "react";
import { StyleSheet } from "react-native";
import { useStyles } from "../../hooks/useTheme.js";
import { AlertText, Column, Input, Row, Text } from "../ui/index.js";
import RemoveButton from "./RemoveButton.jsx";

/** An opening and a closing time, with what is wrong under them. */
export default function IntervalFields({
	name,
	interval,
	faults,
	disabled,
	onType,
	onLeave,
	onRemove,
}) {
	const styles = useStyles(createStyles);
	const closeInput = useRef(null);
	const fault = faults.open ?? faults.close;

	const propsFor = (end) => ({
		value: interval[end],
		isInvalid: Boolean(faults[end]),
		editable: !disabled,
		inputMode: "decimal",
		autoCorrect: false,
		selectTextOnFocus: true,
		onChangeText: (text) => onType({ ...interval, [end]: text }),
		onBlur: onLeave,
		style: [styles.time, disabled && styles.disabledTime],
	});

	return (
		<Column gap="xs" style={styles.interval}>
			<Row gap="xs">
				<Input
					{...propsFor("open")}
					aria-label={`${name} opens`}
					placeholder="Opens"
					enterKeyHint="next"
					submitBehavior="submit"
					onSubmitEditing={() => closeInput.current.focus()}
				/>
				<Text aria-hidden tone="muted">
					–
				</Text>
				<Input
					{...propsFor("close")}
					ref={closeInput}
					aria-label={`${name} closes`}
					placeholder="Closes"
					enterKeyHint="done"
				/>
				<RemoveButton label={`Remove ${name} hours`} disabled={disabled} onPress={onRemove} />
			</Row>
			{fault && (
				<AlertText size="xs" weight="semibold" tone="danger">
					{fault}
				</AlertText>
			)}
		</Column>
	);
}

const createStyles = ({ colors, scaled, space, touch }) =>
	StyleSheet.create({
		interval: { width: scaled(196) + touch },
		time: { flex: 1, minWidth: 0, paddingHorizontal: space.xs, textAlign: "center" },
		disabledTime: { color: colors.muted, borderColor: colors.line },
	});
