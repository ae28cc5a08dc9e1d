import * as v from "valibot";
import {
	cancelSchema,
	delaySchema,
	feedQuerySchema,
	historyQuerySchema,
	markPaidSchema,
	moveSchema,
	undoSchema,
} from "../../orders/schemas.js";
import {
	described,
	instant,
	integer,
	missedOrdersShape,
	orderShape,
	tenantShape,
	textOrNull,
} from "../shapes.js";

const orders = v.array(orderShape);
const revisions = described(
	v.object({ drafts: integer, reservations: integer, settings: integer }),
	"Fetch a list again when its number moves",
);

export const orderCalls = {
	getFeed: {
		method: "GET",
		path: "/orders",
		access: "staff",
		summary: "Follow the orders",
		description:
			"Without `since`, today's orders and all open ones. With a cursor, those changed after it. While `hasMore`, ask again with the new cursor.",
		query: feedQuerySchema,
		reply: v.object({
			orders,
			cursor: v.string(),
			hasMore: v.boolean(),
			serverTime: instant,
			tenant: tenantShape,
			revisions,
		}),
	},
	getOrder: {
		method: "GET",
		path: "/orders/:id",
		access: "staff",
		summary: "Get an order",
		reply: orderShape,
	},
	searchHistory: {
		method: "GET",
		path: "/order-history",
		access: "staff",
		summary: "Find finished orders by number, phone or name",
		description: "The highest number comes first. Pass `next` as `before` until it is null.",
		query: historyQuerySchema,
		reply: v.object({ orders, next: textOrNull }),
	},
	listMissedOrders: {
		method: "GET",
		path: "/missed-orders",
		access: "staff",
		summary: "List the orders that were missed in the last 7 days",
		description: "The latest 100, with the latest first.",
		reply: missedOrdersShape,
	},
	moveOrder: {
		method: "PATCH",
		path: "/orders/:id",
		access: "staff",
		summary: "Move an order one step along its path, or reject a new one",
		description: "Rejecting needs `rejectReason`. Accepting may set `prepMinutes`.",
		body: moveSchema,
		reply: orderShape,
		refusals: ["stale_version", "not_allowed"],
	},
	markOrderPaid: {
		method: "POST",
		path: "/orders/:id/mark-paid",
		access: "staff",
		summary: "Record that an order was paid at the till",
		body: markPaidSchema,
		reply: orderShape,
		refusals: ["stale_version", "not_allowed"],
	},
	delayOrder: {
		method: "POST",
		path: "/orders/:id/delay",
		access: "staff",
		summary: "Promise an accepted or preparing order for later",
		body: delaySchema,
		reply: orderShape,
		refusals: ["stale_version", "not_allowed"],
	},
	cancelOrder: {
		method: "POST",
		path: "/orders/:id/cancel",
		access: "staff",
		summary: "Cancel an order that was accepted",
		body: cancelSchema,
		reply: orderShape,
		refusals: ["stale_version", "not_allowed"],
	},
	undoMove: {
		method: "POST",
		path: "/orders/:id/undo",
		access: "staff",
		summary: "Take back an order's last move, within a minute",
		body: undoSchema,
		reply: orderShape,
		refusals: ["stale_version", "not_allowed"],
	},
};
