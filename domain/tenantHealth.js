// How a restaurant is doing, as someone who looks after many of them needs to know it.
import { timeToCook } from "./orders/promise.js";
import { openSince } from "./settings/hours.js";
import { gapBetween, MINUTE } from "./time.js";

// Polls are recorded twice a minute, and a short loss of Wi-Fi is no news.
const TABLET_GONE_AFTER = 2 * MINUTE;
const IGNORED_AFTER = 3 * MINUTE;

/** Whether some tablet is watching for the restaurant's orders. */
export function isWatched({ lastSeenAt }, now) {
	return lastSeenAt !== null && gapBetween(Date.parse(lastSeenAt), now) < TABLET_GONE_AFTER;
}

export function failedTicketCount({ tickets }) {
	return tickets.filter(({ state }) => state === "failed").length;
}

/** When a new order that rings began to. One for later was quiet while the restaurant was closed. */
export function ringingSince(order, { tenant, hours }, now) {
	const placedAt = Date.parse(order.createdAt);
	if (!order.requestedFor) return placedAt;
	const openedAt = openSince(hours, { start: placedAt, end: now }, tenant.timezone);
	return Math.min(openedAt, timeToCook(order, tenant, placedAt));
}

// The worst first.
const CONCERNS = {
	ignoredOrders: ({ oldestWaitingAt }, now) =>
		oldestWaitingAt !== null && now - Date.parse(oldestWaitingAt) >= IGNORED_AFTER,
	failedTickets: ({ failedTickets }) => failedTickets > 0,
	noTablet: (health, now) =>
		!["closed", "paused"].includes(health.reason) && !isWatched(health, now),
	missedOrders: ({ missedToday }) => missedToday > 0,
	paused: ({ reason }) => reason === "paused",
};
const CONCERN_NAMES = Object.keys(CONCERNS);

/** The names of what needs attention in one entry of `GET /tenant-health`, the worst first. */
export function concernsOf(health, now) {
	return CONCERN_NAMES.filter((name) => CONCERNS[name](health, now));
}

/**
 * Puts the worst concern first and, of ignored orders, the oldest. The rest keep their order.
 * @param {{health?: object, concerns: string[]}[]} rows
 */
export function neediestFirst(rows) {
	const withWorst = (name) => rows.filter(({ concerns: [worst] }) => worst === name);
	const waitingSince = ({ health }) => Date.parse(health.oldestWaitingAt);
	const [ignored, ...others] = CONCERN_NAMES.map(withWorst);
	return [
		...ignored.sort((a, b) => waitingSince(a) - waitingSince(b)),
		...others.flat(),
		...rows.filter(({ concerns }) => concerns.length === 0),
	];
}
