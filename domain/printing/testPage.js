import { CHARACTER_SETS } from "./characterSets.js";
import { HEADING, MARK, STRONG } from "./document.js";

/** The numbers of columns that printers have, and the paper that each goes with. */
export const RULER = [
	{ columns: 30, widthMm: 58 },
	{ columns: 32, widthMm: 58 },
	{ columns: 35, widthMm: 58 },
	{ columns: 40, widthMm: 80 },
	{ columns: 42, widthMm: 80 },
	{ columns: 44, widthMm: 80 },
	{ columns: 48, widthMm: 80 },
];

/** No character set holds all of these, so they are always drawn. */
export const PICTURE_SAMPLE = "Ω Ж 文";

/** The printer's width is not known yet, so all but the ruler keeps to the narrowest. */
export function testPageDocument(printer) {
	const { columns } = RULER[0];
	const blocks = [
		{ text: "TEST PRINT", ...MARK, width: 2, columns },
		{ text: printer.name, ...HEADING, columns },
		{ text: "Ruler:" },
		...RULER.map(rulerRow),
		{ text: CHARACTER_SETS[printer.characterSet].sample, lead: "Letters: ", ...STRONG, columns },
		{ text: PICTURE_SAMPLE, lead: "Signs:   ", ...STRONG, columns },
	];
	return { papers: [blocks] };
}

/** A row that ends in its own length. If the paper is narrower, its number falls off the edge. */
function rulerRow({ columns }) {
	const amount = String(columns);
	return { text: "-".repeat(columns - amount.length - 1), amount, columns };
}
