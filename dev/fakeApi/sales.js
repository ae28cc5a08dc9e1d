import { lineTotal } from "@passbell/domain/money.js";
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

		ofDay: async (day) => ({
			orders: wantedIn(day).map((order) => ({
				status: order.status,
				missed: order.missed,
				count: 1,
				gross: grossOf(order),
				tips: adjustedBy("tip", order),
				amountDue: order.amountDue,
			})),
			lines: wantedIn(day).filter(isSold).flatMap(linesOf),
			payments: allOrders().flatMap((order) =>
				order.payments
					.filter(({ when }) => isWithin(day, when))
					.map((payment) => ({ ...payment, isForOtherDay: !isWithin(day, wantedAt(order)) })),
			),
		}),
	};
}

function linesOf({ items, adjustments, deliveryFee }) {
	return [
		...items.map((item) => ({
			kind: "item",
			label: item.name,
			qty: item.qty,
			amount: lineTotal(item),
		})),
		...adjustments.map((adjustment) => ({ ...adjustment, qty: 1 })),
		{ kind: "delivery_fee", label: null, qty: 1, amount: deliveryFee },
	];
}

function grossOf(order) {
	return order.total - adjustedBy("tip", order);
}
