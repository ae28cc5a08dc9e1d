// What each step does to an order. Whether it is allowed is decided in lifecycle.js.
import { toIso } from "../time.js";
import { withBalance } from "./balance.js";
import { withTicketsClosed } from "./tickets.js";

export function withEntry(order, entry, { now, who }) {
	const when = toIso(now);
	return { ...order, updatedAt: when, timeline: [...order.timeline, { ...entry, when, who }] };
}

export function withStatus(order, status, context) {
	return withEntry({ ...order, status }, { what: status }, context);
}

export function finished(order, status, context) {
	const ended = withStatus({ ...order, heldUntil: null }, status, context);
	return withBalance(withTicketsClosed(ended, context.now));
}
