// The searches read every row of a tenant, so they run with no time limit and hold no lock. They
// give candidates, which the rules in domain/erasure.js then judge.
import { documentsOf } from "../database/documents.js";

/** The tables that keep a copy of what the API gave out: an order, a draft or `{reservation}`. */
export const COPY_TABLES = [
	{ table: "idempotency_keys", key: "key_hash", column: "reply" },
	{ table: "webhook_events", key: "id", column: "data" },
];

export async function documentsMatching(db, table, { tenantId, pattern }) {
	const sql = `SELECT document FROM ${table} WHERE tenant_id = $1 AND document::text ~ $2`;
	return documentsOf(await db.slowQuery(sql, [tenantId, pattern]));
}

/** `{key, copy}` for each copy that matches the pattern, or is of one of these documents. */
export function copiesMatching(db, { table, key, column }, { tenantId, pattern, ids }) {
	return db.slowQuery(
		`SELECT ${key} AS key, ${column} AS copy FROM ${table} WHERE tenant_id = $1 AND (
			${column}::text ~ $2 OR coalesce(${column} -> 'reservation', ${column}) ->> 'id' = ANY ($3)
		)`,
		[tenantId, pattern, ids],
	);
}

export async function replaceCopy(db, { table, key, column }, { tenantId, ...row }) {
	const sql = `UPDATE ${table} SET ${column} = $3 WHERE tenant_id = $1 AND ${key} = $2`;
	await db.query(sql, [tenantId, row.key, row.copy]);
}

/** Some storefronts let customers type their own modifiers. */
export async function forgetDishes(db, { tenantId, pattern, modifiers }) {
	await db.query(
		"DELETE FROM dishes WHERE tenant_id = $1 AND (name ~ $2 OR is_modifier AND name = ANY ($3))",
		[tenantId, pattern, modifiers],
	);
}

/** The reply to a double booking names the other party. */
export async function clearStoredWarnings(db, tenantId) {
	await db.slowQuery(
		`UPDATE idempotency_keys SET reply = (reply::jsonb || '{"warnings": []}')::json
		WHERE tenant_id = $1 AND json_array_length(reply -> 'warnings') > 0`,
		[tenantId],
	);
}
