import { interval, on, onDate } from "../../dev/testing/hoursFixtures.js";
import { ALWAYS_OPEN, WEEKDAYS, wholeWeek } from "./hours.js";
import { CLOSED_NIGHT } from "./nights.js";
import { withSpecialDays } from "./specialDays.js";
import {
	changesForNight,
	changesForWeek,
	isShutOut,
	nightOn,
	specialDates,
} from "./specialNights.js";

const [TODAY, EVE, CHRISTMAS, BOXING_DAY] = ["01", "24", "25", "26"].map((day) => `2026-12-${day}`);
const LATE_EVERY_NIGHT = {
	days: WEEKDAYS.map((day) => on(day, "00:00–02:00", "18:00–24:00")),
	specialDays: [],
};
const ALL_DAY = { days: ALWAYS_OPEN, specialDays: [] };
const UNTIL_FOUR = { intervals: [interval("20:00–24:00")], lateUntil: "04:00" };

function withNight(hours, date, night) {
	const changes = changesForNight(date, night, hours);
	return { ...hours, specialDays: withSpecialDays(hours.specialDays, changes, TODAY) };
}

test("with no late hours, closing a day stores that date alone", () => {
	expect(withNight(ALL_DAY, CHRISTMAS, CLOSED_NIGHT).specialDays).toEqual([onDate(CHRISTMAS)]);
});

test("closing a day keeps the late hours of the night before, and drops its own", () => {
	expect(withNight(LATE_EVERY_NIGHT, CHRISTMAS, CLOSED_NIGHT).specialDays).toEqual([
		onDate(CHRISTMAS, "00:00–02:00"),
		onDate(BOXING_DAY, "18:00–24:00"),
	]);
});

describe.each([
	["late every night", LATE_EVERY_NIGHT],
	["all day", ALL_DAY],
])("in a restaurant that is open %s", (_name, usual) => {
	describe.each([
		["closed", CLOSED_NIGHT],
		["open until 04:00", UNTIL_FOUR],
	])("a night that is %s", (_kind, night) => {
		const hours = withNight(usual, CHRISTMAS, night);

		test("is listed alone", () => {
			expect(specialDates(hours, TODAY)).toEqual([CHRISTMAS]);
		});

		test.each([EVE, BOXING_DAY])("stays as it is when %s is closed too", (date) => {
			expect(nightOn(CHRISTMAS, withNight(hours, date, CLOSED_NIGHT))).toEqual(night);
		});

		test("leaves nothing behind when it gets its usual hours again", () => {
			expect(withNight(hours, CHRISTMAS, null)).toEqual(usual);
		});

		test("is no longer listed once it has passed", () => {
			expect(specialDates(hours, BOXING_DAY)).toEqual([]);
		});
	});
});

test("a date that the web admin closed from midnight also lists the nights that it cuts into", () => {
	const hours = { ...LATE_EVERY_NIGHT, specialDays: [onDate(CHRISTMAS)] };

	expect(specialDates(hours, TODAY)).toEqual([EVE, CHRISTMAS, BOXING_DAY]);
});

test("a holiday is listed even if its weekday is closed anyway", () => {
	const hours = withNight({ days: wholeWeek([]), specialDays: [] }, CHRISTMAS, CLOSED_NIGHT);

	expect(specialDates(hours, TODAY)).toEqual([CHRISTMAS]);
});

describe("when the usual week changes", () => {
	const everyDay = (...spans) => WEEKDAYS.map((day) => on(day, ...spans));
	const closedForChristmas = (days) =>
		withNight({ days, specialDays: [] }, CHRISTMAS, CLOSED_NIGHT);
	const specialDaysUnder = (days, hours) =>
		withSpecialDays(hours.specialDays, changesForWeek(days, hours), TODAY);

	test("the nights on either side of a special one follow it", () => {
		const hours = closedForChristmas(LATE_EVERY_NIGHT.days);

		expect(specialDaysUnder(everyDay("00:00–01:00", "12:00–24:00"), hours)).toEqual([
			onDate(CHRISTMAS, "00:00–01:00"),
			onDate(BOXING_DAY, "12:00–24:00"),
		]);
	});

	test("a closed night gains no late hours", () => {
		const hours = closedForChristmas(everyDay("18:00–23:00"));

		expect(specialDaysUnder(LATE_EVERY_NIGHT.days, hours)).toEqual(
			closedForChristmas(LATE_EVERY_NIGHT.days).specialDays,
		);
	});

	test("a date that was stored only for the late hours goes with them", () => {
		const hours = closedForChristmas(LATE_EVERY_NIGHT.days);

		expect(specialDaysUnder(everyDay("18:00–23:00"), hours)).toEqual([onDate(CHRISTMAS)]);
	});

	test("a date that the web admin closed from midnight stays so", () => {
		const hours = { ...LATE_EVERY_NIGHT, specialDays: [onDate(CHRISTMAS)] };

		expect(specialDaysUnder(everyDay("00:00–01:00", "12:00–24:00"), hours)).toEqual([
			onDate(CHRISTMAS),
		]);
	});
});

test.each([
	["2026-12-25T01:00Z", false],
	["2026-12-25T19:00Z", true],
	["2026-12-26T01:00Z", true],
	["2026-12-26T12:00Z", false],
	["2026-12-26T19:00Z", false],
])("closing on Christmas Day shuts out a booking at %s: %s", (instant, expected) => {
	const hours = LATE_EVERY_NIGHT;
	const changes = changesForNight(CHRISTMAS, CLOSED_NIGHT, hours);

	expect(isShutOut(instant, { changes, hours, timezone: "Europe/London" })).toBe(expected);
});
