import { randomUUID } from "node:crypto";
import { dayOf } from "@passbell/domain/reservations/day.js";
import { holdOf, reachOf } from "@passbell/domain/reservations/holds.js";
import {
	changeReservation,
	createReservation,
	undoReservationMove,
} from "@passbell/domain/reservations/lifecycle.js";
import { markSeen } from "@passbell/domain/reservations/online.js";
import { isActive } from "@passbell/domain/reservations/states.js";
import { reservationWarnings } from "@passbell/domain/reservations/warnings.js";
import { DAY, dayBounds, localDate } from "@passbell/domain/time.js";
import { saveIfChanged } from "../api/saveIfChanged.js";

export const reservationHandlers = {
	async listReservations({ query }, { stored, tenant: { timezone }, now }) {
		const date = query.date ?? localDate(now, timezone);
		const around = await stored.reservations.between(reachOf(dayBounds(date, timezone)));
		return dayOf(date, around, timezone);
	},

	async addReservation({ body }, context) {
		const withItsTables = await withTables(context);
		const reservation = createReservation({ ...body, id: randomUUID() }, withItsTables);
		return withWarnings(await context.stored.reservations.save(reservation), withItsTables);
	},

	changeReservation: changingReservation(changeReservation),
	undoReservationMove: changingReservation(undoReservationMove),

	listUnseenBookings: async (_request, context) => ({ reservations: await unseenIn(context) }),

	async markBookingsSeen({ body }, context) {
		for (const booking of await unseenIn(context)) {
			const marked = markSeen(booking, body.reservations);
			await saveIfChanged(context.stored.reservations, booking, marked);
		}
		return { reservations: await unseenIn(context) };
	},
};

/** Makes the handler that applies a change to the reservation in the URL. */
export function changingReservation(change) {
	return async ({ id, body }, context) => {
		const { reservations } = context.stored;
		const withItsTables = await withTables(context);
		const reservation = await reservations.find(id);
		const changed = change(reservation, body, withItsTables);
		return withWarnings(await saveIfChanged(reservations, reservation, changed), withItsTables);
	};
}

export async function withTables(context) {
	return { ...context, tables: await context.stored.settings.read("tables") };
}

/** The Room that an active reservation is judged against. */
export async function roomFor(reservation, { stored, tenant: { timezone }, tables, hours, now }) {
	const reach = reachOf(holdOf(reservation, { timezone, now }));
	return { reservations: await stored.reservations.between(reach), tables, hours, timezone, now };
}

async function withWarnings(reservation, context) {
	if (!isActive(reservation)) return { reservation, warnings: [] };
	const room = await roomFor(reservation, context);
	return { reservation, warnings: reservationWarnings(reservation, room) };
}

/** A day after its time, a booking is no longer news. */
function unseenIn({ stored, now }) {
	return stored.reservations.unseenFrom(now - DAY);
}
