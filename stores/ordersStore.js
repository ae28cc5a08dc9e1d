import { isWorthKeeping } from "@passbell/domain/orders/board.js";
import { isOpen } from "@passbell/domain/orders/status.js";
import { isUnfinished } from "@passbell/domain/printing/jobs.js";
import { todayBounds } from "@passbell/domain/time.js";
import { EventEmitter } from "eventemitter3";
import { createStore } from "zustand/vanilla";

/** The status to draw: a move that is still on its way to the server counts already. */
export function shownStatus({ pending }, order) {
	const write = pending.get(order.id);
	return write?.version === order.version ? write.shownStatus : order.status;
}

export function newOrders(state) {
	return state.open.filter((order) => shownStatus(state, order) === "new");
}

/**
 * Today's orders and all open ones.
 * - `byId`, `open`: the server's latest word on each order.
 * - `pending`: by order id, this tablet's write that has no outcome yet.
 * - `source`: "none", then "cache" (open orders only) or "server".
 */
export function createOrdersStore() {
	const store = createStore(() => ({ ...indexed(new Map()), pending: new Map(), source: "none" }));
	const events = new EventEmitter();
	let heldBeforeLoad = null;

	function changePending(change) {
		const pending = new Map(store.getState().pending);
		change(pending);
		store.setState({ pending });
	}

	function merge(orders) {
		const held = store.getState().byId;
		const newer = orders.filter((order) => isNewer(order, held.get(order.id)));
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

	return {
		...store,
		merge,

		/** Calls `listener(orders)` with each fresh copy, from a poll or a reply. */
		onReceived(listener) {
			events.on("received", listener);
			return () => events.off("received", listener);
		},

		beginLoad() {
			heldBeforeLoad = store.getState().byId;
		},

		takeUpdate: ({ orders, isWholeList }) => (isWholeList ? finishLoad(orders) : merge(orders)),

		/** The orders whose end this tablet has yet to hear of. */
		unfinishedIds: () =>
			[...store.getState().byId.values()].filter(isUnfinished).map(({ id }) => id),

		forgetEarlierDays(now, { timezone }) {
			const today = todayBounds(now, timezone);
			const held = store.getState().byId;
			const kept = [...held].filter(([, order]) => isWorthKeeping(order, today.start, now));
			if (kept.length < held.size) store.setState(indexed(new Map(kept)));
		},

		/** @param {{call: string, version: number, shownStatus: string}} write */
		beginWrite: (id, write) => changePending((pending) => pending.set(id, write)),
		endWrite: (id) => changePending((pending) => pending.delete(id)),
	};
}

export function indexed(byId) {
	return { byId, open: [...byId.values()].filter(isOpen) };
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
