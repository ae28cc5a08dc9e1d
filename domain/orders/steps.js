// What each step does to an order. Whether it is allowed is decided in lifecycle.js.
import { MINUTE, toIso } from "../time.js";
import { withBalance } from "./balance.js";
import { currentPrepMinutes } from "./promise.js";
import { withTicketsClosed } from "./tickets.js";

export function withEntry(order, entry, { now, who }) {
	const when = toIso(now);
	return { ...order, updatedAt: when, timeline: [...order.timeline, { ...entry, when, who }] };
}

export function withStatus(order, status, context) {
	return withEntry({ ...order, status }, { what: status }, context);
}

export function accepted(order, chosenMinutes, context) {
	const { tenant, now } = context;
	const prepMinutes = chosenMinutes ?? currentPrepMinutes(tenant, now);
	return {
		...withStatus(order, "accepted", context),
		acceptedAt: toIso(now),
		prepMinutes,
		promisedAt: toIso(now + prepMinutes * MINUTE),
	};
}

export function finished(order, status, context) {
	return withBalance(withTicketsClosed(withStatus(order, status, context), context.now));
}
