import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { dayName } from "../../constants/wording.js";
import { useTablet } from "../../hooks/useTablet.js";
import { useTheme } from "../../hooks/useTheme.js";
import { useToday } from "../../hooks/useWorkspace.js";
import { Button, Dialog } from "../ui/index.js";

/**
 * Names a day, and opens the calendar to choose another.
 * @param [props.today] the date to call today, if it is not the calendar's
 */
export default function DayButton({ date, today, lastDate, isShort, disabled, onChange, style }) {
	const { DatePicker } = useTablet().device;
	const theme = useTheme();
	const calendarToday = useToday();
	const [isPicking, setIsPicking] = useState(false);

	function open() {
		Keyboard.dismiss();
		setIsPicking(true);
	}

	function pick(pickedDate) {
		setIsPicking(false);
		onChange(pickedDate);
	}

	return (
		<>
			<Button
				icon="calendar-outline"
				label={dayName(date, today ?? calendarToday, isShort)}
				aria-label={`Choose a day, now ${dayName(date, today ?? calendarToday)}`}
				disabled={disabled}
				onPress={open}
				style={style}
			/>
			{isPicking && (
				<DatePicker
					date={date}
					lastDate={lastDate}
					theme={theme}
					Frame={CalendarDialog}
					onPick={pick}
					onClose={() => setIsPicking(false)}
				/>
			)}
		</>
	);
}

function CalendarDialog({ onConfirm, onClose, children }) {
	const actions = <Button primary label="Done" onPress={onConfirm} />;
	return (
		<Dialog title="Choose a day" width={420} actions={actions} onClose={onClose}>
			<View style={styles.calendar}>{children}</View>
		</Dialog>
	);
}

const styles = StyleSheet.create({
	calendar: { alignItems: "center" },
});
