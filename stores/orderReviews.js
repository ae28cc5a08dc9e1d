import { changesSince } from "@passbell/domain/changes/record.js";
import {
	canChange,
	canStaffCancel,
	isCalledOff,
	isHeld,
	isPromised,
	nextStatus,
} from "@passbell/domain/orders/status.js";
import { GIVE_MONEY_BACK, statusLabel } from "../constants/orderLabels.js";
import { dotted } from "../constants/wording.js";

/** Whether a write can still be right for an order that has changed. One not listed can't. */
const STILL_FITS = {
	moveOrder: (order, { status }, { workflow }) =>
		status === "rejected" ? order.status === "new" : status === nextStatus(order, workflow),
	markOrderPaid: (order) => order.amountDue > 0,
	markOrderRefunded: (order) => order.refundDue,
	// It holds the whole list of items, so it would undo a change made since.
	changeOrder: (order, { version }) =>
		canChange(order) && changesSince(version, order).length === 0,
	cancelOrder: canStaffCancel,
	delayOrder: isPromised,
	startOrder: isHeld,
};

/** These also apply to a finished order, which may be too old for the tablet to hold. */
const MONEY_CALLS = ["markOrderPaid", "markOrderRefunded"];

/** What staff should know of a write that was not done, given the order as it is now. */
export function reviewOrderWrite({ call, body, refusal }, order, tenant) {
	if (!order) return MONEY_CALLS.includes(call) ? {} : { canRetry: false };
	if (order.version === body.version) return {};
	if (STILL_FITS[call]?.(order, body, tenant)) {
		return {
			canRetry: true,
			detail: dotted(refusal.message, "The order has changed, so check it first"),
		};
	}

	if (call === "changeOrder" && canChange(order)) {
		return { canRetry: false, detail: "Updated elsewhere. Check the order, and change it again." };
	}
	if (call === "markOrderRefunded") {
		return { canRetry: false, detail: "Already refunded. Don’t give the money back twice." };
	}
	const now = `The order is now ${statusLabel(order.type, order.status).toLowerCase()}`;
	if (call !== "markOrderPaid") return { canRetry: false, detail: dotted(refusal.message, now) };
	return {
		canRetry: false,
		detail: `${isCalledOff(order) ? now : "Already paid"}. ${GIVE_MONEY_BACK}`,
	};
}
