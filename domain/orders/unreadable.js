// Servers are updated before tablets, so an order can arrive in a form that a tablet doesn't know.
import * as v from "valibot";
import { orderShape } from "../api/shapes.js";
import { isOpen } from "./status.js";

/**
 * What can still be made out of an order that doesn't fit `orderShape`.
 * @typedef {object} UnreadableOrder
 * @property {true} isUnreadable
 * @property {string} id
 * @property {string} number
 * @property {string} status perhaps one that this release doesn't know
 * @property {boolean} isSeen whether staff have quieted it
 */
const unreadableShape = v.object({
	id: v.fallback(v.string(), "?"),
	number: v.fallback(v.string(), "?"),
	status: v.fallback(v.string(), "?"),
	isSeen: v.fallback(v.boolean(), false),
});

/** @returns {Order | UnreadableOrder} */
export function readOrder(sent) {
	if (v.is(orderShape, sent)) return sent;
	return { ...v.parse(unreadableShape, { ...sent }), isUnreadable: true };
}

export function updateAdvice({ number }) {
	return `Update Passbell to see order #${number}`;
}

/** Even one that was called off rings, as the kitchen may be cooking it. */
export function isRinging({ isSeen, status }) {
	return !isSeen && status !== "completed";
}

export function needsCard(unreadable) {
	return isOpen(unreadable) || isRinging(unreadable);
}

/** The unreadable orders once `received` has replaced those `held`. A seen one stays quiet. */
export function unreadableAfter(held, received, { isWholeList }) {
	const receivedIds = new Set(received.map(({ id }) => id));
	const seenIds = new Set(held.filter(({ isSeen }) => isSeen).map(({ id }) => id));
	return [
		...held.filter(({ id }) => !isWholeList && !receivedIds.has(id)),
		...received
			.filter((order) => order.isUnreadable)
			.map((order) => ({ ...order, isSeen: seenIds.has(order.id) })),
	];
}
