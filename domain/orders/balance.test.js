import fc from "fast-check";
import {
	aContext,
	aPlacedOrder,
	changed,
	movedThrough,
	NOW,
	refusalOf,
} from "../../dev/testing/ruleFixtures.js";
import { TO_READY } from "../../dev/testing/webAdmin.js";
import { HOUR, toIso } from "../time.js";
import { amountPaid, asksAboutPayment, isOutstanding, withBalance } from "./balance.js";
import { cancelFromStorefront, markOrderPaid, markOrderRefunded } from "./lifecycle.js";
import { isCalledOff } from "./status.js";

const TOTAL = 1900;

const anOrder = (paymentStatus, statuses = []) =>
	movedThrough(aPlacedOrder({ paymentStatus }), statuses);
const repriced = (order, total) => withBalance({ ...order, total });
const pay = (order, method = "cash") => changed(order, markOrderPaid, { method });
const refund = (order, method = "cash") => changed(order, markOrderRefunded, { method });
const cancel = (order) => changed(order, cancelFromStorefront, { reason: "Ordered twice" });

describe("an order arrives", () => {
	test("paid with one online payment of its total", () => {
		expect(anOrder("paid")).toMatchObject({
			payments: [{ amount: TOTAL, method: "online", when: toIso(NOW) }],
			amountDue: 0,
			paidMethod: null,
		});
	});

	test("unpaid with its total due", () => {
		expect(anOrder("unpaid")).toMatchObject({ payments: [], amountDue: TOTAL });
	});

	test.each(["paid", "unpaid"])("paid, with no payment, if it is %s and free", (paymentStatus) => {
		const adjustments = [{ kind: "discount", amount: TOTAL }];

		expect(aPlacedOrder({ paymentStatus, adjustments })).toMatchObject({
			paymentStatus: "paid",
			payments: [],
			amountDue: 0,
		});
	});
});

test("a payment is dated when it is recorded", () => {
	const later = aContext({ now: NOW + HOUR });

	const { payments } = changed(anOrder("unpaid"), markOrderPaid, { method: "cash" }, later);

	expect(payments).toEqual([{ amount: TOTAL, method: "cash", when: toIso(NOW + HOUR) }]);
});

describe("an order that is called off", () => {
	test("owes back what was paid", () => {
		expect(anOrder("paid", ["rejected"])).toMatchObject({ amountDue: -TOTAL, refundDue: true });
	});

	test("has nothing due if nothing was paid", () => {
		expect(cancel(anOrder("unpaid"))).toMatchObject({ amountDue: 0, paymentStatus: "unpaid" });
	});

	test("owes back only the part that was paid", () => {
		expect(cancel(repriced(anOrder("paid"), 2500)).amountDue).toBe(-TOTAL);
	});
});

describe("a refund", () => {
	test("is a negative payment that leaves nothing due", () => {
		expect(refund(cancel(anOrder("paid")), "online")).toMatchObject({
			payments: [{ amount: TOTAL }, { amount: -TOTAL, method: "online" }],
			amountDue: 0,
			refundDue: false,
		});
	});

	test("is in the timeline, with who made it", () => {
		expect(refund(cancel(anOrder("paid"))).timeline.at(-1)).toMatchObject({
			what: "refunded",
			method: "cash",
			who: "sam@example.test",
		});
	});

	test.each([
		["a paid order that stands", anOrder("paid")],
		["a cancelled order that was never paid", cancel(anOrder("unpaid"))],
		["an order that was refunded already", refund(cancel(anOrder("paid")))],
	])("is refused for %s", (_name, order) => {
		expect(refusalOf(() => refund(order)).message).toBe("This order has no refund due");
	});
});

describe("a cancelled order that was paid online and topped up in cash", () => {
	const order = cancel(pay(repriced(anOrder("paid"), TOTAL + 450), "cash"));

	test("still owes the cash after its online refund", () => {
		expect(refund(order, "online")).toMatchObject({ amountDue: -450, refundDue: true });
	});

	test("takes from the drawer only what it put in", () => {
		expect(refund(order, "cash").payments.at(-1).amount).toBe(-450);
	});

	test("can have the rest in cash too", () => {
		expect(refund(refund(order, "cash"), "cash").amountDue).toBe(0);
	});
});

describe("when a paid order's total changes", () => {
	test("a lower one leaves it paid, with the difference to refund", () => {
		expect(repriced(anOrder("paid"), 1300)).toMatchObject({
			amountDue: -600,
			paymentStatus: "paid",
			refundDue: true,
		});
	});

	test("a higher one makes it unpaid, and Mark paid takes only the rest", () => {
		const raised = repriced(anOrder("paid"), 2350);

		expect(raised).toMatchObject({ amountDue: 450, paymentStatus: "unpaid" });
		expect(pay(raised).payments).toMatchObject([{ amount: TOTAL }, { amount: 450 }]);
	});
});

test.each([
	["unpaid", TO_READY, false],
	["unpaid", [...TO_READY, "collected"], true],
	["unpaid", [...TO_READY, "collected", "completed"], true],
	["unpaid", ["rejected"], false],
	["paid", [...TO_READY, "collected"], false],
	["paid", ["rejected"], true],
])("whether an order that is %s after %j is outstanding: %s", (paymentStatus, path, expected) => {
	expect(isOutstanding(anOrder(paymentStatus, path))).toBe(expected);
});

test.each([
	["pickup", "collected", true],
	["pickup", "completed", true],
	["dinein", "collected", false],
	["dinein", "completed", true],
	["delivery", "out_for_delivery", false],
	["delivery", "completed", true],
])("whether an unpaid %s is asked about payment at %s: %s", (type, status, expected) => {
	expect(asksAboutPayment(aPlacedOrder({ type, paymentStatus: "unpaid" }), status)).toBe(expected);
});

test("after any history, what was paid and what is due add up to what the order costs", () => {
	const anyStep = fc.oneof(
		fc.constantFrom(pay, refund, cancel),
		fc.nat(5000).map((total) => (order) => repriced(order, total)),
	);
	const addsUp = (paymentStatus, steps) => {
		let order = anOrder(paymentStatus);
		for (const step of steps) refusalOf(() => (order = step(order)));

		expect(amountPaid(order) + order.amountDue).toBe(isCalledOff(order) ? 0 : order.total);
		expect(amountPaid(order)).toBeGreaterThanOrEqual(0);
	};

	fc.assert(fc.property(fc.constantFrom("paid", "unpaid"), fc.array(anyStep), addsUp), {
		seed: 15,
	});
});
