import { MAX_LISTED } from "@passbell/domain/reservations/schemas.js";
import { documentsOf, findDocument } from "../database/documents.js";

const FROM = "SELECT document FROM reservations WHERE tenant_id = $1 AND starts_at >= $2";
const BY_TIME = "ORDER BY starts_at, id";

export function reservationQueries(db, tenantId, { saveChange }) {
	async function list(sql, ...instants) {
		return documentsOf(await db.query(sql, [tenantId, ...instants.map((at) => new Date(at))]));
	}

	return {
		find: (id) => findDocument(db, { table: "reservations", subject: "reservation", tenantId, id }),

		/** From `start` up to, but without, `end`. */
		between: ({ start, end }) => list(`${FROM} AND starts_at < $3 ${BY_TIME}`, start, end),
		from: (start) => list(`${FROM} ${BY_TIME}`, start),
		unseenFrom: (start) => list(`${FROM} AND is_unseen ${BY_TIME} LIMIT ${MAX_LISTED}`, start),

		async save(reservation, before) {
			const { id, time, isUnseen = false } = reservation;
			const change = { type: "booking.changed", before, after: reservation };
			await saveChange(
				`WITH revision AS (
					UPDATE tenants SET reservations_revision = reservations_revision + 1 WHERE id = $2
				)
				INSERT INTO reservations (id, tenant_id, starts_at, is_unseen, document)
				VALUES ($1, $2, $3, $4, $5)
				ON CONFLICT (id) DO UPDATE SET starts_at = $3, is_unseen = $4, document = $5`,
				[id, tenantId, time, isUnseen, reservation],
				reservation.kind === "booking" ? change : null,
			);
			return reservation;
		},
	};
}
