import { documentsOf } from "../database/documents.js";

export const PAGE_SIZE = 50;

// One order more than a page shows whether another page follows.
const LIMIT = `LIMIT ${PAGE_SIZE + 1}`;
// CASE fixes the order: the patterns cost ten times as much as the clue.
const MATCHES = "CASE WHEN strpos(search_keys, $2) > 0 THEN search_keys ~ ALL ($3) END";

// Finished orders are matched in their index alone, and only the page is fetched whole. Without
// MATERIALIZED, the planner may look for the few open ones by walking through every number.
const ORDERS = `
	WITH open AS MATERIALIZED (
		SELECT number FROM orders WHERE tenant_id = $1 AND is_open AND $4::bigint > 0 AND ${MATCHES}
	), finished AS (
		SELECT number FROM orders WHERE tenant_id = $1 AND NOT is_open AND number < $5 AND ${MATCHES}
		ORDER BY number DESC ${LIMIT}
	), page AS (
		SELECT 1 AS rank, number FROM open WHERE number < $4 UNION ALL SELECT 2, number FROM finished
		ORDER BY rank, number DESC ${LIMIT}
	)
	SELECT (SELECT document FROM orders WHERE tenant_id = $1 AND number = page.number)
	FROM page ORDER BY rank, number DESC`;

export function searchQueries(db, tenantId) {
	return {
		/** Open orders and then finished ones, each from just below its given number down. */
		async orders({ terms: { clue, patterns }, openBelow, finishedBelow }) {
			const values = [tenantId, clue, patterns, openBelow, finishedBelow];
			return documentsOf(await db.query(ORDERS, values));
		},
	};
}
