// An order in Ready that gains a dish goes back to the kitchen, which must make only that dish.
import { isPromised } from "../orders/status.js";
import { lineKey } from "./lines.js";
import { changesOf } from "./record.js";

export function isPartReady(order) {
	return isPromised(order) && changesSinceReady(order).some(({ isSentBack }) => isSentBack);
}

/** For an order that the kitchen has. */
export function itemsLeftToMake(order) {
	if (!isPartReady(order)) return order.items;
	const gains = new Map();
	for (const { was, qty, ...dish } of changesSinceReady(order).flatMap(({ lines }) => lines)) {
		const soFar = gains.get(lineKey(dish))?.qty ?? 0;
		gains.set(lineKey(dish), { ...dish, qty: soFar + qty - was });
	}
	return [...gains.values()].filter(({ qty }) => qty > 0);
}

function changesSinceReady({ timeline }) {
	const lastReady = timeline.findLastIndex(({ what }) => what === "ready");
	return changesOf({ timeline: timeline.slice(lastReady + 1) });
}
