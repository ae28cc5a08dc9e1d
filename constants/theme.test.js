import { hex as contrast } from "wcag-contrast";
import { PALETTES, themeFor } from "./theme.js";

const READABLE = 4.5;

describe.each(Object.keys(PALETTES))("in the %s theme", (mode) => {
	const { colors, tints } = themeFor({ mode, textSize: "standard" });

	test.each(Object.keys(tints))("%s is readable on every surface and on its own tint", (tone) => {
		const surfaces = [colors.page, colors.card, colors.raised, tints[tone]];
		const contrasts = surfaces.map((surface) => contrast(colors[tone], surface));

		expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(READABLE);
	});

	test.each([
		["onBrand", "brandFill"],
		["onBrand", "brandFillEnd"],
		["onAlarm", "alarmFill"],
	])("%s is readable on %s", (text, fill) => {
		expect(contrast(colors[text], colors[fill])).toBeGreaterThanOrEqual(READABLE);
	});
});
