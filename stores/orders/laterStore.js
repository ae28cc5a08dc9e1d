import { quietOrders } from "@passbell/domain/orders/later.js";
import { isHeld } from "@passbell/domain/orders/status.js";
import isEqual from "fast-deep-equal";
import { createStore } from "zustand/vanilla";
import { subscribeToAll } from "../../services/subscribeToAll.js";

/**
 * What the time of day means for the orders for later.
 * - `quietIds`: those that make no sound, because the restaurant is closed.
 * - `overdue`: `{id, number}` of those whose release this tablet has missed by being offline.
 */
export function createLaterStore({ orders, hours, tenant, serverClock, connectivity }) {
	const store = createStore(() => ({ quietIds: [], overdue: [] }));
	const acknowledgedIds = new Set();

	function update() {
		const { open } = orders.getState();
		const now = serverClock.now();
		const restaurant = { tenant: tenant.getState().tenant, hours: hours.read() };
		// Until the hours are known, every order rings.
		const quiet = restaurant.hours ? quietOrders(open, restaurant, now) : [];
		const isOverdue = (order) =>
			isHeld(order) && Date.parse(order.heldUntil) <= now && !acknowledgedIds.has(order.id);
		const overdue = connectivity.getState().isOffline ? open.filter(isOverdue) : [];

		const next = {
			quietIds: quiet.map(({ id }) => id),
			overdue: overdue.map(({ id, number }) => ({ id, number })),
		};
		if (!isEqual(next, store.getState())) store.setState(next);
	}

	subscribeToAll([orders, hours, tenant, serverClock, connectivity], update);

	return {
		...store,
		isQuiet: ({ id }) => store.getState().quietIds.includes(id),

		getNotices: () =>
			store.getState().overdue.map(({ id, number }) => ({
				kind: "timeToStart",
				id,
				title: `Time to start order #${number}`,
				detail: "While offline, this tablet can’t tell whether it has printed",
				sound: "warning",
			})),

		acknowledge(orderId) {
			acknowledgedIds.add(orderId);
			update();
		},
	};
}
