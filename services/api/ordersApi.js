import { requestOrder, requestOrders, requireReadable } from "./orderReplies.js";

export function createOrdersApi(request) {
	const fetchEvenIfUnreadable = (id) => requestOrder(request, "getOrder", { id });

	return {
		/** Without a cursor, today's orders and all open ones; with one, what has changed since. */
		fetchFeed: (since, onDownloadProgress) =>
			requestOrders(request, "getFeed", { query: { since }, onDownloadProgress }),

		fetchEvenIfUnreadable,
		fetchOrder: (id) => fetchEvenIfUnreadable(id).then(requireReadable),

		/** @param {{q: string, before?: string}} query `before` is the last page's `next` */
		searchHistory: (query) => requestOrders(request, "searchHistory", { query }),
	};
}
