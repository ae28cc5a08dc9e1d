/**
 * Adds to the statement that locks tenant $1, so that recording a write costs no round trip.
 * Its row gains `is_repeat`, for the id's hash $2, the subject $3 and the time $4.
 */
export function recordingWrite(lock) {
	return `
		WITH locked AS (${lock}),
		recorded AS (
			INSERT INTO write_ids (tenant_id, key_hash, subject, created_at)
			SELECT id, $2, $3, $4 FROM locked
			ON CONFLICT DO NOTHING RETURNING true
		)
		SELECT *, NOT EXISTS (SELECT FROM recorded) AS is_repeat FROM locked`;
}

export function writeIdQueries(db, tenantId) {
	return {
		/** Gives the subject of the write that was made with this id. If none was, it bars the id. */
		async settle(keyHash, now) {
			const [{ subject }] = await db.query(
				`INSERT INTO write_ids (tenant_id, key_hash, created_at) VALUES ($1, $2, $3)
				ON CONFLICT (tenant_id, key_hash) DO UPDATE SET created_at = $3 RETURNING subject`,
				[tenantId, keyHash, new Date(now)],
			);
			return subject;
		},
	};
}
