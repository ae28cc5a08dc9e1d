import { RESTAURANT_COLUMNS, hoursOf, restaurantOf } from "../tenants/queries.js";

const HEALTH = `
	SELECT ${RESTAURANT_COLUMNS}, opening_hours, special_days,
		(
			SELECT coalesce(json_agg(unanswered), '[]') FROM (
				SELECT 'new' AS status, created_at AS "createdAt", requested_for AS "requestedFor"
				FROM orders WHERE tenant_id = tenants.id AND status = 'new'
			) AS unanswered
		) AS unanswered,
		ARRAY(SELECT missed_at FROM orders WHERE tenant_id = tenants.id AND missed_at >= $2) AS missed,
		(
			SELECT coalesce(sum(failed_tickets), 0)::integer
			FROM orders WHERE tenant_id = tenants.id AND is_open AND failed_tickets > 0
		) AS failed_tickets
	FROM memberships JOIN tenants ON tenants.id = memberships.tenant_id
	WHERE user_id = $1 AND admin_login ORDER BY name, tenants.id`;

/**
 * The restaurants that a user can work in, by name. Each also has its `hours`, its `unanswered`
 * orders (only their times), its `missedTimes` and its `failedTickets`.
 */
export async function healthFactsFor(db, { userId, missedSince, now }) {
	const rows = await db.query(HEALTH, [userId, new Date(missedSince)]);
	return rows.map((row) => ({
		hours: hoursOf(row),
		unanswered: row.unanswered,
		missedTimes: row.missed.map(Number),
		failedTickets: row.failed_tickets,
		// Last, as Node is slow to add fields after a spread.
		...restaurantOf(row, now),
	}));
}
