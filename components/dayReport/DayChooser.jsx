import { addDays } from "@passbell/domain/time.js";
import { StyleSheet } from "react-native";
import { useStyles } from "../../hooks/useTheme.js";
import { useBusinessDay } from "../../hooks/useWorkspace.js";
import { DayButton } from "../reservations/index.js";
import { Button, Row } from "../ui/index.js";

/** To `date` and `onChange`, null means today, which then moves on when the day ends. */
export default function DayChooser({ date: shownDate, onChange }) {
	const styles = useStyles(createStyles);
	const today = useBusinessDay().date;
	const date = shownDate ?? today;
	const choose = (chosen) => onChange(chosen < today ? chosen : null);

	return (
		<Row>
			<Button
				iconOnly
				icon="chevron-back"
				label="Previous day"
				onPress={() => choose(addDays(date, -1))}
			/>
			<DayButton
				isShort
				date={date}
				today={today}
				lastDate={today}
				onChange={choose}
				style={styles.day}
			/>
			<Button
				iconOnly
				icon="chevron-forward"
				label="Next day"
				disabled={date >= today}
				onPress={() => choose(addDays(date, 1))}
			/>
		</Row>
	);
}

const createStyles = ({ scaled }) =>
	StyleSheet.create({
		// Keeps the arrows still from one day to the next.
		day: { minWidth: scaled(168) },
	});
