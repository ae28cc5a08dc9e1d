import { WEEKDAYS } from "@passbell/domain/settings/hours.js";
import { addDays, formatDate, weekday } from "@passbell/domain/time.js";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button, Caption, Column, Row, Text } from "../../components/ui/index.js";

const WEEKS = [0, 1, 2, 3, 4, 5];

const firstOfMonth = (date) => formatDate(date, "YYYY-MM-01");

/** A month to tap in, as the iPad has. The native calendar draws nothing in a browser or a test. */
export default function DatePicker({ date, lastDate, Frame, onPick, onClose }) {
	const [chosen, setChosen] = useState(date);
	const [month, setMonth] = useState(firstOfMonth(date));
	const showMonthOf = (day) => setMonth(firstOfMonth(day));
	const weeks = weeksOf(month);

	return (
		<Frame onConfirm={() => onPick(chosen)} onClose={onClose}>
			<Column gap="xs">
				<Row spread>
					<Button
						iconOnly
						icon="chevron-back"
						label="Previous month"
						onPress={() => showMonthOf(addDays(month, -1))}
					/>
					<Text size="md" weight="bold">
						{formatDate(month, "MMMM YYYY")}
					</Text>
					<Button
						iconOnly
						icon="chevron-forward"
						label="Next month"
						onPress={() => showMonthOf(addDays(month, 31))}
					/>
				</Row>
				<Row gap="xs">
					{weeks[0].map((day) => (
						<Caption key={day} style={styles.weekday}>
							{formatDate(day, "dd")}
						</Caption>
					))}
				</Row>
				{weeks.map((days) => (
					<Row key={days[0]} gap="xs">
						{days.map((day) => (
							<Button
								key={day}
								label={formatDate(day, "D")}
								aria-label={formatDate(day, "D MMMM YYYY")}
								primary={day === chosen}
								disabled={lastDate !== undefined && day > lastDate}
								tone={firstOfMonth(day) === month ? "text" : "muted"}
								onPress={() => setChosen(day)}
								style={styles.day}
							/>
						))}
					</Row>
				))}
			</Column>
		</Frame>
	);
}

function weeksOf(month) {
	const firstSunday = addDays(month, -weekday(month));
	const weeks = WEEKS.map((week) => WEEKDAYS.map((day) => addDays(firstSunday, 7 * week + day)));
	return weeks.filter(([sunday]) => firstOfMonth(sunday) <= month);
}

const styles = StyleSheet.create({
	weekday: { flex: 1, textAlign: "center" },
	day: { paddingHorizontal: 0, borderWidth: 0 },
});
