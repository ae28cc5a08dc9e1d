import { NO_FILTERS } from "@passbell/domain/orders/board.js";
import { createStore } from "zustand/vanilla";

/** How staff are looking at the board. */
export function createBoardStore() {
	const store = createStore(() => ({ filters: NO_FILTERS, highlight: null }));

	return {
		...store,
		filterBy: (change) => store.setState(({ filters }) => ({ filters: { ...filters, ...change } })),
		clearFilters: () => store.setState({ filters: NO_FILTERS }),

		/** Opens Orders on this order's card. A new object each time, so that a repeat is seen too. */
		highlight: (orderId) => store.setState({ filters: NO_FILTERS, highlight: { orderId } }),
		clearHighlight: () => store.setState({ highlight: null }),
	};
}
