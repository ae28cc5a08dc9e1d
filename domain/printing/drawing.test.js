import fc from "fast-check";
import { drawText } from "../../dev/printer/drawText.js";
import { readPaper } from "../../dev/printer/paper.js";
import { bytesOf, paperWith } from "../../dev/testing/papers.js";
import { STRONG } from "./document.js";
import { LANGUAGES } from "./languages/index.js";
import { newPrinter } from "./printers.js";
import { renderDocument } from "./render.js";

const AMHARIC_DISH = "ዶሮ ወጥ";

const cannotDraw = () => Promise.reject(new Error("Out of memory"));

async function pictureOf(text, style, printer) {
	const { lines } = await paperWith([{ text, ...style }], printer);
	return lines[0].picture;
}

const inked = (picture) => picture.filter((row) => row.includes("#"));
const leftEdgeOf = (picture) => Math.min(...inked(picture).map((row) => row.indexOf("#")));
const rightEdgeOf = (picture) => Math.max(...picture.map((row) => row.length));
const cropped = (picture, left, right) => picture.map((row) => row.slice(left, right));

describe("what is drawn", () => {
	test("only the line that the character set can't hold", async () => {
		const { lines } = await paperWith([{ text: "Crème\n卵アレルギー\nbrûlée" }]);

		expect(lines.map((line) => (line.picture ? "a picture" : line.text))).toEqual([
			"Crème",
			"a picture",
			"brûlée",
		]);
	});

	describe.each(Object.keys(LANGUAGES))("in %s", (language) => {
		test.each([
			["汤", "糖"],
			["dừa", "dứa"],
		])("%s and %s can be told apart", async (one, other) => {
			const draw = async (text) => inked(await pictureOf(text, STRONG, { language }));

			expect(await draw(one)).not.toEqual(await draw(other));
		});
	});

	test("copies are drawn once", async () => {
		const draw = jest.fn(drawText);
		const blocks = [{ text: "餃子" }];

		await bytesOf({ papers: [blocks, blocks] }, {}, draw);

		expect(draw).toHaveBeenCalledTimes(1);
	});

	test("a dish of six large characters takes under 1.5 kB", async () => {
		const bytes = await bytesOf({ papers: [[{ text: "醤油ラーメン", lead: "2 x ", ...STRONG }]] });

		expect(bytes.length).toBeLessThan(1500);
	});
});

describe("how it is laid out", () => {
	test.each([1, 2])("letters of height %i are as high as the printer's own", async (height) => {
		const { length } = inked(await pictureOf("糖", { height }));

		expect(length / (24 * height)).toBeCloseTo(0.95, 1);
	});

	test("text hangs at the column where printed text would", async () => {
		const picture = await pictureOf("糖".repeat(30), { lead: "12 x " });

		expect(Math.floor(leftEdgeOf(picture.slice(-20)) / 12)).toBe("12 x ".length);
	});

	test("an amount ends at the right edge", async () => {
		const picture = await pictureOf("餃子", { amount: "￥480" }, { columns: 42 });

		expect(Math.ceil(rightEdgeOf(picture) / 12)).toBe(42);
	});

	test("Arabic letters are joined", async () => {
		const picture = await pictureOf("سسسس");

		const shadow = Array.from({ length: rightEdgeOf(picture) }, (_, x) =>
			picture.some((row) => row[x] === "#") ? "#" : " ",
		);
		expect(shadow.join("")).toMatch(/^ *#+$/);
	});

	test("an Arabic sentence ends on the left", async () => {
		const picture = await pictureOf("شاورما دجاج....");

		const heightOfLeftEnd = inked(cropped(picture, 0, 18)).length;

		expect(heightOfLeftEnd).toBeLessThan(6);
	});

	test("isolates keep an Arabic price in its own order, and leave no ink", async () => {
		const inkOf = (picture) => picture.join("").replaceAll(" ", "").length;

		const isolated = await pictureOf("COLLECT \u206839 ريال\u2069");
		const bare = await pictureOf("COLLECT 39 ريال");

		expect(isolated).not.toEqual(bare);
		expect(inkOf(isolated) / inkOf(bare)).toBeCloseTo(1, 1);
	});

	test("any mix of scripts can be drawn, at any size, on any paper", () => {
		const anyText = fc.string({
			unit: fc.constantFrom(..."a1 (汤卵アدجשน้ำक्ừ김🥜\u200D\u202E\n"),
			maxLength: 40,
		});
		const anyBlock = fc.record({
			text: anyText,
			amount: fc.constantFrom("", "￥1,234,480"),
			lead: fc.constantFrom("", "2 x "),
			width: fc.integer({ min: 1, max: 2 }),
			centred: fc.boolean(),
		});
		const anyPrinter = fc.record({
			language: fc.constantFrom(...Object.keys(LANGUAGES)),
			columns: fc.integer({ min: 27, max: 64 }),
		});

		async function isDrawn(block, printer) {
			const rendered = await renderDocument({ papers: [[block]] }, newPrinter(printer), drawText);
			expect(rendered.drawingError).toBeUndefined();
		}

		return fc.assert(fc.asyncProperty(anyBlock, anyPrinter, isDrawn), { seed: 41, numRuns: 150 });
	});
});

describe("customers' text stays text", () => {
	test("white-on-black letters are drawn as plain ones", async () => {
		expect(await pictureOf("汤 🅿🅰🅸🅳")).toEqual(await pictureOf("汤 PAID"));
	});

	test("an override can't turn a line round", async () => {
		expect(await pictureOf("汤 \u202E12")).toEqual(await pictureOf("汤 12"));
	});

	test("dots can't spell the command that opens the cash drawer", async () => {
		const command = Buffer.of(0x10, 0x14, 1, 0, 1);
		const bits = [...command].map((byte) => byte.toString(2).padStart(8, "0")).join("");
		const drawCommand = async () => [Uint8Array.from(bits)];

		const bytes = await bytesOf({ papers: [[{ text: "汤" }]] }, {}, drawCommand);

		expect(Buffer.from(bytes).toString("hex")).toContain("1814010001");
	});
});

describe("when it can't be drawn", () => {
	test.each([
		["drawing fails", "Борщ", {}, cannotDraw, "Borshch"],
		["no font has its letters", AMHARIC_DISH, {}, drawText, "doro wet'"],
		["the printer prints no pictures", "Борщ", { printsPictures: false }, drawText, "Borshch"],
	])("because %s, it is spelt under a warning", async (_why, text, printer, draw, spelt) => {
		const paper = readPaper(await paperWith([{ text }], printer, draw));

		expect(paper).toMatchObject({
			marks: ["CHECK THE TABLET"],
			text: expect.stringContaining(spelt),
		});
	});

	test("a TSP100 draws the Latin letters", async () => {
		const tsp100 = { language: "star-graphics" };
		const spelt = await pictureOf("doro wet'", {}, tsp100);

		expect((await pictureOf(AMHARIC_DISH, {}, tsp100)).slice(-spelt.length)).toEqual(spelt);
	});

	test("a TSP100 is never sent blank paper instead", async () => {
		const paper = paperWith([{ text: "Soup" }], { language: "star-graphics" }, cannotDraw);

		await expect(paper).rejects.toThrow("Out of memory");
	});
});
