import { needsClaim, outcomeOf, owesOutcome, reviewed } from "@passbell/domain/printing/jobs.js";
import pLimit from "p-limit";

// A backlog of tickets must not crowd out the polls and staff's taps, here or on the server.
const CALLS_AT_ONCE = 3;

/** Claims the jobs' tickets, renews the claims, and reports each outcome until the server has it. */
export function createTicketClaims({
	device,
	api,
	records,
	jobs,
	orders,
	connectivity,
	serverClock,
}) {
	const askingAbout = new Set();
	const inTurn = pLimit(CALLS_AT_ONCE);
	const review = (job) => reviewed(job, orders.find(job.orderId), serverClock.now());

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

	/** The call that a ticket's jobs need now, or null. */
	function callFor(ticketId, owing) {
		if (connectivity.getState().isOffline || owing.length === 0) return null;
		const outcome = outcomeOf(owing);
		if (outcome) return () => report(ticketId, outcome, owing);
		return owing.some((job) => needsClaim(job, serverClock.now())) ? () => claim(ticketId) : null;
	}

	/** A call that fails is made again after the next poll. */
	async function ask(ticketId) {
		// The jobs may have moved on while this ticket waited for its turn.
		const owing = jobs.all().filter((job) => job.ticketId === ticketId && owesOutcome(job));
		const call = callFor(ticketId, owing);
		try {
			await call?.();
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
		if (!records.getState().isRestored || !orders.areCurrent()) return;
		for (const [ticketId, owing] of byTicket(jobs.all().filter(owesOutcome))) {
			if (askingAbout.has(ticketId) || !callFor(ticketId, owing)) continue;
			askingAbout.add(ticketId);
			inTurn(ask, ticketId);
		}
	}

	return { tellServer };
}

function byTicket(jobs) {
	const groups = new Map();
	for (const job of jobs) groups.set(job.ticketId, [...(groups.get(job.ticketId) ?? []), job]);
	return groups;
}
