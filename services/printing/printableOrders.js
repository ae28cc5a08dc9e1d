import { owesPaper } from "@passbell/domain/printing/jobs.js";
import { createEvents } from "../events.js";

/**
 * The orders that print jobs are for. Most are on the board; one from Search or from an earlier
 * day is held here, in memory only, for as long as it has a job.
 */
export function createPrintableOrders({ heldOrders, jobs, api }) {
	const events = createEvents();
	const others = new Map();
	// Kept as orders come in, so that nothing has to look through the whole day after each poll.
	const idsOwingPaper = new Set();
	const isOnBoard = (id) => heldOrders.getState().byId.has(id);
	const find = (id) => heldOrders.getState().byId.get(id) ?? others.get(id);

	/** Returns the copy to work from, which is the board's if it has one. */
	function hold(order) {
		for (const id of others.keys()) {
			if (!jobs.all().some((job) => job.orderId === id)) others.delete(id);
		}
		others.set(order.id, order);
		return find(order.id);
	}

	function noteReceived(orders) {
		for (const order of orders) {
			if (owesPaper(order)) idsOwingPaper.add(order.id);
			else idsOwingPaper.delete(order.id);
		}
		events.emit("received", orders);
	}

	heldOrders.onReceived(noteReceived);

	return {
		find,
		hold,
		load: async (id) => find(id) ?? hold(await api.fetchOrder(id)),

		/** False until the server has answered: what the cache says of a ticket may be hours old. */
		areCurrent: () => heldOrders.getState().source === "server",

		/** Calls `listener(orders)` with fresh copies, wherever they are held. */
		onReceived: (listener) => events.on("received", listener),

		/** Those that have an unsettled ticket or a job. */
		awaitingPaper() {
			for (const id of idsOwingPaper) {
				if (!find(id)) idsOwingPaper.delete(id);
			}
			const ids = new Set([...idsOwingPaper, ...jobs.all().map((job) => job.orderId)]);
			return [...ids].map(find).filter(Boolean);
		},

		/** Takes the copy in a reply. */
		receive(order) {
			if (isOnBoard(order.id)) heldOrders.merge([order]);
			else noteReceived([hold(order)]);
		},
	};
}
