import { aContext, aPlacedOrder, movedThrough, NOW } from "../dev/testing/ruleFixtures.js";
import { applyOrderDeadline, orderDeadline } from "./deadlines.js";
import { answerCountdown, mostPressing } from "./orders/answering.js";
import { MINUTE, toIso } from "./time.js";

const LIMIT = NOW + 15 * MINUTE;
const at = (now, order) => applyOrderDeadline(order, aContext({ now }));
const placedWith = (workflow) => aPlacedOrder({}, aContext({ workflow }));

test("a new order has 15 minutes to be answered", () => {
	expect(orderDeadline(aPlacedOrder())).toBe(toIso(LIMIT));
});

test("an order is left alone until its deadline", () => {
	const order = aPlacedOrder();

	expect(at(LIMIT - 1, order)).toBe(order);
});

test.each([
	["paid", true],
	["unpaid", false],
])(
	"an unanswered %s order is rejected as missed, with refundDue %s",
	(paymentStatus, refundDue) => {
		const order = at(LIMIT, aPlacedOrder({ paymentStatus }));

		expect(order).toMatchObject({ status: "rejected", missed: true, refundDue, version: 2 });
	},
);

test.each([
	["placed with no limit", placedWith({ answerMinutes: null })],
	["accepted automatically", placedWith({ autoAccept: true })],
	["accepted by staff", movedThrough(aPlacedOrder(), ["accepted"])],
	["missed already", at(LIMIT, aPlacedOrder())],
])("an order that was %s has no deadline", (_how, order) => {
	expect(orderDeadline(order)).toBeNull();
});

test.each([
	[LIMIT - 3 * MINUTE - 1, null],
	[LIMIT - 3 * MINUTE, 3 * MINUTE],
	[LIMIT + MINUTE, 0],
])("the countdown runs for the last three minutes, and stops at zero (%#)", (now, timeLeft) => {
	expect(answerCountdown(aPlacedOrder(), now)).toBe(timeLeft);
});

describe("the most pressing of two new orders", () => {
	const first = aPlacedOrder();
	const second = { ...aPlacedOrder({}, aContext({ now: NOW + 5 * MINUTE })), number: "42" };

	test("is the one that has just come", () => {
		expect(mostPressing([first, second], NOW + 5 * MINUTE)).toBe(second);
	});

	test("is the older once that is about to be missed", () => {
		expect(mostPressing([first, second], LIMIT - MINUTE)).toBe(first);
	});
});
