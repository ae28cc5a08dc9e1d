import { createStore } from "zustand/vanilla";

const EMPTY = { query: "", orders: [], next: null, isLoading: true, error: null };

/** The finished orders that match a search, a page at a time. */
export function createHistoryStore(api) {
	const store = createStore(() => EMPTY);
	let latestTurn = 0;

	async function loadPage() {
		const turn = ++latestTurn;
		const { query, orders, next } = store.getState();
		store.setState({ isLoading: true, error: null });
		const outcome = await api.searchHistory({ q: query, before: next }).then(
			(page) => ({ orders: [...orders, ...page.orders], next: page.next }),
			(error) => ({ error }),
		);
		if (turn === latestTurn) store.setState({ ...outcome, isLoading: false });
	}

	return {
		...store,
		retry: loadPage,

		async search(query) {
			store.setState({ ...EMPTY, query });
			await loadPage();
		},

		async loadMore() {
			const { next, isLoading, error } = store.getState();
			if (next && !isLoading && !error) await loadPage();
		},

		clear() {
			latestTurn += 1;
			store.setState(EMPTY);
		},
	};
}
