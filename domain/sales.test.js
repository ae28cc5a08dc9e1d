import { NOW } from "../dev/testing/ruleFixtures.js";
import { averageOrderValue, salesDays, salesSummary } from "./sales.js";

const summaryOf = (range, sales = []) =>
	salesSummary(salesDays(range, NOW, "Europe/London"), sales);

test.each([
	["today", "2026-06-05"],
	["7d", "2026-05-30"],
	["30d", "2026-05-07"],
])("%s runs from %s to today", (range, from) => {
	expect(summaryOf(range)).toMatchObject({ from, to: "2026-06-05" });
});

test("days without sales are zero", () => {
	const { daily } = summaryOf("7d", [{ date: "2026-06-03", type: "pickup", gross: 900, count: 1 }]);

	expect(daily.map(({ gross }) => gross)).toEqual([0, 0, 0, 0, 900, 0, 0]);
});

test.each([
	[1000, 3, 333],
	[0, 0, 0],
])("%i over %i orders averages %i", (gross, count, average) => {
	expect(averageOrderValue(gross, count)).toBe(average);
});
