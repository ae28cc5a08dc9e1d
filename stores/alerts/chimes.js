// A chime is news that needs no answer. Its source is `{subscribe, getChimes}`, where `getChimes()`
// lists a Message for each thing that is still news. Each sounds once, also across a restart.
import { oldestFirst } from "@passbell/domain/orders/board.js";
import { AUTO_ACCEPT } from "@passbell/domain/orders/placing.js";
import { arrivalMessage, bookingMessage, releaseMessage } from "../../services/alerts/messages.js";

/** An order is news while the last thing that happened to it is its auto-accept or its release. */
export function orderChimes({ orders, later }) {
	function chimesFor(order) {
		const { what, who } = order.timeline.at(-1) ?? {};
		if (what === "released") return [releaseMessage(order)];
		if (who !== AUTO_ACCEPT) return [];
		return [{ ...arrivalMessage(order), ...(later.isQuiet(order) && { isSilent: true }) }];
	}

	return {
		subscribe: orders.subscribe,
		getChimes: () => [...orders.getState().open].sort(oldestFirst).flatMap(chimesFor),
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
