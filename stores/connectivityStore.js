import { startOfMinute } from "@passbell/domain/time.js";
import * as v from "valibot";
import { createStore } from "zustand/vanilla";

export const CONNECTIVITY_CACHE = {
	shape: v.object({ lastUpdateAt: v.nullable(v.number()) }),
	toSaved: ({ lastUpdateAt }) => ({ lastUpdateAt }),
};

/** Whether the server is in reach, and the minute (on its clock) when it last answered. */
export function createConnectivityStore({ watch }) {
	const store = createStore(() => ({ isOffline: false, lastUpdateAt: null }));

	watch.on("failure", () => store.setState({ isOffline: true }));
	watch.on("update", ({ serverTime }) => {
		// Only the minute is shown, and anything finer would rewrite the cache on every poll.
		const lastUpdateAt = startOfMinute(Date.parse(serverTime));
		store.setState({ isOffline: false, lastUpdateAt });
	});

	return store;
}
