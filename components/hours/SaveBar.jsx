import { Keyboard, StyleSheet } from "react-native";
import { DAY_NAMES, MONDAY_FIRST } from "../../constants/weekdays.js";
import { useStyles } from "../../hooks/useTheme.js";
import { useIsOffline } from "../../hooks/useWorkspace.js";
import { Button, Column, FormError, Row, Text } from "../ui/index.js";
import { tooManyIntervals } from "./wording.js";

/** @param props.form from `useHoursForm` */
export default function SaveBar({ form, onDiscard }) {
	const styles = useStyles(createStyles);
	const isOffline = useIsOffline();
	// A day at fault may be scrolled out of view, so it is named here too.
	const faultyDays = MONDAY_FIRST.filter((day) => form.faultyDays.includes(day))
		.map((day) => DAY_NAMES[day])
		.join(", ");
	const fault = faultyDays && `Check the times on ${faultyDays}`;
	const crowding = form.crowdedDay !== undefined && tooManyIntervals(form.crowdedDay);

	function save() {
		// Leaving the time that is being typed is what shows its fault.
		Keyboard.dismiss();
		form.save();
	}

	return (
		<Column style={styles.bar}>
			<FormError message={fault || crowding || form.saveError} />
			<Row spread wrap>
				<Text weight="semibold" tone="brand">
					Unsaved changes
				</Text>
				<Row>
					<Button label="Discard" disabled={form.isSaving} onPress={onDiscard} />
					<Button
						primary
						label="Save hours"
						busy={form.isSaving}
						disabled={isOffline || Boolean(crowding)}
						onPress={save}
					/>
				</Row>
			</Row>
		</Column>
	);
}

const createStyles = ({ colors, space }) =>
	StyleSheet.create({
		bar: {
			paddingHorizontal: space.xl,
			paddingVertical: space.md,
			borderTopWidth: 1,
			borderColor: colors.line,
			backgroundColor: colors.card,
		},
	});
