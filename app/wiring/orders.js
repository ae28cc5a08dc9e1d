import { createBoardStore } from "../../stores/orders/boardStore.js";
import { createOrderActions } from "../../stores/orders/orderActions.js";
import { createOrderSearch } from "../../stores/orders/orderSearch.js";

/** What staff see of the orders and do to them. */
export function wireOrders({ ordersApi, write, dismissWrite, lists, orders, tenant, serverClock }) {
	const board = createBoardStore();
	return {
		orderActions: createOrderActions({
			api: ordersApi,
			write,
			dismissWrite,
			orders,
			tenant,
			serverClock,
			onMove: board.noteMove,
		}),
		board,
		orderSearch: createOrderSearch({ api: ordersApi, lists }),
	};
}
