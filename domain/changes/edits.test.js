import { BURGER, COLA, SALAD } from "../../dev/testing/changes.js";
import { aPlacedOrder } from "../../dev/testing/ruleFixtures.js";
import { itemsIn, overtakenItems, removalOf, rowsOf, withDishAdded, withRowSet } from "./edits.js";

const anOrderOf = (...items) => aPlacedOrder({ items });
const resultOf = (order, edits) =>
	itemsIn(rowsOf(order, edits)).map(({ qty, name }) => `${qty} ${name}`);

test("a removal finds its line after another tablet has moved it", () => {
	const edits = removalOf(anOrderOf(BURGER, SALAD), 1);

	expect(resultOf(anOrderOf(SALAD, COLA), edits)).toEqual(["1 Cola"]);
});

test("a note leaves alone the quantity that another tablet has set", () => {
	const [row] = rowsOf(anOrderOf(BURGER), []);
	const edits = withRowSet([], row, { note: "Well done" });

	expect(itemsIn(rowsOf(anOrderOf({ ...BURGER, qty: 5 }), edits))).toMatchObject([
		{ qty: 5, note: "Well done" },
	]);
});

test("an edit doesn't bring back a line that another tablet removed, and is named", () => {
	const [row] = rowsOf(anOrderOf(BURGER, SALAD), []);
	const edits = withRowSet([], row, { qty: 3 });

	expect(resultOf(anOrderOf(SALAD), edits)).toEqual(["1 Salad"]);
	expect(overtakenItems(anOrderOf(SALAD), edits)).toMatchObject([{ name: "Burger" }]);
});

test("two lines that are alike are edited apart", () => {
	const order = anOrderOf(COLA, COLA);

	expect(resultOf(order, removalOf(order, 1))).toEqual(["1 Cola"]);
});

test.each([
	["at its price raises the quantity", 450, ["2 Cola"]],
	["at another price makes a line", 500, ["1 Cola", "1 Cola"]],
])("adding a dish that the order has %s", (_what, unitPrice, lines) => {
	const order = anOrderOf(COLA);
	const dish = { name: "Cola", category: "Drinks", unitPrice };

	expect(resultOf(order, withDishAdded([], order, dish))).toEqual(lines);
});
