import { clockTime } from "./display.js";
import { button, byId, listRow, showOutcome } from "./dom.js";

/** Follows the last booking that was made on this page, as its guest could. */
export function createLastBooking({ restaurant, storefront }) {
	let path = null;
	let shownJson = null;

	async function cancel() {
		const { reservation } = await storefront.post(`${path}/cancel`);
		return `Cancelled the booking for ${reservation.name}`;
	}

	function bookingRow({ name, partySize, time, tableLabel, state }) {
		const details = [`Party of ${partySize}`, clockTime(time, restaurant), tableLabel, state];
		const onCancel = () => showOutcome(byId("booking-outcome"), cancel);
		return listRow(name, details, state === "booked" && button("Cancel booking", onCancel));
	}

	return {
		follow({ id }) {
			path = `/storefront/bookings/${id}`;
		},

		async refresh() {
			if (!path) return;
			const { reservation } = await storefront.get(path);
			// Drawing the same row again would take its button away from under a click.
			if (JSON.stringify(reservation) === shownJson) return;
			shownJson = JSON.stringify(reservation);
			byId("last-booking").replaceChildren(bookingRow(reservation));
		},
	};
}
