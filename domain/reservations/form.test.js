import { onDate } from "../../dev/testing/hoursFixtures.js";
import { aRoomAt, bookedAt, FRIDAY, londonTime, SATURDAY } from "../../dev/testing/reservations.js";
import { faultsOnForm, refusalOf } from "../../dev/testing/ruleFixtures.js";
import { bookingFields, bookingFormSchema, bookingFormValues, formWarnings } from "./form.js";

const LONDON = "Europe/London";

const typed = (values) => ({ name: "Ben", partySize: "2", date: FRIDAY, time: "20:00", ...values });

function saved(values, { booking = { date: FRIDAY }, now = "00:00", ...room } = {}) {
	return bookingFields(bookingFormSchema.validateSync(typed(values)), booking, aRoomAt(now, room));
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
	["12:30", "12:30"],
])("the time %j is saved as %s", (time, meant) => {
	expect(saved({ time }).time).toBe(londonTime(meant));
});

test.each([
	["", "Time is required"],
	["24:00", "For midnight, enter 00:00 on the next day"],
	["19:75", "Enter a time such as 19:30 or 7:30 pm"],
	["19:30 am", "Enter a time such as 19:30 or 7:30 pm"],
	["half seven", "Enter a time such as 19:30 or 7:30 pm"],
])("the time %j is refused with %j", (time, message) => {
	expect(faultsOnForm(bookingFormSchema, typed({ time }))).toEqual({ time: message });
});

describe("10:30, with no am or pm", () => {
	const onSaturday = { date: SATURDAY, time: "10:30" };
	const openSaturday = (...spans) => ({ days: [], specialDays: [onDate(SATURDAY, ...spans)] });

	test.each([
		["17:00–23:00", "22:30"],
		["08:00–15:00", "10:30"],
	])("on a day that is open %s is saved as %s", (span, meant) => {
		expect(saved(onSaturday, { hours: openSaturday(span) }).time).toBe(londonTime(meant, SATURDAY));
	});

	test.each([
		["both", ["08:00–23:00"]],
		["neither", []],
	])("is asked about when the restaurant is open at %s", (_case, spans) => {
		const { fields } = refusalOf(() => saved(onSaturday, { hours: openSaturday(...spans) }));

		expect(fields).toEqual({ time: "10:30 or 22:30? Add am or pm" });
	});

	test("means the evening once the morning has passed", () => {
		expect(saved({ time: "10:30" }, { now: "19:00" }).time).toBe(londonTime("22:30"));
	});

	test("stays in the morning when the form gave it and only the date is changed", () => {
		const options = { booking: bookedAt("10:30"), hours: openSaturday("17:00–23:00") };

		expect(saved(onSaturday, options).time).toBe(londonTime("10:30", SATURDAY));
	});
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

describe("at a table for four", () => {
	const tables = ["T1", "T2"].map((label) => ({ label, seats: 4 }));
	const warningsFor = (partySize, ...reservations) =>
		formWarnings(bookedAt("20:00", { partySize }), aRoomAt("12:00", { tables, reservations }));

	test.each([
		[4, []],
		[5, ["T2 seats only 4"]],
	])("a party of %d gets the warnings %j", (partySize, warnings) => {
		expect(warningsFor(partySize)).toEqual(warnings);
	});

	test("a clash doesn't hide that the table is too small", () => {
		expect(warningsFor(5, bookedAt("20:30"))).toEqual([
			"T2 seats only 4",
			"T2 is also held for Ben at 20:30",
		]);
	});
});
