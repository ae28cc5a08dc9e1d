import {
	isUnclaimed,
	needsClaim,
	newJob,
	outcomeOf,
	owesOutcome,
	reviewed,
} from "@passbell/domain/printing/jobs.js";
import { printersForTicket } from "@passbell/domain/printing/mappings.js";

/**
 * Keeps this tablet's jobs in step with the server's tickets: queues jobs for those it serves,
 * claims them, renews the claims, and reports each outcome until the server has it.
 */
export function createTicketClaims({ device, api, jobs, orders, serverClock, setup }) {
	const askingAbout = new Set();
	const review = (job) => reviewed(job, orders.find(job.orderId), serverClock.now());

	/** Jobs are queued before the claim is sent, so that a lost reply can't lose the ticket. */
	function takeIn(receivedOrders) {
		const now = serverClock.now();
		jobs.revise(review);
		const inHand = byTicket(jobs.all());
		const added = receivedOrders.flatMap((order) =>
			order.tickets
				.filter((ticket) => isUnclaimed(ticket, now) && !inHand.has(ticket.id))
				.flatMap((ticket) => jobsFor(ticket, order, now)),
		);
		jobs.add(added);
	}

	function jobsFor(ticket, order, now) {
		const mayHavePrinted = ticket.state !== "due" || jobs.wasSent(ticket.id);
		return printersForTicket(ticket, setup.getState()).map((printer) =>
			newJob({ id: device.newId(), order, ticket, printerId: printer.id, now, mayHavePrinted }),
		);
	}

	async function claim(ticketId) {
		const { claimed, possibleDuplicate, order } = await api.claim(ticketId);
		orders.receive(order);
		const ticket = order.tickets.find(({ id }) => id === ticketId);
		jobs.revise((job) => {
			if (job.ticketId !== ticketId || job.isReprint) return job;
			if (!claimed) return job.state === "sent" ? job : null;
			const mayHavePrinted = job.mayHavePrinted || possibleDuplicate;
			return { ...job, claimedUntil: Date.parse(ticket.claimedUntil), mayHavePrinted };
		});
	}

	async function report(ticketId, outcome, owing) {
		if (outcome.state === "printed") {
			// The ticket is about to be settled, but a second printer's failure must stay in view.
			const failed = owing.filter((job) => job.state === "failed");
			failed.forEach((job) => jobs.update(job.id, { ticketId: null }));
		}
		orders.receive((await api.reportOutcome(ticketId, outcome)).order);
		jobs.revise((job) => (owing.includes(job) ? review({ ...job, isReported: true }) : job));
	}

	/** A call that fails is made again after the next poll. */
	async function ask(ticketId, call) {
		askingAbout.add(ticketId);
		try {
			await call();
		} catch (error) {
			device.log.warn("The server was not told of a ticket", error.message);
			// A restored backup may not have the order any more.
			if (error.code === "not_found") {
				jobs.revise((job) => (job.ticketId === ticketId ? null : job));
			}
		} finally {
			askingAbout.delete(ticketId);
		}
	}

	function tellServer() {
		const now = serverClock.now();
		for (const [ticketId, owing] of byTicket(jobs.all().filter(owesOutcome))) {
			if (askingAbout.has(ticketId)) continue;
			const outcome = outcomeOf(owing);
			if (outcome) ask(ticketId, () => report(ticketId, outcome, owing));
			else if (owing.some((job) => needsClaim(job, now))) ask(ticketId, () => claim(ticketId));
		}
	}

	return { takeIn, tellServer };
}

function byTicket(jobs) {
	const groups = new Map();
	for (const job of jobs) groups.set(job.ticketId, [...(groups.get(job.ticketId) ?? []), job]);
	return groups;
}
