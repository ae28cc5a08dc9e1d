import { addDays } from "@passbell/domain/time.js";
import { StyleSheet } from "react-native";
import { useStyles } from "../../hooks/useTheme.js";
import { Button, Row } from "../ui/index.js";
import DayButton from "./DayButton.jsx";

/** A `DayButton` between arrows to the day before and the day after. */
export default function DayStepper({ date, today, lastDate, isShort, onChange }) {
	const styles = useStyles(createStyles);
	const step = (days) => () => onChange(addDays(date, days));
	const isLast = lastDate !== undefined && date >= lastDate;

	return (
		<Row>
			<Button iconOnly icon="chevron-back" label="Previous day" onPress={step(-1)} />
			<DayButton
				date={date}
				today={today}
				lastDate={lastDate}
				isShort={isShort}
				onChange={onChange}
				style={isShort ? styles.shortDay : styles.longDay}
			/>
			<Button
				iconOnly
				icon="chevron-forward"
				label="Next day"
				disabled={isLast}
				onPress={step(1)}
			/>
		</Row>
	);
}

const createStyles = ({ scaled }) =>
	StyleSheet.create({
		// Room for the longest name, so that the arrow stays under a finger that steps through days.
		longDay: { minWidth: scaled(310) },
		shortDay: { minWidth: scaled(168) },
	});
