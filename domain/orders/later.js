// An order for later has a `requestedFor`. scheduling.js takes it from New to the kitchen.
import { isOpenAt } from "../settings/hours.js";
import { timeToCook } from "./promise.js";
import { isHeld, lastTimeOf } from "./status.js";

/** An order for later that the kitchen doesn't have yet. */
export function isWaitingForItsTime(order) {
	return isHeld(order) || (order.status === "new" && Boolean(order.requestedFor));
}

/** While the restaurant is closed, an order for later makes no sound until it is time to cook it. */
export function quietOrders(orders, { tenant, hours }, now) {
	const early = orders.filter(
		(order) => isWaitingForItsTime(order) && timeToCook(order, tenant, now) > now,
	);
	return early.length > 0 && isOpenAt(hours, now, tenant.timezone) ? [] : early;
}

/** The instant that gives an order its day, on the board and in sales. */
export function wantedAt(order) {
	return timeAskedFor(order) ?? order.createdAt;
}

/** Its `requestedFor` or, if a change took that away to have it at once, the time of the change. */
export function timeAskedFor({ requestedFor, timeline }) {
	if (requestedFor) return requestedFor;
	return timeline.findLast(({ change }) => change?.before.requestedFor)?.when ?? null;
}

/** When an order for later went to the kitchen. Null until then, and for any other order. */
export function releasedAt(order) {
	return lastTimeOf("released", order);
}

/** The instant from which an order's age runs. */
export function agesFrom(order) {
	return releasedAt(order) ?? order.createdAt;
}

export function soonestFirst(a, b) {
	return Date.parse(wantedAt(a)) - Date.parse(wantedAt(b)) || Number(a.number) - Number(b.number);
}
