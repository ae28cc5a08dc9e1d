import { randomUUID } from "node:crypto";
import { createReservation } from "@passbell/domain/reservations/lifecycle.js";
import { documentFinder, documentsOf } from "../database/documents.js";

export const findReservation = documentFinder("reservations", "reservation");

export async function reservationsBetween(db, tenantId, { start, end }) {
	const rows = await db.query(
		`SELECT document FROM reservations WHERE tenant_id = $1 AND starts_at >= $2 AND starts_at < $3
		ORDER BY starts_at, id`,
		[tenantId, new Date(start), new Date(end)],
	);
	return documentsOf(rows);
}

export function addReservation(context, request) {
	return saveReservation(context.tx, createReservation({ ...request, id: randomUUID() }, context));
}

export async function saveReservation(tx, reservation) {
	await tx.query(
		`WITH revision AS (
			UPDATE tenants SET reservations_revision = reservations_revision + 1 WHERE id = $2
		)
		INSERT INTO reservations (id, tenant_id, starts_at, document) VALUES ($1, $2, $3, $4)
		ON CONFLICT (id) DO UPDATE SET starts_at = excluded.starts_at, document = excluded.document`,
		[reservation.id, reservation.tenantId, reservation.time, reservation],
	);
	return reservation;
}
