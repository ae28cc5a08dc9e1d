/** Each write sends the version of the copy that staff saw, and resolves to the changed order. */
export function createOrdersApi(request) {
	const write = (name, { id, version }, fields) =>
		request(name, { id, body: { ...fields, version } });

	return {
		/** Without a cursor, today's orders and all open ones; with one, what has changed since. */
		fetchFeed: (since, onDownloadProgress) =>
			request("getFeed", { query: { since }, onDownloadProgress }),

		fetchOrder: (id) => request("getOrder", { id }),

		/** @param {{q: string, before?: string}} query `before` is the last page's `next` */
		searchHistory: (query) => request("searchHistory", { query }),

		/** @param {{status: string, rejectReason?: string, prepMinutes?: number}} change */
		move: (order, change) => write("moveOrder", order, change),
		markPaid: (order, method) => write("markOrderPaid", order, { method }),
		delay: (order, minutes) => write("delayOrder", order, { minutes }),
		cancel: (order, reason) => write("cancelOrder", order, { reason }),
		undo: (order) => write("undoMove", order),
	};
}
