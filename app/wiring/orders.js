import { createBoardStore } from "../../stores/boardStore.js";
import { createHistoryQuery } from "../../stores/historyQuery.js";
import { createOrderActions } from "../../stores/orderActions.js";

/** What staff see of the orders and do to them. */
export function wireOrders({ ordersApi, write, orders, tenant }) {
	return {
		orderActions: createOrderActions({ api: ordersApi, write, orders, tenant }),
		board: createBoardStore(),
		historyQuery: createHistoryQuery({ api: ordersApi }),
	};
}
