import { NO_FILTERS } from "@passbell/domain/orders/board.js";
import isEqual from "fast-deep-equal";
import { createStore } from "zustand/vanilla";

/**
 * How staff are looking at the board.
 * - `openedIds`: the orders whose detail is open, the topmost last.
 * - `paymentQuestion`: `{orderId, status}` of the move that waits on "Has it been paid?".
 * - `scrolledAwayIds`: the cards of the New lane that are off screen.
 * - `prepMinutesById`: the prep times that staff have set, for Accept to promise.
 * - `lastMove`: `{orderId, status}` of this tablet's last move, for Undo.
 */
export function createBoardStore() {
	const store = createStore(() => ({
		filters: NO_FILTERS,
		highlight: null,
		openedIds: [],
		paymentQuestion: null,
		scrolledAwayIds: [],
		prepMinutesById: {},
		lastMove: null,
	}));
	const openedBesides = (orderId) => store.getState().openedIds.filter((id) => id !== orderId);

	return {
		...store,
		filterBy: (change) => store.setState(({ filters }) => ({ filters: { ...filters, ...change } })),
		clearFilters: () => store.setState({ filters: NO_FILTERS }),

		/** Opens Orders on this order's card. A new object each time, so that a repeat is seen too. */
		highlight: (orderId) => store.setState({ filters: NO_FILTERS, highlight: { orderId } }),
		clearHighlight: () => store.setState({ highlight: null }),

		openOrder: (orderId) => store.setState({ openedIds: [...openedBesides(orderId), orderId] }),
		closeOrder: (orderId) => store.setState({ openedIds: openedBesides(orderId) }),

		askAboutPayment: (orderId, status) => store.setState({ paymentQuestion: { orderId, status } }),
		stopAskingAboutPayment: () => store.setState({ paymentQuestion: null }),

		choosePrepMinutes: (orderId, minutes) =>
			store.setState(({ prepMinutesById }) => ({
				prepMinutesById: { ...prepMinutesById, [orderId]: minutes },
			})),
		noteMove: (orderId, status) => store.setState({ lastMove: { orderId, status } }),

		noteScrolledAway(ids) {
			if (!isEqual(ids, store.getState().scrolledAwayIds)) store.setState({ scrolledAwayIds: ids });
		},
	};
}
