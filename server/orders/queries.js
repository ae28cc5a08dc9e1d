import { orderDeadline } from "@passbell/domain/deadlines.js";
import { MAX_MISSED_LISTED, missedAt } from "@passbell/domain/orders/answering.js";
import { adjustedBy } from "@passbell/domain/orders/basket.js";
import { timeAskedFor } from "@passbell/domain/orders/later.js";
import { slipDueAt, slipsWantedSince } from "@passbell/domain/orders/slips.js";
import { isOpen } from "@passbell/domain/orders/status.js";
import { orderKeys } from "@passbell/domain/search.js";
import { failedTicketCount } from "@passbell/domain/tenantHealth.js";
import { documentsOf, findDocument } from "../database/documents.js";
import { FEED_PAGE_SIZE } from "./feed.js";

// Each list is a page and one order more, which shows whether another page follows.

// No rows unless change $2 has the stamp $3, and otherwise at least one. The order that had that
// change is at $2 or has changed since. One statement, so both parts see the same history.
const feedPage = (orders) => `
	SELECT page.document, page.change_stamps[1] AS stamp FROM (
		SELECT WHERE $2::bigint = 0 OR (
			SELECT true FROM orders
			WHERE tenant_id = $1 AND change_number >= $2 AND $3 = ANY (change_stamps)
			ORDER BY change_number LIMIT 1
		)
	) AS known
	LEFT JOIN (${orders}) AS page ON true ORDER BY page.change_number`;

const CHANGES = feedPage(`
	SELECT * FROM orders WHERE tenant_id = $1 AND change_number > $2
	ORDER BY change_number LIMIT ${FEED_PAGE_SIZE + 1}`);

// The third part is for an old order that an earlier page gave as open and that has since closed.
// As a union, each part uses its own index and none walks through the tenant's history.
const BOARD = feedPage(`
	SELECT orders.* FROM (
		SELECT id, change_number FROM (
			SELECT id, change_number FROM orders WHERE tenant_id = $1 AND is_open
			UNION SELECT id, change_number FROM orders WHERE tenant_id = $1 AND wanted_at >= $5
			UNION SELECT id, change_number FROM orders WHERE tenant_id = $1 AND change_number > $6
			UNION SELECT id, change_number FROM orders WHERE tenant_id = $1 AND slip_due_at >= $7
		) AS board
		WHERE change_number > $4 ORDER BY change_number LIMIT ${FEED_PAGE_SIZE + 1}
	) AS ids
	JOIN orders USING (id)`);

const MISSED = `
	SELECT document FROM orders WHERE tenant_id = $1 AND missed_at >= $2
	ORDER BY missed_at DESC LIMIT ${MAX_MISSED_LISTED}`;

/** `saveChange` and the tenant's `counters` come with its lock. */
export function orderQueries(db, tenantId, { counters, saveChange }) {
	const list = async (sql, values) => documentsOf(await db.query(sql, [tenantId, ...values]));

	async function changes(sql, basis, values) {
		const rows = await db.query(sql, [tenantId, basis.number, basis.stamp, ...values]);
		if (rows.length === 0) return null;
		return rows
			.filter(({ document }) => document)
			.map(({ document: order, stamp }) => ({
				order,
				change: { number: order.changeNumber, stamp },
			}));
	}

	return {
		find: (id) => findDocument(db, { table: "orders", subject: "order", tenantId, id }),

		/** These two give each order as `{order, change}`, or null if the change `basis` is unknown. */
		changedAfter: (basis) => changes(CHANGES, basis, []),
		onBoard: ({ basis, after, dayStart, loadStart }) =>
			changes(BOARD, basis, [
				after,
				new Date(dayStart),
				loadStart,
				new Date(slipsWantedSince(dayStart)),
			]),

		missedSince: (instant) => list(MISSED, [new Date(instant)]),

		nextNumber: () => String(counters.orderNumber + 1),

		/** Inserts or updates an order, and gives it the tenant's next change number. */
		async save(changed, before) {
			counters.changeNumber += 1;
			counters.orderNumber = Math.max(counters.orderNumber, Number(changed.number));
			const order = { ...changed, changeNumber: counters.changeNumber };
			const columns = columnsOf(order);
			const values = [tenantId, counters.changeNumber, counters.orderNumber, order.id];
			await saveChange(
				saveStatement(Object.keys(columns)),
				[...values, ...Object.values(columns)],
				{ type: "order.changed", before, after: order },
			);
			return order;
		},
	};
}

function columnsOf(order) {
	return {
		number: order.number,
		change_number: order.changeNumber,
		created_at: order.createdAt,
		requested_for: timeAskedFor(order),
		total: order.total,
		tip: adjustedBy("tip", order),
		amount_due: order.amountDue,
		type: order.type,
		status: order.status,
		is_open: isOpen(order),
		slip_due_at: slipDueAt(order),
		search_keys: orderKeys(order),
		deadline_at: orderDeadline(order),
		missed_at: missedAt(order),
		failed_tickets: failedTicketCount(order),
		document: order,
	};
}

/** An order's payments only ever grow, so those that are stored already are skipped. */
function saveStatement(columns) {
	return `
		WITH counters AS (UPDATE tenants SET change_number = $2, last_order_number = $3 WHERE id = $1),
		saved AS (
			INSERT INTO orders (tenant_id, id, ${columns.join(", ")})
			VALUES ($1, $4, ${columns.map((_name, index) => `$${index + 5}`).join(", ")})
			ON CONFLICT (id) DO UPDATE SET ${columns.map((name) => `${name} = excluded.${name}`).join(", ")}
			RETURNING document
		)
		INSERT INTO payments SELECT payment.* FROM saved, payments_of($4, $1, document) AS payment
		ON CONFLICT DO NOTHING`;
}
