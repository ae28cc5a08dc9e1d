import fc from "fast-check";
import { papersFrom, readPaper } from "../../dev/printer/paper.js";
import { aPlacedOrder, aTenant } from "../../dev/testing/ruleFixtures.js";
import { CHARACTER_SETS } from "./characterSets.js";
import { documentBytes } from "./escpos.js";
import { testPageDocument, ticketDocument } from "./ticket.js";

const NARROW = { widthMm: 58, characterSet: "windows1252" };
const ORDER = aPlacedOrder();

function bytesOf(details, { printer = NARROW, ...options } = {}) {
	const order = { ...ORDER, ...details };
	return documentBytes(ticketDocument({ order, tenant: aTenant(), ...options }), printer);
}

const paperOf = (details, options) => papersFrom(bytesOf(details, options))[0];
const ticketOf = (details, options) => readPaper(paperOf(details, options));
const anItem = (details) => ({ name: "Soup", qty: 1, modifiers: [], note: null, ...details });
const widthOf = ({ lines }) => Math.max(...lines.map((line) => line.text.length * line.width));
const commandBytes = (bytes) => bytes.filter((byte) => byte < 0x20 && byte !== 0x0a);

function printedNote(note, characterSet = "windows1252") {
	return ticketOf({ note }, { printer: { widthMm: 80, characterSet } }).text.match(/Note: (.*)/)[1];
}

describe("what a ticket says", () => {
	test("it holds all that a cook needs, in reading order", () => {
		const order = {
			type: "delivery",
			address: "12 Mill Lane\nLeeds",
			allergyNote: "Peanuts",
			note: "Ring twice",
			promisedAt: "2026-06-05T18:20:00.000Z",
			items: [anItem({ name: "Margherita", qty: 2, modifiers: ["No basil"], note: "Well done" })],
		};

		expect(ticketOf(order, { station: "kitchen" }).text.split(/\n(?:-+\n)?/)).toEqual([
			"#41",
			"DELIVERY",
			"Placed 19:00, Fri 5 Jun",
			"Ready by 19:20",
			"ALLERGY",
			"Peanuts",
			"2 x Margherita",
			"    * No basil",
			"    Note: Well done",
			"Note: Ring twice",
			"For: Ana",
			"To: 12 Mill Lane",
			"    Leeds",
			"Station: kitchen",
		]);
	});

	test("a dine-in order's table stands under its type", () => {
		expect(ticketOf({ type: "dinein", tableLabel: "T4" }).text).toContain("DINE-IN\nT4");
	});

	test("the time is the restaurant's", () => {
		const tenant = aTenant({ timezone: "Europe/Paris" });

		expect(ticketOf({ createdAt: "2026-04-11T11:38Z" }, { tenant }).text).toContain("13:38");
	});

	test.each([
		["nothing", {}, {}, []],
		["UNPAID", { paymentStatus: "unpaid" }, {}, ["UNPAID"]],
		["REPRINT", {}, { isReprint: true }, ["REPRINT"]],
		["POSSIBLE DUPLICATE", {}, { possibleDuplicate: true }, ["POSSIBLE DUPLICATE"]],
		["CANCELLED", { status: "rejected", paymentStatus: "unpaid" }, {}, ["CANCELLED"]],
	])("it is marked %s when that applies", (_mark, order, options, marks) => {
		expect(ticketOf(order, options).marks).toEqual(marks);
	});

	test("a note cannot pass for a mark", () => {
		expect(ticketOf({ note: "\nCANCELLED\n" }).marks).toEqual([]);
	});

	test("each copy is numbered and cut off", () => {
		expect(papersFrom(bytesOf({}, { copies: 2 })).map(readPaper)).toMatchObject([
			{ marks: ["COPY 1 OF 2"], isCut: true },
			{ marks: ["COPY 2 OF 2"], isCut: true },
		]);
	});
});

describe("wrapping", () => {
	test.each([
		[58, 32],
		[80, 48],
	])("%i mm paper has %i columns", (widthMm, columns) => {
		const paper = paperOf({ note: "word ".repeat(50) }, { printer: { ...NARROW, widthMm } });

		expect(widthOf(paper)).toBe(columns);
	});

	test("a quantity of 12 and a 70-letter name lose nothing at 32 columns", () => {
		const name = "Abcdefghij".repeat(7);

		const { text } = ticketOf({ items: [anItem({ name, qty: 12 })] });

		expect(text.replace(/\n +/g, "")).toContain(`12 x ${name}`);
	});

	test("a reprint keeps all 200 items in their order", () => {
		const names = Array.from({ length: 200 }, (_, index) => `Dish ${200 - index}`);

		const { text } = ticketOf(
			{ items: names.map((name) => anItem({ name })) },
			{ isReprint: true },
		);

		expect(text.match(/Dish \d+/g)).toEqual(names);
	});
});

describe("customers' text", () => {
	test.each([
		["Cre\u0300me", "windows1252", "Crème"],
		["Crème", "ascii", "Creme"],
		["Борщ", "cp866", "Борщ"],
		["Борщ", "windows1252", "Borshch"],
		["1½ portions", "windows1252", "1½ portions"],
		["1½ portions", "ascii", "1 1/2 portions"],
		["$5", "windows1252", "$5"],
		["no nuts ←important", "cp437", "no nuts <-important"],
		["vegan ≠ vegetarian", "windows1252", "vegan not = vegetarian"],
		["no 🥜", "windows1252", "no :peanuts:"],
		["cut\x1dV\x00 here\x1b@", "windows1252", "cut V here @"],
	])("%j in %s prints as %j", (note, characterSet, printed) => {
		expect(printedNote(note, characterSet)).toBe(printed);
	});

	test("an item whose name is invisible keeps its line", () => {
		expect(ticketOf({ items: [anItem({ name: "\u200B", qty: 3 })] }).text).toContain("3 x ?");
	});

	test("the one cut comes after a feed that takes the last line past the blade", () => {
		const bytes = bytesOf({ note: "\x1dVB\x00" });

		expect(papersFrom(bytes)).toHaveLength(1);
		expect([...bytes.slice(-8)]).toEqual([0x0a, 0x1b, 0x64, 4, 0x1d, 0x56, 0x42, 0]);
	});

	const anyText = fc.string({
		minLength: 1,
		maxLength: 80,
		size: "max",
		unit: fc
			.oneof(fc.nat(0xff), fc.nat(0x27ff), fc.nat(0x10ffff))
			.map((point) => String.fromCodePoint(point)),
	});
	const anyPrinter = fc.record({
		widthMm: fc.constant(58),
		characterSet: fc.constantFrom(...Object.keys(CHARACTER_SETS)),
	});
	const everywhere = (text) => ({
		customerName: text,
		address: text,
		tableLabel: text,
		note: text,
		allergyNote: text,
		items: [anItem({ name: text, modifiers: [text], note: text })],
	});
	const forAnyText = (check) =>
		fc.assert(fc.property(anyText, anyPrinter, check), { seed: 41, numRuns: 200 });

	test("no text in all of Unicode adds a command", () => {
		forAnyText((text, printer) => {
			const harmless = commandBytes(bytesOf(everywhere("a"), { printer }));

			expect(commandBytes(bytesOf(everywhere(text), { printer }))).toEqual(harmless);
		});
	});

	test("no text in all of Unicode runs off the paper", () => {
		forAnyText((text, printer) => {
			expect(widthOf(paperOf(everywhere(text), { printer }))).toBe(32);
		});
	});
});

test.each(Object.entries(CHARACTER_SETS))(
	"a test page in %s shows its letters",
	(characterSet, { sample }) => {
		const printer = { name: "Kitchen", widthMm: 58, characterSet };
		const [paper] = papersFrom(documentBytes(testPageDocument(printer), printer));

		expect(readPaper(paper).text).toContain(sample);
	},
);
