import { needsClaim, outcomeOf, owesOutcome, reviewed } from "@passbell/domain/printing/jobs.js";
import { MAX_PAPERS_A_CALL } from "@passbell/domain/orders/papers.js";
import { addressOf } from "@passbell/domain/printing/mappings.js";
import pLimit from "p-limit";

// A backlog of tickets must not crowd out the polls and staff's taps, here or on the server.
const CALLS_AT_ONCE = 3;

/**
 * Claims the jobs' tickets, renews the claims, and reports each outcome and each paper until the
 * server has it.
 */
export function createTicketClaims({
	device,
	api,
	records,
	setup,
	jobs,
	orders,
	connectivity,
	serverClock,
}) {
	const askingAbout = new Set();
	const inTurn = pLimit(CALLS_AT_ONCE);
	const review = (job) => reviewed(job, orders.find(job.orderId), serverClock.now());
	const unreportedPapers = (isWanted) =>
		jobs.getState().papers.filter(isWanted).slice(0, MAX_PAPERS_A_CALL);
	const jobsOwingOutcome = (ticketId) =>
		jobs.all().filter((job) => job.ticketId === ticketId && owesOutcome(job));

	async function claim(ticketId) {
		const printerAddresses = setup.getState().printers.map(addressOf);
		const { claimed, possibleDuplicate, order } = await api.claim(ticketId, printerAddresses);
		orders.receive(order);
		const ticket = order.tickets.find(({ id }) => id === ticketId);
		jobs.revise((job) => {
			if (job.ticketId !== ticketId || job.isReprint) return job;
			if (!claimed) return job.state === "sent" ? job : null;
			const mayHavePrinted = job.mayHavePrinted || possibleDuplicate;
			return { ...job, claimedUntil: Date.parse(ticket.claimedUntil), mayHavePrinted };
		});
	}

	async function reportOutcome(ticketId, outcome, owing) {
		if (outcome.state === "printed") {
			// The ticket is about to be settled, but a second printer's failure must stay in view.
			const failed = owing.filter((job) => job.state === "failed");
			failed.forEach((job) => jobs.update(job.id, { ticketId: null }));
		}
		const papers = unreportedPapers((paper) => paper.ticketId === ticketId);
		const { order } = await api.reportOutcome(ticketId, outcome, papers);
		jobs.forgetPapers(papers);
		orders.receive(order);
		jobs.revise((job) => (owing.includes(job) ? review({ ...job, isReported: true }) : job));
	}

	async function reportPapers(orderId, papers) {
		const { order } = await api.reportPapers(orderId, papers);
		jobs.forgetPapers(papers);
		orders.receive(order);
	}

	/** `{send, abandon}` for the call that a ticket's jobs need now, or null. */
	function callForTicket(ticketId) {
		const owing = jobsOwingOutcome(ticketId);
		if (owing.length === 0) return null;
		const abandon = () => jobs.revise((job) => (job.ticketId === ticketId ? null : job));
		const outcome = outcomeOf(owing);
		if (outcome) return { send: () => reportOutcome(ticketId, outcome, owing), abandon };
		const isClaimNeeded = owing.some((job) => needsClaim(job, serverClock.now()));
		return isClaimNeeded ? { send: () => claim(ticketId), abandon } : null;
	}

	/** The same for those of an order's papers that no outcome is going to carry. */
	function callForOrder(orderId) {
		const papers = unreportedPapers(
			(paper) => paper.orderId === orderId && jobsOwingOutcome(paper.ticketId).length === 0,
		);
		if (papers.length === 0) return null;
		return { send: () => reportPapers(orderId, papers), abandon: () => jobs.forgetPapers(papers) };
	}

	/** A call that fails is made again after the next poll. */
	async function ask(id, callFor) {
		// The jobs may have moved on while this call waited for its turn.
		const call = connectivity.getState().isOffline ? null : callFor(id);
		try {
			await call?.send();
		} catch (error) {
			device.log.warn("The server was not told of a ticket", error.message);
			// A restored backup may not have the order any more, and this release may not understand it.
			if (error.code === "not_found" || error.code === "unreadable") call.abandon();
		} finally {
			askingAbout.delete(id);
		}
	}

	function askInTurn(ids, callFor) {
		for (const id of ids) {
			if (askingAbout.has(id) || !callFor(id)) continue;
			askingAbout.add(id);
			inTurn(ask, id, callFor);
		}
	}

	function tellServer() {
		const isReady = records.getState().isRestored && orders.areCurrent();
		if (!isReady || connectivity.getState().isOffline) return;
		const ticketIds = jobs
			.all()
			.filter(owesOutcome)
			.map((job) => job.ticketId);
		const orderIds = jobs.getState().papers.map((paper) => paper.orderId);
		askInTurn(ticketIds, callForTicket);
		askInTurn(orderIds, callForOrder);
	}

	return { tellServer };
}
