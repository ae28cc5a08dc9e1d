import { mayBeCookingAlready } from "../changes/newTickets.js";
import { correctionsFor, slipsAhead } from "../changes/slips.js";
import { isReceiptRule } from "../printing/layouts.js";
import { itemIndexesFor, itemIndexesLeft, stationOf } from "../printing/stations.js";
import { notFound } from "../refusal.js";
import { MINUTE, toIso } from "../time.js";
import { papersOf, paperSomewhere } from "./papers.js";
import { awaitsSlip, cancellationSlipsFor } from "./slips.js";

/**
 * The server's record that one station is owed one piece of paper for an order.
 *
 * @typedef {object} Ticket
 * @property {string} id
 * @property {string} kind one of TICKET_KINDS
 * @property {?string} ruleId the auto-print rule that asked for it
 * @property {string} remotePrinterId its station
 * @property {?object} printer for a slip, the one that has the paper which it follows
 * @property {?number[]} itemIndexes the places in the order's items of what it prints; null for all
 * @property {number} copies
 * @property {"due" | "claimed" | "printed" | "failed" | "withdrawn"} state
 * @property {string} dueAt
 * @property {?string} claimedUntil
 * @property {string[]} claimedBy every tablet that has held the claim, the current holder last
 * @property {number} [firstClaimedVersion] the order's version when a tablet first claimed it
 * @property {object} [change] for a CHANGED slip, which change it tells of and which of its lines
 * @property {boolean} [isRecalled] its order was put off, and gets another ticket in its time
 */

export const TICKET_KINDS = ["order", "cancellation", "change", "receipt"];
export const CLAIM_LENGTH = 2 * MINUTE;

/** A ticket's id is its order's id and its place in that order's list. */
export function orderIdOfTicket(ticketId) {
	return ticketId.replace(/_\d+$/, "");
}

/** @param {"on_new" | "on_accept"} trigger */
export function withTicketsDue(order, trigger, { rules, now }) {
	return withNewTickets(order, ticketsFiredBy(trigger, order, rules), now);
}

/** Both triggers come at once, and a station with a rule for each must get no item twice. */
export function withAllTicketsDue(order, { rules, now }) {
	const onAccept = ticketsFiredBy("on_accept", order, rules);
	const onNew = ticketsFiredBy("on_new", order, rules).map((ticket) => {
		const atStation = onAccept.filter(
			(other) => stationOf(other) === stationOf(ticket) && other.kind === ticket.kind,
		);
		return { ...ticket, itemIndexes: itemIndexesLeft(ticket, atStation, order) };
	});
	return withNewTickets(order, [...onAccept, ...onNew.filter(hasItems)], now);
}

/** For an order that has just become final. */
export function withTicketsClosed(order, now) {
	return withSlipsDue({ ...order, tickets: order.tickets.map(withdrawnIfUnprinted) }, now);
}

/** For an order that has just been changed or called off. */
export function withSlipsDue(order, now) {
	return withSlipsFor(papersOf(order), order, now);
}

/**
 * A refund or an erasure can bring an old order back to the tablets, with a slip that is no longer
 * wanted. Any other order is returned as it was passed in.
 */
export function withOldSlipsWithdrawn(order, todayStart) {
	const canBeClaimed = ({ kind, state }) =>
		kind === "cancellation" && ["due", "claimed"].includes(state);
	if (!order.tickets.some(canBeClaimed) || awaitsSlip(order, todayStart)) return order;
	return { ...order, tickets: order.tickets.map(withdrawnIfUnprinted) };
}

export function withdrawnIfUnprinted(ticket) {
	return ticket.state === "printed"
		? ticket
		: { ...ticket, state: "withdrawn", claimedUntil: null };
}

/** A rule's ticket or receipt that no change has emptied or recalled. */
export function isStanding(ticket) {
	const { kind, ruleId, isRecalled } = ticket;
	return ["order", "receipt"].includes(kind) && ruleId !== null && hasItems(ticket) && !isRecalled;
}

/**
 * When the claim is not granted, `order` is the very object that was passed in.
 * @param {{deviceId: string, kinds: string[], printerAddresses: string[]}} tablet
 */
export function claimTicket(order, ticketId, tablet, now) {
	const { deviceId } = tablet;
	const ticket = ticketOf(order, ticketId);
	const isFree = isFreeFor(deviceId, ticket, now);
	if (!isFree || !canPrint(tablet, ticket) || slipsAhead(ticket, order).length > 0) {
		return { claimed: false, possibleDuplicate: false, order };
	}
	const otherHolders = ticket.claimedBy.filter((holder) => holder !== deviceId);
	const claimed = {
		...ticket,
		state: "claimed",
		claimedUntil: toIso(now + CLAIM_LENGTH),
		claimedBy: [...otherHolders, deviceId],
		firstClaimedVersion: ticket.claimedBy.length > 0 ? ticket.firstClaimedVersion : order.version,
	};
	return {
		claimed: true,
		possibleDuplicate: otherHolders.length > 0 || hasPaper(ticket, order),
		order: withTicket(order, claimed),
	};
}

/** An outcome that tells nothing new returns the very order that was passed in. */
export function recordOutcome(current, ticketId, outcome, now) {
	const { deviceId, state } = outcome;
	const ticket = ticketOf(current, ticketId);
	const order = recordPapers(current, outcome, now);
	if (!outcomeCounts(outcome, ticket)) return order;

	const settled = withTicket(order, { ...ticket, state, claimedUntil: null });
	const isItsPaper = (paper) => paper.ticketId === ticketId && paper.deviceId === deviceId;
	if (state === "failed" || papersOf(order).some(isItsPaper)) return settled;
	return recordPapers(settled, { deviceId, papers: [paperSomewhere(ticket, deviceId)] }, now);
}

/** A repeated report returns the very order that was passed in. */
export function recordPapers(order, { deviceId, papers }, now) {
	const knownIds = new Set(papersOf(order).map(({ id }) => id));
	const added = papers
		.filter(({ id }) => !knownIds.has(id))
		.map((paper) => ({ ...paper, deviceId }));
	if (added.length === 0) return order;
	return withSlipsFor(added, { ...order, papers: [...papersOf(order), ...added] }, now);
}

export function isFreeFor(deviceId, ticket, now) {
	return isUnclaimed(ticket, now) || isHeldBy(deviceId, ticket);
}

function isUnclaimed({ state, claimedUntil }, now) {
	return state === "due" || (state === "claimed" && Date.parse(claimedUntil) <= now);
}

export function wasClaimedElsewhere({ claimedBy }, deviceId) {
	return claimedBy.some((holder) => holder !== deviceId);
}

function isHeldBy(deviceId, { state, claimedBy }) {
	return state === "claimed" && claimedBy[claimedBy.length - 1] === deviceId;
}

function hasPaper(ticket, order) {
	if (ticket.kind === "order" && mayBeCookingAlready(stationOf(ticket), order)) return true;
	return papersOf(order).some(({ ticketId }) => ticketId === ticket.id);
}

/** A tablet would print a kind that it doesn't know as an order, and a slip on the wrong printer. */
function canPrint({ deviceId, kinds, printerAddresses }, { kind, printer }) {
	if (!kinds.includes(kind)) return false;
	return !printer || printer.deviceId === deviceId || printerAddresses.includes(printer.address);
}

/** Paper that came out is a fact, whatever has become of the claim. A failure is only one try. */
function outcomeCounts({ deviceId, state, reprint }, ticket) {
	if (ticket.state === "printed") return false;
	if (state === "failed") return isHeldBy(deviceId, ticket);
	return reprint || ticket.claimedBy.includes(deviceId);
}

function ticketsFiredBy(trigger, order, rules) {
	return rules
		.filter((rule) => rule.trigger === trigger && rule.orderTypes.includes(order.type))
		.map((rule) => ticketFor(rule, order, rules))
		.filter(hasItems);
}

export function ticketFor(rule, order, rules) {
	return {
		kind: isReceiptRule(rule) ? "receipt" : "order",
		ruleId: rule.id,
		remotePrinterId: stationOf(rule),
		printer: null,
		itemIndexes: itemIndexesFor(rule, order, rules),
		copies: rule.copies,
	};
}

function hasItems({ itemIndexes }) {
	return !itemIndexes || itemIndexes.length > 0;
}

function withSlipsFor(papers, order, now) {
	const slips = [...correctionsFor(papers, order), ...cancellationSlipsFor(papers, order)];
	// A CHANGED slip that has failed would hold up the new ones, so it is tried again.
	const tickets = order.tickets.map((ticket) =>
		slips.length > 0 && ticket.kind === "change" && ticket.state === "failed"
			? { ...ticket, state: "due" }
			: ticket,
	);
	return withNewTickets({ ...order, tickets }, slips, now);
}

export function withNewTickets(order, tickets, now) {
	const added = tickets.map((ticket, index) => ({
		id: `${order.id}_${order.tickets.length + index + 1}`,
		...ticket,
		state: "due",
		dueAt: toIso(now),
		claimedUntil: null,
		claimedBy: [],
	}));
	return { ...order, tickets: [...order.tickets, ...added] };
}

function withTicket(order, changed) {
	const tickets = order.tickets.map((ticket) => (ticket.id === changed.id ? changed : ticket));
	return { ...order, tickets };
}

function ticketOf(order, ticketId) {
	const ticket = order.tickets.find(({ id }) => id === ticketId);
	if (!ticket) throw notFound("ticket");
	return ticket;
}
