import { isHeld } from "@passbell/domain/orders/status.js";

/** A tap on a notification highlights its order, or opens the list that it is about. */
export function followNotificationTaps({ notifications, current }) {
	function open({ orderId, noticeKind, isBooking }) {
		const { workspace } = current.getState();
		if (orderId && workspace) showOrder(orderId, workspace);
		if (noticeKind === "unprinted") workspace?.printing.troubles.openList();
		if (isBooking) workspace?.unseenBookings.openList();
	}

	current.subscribe(({ isStarted }, before) => {
		// Any earlier, the tap that launched the app would find no board.
		if (isStarted && !before.isStarted) notifications.onTap(open);
	});
}

/** A held order has no card, so its detail opens instead. */
function showOrder(orderId, { board, orders }) {
	const order = orders.getState().byId.get(orderId);
	board.highlight(orderId);
	if (order && isHeld(order)) board.openOrder(orderId);
}
