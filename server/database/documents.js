import { notFound } from "@passbell/domain/refusal.js";

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

/** A malformed id would be an error in PostgreSQL. Null matches no row, like any unknown id. */
export function uuidOrNull(id) {
	return typeof id === "string" && UUID.test(id) ? id : null;
}

export function documentsOf(rows) {
	return rows.map((row) => row.document);
}

/** Throws `not_found` for an id that is unknown, or another tenant's. */
export async function findDocument(db, { table, subject, tenantId, id }) {
	const sql = `SELECT document FROM ${table} WHERE id = $1 AND tenant_id = $2`;
	const [row] = await db.query(sql, [uuidOrNull(id), tenantId]);
	if (!row) throw notFound(subject);
	return row.document;
}
