import { BURGER, COLA, SALAD } from "../../dev/testing/changes.js";
import {
	aContext,
	aPlacedOrder,
	edited,
	movedThrough,
	NOW,
} from "../../dev/testing/ruleFixtures.js";
import { itemsToCook } from "../orders/board.js";
import { HOUR, MINUTE, toIso } from "../time.js";
import { isPartReady } from "./partReady.js";

const placed = aPlacedOrder({ items: [BURGER, SALAD] });
const ready = movedThrough(placed, ["accepted", "preparing", "ready"]);
const MORE = { items: [{ ...BURGER, qty: 3 }, SALAD, COLA] };

describe("an order in Ready that gains a dish", () => {
	test("goes back to the lane that it came from", () => {
		expect(edited(ready, MORE)).toMatchObject({ status: "preparing", readyAt: null });
	});

	test("is promised the time to make it", () => {
		const order = edited(ready, MORE, aContext({ now: NOW + HOUR }));

		expect(order.promisedAt).toBe(toIso(NOW + HOUR + 20 * MINUTE));
	});

	test("has only what it gained left to cook", () => {
		expect(itemsToCook([edited(ready, MORE)])).toEqual([
			{ name: "Burger", qty: 1 },
			{ name: "Cola", qty: 1 },
		]);
	});

	test("and loses it again has nothing left to cook", () => {
		expect(itemsToCook([edited(edited(ready, MORE), { items: [BURGER, SALAD] })])).toEqual([]);
	});

	test("is part ready until it is ready again", () => {
		const order = edited(ready, MORE);

		expect([order, movedThrough(order, ["ready"])].map(isPartReady)).toEqual([true, false]);
	});
});

test("an order in Ready that loses a dish stays there", () => {
	expect(edited(ready, { items: [BURGER] }).status).toBe("ready");
});
