// A station is a place that gets tickets, such as "kitchen". The web admin calls it a printer ID.
import { nameKey } from "../names.js";
import { isReceiptRule } from "./layouts.js";

/** The station of a slip that follows a copy which no rule asked for. */
export const NO_STATION = "";

/** The station of a rule, a ticket or a mapping, which the API and saved records spell this way. */
export function stationOf({ remotePrinterId }) {
	return remotePrinterId;
}

/**
 * The places in `order.items` of what a rule prints, or null if it prints everything. An item that
 * no kitchen rule for this type of order would print goes to all of them, so none is left off.
 */
export function itemIndexesFor(rule, order, rules) {
	if (isReceiptRule(rule) || printsEverything(rule)) return null;
	const rulesForType = rules.filter(
		(other) => !isReceiptRule(other) && other.orderTypes.includes(order.type),
	);
	const isListedHere = listedBy([rule]);
	const isListedAnywhere = listedBy(rulesForType);
	return indexesOf(order, (item) => isListedHere(item) || !isListedAnywhere(item));
}

/** A ticket's `itemIndexes` without the items that other tickets print. */
export function itemIndexesLeft(ticket, others, order) {
	if (others.length === 0) return ticket.itemIndexes;
	return indexesOf(order, (_item, index) => isOnAny([ticket], index) && !isOnAny(others, index));
}

/** The items for a job's paper: its ticket's, or else all of its station's, or else all. */
export function itemsToPrint({ ticketId, station }, order) {
	const atStation = order.tickets.filter(
		(ticket) => ticket.kind === "order" && stationOf(ticket) === station,
	);
	if (atStation.length === 0) return order.items;
	const own = atStation.find(({ id }) => id === ticketId);
	return itemsOn(own ? [own] : atStation, order);
}

export function itemsOn(tickets, { items }) {
	return items.filter((_item, index) => isOnAny(tickets, index));
}

function printsEverything({ categories = [] }) {
	return categories.length === 0;
}

/** A test of whether any of these rules asks for an item. */
function listedBy(rules) {
	if (rules.some(printsEverything)) return () => true;
	const listed = new Set(rules.flatMap((rule) => rule.categories).map(nameKey));
	return ({ category }) => Boolean(category) && listed.has(nameKey(category));
}

function isOnAny(tickets, index) {
	return tickets.some(({ itemIndexes }) => !itemIndexes || itemIndexes.includes(index));
}

export function indexesOf({ items }, isWanted) {
	return [...items.keys()].filter((index) => isWanted(items[index], index));
}
