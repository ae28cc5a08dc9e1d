import fc from "fast-check";
import { aTenant, NOW } from "../dev/testing/ruleFixtures.js";
import { averageOrderValue, percentagesOf, salesDays, salesSummary } from "./sales.js";

const summaryOf = (range, sales = []) => salesSummary(salesDays(range, NOW, aTenant()), sales);

test.each([
	["today", "2026-06-05"],
	["7d", "2026-05-30"],
	["30d", "2026-05-07"],
])("%s runs from %s to today", (range, from) => {
	expect(summaryOf(range)).toMatchObject({ from, to: "2026-06-05" });
});

test("days without sales are zero", () => {
	const start = Date.parse("2026-06-03T00:00+01:00");

	const { daily } = summaryOf("7d", [{ start, type: "pickup", gross: 900, count: 1 }]);

	expect(daily.map(({ gross }) => gross)).toEqual([0, 0, 0, 0, 900, 0, 0]);
});

test.each([
	[1000, 3, 333],
	[0, 0, 0],
])("%i over %i orders averages %i", (gross, count, average) => {
	expect(averageOrderValue(gross, count)).toBe(average);
});

test.each([
	{ amounts: [100, 100, 100], shares: [34, 33, 33] },
	{ amounts: [335, 335, 330], shares: [34, 33, 33] },
	{ amounts: [104, 0, 896], shares: [10, 0, 90] },
	{ amounts: [0, 0, 0], shares: [0, 0, 0] },
])("$amounts have the shares $shares", ({ amounts, shares }) => {
	expect(percentagesOf(amounts)).toEqual(shares);
});

test("the shares of any sales add up to 100", () => {
	fc.assert(
		fc.property(fc.tuple(fc.integer({ min: 1 }), fc.nat(), fc.nat()), (amounts) => {
			const [first, second, third] = percentagesOf(amounts);

			expect(first + second + third).toBe(100);
		}),
		{ seed: 15, numRuns: 500 },
	);
});
