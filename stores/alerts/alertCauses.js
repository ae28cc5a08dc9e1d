import { oldestFirst } from "@passbell/domain/orders/board.js";
import { isRinging } from "@passbell/domain/orders/unreadable.js";
import isEqual from "fast-deep-equal";
import { createStore } from "zustand/vanilla";
import { subscribeToAll } from "../../services/subscribeToAll.js";
import { newOrders } from "../orders/ordersStore.js";

/**
 * All that a workspace has to sound for.
 * @param options.chimeSources see chimes.js
 */
export function createAlertCauses({ watch, orders, later, rewind, notices, chimeSources }) {
	// The cached board may be hours old, so it counts only once the server has had its chance.
	const hasPolled = createStore(() => false);
	watch.on("update", () => hasPolled.setState(true));
	watch.on("failure", () => hasPolled.setState(true));

	function waiting() {
		const state = orders.getState();
		const unanswered = newOrders(state).filter(
			(order) => !rewind.wasAnswered(order) && !later.isQuiet(order),
		);
		return [...state.unreadable.filter(isRinging), ...unanswered.sort(oldestFirst)];
	}

	function read() {
		if (!hasPolled.getState()) return null;
		return {
			waiting: waiting(),
			notices: notices.getState().notices.filter((notice) => notice.sound),
			chimes: chimeSources.flatMap((source) => source.getChimes()),
		};
	}

	return {
		findOrder(orderId) {
			const { byId, unreadable } = orders.getState();
			return byId.get(orderId) ?? unreadable.find(({ id }) => id === orderId);
		},

		read,

		/** Most changes to the board leave the causes as they were, and are not passed on. */
		subscribe(listener) {
			let last = read();
			return subscribeToAll([hasPolled, orders, later, rewind, notices, ...chimeSources], () => {
				const before = last;
				last = read();
				if (!isEqual(last, before)) listener();
			});
		},
	};
}
