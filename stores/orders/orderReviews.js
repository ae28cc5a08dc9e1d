import { changesSince } from "@passbell/domain/changes/record.js";
import {
	canChange,
	canStaffCancel,
	isCalledOff,
	isHeld,
	isPromised,
	nextStatus,
} from "@passbell/domain/orders/status.js";
import { GIVE_MONEY_BACK, statusLabel } from "../../constants/orderLabels.js";
import { dotted } from "../../constants/wording.js";

/** Whether a write can still be right for an order that has changed. One not listed can't. */
const STILL_FITS = {
	moveOrder: (order, { status }, { workflow }) =>
		status === "rejected" ? order.status === "new" : status === nextStatus(order, workflow),
	// It names no amount, so after a change it would record money that nobody took.
	markOrderPaid: (order, { version }) => order.amountDue > 0 && isUnchangedSince(version, order),
	// It holds the whole list of items, so it would undo a change made since.
	changeOrder: (order, { version }) => canChange(order) && isUnchangedSince(version, order),
	cancelOrder: canStaffCancel,
	delayOrder: isPromised,
	startOrder: isHeld,
};

/** These also apply to a finished order, which may be too old for the tablet to hold. */
const MONEY_CALLS = ["markOrderPaid", "markOrderRefunded"];

const CHECK_AMOUNT = "Updated elsewhere. Check the order’s amount, and mark it again.";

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
	return { canRetry: false, detail: adviceOn({ call, refusal }, order) };
}

function adviceOn({ call, refusal }, order) {
	const now = `The order is now ${statusLabel(order.type, order.status).toLowerCase()}`;
	if (call === "changeOrder" && canChange(order)) {
		return "Updated elsewhere. Check the order, and change it again.";
	}
	if (call === "markOrderRefunded") {
		return order.refundDue ? CHECK_AMOUNT : "Already refunded. Don’t give the money back twice.";
	}
	if (call === "markOrderPaid") {
		if (order.amountDue > 0) return CHECK_AMOUNT;
		return `${isCalledOff(order) ? now : "Already paid"}. ${GIVE_MONEY_BACK}`;
	}
	return dotted(refusal.message, now);
}

function isUnchangedSince(version, order) {
	return changesSince(version, order).length === 0;
}
