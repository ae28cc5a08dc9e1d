import { isReceiptRule } from "../printing/layouts.js";
import { itemIndexesFor, itemIndexesLeft, stationOf } from "../printing/stations.js";
import { notFound } from "../refusal.js";
import { MINUTE, toIso } from "../time.js";
import { papersOf, paperSomewhere } from "./papers.js";
import { cancellationSlipsFor } from "./slips.js";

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
	const tickets = order.tickets.map((ticket) =>
		ticket.state === "printed" ? ticket : { ...ticket, state: "withdrawn", claimedUntil: null },
	);
	return withSlipsFor(papersOf(order), { ...order, tickets }, now);
}

/**
 * When the claim is not granted, `order` is the very object that was passed in.
 * @param {{deviceId: string, kinds: string[], printerAddresses: string[]}} tablet
 */
export function claimTicket(order, ticketId, tablet, now) {
	const { deviceId } = tablet;
	const ticket = ticketOf(order, ticketId);
	const isFree = isUnclaimed(ticket, now) || isHeldBy(deviceId, ticket);
	if (!isFree || !canPrint(tablet, ticket)) {
		return { claimed: false, possibleDuplicate: false, order };
	}
	const otherHolders = ticket.claimedBy.filter((holder) => holder !== deviceId);
	const claimed = {
		...ticket,
		state: "claimed",
		claimedUntil: toIso(now + CLAIM_LENGTH),
		claimedBy: [...otherHolders, deviceId],
	};
	const hasPaper = papersOf(order).some((paper) => paper.ticketId === ticketId);
	return {
		claimed: true,
		possibleDuplicate: otherHolders.length > 0 || hasPaper,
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

export function isUnclaimed({ state, claimedUntil }, now) {
	return state === "due" || (state === "claimed" && Date.parse(claimedUntil) <= now);
}

function isHeldBy(deviceId, { state, claimedBy }) {
	return state === "claimed" && claimedBy[claimedBy.length - 1] === deviceId;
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
		.map((rule) => ({
			kind: isReceiptRule(rule) ? "receipt" : "order",
			ruleId: rule.id,
			remotePrinterId: stationOf(rule),
			printer: null,
			itemIndexes: itemIndexesFor(rule, order, rules),
			copies: rule.copies,
		}))
		.filter(hasItems);
}

function hasItems({ itemIndexes }) {
	return itemIndexes === null || itemIndexes.length > 0;
}

function withSlipsFor(papers, order, now) {
	return withNewTickets(order, cancellationSlipsFor(papers, order), now);
}

function withNewTickets(order, tickets, now) {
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
