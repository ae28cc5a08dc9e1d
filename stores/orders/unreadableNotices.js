import { isRinging, updateAdvice } from "@passbell/domain/orders/unreadable.js";

/** An unreadable order's card may be out of sight, so it is also a notice while it rings. */
export function unreadableNotices(orders) {
	return {
		subscribe: orders.subscribe,
		getNotices: () =>
			orders
				.getState()
				.unreadable.filter(isRinging)
				.map((order) => ({
					kind: "unreadable",
					id: order.id,
					title: updateAdvice(order),
					detail: "Until then, answer it in the web admin",
				})),
	};
}
