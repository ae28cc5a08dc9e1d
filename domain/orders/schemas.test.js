import { anOrderRequest } from "../../dev/testing/requests.js";
import { faultsIn } from "../../dev/testing/ruleFixtures.js";
import { parse } from "../validation.js";
import { moveSchema, newOrderSchema } from "./schemas.js";

const anItem = (overrides) => ({ name: "Soup", qty: 1, unitPrice: 500, ...overrides });
const withItem = (overrides) => ({ items: [anItem(overrides)] });
const parsed = (overrides) => parse(newOrderSchema, anOrderRequest(overrides));

test.each([
	["padding", "  no onions\n", "no onions"],
	["a NUL", "no\0 onions", "no onions"],
	["half of an emoji", "thanks 🙏\ud83d", "thanks 🙏"],
	["a combining accent", "Cre\u0300me", "Crème"],
	["a no-break space", "no\u00A0onions", "no onions"],
	["only spaces", "   ", null],
])("a note with %s is tidied, and the order kept", (_flaw, note, expected) => {
	expect(parsed({ note }).note).toBe(expected);
});

test.each([undefined, null])("an item whose modifiers are %s has none", (modifiers) => {
	expect(parsed(withItem({ modifiers })).items[0].modifiers).toEqual([]);
});

test("an order type is read whatever its case and padding", () => {
	expect(parsed({ type: " Pickup " }).type).toBe("pickup");
});

test.each([
	["allergy_note", { allergy_note: "Peanuts" }],
	["allergies", { allergies: ["Peanuts"] }],
	["items[0].notes", withItem({ notes: "No nuts" })],
	["delivery_fee", { delivery_fee: 250 }],
	["draft_id", { draft_id: "draft-1" }],
	["constructor", { constructor: "x" }],
])("an order with the unknown field %s is refused, naming it", (field, overrides) => {
	expect(Object.entries(faultsIn(newOrderSchema, anOrderRequest(overrides)))).toEqual([
		[field, `There is no field named "${field.split(".").at(-1)}"`],
	]);
});

test("every unknown field is named, even after all the known ones", () => {
	const order = anOrderRequest(withItem({ ...parsed().items[0], allergens: "Nuts", spice: 3 }));

	expect(Object.keys(faultsIn(newOrderSchema, order))).toEqual([
		"items[0].allergens",
		"items[0].spice",
	]);
});

test("a flood of unknown fields is not named one by one", () => {
	const flood = Object.fromEntries(Array.from({ length: 5000 }, (_, n) => [`field${n}`, n]));

	expect(Object.keys(faultsIn(newOrderSchema, anOrderRequest(flood))).length).toBeLessThan(50);
});

test("a blank modifier is dropped, and the order kept", () => {
	const { items } = parsed(withItem({ modifiers: ["", "Hot", " \u00A0"] }));

	expect(items[0].modifiers).toEqual(["Hot"]);
});

test("a field that is left out is named in its own words", () => {
	const { customerName, ...nameless } = anOrderRequest();

	expect(faultsIn(newOrderSchema, nameless)).toEqual({ customerName: "Customer name is required" });
});

test("the entries past a list's limit are not even read", () => {
	const faults = faultsIn(newOrderSchema, anOrderRequest({ items: Array(50_000).fill(0) }));

	expect(Object.keys(faults).length).toBeLessThanOrEqual(202);
});

test("an order at every limit is taken", () => {
	const item = anItem({ name: "🍕".repeat(200), qty: 999, modifiers: Array(30).fill("Hot") });
	const order = anOrderRequest({ items: Array(200).fill(item), note: "n".repeat(1000) });

	expect(faultsIn(newOrderSchema, order)).toEqual({});
});

test.each([
	["no items", { items: [] }, "items"],
	["201 items", { items: Array(201).fill(anItem()) }, "items"],
	["a quantity of 0", withItem({ qty: 0 }), "items[0].qty"],
	["a quantity of 1000", withItem({ qty: 1000 }), "items[0].qty"],
	["a quantity of '1 2'", withItem({ qty: "1 2" }), "items[0].qty"],
	["a price in major units", withItem({ unitPrice: 9.5 }), "items[0].unitPrice"],
	["a price of 1e21", withItem({ unitPrice: 1e21 }), "items[0].unitPrice"],
	["31 modifiers", withItem({ modifiers: Array(31).fill("Hot") }), "items[0].modifiers"],
	["a negative fee", { deliveryFee: -1 }, "deliveryFee"],
	["a name of 201 letters", { customerName: "n".repeat(201) }, "customerName"],
	["an object for a name", { customerName: { toString: 1 } }, "customerName"],
	["a note of 1001 letters", { note: "n".repeat(1001) }, "note"],
	["a delivery to nowhere", { type: "delivery", address: " " }, "address"],
])("an order with %s is refused, naming the field", (_flaw, overrides, field) => {
	expect(Object.keys(faultsIn(newOrderSchema, anOrderRequest(overrides)))).toEqual([field]);
});

test("rejecting needs a reason", () => {
	const move = { status: "rejected", version: 1, rejectReason: "  " };

	expect(faultsIn(moveSchema, move)).toEqual({ rejectReason: "A reason is required" });
});
