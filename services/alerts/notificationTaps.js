/** A tap on a notification about an order highlights that order on the board. */
export function followNotificationTaps({ notifications, current }) {
	function openOrder({ orderId }) {
		if (orderId) current.getState().workspace?.board.highlight(orderId);
	}

	current.subscribe(({ isStarted }, before) => {
		// Any earlier, the tap that launched the app would find no board.
		if (isStarted && !before.isStarted) notifications.onTap(openOrder);
	});
}
