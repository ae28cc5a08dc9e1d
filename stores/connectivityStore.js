import { startOfMinute } from "@passbell/domain/time.js";
import * as v from "valibot";
import { createStore } from "zustand/vanilla";

export const CONNECTIVITY_CACHE = {
	shape: v.object({ lastUpdateAt: v.nullable(v.number()) }),
	toSaved: ({ lastUpdateAt }) => ({ lastUpdateAt }),
};

/**
 * Whether the server is in reach, the minute (on its clock) when it last answered, and whether any
 * tablet was watching the restaurant then.
 */
export function createConnectivityStore({ watch }) {
	const store = createStore(() => ({ isOffline: false, lastUpdateAt: null, isWatched: true }));

	watch.on("failure", () => store.setState({ isOffline: true }));
	watch.on("update", ({ serverTime, isWatched }) => {
		// Only the minute is shown, and anything finer would rewrite the cache on every poll.
		const lastUpdateAt = startOfMinute(Date.parse(serverTime));
		store.setState({ isOffline: false, lastUpdateAt, isWatched });
	});

	return store;
}
