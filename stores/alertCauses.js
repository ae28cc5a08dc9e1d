import { oldestFirst } from "@passbell/domain/orders/board.js";
import { createStore } from "zustand/vanilla";
import { subscribeToAll } from "../services/subscribeToAll.js";
import { newOrders } from "./ordersStore.js";

/**
 * All that a workspace has to sound for.
 * @param options.chimeSources see chimes.js
 */
export function createAlertCauses({ watch, orders, notices, chimeSources }) {
	// The cached board may be hours old, so it counts only once the server has had its chance.
	const hasPolled = createStore(() => false);
	watch.on("update", () => hasPolled.setState(true));
	watch.on("failure", () => hasPolled.setState(true));

	return {
		findOrder: (id) => orders.getState().byId.get(id),

		read() {
			if (!hasPolled.getState()) return null;
			return {
				waiting: newOrders(orders.getState()).sort(oldestFirst),
				notices: notices.getState().notices.filter((notice) => notice.sound),
				chimes: chimeSources.flatMap((source) => source.getChimes()),
			};
		},

		subscribe: (listener) =>
			subscribeToAll([hasPolled, orders, notices, ...chimeSources], listener),
	};
}
