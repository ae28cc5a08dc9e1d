// What the day view works out from one day's reservations.
import { searchWords } from "../search.js";
import { MINUTE } from "../time.js";
import { isActive } from "./states.js";
import { tableHolder, tableKey } from "./tables.js";

const LATE_AFTER = 5 * MINUTE;
const SOON = 60 * MINUTE;

/** The guests who came or are still expected. */
export function coverCount(reservations) {
	return reservations
		.filter(({ state }) => state !== "cancelled" && state !== "no_show")
		.reduce((covers, { partySize }) => covers + partySize, 0);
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

/** Those with every word of the query somewhere in their name, table or phone number. */
export function searchReservations(reservations, query) {
	const words = searchWords(query);
	if (words.length === 0) return reservations;
	return reservations.filter(({ name, tableLabel, phone }) => {
		const texts = [name, tableLabel, phone].map((text) => searchWords(text ?? "").join(""));
		return words.every((word) => texts.some((text) => text.includes(word)));
	});
}

/** Each table with its `holder` at an instant and the `nextBooking` after it, where it has them. */
export function tablesAt(tables, reservations, instant, timezone) {
	const byTable = new Map(tables.map(({ label }) => [tableKey(label), []]));
	for (const reservation of reservations) {
		if (reservation.tableLabel) byTable.get(tableKey(reservation.tableLabel))?.push(reservation);
	}

	return tables.map((table) => {
		const own = byTable.get(tableKey(table.label)).sort(earliestFirst);
		const holder = tableHolder(table.label, own, instant, timezone);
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
