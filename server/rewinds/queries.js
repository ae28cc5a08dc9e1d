import { uuidOrNull } from "../database/documents.js";

/** The tenant's `counters` come with its lock. */
export function rewindQueries(db, tenantId, { counters }) {
	return {
		/** Whether the database has gone back in time since this order, or its draft, was placed. */
		async wasRewound({ number, draftId }) {
			if (Number(number) <= counters.lastRewoundNumber) return true;
			if (!draftId) return false;
			const sql = "SELECT FROM drafts WHERE id = $1 AND tenant_id = $2 AND was_rewound";
			return (await db.query(sql, [uuidOrNull(draftId), tenantId])).length > 0;
		},
	};
}
