import { moneyFormatter } from "@passbell/domain/money.js";
import { addDays } from "@passbell/domain/time.js";
import { barAt, layOutChart } from "./chartLayout.js";
import { dailySeries } from "./series.js";

const FRAME = {
	width: 700,
	height: 300,
	fontSize: 13,
	wholeUnit: 100,
	formatAmount: moneyFormatter({ currency: "GBP", locale: "en-GB" }, { wholeUnits: true }),
};

function chartOf(grosses, frame) {
	const days = grosses.map((gross, index) => ({ date: addDays("2026-06-01", index), gross }));
	return layOutChart(dailySeries(days).bars, { ...FRAME, ...frame });
}

const daysOf = (count, gross) => Array(count).fill(gross);
const heightsIn = ({ bars, baseline }) => bars.map(({ top }) => baseline - top);
const drawn = ({ bars }, part) => bars.map((bar) => bar[part]).filter(Boolean);
const scaleOf = ({ gridLines }) => gridLines.map(({ label }) => label);

test("twice the gross is twice the bar", () => {
	const [lower, higher] = heightsIn(chartOf([50_00, 100_00]));

	expect(higher).toBe(2 * lower);
});

test("days without sales keep a sliver of a bar", () => {
	expect(heightsIn(chartOf([0, 0]))).toEqual([2, 2]);
});

test("a single bar stands in the middle and doesn't fill the chart", () => {
	expect(chartOf([100_00])).toMatchObject({ barWidth: 120, bars: [{ centre: 350 }] });
});

test("each of seven bars carries its amount", () => {
	expect(drawn(chartOf(daysOf(7, 2480_00)), "amount")).toEqual(daysOf(7, "£2,480"));
});

test("the unseen marks around a right-to-left amount don't crowd it off its bar", () => {
	const formatAmount = moneyFormatter({ currency: "KWD", locale: "ar-KW" }, { wholeUnits: true });

	const chart = chartOf(daysOf(7, 480_000), { formatAmount, wholeUnit: 1000 });

	expect(drawn(chart, "amount")).toEqual(daysOf(7, formatAmount(480_000)));
});

test.each([
	["thirty bars", daysOf(30, 2480_00)],
	["very large sums", daysOf(7, 987_654_321_00)],
])("with %s, the amounts would collide and are left out", (_name, grosses) => {
	expect(drawn(chartOf(grosses), "amount")).toEqual([]);
});

test.each([
	[2480_00, ["£0", "£500", "£1,000", "£1,500", "£2,000"]],
	[70_00, ["£0", "£20", "£40", "£60"]],
	[1_50, ["£0", "£1"]],
])("thirty bars up to %d pence get the scale %j", (gross, scale) => {
	expect(scaleOf(chartOf(daysOf(30, gross)))).toEqual(scale);
});

test("thirty bars are dated only as often as there is room", () => {
	const dates = drawn(chartOf(daysOf(30, 2480_00)), "axisLabel");

	expect(dates.slice(0, 3)).toEqual(["2 Jun", "5 Jun", "8 Jun"]);
});

test("a tap on the scale or past the edge goes to the nearest bar", () => {
	const chart = chartOf(daysOf(30, 2480_00));

	expect([0, chart.bars[12].centre, 710].map((x) => barAt(chart, x))).toEqual([0, 12, 29]);
});
