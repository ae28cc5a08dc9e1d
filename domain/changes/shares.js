// How a change alters each station's share of an order.
import { isWaitingForItsTime } from "../orders/later.js";
import { isStanding, ticketFor, withdrawnIfUnprinted, withNewTickets } from "../orders/tickets.js";
import { isReceiptRule } from "../printing/layouts.js";
import { indexesOf, itemsOn, stationOf } from "../printing/stations.js";
import { lineKey } from "./lines.js";

/**
 * A dish that the order had stays on its tickets, whatever has become of the rules since. A new one
 * goes by today's rules, and brings a ticket to a station that has none.
 */
export function withItemsReshared(before, order, { rules, now }) {
	const newItems = without(before.items, order.items);
	const standing = order.tickets.filter(isKitchenTicket);
	const shares = new Map(order.tickets.map((ticket) => [ticket, itemsOn([ticket], before)]));
	const added = [];

	for (const rule of rulesInForce(order, rules)) {
		const fresh = ticketFor(rule, order, rules);
		const atStation = [...standing, ...added].filter(
			(ticket) => stationOf(ticket) === stationOf(rule),
		);
		const listed = itemsOn([fresh], order).filter((item) => newItems.includes(item));
		const lacking = without(
			atStation.flatMap((ticket) => shares.get(ticket)),
			listed,
		);
		if (lacking.length === 0) continue;
		const own = atStation.find(({ ruleId }) => ruleId === rule.id) ?? atStation.at(-1) ?? fresh;
		if (own === fresh) added.push(fresh);
		shares.set(own, [...(shares.get(own) ?? []), ...lacking]);
	}

	const reshared = (ticket) => printing(shares.get(ticket), ticket, order);
	const tickets = order.tickets.map((ticket) => (ticket.itemIndexes ? reshared(ticket) : ticket));
	return withNewTickets({ ...order, tickets }, added.map(reshared), now);
}

/** For an order that has gone back to waiting. Its rules fire afresh when its time comes. */
export function withTicketsRecalled(order) {
	const tickets = order.tickets.map((ticket) =>
		isStanding(ticket) ? { ...withdrawnIfUnprinted(ticket), isRecalled: true } : ticket,
	);
	return { ...order, tickets };
}

/** @returns {import("./record.js").Share[]} */
export function sharesOf(lines, before, after) {
	const lineKeys = lines.map(lineKey);
	return before.tickets.filter(isKitchenTicket).map((ticket) => {
		const left = itemsOn([after.tickets.find(({ id }) => id === ticket.id)], after);
		const keys = keysOf([...itemsOn([ticket], before), ...left]);
		const lineIndexes = [...lines.keys()].filter((index) => keys.has(lineKeys[index]));
		return { ticketId: ticket.id, lineIndexes, isEmptied: left.length === 0 };
	});
}

/** Those for accepting come first, as a station with a rule of each kind cooks from that ticket. */
function rulesInForce(order, rules) {
	if (isWaitingForItsTime(order)) return [];
	const triggers = order.status === "new" ? ["on_new"] : ["on_accept", "on_new"];
	return triggers
		.flatMap((trigger) => rules.filter((rule) => rule.trigger === trigger))
		.filter((rule) => !isReceiptRule(rule) && rule.orderTypes.includes(order.type));
}

/** The ticket, made to print those of the order's items that are among these. */
function printing(items, ticket, order) {
	const keys = keysOf(items);
	const itemIndexes = indexesOf(order, (item) => keys.has(lineKey(item)));
	return { ...(itemIndexes.length > 0 ? ticket : withdrawnIfUnprinted(ticket)), itemIndexes };
}

function isKitchenTicket(ticket) {
	return ticket.kind === "order" && isStanding(ticket);
}

function without(unwanted, items) {
	const keys = keysOf(unwanted);
	return items.filter((item) => !keys.has(lineKey(item)));
}

function keysOf(items) {
	return new Set(items.map(lineKey));
}
