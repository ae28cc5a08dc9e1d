import { isOpen } from "@passbell/domain/orders/status.js";
import { matcherFor, orderKeys, searchTerms } from "@passbell/domain/search.js";
import { lastCopies } from "../../services/lastCopies.js";

/**
 * A search has two halves. The tablet holds every open order, so those are found at once, offline
 * too, and stay up to date. The server adds the finished ones, a page at a time.
 */
export function createOrderSearch({ api, lists }) {
	const keys = new WeakMap();

	function keysOf(order) {
		if (!keys.has(order)) keys.set(order, orderKeys(order));
		return keys.get(order);
	}

	function matching(orders, q) {
		if (!q) return orders.filter((order) => !isOpen(order));
		const matches = matcherFor(searchTerms(q));
		return orders.filter((order) => matches(keysOf(order)));
	}

	return {
		finished: (q) =>
			lists.define({
				key: ["orderSearch", q],
				fetch: (before) => api.searchOrders({ q, before, finishedOnly: true }),
				staleTime: 0,
			}),

		/** Both halves as one list, open orders first. With no search text, it is the finished ones. */
		results({ q, held, pages }) {
			// An order that belongs on a later page waits for it, so that the list only grows at its end.
			const lowestLoaded = Number(pages.at(-1)?.next ?? 0);
			const found = [
				...pages.flatMap((page) => page.orders),
				...matching(held, q).filter((order) => isOpen(order) || order.number >= lowestLoaded),
			];
			return lastCopies(found).sort(openFirst);
		},
	};
}

function openFirst(a, b) {
	return isOpen(b) - isOpen(a) || b.number - a.number;
}
