import {
	markPaidSchema,
	markRefundedSchema,
	outstandingQuerySchema,
} from "../../orders/schemas.js";
import { orderShape, outstandingShape } from "../shapes.js";

export const paymentCalls = {
	markOrderPaid: {
		method: "POST",
		path: "/orders/:id/mark-paid",
		access: "staff",
		changes: "order",
		summary: "Record that what an order has due was paid at the till",
		description: "Not for an order that was rejected or cancelled.",
		body: markPaidSchema,
		reply: orderShape,
		refusals: ["stale_version", "not_allowed"],
	},
	markOrderRefunded: {
		method: "POST",
		path: "/orders/:id/mark-refunded",
		access: "staff",
		changes: "order",
		summary: "Record that the refund which an order has due was made",
		description: "If the order was paid by several methods, only this method's part is recorded.",
		body: markRefundedSchema,
		reply: orderShape,
		refusals: ["stale_version", "not_allowed"],
	},
	listOutstanding: {
		method: "GET",
		path: "/outstanding-orders",
		access: "staff",
		summary: "List the unpaid orders that were handed over, and the refunds due",
		description:
			"The highest number comes first, 50 a page. Pass `next` as `before` until it is null. " +
			"Refunds that 1.0.0 flagged more than a week before the upgrade are left out.",
		query: outstandingQuerySchema,
		reply: outstandingShape,
	},
};
