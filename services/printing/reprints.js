import { isSettled, newJob } from "@passbell/domain/printing/jobs.js";
import { printoutReplacedBy } from "@passbell/domain/printing/progress.js";

/** Staff's own requests to print. A reprint takes the place of the printout that it makes up for. */
export function createReprints({ device, jobs, orders, serverClock, setup }) {
	function queue(order, printerId, replaced) {
		const ticketId = replaced?.job ? replaced.job.ticketId : replaced?.ticket.id;
		const ticket = order.tickets.find((owed) => owed.id === ticketId && !isSettled(owed));
		const now = serverClock.now();
		const marks = { isReprint: true, mayHavePrinted: replaced?.job?.mayHavePrinted ?? false };
		const reprint = newJob({ id: device.newId(), order, ticket, printerId, now, ...marks });
		jobs.replace(replaced?.job?.id, reprint);
	}

	return {
		reprintOrder(order, printerId) {
			const view = { ...setup.getState(), jobs: jobs.all(), now: serverClock.now() };
			queue(orders.hold(order), printerId, printoutReplacedBy(printerId, order, view));
		},

		/** @param troubles from `troublesIn` */
		async reprintTroubles(troubles, printerId) {
			for (const trouble of troubles) queue(await orders.load(trouble.orderId), printerId, trouble);
		},
	};
}
