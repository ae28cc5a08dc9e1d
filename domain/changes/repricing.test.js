import fc from "fast-check";
import { BURGER, COLA, SALAD } from "../../dev/testing/changes.js";
import { aPlacedOrder, edited, refusalOf } from "../../dev/testing/ruleFixtures.js";
import { priceLines } from "../orders/basket.js";

const TAX = { kind: "tax", label: "VAT", amount: 192 };
const TIP = { kind: "tip", amount: 300 };

const aMeal = (...adjustments) => aPlacedOrder({ items: [BURGER, SALAD], adjustments });
const amountsOf = ({ adjustments }) => adjustments.map(({ amount }) => amount);
const labelsOf = (order) => priceLines(order).sum.map(({ label }) => label);

test("removing a paid dish leaves its price and its share of the tax to refund", () => {
	const order = edited(aMeal(TAX, TIP), { items: [BURGER] });

	expect(order).toMatchObject({ total: 2244, amountDue: -648, refundDue: true });
});

test("adding a dish to a paid order leaves its price to collect", () => {
	const order = edited(aPlacedOrder({ items: [BURGER] }), { items: [BURGER, COLA] });

	expect(order).toMatchObject({ total: 2250, amountDue: 450, paymentStatus: "unpaid" });
});

test("an included tax follows the subtotal, and a fee stays", () => {
	const meal = aMeal({ kind: "included_tax", amount: 400 }, { kind: "fee", amount: 50 });

	expect(amountsOf(edited(meal, { items: [SALAD] }))).toEqual([100, 50]);
});

test("discounts together never exceed the subtotal", () => {
	const meal = aMeal({ kind: "discount", amount: 500 }, { kind: "discount", amount: 500 });

	expect(amountsOf(edited(meal, { items: [SALAD] }))).toEqual([500, 100]);
});

test("a change of note leaves alone a discount that also covers the delivery", () => {
	const adjustments = [{ kind: "discount", amount: 800 }];
	const order = aPlacedOrder({ items: [SALAD], deliveryFee: 200, adjustments });

	expect(edited(order, { note: "Ring twice" }).total).toBe(0);
});

test("the figures are the same by any path of changes", () => {
	const price = fc.integer({ min: 0, max: 5000 });
	const meal = aMeal({ ...TAX, amount: 197 }, { kind: "discount", amount: 1000 });
	const pricedAt = (order, unitPrice) => edited(order, { items: [{ ...SALAD, unitPrice }] });

	const hasNoDrift = fc.property(fc.array(price), price, (path, last) => {
		expect(amountsOf([...path, last].reduce(pricedAt, meal))).toEqual(
			amountsOf(pricedAt(meal, last)),
		);
	});

	fc.assert(hasNoDrift, { seed: 1 });
});

describe("tax reads as an estimate", () => {
	const estimated = edited(aMeal(TAX), { items: [BURGER] });

	test("once the subtotal has changed", () => {
		expect(labelsOf(estimated)).toContain("VAT (estimate)");
	});

	test("until the platform sends its own, even of the same amount", () => {
		const confirmed = edited(estimated, { adjustments: [{ ...TAX, amount: 144 }] });

		expect(labelsOf(confirmed)).toContain("VAT");
	});

	test("until the change is taken back", () => {
		expect(labelsOf(edited(estimated, { items: [BURGER, SALAD] }))).toContain("VAT");
	});
});

test("later estimates follow the platform's latest figures", () => {
	const requoted = edited(aMeal(TAX), { items: [BURGER], adjustments: [{ ...TAX, amount: 360 }] });

	expect(amountsOf(edited(requoted, { items: [SALAD] }))).toEqual([120]);
});

test("a platform's discount can't take the total below zero", () => {
	const change = () => edited(aMeal(), { adjustments: [{ kind: "discount", amount: 2401 }] });

	expect(refusalOf(change).fields).toHaveProperty("adjustments");
});

test("an estimate too large to count is refused", () => {
	const adjustments = [{ ...TAX, amount: 1e9 }];
	const order = aPlacedOrder({ items: [{ ...SALAD, unitPrice: 1 }], adjustments });

	const change = () => edited(order, { items: [{ ...SALAD, unitPrice: 1e9 }] });

	expect(refusalOf(change).message).toBe("The total is too large");
});
