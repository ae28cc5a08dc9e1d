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
