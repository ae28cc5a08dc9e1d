/**
 * An `OrderAlerts` with no server or device behind it: it emits scripted orders on a timer.
 * @param {{after: number, orderId: string}[]} options.script `after` counts from `start()`
 * @param {(orderId: string) => void} options.onNewOrder hears each order
 */
export function createScriptedOrderAlerts({ clock, script, onNewOrder }) {
	let cancels = [];

	function stop() {
		cancels.forEach((cancel) => cancel());
	}

	return {
		onNewOrder,
		stop,

		async start() {
			stop();
			cancels = script.map(({ after, orderId }) => clock.after(after, () => onNewOrder(orderId)));
		},
	};
}
