import { MAX_INTERVALS } from "@passbell/domain/settings/hours.js";
import { BLANK_INTERVAL, dayBefore, lateHoursOf } from "@passbell/domain/settings/nights.js";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { DAY_NAMES } from "../../constants/weekdays.js";
import { useHasRoom, useStyles } from "../../hooks/useTheme.js";
import { Button, Card, Column, Row } from "../ui/index.js";
import DayCheckbox from "./DayCheckbox.jsx";
import NightFields from "./NightFields.jsx";

/** @param props.form from `useHoursForm` */
export default function DayHours({ form, day, disabled, onCopy }) {
	const styles = useStyles(createStyles);
	const isOneRow = useHasRoom(860);
	// Opening a day again brings back the times that it had.
	const [beforeClosing, setBeforeClosing] = useState([BLANK_INTERVAL]);
	const night = form.nights[day];
	const nightBefore = form.nights[dayBefore(day)];
	const { intervals } = night;
	const name = DAY_NAMES[day];
	const isOpen = intervals.length > 0;
	const isFull = intervals.length + (lateHoursOf(nightBefore) ? 1 : 0) >= MAX_INTERVALS;
	const change = (changed) => form.changeNights([{ ...night, intervals: changed }]);
	const times = (
		<NightFields
			day={day}
			night={night}
			nightBefore={nightBefore}
			errors={form.errorsOn(day)}
			isSubmitted={form.isSubmitted}
			disabled={disabled}
			onType={form.typeInto}
			onChange={(changed) => form.changeNights([changed])}
		/>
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
					disabled={disabled || isFull}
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
