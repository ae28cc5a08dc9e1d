import { FRIDAY, on, SATURDAY, SUNDAY } from "../../dev/testing/hoursFixtures.js";
import { wholeWeek } from "./hours.js";
import { overnightSplit } from "./hoursEditing.js";

function splitFriday(span, saturday = []) {
	return overnightSplit(wholeWeek([on(FRIDAY, span), on(SATURDAY, ...saturday)]), FRIDAY, 0);
}

test.each([
	["closed", [], ["00:00–02:00"]],
	["open later", ["12:00–22:00"], ["00:00–02:00", "12:00–22:00"]],
	["open all day", ["00:00–24:00"], ["00:00–24:00"]],
	["open until 01:00 already", ["00:00–01:00", "12:00–22:00"], ["00:00–02:00", "12:00–22:00"]],
	["overnight itself", ["18:00–01:00"], ["00:00–02:00", "18:00–01:00"]],
])("Friday 18:00–02:00 carries over to a Saturday that is %s", (_name, before, after) => {
	expect(splitFriday("18:00–02:00", before).days).toEqual([
		on(FRIDAY, "18:00–24:00"),
		on(SATURDAY, ...after),
	]);
});

test("Saturday night carries over to Sunday", () => {
	const week = wholeWeek([on(SATURDAY, "18:00–02:00")]);

	expect(overnightSplit(week, SATURDAY, 0).days).toContainEqual(on(SUNDAY, "00:00–02:00"));
});

test("closing at 00:00 leaves the next day alone", () => {
	expect(splitFriday("18:00–00:00").days).toEqual([on(FRIDAY, "18:00–24:00")]);
});

test("times are read as they were typed", () => {
	expect(splitFriday("6pm–2")).toEqual(splitFriday("18:00–02:00"));
});

test("a split doesn't fit when it would give the next day a fourth interval", () => {
	const saturday = ["08:00–10:00", "12:00–15:00", "18:00–22:00"];

	expect(splitFriday("18:00–02:00", saturday).fits).toBe(false);
});

test.each(["11:00–22:00", "18:00–18:00", "18:00–", "late–02:00", "24:00–02:00"])(
	"%s has no split",
	(span) => {
		expect(splitFriday(span)).toBeNull();
	},
);
