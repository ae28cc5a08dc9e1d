import { changesOf } from "@passbell/domain/changes/record.js";
import { asksAboutPayment } from "@passbell/domain/orders/balance.js";
import { isHeld, isInKitchen, nextStatus } from "@passbell/domain/orders/status.js";
import { SECOND } from "@passbell/domain/time.js";
import { NoReply } from "../../services/api/client.js";
import { withAnExtra } from "./changes.js";
import { isStillOverlooked } from "./overlooking.js";
import { paymentFor } from "./payments.js";

const GLANCE_INTERVAL = SECOND / 10;
const NOTICED_ONE_IN = 25;
const MOST_TAPS_UNDER_WAY = 8;
const CHANGES_AN_ORDER = 3;

// By the order's number, so that the staff at every tablet agree.
const isToBeRejected = (number) => number % 20 === 0;
const isToBeCancelled = (number) => number % 20 === 10;
const isStartedEarly = (number) => number % 7 === 1;
// As a tablet does that knows nothing of Later.
const isMovedWhileHeld = (number) => number % 7 === 2;
const isToBeChanged = (number) => number % 8 === 2;
const isLeftUnpaid = (number) => number % 11 === 5;
const isLeftFailed = (number) => number % 5 === 1;

/** What the board shows as failed, with its Reprint prompt. */
export function failedPrintouts({ printing }) {
	return printing.troubles.getState().troubles.filter(({ progress }) => progress === "failed");
}

/**
 * Works one tablet's board, with no regard for the other tablets. Returns a function that stops it.
 * @param method how this till takes and returns money
 * @param onPaid hears of each payment or refund that the tablet says is done
 * @param onRemoved hears of each lost order whose notice staff are done with
 * @param onTap hears how each tap ended
 */
export function startStaff({ workspace, clock, chance, method, onPaid, onRemoved, onTap }) {
	const { orders, orderActions, printing, tenant, connectivity } = workspace;
	const { unseenChanges, cancellations, rewind } = workspace;
	const noticed = (things) => things.filter(() => chance.oneIn(NOTICED_ONE_IN));

	function tap(order) {
		const { status, number } = order;
		if (order.refundDue) return settle(order, orderActions.markRefunded);
		if (awaitsChange(order)) return orderActions.change(order, withAnExtra(order));
		if (status === "new" && isToBeRejected(number)) return orderActions.reject(order, "Too busy");
		if (status !== "new" && isToBeCancelled(number)) return orderActions.cancel(order, "Sold out");
		if (isHeld(order) && isStartedEarly(number)) return orderActions.start(order);
		const next = nextStatus(order, tenant.getState().tenant.workflow);
		const isToBePaid = asksAboutPayment(order, next) && !isLeftUnpaid(number);
		if (isToBePaid) return settle(order, orderActions.markPaid);
		return orderActions.move(order, { status: next });
	}

	async function settle(order, mark) {
		await mark(order, method);
		onPaid(paymentFor(order, method));
	}

	function reprintSomeFailures() {
		const wanted = failedPrintouts(workspace).filter((failed) => !isLeftFailed(failed.orderNumber));
		if (wanted.length === 0) return;
		const chosen = chance.some(wanted, MOST_TAPS_UNDER_WAY);
		const printer = chance.oneOf(printing.setup.getState().printers);
		outcomeOf(printing.reprintTroubles(chosen, printer.id)).then(onTap);
	}

	function answerSomeNotices() {
		noticed(unseenChanges.getNotices()).forEach(unseenChanges.acknowledge);
		for (const { id } of noticed(cancellations.getNotices())) cancellations.acknowledge(id);
		// These wait for a minute or so, which takes many of them through a crash.
		for (const { id } of noticed(noticed(rewind.getState().lost))) {
			onRemoved(id);
			rewind.forget(id);
		}
	}

	return clock.every(GLANCE_INTERVAL, () => {
		// The app disables its buttons while offline.
		if (connectivity.getState().isOffline) return;
		const { byId, open, pending } = orders.getState();
		const toRefund = [...byId.values()].filter((order) => order.refundDue);
		const waiting = [...open, ...toRefund]
			.filter((order) => !pending.has(order.id) && !isStillOverlooked(order, clock.now()))
			.filter((order) => !awaitsPaper(order) && !awaitsTimer(order));
		const tapped = noticed(waiting).slice(0, MOST_TAPS_UNDER_WAY - pending.size);
		for (const order of tapped) outcomeOf(tap(order)).then(onTap);
		answerSomeNotices();
		if (chance.oneIn(NOTICED_ONE_IN)) reprintSomeFailures();
	});
}

/** Staff wait for no paper first, so a change can meet a ticket or a slip in any state. */
function awaitsChange(order) {
	const { status, number } = order;
	return (
		status === "accepted" && isToBeChanged(number) && changesOf(order).length < CHANGES_AN_ORDER
	);
}

/** Cooks work from paper. Completing the order would withdraw a lost ticket, and so hide it. */
function awaitsPaper(order) {
	const isToBeCooked = isInKitchen(order) && !isToBeCancelled(order.number) && !awaitsChange(order);
	return isToBeCooked && order.tickets.some((ticket) => ticket.state !== "printed");
}

function awaitsTimer(order) {
	const reasonsToTap = [isToBeCancelled, isStartedEarly, isMovedWhileHeld];
	return isHeld(order) && !reasonsToTap.some((applies) => applies(order.number));
}

async function outcomeOf(tap) {
	try {
		await tap;
		return "done";
	} catch (error) {
		if (error instanceof NoReply || error.code === "withdrawn") return "told to try again";
		if (error.code === "stale_version") return "updated elsewhere";
		if (error.code === "not_found") return "on a lost order";
		throw error;
	}
}
