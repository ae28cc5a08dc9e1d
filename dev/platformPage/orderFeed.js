/** Keeps today's orders and all open ones, by id, from the storefront's feed or the staff's. */
export function createOrderFeed(client, path, query) {
	const orders = new Map();
	let cursor = "";

	async function readPages() {
		const page = await client.get(`${path}?${new URLSearchParams({ ...query, since: cursor })}`);
		for (const order of page.orders) orders.set(order.id, order);
		cursor = page.cursor;
		if (page.hasMore) await readPages();
	}

	/** A cursor is refused after a backup has been restored. */
	function startOver(error) {
		if (error.code !== "invalid") throw error;
		orders.clear();
		cursor = "";
		return readPages();
	}

	return {
		orders,

		/** Resolves to whether anything has changed. */
		async catchUp() {
			const before = cursor;
			await readPages().catch(startOver);
			return cursor !== before;
		},
	};
}
