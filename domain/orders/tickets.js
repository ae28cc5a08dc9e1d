import { stationOf } from "../printing/stations.js";
import { notFound } from "../refusal.js";
import { MINUTE, toIso } from "../time.js";
import { isCalledOff } from "./status.js";

/**
 * The server's record that one station is owed one piece of paper for an order.
 *
 * @typedef {object} Ticket
 * @property {string} id
 * @property {"order" | "cancellation"} kind
 * @property {string} ruleId the auto-print rule that asked for it
 * @property {string} remotePrinterId its station
 * @property {number} copies
 * @property {"due" | "claimed" | "printed" | "failed" | "withdrawn"} state
 * @property {string} dueAt
 * @property {?string} claimedUntil
 * @property {string[]} claimedBy every tablet that has held the claim, the current holder last
 */

export const CLAIM_LENGTH = 2 * MINUTE;

/** A ticket's id is its order's id and its place in that order's list. */
export function orderIdOfTicket(ticketId) {
	return ticketId.replace(/_\d+$/, "");
}

export function rulesFiredBy(trigger, order, rules) {
	return rules.filter((rule) => rule.trigger === trigger && rule.orderTypes.includes(order.type));
}

/** Both triggers come at once, and a printer with a rule for each must not print twice. */
export function rulesForAcceptedArrival(order, rules) {
	const onAccept = rulesFiredBy("on_accept", order, rules);
	const served = new Set(onAccept.map(stationOf));
	const onNew = rulesFiredBy("on_new", order, rules);
	return [...onAccept, ...onNew.filter((rule) => !served.has(stationOf(rule)))];
}

export function withTicketsDue(order, firedRules, now) {
	const tickets = firedRules.map(({ id, remotePrinterId, copies }) => ({
		kind: "order",
		ruleId: id,
		remotePrinterId,
		copies,
	}));
	return withNewTickets(order, tickets, now);
}

/** For an order that has just become final. */
export function withTicketsClosed(order, now) {
	const tickets = order.tickets.map((ticket) =>
		ticket.state === "printed" ? ticket : { ...ticket, state: "withdrawn", claimedUntil: null },
	);
	return withCancellationSlips({ ...order, tickets }, now);
}

/** When the claim is not granted, `order` is the very object that was passed in. */
export function claimTicket(order, ticketId, { deviceId }, now) {
	const ticket = ticketOf(order, ticketId);
	if (!isUnclaimed(ticket, now) && !isHeldBy(deviceId, ticket)) {
		return { claimed: false, possibleDuplicate: false, order };
	}
	const otherHolders = ticket.claimedBy.filter((holder) => holder !== deviceId);
	const claimed = {
		...ticket,
		state: "claimed",
		claimedUntil: toIso(now + CLAIM_LENGTH),
		claimedBy: [...otherHolders, deviceId],
	};
	return {
		claimed: true,
		possibleDuplicate: otherHolders.length > 0,
		order: withTicket(order, claimed),
	};
}

/** An outcome that doesn't count returns the very order that was passed in. */
export function recordOutcome(order, ticketId, outcome, now) {
	const ticket = ticketOf(order, ticketId);
	if (!outcomeCounts(outcome, ticket)) return order;
	const settled = { ...ticket, state: outcome.state, claimedUntil: null };
	return withCancellationSlips(withTicket(order, settled), now);
}

export function isUnclaimed({ state, claimedUntil }, now) {
	return state === "due" || (state === "claimed" && Date.parse(claimedUntil) <= now);
}

function isHeldBy(deviceId, { state, claimedBy }) {
	return state === "claimed" && claimedBy[claimedBy.length - 1] === deviceId;
}

/** Paper that came out is a fact, whatever has become of the claim. A failure is only one try. */
function outcomeCounts({ deviceId, state, reprint }, ticket) {
	if (ticket.state === "printed") return false;
	if (state === "failed") return isHeldBy(deviceId, ticket);
	return reprint || ticket.claimedBy.includes(deviceId);
}

/** Each station that printed an order which is now called off gets one slip saying so. */
function withCancellationSlips(order, now) {
	if (!isCalledOff(order)) return order;
	const slips = new Map();
	for (const { kind, state, ruleId, remotePrinterId } of order.tickets) {
		// Slips stand after the order's own tickets, so this drops those that exist already.
		if (kind === "cancellation") slips.delete(remotePrinterId);
		else if (state === "printed") {
			slips.set(remotePrinterId, { kind: "cancellation", ruleId, remotePrinterId, copies: 1 });
		}
	}
	return withNewTickets(order, [...slips.values()], now);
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
