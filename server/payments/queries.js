import { OUTSTANDING_PAGE_SIZE } from "@passbell/domain/orders/balance.js";

const totalWhere = (condition) => `(
	SELECT json_build_object('count', count(*), 'amount', coalesce(sum(abs(amount_due)), 0))
	FROM outstanding WHERE ${condition})`;

// One statement, so that the totals agree with the page. Only the page is read from the table.
const OUTSTANDING = `
	WITH outstanding AS (
		SELECT number, amount_due FROM orders
		WHERE tenant_id = $1 AND is_outstanding(amount_due, status) AND NOT is_old_refund
	)
	SELECT ${totalWhere("amount_due > 0")} AS "toCollect", ${totalWhere("amount_due < 0")} AS "toRefund",
		array_to_json(ARRAY(
			SELECT (SELECT document FROM orders WHERE tenant_id = $1 AND number = page.number) FROM (
				SELECT number FROM outstanding WHERE number < $2
				ORDER BY number DESC LIMIT ${OUTSTANDING_PAGE_SIZE + 1}
			) AS page ORDER BY number DESC
		)) AS orders`;

export function paymentQueries(db, tenantId) {
	return {
		/** A page of `orders` and one more, with `{count, amount}` of all `toCollect` and `toRefund`. */
		async outstanding(before) {
			const [row] = await db.query(OUTSTANDING, [tenantId, before]);
			return row;
		},
	};
}
