import groupBy from "lodash/groupBy.js";
import { undoneBy } from "./rewinds.js";

export function checkOrders({ receipts, orders, rewinds }) {
	const undoneIds = new Set(undoneBy(rewinds).map(({ id }) => id));
	const ordersByReference = groupBy(orders, "note");

	function problemsWith({ reference, orderId }) {
		const stored = ordersByReference[reference] ?? [];
		if (undoneIds.has(orderId) && stored.length <= 1) return [];
		if (stored.length !== 1) return [`${reference} is stored ${stored.length} times`];
		return stored[0].id === orderId ? [] : [`${reference} is stored under another id`];
	}

	return {
		promise: "Every acknowledged order exists once",
		problems: receipts.flatMap(problemsWith),
		counts: {
			acknowledged: receipts.length,
			stored: orders.length,
			"sent more than once": receipts.filter(({ retries }) => retries > 0).length,
			"stored by an earlier try": receipts.filter((receipt) => receipt.wasPlacedAlready).length,
		},
	};
}
