// What happens by itself when its time comes. Storage keeps each order's and draft's next deadline
// in an indexed column, and the server's timer applies those that have passed.
import { draftExpiry, expireDraft } from "./drafts.js";
import { missOrder } from "./orders/answering.js";
import { completionDeadline } from "./orders/finishing.js";
import { released } from "./orders/scheduling.js";
import { isHeld } from "./orders/status.js";
import { finished } from "./orders/steps.js";

/** Who a timeline names for these steps. */
export const TIMER = "timer";

/** The instant at which this order next changes by itself, or null. */
export function orderDeadline(order) {
	if (order.status === "new") return order.answerBy ?? null;
	if (isHeld(order)) return order.heldUntil;
	return completionDeadline(order);
}

/** The order after its deadline. Until then, the very order that was passed in. */
export function applyOrderDeadline(order, context) {
	if (!hasPassed(orderDeadline(order), context.now)) return order;
	const next = { ...order, version: order.version + 1 };
	if (order.status === "new") return missOrder(next, context);
	if (isHeld(order)) return released(next, context);
	return finished(next, "completed", context);
}

export function draftDeadline(draft) {
	return draft.state === "awaiting_payment" ? draftExpiry(draft) : null;
}

export function applyDraftDeadline(draft, { now }) {
	return hasPassed(draftDeadline(draft), now) ? expireDraft(draft) : draft;
}

export function hasPassed(deadline, now) {
	return deadline !== null && Date.parse(deadline) <= now;
}
