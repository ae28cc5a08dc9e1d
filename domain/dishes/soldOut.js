// A dish comes back by comparison with the clock, so nothing has to run at that moment.
import { businessDayAt } from "../businessDay.js";
import { isSameName, nameKey } from "../names.js";
import { oldestFirst } from "../orders/board.js";
import { canChange } from "../orders/status.js";
import { Refusal } from "../refusal.js";
import { toIso } from "../time.js";

/**
 * @typedef {object} SoldOut
 * @property {string} name of a dish or a modifier
 * @property {?string} until null for further notice
 */

export const UNTIL_DAY_ENDS = "day_end";

const MAX_SOLD_OUT = 500;

/** The entries that stand now and, given an order's `requestedFor`, will still stand then. */
export function soldOutAt(soldOut, now, requestedFor) {
	const instant = requestedFor ? Math.max(now, Date.parse(requestedFor)) : now;
	return soldOut.filter(({ until }) => until === null || Date.parse(until) > instant);
}

export function markSoldOut(soldOut, { name, until }, { tenant, now }) {
	const others = bringBack(soldOut, { name }, { now });
	if (others.length >= MAX_SOLD_OUT) {
		throw new Refusal("not_allowed", `At most ${MAX_SOLD_OUT} dishes can be sold out at once`);
	}
	return [
		...others,
		{ name, until: until === UNTIL_DAY_ENDS ? toIso(businessDayAt(now, tenant).end) : null },
	];
}

export function bringBack(soldOut, { name }, { now }) {
	return soldOutAt(soldOut, now).filter((entry) => !isSameName(entry.name, name));
}

/** What could run out for this line of an order. */
export function namesOn(item) {
	return [item.name, ...item.modifiers];
}

/** The entries that these items need. */
export function soldOutAmong(items, soldOut) {
	if (soldOut.length === 0) return [];
	const needed = new Set(items.flatMap(namesOn).map(nameKey));
	return soldOut.filter(({ name }) => needed.has(nameKey(name)));
}

/** The orders, not yet handed over, that can't wait for this entry's dish to be back. */
export function ordersNeeding(entry, orders, now) {
	const needsIt = ({ items, requestedFor }) =>
		soldOutAmong(items, soldOutAt([entry], now, requestedFor)).length > 0;
	return orders.filter(canChange).filter(needsIt).sort(oldestFirst);
}

export function assertInStock({ items, requestedFor }, { soldOut, now }) {
	const lacking = soldOutAmong(items, soldOutAt(soldOut, now, requestedFor));
	if (lacking.length > 0) throw new Refusal("sold_out", soldOutWords(lacking));
}

export function soldOutWords(entries) {
	return `Sold out: ${entries.map(({ name }) => name).join(", ")}`;
}
