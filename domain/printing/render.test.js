import fc from "fast-check";
import { readPaper } from "../../dev/printer/paper.js";
import { bytesOf, papersOf, paperWith } from "../../dev/testing/papers.js";
import { CHARACTER_SETS } from "./characterSets.js";
import { HEADING, MARK, RULE, STRONG } from "./document.js";
import { LANGUAGES } from "./languages/index.js";
import { testPageDocument } from "./testPage.js";

const ALL_LANGUAGES = Object.keys(LANGUAGES);
const WITH_LETTERS = ["escpos", "escpos-impact", "star-prnt"];

const linesOf = async (block, printer) =>
	(await paperWith([block], printer)).lines.map((line) => line.text);

describe("columns", () => {
	test.each([
		[{ widthMm: 58 }, 32],
		[{ widthMm: 80 }, 48],
		[{ widthMm: 80, columns: 42 }, 42],
		[{ widthMm: 80, language: "escpos-impact" }, 40],
	])("%j has %i", async (printer, columns) => {
		expect(await linesOf(RULE, printer)).toEqual(["-".repeat(columns)]);
	});

	test("at 42, a line breaks between its words", async () => {
		const text = "Please make very sure there are no peanuts";

		expect(await linesOf({ text, lead: "* " }, { columns: 42 })).toEqual([
			"* Please make very sure there are no",
			"  peanuts",
		]);
	});
});

describe("an amount", () => {
	test("it ends the first line, and the text wraps clear of it", async () => {
		const block = { lead: "2 x ", text: "Fig and goat's cheese pizza", amount: "£28.00" };

		expect(await linesOf(block, { widthMm: 58 })).toEqual([
			"2 x Fig and goat's cheese £28.00",
			"    pizza",
		]);
	});

	test("it gets a line of its own rather than break a word", async () => {
		const block = { text: "COLLECT", amount: "£12,345.50", width: 2 };

		expect(await linesOf(block, { widthMm: 58 })).toEqual(["COLLECT", "      £12,345.50"]);
	});
});

describe("languages", () => {
	test.each(WITH_LETTERS)("%s keeps each block's look to that block", async (language) => {
		const blocks = [{ text: "UNPAID", ...MARK }, { text: "T4", ...HEADING }, { text: "Crème" }];

		expect((await paperWith(blocks, { language })).lines).toEqual(
			expect.arrayContaining(
				[
					{ text: "UNPAID", inverted: true, height: 2, width: 1 },
					{ text: "T4", inverted: false, centred: true, bold: true, width: 2 },
					{ text: "Crème", centred: false, bold: false, width: 1, height: 1 },
				].map(expect.objectContaining),
			),
		);
	});

	test("an impact printer sets a mark between bars, as its ribbon may have no red", async () => {
		const bar = "#".repeat(40);

		const lines = await linesOf({ text: "UNPAID", ...MARK }, { language: "escpos-impact" });

		expect(lines).toEqual([bar, "UNPAID", bar]);
	});

	test("a TSP100 is sent a mark as a black bar across the paper", async () => {
		const { lines } = await paperWith([{ text: "UNPAID", ...MARK }], { language: "star-graphics" });

		expect(lines[0].picture[0]).toBe("#".repeat(576));
	});

	test.each(ALL_LANGUAGES)("%s cuts after each paper", async (language) => {
		const papers = await papersOf({ papers: [[RULE], [RULE]] }, { language });

		expect(papers).toMatchObject([{ isCut: true }, { isCut: true }]);
	});

	test("ESC/POS feeds the last line past the blade before it cuts", async () => {
		const bytes = await bytesOf({ papers: [[RULE]] });

		expect([...bytes.slice(-8)]).toEqual([0x0a, 0x1b, 0x64, 4, 0x1d, 0x56, 0x42, 0]);
	});

	describe.each(WITH_LETTERS)("a test page in %s", (language) => {
		test.each(Object.keys(CHARACTER_SETS))("shows the letters of %s", async (characterSet) => {
			const printer = { name: "Kitchen", language, characterSet };

			const [paper] = await papersOf(testPageDocument(printer), printer);

			expect(readPaper(paper).text).toContain(CHARACTER_SETS[characterSet].sample);
		});
	});
});

describe("customers' text", () => {
	test.each([
		["Cre\u0300me", "windows1252", "Crème"],
		["Борщ", "cp866", "Борщ"],
		["1½ portions", "windows1252", "1½ portions"],
		["1½ portions", "ascii", "1 1/2 portions"],
		["$5", "windows1252", "$5"],
		["no nuts ←important", "cp437", "no nuts <-important"],
		["vegan ≠ vegetarian", "windows1252", "vegan not = vegetarian"],
		["no 🥜", "windows1252", "no :peanuts:"],
		["no 🌶\uFE0F", "windows1252", "no :hot_pepper:"],
		["cut\x1dV\x00 here\x1b@", "windows1252", "cut V here @"],
	])("%j in %s prints as %j", async (text, characterSet, printed) => {
		expect(await linesOf({ text }, { characterSet })).toEqual([printed]);
	});

	test.each([
		["#", { language: "escpos-impact" }],
		["＃", { language: "escpos-impact" }],
		["# ", { language: "escpos-impact" }],
		["█", { characterSet: "cp437" }],
	])("a row of %j can't pass for the bar of a mark on %j", async (sign, printer) => {
		const bar = sign.repeat(40);

		expect(await linesOf({ text: `${bar} CANCELLED ${bar}` }, printer)).toEqual([
			"### CANCELLED ###",
		]);
	});

	const anyText = fc.string({
		minLength: 1,
		maxLength: 80,
		size: "max",
		unit: fc
			.oneof(fc.nat(0xff), fc.nat(0x27ff), fc.nat(0x10ffff))
			.filter((point) => point !== 0x0a)
			.map((point) => String.fromCodePoint(point)),
	});
	const anyTextPrinter = fc.record({
		columns: fc.constant(32),
		printsPictures: fc.constant(false),
		language: fc.constantFrom(...WITH_LETTERS),
		characterSet: fc.constantFrom(...Object.keys(CHARACTER_SETS)),
	});
	// The first block brings on the warning about Latin letters, whatever the text is.
	const everywhere = (text) => ({
		papers: [
			[{ text: "文" }, { text, ...HEADING }, { text, lead: "1 x ", amount: text, ...STRONG }],
		],
	});
	const forAnyText = (check) =>
		fc.assert(fc.asyncProperty(anyText, anyTextPrinter, check), { seed: 41, numRuns: 200 });

	async function commandBytes(document, printer) {
		return (await bytesOf(document, printer)).filter((byte) => byte < 0x20 && byte !== 0x0a);
	}

	test("no text in all of Unicode adds a command", () =>
		forAnyText(async (text, printer) => {
			const harmless = await commandBytes(everywhere("a"), printer);

			expect(await commandBytes(everywhere(text), printer)).toEqual(harmless);
		}));

	test("no text in all of Unicode runs off the paper", () =>
		forAnyText(async (text, printer) => {
			const [{ lines }] = await papersOf(everywhere(text), printer);

			expect(lines.filter((line) => line.text.length * line.width > 32)).toEqual([]);
		}));
});
