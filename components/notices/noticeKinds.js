import { PRINT_DELAY_KINDS, PRINT_FAILURE_KINDS } from "../printers/index.js";
import { LostOrderDialog, RewindDialog } from "../rewind/index.js";

const DISMISS_WRITE = {
	label: "Dismiss",
	run: ({ writeNotices }, { id }) => writeNotices.dismiss(id),
};

/**
 * Every kind of notice, the worst first. A button has a `label` and one of:
 * - `run(workspace, notice)`, with `needsServer` if it is of no use offline;
 * - `opens`, a dialog that takes `notice` and `onClose`.
 *
 * With `isFor(notice)`, only some notices of the kind have it.
 */
export const NOTICE_KINDS = {
	rewind: { tone: "danger", icon: "warning", buttons: [{ label: "Review", opens: RewindDialog }] },
	unreadable: {
		tone: "danger",
		icon: "download",
		buttons: [{ label: "Silence", run: ({ orders }, { id }) => orders.markSeen(id) }],
	},
	cancelled: {
		tone: "danger",
		icon: "close-circle",
		buttons: [
			{ label: "Got it", run: ({ cancellations }, { id }) => cancellations.acknowledge(id) },
		],
	},
	changed: {
		tone: "brand",
		icon: "create",
		buttons: [
			{ label: "Open", run: ({ board }, { orderId }) => board.openOrder(orderId) },
			{ label: "Got it", run: ({ unseenChanges }, notice) => unseenChanges.acknowledge(notice) },
		],
	},
	...PRINT_FAILURE_KINDS,
	timeToStart: {
		tone: "danger",
		icon: "alarm",
		buttons: [
			{ label: "Open", run: ({ board }, { id }) => board.openOrder(id) },
			{ label: "Got it", run: ({ later }, { id }) => later.acknowledge(id) },
		],
	},
	notDone: {
		tone: "danger",
		icon: "alert-circle",
		buttons: [
			{
				label: "Try again",
				needsServer: true,
				isFor: (notice) => notice.canRetry,
				run: ({ writeNotices }, { id }) => writeNotices.retry(id),
			},
			DISMISS_WRITE,
		],
	},
	notConfirmed: {
		tone: "brand",
		icon: "hourglass",
		buttons: [{ ...DISMISS_WRITE, isFor: (notice) => notice.canDismiss }],
	},
	missed: {
		tone: "danger",
		icon: "alarm",
		buttons: [{ label: "Got it", run: ({ missedOrders }) => missedOrders.acknowledge() }],
	},
	...PRINT_DELAY_KINDS,
	// It stays for as long as the order is being cooked, and must not hide newer trouble meanwhile.
	lostOrder: {
		tone: "danger",
		icon: "warning",
		buttons: [{ label: "Open", opens: LostOrderDialog }],
	},
	done: { tone: "success", icon: "checkmark-circle", buttons: [DISMISS_WRITE] },
};

const RANKED = Object.keys(NOTICE_KINDS);

export function worstFirst(notices) {
	return RANKED.flatMap((kind) => notices.filter((notice) => notice.kind === kind));
}

export function keyOf({ kind, id }) {
	return `${kind} ${id}`;
}
