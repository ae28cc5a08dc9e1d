import { applyOrderDeadline, TIMER } from "@passbell/domain/deadlines.js";
import { cancelOrder } from "@passbell/domain/orders/lifecycle.js";
import { HOUR, MINUTE, toIso } from "@passbell/domain/time.js";
import { aContext, aPlacedOrder, changed, movedThrough, NOW } from "../../testing/ruleFixtures.js";
import { checkReleases } from "./releases.js";

const held = movedThrough(aPlacedOrder({ requestedFor: toIso(NOW + HOUR) }), ["accepted"]);
const released = applyOrderDeadline(
	held,
	aContext({ rules: [{}], now: NOW + 40 * MINUTE, who: TIMER }),
);
const cancelled = changed(held, cancelOrder, { reason: "Plans changed" });
const { tickets } = released;

test("an order that was released on time, or cancelled first, passes", () => {
	expect(checkReleases({ orders: [released, cancelled] }).problems).toEqual([]);
});

test.each([
	["is still held", held],
	["was released early", { ...released, prepMinutes: 10 }],
	["had a ticket before its release", { ...cancelled, tickets }],
	["was released with no ticket", { ...released, tickets: [] }],
	["has a ticket twice", { ...released, tickets: [...tickets, ...tickets] }],
])("one that %s fails", (fault, order) => {
	expect(checkReleases({ orders: [order] }).problems).toEqual([`#41 ${fault}`]);
});
