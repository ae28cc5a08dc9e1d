import { FRIDAY, londonTime } from "../../dev/testing/reservations.js";
import { faultsOnForm, refusalOf } from "../../dev/testing/ruleFixtures.js";
import { bookingFields, bookingFormSchema, bookingFormValues, tableWarning } from "./form.js";

const LONDON = "Europe/London";

const typed = (values) => ({ name: "Ben", partySize: "2", date: FRIDAY, time: "20:00", ...values });

function saved(values, { booking = { date: FRIDAY }, timezone = LONDON } = {}) {
	return bookingFields(bookingFormSchema.validateSync(typed(values)), booking, timezone);
}

test.each([
	["19:30", "19:30"],
	["19.30", "19:30"],
	["1930", "19:30"],
	[" 19h30 ", "19:30"],
	["7:30 pm", "19:30"],
	["730PM", "19:30"],
	["7 p.m.", "19:00"],
	["7:30 am", "07:30"],
	["07:30", "07:30"],
	["12:15 am", "00:15"],
	["12 pm", "12:00"],
])("the time %j is saved as %s", (time, meant) => {
	expect(saved({ time }).time).toBe(londonTime(meant));
});

test.each([
	["", "Time is required"],
	["7:30", "07:30 or 19:30? Add am or pm"],
	["24:00", "For midnight, enter 00:00 on the next day"],
	["19:75", "Enter a time such as 19:30 or 7:30 pm"],
	["19:30 am", "Enter a time such as 19:30 or 7:30 pm"],
	["half seven", "Enter a time such as 19:30 or 7:30 pm"],
])("the time %j is refused with %j", (time, message) => {
	expect(faultsOnForm(bookingFormSchema, typed({ time }))).toEqual({ time: message });
});

test("a time is read on the restaurant's clock", () => {
	expect(saved({ time: "22:30" }, { timezone: "America/New_York" }).time).toBe(
		"2026-06-06T02:30:00.000Z",
	);
});

test("a time that the clocks skip is refused", () => {
	const { fields } = refusalOf(() => saved({ date: "2027-03-28", time: "01:30" }));

	expect(fields).toEqual({ time: "The clocks go forward that night, so there is no 01:30" });
});

test.each([
	["one with seconds", "2026-06-05T19:00:20.000Z"],
	["the second 01:30 of a night", "2026-10-25T01:30:00.000Z"],
])("a time that was not edited stays as it is, even %s", (_what, time) => {
	const booking = { name: "Ben", partySize: 2, time };

	expect(saved(bookingFormValues(booking, LONDON), { booking }).time).toBe(time);
});

test.each([
	["1", 1],
	[" 50 ", 50],
])("the party size %j is saved as %d", (partySize, meant) => {
	expect(saved({ partySize }).partySize).toBe(meant);
});

test.each(["", "0", "51", "2.5", "1 2", "1e1", "four"])(
	"the party size %j is refused",
	(partySize) => {
		expect(faultsOnForm(bookingFormSchema, typed({ partySize }))).toEqual({
			partySize: "Party size must be a whole number from 1 to 50",
		});
	},
);

test.each([
	[4, undefined],
	[5, "T2 seats only 4"],
])("a party of %d at a table for four gets the warning %j", (partySize, warning) => {
	const party = { state: "booked", time: londonTime("20:00"), tableLabel: "T2", partySize };

	expect(tableWarning(party, [], [{ label: "T2", seats: 4 }], LONDON)).toBe(warning);
});
