import {
	dayBounds,
	formatElapsed,
	formatStopwatch,
	HOUR,
	isDate,
	isInstant,
	localDate,
	localTime,
	MINUTE,
	timezoneNamed,
	weekday,
} from "./time.js";

test("a Paris order at 11:38 UTC in April shows 13:38", () => {
	expect(localTime("2026-04-11T11:38Z", "Europe/Paris")).toBe("13:38");
});

test("a New York order at 02:30 UTC on 6 June belongs to 5 June", () => {
	expect(localDate("2026-06-06T02:30Z", "America/New_York")).toBe("2026-06-05");
});

test.each([
	["2026-10-25", "Europe/Paris", 25],
	["2026-03-29", "Europe/Paris", 23],
	// Santiago's clocks skip midnight itself.
	["2026-09-06", "America/Santiago", 23],
])("%s in %s lasts %i hours", (date, timezone, hours) => {
	const { start, end } = dayBounds(date, timezone);

	expect(end - start).toBe(hours * HOUR);
});

test("Sunday is day 0", () => {
	expect(weekday("2026-06-07")).toBe(0);
});

test.each(["2026-02-30", "05/06/2026", "2026-6-5", ""])("%j is not a date", (text) => {
	expect(isDate(text)).toBe(false);
});

test.each(["2026-06-05T19:30+01:00", "2026-06-05T18:30:00.000000Z", "2026-06-05 19:30:00+0100"])(
	"%s is an instant",
	(text) => {
		expect(isInstant(text)).toBe(true);
	},
);

test.each(["2026-06-05T19:30", "2026-06-05", "2026-02-30T10:00Z", "2026-06-05T25:00Z"])(
	"%s is not an instant",
	(text) => {
		expect(isInstant(text)).toBe(false);
	},
);

test("a time zone is found whatever its case", () => {
	expect(timezoneNamed("europe/paris")).toBe("Europe/Paris");
});

test.each([
	[-10 * MINUTE, "0:00"],
	[65_900, "1:05"],
])("a stopwatch shows %i ms as %s", (milliseconds, shown) => {
	expect(formatStopwatch(milliseconds)).toBe(shown);
});

test.each([
	[6 * MINUTE, "6 min"],
	[65 * MINUTE, "1 h 05"],
	[73 * HOUR, "3 d"],
])("%i ms elapsed reads %s", (milliseconds, shown) => {
	expect(formatElapsed(milliseconds)).toBe(shown);
});
