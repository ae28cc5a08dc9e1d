// How far an order's paper has got, from this tablet's jobs and from what the server says of the
// other tablets. `tablet` is what this one knows: `{jobs, stationsElsewhere, mappings, printers}`.
import { MINUTE } from "../time.js";
import { owesPaper } from "./jobs.js";
import { printersForTicket } from "./mappings.js";
import { stationOf } from "./stations.js";

const OVERDUE_AFTER = 2 * MINUTE;

const GIVEN_UP = ["failed", "overdue"];
const TROUBLES = [...GIVEN_UP, "retrying"];
const WORST_FIRST = [...TROUBLES, "printing", "printed"];

/** The order's printout that most needs attention, or undefined if it has none. */
export function worstPrintout(order, tablet, now) {
	const rank = (printout) => WORST_FIRST.indexOf(printout.progress);
	return printoutsOf(order, tablet, now).sort((a, b) => rank(a) - rank(b))[0];
}

/** Every printout that is in trouble, oldest order first. */
export function troublesIn(ordersById, tablet, now) {
	const idsWithJobs = new Set(tablet.jobs.map((job) => job.orderId));
	const unfinished = [...ordersById.values()].filter(
		(order) => idsWithJobs.has(order.id) || owesPaper(order),
	);
	const offTheBoard = tablet.jobs.filter((job) => !ordersById.has(job.orderId));
	return [
		...unfinished.flatMap((order) => printoutsOf(order, tablet, now)),
		...offTheBoard.map((job) => printoutOfJob(job, undefined, now)),
	]
		.filter(isTrouble)
		.sort((a, b) => Number(a.orderNumber) - Number(b.orderNumber));
}

/**
 * What a reprint from an order's detail stands in for, so that no unmarked copy follows it: what
 * that printer still owes, or else what another printer has given up on.
 */
export function printoutReplacedBy(printerId, order, tablet, now) {
	const owed = printoutsOf(order, tablet, now).filter(({ progress }) => progress !== "printed");
	const isOwnTicket = (ticket) =>
		printersForTicket(ticket, tablet).some(({ id }) => id === printerId);
	const isOwn = ({ job, ticket }) => (job ? job.printerId === printerId : isOwnTicket(ticket));
	return owed.find(isOwn) ?? owed.find(({ progress }) => GIVEN_UP.includes(progress));
}

function isTrouble({ progress }) {
	return TROUBLES.includes(progress);
}

/** `{id, orderId, orderNumber, progress, job?, ticket?}` for each job, and each ticket without one. */
function printoutsOf(order, tablet, now) {
	const jobs = tablet.jobs.filter((job) => job.orderId === order.id);
	const ticketOf = (job) => order.tickets.find(({ id }) => id === job.ticketId);
	const ticketsElsewhere = order.tickets.filter(
		(ticket) => isExpected(ticket, tablet) && !jobs.some((job) => job.ticketId === ticket.id),
	);
	return [
		...jobs.map((job) => printoutOfJob(job, ticketOf(job), now)),
		...ticketsElsewhere.map((ticket) => ({
			id: ticket.id,
			orderId: order.id,
			orderNumber: order.number,
			progress: progressOfTicket(ticket, now),
			ticket,
		})),
	];
}

/** An unclaimed ticket that no tablet is known to serve belongs to a skipped rule. */
function isExpected(ticket, tablet) {
	if (ticket.state !== "due") return ticket.state !== "withdrawn";
	return (
		tablet.stationsElsewhere.includes(stationOf(ticket)) ||
		printersForTicket(ticket, tablet).length > 0
	);
}

function printoutOfJob(job, ticket, now) {
	const { id, orderId, orderNumber } = job;
	return { id, orderId, orderNumber, progress: progressOfJob(job, ticket, now), job, ticket };
}

function progressOfJob(job, ticket, now) {
	if (job.state === "sent") return "printed";
	if (job.state === "failed") return "failed";
	if (ticket && !job.isReprint && isOverdue(ticket, now)) return "overdue";
	return job.lastError ? "retrying" : "printing";
}

function progressOfTicket(ticket, now) {
	if (ticket.state === "printed" || ticket.state === "failed") return ticket.state;
	return isOverdue(ticket, now) ? "overdue" : "printing";
}

function isOverdue(ticket, now) {
	return now - Date.parse(ticket.dueAt) >= OVERDUE_AFTER;
}
