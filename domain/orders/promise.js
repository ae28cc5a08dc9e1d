import { MINUTE, toIso } from "../time.js";
import { isInKitchen } from "./status.js";

export const MIN_PREP_MINUTES = 1;
export const MAX_PREP_MINUTES = 240;
export const DELAY_MINUTES = [5, 10, 20];

const DUE_SOON = 5 * MINUTE;
const LONG_IN_READY = 10 * MINUTE;

export function isBusy(tenant, now) {
	return tenant.busyUntil !== null && Date.parse(tenant.busyUntil) > now;
}

/** What an order accepted now is promised, unless staff choose otherwise. */
export function currentPrepMinutes(tenant, now) {
	const extraMinutes = isBusy(tenant, now) ? tenant.busyExtraMinutes : 0;
	return tenant.workflow.defaultPrepMinutes + extraMinutes;
}

/** For an order for later, busy mode counts only if it lasts until the order would be started. */
export function prepMinutesFor({ requestedFor }, tenant, now) {
	return currentPrepMinutes(
		tenant,
		startFor(requestedFor, tenant.workflow.defaultPrepMinutes, now),
	);
}

/** When the kitchen should start an order that it doesn't have yet: `now`, or later. */
export function timeToCook(order, tenant, now) {
	return startFor(order.requestedFor, order.prepMinutes ?? prepMinutesFor(order, tenant, now), now);
}

/** A late order's minutes count from now, so that its new promise is never in the past. */
export function delayed(order, minutes, now) {
	const before = Date.parse(order.promisedAt);
	const after = Math.max(before, now) + minutes * MINUTE;
	const prepMinutes = order.prepMinutes + Math.round((after - before) / MINUTE);
	return { ...order, prepMinutes, promisedAt: toIso(after) };
}

/** "onTime", "dueSoon" or "late". An order that is not in the kitchen is never late. */
export function punctuality(order, now) {
	if (!isInKitchen(order) || !order.promisedAt) return "onTime";
	const timeLeft = Date.parse(order.promisedAt) - now;
	if (timeLeft < 0) return "late";
	return timeLeft <= DUE_SOON ? "dueSoon" : "onTime";
}

/** Whole minutes between now and the promised time, before or after it; at least 1. */
export function minutesFromPromise(order, now) {
	return Math.max(1, Math.floor(Math.abs(now - Date.parse(order.promisedAt)) / MINUTE));
}

/** How long an order has stood in Ready, once that is long enough to say so. Otherwise null. */
export function longWaitInReady(order, now) {
	if (order.status !== "ready" || !order.readyAt) return null;
	const wait = now - Date.parse(order.readyAt);
	return wait >= LONG_IN_READY ? wait : null;
}

function startFor(requestedFor, prepMinutes, now) {
	return requestedFor ? Math.max(now, Date.parse(requestedFor) - prepMinutes * MINUTE) : now;
}
