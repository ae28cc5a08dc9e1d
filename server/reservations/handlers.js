import { randomUUID } from "node:crypto";
import { changeReservation, createReservation } from "@passbell/domain/reservations/lifecycle.js";
import { reservationWarnings } from "@passbell/domain/reservations/tables.js";
import { dayBounds, HOUR, localDate } from "@passbell/domain/time.js";
import { saveIfChanged } from "../api/saveIfChanged.js";

/** A seated party keeps its table until its day ends, and a day has at most 25 hours. */
const LONGEST_HOLD = 25 * HOUR;

export const reservationHandlers = {
	async listReservations({ query }, { stored, tenant: { timezone }, now }) {
		const date = query.date ?? localDate(now, timezone);
		return { reservations: await stored.reservations.between(dayBounds(date, timezone)) };
	},

	async addReservation({ body }, context) {
		const reservation = createReservation({ ...body, id: randomUUID() }, await withTables(context));
		return withWarnings(await context.stored.reservations.save(reservation), context);
	},

	async changeReservation({ id, body }, context) {
		const { reservations } = context.stored;
		const reservation = await reservations.find(id);
		const changed = changeReservation(reservation, body, await withTables(context));
		return withWarnings(await saveIfChanged(reservations, reservation, changed), context);
	},
};

async function withTables(context) {
	return { ...context, tables: await context.stored.settings.read("tables") };
}

export async function withWarnings(reservation, { stored, tenant }) {
	const time = Date.parse(reservation.time);
	const span = { start: time - LONGEST_HOLD, end: time + LONGEST_HOLD };
	const neighbours = reservation.tableLabel ? await stored.reservations.between(span) : [];
	return { reservation, warnings: reservationWarnings(reservation, neighbours, tenant.timezone) };
}
