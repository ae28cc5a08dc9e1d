// A chime is news that needs no answer. Its source is `{subscribe, getChimes}`, where `getChimes()`
// lists a Message for each thing that is still news. Each sounds once, also across a restart.
import { oldestFirst } from "@passbell/domain/orders/board.js";
import { AUTO_ACCEPT } from "@passbell/domain/orders/placing.js";
import { arrivalMessage, bookingMessage, releaseMessage } from "../../services/alerts/messages.js";

/** An order is news while the last thing that happened to it is its auto-accept or its release. */
export function orderChimes({ orders, later }) {
	const wasJustReleased = ({ timeline }) => timeline.at(-1)?.what === "released";
	const isNews = (order) => wasJustReleased(order) || order.timeline.at(-1)?.who === AUTO_ACCEPT;

	function chimeFor(order) {
		if (wasJustReleased(order)) return releaseMessage(order);
		return { ...arrivalMessage(order), ...(later.isQuiet(order) && { isSilent: true }) };
	}

	return {
		subscribe: orders.subscribe,
		getChimes: () => orders.getState().open.filter(isNews).sort(oldestFirst).map(chimeFor),
	};
}

export function bookingChimes({ unseenBookings, tenant }) {
	// Chimes are asked for at every change of an order, and formatting dates is slow.
	let last = { bookings: undefined, chimes: [] };

	return {
		subscribe: unseenBookings.list.subscribe,
		getChimes() {
			const bookings = unseenBookings.list.read() ?? [];
			if (bookings === last.bookings) return last.chimes;
			const { timezone } = tenant.getState().tenant;
			last = { bookings, chimes: bookings.map((booking) => bookingMessage(booking, timezone)) };
			return last.chimes;
		},
	};
}
