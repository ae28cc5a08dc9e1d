import {
	aContext,
	aPlacedOrder,
	aTenant,
	changed,
	movedThrough,
	NOW,
	refusalOf,
} from "../../dev/testing/ruleFixtures.js";
import { TO_COMPLETED, TO_READY } from "../../dev/testing/webAdmin.js";
import { setBusy } from "../ordering.js";
import { MINUTE, toIso } from "../time.js";
import {
	cancelFromStorefront,
	cancelOrder,
	delayOrder,
	markOrderPaid,
	moveOrder,
	undoMove,
} from "./lifecycle.js";
import { longWaitInReady, punctuality } from "./promise.js";

const orderAfter = (statuses, overrides) => movedThrough(aPlacedOrder(overrides), statuses);
const refusalCode = (...change) => refusalOf(() => changed(...change))?.code;

describe("placing", () => {
	test("the total is the items plus the delivery fee", () => {
		const items = [
			{ name: "Soup", qty: 2, unitPrice: 450 },
			{ name: "Bread", qty: 1, unitPrice: 200 },
		];

		const order = aPlacedOrder({ type: "delivery", items, deliveryFee: 250 });

		expect(order).toMatchObject({ subtotal: 1100, total: 1350 });
	});

	test("with auto-accept, an order arrives accepted", () => {
		const order = aPlacedOrder({}, aContext({ workflow: { autoAccept: true } }));

		expect(order.status).toBe("accepted");
		expect(order.timeline.at(-1)).toMatchObject({ what: "accepted", who: "auto-accept" });
	});
});

describe("the status path", () => {
	test.each([
		["pickup", "collected"],
		["dinein", "collected"],
		["delivery", "out_for_delivery"],
	])("a %s order is completed by way of %s", (type, handover) => {
		expect(orderAfter([...TO_READY, handover, "completed"], { type }).status).toBe("completed");
	});

	test.each([
		["ready", []],
		["ready", ["accepted"]],
		["rejected", ["accepted"]],
		["cancelled", ["accepted"]],
		["preparing", TO_READY],
		["out_for_delivery", TO_READY],
		["accepted", ["rejected"]],
		["ready", TO_COMPLETED],
	])("a pickup can't move to %s after %j", (status, path) => {
		expect(refusalCode(orderAfter(path), moveOrder, { status })).toBe("not_allowed");
	});

	test.each([[["accepted"]], [["accepted", "preparing"]]])(
		"with the Preparing step off, ready follows %j",
		(path) => {
			const context = aContext({ workflow: { usePreparing: false } });

			expect(movedThrough(orderAfter(path), ["ready"], context).readyAt).toBe(toIso(NOW));
		},
	);

	test("a move from an old copy is stale, even if it is also off the path", () => {
		const move = { status: "accepted", version: 1 };

		expect(refusalCode(orderAfter(["accepted"]), moveOrder, move)).toBe("stale_version");
	});
});

describe("the promised time", () => {
	const promiseAfter = (minutes) => toIso(NOW + minutes * MINUTE);

	test("accepting promises the default prep minutes", () => {
		expect(orderAfter(["accepted"]).promisedAt).toBe(promiseAfter(20));
	});

	test("staff can choose the minutes as they accept", () => {
		const order = changed(aPlacedOrder(), moveOrder, { status: "accepted", prepMinutes: 45 });

		expect(order.promisedAt).toBe(promiseAfter(45));
	});

	test("busy mode adds its minutes", () => {
		const tenant = setBusy(aTenant(), { extraMinutes: 15, minutes: 30 }, NOW);

		const order = movedThrough(aPlacedOrder(), ["accepted"], aContext({ tenant }));

		expect(order.promisedAt).toBe(promiseAfter(35));
	});

	test("a delay moves it back", () => {
		const order = changed(orderAfter(["accepted"]), delayOrder, { minutes: 10 });

		expect(order).toMatchObject({ prepMinutes: 30, promisedAt: promiseAfter(30) });
	});

	test("five more minutes for an order that is nine minutes late run from now", () => {
		const now = NOW + 29 * MINUTE;

		const order = changed(orderAfter(["accepted"]), delayOrder, { minutes: 5 }, { now });

		expect(order).toMatchObject({ prepMinutes: 34, promisedAt: promiseAfter(34) });
	});

	test("an order that is ready can't be delayed", () => {
		expect(refusalCode(orderAfter(TO_READY), delayOrder, { minutes: 5 })).toBe("not_allowed");
	});

	test.each([
		[14, "onTime"],
		[16, "dueSoon"],
		[21, "late"],
	])("%i minutes into a promise of 20, an order is %s", (minutes, expected) => {
		expect(punctuality(orderAfter(["accepted"]), NOW + minutes * MINUTE)).toBe(expected);
	});

	test("a wait in Ready is long from ten minutes", () => {
		expect(longWaitInReady(orderAfter(TO_READY), NOW + 10 * MINUTE - 1)).toBeNull();
		expect(longWaitInReady(orderAfter(TO_READY), NOW + 10 * MINUTE)).toBe(10 * MINUTE);
	});
});

describe("payment", () => {
	const cash = { method: "cash" };

	test("an unpaid order can be marked paid, even after it is completed", () => {
		const unpaid = orderAfter(TO_COMPLETED, { paymentStatus: "unpaid" });

		expect(changed(unpaid, markOrderPaid, cash)).toMatchObject({
			paymentStatus: "paid",
			paidMethod: "cash",
		});
	});

	test("a paid order can't be paid again", () => {
		expect(refusalCode(aPlacedOrder(), markOrderPaid, cash)).toBe("not_allowed");
	});

	test("a rejected order can't be paid", () => {
		const rejected = orderAfter(["rejected"], { paymentStatus: "unpaid" });

		expect(refusalCode(rejected, markOrderPaid, cash)).toBe("not_allowed");
	});

	test.each([
		["paid", ["rejected"], true],
		["unpaid", ["rejected"], false],
		["paid", TO_COMPLETED, false],
	])("%s and then %j makes refundDue %s", (paymentStatus, path, refundDue) => {
		expect(orderAfter(path, { paymentStatus }).refundDue).toBe(refundDue);
	});
});

describe("cancelling", () => {
	const why = { reason: "Oven broke" };

	test("a cancelled order keeps its reason and, if paid, is due a refund", () => {
		expect(changed(orderAfter(["accepted"]), cancelOrder, why)).toMatchObject({
			status: "cancelled",
			cancelReason: "Oven broke",
			refundDue: true,
		});
	});

	test.each([[[]], [TO_COMPLETED]])("staff can't cancel after %j", (path) => {
		expect(refusalCode(orderAfter(path), cancelOrder, why)).toBe("not_allowed");
	});

	test("a storefront can cancel a new order", () => {
		const { timeline } = changed(aPlacedOrder(), cancelFromStorefront, why);

		expect(timeline.at(-1)).toMatchObject({ what: "cancelled", who: "storefront" });
	});

	test("a storefront's repeated cancellation changes nothing", () => {
		const cancelled = changed(aPlacedOrder(), cancelFromStorefront, why);

		expect(changed(cancelled, cancelFromStorefront, why)).toBe(cancelled);
	});

	test("a storefront can't cancel a completed order", () => {
		expect(refusalCode(orderAfter(TO_COMPLETED), cancelFromStorefront, why)).toBe("not_allowed");
	});
});

describe("undo", () => {
	test("undoing Ready goes back to Preparing and forgets the ready time", () => {
		expect(changed(orderAfter(TO_READY), undoMove)).toMatchObject({
			status: "preparing",
			readyAt: null,
		});
	});

	test("the timeline names the move that was taken back", () => {
		const { timeline } = changed(orderAfter(TO_READY), undoMove);

		expect(timeline.at(-1)).toMatchObject({ what: "undone", status: "ready" });
	});

	test("it goes back the way the order came, past earlier undone moves", () => {
		const backInAccepted = changed(orderAfter(["accepted", "preparing"]), undoMove);
		const withoutPreparing = aContext({ workflow: { usePreparing: false } });
		const ready = movedThrough(backInAccepted, ["ready"], withoutPreparing);

		expect(changed(ready, undoMove).status).toBe("accepted");
	});

	test("only one move can be undone", () => {
		expect(refusalCode(changed(orderAfter(TO_READY), undoMove), undoMove)).toBe("not_allowed");
	});

	test("a move older than a minute stays", () => {
		const later = aContext({ now: NOW + MINUTE + 1 });

		expect(refusalCode(orderAfter(TO_READY), undoMove, {}, later)).toBe("not_allowed");
	});

	test("accepting can't be undone", () => {
		expect(refusalCode(orderAfter(["accepted"]), undoMove)).toBe("not_allowed");
	});
});
