import {
	aContext,
	aPlacedOrder,
	changed,
	movedThrough,
	NOW,
	refusalOf,
} from "../../dev/testing/ruleFixtures.js";
import { TO_READY } from "../../dev/testing/webAdmin.js";
import { applyOrderDeadline, orderDeadline } from "../deadlines.js";
import { DAY, HOUR, MINUTE, SECOND, toIso } from "../time.js";
import { unpaidFirst } from "./finishing.js";
import { finishLeftOver, markOrderPaid, undoMove } from "./lifecycle.js";

const at = (now) => aContext({ now });
const handedOver = (details) =>
	movedThrough(aPlacedOrder(details), [
		...TO_READY,
		details?.type === "delivery" ? "out_for_delivery" : "collected",
	]);

describe("completing by itself", () => {
	test.each([
		["pickup", 10],
		["dinein", 10],
		["delivery", 120],
	])("a paid %s completes %d minutes after it is handed over", (type, minutes) => {
		const statusAt = (now) => applyOrderDeadline(handedOver({ type }), at(now)).status;

		expect(statusAt(NOW + minutes * MINUTE - 1)).not.toBe("completed");
		expect(statusAt(NOW + minutes * MINUTE)).toBe("completed");
	});

	test("an unpaid order waits for a person", () => {
		expect(orderDeadline(handedOver({ paymentStatus: "unpaid" }))).toBeNull();
	});

	test("a table that pays an hour later completes just after, leaving time to do it by hand", () => {
		const served = handedOver({ type: "dinein", paymentStatus: "unpaid" });

		const paid = changed(served, markOrderPaid, { method: "cash" }, at(NOW + HOUR));

		expect(orderDeadline(paid)).toBe(toIso(NOW + HOUR + 15 * SECOND));
	});

	test("Undo stops the wait, and the next handover starts it afresh", () => {
		const undone = changed(handedOver(), undoMove, {});
		const again = movedThrough(undone, ["collected"], at(NOW + HOUR));

		expect(orderDeadline(undone)).toBeNull();
		expect(orderDeadline(again)).toBe(toIso(NOW + HOUR + 10 * MINUTE));
	});
});

describe("an order that is left from an earlier day", () => {
	const finish = (order, now = NOW + DAY) => changed(order, finishLeftOver, {}, at(now));

	test("is completed from whatever lane it is in", () => {
		expect(finish(movedThrough(aPlacedOrder(), ["accepted"])).status).toBe("completed");
	});

	test("stays unpaid if it was", () => {
		expect(finish(handedOver({ paymentStatus: "unpaid" })).amountDue).toBe(1900);
	});

	test("is missed, and owes its refund, if nobody ever accepted it", () => {
		expect(finish(aPlacedOrder())).toMatchObject({
			status: "rejected",
			missed: true,
			refundDue: true,
		});
	});

	test("is not one that was placed earlier today", () => {
		expect(refusalOf(() => finish(handedOver(), NOW + 4 * HOUR)).code).toBe("not_allowed");
	});

	test("is not one from the evening before, until a late day has ended", () => {
		const atThree = aContext({ now: NOW + 8 * HOUR, workflow: { dayEndsAt: 4 } });

		const refusal = refusalOf(() => changed(handedOver(), finishLeftOver, {}, atThree));

		expect(refusal.code).toBe("not_allowed");
	});

	test("is not one that is being cooked across midnight", () => {
		const midnight = NOW + 5 * HOUR;
		const late = at(midnight - 10 * MINUTE);
		const order = movedThrough(aPlacedOrder({}, late), ["accepted"], late);

		expect(refusalOf(() => finish(order, midnight + 30 * MINUTE)).code).toBe("not_allowed");
	});

	test("is listed first if it is unpaid, and otherwise by its number", () => {
		const orders = [
			{ number: "9", amountDue: 0 },
			{ number: "11", amountDue: 500 },
			{ number: "8", amountDue: 0 },
		];

		expect(orders.sort(unpaidFirst).map(({ number }) => number)).toEqual(["11", "8", "9"]);
	});
});
