import * as v from "valibot";
import { instant, textOrNull, orderShape, tenantShape } from "./shapes.js";

const feedShape = v.object({
	orders: v.array(orderShape),
	cursor: v.string(),
	hasMore: v.boolean(),
	serverTime: instant,
	tenant: tenantShape,
	revisions: v.object({ drafts: v.number(), reservations: v.number(), settings: v.number() }),
});

const historyShape = v.object({ orders: v.array(orderShape), next: textOrNull });

/** Each write sends the version of the copy that staff saw, and resolves to the changed order. */
export function createOrdersApi(request) {
	const write = (method, order, action, fields) =>
		request({
			method,
			url: `/orders/${order.id}${action}`,
			data: { ...fields, version: order.version },
			shape: orderShape,
		});

	return {
		/** Without a cursor, today's orders and all open ones; with one, what has changed since. */
		fetchFeed: (since, onDownloadProgress) =>
			request({ url: "/orders", params: { since }, onDownloadProgress, shape: feedShape }),

		fetchOrder: (id) => request({ url: `/orders/${id}`, shape: orderShape }),

		/** @param {{q: string, before?: string}} params `before` is the last page's `next` */
		searchHistory: (params) => request({ url: "/order-history", params, shape: historyShape }),

		/** @param {{status: string, rejectReason?: string, prepMinutes?: number}} change */
		move: (order, change) => write("patch", order, "", change),
		markPaid: (order, method) => write("post", order, "/mark-paid", { method }),
		delay: (order, minutes) => write("post", order, "/delay", { minutes }),
		cancel: (order, reason) => write("post", order, "/cancel", { reason }),
		undo: (order) => write("post", order, "/undo", {}),
	};
}
