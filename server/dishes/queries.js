import { DISHES_KEPT_FOR, MAX_DISHES } from "@passbell/domain/dishes/catalogue.js";

// Dishes come first, so that modifiers which customers type freely can't crowd them out.
const ORDERED = `
	SELECT is_modifier AS "isModifier", name, unit_price AS "unitPrice", category FROM dishes
	WHERE tenant_id = $1 AND ordered_at >= $2
	ORDER BY is_modifier, ordered_at DESC LIMIT ${MAX_DISHES}`;

export function dishQueries(db, tenantId) {
	return {
		/** The latest first. A name may be there in several spellings. */
		orderedSince: (instant) => db.query(ORDERED, [tenantId, new Date(instant)]),

		/** For the items that a change adds. A trigger notes those of a new order. */
		async note(items, now) {
			const sql = "SELECT note_dishes(array_agg(dish)) FROM dishes_in($1, $2, $3) AS dish";
			await db.query(sql, [tenantId, JSON.stringify(items), new Date(now)]);
		},
	};
}

export async function pruneDishes(db, now) {
	await db.query("DELETE FROM dishes WHERE ordered_at < $1", [new Date(now - DISHES_KEPT_FOR)]);
}
