import { oldestFirst } from "@passbell/domain/orders/board.js";
import { AUTO_ACCEPT } from "@passbell/domain/orders/placing.js";
import { createStore } from "zustand/vanilla";
import { newOrders } from "./ordersStore.js";

/** The workspace as the order alerts see it. A change in one of `settings` also wakes them. */
export function createAlertDesk({ watch, orders, cancellations, printing }, settings) {
	// The cached board may be hours old, so it counts only once the server has had its chance.
	const hasPolled = createStore(() => false);
	watch.on("update", () => hasPolled.setState(true));
	watch.on("failure", () => hasPolled.setState(true));

	return {
		findOrder: (id) => orders.getState().byId.get(id),

		needingAttention() {
			if (!hasPolled.getState()) return null;
			return {
				waiting: newOrders(orders.getState()).sort(oldestFirst),
				autoAccepted: orders.getState().open.filter(isUntouchedSinceAutoAccept).sort(oldestFirst),
				cancelled: cancellations.getState().notices,
				unprinted: printing.jobs.all().filter((job) => job.state === "failed"),
			};
		},

		subscribe(listener) {
			const stores = [hasPolled, orders, cancellations, printing.jobs, ...settings];
			const unsubscribes = stores.map((store) => store.subscribe(listener));
			return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
		},
	};
}

function isUntouchedSinceAutoAccept(order) {
	return order.timeline.at(-1)?.who === AUTO_ACCEPT;
}
