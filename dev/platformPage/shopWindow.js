import { clockTime, orderRow } from "./display.js";
import { byId, chip } from "./dom.js";
import { createOrderFeed } from "./orderFeed.js";

const REASONS = { paused: "Paused", closed: "Closed", unwatched: "Paused: no tablet is on" };

/** What a customer sees: whether the restaurant takes orders, and how their last one is doing. */
export function createShopWindow({ restaurant, storefront }) {
	const feed = createOrderFeed(storefront, "/storefront/orders");
	let followedId = null;

	function statusChip({ accepting, reason, pausedUntil, prepMinutes }) {
		if (accepting) return chip(`Open · ready in ${prepMinutes} min`, "success");
		const until = pausedUntil ? ` until ${clockTime(pausedUntil, restaurant)}` : "";
		return chip(REASONS[reason] + until, "danger");
	}

	return {
		follow(order) {
			followedId = order.id;
		},

		async refresh() {
			byId("shop-status").replaceChildren(statusChip(await storefront.get("/storefront/status")));
			await feed.catchUp();
			const order = feed.orders.get(followedId);
			if (order) byId("last-order").replaceChildren(orderRow(order, restaurant));
		},
	};
}
