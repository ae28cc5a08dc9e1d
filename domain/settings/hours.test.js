import { on, onDate } from "../../dev/testing/hoursFixtures.js";
import { faultsIn } from "../../dev/testing/ruleFixtures.js";
import { parse } from "../validation.js";
import { isOpenAt, nextOpening, openSince, tidyClockTime, wholeWeek } from "./hours.js";
import { openingHoursSchema } from "./schemas.js";

const monday = (...spans) => ({ days: [on(1, ...spans)] });

test.each([
	["2026-06-05T17:59:59+02:00", false],
	["2026-06-05T18:00:00+02:00", true],
	["2026-06-05T23:59:30+02:00", true],
	["2026-06-06T00:00:00+02:00", true],
	["2026-06-06T02:00:00+02:00", false],
])("open Friday 18:00–24:00 and Saturday 00:00–02:00, %s is open: %s", (instant, expected) => {
	const days = [on(5, "18:00–24:00"), on(6, "00:00–02:00")];

	expect(isOpenAt({ days, specialDays: [] }, instant, "Europe/Paris")).toBe(expected);
});

test.each([
	["09:00", { date: "2026-06-05", time: "12:00" }],
	["15:00", { date: "2026-06-05", time: "18:00" }],
	["23:00", { date: "2026-06-12", time: "12:00" }],
])("open for lunch and dinner on Fridays alone, at %s the next opening is %o", (time, opening) => {
	const hours = { days: [on(5, "18:00–22:00", "12:00–14:00")], specialDays: [] };

	expect(nextOpening(hours, `2026-06-05T${time}+02:00`, "Europe/Paris")).toEqual(opening);
});

test.each([
	["Sat 09:00", "Sat 17:00", "Sat 17:00"],
	["Sat 09:00", "Sat 19:00", "Sat 18:00"],
	["Sat 09:00", "Sun 00:30", "Sat 18:00"],
	["Sat 20:00", "Sun 00:30", "Sat 20:00"],
])("open Saturday 18:00–01:00, from %s to %s it is open since %s", (start, end, since) => {
	const hours = { days: [on(6, "18:00–24:00"), on(0, "00:00–01:00")], specialDays: [] };
	const at = (time) =>
		Date.parse(`${time.replace("Sat ", "2026-06-06T").replace("Sun ", "2026-06-07T")}+02:00`);

	expect(openSince(hours, { start: at(start), end: at(end) }, "Europe/Paris")).toBe(at(since));
});

test("an opening time that the clocks skip is never in the future", () => {
	const hours = { days: [on(0, "02:30–06:00")], specialDays: [] };
	const end = Date.parse("2026-03-29T03:10+02:00");

	expect(openSince(hours, { start: 0, end }, "Europe/Paris")).toBe(end);
});

describe("open on Friday evenings, with a special day", () => {
	const hoursWith = (...specialDays) => ({ days: [on(5, "18:00–22:00")], specialDays });

	test.each([
		["2026-06-05T12:00+02:00", true],
		["2026-06-05T19:00+02:00", false],
		["2026-06-12T19:00+02:00", true],
	])("for lunch on 5 June, %s is open: %s", (instant, expected) => {
		const hours = hoursWith(onDate("2026-06-05", "12:00–14:00"));

		expect(isOpenAt(hours, instant, "Europe/Paris")).toBe(expected);
	});

	test("the next opening comes after the closed dates", () => {
		const hours = hoursWith(onDate("2026-06-05"), onDate("2026-06-12"));

		expect(nextOpening(hours, "2026-06-05T09:00+02:00", "Europe/Paris")).toEqual({
			date: "2026-06-19",
			time: "18:00",
		});
	});

	test.each(["2026-10-25T02:30+02:00", "2026-10-25T02:30+01:00"])(
		"until 03:00 on the night that the clocks go back, %s is open",
		(instant) => {
			const hours = hoursWith(onDate("2026-10-25", "00:00–03:00"));

			expect(isOpenAt(hours, instant, "Europe/Paris")).toBe(true);
		},
	);
});

test.each([
	["11:00–15:00", "15:00–22:00"],
	["15:00–22:00", "11:00–15:00"],
])("%s and %s only touch, and are valid", (first, second) => {
	expect(faultsIn(openingHoursSchema, monday(first, second))).toEqual({});
});

test.each([
	[["11:00–15:00", "14:59–22:00"], "intervals[1].open", "Intervals may not overlap"],
	[["18:00–02:00"], "intervals[0].close", "Close must be after open"],
	[["18:00–18:00"], "intervals[0].close", "Close must be after open"],
	[["18:00–24:30"], "intervals[0].close", "Closing time must be a 24-hour time, such as 18:30"],
	[["1–2", "3–4", "5–6", "7–8"], "intervals", "A day can have at most 3 entries"],
])("%j is refused at %s", (spans, field, message) => {
	expect(faultsIn(openingHoursSchema, monday(...spans))).toEqual({ [`days[0].${field}`]: message });
});

test("a day can't be listed twice", () => {
	expect(faultsIn(openingHoursSchema, { days: [on(1), on(1)] })).toEqual({
		"days[1].day": "This day is listed twice",
	});
});

test.each(["9:30", " 09:30 ", "9.30", "930", "9h30", "9,30", "９：３０"])(
	"%j reads as 09:30",
	(typed) => {
		expect(parse(openingHoursSchema, monday(`${typed}–17`))).toEqual(monday("09:30–17:00"));
	},
);

test.each([
	["5pm", "17:00"],
	["5:30 P.M.", "17:30"],
	["12am", "00:00"],
	["13pm", "13pm"],
])("the 12-hour time %j reads as %j", (typed, time) => {
	expect(tidyClockTime(typed)).toBe(time);
});

test("the week is kept in order, with the days that were left out closed", () => {
	const week = wholeWeek([on(1, "18:00–22:00", "11:00–15:00")]);

	expect(week).toEqual([
		on(0),
		on(1, "11:00–15:00", "18:00–22:00"),
		on(2),
		on(3),
		on(4),
		on(5),
		on(6),
	]);
});
