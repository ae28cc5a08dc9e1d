import isEqual from "fast-deep-equal";

/**
 * The reply to a write puts the board ahead of the watch's cursor, so the server could lose that
 * write and still take the cursor. The feed must bring the same change, or the board is reloaded.
 * Call this after `orders` has begun to follow the watch.
 */
export function checkRepliesAgainstFeed({ watch, orders }) {
	const unconfirmed = new Map();
	// A poll that was under way may lack a reply's change. The one after it may not.
	let overdue = [];

	orders.onReceived((received) => received.forEach((order) => unconfirmed.set(order.id, order)));
	watch.on("loading", () => unconfirmed.clear());
	watch.on("update", (update) => {
		for (const order of update.orders) {
			const held = unconfirmed.get(order.id);
			if (order.changeNumber > held?.changeNumber || isEqual(order, held))
				unconfirmed.delete(order.id);
		}
		if (overdue.some((order) => unconfirmed.get(order.id) === order)) watch.reload();
		overdue = [...unconfirmed.values()];
	});
}
