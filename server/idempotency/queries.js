import { DAY } from "@passbell/domain/time.js";

const KEY_LIFETIME = 30 * DAY;
const PRUNE_BATCH = 5000;

export function idempotencyQueries(db, tenantId) {
	return {
		/** What was saved for the key's first call, or undefined. */
		async find(keyHash) {
			const [first] = await db.query(
				`SELECT fields, request_hash AS "requestHash", reply FROM idempotency_keys
				WHERE tenant_id = $1 AND key_hash = $2`,
				[tenantId, keyHash],
			);
			return first;
		},

		async save(keyHash, { fields, requestHash, reply }, now) {
			await db.query(
				`INSERT INTO idempotency_keys (tenant_id, key_hash, fields, request_hash, reply, created_at)
				VALUES ($1, $2, $3, $4, $5, $6)`,
				[tenantId, keyHash, fields, requestHash, reply, new Date(now)],
			);
		},
	};
}

/**
 * In batches, so that a backlog can't outlast the statement timeout.
 * @param {"idempotency_keys" | "write_ids"} table
 */
export async function pruneKeys(db, table, now) {
	let pruned;
	do {
		pruned = await db.query(
			`DELETE FROM ${table} WHERE (tenant_id, key_hash) IN (
				SELECT tenant_id, key_hash FROM ${table}
				WHERE created_at < $1 ORDER BY created_at LIMIT ${PRUNE_BATCH}
			) RETURNING true`,
			[new Date(now - KEY_LIFETIME)],
		);
	} while (pruned.length === PRUNE_BATCH);
}
