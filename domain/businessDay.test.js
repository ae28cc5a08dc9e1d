import fc from "fast-check";
import { aTenant } from "../dev/testing/ruleFixtures.js";
import { businessDayAt, businessDayOn, LATEST_DAY_END } from "./businessDay.js";
import { HOUR, MINUTE } from "./time.js";

const endingAt = (dayEndsAt, timezone = "Europe/London") =>
	aTenant({ timezone, workflow: { dayEndsAt } });

test.each([
	[0, "2026-06-05T23:59+01:00", "2026-06-05"],
	[0, "2026-06-06T00:00+01:00", "2026-06-06"],
	[4, "2026-06-06T03:59+01:00", "2026-06-05"],
	[4, "2026-06-06T04:00+01:00", "2026-06-06"],
])("when the day ends at %i, %s belongs to %s", (dayEndsAt, instant, date) => {
	expect(businessDayAt(Date.parse(instant), endingAt(dayEndsAt)).date).toBe(date);
});

test("a workflow that 1.0.0 saved ends the day at midnight", () => {
	const { end } = businessDayOn("2026-06-05", endingAt(undefined));

	expect(end).toBe(Date.parse("2026-06-06T00:00+01:00"));
});

test.each([
	["2026-03-28", 23],
	["2026-10-24", 25],
])("the clocks change during Saturday night, so %s has %i hours", (date, hours) => {
	const { start, end } = businessDayOn(date, endingAt(4));

	expect(end - start).toBe(hours * HOUR);
});

test("every moment lies within its day, also when the day ends at a skipped or repeated hour", () => {
	const clockChange = fc.constantFrom(
		["Europe/London", "2026-03-29T01:00Z"],
		["Europe/London", "2026-10-25T01:00Z"],
		["America/Santiago", "2026-04-05T03:00Z"],
		["America/Santiago", "2026-09-06T04:00Z"],
		["America/Havana", "2026-11-01T05:00Z"],
		["Australia/Lord_Howe", "2026-10-03T15:30Z"],
	);
	const quartersAway = fc.integer({ min: -12, max: 12 });

	fc.assert(
		fc.property(clockChange, quartersAway, fc.nat(LATEST_DAY_END), ([zone, at], quarters, hour) => {
			const moment = Date.parse(at) + quarters * 15 * MINUTE;

			const { start, end } = businessDayAt(moment, endingAt(hour, zone));

			expect(moment).toBeGreaterThanOrEqual(start);
			expect(moment).toBeLessThan(end);
		}),
		{ seed: 15, numRuns: 1000 },
	);
});
