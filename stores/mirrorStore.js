import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import { coalesced } from "../services/coalesced.js";

/** How a mirror is cached, given the shape of its data. */
export function mirrorCache(dataShape) {
	return { shape: v.object({ data: v.nullable(dataShape) }), toSaved: ({ data }) => ({ data }) };
}

/**
 * The tablet's copy of something on the server, fetched again when its revision in the feed moves.
 * `data` is null until the first copy arrives; `error` is why the last fetch failed.
 *
 * @param {"drafts" | "reservations" | "settings"} options.revision
 */
export function createMirrorStore({ watch, revision, fetch }) {
	const store = createStore(() => ({ data: null, error: null }));
	let fetchedRevision;
	let fetchesStarted = 0;
	let newestSettled = 0;

	/** Never rejects: a failure is kept as `error`, and tried again after the next poll. */
	async function refresh() {
		const turn = ++fetchesStarted;
		const outcome = await fetch().then(
			(data) => ({ data, error: null }),
			(error) => ({ error }),
		);
		if (turn < newestSettled) return;
		newestSettled = turn;
		store.setState(outcome);
	}

	const refreshInTurn = coalesced(refresh);
	watch.on("update", ({ revisions, isWholeList }) => {
		if (!isWholeList && !store.getState().error && revisions[revision] === fetchedRevision) return;
		fetchedRevision = revisions[revision];
		refreshInTurn();
	});

	return {
		...store,
		refresh,

		/** Shows the result of this tablet's own write, which outdates any fetch still under way. */
		receive(data) {
			newestSettled = ++fetchesStarted;
			store.setState({ data });
			refresh();
		},
	};
}
