import { MAX_INTERVALS } from "@passbell/domain/settings/hours.js";
import { BLANK_INTERVAL } from "@passbell/domain/settings/hoursEditing.js";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { DAY_NAMES } from "../../constants/weekdays.js";
import { useHasRoom, useStyles } from "../../hooks/useTheme.js";
import { Button, Card, Column, Row, Text } from "../ui/index.js";
import DayCheckbox from "./DayCheckbox.jsx";
import DayIntervals from "./DayIntervals.jsx";

/** @param props.form from `useHoursForm` */
export default function DayHours({ form, day, disabled, onCopy }) {
	const styles = useStyles(createStyles);
	const isOneRow = useHasRoom(860);
	// Opening a day again brings back the times that it had.
	const [beforeClosing, setBeforeClosing] = useState([BLANK_INTERVAL]);
	const { intervals } = form.week[day];
	const name = DAY_NAMES[day];
	const isOpen = intervals.length > 0;
	const change = (changed) => form.changeDays([{ day, intervals: changed }]);
	const times = isOpen ? (
		<DayIntervals form={form} day={day} disabled={disabled} onChange={change} />
	) : (
		<Text size="md" tone="muted">
			Closed
		</Text>
	);

	function close() {
		setBeforeClosing(intervals);
		change([]);
	}

	return (
		<Card style={styles.card}>
			<Row style={styles.row}>
				<DayCheckbox
					day={day}
					label={`Open on ${name}`}
					isChecked={isOpen}
					disabled={disabled}
					onPress={isOpen ? close : () => change(beforeClosing)}
				/>
				<Column grow style={styles.middle}>
					{isOneRow && times}
				</Column>
				<Button
					iconOnly
					icon="add"
					label={`Add hours on ${name}`}
					disabled={disabled || intervals.length >= MAX_INTERVALS}
					onPress={() => change([...intervals, BLANK_INTERVAL])}
				/>
				<Button
					iconOnly
					icon="copy-outline"
					label={`Copy ${name} to other days`}
					disabled={disabled}
					onPress={onCopy}
				/>
			</Row>
			{!isOneRow && times}
		</Card>
	);
}

const createStyles = ({ space, touch }) =>
	StyleSheet.create({
		card: { paddingVertical: space.sm, paddingRight: space.sm },
		row: { alignItems: "flex-start" },
		middle: { minHeight: touch, justifyContent: "center" },
	});
