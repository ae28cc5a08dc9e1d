import * as v from "valibot";
import {
	cancelSchema,
	delaySchema,
	feedQuerySchema,
	finishSchema,
	moveSchema,
	versionSchema,
} from "../../orders/schemas.js";
import { ROLES } from "../../roles.js";
import {
	described,
	instant,
	integer,
	missedOrdersShape,
	orderShape,
	tenantShape,
} from "../shapes.js";

const orders = v.array(orderShape);
const revisions = described(
	v.object({ drafts: integer, outstanding: integer, reservations: integer, settings: integer }),
	"Fetch a list again when its number moves",
);

export const orderCalls = {
	getFeed: {
		method: "GET",
		path: "/orders",
		access: "staff",
		summary: "Follow the orders",
		description:
			"Without `since`, today's orders and all open ones. With a cursor, those changed after " +
			"it. While `hasMore`, ask again with the new cursor. It counts as a tablet watching, " +
			"unless `watching` is false. A page has up to 200. Treat a cursor as opaque. Load afresh " +
			"at start-up, after being offline, and when a cursor is refused as `invalid`, as it is " +
			"after a backup is restored.",
		query: feedQuerySchema,
		reply: v.object({
			orders,
			cursor: v.string(),
			hasMore: v.boolean(),
			serverTime: instant,
			tenant: tenantShape,
			revisions,
			isWatched: described(v.boolean(), "Whether any tablet is watching, the caller included"),
			user: described(
				v.object({ role: v.picklist(ROLES), hasOtherTenants: v.boolean() }),
				"The caller, who may have changed since signing in",
			),
		}),
	},
	getOrder: {
		method: "GET",
		path: "/orders/:id",
		access: "staff",
		summary: "Get an order",
		reply: orderShape,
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
		changes: "order",
		summary: "Move an order one step along its path, or reject a new one",
		description:
			"Rejecting needs `rejectReason`. Accepting may set `prepMinutes`. The path is `new`, " +
			"`accepted`, `preparing` (if used), `ready`, `out_for_delivery` (a delivery) or " +
			"`collected`, and `completed`. A paid order completes by itself 10 minutes after " +
			"`collected` and 2 hours after `out_for_delivery`, or 15 seconds after a payment that " +
			"comes later. Accepting holds an order for later until its `requestedFor` less its prep " +
			"minutes, and moving a held order on releases it.",
		body: moveSchema,
		reply: orderShape,
		refusals: ["stale_version", "not_allowed"],
	},
	startOrder: {
		method: "POST",
		path: "/orders/:id/start",
		access: "staff",
		changes: "order",
		summary: "Send an accepted order for later to the kitchen now",
		body: versionSchema,
		reply: orderShape,
		refusals: ["stale_version", "not_allowed"],
	},
	delayOrder: {
		method: "POST",
		path: "/orders/:id/delay",
		access: "staff",
		changes: "order",
		summary: "Promise an accepted or preparing order for later",
		body: delaySchema,
		reply: orderShape,
		refusals: ["stale_version", "not_allowed"],
	},
	cancelOrder: {
		method: "POST",
		path: "/orders/:id/cancel",
		access: "staff",
		changes: "order",
		summary: "Cancel an order that was accepted",
		body: cancelSchema,
		reply: orderShape,
		refusals: ["stale_version", "not_allowed"],
	},
	undoMove: {
		method: "POST",
		path: "/orders/:id/undo",
		access: "staff",
		changes: "order",
		summary: "Take back an order's last move, within a minute",
		description: "Once, after a move to `preparing`, `ready`, `out_for_delivery` or `collected`.",
		body: versionSchema,
		reply: orderShape,
		refusals: ["stale_version", "not_allowed"],
	},
	finishOrders: {
		method: "POST",
		path: "/finish-orders",
		access: "staff",
		changes: "orders",
		summary: "Finish orders that are still open from an earlier day: all of them, or none",
		description:
			"One that was never accepted is rejected as missed, and any other is completed. Each " +
			"must be an hour overdue.",
		body: finishSchema,
		reply: v.object({ orders }),
		refusals: ["not_found", "stale_version", "not_allowed"],
	},
};
