// What the day view works out from one day's reservations.
import { sumOf } from "../money.js";
import { matcherFor, reservationKeys, searchTerms } from "../search.js";
import { dayBounds, isWithin, localDate, MINUTE } from "../time.js";
import { holdingAt, holdingDuring, MEAL_LENGTH } from "./holds.js";
import { isActive } from "./states.js";
import { tableKey } from "./tables.js";

const LATE_AFTER = 5 * MINUTE;
const SOON = 60 * MINUTE;

/**
 * Picks out a date's own `reservations`, and its `neighbours`: those of other days that may hold a
 * table during it, or during a meal that starts in it.
 */
export function dayOf(date, reservations, timezone) {
	const { start, end } = dayBounds(date, timezone);
	const isOwn = ({ time }) => isWithin({ start, end }, time);
	const others = reservations.filter((reservation) => !isOwn(reservation));
	const span = { start, end: end + MEAL_LENGTH };
	return {
		reservations: reservations.filter(isOwn),
		// Holds as they will be at midnight, so that a list fetched before then is right after it.
		neighbours: holdingDuring(span, others, { timezone, now: start }),
	};
}

/** Whether it is too early to seat a booking or call it a no-show. One for 00:10 is due at 23:50. */
export function isForLaterDay({ state, time }, { timezone, now }) {
	if (state !== "booked" || Date.parse(time) - now <= MEAL_LENGTH) return false;
	return localDate(time, timezone) > localDate(now, timezone);
}

/** The guests who came or are still expected. */
export function coverCount(reservations) {
	const counting = reservations.filter(({ state }) => state !== "cancelled" && state !== "no_show");
	return sumOf(counting, "partySize");
}

/** By time, with the finished ones last, so that lunch does not bury the evening's arrivals. */
export function inServiceOrder(reservations) {
	const sorted = [...reservations].sort(earliestFirst);
	return [...sorted.filter(isActive), ...sorted.filter((reservation) => !isActive(reservation))];
}

/** Milliseconds since a party was due, or 0 until it counts as late. */
export function lateness({ state, time }, now) {
	const overdue = now - Date.parse(time);
	return state === "booked" && overdue >= LATE_AFTER ? overdue : 0;
}

/** Those that match a search by name, table or phone. */
export function searchReservations(reservations, typed) {
	const matches = matcherFor(searchTerms(typed));
	return reservations.filter((reservation) => matches(reservationKeys(reservation)));
}

/** Each table with its `holder` at an instant and the `nextBooking` after it, where it has them. */
export function tablesAt(tables, reservations, instant, context) {
	const byTable = new Map(tables.map(({ label }) => [tableKey(label), []]));
	for (const reservation of reservations) {
		if (reservation.tableLabel) byTable.get(tableKey(reservation.tableLabel))?.push(reservation);
	}

	return tables.map((table) => {
		const own = byTable.get(tableKey(table.label)).sort(earliestFirst);
		const holders = holdingAt(instant, own, context);
		const holder = holders.find(({ state }) => state === "seated") ?? holders[0];
		const nextBooking = own.find(
			({ state, time }) => state === "booked" && Date.parse(time) > instant,
		);
		const isNeededSoon = Boolean(nextBooking) && Date.parse(nextBooking.time) - instant < SOON;
		return { ...table, holder, nextBooking, isNeededSoon };
	});
}

/** The id settles a tie, so that a row keeps its place when it changes. */
function earliestFirst(a, b) {
	return Date.parse(a.time) - Date.parse(b.time) || (a.id < b.id ? -1 : 1);
}
