import { StyleSheet } from "react-native";
import { useHasRoom, useStyles } from "../../hooks/useTheme.js";
import { useIsOffline, useToday } from "../../hooks/useWorkspace.js";
import { DayStepper } from "../days/index.js";
import { Button, Row } from "../ui/index.js";

/** Children are the day's figures. */
export default function DayToolbar({ date, onShowDate, onSearch, onAdd, children }) {
	const styles = useStyles(createStyles);
	const isWide = useHasRoom(1200);
	const isNarrow = !useHasRoom(860);
	const isOffline = useIsOffline();
	const today = useToday();

	return (
		<Row wrap style={styles.toolbar}>
			<Row>
				<DayStepper date={date} isShort={!isWide} onChange={onShowDate} />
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

const createStyles = ({ space }) =>
	StyleSheet.create({
		toolbar: { paddingHorizontal: space.lg },
		figures: { paddingHorizontal: space.sm },
		actions: { marginLeft: "auto" },
	});
