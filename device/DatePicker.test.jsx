import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Button, Platform } from "react-native";
import { themeFor } from "../constants/theme.js";
import { androidCalendar } from "../dev/testing/androidCalendar.js";
import DatePicker from "./DatePicker.jsx";

const iPadCalendar = {
	shown: () => new Date(screen.getByLabelText("Calendar").props.date),
	latest: () => new Date(screen.getByLabelText("Calendar").props.maximumDate),

	choose(day) {
		const nativeEvent = { timestamp: day.getTime() };
		fireEvent(screen.getByLabelText("Calendar"), "change", { nativeEvent });
		fireEvent.press(screen.getByText("Done"));
	},
};

const calendar = Platform.select({ android: androidCalendar, ios: iPadCalendar });

function Frame({ onConfirm, children }) {
	return (
		<>
			{children}
			<Button title="Done" onPress={onConfirm} />
		</>
	);
}

function openCalendarOn(date, props) {
	const onPick = jest.fn();
	const theme = themeFor({ mode: "dark", textSize: "standard" });
	render(<DatePicker date={date} theme={theme} Frame={Frame} onPick={onPick} {...props} />);
	return onPick;
}

test("the calendar opens in the middle of the given day, on the tablet's own clock", () => {
	openCalendarOn("2026-06-05");

	expect(calendar.shown()).toEqual(new Date("2026-06-05T12:00"));
});

test("the calendar ends on its last date", () => {
	openCalendarOn("2026-06-05", { lastDate: "2026-06-07" });

	expect(calendar.latest()).toEqual(new Date("2026-06-07T12:00"));
});

test.each(["00:00", "23:59"])(
	"a day chosen at %s on the tablet's clock stays that day",
	async (time) => {
		const onPick = openCalendarOn("2026-06-05");

		calendar.choose(new Date(`2026-07-01T${time}`));

		await waitFor(() => expect(onPick).toHaveBeenCalledWith("2026-07-01"));
	},
);
