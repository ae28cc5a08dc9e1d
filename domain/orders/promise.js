import { MINUTE } from "../time.js";
import { isInKitchen } from "./status.js";

export const MIN_PREP_MINUTES = 1;
export const MAX_PREP_MINUTES = 240;
export const DELAY_MINUTES = [5, 10, 20];

const DUE_SOON = 5 * MINUTE;

export function isBusy(tenant, now) {
	return tenant.busyUntil !== null && Date.parse(tenant.busyUntil) > now;
}

/** What an order accepted now is promised, unless staff choose otherwise. */
export function currentPrepMinutes(tenant, now) {
	const extraMinutes = isBusy(tenant, now) ? tenant.busyExtraMinutes : 0;
	return tenant.workflow.defaultPrepMinutes + extraMinutes;
}

/** The same for any order. Busy mode counts only if it lasts until the order would be started. */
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

function startFor(requestedFor, prepMinutes, now) {
	return requestedFor ? Math.max(now, Date.parse(requestedFor) - prepMinutes * MINUTE) : now;
}
