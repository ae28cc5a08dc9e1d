import { MINUTE } from "../time.js";

export const ORDER_TYPES = ["delivery", "pickup", "dinein"];
export const PAYMENT_STATUSES = ["paid", "unpaid"];
const FINAL_STATUSES = ["completed", "rejected", "cancelled"];
export const ORDER_STATUSES = [
	"new",
	"accepted",
	"preparing",
	"ready",
	"out_for_delivery",
	"collected",
	...FINAL_STATUSES,
];

const UNDOABLE_STATUSES = ["preparing", "ready", "out_for_delivery", "collected"];
const UNDO_WINDOW = MINUTE;

export function isOpen(order) {
	return !FINAL_STATUSES.includes(order.status);
}

/** The next step on the status path, or null when the order is final. */
export function nextStatus(order, { usePreparing }) {
	switch (order.status) {
		case "new":
			return "accepted";
		case "accepted":
			return usePreparing ? "preparing" : "ready";
		case "preparing":
			return "ready";
		case "ready":
			return order.type === "delivery" ? "out_for_delivery" : "collected";
		case "out_for_delivery":
		case "collected":
			return "completed";
		default:
			return null;
	}
}

/** Accepted, and not yet ready. */
export function isPromised(order) {
	return order.status === "accepted" || order.status === "preparing";
}

/** Accepted for later, and kept from the kitchen until then. */
export function isHeld(order) {
	return isOpen(order) && Boolean(order.heldUntil);
}

export function isInKitchen(order) {
	return isPromised(order) && !isHeld(order);
}

/** The food has left the kitchen. */
export function isHandedOver(order) {
	return ["out_for_delivery", "collected", "completed"].includes(order.status);
}

export function canChange(order) {
	return isOpen(order) && !isHandedOver(order);
}

/** Staff reject a new order; they cancel one that they have accepted. */
export function canStaffCancel(order) {
	return isOpen(order) && order.status !== "new";
}

/** When this last happened to an order, or null if it never has. */
export function lastTimeOf(what, { timeline }) {
	return timeline.findLast((entry) => entry.what === what)?.when ?? null;
}

/** Only the last move can be undone, once, and for a minute. */
export function canUndo(order, now) {
	if (!UNDOABLE_STATUSES.includes(order.status)) return false;
	const lastMove = order.timeline.findLast(
		({ what }) => what === order.status || what === "undone",
	);
	return lastMove?.what === order.status && now - Date.parse(lastMove.when) <= UNDO_WINDOW;
}

/** Final, with no food owed: the kitchen must stop and any payment goes back. */
export function isCalledOff(order) {
	return order.status === "rejected" || order.status === "cancelled";
}
