import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform } from "react-native";

/**
 * The platform's calendar, open for as long as it is mounted. Dates are YYYY-MM-DD.
 * Its props are `date`, an optional `lastDate`, `onPick(date)`, `onClose`, the app's `theme`, and
 * `Frame`: a dialog with `onConfirm` and `onClose`, for a calendar that has no window of its own.
 */
export default Platform.select({ android: SystemDialog, ios: InlineCalendar });

// The library's own component reopens the dialog on its first day whenever a callback changes.
function SystemDialog({ date, lastDate, onPick, onClose }) {
	const open = useEffectEvent(() =>
		DateTimePickerAndroid.open({
			mode: "date",
			value: noonOn(date),
			maximumDate: lastDate && noonOn(lastDate),
			onValueChange: (_event, picked) => onPick(dateOf(picked)),
			onDismiss: onClose,
			onError(error) {
				console.warn("The calendar did not open", error);
				onClose();
			},
		}),
	);

	useEffect(() => {
		open();
		return () => {
			DateTimePickerAndroid.dismiss("date").catch((error) =>
				console.warn("The calendar did not close", error),
			);
		};
	}, []);

	return null;
}

// Turning the month and year wheels changes the value too, so a change is not yet a choice.
function InlineCalendar({ date, lastDate, theme, Frame, onPick, onClose }) {
	const [value, setValue] = useState(() => noonOn(date));

	return (
		<Frame onConfirm={() => onPick(dateOf(value))} onClose={onClose}>
			<DateTimePicker
				accessibilityLabel="Calendar"
				mode="date"
				display="inline"
				value={value}
				maximumDate={lastDate && noonOn(lastDate)}
				onValueChange={(_event, picked) => setValue(picked)}
				themeVariant={theme.mode}
				accentColor={theme.colors.brand}
			/>
		</Frame>
	);
}

// Both calendars draw in the tablet's time zone, so a date goes in and comes out in that zone.

function noonOn(date) {
	const [year, month, day] = date.split("-").map(Number);
	return new Date(year, month - 1, day, 12);
}

function dateOf(picked) {
	const parts = [picked.getFullYear(), picked.getMonth() + 1, picked.getDate()];
	return parts.map((part) => String(part).padStart(2, "0")).join("-");
}
