const MAX_BAR_WIDTH = 120;
const BAR_SHARE_OF_SLOT = 0.76;
// A bar without sales keeps a sliver, so that it reads as zero and not as missing.
const MIN_BAR_HEIGHT = 2;
const MAX_GRID_STEPS = 5;
// Text can't be measured before it is drawn. This is a wide character, in font sizes.
const CHARACTER_WIDTH = 0.66;
// These steer a right-to-left amount, and take no room.
const DIRECTION_MARKS = /[\u061C\u200E\u200F\u2066-\u2069]/g;

/**
 * Where each part of the chart goes. A bar carries its amount if all of them have room for
 * one; if not, grid lines give the scale.
 *
 * @param {{key, axisLabel, gross}[]} bars
 * @param options.formatAmount shows minor units as whole units of money
 * @param options.wholeUnit the minor units in one of those, which is the finest grid
 */
export function layOutChart(bars, { width, height, fontSize, formatAmount, wholeUnit }) {
	const roomFor = (texts) =>
		(Math.max(...texts.map((text) => text.replace(DIRECTION_MARKS, "").length)) + 1) *
		CHARACTER_WIDTH *
		fontSize;
	const labelHeight = 2 * fontSize;
	const baseline = height - labelHeight;
	const highest = Math.max(wholeUnit, ...bars.map(({ gross }) => gross));
	const heightOf = (gross) => (gross / highest) * (baseline - labelHeight);

	const amounts = bars.map(({ gross }) => formatAmount(gross));
	const amountsFit = roomFor(amounts) <= width / bars.length;
	const gridLines = (amountsFit ? [] : roundAmountsUpTo(highest, wholeUnit)).map((amount) => ({
		y: baseline - heightOf(amount),
		label: formatAmount(amount),
	}));
	const left = amountsFit ? 0 : roomFor(gridLines.map(({ label }) => label));
	const slotWidth = (width - left) / bars.length;

	const slotsPerLabel = Math.ceil(roomFor(bars.map(({ axisLabel }) => axisLabel)) / slotWidth);

	return {
		baseline,
		left,
		slotWidth,
		labelHeight,
		axisLabelWidth: slotsPerLabel * slotWidth,
		barWidth: Math.min(MAX_BAR_WIDTH, slotWidth * BAR_SHARE_OF_SLOT),
		gridLines,
		bars: bars.map(({ key, axisLabel, gross }, index) => ({
			key,
			centre: left + (index + 0.5) * slotWidth,
			top: baseline - Math.max(MIN_BAR_HEIGHT, heightOf(gross)),
			amount: amountsFit ? amounts[index] : null,
			axisLabel: isLabelled(index, bars.length, slotsPerLabel) ? axisLabel : null,
		})),
	};
}

/** The position of the bar that is nearest to `x`. */
export function barAt({ bars, left, slotWidth }, x) {
	return Math.min(bars.length - 1, Math.max(0, Math.floor((x - left) / slotWidth)));
}

/** Zero and its steps of 1, 2 or 5 times a power of ten. */
function roundAmountsUpTo(highest, leastStep) {
	const roughStep = Math.max(leastStep, highest / MAX_GRID_STEPS);
	const power = 10 ** Math.floor(Math.log10(roughStep));
	const step = power * [1, 2, 5, 10].find((factor) => factor * power >= roughStep);
	return Array.from({ length: Math.floor(highest / step) + 1 }, (_, index) => index * step);
}

/** Labels are evenly spaced, and none hangs over either end of the chart. */
function isLabelled(index, barCount, slotsPerLabel) {
	const overhang = Math.floor(slotsPerLabel / 2);
	return index % slotsPerLabel === overhang && index + overhang < barCount;
}
