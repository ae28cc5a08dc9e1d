import { requestOrder, requestOrders, requireReadable } from "./orderReplies.js";

export function createOrdersApi(request, { isWatching = true } = {}) {
	const feedQuery = isWatching ? {} : { watching: false };
	const fetchEvenIfUnreadable = (id) => requestOrder(request, "getOrder", { id });

	return {
		/** Without a cursor, today's orders and all open ones; with one, what has changed since. */
		fetchFeed: (since, onDownloadProgress) =>
			requestOrders(request, "getFeed", { query: { ...feedQuery, since }, onDownloadProgress }),

		fetchEvenIfUnreadable,
		fetchOrder: (id) => fetchEvenIfUnreadable(id).then(requireReadable),

		searchOrders: (body) => requestOrders(request, "searchOrders", { body }),
	};
}
