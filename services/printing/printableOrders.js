/**
 * The orders that print jobs are for. Most are on the board; one from History or from an earlier
 * day is held here, in memory only, for as long as it has a job.
 *
 * @param onReceived hears of fresh copies, wherever they are held
 */
export function createPrintableOrders({ board, jobs, api, onReceived }) {
	const others = new Map();
	const isOnBoard = (id) => board.getState().byId.has(id);
	const find = (id) => board.getState().byId.get(id) ?? others.get(id);

	/** Returns the copy to work from, which is the board's if it has one. */
	function hold(order) {
		for (const id of others.keys()) {
			if (!jobs.all().some((job) => job.orderId === id)) others.delete(id);
		}
		others.set(order.id, order);
		return find(order.id);
	}

	board.onReceived(onReceived);

	return {
		find,
		hold,
		load: async (id) => find(id) ?? hold(await api.fetchOrder(id)),

		/** Takes the copy in a reply. */
		receive(order) {
			if (isOnBoard(order.id)) board.merge([order]);
			else onReceived([hold(order)]);
		},
	};
}
