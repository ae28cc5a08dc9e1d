import { itemsLeftToMake } from "../changes/partReady.js";
import { sumOf } from "../money.js";
import { nameKey } from "../names.js";
import { HOUR, MINUTE } from "../time.js";
import { agesFrom, releasedAt, wantedAt } from "./later.js";
import { awaitsSlip } from "./slips.js";
import { isInKitchen, isOpen } from "./status.js";

/** The board's lanes, left to right, each with the statuses that it holds. */
export const LANES = {
	new: ["new"],
	accepted: ["accepted"],
	preparing: ["preparing"],
	ready: ["ready"],
	out: ["out_for_delivery", "collected"],
};

/** "today" also keeps earlier orders that are still open, so these filters hide nothing. */
export const NO_FILTERS = { type: "all", period: "today" };

export function passesFilters(order, { type, period }, now) {
	if (type !== "all" && order.type !== type) return false;
	return period === "today" || now - Date.parse(wantedAt(order)) <= 2 * HOUR;
}

/** Numbers count up, so they also settle two orders placed in the same millisecond. */
export function oldestFirst(a, b) {
	return Number(a.number) - Number(b.number);
}

/** How a lane is sorted: the kitchen's two by due time, and the others oldest first. */
export function turnIn(lane) {
	return lane === "accepted" || lane === "preparing" ? soonestDueFirst : oldestFirst;
}

/** An order whose Accept is still on its way has no promise yet, and goes last. */
function soonestDueFirst(a, b) {
	const dueAt = ({ promisedAt }) => (promisedAt ? Date.parse(promisedAt) : Number.MAX_SAFE_INTEGER);
	return dueAt(a) - dueAt(b) || oldestFirst(a, b);
}

export function isWantedSince(order, instant) {
	return Date.parse(wantedAt(order)) >= instant;
}

/** Placed since then or, if it is for later, released since then. */
export function beganSince(order, instant) {
	return Date.parse(agesFrom(order)) >= instant;
}

/** An earlier day's order is kept for an hour after it ends, and until its slip has printed. */
export function isWorthKeeping(order, todayStart, now) {
	return (
		isOpen(order) ||
		isWantedSince(order, todayStart) ||
		awaitsSlip(order, todayStart) ||
		now - Date.parse(order.updatedAt) < HOUR
	);
}

/** Whole minutes from accepted to ready over today's orders, or null before the first is ready. */
export function averagePrepMinutes(orders, todayStart) {
	const prepTimes = orders
		.filter((order) => order.readyAt && beganSince(order, todayStart))
		.map((order) => Date.parse(order.readyAt) - Date.parse(releasedAt(order) ?? order.acceptedAt));
	if (prepTimes.length === 0) return null;
	return Math.round(prepTimes.reduce((sum, time) => sum + time) / prepTimes.length / MINUTE);
}

export function hasNote({ note, items }) {
	return Boolean(note) || items.some((item) => item.note);
}

export function itemCount({ items }) {
	return sumOf(items, "qty");
}

/** `{name, qty}` for each dish that the kitchen has yet to finish, the most wanted first. */
export function itemsToCook(orders) {
	const dishes = new Map();
	for (const { name, qty } of orders.filter(isInKitchen).flatMap(itemsLeftToMake)) {
		const key = nameKey(name);
		const dish = dishes.get(key) ?? { name, qty: 0 };
		dishes.set(key, { ...dish, qty: dish.qty + qty });
	}
	return [...dishes.values()].sort((a, b) => b.qty - a.qty || (a.name < b.name ? -1 : 1));
}
