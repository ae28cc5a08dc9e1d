import { startOfMinute } from "@passbell/domain/time.js";
import { matchQuery, QueriesObserver } from "@tanstack/query-core";
import * as v from "valibot";

// By default a refetch cancels the one under way, and on a slow link none would ever finish.
const JOINING = { cancelRefetch: false };

const isInvalidated = (query) => query.state.isInvalidated;

/**
 * @typedef {object} List Something on the server. A screen reads it with `useList`.
 * @property {string[]} key
 * @property {object} query its TanStack Query options
 * @property {() => any} read its data; undefined until the first copy arrives
 * @property {(saved: any) => void} restore takes a saved copy, unless the server was quicker
 * @property {(change: Function) => void} show takes this tablet's own write, as `change(data)`
 * @property {(listener: Function) => Function} subscribe tells of new data
 */

/**
 * One workspace's share of the query cache, which its order watch keeps up to date.
 * @param {string} options.scope begins each of its keys, so that no other workspace's list matches
 */
export function createServerLists({ client, scope, watch, cache }) {
	const under = (key) => ({ queryKey: [scope, ...key] });
	const where = (predicate) => ({ ...under([]), predicate });
	const holders = [];
	const held = new QueriesObserver(client, []);
	const unsubscribes = [held.subscribe(() => {})];
	let lastRevisions = {};

	/** The lists that follow something that has moved. Orders come in the order of their changes. */
	function outdatedBy({ orders, isWholeList }, revisions) {
		const before = lastRevisions;
		lastRevisions = {
			...before,
			...revisions,
			orders: orders.at(-1)?.changeNumber ?? before.orders,
		};
		const hasMoved = (name) => lastRevisions[name] !== before[name];
		const isOutdated = ({ meta }) => isWholeList || meta?.follows?.some(hasMoved);
		return client.getQueryCache().findAll(where(isOutdated));
	}

	/** A fetch under way may be older than the change, so a burst of changes costs one more after it. */
	async function refresh({ queryKey }) {
		await client.refetchQueries({ queryKey, exact: true, fetchStatus: "fetching" }, JOINING);
		await client.invalidateQueries({ queryKey, exact: true }, JOINING);
	}

	watch.on("pushed", (change) => outdatedBy(change).forEach(refresh));
	watch.on("update", (update) => {
		const minute = startOfMinute(Date.parse(update.serverTime));
		const outdated = outdatedBy(update, { ...update.revisions, minute });

		held.setQueries(holders.flatMap((wanted) => wanted()));
		client.removeQueries(where((query) => query.getObserversCount() === 0));
		// These failed last time, or were not enabled then.
		client.refetchQueries(where(isInvalidated), JOINING);
		outdated.forEach(refresh);
	});

	/**
	 * A list that is fetched while a screen shows it.
	 * @param {string[]} [options.follows] names from the feed's `revisions`, "orders" or "minute"
	 * @returns {List}
	 */
	function define({ key, follows, fetch, ...options }) {
		const { queryKey } = under(key);
		const queryFn = ({ pageParam }) => fetch(pageParam);
		const read = () => client.getQueryData(queryKey);
		return {
			key,
			query: { queryKey, queryFn, meta: { follows }, ...options },
			read,
			show: (change) => show(key, change),
			subscribe: (listener) => onData(key, listener),
			restore(saved) {
				if (saved && read() === undefined) client.setQueryData(queryKey, saved);
			},
		};
	}

	/** Keeps queries up to date with no screen showing them. `wanted()` gives them after each poll. */
	function hold(wanted) {
		holders.push(wanted);
	}

	/** Calls `listener` whenever a list under `key` gets new data. */
	function onData(key, listener) {
		const unsubscribe = client.getQueryCache().subscribe(({ query, action }) => {
			if (action?.type === "success" && matchQuery(under(key), query)) listener();
		});
		unsubscribes.push(unsubscribe);
		return unsubscribe;
	}

	/** Restores an offline copy, and saves it again whenever a list under `key` gets new data. */
	function keepCopy(key, { shape, toSaved, restore }) {
		const subscribe = (save) => onData(key, save);
		cache.keepValue(key.join("/"), { shape, toSaved, restore, subscribe });
	}

	/** Shows this tablet's own write in the lists under `key`. It outdates any fetch under way. */
	function show(key, change) {
		const filters = under(key);
		client.cancelQueries(filters);
		client.setQueriesData(filters, (data) => data && change(data));
		client.invalidateQueries(filters);
	}

	return {
		define,
		refresh,
		hold,
		keepCopy,
		show,
		prefetch: (list) => client.prefetchQuery(list.query),

		/**
		 * The usual list: always up to date, and shown offline.
		 * @param [options.trim] shortens a list that could outgrow the tablet's storage
		 * @param [options.fromSaved] fills in what an earlier release's copy lacks
		 * @returns {List}
		 */
		keep({ key, follows, fetch, shape, trim = (data) => data, fromSaved = (data) => data }) {
			const list = define({ key, follows, fetch });
			hold(() => [list.query]);
			keepCopy(key, {
				shape: v.object({ data: v.nullable(shape) }),
				toSaved: () => ({ data: trim(list.read()) }),
				restore: ({ data }) => list.restore(data && fromSaved(data)),
			});
			return list;
		},

		close() {
			unsubscribes.forEach((unsubscribe) => unsubscribe());
			client.removeQueries(under([]));
		},
	};
}
