import { aContext, aPlacedOrder, movedThrough } from "../../dev/testing/ruleFixtures.js";
import { itemsToPrint, stationOf } from "./stations.js";

const aRule = (station, categories, more) => ({ remotePrinterId: station, categories, ...more });
const GRILL = aRule("grill", ["Grill"]);
const BAR = aRule("bar", ["Drinks"]);

/** "station: items" for each ticket of an accepted order with one item in each category. */
function ticketsFor(categories, rules, workflow) {
	const context = aContext({ rules, workflow });
	const items = categories.map((category) => ({
		name: category ?? "Bread",
		qty: 1,
		unitPrice: 100,
		category,
	}));
	const placed = aPlacedOrder({ items }, context);
	const order = placed.status === "new" ? movedThrough(placed, ["accepted"], context) : placed;
	return order.tickets.map((ticket) => {
		const station = stationOf(ticket);
		const printed = itemsToPrint({ ticketId: ticket.id, station }, order);
		return `${station}: ${printed.map(({ name }) => name).join(", ")}`;
	});
}

test("a rule without categories prints everything", () => {
	expect(ticketsFor(["Grill", "Drinks"], [aRule("pass", []), BAR])).toEqual([
		"pass: Grill, Drinks",
		"bar: Drinks",
	]);
});

test("a rule with none of the order's items makes no ticket", () => {
	expect(ticketsFor(["Grill"], [GRILL, BAR])).toEqual(["grill: Grill"]);
});

test.each([
	["Hot drinks", "HOT  DRINKS"],
	["Soßen", "SOSSEN"],
	["Crêpes", "cre\u0302pes"],
	["ドリンク", "ﾄﾞﾘﾝｸ"],
])("the category %s matches a rule's %s", (category, listed) => {
	expect(ticketsFor([category], [GRILL, aRule("bar", [listed])])).toEqual([`bar: ${category}`]);
});

describe("an item that no rule lists", () => {
	test.each([
		["Dessert", "Dessert"],
		[null, "Bread"],
	])("goes to every station when its category is %s", (category, name) => {
		expect(ticketsFor(["Grill", category], [GRILL, BAR])).toEqual([
			`grill: Grill, ${name}`,
			`bar: ${name}`,
		]);
	});

	test("goes only to a rule that prints everything, if there is one", () => {
		const pass = aRule("pass", [], { trigger: "on_new" });

		expect(ticketsFor(["Dessert"], [GRILL, pass])).toEqual(["pass: Dessert"]);
	});

	test("is not left to a rule for another type of order", () => {
		const packing = aRule("packing", [], { orderTypes: ["delivery"] });

		expect(ticketsFor(["Dessert"], [GRILL, packing])).toEqual(["grill: Dessert"]);
	});
});

test("with auto-accept, a station with a rule for each trigger gets every item once", () => {
	const rules = [aRule("grill", [], { trigger: "on_new" }), GRILL];

	expect(ticketsFor(["Grill", "Drinks"], rules, { autoAccept: true })).toEqual([
		"grill: Grill",
		"grill: Drinks",
	]);
});
