import { slipsAhead } from "@passbell/domain/changes/slips.js";
import { papersOf } from "@passbell/domain/orders/papers.js";
import { isFreeFor, wasClaimedElsewhere } from "@passbell/domain/orders/tickets.js";
import { newJob, PRINTABLE_KINDS, reviewed } from "@passbell/domain/printing/jobs.js";
import { printersFor } from "@passbell/domain/printing/mappings.js";

// Further tickets stay due on the server. Renewing a claim for each would leave no time to print.
const MAX_JOBS_PER_PRINTER = 50;

/** Queues a job for each due ticket that this tablet serves, and drops those no longer wanted. */
export function createTicketIntake({
	device,
	isWatching,
	records,
	setup,
	memory,
	jobs,
	orders,
	serverClock,
}) {
	let isStopped = false;

	/** Jobs are queued before the claim is sent, so that a lost reply can't lose the ticket. */
	function takeIn(received) {
		const { isRestored, deviceId } = records.getState();
		if (!isRestored || !orders.areCurrent() || isStopped) return;
		const now = serverClock.now();
		jobs.revise((job) => reviewed(job, orders.find(job.orderId), now));
		markJobsClaimedElsewhere(received, deviceId);
		if (isWatching) jobs.add(jobsFor(received, deviceId, now));
		memory.learnFrom(received, deviceId);
	}

	/** A server that goes back to older data forgets that claim, and may then grant this tablet's. */
	function markJobsClaimedElsewhere(received, deviceId) {
		const taken = received
			.flatMap(({ tickets }) => tickets)
			.filter((ticket) => wasClaimedElsewhere(ticket, deviceId));
		const takenIds = new Set(taken.map(({ id }) => id));
		const needsMark = (job) => takenIds.has(job.ticketId) && !job.isReprint && !job.mayHavePrinted;
		jobs.revise((job) => (needsMark(job) ? { ...job, mayHavePrinted: true } : job));
	}

	function jobsFor(received, deviceId, now) {
		const { printers, mappings } = setup.getState();
		const inHand = new Set(jobs.all().map((job) => job.ticketId));
		const added = [];
		let withRoom = printersWithRoom(printers, jobs.all());
		for (const { ticket, order } of freeTicketsIn(received, deviceId, now)) {
			const toUse = printersFor(ticket, { printers, mappings }, deviceId);
			if (inHand.has(ticket.id) || !toUse.some((printer) => withRoom.includes(printer))) continue;
			const mayHavePrinted =
				ticket.state !== "due" || memory.wasSent(ticket.id) || wasPrintedAhead(ticket, order);
			for (const { id: printerId } of toUse) {
				added.push(newJob({ id: device.newId(), order, ticket, printerId, now, mayHavePrinted }));
			}
			withRoom = printersWithRoom(printers, [...jobs.all(), ...added]);
		}
		return added;
	}

	/** Staff may have printed an order for later by hand, before this tablet heard of its release. */
	function wasPrintedAhead({ kind }, order) {
		if (!order.requestedFor) return false;
		const unreported = jobs.getState().papers.filter(({ orderId }) => orderId === order.id);
		return [...papersOf(order), ...unreported].some(
			(paper) => !paper.ticketId && paper.kind === kind,
		);
	}

	return {
		takeIn,

		/** Another tablet's claim lapses with no change to its order. */
		lookAgain: () => takeIn(orders.awaitingPaper()),

		stop() {
			isStopped = true;
		},
	};
}

function printersWithRoom(printers, jobs) {
	const queued = jobs.filter((job) => job.state === "queued");
	const queuedAt = ({ id }) => queued.filter((job) => job.printerId === id);
	return printers.filter((printer) => queuedAt(printer).length < MAX_JOBS_PER_PRINTER);
}

/**
 * `{ticket, order}` for each, the longest due first. This tablet's own claims count, as a crash can
 * lose a job that has been claimed.
 */
function freeTicketsIn(orders, deviceId, now) {
	return orders
		.flatMap((order) => order.tickets.map((ticket) => ({ ticket, order })))
		.filter(
			({ ticket }) => PRINTABLE_KINDS.includes(ticket.kind) && isFreeFor(deviceId, ticket, now),
		)
		.filter(({ ticket, order }) => slipsAhead(ticket, order).length === 0)
		.sort((a, b) => Date.parse(a.ticket.dueAt) - Date.parse(b.ticket.dueAt));
}
