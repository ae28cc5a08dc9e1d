import { HOUR, MINUTE, SECOND, toIso } from "@passbell/domain/time.js";
import { kindsOn, ticketsOn } from "../../dev/printer/paper.js";
import {
	BURGER,
	changeElsewhere,
	COLA,
	KITCHEN_AND_BAR,
	SALAD,
} from "../../dev/testing/changes.js";
import { addPrinter, aKitchen, anAcceptedOrder } from "../../dev/testing/testPrinting.js";

const RARE_BURGER = { ...BURGER, qty: 1, modifiers: ["Rare"] };

const lastOn = (printer) => ticketsOn(printer).at(-1);

/** An order that the kitchen and the bar have printed. */
async function aPrintedOrder(request, rules = KITCHEN_AND_BAR) {
	const rig = await aKitchen(rules);
	await addPrinter(rig, { host: "bar", station: "bar" });
	const order = await anAcceptedOrder(rig.restaurant, { items: [BURGER, SALAD, COLA], ...request });

	async function change(fields) {
		await changeElsewhere(rig.restaurant, order, fields);
		await rig.pass(SECOND);
	}

	return { ...rig, change, bar: rig.printerAt("bar") };
}

test("a slip has only the difference, and goes only to its station", async () => {
	const { change, kitchen, bar } = await aPrintedOrder();

	await change({ items: [BURGER, COLA] });

	expect(lastOn(kitchen).text.split(/\n(?:-+\n)?/)).toEqual([
		"CHANGED",
		"#1",
		"PICKUP",
		"REMOVE",
		"1 x Salad",
		"    (none left)",
		"Changed at 19:00",
		"Station: kitchen",
	]);
	expect(kindsOn(bar)).toEqual(["order"]);
});

test.each([
	["how many more, and how many in all", /ADD\n1 x Burger\n +\(now 3 in all\)/],
	["the allergy", /ALLERGY\nSesame/],
	["what is left to collect", /Collect £9.00/],
])("a slip that adds a dish says %s", async (_what, words) => {
	const { change, kitchen } = await aPrintedOrder({ allergyNote: "Sesame" });

	await change({ items: [{ ...BURGER, qty: 3 }, SALAD, COLA] });

	expect(lastOn(kitchen).text).toMatch(words);
});

test("a line's new note alters its dishes, and neither removes nor adds any", async () => {
	const { change, kitchen } = await aPrintedOrder();

	await change({ items: [{ ...BURGER, note: "No bun" }, SALAD, COLA] });

	expect(lastOn(kitchen).marks).toEqual(["CHANGED", "ALTER"]);
	expect(lastOn(kitchen).text).toMatch(/2 x Burger\s+Note: No bun\s+Was: \(plain\)/);
});

test.each([
	["removed", [RARE_BURGER, BURGER], [BURGER], "(now 0 like this, 2 in all)"],
	["added", [BURGER], [RARE_BURGER, BURGER], "(now 1 like this, 3 in all)"],
])("a line that is %s counts that dish's other lines too", async (_how, before, after, words) => {
	const { change, kitchen } = await aPrintedOrder({ items: before });

	await change({ items: after });

	expect(lastOn(kitchen).text).toContain(words);
});

test.each([
	[{ allergyNote: "Nuts" }, "ALLERGY\nNuts\nWas: Sesame"],
	[{ allergyNote: null }, "ALLERGY\n(removed)\nWas: Sesame"],
	[{ tableLabel: "T5" }, "Table: T5\nWas: (none)"],
	[{ note: "No bag" }, "Note: No bag"],
])("%j reaches every station", async (fields, words) => {
	const { change, kitchen, bar } = await aPrintedOrder({ allergyNote: "Sesame" });

	await change(fields);

	expect(lastOn(kitchen).text).toContain(words);
	expect(lastOn(bar).text).toContain(words);
});

test.each([
	["pickup", ["order"]],
	["delivery", ["order", "change"]],
])("after a new phone number, a %s has the papers %j", async (type, kinds) => {
	const { change, kitchen } = await aPrintedOrder({ type });

	await change({ customerPhone: "07700 900123" });

	expect(kindsOn(kitchen)).toEqual(kinds);
});

test("a station that gains its first item gets a ticket", async () => {
	const { change, kitchen, bar } = await aPrintedOrder({ items: [BURGER] });

	await change({ items: [BURGER, COLA] });

	expect(ticketsOn(bar)).toMatchObject([{ kind: "order", text: expect.stringContaining("Cola") }]);
	expect(kindsOn(kitchen)).toEqual(["order"]);
});

describe("a station that loses its last item", () => {
	test("is told that nothing is left", async () => {
		const { change, bar } = await aPrintedOrder();

		await change({ items: [BURGER] });

		expect(lastOn(bar).text).toContain("Nothing is left on this ticket");
	});

	test("hears no more until it gains one, which brings a new ticket", async () => {
		const { change, bar } = await aPrintedOrder();
		await change({ items: [BURGER] });

		await change({ allergyNote: "Nuts" });
		await change({ items: [BURGER, COLA] });

		expect(kindsOn(bar)).toEqual(["order", "change", "order"]);
		expect(lastOn(bar).marks).toEqual(["REPLACES EARLIER TICKET", "ALLERGY"]);
	});
});

test("a receipt is replaced by a new one", async () => {
	const { change, kitchen } = await aPrintedOrder({}, [{ layout: "receipt" }]);

	await change({ items: [BURGER] });

	expect(kindsOn(kitchen)).toEqual(["receipt", "receipt"]);
	expect(lastOn(kitchen).text).toMatch(/Includes the change at 19:00.*Refund due +£10.50/s);
});

test("an order that is put off is stopped, and its next ticket is marked", async () => {
	const { change, kitchen, clock, pass } = await aPrintedOrder();

	await change({ requestedFor: toIso(clock.now() + HOUR / 2) });
	await pass(10 * MINUTE);

	expect(ticketsOn(kitchen).map(({ marks }) => marks)).toEqual([
		[],
		["CHANGED", "DO NOT MAKE YET"],
		["REPLACES EARLIER TICKET"],
	]);
});
