import { isCalledOff, isOpen } from "../orders/status.js";
import { CLAIM_LENGTH } from "../orders/tickets.js";
import { DAY, SECOND, toIso } from "../time.js";
import { layoutOfTicket } from "./layouts.js";
import { addressOf } from "./mappings.js";
import { stationOf } from "./stations.js";

/**
 * One ticket, or one reprint, on its way to one of this tablet's printers. It holds no customer's
 * details, so it can outlast a sign-out. Its times are the server's, in milliseconds.
 *
 * @typedef {object} PrintJob
 * @property {string} id
 * @property {string} orderId
 * @property {string} orderNumber
 * @property {?string} ticketId the ticket that it settles; a reprint may have none
 * @property {?string} station
 * @property {string} layout one of JOB_LAYOUTS
 * @property {object} [change] what a CHANGED slip says, copied from its ticket
 * @property {number} copies
 * @property {string} printerId where it goes next, which may by now be a backup
 * @property {number} createdAt
 * @property {boolean} isForOpenOrder if so, a reprint is dropped when the order ends
 * @property {"queued" | "sent" | "failed"} state
 * @property {number} attempts how often it has failed on this printer
 * @property {?string} lastError a key of PRINT_STATUSES
 * @property {boolean} isOnBackup
 * @property {boolean} isReprint staff asked for it, so it is marked and needs no claim
 * @property {boolean} mayHavePrinted if so, its next copy says POSSIBLE DUPLICATE
 * @property {number} claimedUntil 0 until the server grants the claim
 * @property {boolean} isReported whether the server has its outcome
 */

/** The kinds of ticket that this release can lay out. */
export const PRINTABLE_KINDS = ["order", "cancellation", "change", "receipt"];

const RETRY_DELAYS = [5 * SECOND, 15 * SECOND, 45 * SECOND];
const RENEW_CLAIM_AFTER = 30 * SECOND;
// Nothing starts printing so late that another tablet could take over in the middle of it.
const CLAIM_MARGIN = 10 * SECOND;

/** @returns {PrintJob} */
export function newJob({
	id,
	order,
	ticket,
	layout = layoutOfTicket(ticket),
	printerId,
	now,
	...marks
}) {
	return {
		id,
		orderId: order.id,
		orderNumber: order.number,
		ticketId: ticket?.id ?? null,
		station: ticket ? stationOf(ticket) : null,
		layout,
		change: ticket?.change,
		copies: ticket?.copies ?? 1,
		printerId,
		createdAt: now,
		isForOpenOrder: isOpen(order),
		state: "queued",
		attempts: 0,
		lastError: null,
		isOnBackup: false,
		isReprint: false,
		mayHavePrinted: false,
		claimedUntil: 0,
		isReported: false,
		...marks,
	};
}

/** The Paper that a job is about to put out, with its order's id in place of the tablet's. */
export function newPaper({ id, job, order, printer, now }) {
	return {
		id,
		orderId: order.id,
		kind: paperKind(job, order),
		ticketId: job.ticketId,
		printer: { id: printer.id, address: addressOf(printer), name: printer.name },
		isOnBackup: job.isOnBackup,
		version: order.version,
		when: toIso(now),
	};
}

function paperKind(job, order) {
	if (job.layout === "receipt") return "receipt";
	if (isCalledOff(order)) return "cancellation";
	return job.change ? "change" : "order";
}

export function isSettled(ticket) {
	return ticket.state === "printed" || ticket.state === "withdrawn";
}

export function owesPaper(order) {
	return !order.tickets.every(isSettled);
}

/** Still open, or called off with its slip yet to print. */
export function isUnfinished(order) {
	return isOpen(order) || owesPaper(order);
}

/** A reprint needs no claim, as it is always marked. */
export function mayPrint(job, now) {
	return job.state === "queued" && (job.isReprint || now < job.claimedUntil - CLAIM_MARGIN);
}

/** Reprints need no claim, so the tablet itself keeps those of CHANGED slips in order. */
export function waitsFor(earlier, job) {
	return (
		earlier.state === "queued" &&
		earlier.change?.version < job.change?.version &&
		["orderId", "printerId", "station"].every((field) => earlier[field] === job[field])
	);
}

export function owesOutcome(job) {
	return job.ticketId !== null && !job.isReported;
}

/** Whether to ask for the claim, for the first time or to renew it. */
export function needsClaim(job, now) {
	return !job.isReprint && now >= job.claimedUntil - CLAIM_LENGTH + RENEW_CLAIM_AFTER;
}

/** What to tell the server about one ticket's jobs, or null while any of them is still queued. */
export function outcomeOf(jobs) {
	if (jobs.some((job) => job.state === "queued")) return null;
	const sent = jobs.filter((job) => job.state === "sent");
	if (sent.length === 0) return { state: "failed" };
	return { state: "printed", reprint: sent.some((job) => job.isReprint) };
}

/** How long a job waits after its last attempt; undefined before the first and after the last. */
export function retryDelay(job) {
	return RETRY_DELAYS[job.attempts - 1];
}

/**
 * A job moves to the backup printer once its retries are used up, or at once if an earlier job has
 * found its printer down. From there it goes nowhere.
 */
export function afterFailedAttempt(job, lastError, { backupId, isDown }) {
	const attempts = job.attempts + 1;
	const hasRetriesLeft = attempts <= RETRY_DELAYS.length;
	if (backupId && !job.isOnBackup && (isDown || !hasRetriesLeft)) {
		return { ...job, printerId: backupId, isOnBackup: true, attempts: 0, lastError: null };
	}
	return { ...job, attempts, lastError, state: hasRetriesLeft ? "queued" : "failed" };
}

/**
 * The job in the light of its order's latest copy, or null when there is no more use for it.
 * @param [order] absent when this tablet doesn't hold it
 */
export function reviewed(job, order, now) {
	if (job.state === "sent") return owesOutcome(job) ? job : null;

	const ticket = order?.tickets.find(({ id }) => id === job.ticketId);
	if (ticket?.state === "withdrawn" && job.mayHavePrinted && isCalledOff(order)) {
		// The kitchen may hold this ticket, and reporting it as printed brings a CANCELLED slip.
		return { ...job, state: "sent", isReported: false };
	}
	return isStillWanted(job, order, ticket, now) ? job : null;
}

function isStillWanted(job, order, ticket, now) {
	// A reported failure is kept only to say why the ticket failed.
	if (job.isReported) return ticket?.state === "failed";
	if (job.ticketId) return !order || (wasMadeFor(ticket, job) && !isSettled(ticket));
	const hasOrderEnded = job.isForOpenOrder && order && !isOpen(order);
	return !hasOrderEnded && now - job.createdAt < DAY;
}

/** After a restored backup, a ticket can be gone, and its id given to another. */
function wasMadeFor(ticket, { station, change }) {
	if (!ticket) return false;
	return stationOf(ticket) === station && ticket.change?.version === change?.version;
}
