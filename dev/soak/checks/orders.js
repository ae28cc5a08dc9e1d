import groupBy from "lodash/groupBy.js";
import { lostIn } from "./rewinds.js";

export function checkOrders({ receipts, orders, rewinds = [] }) {
	const lostIds = new Set(rewinds.flatMap(lostIn).map(({ id }) => id));
	const ordersByReference = groupBy(orders, "note");

	function problemsWith({ reference, orderId }) {
		const stored = ordersByReference[reference] ?? [];
		if (lostIds.has(orderId) && stored.length <= 1) return [];
		if (stored.length !== 1) return [`${reference} is stored ${stored.length} times`];
		return stored[0].id === orderId ? [] : [`${reference} is stored under another id`];
	}

	return {
		promise: "Every acknowledged order exists once",
		problems: receipts.flatMap(problemsWith),
		met: {
			acknowledged: receipts.length,
			stored: orders.length,
			"sent more than once": receipts.filter(({ retries }) => retries > 0).length,
			"stored by an earlier try": receipts.filter((receipt) => receipt.wasPlacedAlready).length,
		},
	};
}
