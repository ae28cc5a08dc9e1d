import { businessDayAt } from "@passbell/domain/businessDay.js";
import { isWorthKeeping } from "@passbell/domain/orders/board.js";
import { isHeld, isOpen } from "@passbell/domain/orders/status.js";
import { unreadableAfter } from "@passbell/domain/orders/unreadable.js";
import { isUnfinished } from "@passbell/domain/printing/jobs.js";
import isEqual from "fast-deep-equal";
import { createStore } from "zustand/vanilla";
import { createEvents } from "../../services/events.js";
import { lastCopies } from "../../services/lastCopies.js";

/** The status to draw: a move that is still on its way to the server counts already. */
export function shownStatus({ pending }, order) {
	const write = pending.get(order.id);
	return write?.version === order.version ? write.shownStatus : order.status;
}

export function newOrders(state) {
	return state.open.filter((order) => shownStatus(state, order) === "new");
}

/** The open orders that wait in Later. Here too, an Accept that is on its way counts already. */
export function laterOrders(state) {
	return state.open.filter((order) => isShownAsHeld(state, order));
}

/** The other open orders, which have a card in a lane. */
export function ordersInLanes(state) {
	return state.open.filter((order) => !isShownAsHeld(state, order));
}

/**
 * Today's orders and all open ones.
 * - `byId`, `open`: the server's latest word on each order.
 * - `unreadable`: those that this release can't read, which are in neither.
 * - `pending`: by order id, this tablet's write that has no outcome yet.
 * - `source`: "none", then "cache" (open orders only) or "server".
 */
export function createOrdersStore() {
	const store = createStore(() => ({
		...indexed(new Map()),
		unreadable: [],
		pending: new Map(),
		source: "none",
	}));
	const events = createEvents();
	let heldBeforeLoad = null;

	function changePending(change) {
		const pending = new Map(store.getState().pending);
		change(pending);
		store.setState({ pending });
	}

	/** An unreadable order counts only once the feed brings it, as nothing else says how new it is. */
	function merge(orders) {
		const held = store.getState().byId;
		const newer = orders.filter(
			(order) => !order.isUnreadable && isNewer(order, held.get(order.id)),
		);
		if (newer.length === 0) return;
		store.setState(indexed(withNewest(new Map(held), newer)));
		events.emit("received", newer);
	}

	/**
	 * The list wins over all that was held before it was asked for, even with lower change
	 * numbers, as after a restored backup. Only a reply that came in meanwhile can be newer.
	 */
	function finishLoad(orders) {
		const receivedMeanwhile = [...store.getState().byId.values()].filter(
			(order) => order !== heldBeforeLoad.get(order.id),
		);
		const byId = withNewest(new Map(), [...orders, ...receivedMeanwhile]);
		heldBeforeLoad = null;
		store.setState({ ...indexed(byId), source: "server" });
		events.emit("received", [...byId.values()]);
	}

	function keepOnly(shouldKeep) {
		const held = store.getState().byId;
		const kept = [...held].filter(([, order]) => shouldKeep(order));
		if (kept.length < held.size) store.setState(indexed(new Map(kept)));
	}

	/** The last readable copy of such an order is dropped, as it may be wrong in any way by now. */
	function setUnreadable(unreadable) {
		if (isEqual(unreadable, store.getState().unreadable)) return;
		store.setState({ unreadable });
		keepOnly((order) => !unreadable.some(({ id }) => id === order.id));
	}

	function takeUpdate({ orders, isWholeList }) {
		// An order that changed between two pages is in both.
		const latest = lastCopies(orders);
		setUnreadable(unreadableAfter(store.getState().unreadable, latest, { isWholeList }));
		if (isWholeList) finishLoad(latest.filter((order) => !order.isUnreadable));
		else merge(latest);
	}

	return {
		...store,
		merge,
		takeUpdate,

		/** Calls `listener(orders)` with each fresh copy, from a poll or a reply. */
		onReceived: (listener) => events.on("received", listener),

		beginLoad() {
			heldBeforeLoad = store.getState().byId;
		},

		/** Stops an unreadable order from ringing. */
		markSeen(id) {
			const marked = (order) => (order.id === id ? { ...order, isSeen: true } : order);
			setUnreadable(store.getState().unreadable.map(marked));
		},

		/** The orders whose end this tablet has yet to hear of. */
		unfinishedIds: () =>
			[...store.getState().byId.values()].filter(isUnfinished).map(({ id }) => id),

		forgetEarlierDays(now, tenant) {
			const today = businessDayAt(now, tenant);
			keepOnly((order) => isWorthKeeping(order, today.start, now));
		},

		/** @param {{call: string, version: number, shownStatus: string, willHold: boolean}} write */
		beginWrite: (id, write) => changePending((pending) => pending.set(id, write)),
		endWrite: (id) => changePending((pending) => pending.delete(id)),
	};
}

export function indexed(byId) {
	return { byId, open: [...byId.values()].filter(isOpen) };
}

function isShownAsHeld({ pending }, order) {
	const write = pending.get(order.id);
	return isHeld(order) || (write?.version === order.version && write.willHold);
}

function isNewer(order, heldCopy) {
	return !heldCopy || order.changeNumber > heldCopy.changeNumber;
}

function withNewest(byId, orders) {
	for (const order of orders) {
		if (isNewer(order, byId.get(order.id))) byId.set(order.id, order);
	}
	return byId;
}
