// Every notification that Passbell shows: `{id, kind, title, body, data?}`. The kind picks the
// sound. None names a customer, because a locked tablet shows them too.
import { itemCount } from "@passbell/domain/orders/board.js";
import { TYPE_LOOKS } from "../../constants/orderLabels.js";
import { counted, dotted } from "../../constants/wording.js";

const ORDER_PREFIX = "order/";

export function isAboutAnOrder(notificationId) {
	return notificationId.startsWith(ORDER_PREFIX);
}

export function arrivalMessage(order) {
	const { id, number, status, type } = order;
	const isWaiting = status === "new";
	return {
		id: `${ORDER_PREFIX}${id}`,
		kind: isWaiting ? "newOrder" : "autoAccepted",
		title: `New order #${number} — ${isWaiting ? "open app to accept" : "accepted automatically"}`,
		body: dotted(TYPE_LOOKS[type].label, counted(itemCount(order), "item")),
		data: { orderId: id },
	};
}

export function cancellationMessage({ orderId, number }) {
	return {
		id: `${ORDER_PREFIX}${orderId}/cancelled`,
		kind: "cancelled",
		title: `Order #${number} was cancelled`,
		body: "Tell the kitchen to stop.",
	};
}

export function unprintedMessage({ id, orderId, orderNumber }) {
	return {
		id: `${ORDER_PREFIX}${orderId}/unprinted/${id}`,
		kind: "warning",
		title: `The ticket for #${orderNumber} did not print`,
		body: "Check the printer, then open Passbell and tap Reprint.",
	};
}

export const NOT_WATCHING = {
	id: "not-watching",
	kind: "warning",
	title: "This tablet is not getting orders",
	body: "Open Passbell and check the connection.",
};

export const LEFT_THE_APP = {
	id: "left-the-app",
	kind: "warning",
	title: "Keep Passbell open",
	body: "This iPad can’t ring for new orders while Passbell is in the background.",
};

export const SIGNED_OUT = {
	id: "signed-out",
	kind: "warning",
	title: "This tablet is signed out",
	body: "Open Passbell and sign in to get orders.",
};

export const TEST_ALERT = {
	id: "test",
	kind: "newOrder",
	title: "Test alert",
	body: "A new order rings like this while Passbell is in the background.",
};
