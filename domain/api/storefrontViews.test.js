import { aContext, aPlacedOrder, movedThrough } from "../../dev/testing/ruleFixtures.js";
import { orderView } from "./storefrontViews.js";

const order = movedThrough(aPlacedOrder(), ["accepted"], aContext({ rules: [{}] }));

test("a storefront sees no tickets", () => {
	expect(orderView(order)).not.toHaveProperty("tickets");
});

test("a storefront sees what happened to an order, but not who did it", () => {
	expect(orderView(order).timeline).toEqual([
		{ what: "placed", when: order.createdAt },
		{ what: "accepted", when: order.acceptedAt },
	]);
});

test("a new field of an order, an item or a timeline entry is private", () => {
	const withSecret = (part) => ({ ...part, secret: "Staff only" });
	const grown = {
		...withSecret(order),
		items: order.items.map(withSecret),
		timeline: order.timeline.map(withSecret),
	};

	expect(orderView(grown)).toEqual(orderView(order));
});
