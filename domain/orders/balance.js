// What an order owes or is owed. Passbell records money, and moves none.
import { ONLINE, sumOf } from "../money.js";
import { toIso } from "../time.js";
import { isCalledOff, isHandedOver } from "./status.js";

/**
 * @typedef {object} Payment
 * @property {number} amount negative for a refund
 * @property {string} method
 * @property {string} when
 */

export const OUTSTANDING_PAGE_SIZE = 50;

/** Call this after any change to an order's payments, total or status. */
export function withBalance(order) {
	const paid = amountPaid(order);
	const amountDue = (isCalledOff(order) ? 0 : order.total) - paid;
	const atTill = order.payments.findLast(({ amount, method }) => amount > 0 && method !== ONLINE);
	return {
		...order,
		amountDue,
		paymentStatus: paid >= order.total ? "paid" : "unpaid",
		paidMethod: atTill?.method ?? null,
		refundDue: amountDue < 0,
	};
}

/** Less any refunds. */
export function amountPaid({ payments }) {
	return sumOf(payments);
}

/** Records the payment of what is due, or this method's part of a refund. */
export function settled(order, method, now) {
	if (order.amountDue === 0) return order;
	const amount = order.refundDue ? -refundBy(method, order) : order.amountDue;
	const payment = { amount, method, when: toIso(now) };
	return withBalance({ ...order, payments: [...order.payments, payment] });
}

/**
 * A method gives back no more than it took, and the rest stays due. One that holds none of the
 * money stands in for the others, as when a card payment is returned in cash.
 */
export function refundBy(method, { amountDue, payments }) {
	const owed = Math.max(0, -amountDue);
	const held = sumOf(payments.filter((payment) => payment.method === method));
	return held > 0 ? Math.min(owed, held) : owed;
}

/** A refund is due, or the food has gone unpaid. The database has this as `is_outstanding`. */
export function isOutstanding(order) {
	return order.amountDue < 0 || (order.amountDue > 0 && isHandedOver(order));
}

/** A pickup pays before the food leaves. A delivery or a table pays after, so is asked at the end. */
export function asksAboutPayment({ amountDue, type }, nextStatus) {
	const isPickedUp = type === "pickup" && nextStatus === "collected";
	return amountDue > 0 && (isPickedUp || nextStatus === "completed");
}
