import { gapBetween, SECOND } from "@passbell/domain/time.js";
import { EventEmitter } from "eventemitter3";

export const POLL_INTERVAL = 3 * SECOND;
const STALLED_AFTER = 1.5 * SECOND;

/**
 * Follows one tenant's order feed. The board, the alerts and the print queue all listen to it.
 *
 * Events:
 * - "loading": the next update will be a whole list.
 * - "update": `{orders, isWholeList, serverTime, tenant, revisions}`, after a poll's last page.
 * - "failure": the error of a poll that failed.
 *
 * @param listen starts the nudges, given `{onNudge, onReconnect}`, and returns their stop function
 * @param unfinishedIds gives the ids of the orders whose end the tablet has yet to hear of
 */
export function createOrderWatch({ api, listen, unfinishedIds, clock }) {
	const events = new EventEmitter();
	// Where the next request reads from; null while stopped. `gathered` holds the orders of the
	// pages so far. The first reply replaces this object, which outdates all others sent from it.
	let position = null;
	let stopAll = [];

	function rewind() {
		position = { cursor: undefined, gathered: [], isWholeList: true };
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

	async function readPage(from) {
		const noteActivity = () => (from.activeAt = clock.now());
		noteActivity();
		const page = await api.fetchFeed(from.cursor, noteActivity);
		const orders = [...from.gathered, ...page.orders];
		const missing = from.isWholeList && !page.hasMore ? await fetchMissingFrom(orders) : [];
		return { ...page, orders: [...orders, ...missing] };
	}

	/** A whole list leaves out yesterday's order that was cancelled while this tablet was away. */
	async function fetchMissingFrom(orders) {
		const listed = new Set(orders.map((order) => order.id));
		const missing = [];
		for (const id of unfinishedIds().filter((heldId) => !listed.has(heldId))) {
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
		const { isWholeList, wantsAnotherPage, wasNudged } = position;
		if (hasMore || wantsAnotherPage) {
			position = { cursor, gathered: update.orders, isWholeList };
			poll();
		} else {
			position = { cursor, gathered: [], isWholeList: false };
			events.emit("update", { ...update, isWholeList });
			if (wasNudged) nudge();
		}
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

	/**
	 * It does not wait for a stalled request, so recovery never takes a whole timeout. It does wait
	 * for a page that is still arriving: on a slow link, two copies would both time out.
	 */
	function tick() {
		const quietFor = gapBetween(position.activeAt, clock.now());
		if (!position.isAsking || quietFor >= STALLED_AFTER) poll();
	}

	function reload() {
		if (!position) return;
		rewind();
		poll();
	}

	function on(event, listener) {
		events.on(event, listener);
		return () => events.off(event, listener);
	}

	return {
		on,

		start() {
			rewind();
			stopAll = [clock.every(POLL_INTERVAL, tick), listen({ onNudge: nudge, onReconnect: reload })];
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

		/**
		 * Holds back the next update until it has every change so far, and resolves once the listeners
		 * have heard it, however long that takes. A page under way may be older, so one more follows.
		 */
		catchUp() {
			if (position) position.wantsAnotherPage = true;
			nudge();
			return new Promise((resolve) => events.once("update", resolve));
		},
	};
}
