import { addDays } from "@passbell/domain/time.js";
import { StyleSheet } from "react-native";
import { useHasRoom, useStyles } from "../../hooks/useTheme.js";
import { useIsOffline, useToday } from "../../hooks/useWorkspace.js";
import { Button, Row } from "../ui/index.js";
import DayButton from "./DayButton.jsx";

/** Children are the day's figures. */
export default function DayToolbar({ date, onShowDate, onSearch, onAdd, children }) {
	const styles = useStyles(createStyles);
	const isWide = useHasRoom(1200);
	const isNarrow = !useHasRoom(860);
	const isOffline = useIsOffline();
	const today = useToday();
	const step = (days) => () => onShowDate(addDays(date, days));

	return (
		<Row wrap style={styles.toolbar}>
			<Row>
				<Button iconOnly icon="chevron-back" label="Previous day" onPress={step(-1)} />
				<DayButton
					date={date}
					isShort={!isWide}
					onChange={onShowDate}
					style={isWide ? styles.longDay : styles.shortDay}
				/>
				<Button iconOnly icon="chevron-forward" label="Next day" onPress={step(1)} />
				{date !== today && <Button label="Today" tone="brand" onPress={() => onShowDate(today)} />}
			</Row>
			<Row gap="xl" style={styles.figures}>
				{children}
			</Row>
			<Row style={styles.actions}>
				<Button iconOnly icon="search" label="Search reservations" onPress={onSearch} />
				<Button
					icon="walk"
					label={isNarrow ? "Walk-in" : "Add walk-in"}
					aria-label="Add walk-in"
					disabled={isOffline}
					onPress={() => onAdd({ kind: "walkin" })}
				/>
				<Button
					primary
					icon="add"
					label={isNarrow ? "Booking" : "Add booking"}
					aria-label="Add booking"
					disabled={isOffline}
					onPress={() => onAdd({ kind: "booking" })}
				/>
			</Row>
		</Row>
	);
}

const createStyles = ({ scaled, space }) =>
	StyleSheet.create({
		toolbar: { paddingHorizontal: space.lg },
		// Room for the longest name, so that the arrow stays under a finger that steps through days.
		longDay: { minWidth: scaled(310) },
		shortDay: { minWidth: scaled(168) },
		figures: { paddingHorizontal: space.sm },
		actions: { marginLeft: "auto" },
	});
