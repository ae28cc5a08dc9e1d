/** A tap on a notification highlights its order, or offers Reprint for what has not printed. */
export function followNotificationTaps({ notifications, current }) {
	function open({ orderId, noticeKind }) {
		const { workspace } = current.getState();
		if (orderId) workspace?.board.highlight(orderId);
		if (noticeKind === "unprinted") workspace?.printing.troubles.openList();
	}

	current.subscribe(({ isStarted }, before) => {
		// Any earlier, the tap that launched the app would find no board.
		if (isStarted && !before.isStarted) notifications.onTap(open);
	});
}
