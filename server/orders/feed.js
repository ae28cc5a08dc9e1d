// A tenant's change numbers are given out under its lock, so they commit in order: whoever can see
// change 7 can see every change before it. That is why a cursor never skips anything.
//
// A cursor is "AFTER", the last change that the tablet has. Between the pages of a fresh load it is
// "AFTER-START", where START is the tenant's counter when the load began.
import { todayBounds } from "@passbell/domain/time.js";
import { invalidField } from "@passbell/domain/validation.js";
import { documentsOf } from "../database/documents.js";

export const FEED_PAGE_SIZE = 200;

const CHANGES = `
	SELECT document FROM orders WHERE tenant_id = $1 AND change_number > $2
	ORDER BY change_number LIMIT ${FEED_PAGE_SIZE + 1}`;

// The third part is for an old order that an earlier page gave as open and that has since closed.
// As a union, each part uses its own index and none walks through the tenant's history.
const BOARD = `
	SELECT document FROM (
		SELECT id, change_number FROM (
			SELECT id, change_number FROM orders WHERE tenant_id = $1 AND is_open
			UNION SELECT id, change_number FROM orders WHERE tenant_id = $1 AND created_at >= $3
			UNION SELECT id, change_number FROM orders WHERE tenant_id = $1 AND change_number > $4
		) AS board
		WHERE change_number > $2 ORDER BY change_number LIMIT ${FEED_PAGE_SIZE + 1}
	) AS page
	JOIN orders USING (id) ORDER BY page.change_number`;

/** @param restaurant as read before this call, so that its counter is not ahead of the rows */
export async function readFeed(db, { tenant, changeNumber }, since, now) {
	const [after, loadStart] = since === null ? [0, changeNumber] : since.split("-").map(Number);
	const isLoading = loadStart !== undefined;
	if (Math.max(after, loadStart ?? 0) > changeNumber) {
		throw invalidField("since", "This cursor is ahead of the server's orders. Load them afresh.");
	}
	if (after === changeNumber) return { orders: [], cursor: String(after), hasMore: false };

	const rows = isLoading
		? await db.query(BOARD, [tenant.id, after, startOfToday(tenant, now), loadStart])
		: await db.query(CHANGES, [tenant.id, after]);
	const orders = documentsOf(rows.slice(0, FEED_PAGE_SIZE));
	const lastChange = orders.at(-1)?.changeNumber ?? after;

	if (rows.length > FEED_PAGE_SIZE) {
		const cursor = isLoading ? `${lastChange}-${loadStart}` : String(lastChange);
		return { orders, cursor, hasMore: true };
	}
	return { orders, cursor: String(Math.max(lastChange, changeNumber)), hasMore: false };
}

function startOfToday(tenant, now) {
	return new Date(todayBounds(now, tenant.timezone).start);
}
