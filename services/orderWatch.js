import { gapBetween, SECOND } from "@passbell/domain/time.js";
import pLimit from "p-limit";
import { createEvents } from "./events.js";

export const POLL_INTERVAL = 3 * SECOND;
const STALLED_AFTER = 1.5 * SECOND;
const FETCHES_AT_ONCE = 4;

/**
 * Follows one tenant's order feed. The board, the alerts and the print queue all listen to it.
 *
 * Events:
 * - "loading": the next update will be a whole list.
 * - "asking": the next update will hold every change that the server has made so far.
 * - "update": `{orders, isWholeList, serverTime, tenant, revisions}`, after a poll's last page.
 *   Some of its orders may be UnreadableOrders. A whole list adds `lostIds`: those of
 *   `unfinishedIds` that the server no longer has, as after a restored backup.
 * - "pushed": `{orders}` that came with a nudge. A later update brings them again.
 * - "failure": the error of a poll that failed.
 *
 * @param listen starts the nudges, given `{onNudge, onReconnect}`, and returns their stop function
 * @param unfinishedIds gives the ids of the orders whose end the tablet has yet to hear of
 */
export function createOrderWatch({ api, listen, unfinishedIds, clock }) {
	const events = createEvents();
	let isRunning = false;
	let stopAll = [];

	// Where the next request reads from; undefined for a whole list.
	let cursor;
	// How far nudges have brought the orders. No request reads from here, so polls rely on none.
	let pushedTo;
	// How long the listeners took over the last push, and when they were done.
	let lastPush = { took: 0, endedAt: 0 };
	// The next update, as far as its pages have come.
	let gathered;
	// Several requests may be sent from one cursor. Moving on cancels those still unanswered.
	let cancellation = new AbortController();

	let isAsking = false;
	let lastActiveAt;
	let wasNudged = false;

	function moveTo(nextCursor) {
		cursor = nextCursor;
		cancellation.abort();
		cancellation = new AbortController();
		isAsking = false;
		wasNudged = false;
	}

	function startOver() {
		moveTo(undefined);
		pushedTo = undefined;
		gathered = { orders: [], isWholeList: true };
		events.emit("loading");
	}

	async function poll() {
		const { signal } = cancellation;
		if (!isAsking) events.emit("asking");
		isAsking = true;
		let page;
		try {
			page = await readPage(signal);
		} catch (error) {
			if (!signal.aborted) takeFailure(error);
			return;
		}
		if (!signal.aborted) takePage(page);
	}

	async function readPage(signal) {
		const { orders: earlier, isWholeList } = gathered;
		function noteActivity() {
			if (!signal.aborted) lastActiveAt = clock.now();
		}
		noteActivity();
		const page = await api.fetchFeed(cursor, noteActivity);
		if (!isWholeList || page.hasMore || signal.aborted) return page;

		const { found, lostIds } = await fetchMissingFrom([...earlier, ...page.orders]);
		return { ...page, orders: [...page.orders, ...found], lostIds };
	}

	/** A whole list leaves out yesterday's order that was cancelled while this tablet was away. */
	async function fetchMissingFrom(orders) {
		const listed = new Set(orders.map((order) => order.id));
		const missingIds = unfinishedIds().filter((id) => !listed.has(id));
		const inTurn = pLimit(FETCHES_AT_ONCE);
		const fetched = await Promise.all(missingIds.map((id) => inTurn(fetchUnlessLost, id)));
		const lostIds = missingIds.filter((_id, position) => !fetched[position]);
		return { found: fetched.filter(Boolean), lostIds };
	}

	function fetchUnlessLost(id) {
		return api.fetchEvenIfUnreadable(id).catch((error) => {
			if (error.code !== "not_found") throw error;
		});
	}

	/** @param page the changes that follow `cursor` */
	function takePage({ cursor: nextCursor, hasMore, orders, ...tenantNews }) {
		const update = { ...gathered, orders: [...gathered.orders, ...orders] };
		const wantsMore = hasMore || wasNudged;

		moveTo(nextCursor);
		gathered = hasMore ? update : { orders: [], isWholeList: false };
		if (!hasMore) events.emit("update", { ...tenantNews, ...update });
		if (wantsMore) pollSoon();
	}

	function takeFailure(error) {
		const hadCursor = cursor !== undefined;
		isAsking = false;
		if (hadCursor) startOver();
		if (hadCursor && error.code === "invalid") poll();
		else events.emit("failure", error);
	}

	/**
	 * A change is taken only if it leaves no gap after what the tablet has. Changes that come faster
	 * than the tablet can follow would queue up without end, so a poll brings those together.
	 */
	function takeNudge(change) {
		const now = clock.now();
		const isKeepingUp = gapBetween(lastPush.endedAt, now) >= lastPush.took;
		const isReady = isRunning && !gathered.isWholeList && isKeepingUp;
		if (!change || !isReady || ![cursor, pushedTo].includes(change.since)) return pollSoon();
		pushedTo = change.cursor;
		events.emit("pushed", { orders: change.orders });
		lastPush = { took: clock.now() - now, endedAt: clock.now() };
	}

	/** A burst of nudges costs one more request, sent when the one under way is answered. */
	function pollSoon() {
		if (!isRunning) return;
		if (isAsking) wasNudged = true;
		else poll();
	}

	/**
	 * It does not wait for a stalled request, so recovery never takes a whole timeout. It does wait
	 * for a page that is still arriving: on a slow link, two copies would both time out.
	 */
	function tick() {
		if (!isAsking || gapBetween(lastActiveAt, clock.now()) >= STALLED_AFTER) poll();
	}

	function reload() {
		if (!isRunning) return;
		startOver();
		poll();
	}

	/** Polls now, and drops any reply under way: it may predate a write, or be on a dead connection. */
	function askAgain() {
		moveTo(cursor);
		pollSoon();
	}

	return {
		on: events.on,
		reload,
		askAgain,

		start() {
			isRunning = true;
			reload();
			stopAll = [
				clock.every(POLL_INTERVAL, tick),
				listen({ onNudge: takeNudge, onReconnect: askAgain }),
			];
		},

		stop() {
			isRunning = false;
			cancellation.abort();
			stopAll.forEach((stop) => stop());
		},

		/** Polls now. Resolves to whether the server answered, once the listeners have heard. */
		check() {
			return new Promise((resolve) => {
				const unsubscribes = [
					events.on("update", () => settle(true)),
					events.on("failure", () => settle(false)),
				];
				function settle(wasAnswered) {
					unsubscribes.forEach((unsubscribe) => unsubscribe());
					resolve(wasAnswered);
				}
				pollSoon();
			});
		},
	};
}
