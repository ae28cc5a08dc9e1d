import { adjustedBy } from "@passbell/domain/orders/basket.js";
import { wantedAt } from "@passbell/domain/orders/later.js";
import { isSold } from "@passbell/domain/sales.js";
import { isWithin } from "@passbell/domain/time.js";

/** server/sales/queries.js in memory. Nothing is grouped: each row is a sum of one. */
export function salesAmong(allOrders) {
	const wantedIn = (span) => allOrders().filter((order) => isWithin(span, wantedAt(order)));

	return {
		inSpans: async (spans) =>
			spans.flatMap((span) =>
				wantedIn(span)
					.filter(isSold)
					.map((order) => ({
						start: span.start,
						type: order.type,
						gross: grossOf(order),
						count: 1,
					})),
			),
	};
}

function grossOf(order) {
	return order.total - adjustedBy("tip", order);
}
