import { startOfMinute } from "@passbell/domain/time.js";
import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import { salesShape } from "../services/api/salesApi.js";
import { coalesced } from "../services/coalesced.js";

export const SALES_CACHE = {
	shape: v.object({ summary: v.nullable(salesShape), updatedAt: v.nullable(v.number()) }),
	toSaved: ({ summary, updatedAt }) => ({ summary, updatedAt }),
};

/** The sales of one range. The server sums them on request, so they are fetched only if followed. */
export function createSalesStore({ watch, serverClock, appState, fetch }) {
	const store = createStore(() => ({ summary: null, updatedAt: null, error: null }));
	let askedAt = null;
	let isOutdated = false;

	const refresh = coalesced(load);

	async function load() {
		isOutdated = false;
		askedAt = serverClock.now();
		const outcome = await fetch().then(
			(summary) => ({ summary, updatedAt: askedAt, error: null }),
			(error) => ({ error }),
		);
		store.setState(outcome);
	}

	function refreshIfDue({ orders }) {
		// Midnight changes the figures without changing any order.
		const isNewMinute = startOfMinute(serverClock.now()) !== startOfMinute(askedAt);
		if (orders.length > 0 || store.getState().error || isNewMinute) isOutdated = true;
		if (isOutdated && appState.currentState !== "background") refresh();
	}

	return {
		...store,
		refresh,

		/** Fetches now, and keeps up with the orders until the returned function is called. */
		follow() {
			refresh();
			return watch.on("update", refreshIfDue);
		},
	};
}
