import { isSettled, newJob } from "@passbell/domain/printing/jobs.js";
import { layoutOfPrintout } from "@passbell/domain/printing/layouts.js";
import { printoutReplacedBy, troublesAhead } from "@passbell/domain/printing/progress.js";

/** Staff's own requests to print. A reprint takes the place of the printout that it makes up for. */
export function createReprints({ device, facts, jobs, orders, serverClock }) {
	function queue(order, { printerId, layout }, replaced) {
		const ticketId = replaced?.job ? replaced.job.ticketId : replaced?.ticket.id;
		const ticket = order.tickets.find((owed) => owed.id === ticketId && !isSettled(owed));
		const now = serverClock.now();
		const reprint = newJob({
			id: device.newId(),
			order,
			ticket,
			layout,
			printerId,
			now,
			isReprint: true,
		});
		if (!replaced?.job) return jobs.add([reprint]);
		const { id, station, change, mayHavePrinted } = replaced.job;
		jobs.replace(id, { ...reprint, station, change, mayHavePrinted });
	}

	return {
		reprintOrder(order, printerId, layout = "kitchen") {
			const wanted = { printerId, layout };
			queue(orders.hold(order), wanted, printoutReplacedBy(wanted, order, facts.getState()));
		},

		/** @param troubles from `troublesOf` */
		async reprintTroubles(troubles, printerId) {
			const isLeftOut = ({ id }) => !troubles.some((trouble) => trouble.id === id);
			for (const trouble of troubles) {
				const order = await orders.load(trouble.orderId);
				const ahead = troublesAhead(trouble, order, facts.getState()).filter(isLeftOut);
				for (const printout of [...ahead, trouble]) {
					queue(order, { printerId, layout: layoutOfPrintout(printout) }, printout);
				}
			}
		},
	};
}
