import { createBoardStore } from "../../stores/boardStore.js";
import { CANCELLATIONS_CACHE, createCancellationsStore } from "../../stores/cancellationsStore.js";
import { createHistoryQuery } from "../../stores/historyQuery.js";
import { createOrderActions } from "../../stores/orderActions.js";

/** What staff see of the orders and do to them. */
export function wireOrders({ ordersApi, watch, orders, cache }) {
	const cancellations = createCancellationsStore(orders);
	cache.keep("cancellations", cancellations, CANCELLATIONS_CACHE);

	return {
		cancellations,
		orderActions: createOrderActions({ api: ordersApi, orders, watch }),
		board: createBoardStore(),
		historyQuery: createHistoryQuery({ api: ordersApi }),
	};
}
