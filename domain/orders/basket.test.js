import { aDraftRequest, anOrderRequest } from "../../dev/testing/requests.js";
import { aPlacedOrder, faultsIn } from "../../dev/testing/ruleFixtures.js";
import { priceLines } from "./basket.js";
import { itemsToCook } from "./board.js";
import { newDraftSchema, newOrderSchema } from "./schemas.js";

const itemsWorth = (unitPrice) => [{ name: "Feast", qty: 1, unitPrice }];
const basketOf = (price, ...adjustments) => ({ items: itemsWorth(price), adjustments });

const DISCOUNTED = {
	...basketOf(
		3900,
		{ kind: "discount", label: "WELCOME5", amount: 500 },
		{ kind: "tip", amount: 300 },
	),
	deliveryFee: 250,
};

describe("the total", () => {
	test("takes off a discount, and adds the delivery fee and a tip", () => {
		expect(aPlacedOrder(DISCOUNTED)).toMatchObject({ subtotal: 3900, total: 3950 });
	});

	test.each([
		["tax", 213, 2613],
		["fee", 99, 2499],
		["included_tax", 400, 2400],
	])("of 2400 with a %s of %d is %d", (kind, amount, total) => {
		expect(aPlacedOrder(basketOf(2400, { kind, amount })).total).toBe(total);
	});
});

describe.each([
	["an order", (basket) => faultsIn(newOrderSchema, anOrderRequest(basket))],
	["a draft", (basket) => faultsIn(newDraftSchema, aDraftRequest(basket))],
])("%s", (_name, faultsOf) => {
	test("is taken with the total that it adds up to", () => {
		expect(faultsOf({ ...DISCOUNTED, total: 3950 })).toEqual({});
	});

	test("is refused with another total, and told both figures", () => {
		expect(faultsOf({ ...DISCOUNTED, total: 4150 })).toEqual({
			total: "The total is 4150, but the items, delivery fee and adjustments come to 3950",
		});
	});

	test("is refused when its discounts take it below zero", () => {
		expect(faultsOf(basketOf(400, { kind: "discount", amount: 500 }))).toEqual({
			adjustments: "The discounts take the total below zero, to -100",
		});
	});

	test.each([-1, 0, 1.5, 1000])("is refused for a quantity of %d, and not for its sums", (qty) => {
		const faults = faultsOf({ items: [{ name: "Soup", qty, unitPrice: 500 }], total: 500 });

		expect(Object.keys(faults)).toEqual(["items[0].qty"]);
	});

	test("is refused with a negative amount, which could mean either way", () => {
		const faults = faultsOf(basketOf(900, { kind: "discount", amount: -500 }));

		expect(Object.keys(faults)).toEqual(["adjustments[0].amount"]);
	});

	test("is refused with an adjustment's unknown field", () => {
		const faults = faultsOf(basketOf(900, { kind: "tax", amount: 90, included: true }));

		expect(Object.keys(faults)).toEqual(["adjustments[0].included"]);
	});

	test("is refused with more than 20 adjustments", () => {
		const fees = Array(21).fill({ kind: "fee", amount: 1 });

		expect(faultsOf(basketOf(900, ...fees))).toEqual({
			adjustments: "Adjustments can have at most 20 entries",
		});
	});
});

describe("the lines under the items", () => {
	test("are none when the items are all there is to pay", () => {
		expect(priceLines(aPlacedOrder())).toEqual({ sum: [], includedTaxes: [] });
	});

	test("name each adjustment by its label, or else by its kind", () => {
		expect(priceLines(aPlacedOrder(DISCOUNTED)).sum).toEqual([
			{ label: "Subtotal", amount: 3900 },
			{ label: "Delivery fee", amount: 250 },
			{ label: "WELCOME5", amount: -500 },
			{ label: "Tip", amount: 300 },
		]);
	});

	test("keep an included tax out of the sum", () => {
		const vat = { kind: "included_tax", label: "VAT", amount: 400 };

		expect(priceLines(aPlacedOrder(basketOf(2400, vat)))).toEqual({
			sum: [],
			includedTaxes: [vat],
		});
	});
});

test("an adjustment is no dish to cook", () => {
	const order = { ...aPlacedOrder(DISCOUNTED), status: "accepted" };

	expect(itemsToCook([order])).toEqual([{ name: "Feast", qty: 1 }]);
});
