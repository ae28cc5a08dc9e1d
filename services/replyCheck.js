import isEqual from "fast-deep-equal";

/**
 * A write's reply or a pushed order puts the board ahead of the watch's cursor, so the server could
 * lose that change and still take the cursor. A poll must bring it too, or the board is reloaded.
 * Call this after `orders` has begun to follow the watch.
 */
export function checkRepliesAgainstFeed({ watch, orders }) {
	const unconfirmed = new Map();
	// A poll may lack only the changes that came after it was sent.
	let expected = [];

	orders.onReceived((received) => received.forEach((order) => unconfirmed.set(order.id, order)));
	watch.on("loading", () => unconfirmed.clear());
	watch.on("asking", () => (expected = [...unconfirmed.values()]));
	watch.on("update", (update) => {
		for (const order of update.orders) {
			const held = unconfirmed.get(order.id);
			if (order.changeNumber > held?.changeNumber || isEqual(order, held))
				unconfirmed.delete(order.id);
		}
		if (expected.some((order) => unconfirmed.get(order.id) === order)) watch.reload();
	});
}
