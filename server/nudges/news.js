import { isDeepStrictEqual } from "node:util";
import { latestCursor, readFeed } from "../orders/feed.js";

// A socket's messages aren't compressed, so on a slow link a poll brings anything longer sooner.
const MAX_CHANGE_LENGTH = 32_000;

/**
 * Makes `readNews()`, which gives what has happened in a restaurant since it was last called.
 * - `change`: `{since, cursor, orders}`, a page of the feed with the cursors on both sides of it.
 * - `needsPoll`: whether there is more to know than that.
 */
export function createNewsReader({ storage, clock }, restaurant) {
	const tenantId = restaurant.tenant.id;
	let last = { restaurant, cursor: latestCursor(restaurant) };

	async function changeSince(since, context) {
		try {
			const { orders, cursor, hasMore } = await readFeed(since, context);
			const fits = !hasMore && JSON.stringify(orders).length <= MAX_CHANGE_LENGTH;
			return fits && orders.length > 0 ? { since, cursor, orders } : null;
		} catch (error) {
			// The database has gone back to before that cursor.
			if (error.code === "invalid") return null;
			throw error;
		}
	}

	return async function readNews() {
		const now = clock.now();
		const current = await storage.accounts.restaurantWithId(tenantId, now);
		const stored = storage.ofTenant(tenantId);
		const change = await changeSince(last.cursor, { ...current, stored, now });
		const needsPoll = !change || differApartFromOrders(current, last.restaurant);
		last = { restaurant: current, cursor: change?.cursor ?? latestCursor(current) };
		return { change, needsPoll };
	};
}

export function tellNews(socket, { change, needsPoll }) {
	if (change) socket.emit("changed", change);
	if (needsPoll) socket.emit("changed");
}

function differApartFromOrders(first, second) {
	return !isDeepStrictEqual([first.tenant, first.revisions], [second.tenant, second.revisions]);
}
