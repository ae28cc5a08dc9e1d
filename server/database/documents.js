import { notFound } from "@passbell/domain/refusal.js";

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

/** A malformed id would be an error in PostgreSQL. Null matches no row, like any unknown id. */
export function uuidOrNull(id) {
	return typeof id === "string" && UUID.test(id) ? id : null;
}

export function documentsOf(rows) {
	return rows.map((row) => row.document);
}

/** Makes the function that finds a row of `table` by id. Another tenant's row is not found. */
export function documentFinder(table, subject) {
	const sql = `SELECT document FROM ${table} WHERE id = $1 AND tenant_id = $2`;
	return async (db, tenantId, id) => {
		const [row] = await db.query(sql, [uuidOrNull(id), tenantId]);
		if (!row) throw notFound(subject);
		return row.document;
	};
}
