import { randomUUID } from "node:crypto";
import { bookingView } from "@passbell/domain/api/storefrontViews.js";
import { notFound } from "@passbell/domain/refusal.js";
import { createReservation } from "@passbell/domain/reservations/lifecycle.js";
import { bookOnline, cancelOnline } from "@passbell/domain/reservations/online.js";
import { saveIfChanged } from "../api/saveIfChanged.js";
import { roomFor, withTables } from "../reservations/handlers.js";

export const storefrontBookingHandlers = {
	/** The seats are counted under the tenant's lock, so two bookings can't both take the last. */
	async placeBooking({ body }, context) {
		const booking = createReservation({ ...body, id: randomUUID() }, context);
		const room = await roomFor(booking, await withTables(context));
		return bookingView(await context.stored.reservations.save(bookOnline(booking, room)));
	},

	getStorefrontBooking: async ({ id }, { stored }) => bookingView(await findBooking(id, stored)),

	async cancelStorefrontBooking({ id }, { stored }) {
		const booking = await findBooking(id, stored);
		return bookingView(await saveIfChanged(stored.reservations, booking, cancelOnline(booking)));
	},
};

async function findBooking(id, { reservations }) {
	const reservation = await reservations.find(id);
	if (reservation.kind !== "booking") throw notFound("reservation");
	return reservation;
}
