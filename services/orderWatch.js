import { SECOND } from "@passbell/domain/time.js";
import { EventEmitter } from "eventemitter3";

export const POLL_INTERVAL = 3 * SECOND;

/**
 * Follows one tenant's order feed. The board, the alerts and the print queue all listen to it.
 *
 * Events:
 * - "loading": the next update will be a whole list.
 * - "update": `{orders, isWholeList, serverTime, tenant, revisions}`, after every good poll.
 * - "lastPage": the update just heard left nothing more to fetch.
 * - "failure": the error of a poll that failed.
 *
 * @param listen starts the nudges, given `{onNudge, onReconnect}`, and returns their stop function
 * @param openOrderIds gives the ids of the orders that the tablet believes to be open
 */
export function createOrderWatch({ api, listen, openOrderIds, clock }) {
	const events = new EventEmitter();
	// Where the next request reads from; null while stopped. `loaded` holds the pages of a whole
	// list so far. The first reply replaces this object, which outdates all others sent from it.
	let position = null;
	let stopAll = [];

	function rewind() {
		position = { cursor: undefined, loaded: [] };
		events.emit("loading");
	}

	async function poll() {
		const from = position;
		from.isAsking = true;
		let page;
		try {
			page = await readPage(from);
		} catch (error) {
			if (from === position) handleFailure(error);
			return;
		}
		if (from === position) handlePage(page);
	}

	async function readPage({ cursor, loaded }) {
		const page = await api.fetchFeed(cursor);
		if (!loaded) return page;
		const orders = [...loaded, ...page.orders];
		const missing = page.hasMore ? [] : await fetchMissingFrom(orders);
		return { ...page, orders: [...orders, ...missing] };
	}

	/** A whole list leaves out yesterday's order that was cancelled while this tablet was away. */
	async function fetchMissingFrom(orders) {
		const listed = new Set(orders.map((order) => order.id));
		const missing = [];
		for (const id of openOrderIds().filter((openId) => !listed.has(openId))) {
			try {
				missing.push(await api.fetchOrder(id));
			} catch (error) {
				// A restored backup no longer has it, so it leaves the board.
				if (error.code !== "not_found") throw error;
			}
		}
		return missing;
	}

	function handlePage({ cursor, hasMore, ...update }) {
		const { loaded, wasNudged } = position;
		if (loaded && hasMore) {
			position = { cursor, loaded: update.orders, wasNudged };
		} else {
			position = { cursor };
			events.emit("update", { ...update, isWholeList: Boolean(loaded) });
		}
		if (!hasMore) events.emit("lastPage");
		if (hasMore || wasNudged) nudge();
	}

	function handleFailure(error) {
		const hadCursor = position.cursor !== undefined;
		position.isAsking = false;
		if (hadCursor) rewind();
		if (hadCursor && error.code === "invalid") poll();
		else events.emit("failure", error);
	}

	/** A burst of nudges costs one more request, sent when the one under way is answered. */
	function nudge() {
		if (!position) return;
		if (position.isAsking) position.wasNudged = true;
		else poll();
	}

	function reload() {
		if (!position) return;
		rewind();
		poll();
	}

	function endOfFeed() {
		return new Promise((resolve) => events.once("lastPage", resolve));
	}

	function on(event, listener) {
		events.on(event, listener);
		return () => events.off(event, listener);
	}

	return {
		on,

		start() {
			rewind();
			// The timer does not wait for a stalled request, so recovery never takes a whole timeout.
			stopAll = [clock.every(POLL_INTERVAL, poll), listen({ onNudge: nudge, onReconnect: reload })];
			poll();
		},

		stop() {
			position = null;
			stopAll.forEach((stop) => stop());
		},

		/** Polls now. Resolves to whether the server answered, once the listeners have heard. */
		check() {
			return new Promise((resolve) => {
				const unsubscribes = [on("update", () => settle(true)), on("failure", () => settle(false))];
				function settle(wasAnswered) {
					unsubscribes.forEach((unsubscribe) => unsubscribe());
					resolve(wasAnswered);
				}
				nudge();
			});
		},

		/** Resolves once the listeners have heard of every change so far, however long that takes. */
		async catchUp() {
			nudge();
			await endOfFeed();
			// That page may have been asked for before this call.
			nudge();
			await endOfFeed();
		},

		/** Resolves once a whole list asked for from now on has arrived, however long that takes. */
		loadAfresh() {
			reload();
			return endOfFeed();
		},
	};
}
