import fc from "fast-check";
import { FRIDAY, on, SATURDAY, SUNDAY } from "../../dev/testing/hoursFixtures.js";
import { ALWAYS_OPEN, wholeWeek, withDays } from "./hours.js";
import {
	changedDays,
	laterDayEndFor,
	overnightInterval,
	splitAtMidnight,
	weekAsNights,
} from "./nights.js";

const LATE_FRIDAY = wholeWeek([
	on(FRIDAY, "18:00–24:00"),
	on(SATURDAY, "00:00–02:00", "12:00–23:00"),
]);

/** The days that are saved after each edit has changed one night. */
function saved(week, ...edits) {
	const edited = edits.reduce(
		(nights, edit) => withDays(nights, [edit(nights)]),
		weekAsNights(week),
	);
	return changedDays(week, edited);
}

const type =
	(day, ...spans) =>
	(nights) => ({ ...nights[day], ...on(day, ...spans) });
const split = (day) => (nights) => splitAtMidnight(nights[day]);

test.each([
	["closed", [], ["00:00–02:00"]],
	["open later", ["12:00–22:00"], ["00:00–02:00", "12:00–22:00"]],
	["open all day", ["00:00–24:00"], ["00:00–02:00", "02:00–24:00"]],
	["open until 01:00 already", ["00:00–01:00", "12:00–22:00"], ["00:00–02:00", "12:00–22:00"]],
])("Friday 18:00–02:00 carries over to a Saturday that is %s", (_name, before, after) => {
	const week = wholeWeek([on(SATURDAY, ...before)]);

	expect(saved(week, type(FRIDAY, "6pm–2"), split(FRIDAY))).toEqual([
		on(FRIDAY, "18:00–24:00"),
		on(SATURDAY, ...after),
	]);
});

test("late hours outlast an edit of an all-day Saturday, even one made after saving", () => {
	const week = withDays(ALWAYS_OPEN, saved(ALWAYS_OPEN, type(FRIDAY, "18–2"), split(FRIDAY)));

	expect(saved(week, type(SATURDAY, "12–23"))).toEqual([
		on(SATURDAY, "00:00–02:00", "12:00–23:00"),
	]);
});

test.each([
	["closes at 23:00", type(FRIDAY, "18–23")],
	["is closed", type(FRIDAY)],
])("a Friday that %s takes its late hours off Saturday", (_name, edit) => {
	expect(saved(LATE_FRIDAY, edit)).toContainEqual(on(SATURDAY, "12:00–23:00"));
});

test("closing Saturday keeps Friday's late hours", () => {
	expect(saved(LATE_FRIDAY, type(SATURDAY))).toEqual([on(SATURDAY, "00:00–02:00")]);
});

test("Saturday night carries over to Sunday", () => {
	const days = saved(wholeWeek([]), type(SATURDAY, "18–2"), split(SATURDAY));

	expect(days).toContainEqual(on(SUNDAY, "00:00–02:00"));
});

test("closing at 00:00 is closing at midnight, and leaves the next day alone", () => {
	expect(saved(wholeWeek([]), type(FRIDAY, "18–0"))).toEqual([on(FRIDAY, "18:00–24:00")]);
});

test("hours from midnight into the afternoon are their own day's", () => {
	const week = wholeWeek([on(FRIDAY, "18:00–24:00"), on(SATURDAY, "00:00–17:00")]);

	expect(weekAsNights(week)[SATURDAY]).toMatchObject(on(SATURDAY, "00:00–17:00"));
});

test.each(["11–22", "18–18", "18–15", "18–0", "18–", "late–2", "24–2"])(
	"%s is offered no split",
	(span) => {
		expect(overnightInterval(on(FRIDAY, span))).toBeUndefined();
	},
);

test("any week that is read as nights is stored as it was", () => {
	const times = ["00:00", "01:00", "02:00", "11:00", "15:00", "18:00", "24:00"];
	const spans = fc
		.subarray(times)
		.map((cuts) =>
			cuts.flatMap((close, index) => (index % 2 === 1 ? `${cuts[index - 1]}–${close}` : [])),
		);
	const weeks = fc
		.array(spans, { minLength: 7, maxLength: 7 })
		.map((days) => days.map((own, day) => on(day, ...own)));

	fc.assert(
		fc.property(weeks, (week) => changedDays(week, weekAsNights(week)).length === 0),
		{ seed: 1 },
	);
});

describe("the day's end to offer", () => {
	const fridayUntil = (close) =>
		weekAsNights(wholeWeek([on(FRIDAY, "18:00–24:00"), on(SATURDAY, `00:00–${close}`)]));

	test.each([
		["02:00", 2],
		["02:30", 3],
		["08:00", 6],
	])("for a night that closes at %s is hour %i", (close, dayEndsAt) => {
		expect(laterDayEndFor(fridayUntil(close), 0)).toBe(dayEndsAt);
	});

	test("is none if the day already ends late enough", () => {
		expect(laterDayEndFor(fridayUntil("02:00"), 2)).toBeNull();
	});

	test("is none for a restaurant that never closes", () => {
		expect(laterDayEndFor(weekAsNights(ALWAYS_OPEN), 0)).toBeNull();
	});
});
