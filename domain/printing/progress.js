// How far an order's paper has got, from this tablet's jobs and from what the server says of the
// other tablets.
import { slipsAhead } from "../changes/slips.js";
import { papersOf } from "../orders/papers.js";
import { MINUTE } from "../time.js";
import { layoutOfPrintout } from "./layouts.js";
import { hasLostItsPrinter, isMappedHere, printersFor } from "./mappings.js";
import { stationOf } from "./stations.js";

/**
 * What one tablet knows about printing, at one moment.
 *
 * @typedef {object} PrintFacts
 * @property {?string} deviceId
 * @property {object[]} printers
 * @property {object[]} mappings
 * @property {import("./jobs.js").PrintJob[]} jobs
 * @property {Map<string, number>} servedElsewhere since when another tablet has served each station
 * @property {number} now
 */

const OVERDUE_AFTER = 2 * MINUTE;

const GIVEN_UP = ["failed", "overdue"];
const TROUBLES = [...GIVEN_UP, "retrying"];
const WORST_FIRST = [...TROUBLES, "printing", "printed"];

/** The order's printout that most needs attention, or undefined if it has none. */
export function worstPrintout(order, facts) {
	const rank = (printout) => WORST_FIRST.indexOf(printout.progress);
	return printoutsOf(order, facts).sort((a, b) => rank(a) - rank(b))[0];
}

/** The name of the backup printer that took one of the order's tickets, if one did. */
export function backupUsedFor(order) {
	return papersOf(order).find((paper) => paper.ticketId && paper.isOnBackup)?.printer.name;
}

/**
 * An order's printouts that are in trouble, each with `copiedTo` if staff have a copy of it.
 * @param [order] absent when this tablet has only jobs for it
 */
export function troublesOf(orderId, order, facts) {
	if (!order) {
		const jobs = facts.jobs.filter((job) => job.orderId === orderId);
		return jobs.map((job) => printoutOfJob(job, undefined, facts.now)).filter(isTrouble);
	}
	return printoutsOf(order, facts)
		.filter(isTrouble)
		.map((printout) => ({ copiedTo: printerOfCopy(printout, order), ...printout }));
}

export function isGivenUp({ progress }) {
	return GIVEN_UP.includes(progress);
}

/**
 * What a reprint from an order's detail stands in for, so that no second copy follows it: what that
 * printer still owes, or else what another printer can't get out.
 */
export function printoutReplacedBy({ printerId, layout }, order, facts) {
	const owed = printoutsOf(order, facts).filter(
		(printout) => printout.progress !== "printed" && layoutOfPrintout(printout) === layout,
	);
	const isOwnTicket = (ticket) =>
		printersFor(ticket, facts, facts.deviceId).some(({ id }) => id === printerId);
	const isOwn = ({ job, ticket }) => (job ? job.printerId === printerId : isOwnTicket(ticket));
	return owed.find(isOwn) ?? owed.find(isGivenUp) ?? owed.find(isTrouble);
}

/** The CHANGED slips that are in trouble and must come out before this one. */
export function troublesAhead({ ticket }, order, facts) {
	const ahead = slipsAhead(ticket, order);
	return printoutsOf(order, facts).filter(
		(other) => ahead.includes(other.ticket) && isTrouble(other),
	);
}

/** Whether a ticket waits for a printer that this tablet has deleted. */
export function isStranded(ticket, facts) {
	if (!ticket.printer) return hasLostItsPrinter(stationOf(ticket), facts);
	const { deviceId } = facts;
	return ticket.printer.deviceId === deviceId && printersFor(ticket, facts, deviceId).length === 0;
}

/** A reprint on a tablet that didn't know of the retries settles nothing, but may be all it takes. */
function printerOfCopy({ ticket }, order) {
	const isCopy = ({ ticketId, kind, when }) =>
		!ticketId && kind === ticket?.kind && Date.parse(when) >= Date.parse(ticket.dueAt);
	return papersOf(order).find(isCopy)?.printer.name;
}

function isTrouble({ progress }) {
	return TROUBLES.includes(progress);
}

/** `{id, orderId, orderNumber, progress, job?, ticket?}` for each job, and each ticket without one. */
function printoutsOf(order, facts) {
	const jobs = facts.jobs.filter((job) => job.orderId === order.id);
	const ticketOf = (job) => order.tickets.find(({ id }) => id === job.ticketId);
	const ticketsWithoutJob = order.tickets.filter(
		(ticket) => isExpected(ticket, facts) && !jobs.some((job) => job.ticketId === ticket.id),
	);
	return [
		...jobs.map((job) => printoutOfJob(job, ticketOf(job), facts.now)),
		...ticketsWithoutJob.map((ticket) => ({
			id: ticket.id,
			orderId: order.id,
			orderNumber: order.number,
			progress: progressOfTicket(ticket, order, facts),
			ticket,
		})),
	];
}

/** A ticket that fell due while no tablet was known to serve its station belongs to a skipped rule. */
function isExpected(ticket, facts) {
	if (ticket.state !== "due") return ticket.state !== "withdrawn";
	return Boolean(ticket.printer) || isMappedHere(ticket, facts) || isServedElsewhere(ticket, facts);
}

function isServedElsewhere(ticket, { servedElsewhere }) {
	return Date.parse(ticket.dueAt) >= (servedElsewhere.get(stationOf(ticket)) ?? Infinity);
}

function printoutOfJob(job, ticket, now) {
	const { id, orderId, orderNumber } = job;
	return { id, orderId, orderNumber, progress: progressOfJob(job, ticket, now), job, ticket };
}

function progressOfJob(job, ticket, now) {
	if (job.state === "sent") return "printed";
	if (job.state === "failed") return "failed";
	// Counted from the job, so that a tablet which has just been signed in gets its turn first.
	if (ticket && !job.isReprint && now - job.createdAt >= OVERDUE_AFTER) return "overdue";
	return job.lastError ? "retrying" : "printing";
}

function progressOfTicket(ticket, order, facts) {
	if (ticket.state === "printed" || ticket.state === "failed") return ticket.state;
	const hasNowhereToGo =
		ticket.state === "due" && isStranded(ticket, facts) && !isServedElsewhere(ticket, facts);
	const isLate = facts.now - Date.parse(ticket.dueAt) >= OVERDUE_AFTER;
	const isHeldUp = slipsAhead(ticket, order).some(({ state }) => state === "failed");
	return hasNowhereToGo || isHeldUp || isLate ? "overdue" : "printing";
}
