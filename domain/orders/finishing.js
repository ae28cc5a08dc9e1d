// Orders that leave the board without a tap on each of their cards.
import { HOUR, MINUTE, SECOND, toIso } from "../time.js";
import { isWantedSince, oldestFirst } from "./board.js";
import { isOpen, lastTimeOf } from "./status.js";

export const MAX_FINISHED_TOGETHER = 200;

const COMPLETES_AFTER = { collected: 10 * MINUTE, out_for_delivery: 2 * HOUR };
// "Mark paid and complete" is two calls, and the timer must not come between them.
const WAIT_AFTER_PAYMENT = 15 * SECOND;
const LEFT_ALONE_FOR = HOUR;

/** When a paid order that was handed over completes by itself. Null for any other. */
export function completionDeadline({ status, paymentStatus, payments, timeline }) {
	if (!(status in COMPLETES_AFTER) || paymentStatus !== "paid") return null;
	const handedOverAt = lastTimeOf(status, { timeline });
	const afterPayments = payments.map(({ when }) => Date.parse(when) + WAIT_AFTER_PAYMENT);
	return toIso(Math.max(Date.parse(handedOverAt) + COMPLETES_AFTER[status], ...afterPayments));
}

/** Still open from an earlier day. One that the kitchen is working on just after midnight is not. */
export function isLeftOver(order, todayStart, now) {
	const isLongPast = (instant) => !instant || now - Date.parse(instant) >= LEFT_ALONE_FOR;
	return (
		isOpen(order) &&
		!isWantedSince(order, todayStart) &&
		[order.acceptedAt ?? order.createdAt, order.answerBy, order.promisedAt].every(isLongPast)
	);
}

export function unpaidFirst(a, b) {
	return Number(b.amountDue > 0) - Number(a.amountDue > 0) || oldestFirst(a, b);
}
