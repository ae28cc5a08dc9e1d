import { salesDays, salesSummary } from "@passbell/domain/sales.js";
import { aTenant } from "../../dev/testing/ruleFixtures.js";
import { hourlySeries } from "./series.js";

function seriesOn(date, { dayEndsAt, sales = [] } = {}) {
	const tenant = aTenant({ workflow: { dayEndsAt } });
	const days = salesDays("today", Date.parse(`${date}T12:00Z`), tenant);
	return hourlySeries(salesSummary(days, sales).hourly, tenant.timezone);
}

test.each([
	["forward", "2026-03-29", ["00:00 to 00:59", "02:00 to 02:59", "03:00 to 03:59"]],
	["back", "2026-10-25", ["00:00 to 00:59", "01:00 to 01:59", "01:00 to 01:59 again"]],
])("when the clocks go %s, hours are named as the wall clock showed them", (_way, date, names) => {
	const { bars } = seriesOn(date);

	expect(bars.slice(0, 3).map(({ name }) => name)).toEqual(names);
});

test("a day that ends at 04:00 has its small hours last", () => {
	const { bars } = seriesOn("2026-06-05", { dayEndsAt: 4 });

	expect([bars[0].axisLabel, bars.at(-1).axisLabel]).toEqual(["04:00", "03:00"]);
});

test("the busiest hour is chosen first", () => {
	const at = (time, gross) => ({ start: Date.parse(`2026-06-05T${time}+01:00`), gross, count: 1 });
	const sales = [at("12:00", 500), at("19:00", 900), at("21:00", 300)];

	const { bars, firstChosen } = seriesOn("2026-06-05", { sales });

	expect(bars[firstChosen].name).toBe("19:00 to 19:59");
});
