import { itemCount } from "@passbell/domain/orders/board.js";
import { updateAdvice } from "@passbell/domain/orders/unreadable.js";
import { formatInstant } from "@passbell/domain/time.js";
import { TYPE_LOOKS } from "../../constants/orderLabels.js";
import { counted, dotted } from "../../constants/wording.js";

/**
 * A sound and its notification. It never names a customer, because a locked tablet shows it too.
 * @typedef {object} Message
 * @property {string} id `subject/…` for news of the restaurant, one word for the tablet's own
 * @property {"newOrder" | "chime" | "cancelled" | "warning"} sound
 * @property {string} title
 * @property {string} body
 * @property {{orderId?: string, noticeKind?: string, isBooking?: boolean}} [data] what a tap opens
 */

export function isAboutTheRestaurant(notificationId) {
	return /^\w+\//.test(notificationId);
}

export function arrivalMessage(order) {
	if (order.isUnreadable) return unreadableMessage(order);
	const { id, number, status } = order;
	const isWaiting = status === "new";
	return {
		id: `order/${id}`,
		sound: isWaiting ? "newOrder" : "chime",
		title: `New order #${number} — ${isWaiting ? "open app to accept" : "accepted automatically"}`,
		body: dotted(order.requestedFor && "For later", summaryOf(order)),
		data: { orderId: id },
	};
}

export function releaseMessage(order) {
	return {
		id: `release/${order.id}`,
		sound: "chime",
		title: `Time to start order #${order.number}`,
		body: summaryOf(order),
		data: { orderId: order.id },
	};
}

function summaryOf(order) {
	return dotted(TYPE_LOOKS[order.type].label, counted(itemCount(order), "item"));
}

function unreadableMessage(order) {
	return {
		id: `order/${order.id}`,
		sound: "newOrder",
		title: updateAdvice(order),
		body: "Open Passbell to silence it.",
		data: { orderId: order.id },
	};
}

export function bookingMessage({ id, state, partySize, time }, timezone) {
	return {
		id: `booking/${id}/${state}`,
		sound: "chime",
		title: state === "cancelled" ? "Booking cancelled online" : "New online booking",
		body: dotted(counted(partySize, "guest"), formatInstant(time, timezone, "ddd D MMM, HH:mm")),
		data: { isBooking: true },
	};
}

/** A notice's detail may quote a customer, so it stays in the app. */
export function noticeMessage({ kind, id, sound, title }) {
	return {
		id: `notice/${kind}/${id}`,
		sound,
		title,
		body: "Open Passbell to see what to do.",
		data: { noticeKind: kind },
	};
}

export const NOT_WATCHING = {
	id: "not-watching",
	sound: "warning",
	title: "This tablet is not getting orders",
	body: "Open Passbell and check the connection.",
};

export const LEFT_THE_APP = {
	id: "left-the-app",
	sound: "warning",
	title: "Keep Passbell open",
	body: "This iPad can’t ring for new orders while Passbell is in the background.",
};

export const SIGNED_OUT = {
	id: "signed-out",
	sound: "warning",
	title: "This tablet is signed out",
	body: "Open Passbell and sign in to get orders.",
};

export const TENANT_LOST = {
	...SIGNED_OUT,
	title: "This tablet has lost its restaurant",
	body: "Open Passbell and choose a restaurant to get orders.",
};

export const TEST_ALERT = {
	id: "test",
	sound: "newOrder",
	title: "Test alert",
	body: "A new order rings like this while Passbell is in the background.",
};
