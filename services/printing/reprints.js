import { isSettled, newJob } from "@passbell/domain/printing/jobs.js";
import { printoutReplacedBy } from "@passbell/domain/printing/progress.js";

/** Staff's own requests to print. A reprint takes the place of the printout that it makes up for. */
export function createReprints({ device, setup, jobs, orders, serverClock }) {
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
			const tablet = { ...setup.getState(), ...jobs.getState() };
			const replaced = printoutReplacedBy(printerId, order, tablet, serverClock.now());
			queue(orders.hold(order), printerId, replaced);
			// A ticket that is being retried may now come out after this copy.
			const isRetried = (job) => job.orderId === order.id && job.lastError !== null;
			jobs.revise((job) => (isRetried(job) ? { ...job, mayHavePrinted: true } : job));
		},

		/** @param troubles from `troublesIn` */
		async reprintTroubles(troubles, printerId) {
			for (const trouble of troubles) queue(await orders.load(trouble.orderId), printerId, trouble);
		},
	};
}
