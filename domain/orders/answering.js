// The answer limit: how long a new order may wait for Accept or Reject.
import { DAY, MINUTE, toIso } from "../time.js";
import { oldestFirst } from "./board.js";
import { lastTimeOf } from "./status.js";
import { finished } from "./steps.js";

export const DEFAULT_ANSWER_MINUTES = 15;
export const MIN_ANSWER_MINUTES = 5;
export const MAX_ANSWER_MINUTES = 120;

/** A tablet that was off hears of the orders missed in this long. */
export const MISSED_NEWS_FOR = 7 * DAY;
export const MAX_MISSED_LISTED = 100;

const NOT_ANSWERED = "Not answered in time";

const COUNTDOWN = 3 * MINUTE;

/** The `answerBy` of an order that is placed now. */
export function answerDeadline({ answerMinutes }, now) {
	return answerMinutes === null ? null : toIso(now + answerMinutes * MINUTE);
}

export function missOrder(order, context) {
	const missed = { ...order, missed: true, rejectReason: NOT_ANSWERED };
	return finished(missed, "rejected", context);
}

/** When a missed order was rejected, which after an outage is later than its `answerBy`. */
export function missedAt(order) {
	return order.missed ? lastTimeOf("rejected", order) : null;
}

/** The milliseconds left in a new order's last three minutes, and null at any other time. */
export function answerCountdown(order, now) {
	if (order.status !== "new" || !order.answerBy) return null;
	const timeLeft = Date.parse(order.answerBy) - now;
	return timeLeft <= COUNTDOWN ? Math.max(0, timeLeft) : null;
}

/** Of several new orders, the first that is about to be missed, or else the one that just came. */
export function mostPressing(orders, now) {
	const inTurn = [...orders].sort(oldestFirst);
	return inTurn.find((order) => answerCountdown(order, now) !== null) ?? inTurn.at(-1);
}
