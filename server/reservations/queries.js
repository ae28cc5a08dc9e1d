import { documentsOf, findDocument } from "../database/documents.js";

export function reservationQueries(db, tenantId, { saveChange }) {
	return {
		find: (id) => findDocument(db, { table: "reservations", subject: "reservation", tenantId, id }),

		/** By time, from `start` up to, but without, `end`. */
		async between({ start, end }) {
			const rows = await db.query(
				`SELECT document FROM reservations WHERE tenant_id = $1 AND starts_at >= $2 AND starts_at < $3
				ORDER BY starts_at, id`,
				[tenantId, new Date(start), new Date(end)],
			);
			return documentsOf(rows);
		},

		async save(reservation, before) {
			const change = { type: "booking.changed", before, after: reservation };
			await saveChange(
				`WITH revision AS (
					UPDATE tenants SET reservations_revision = reservations_revision + 1 WHERE id = $2
				)
				INSERT INTO reservations (id, tenant_id, starts_at, document) VALUES ($1, $2, $3, $4)
				ON CONFLICT (id) DO UPDATE SET starts_at = excluded.starts_at, document = excluded.document`,
				[reservation.id, tenantId, reservation.time, reservation],
				reservation.kind === "booking" ? change : null,
			);
			return reservation;
		},
	};
}
