// Random spells of trade, for property tests. Each starts on the eve of a clock change.
import { randomUUID } from "node:crypto";
import { LATEST_DAY_END } from "@passbell/domain/businessDay.js";
import { changeOrder } from "@passbell/domain/changes/changing.js";
import { changeSchema } from "@passbell/domain/changes/schemas.js";
import { applyOrderDeadline } from "@passbell/domain/deadlines.js";
import { REFUND_METHODS } from "@passbell/domain/money.js";
import { ADJUSTMENT_KINDS } from "@passbell/domain/orders/basket.js";
import {
	cancelFromStorefront,
	markOrderPaid,
	markOrderRefunded,
	moveOrder,
} from "@passbell/domain/orders/lifecycle.js";
import { nextStatus, ORDER_TYPES, PAYMENT_STATUSES } from "@passbell/domain/orders/status.js";
import { ALWAYS_OPEN } from "@passbell/domain/settings/hours.js";
import { HOUR, MINUTE, toIso } from "@passbell/domain/time.js";
import { parse } from "@passbell/domain/validation.js";
import fc from "fast-check";
import { aContext, aPlacedOrder, aTenant, changed, refusalOf } from "./ruleFixtures.js";

const HOURS = { days: ALWAYS_OPEN, specialDays: [] };

const items = fc.array(
	fc.record({
		name: fc.constantFrom("Margherita", "MARGHERITA", "Pho bo", "Tiramisu"),
		qty: fc.integer({ min: 1, max: 3 }),
		unitPrice: fc.constantFrom(0, 650, 1299),
	}),
	{ minLength: 1, maxLength: 3 },
);

const adjustments = fc.array(
	fc.record({
		kind: fc.constantFrom(...ADJUSTMENT_KINDS),
		label: fc.constantFrom(null, "VAT", "vat", "City tax"),
		amount: fc.nat(400),
	}),
	{ maxLength: 4 },
);

const requestedFor = ({ hoursAhead }, { now }) => hoursAhead && toIso(now + hoursAhead * HOUR);

const changing = (requestFor) => (order, step, context) => {
	const request = { version: order.version, ...requestFor(order, step, context) };
	return changeOrder(order, parse(changeSchema, request), context);
};

/** Each takes `(order, step, context)`, and gives the order as it then is or throws a Refusal. */
const ACTIONS = {
	place(_order, step, context) {
		const request = { ...step.basket, requestedFor: requestedFor(step, context) };
		return { ...aPlacedOrder(request, context), id: randomUUID() };
	},
	moveOn: (order, _step, context) =>
		changed(order, moveOrder, { status: nextStatus(order, {}) ?? "completed" }, context),
	reject: (order, _step, context) =>
		changed(order, moveOrder, { status: "rejected", rejectReason: "Too busy" }, context),
	cancel: (order, _step, context) => cancelFromStorefront(order, { reason: "Ill" }, context),
	settle: (order, { method }, context) =>
		changed(order, order.refundDue ? markOrderRefunded : markOrderPaid, { method }, context),
	changeItems: changing((_order, { basket }) => ({ items: basket.items })),
	changeAdjustments: changing((_order, { basket }) => ({ adjustments: basket.adjustments })),
	changeTime: changing((_order, step, context) => ({ requestedFor: requestedFor(step, context) })),
	runOutOfTime: (order, _step, context) => applyOrderDeadline(order, context),
};

const step = fc.record({
	action: fc.constantFrom(...Object.keys(ACTIONS), "place", "moveOn", "settle"),
	minutesLater: fc.constantFrom(0, 15, 60, 240),
	ordersBack: fc.nat(2),
	method: fc.constantFrom(...REFUND_METHODS),
	hoursAhead: fc.constantFrom(null, null, 3, 26),
	basket: fc.record({
		type: fc.constantFrom(...ORDER_TYPES),
		paymentStatus: fc.constantFrom(...PAYMENT_STATUSES),
		deliveryFee: fc.constantFrom(0, 250),
		items,
		adjustments,
	}),
});

export const anyHistory = fc.record({
	setting: fc.constantFrom(
		{ timezone: "Europe/London", start: "2026-03-28T18:00Z" },
		{ timezone: "Europe/London", start: "2026-10-24T18:00Z" },
		{ timezone: "America/Santiago", start: "2026-04-04T21:00Z" },
		{ timezone: "Australia/Lord_Howe", start: "2026-10-03T07:30Z" },
	),
	workflow: fc.record({ dayEndsAt: fc.nat(LATEST_DAY_END), autoAccept: fc.boolean() }),
	steps: fc.array(step, { maxLength: 80, size: "max" }),
});

/**
 * Plays a history through the rules, which skip any step that they refuse.
 * Gives every version of every order as `saves`, and the last of each as `orders`.
 */
export function played({ setting: { timezone, start }, workflow, steps }) {
	const tenant = aTenant({ timezone, workflow: { ...workflow, usePreparing: false } });
	const orders = [];
	const saves = [];
	let now = Date.parse(start);

	for (const next of steps) {
		now += next.minutesLater * MINUTE;
		const context = aContext({ tenant, hours: HOURS, now });
		const position = next.action === "place" ? orders.length : orders.length - 1 - next.ordersBack;
		if (position < 0) continue;
		refusalOf(() => {
			const order = ACTIONS[next.action](orders[position], next, context);
			orders[position] = { ...order, number: String(position + 1) };
			saves.push(orders[position]);
		});
	}
	return { tenant, orders, saves, start: Date.parse(start), end: now };
}
