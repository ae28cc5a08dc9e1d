import { changeReservation } from "@passbell/domain/reservations/lifecycle.js";
import {
	newReservationSchema,
	reservationChangeSchema,
	reservationsQuerySchema,
} from "@passbell/domain/reservations/schemas.js";
import { reservationWarnings } from "@passbell/domain/reservations/tables.js";
import { dayBounds, HOUR, localDate } from "@passbell/domain/time.js";
import { forStaff } from "../http/access.js";
import { readSetting } from "../settings/queries.js";
import {
	addReservation,
	findReservation,
	reservationsBetween,
	saveReservation,
} from "./queries.js";

/** A seated party keeps its table until its day ends, and a day has at most 25 hours. */
const LONGEST_HOLD = 25 * HOUR;

export async function reservationRoutes(app, { db, clock, write, writeOnce }) {
	app.get("/reservations", forStaff({ querystring: reservationsQuerySchema }), async (request) => {
		const { id, timezone } = request.restaurant.tenant;
		const date = request.query.date ?? localDate(clock.now(), timezone);
		return { reservations: await reservationsBetween(db, id, dayBounds(date, timezone)) };
	});

	app.post("/reservations", forStaff({ body: newReservationSchema }), (request, reply) => {
		reply.code(201);
		return writeOnce(request, async (context) => {
			const reservation = await addReservation(await withTables(context), request.body);
			return withWarnings(context, reservation);
		});
	});

	app.post("/reservations/:id", forStaff({ body: reservationChangeSchema }), (request) =>
		write(request, async (context) => {
			const stored = await findReservation(context.tx, request.tenantId, request.params.id);
			const reservation = changeReservation(stored, request.body, await withTables(context));
			if (reservation !== stored) await saveReservation(context.tx, reservation);
			return withWarnings(context, reservation);
		}),
	);
}

async function withTables(context) {
	return { ...context, tables: await readSetting(context.tx, context.tenant.id, "tables") };
}

async function withWarnings({ tx, tenant }, reservation) {
	const time = Date.parse(reservation.time);
	const span = { start: time - LONGEST_HOLD, end: time + LONGEST_HOLD };
	const neighbours = reservation.tableLabel ? await reservationsBetween(tx, tenant.id, span) : [];
	return { reservation, warnings: reservationWarnings(reservation, neighbours, tenant.timezone) };
}
