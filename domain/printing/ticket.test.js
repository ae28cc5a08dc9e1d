import { readPaper } from "../../dev/printer/paper.js";
import { papersOf } from "../../dev/testing/papers.js";
import { aPlacedOrder, aTenant } from "../../dev/testing/ruleFixtures.js";
import { ticketDocument } from "./ticket.js";

function papersFor(details, options) {
	const order = { ...aPlacedOrder(), ...details };
	return papersOf(ticketDocument({ order, tenant: aTenant(), ...options }), { widthMm: 58 });
}

const ticketOf = async (details, options) => readPaper((await papersFor(details, options))[0]);
const anItem = (details) => ({ name: "Soup", qty: 1, modifiers: [], note: null, ...details });

test("a ticket holds all that a cook needs, in reading order", async () => {
	const order = {
		type: "delivery",
		address: "12 Mill Lane\nLeeds",
		allergyNote: "Peanuts",
		note: "Ring twice",
		promisedAt: "2026-06-05T18:20:00.000Z",
		items: [anItem({ name: "Margherita", qty: 2, modifiers: ["No basil"], note: "Well done" })],
	};

	const { text } = await ticketOf(order, { station: "kitchen" });

	expect(text.split(/\n(?:-+\n)?/)).toEqual([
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

test("modifiers and notes are as large as the dish", async () => {
	const items = [anItem({ modifiers: ["NO onion"], note: "NO salt" })];

	const [{ lines }] = await papersFor({ items, note: "NO cutlery" });

	const heights = lines.filter(({ text }) => /Soup|NO /.test(text)).map(({ height }) => height);
	expect(heights).toEqual([2, 2, 2, 2]);
});

test("a station's ticket has its own items, a count of the rest, and the allergy", async () => {
	const items = [anItem({ name: "Steak" }), anItem({ qty: 3 })];

	const { text } = await ticketOf({ items, allergyNote: "Celery" }, { items: [items[0]] });

	expect(text).toMatch(/Celery\n-+\n1 x Steak\n\+ 3 items elsewhere\n-+/);
});

test("a dine-in order's table stands under its type", async () => {
	expect((await ticketOf({ type: "dinein", tableLabel: "T4" })).text).toContain("DINE-IN\nT4");
});

test("the time is the restaurant's", async () => {
	const tenant = aTenant({ timezone: "Europe/Paris" });

	expect((await ticketOf({ createdAt: "2026-04-11T11:38Z" }, { tenant })).text).toContain("13:38");
});

test.each([
	["nothing", {}, {}, []],
	["UNPAID", { paymentStatus: "unpaid" }, {}, ["UNPAID"]],
	["REPRINT", {}, { isReprint: true }, ["REPRINT"]],
	["POSSIBLE DUPLICATE", {}, { possibleDuplicate: true }, ["POSSIBLE DUPLICATE"]],
	["CANCELLED", { status: "rejected", paymentStatus: "unpaid" }, {}, ["CANCELLED"]],
])("a ticket is marked %s when that applies", async (_mark, order, options, marks) => {
	expect((await ticketOf(order, options)).marks).toEqual(marks);
});

test("a note cannot pass for a mark", async () => {
	expect((await ticketOf({ note: "\nCANCELLED\n" })).marks).toEqual([]);
});

test("each copy is numbered and cut off", async () => {
	expect((await papersFor({}, { copies: 2 })).map(readPaper)).toMatchObject([
		{ marks: ["COPY 1 OF 2"], isCut: true },
		{ marks: ["COPY 2 OF 2"], isCut: true },
	]);
});

test("a quantity of 12 and a 70-letter name lose nothing at 32 columns", async () => {
	const name = "Abcdefghij".repeat(7);

	const { text } = await ticketOf({ items: [anItem({ name, qty: 12 })] });

	expect(text.replace(/\n +/g, "")).toContain(`12 x ${name}`);
});

test("a reprint keeps all 200 items in their order", async () => {
	const names = Array.from({ length: 200 }, (_, index) => `Dish ${200 - index}`);
	const items = names.map((name) => anItem({ name }));

	const { text } = await ticketOf({ items }, { isReprint: true });

	expect(text.match(/Dish \d+/g)).toEqual(names);
});

test("an item whose name is invisible keeps its line", async () => {
	const { text } = await ticketOf({ items: [anItem({ name: "\u200B", qty: 3 })] });

	expect(text).toContain("3 x ?");
});
