// Each change takes (order, parsed request, { tenant, rules, now, who }) and returns the changed
// order or throws a Refusal. Storage then gives the order its next changeNumber.
import { businessDayAt } from "../businessDay.js";
import { ONLINE } from "../money.js";
import { Refusal } from "../refusal.js";
import { toIso } from "../time.js";
import { missOrder } from "./answering.js";
import { settled } from "./balance.js";
import { isLeftOver } from "./finishing.js";
import { STOREFRONT } from "./placing.js";
import { delayed } from "./promise.js";
import { accepted, released } from "./scheduling.js";
import {
	canStaffCancel,
	canUndo,
	isCalledOff,
	isHeld,
	isOpen,
	isPromised,
	nextStatus,
	ORDER_STATUSES,
} from "./status.js";
import { finished, withEntry, withStatus } from "./steps.js";

export function moveOrder(current, { version, status, rejectReason, prepMinutes }, context) {
	const order = nextVersion(current, version);
	const isRejection = status === "rejected" && order.status === "new";
	if (!isRejection && status !== nextStatus(order, context.tenant.workflow)) {
		throw notAllowed(order, `moved to ${inWords(status)}`);
	}
	// A tablet or web admin that knows nothing of holding may move a held order on.
	const inKitchen = isHeld(order) ? released(order, context) : order;
	switch (status) {
		case "accepted":
			return accepted(order, prepMinutes, context);
		case "preparing":
			return withStatus(inKitchen, status, context);
		case "ready":
			return withStatus({ ...inKitchen, readyAt: toIso(context.now) }, status, context);
		case "rejected":
			return finished({ ...order, rejectReason }, status, context);
		case "completed":
			return finished(order, status, context);
		default:
			return withStatus(order, status, context);
	}
}

export function startOrder(current, { version }, context) {
	const order = nextVersion(current, version);
	if (!isHeld(order)) throw new Refusal("not_allowed", "This order is not waiting in Later");
	return released(order, context);
}

export function markOrderPaid(current, { version, method }, context) {
	const order = nextVersion(current, version);
	if (order.paymentStatus === "paid")
		throw new Refusal("not_allowed", "This order is already paid");
	if (isCalledOff(order)) throw notAllowed(order, "marked paid");
	return withEntry(settled(order, method, context.now), { what: "paid", method }, context);
}

export function markOrderRefunded(current, { version, method }, context) {
	const order = nextVersion(current, version);
	if (!order.refundDue) throw new Refusal("not_allowed", "This order has no refund due");
	return withEntry(settled(order, method, context.now), { what: "refunded", method }, context);
}

/** Turns `markOrderPaid` or `markOrderRefunded` into a storefront's report of its own money. */
export function fromStorefront(mark) {
	return (order, { version }, context) =>
		mark(order, { version, method: ONLINE }, { ...context, who: STOREFRONT });
}

/** One that was never accepted was never cooked, so it is no sale and its payment goes back. */
export function finishLeftOver(current, { version }, context) {
	const { tenant, now } = context;
	const order = nextVersion(current, version);
	if (!isLeftOver(order, businessDayAt(now, tenant).start, now)) {
		throw new Refusal("not_allowed", `Order #${order.number} is not left from an earlier day`);
	}
	return order.status === "new" ? missOrder(order, context) : finished(order, "completed", context);
}

export function delayOrder(current, { version, minutes }, context) {
	const order = nextVersion(current, version);
	if (!isPromised(order)) throw notAllowed(order, "delayed");
	return withEntry(delayed(order, minutes, context.now), { what: "delayed", minutes }, context);
}

export function cancelOrder(current, { version, reason }, context) {
	const order = nextVersion(current, version);
	if (!canStaffCancel(order)) throw notAllowed(order, "cancelled");
	return cancelled(order, reason, context);
}

/** A storefront sends no version. When it repeats the call, the very same order comes back. */
export function cancelFromStorefront(order, { reason }, context) {
	if (order.status === "cancelled") return order;
	if (!isOpen(order)) throw notAllowed(order, "cancelled");
	return cancelled(nextVersion(order, order.version), reason, { ...context, who: STOREFRONT });
}

export function undoMove(current, { version }, context) {
	const order = nextVersion(current, version);
	if (!canUndo(order, context.now)) {
		throw new Refusal("not_allowed", "This order has no recent move to undo");
	}
	return withMoveUndone(order, context);
}

export function withMoveUndone(order, context) {
	const restored = {
		...order,
		status: previousStatus(order),
		readyAt: order.status === "ready" ? null : order.readyAt,
	};
	return withEntry(restored, { what: "undone", status: order.status }, context);
}

export function nextVersion(order, versionSeen) {
	if (versionSeen !== order.version) throw new Refusal("stale_version", "Updated elsewhere");
	return { ...order, version: order.version + 1 };
}

function cancelled(order, reason, context) {
	const details = { cancelReason: reason, cancelledAt: toIso(context.now) };
	return finished({ ...order, ...details }, "cancelled", context);
}

/** Read from the timeline, as the Preparing step may have been switched on or off since. */
function previousStatus(order) {
	const path = [];
	for (const { what } of order.timeline) {
		if (what === "undone") path.pop();
		else if (ORDER_STATUSES.includes(what)) path.push(what);
	}
	return path[path.length - 2];
}

export function notAllowed(order, action) {
	return new Refusal(
		"not_allowed",
		`This order is ${inWords(order.status)}, so it can’t be ${action}`,
	);
}

function inWords(status) {
	return status.replace(/_/g, " ");
}
