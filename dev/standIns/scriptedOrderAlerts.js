/**
 * An `OrderAlerts` that needs no watch and no device: it emits scripted orders on a timer.
 * @param options.restaurant takes the orders, on the fake API or a real server
 * @param {{after: number, order?: object}[]} options.script `after` counts from `start()`
 * @param {(orderId: string) => void} options.onNewOrder hears each order once it is placed
 */
export function createScriptedOrderAlerts({ clock, restaurant, script, onNewOrder }) {
	let cancels = [];

	async function emit(order) {
		const { id } = await restaurant.placeOrder(order);
		onNewOrder(id);
	}

	return {
		onNewOrder,
		stop: () => cancels.forEach((cancel) => cancel()),

		async start() {
			cancels = script.map(({ after, order }) => clock.after(after, () => emit(order)));
		},
	};
}
