import { orderView } from "@passbell/domain/api/storefrontViews.js";
import { toIso } from "@passbell/domain/time.js";
import { aPlacedOrder, movedThrough } from "../../testing/ruleFixtures.js";
import { checkWebhooks } from "./webhooks.js";

const placed = aPlacedOrder();
const accepted = movedThrough(placed, ["accepted"]);
const event = (order, at) => ({ timestamp: toIso(at), data: orderView(order) });
const backToNew = [{ at: 3, undone: [accepted], restored: [placed] }];

function problemsWith(order, events, rewinds) {
	return checkWebhooks({ orders: [order], receiver: { events, turnedAway: {} }, rewinds }).problems;
}

test("the last state passes, though an earlier one came after it", () => {
	expect(problemsWith(accepted, [event(accepted, 2), event(placed, 1)])).toEqual([]);
});

test("an order with no event fails", () => {
	expect(problemsWith(placed, [])).toEqual(["The receiver never heard of #41"]);
});

test("only an earlier state fails", () => {
	expect(problemsWith(accepted, [event(placed, 1)])).toEqual([
		"#41 is at version 2, unlike the 1 heard",
	]);
});

test("an event that a rewind undid is left out", () => {
	expect(problemsWith(placed, [event(placed, 1), event(accepted, 2)], backToNew)).toEqual([]);
});

test("a step that is made again after a rewind needs an event of its own", () => {
	expect(problemsWith(accepted, [event(placed, 1), event(accepted, 2)], backToNew)).toHaveLength(1);
});
