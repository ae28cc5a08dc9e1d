// A reservation's hold is the span for which it takes up its table and its seats.
import { dayBounds, HOUR, localDate, LONGEST_DAY, MINUTE } from "../time.js";
import { isActive } from "./states.js";

export const MEAL_LENGTH = 90 * MINUTE;

const TIME_TO_LEAVE = 15 * MINUTE;
const LONGEST_SITTING = 6 * HOUR;

/**
 * The `{start, end}` of an active reservation. A party that outstays its meal is expected to leave
 * soon. One that nobody marks as completed is let go once its day is over and it can't still be there.
 */
export function holdOf({ state, time, seatedAt }, { timezone, now }) {
	const start = Date.parse(state === "seated" ? seatedAt : time);
	const mealEnd = start + MEAL_LENGTH;
	if (state === "booked") return { start, end: mealEnd };

	const dayEnd = dayBounds(localDate(start, timezone), timezone).end;
	const letGoAt = Math.max(dayEnd, start + LONGEST_SITTING);
	return { start, end: Math.min(Math.max(mealEnd, now + TIME_TO_LEAVE), letGoAt) };
}

/** The reservations whose holds overlap a span. */
export function holdingDuring(span, reservations, context) {
	return reservations.filter(isActive).filter((reservation) => {
		const hold = holdOf(reservation, context);
		return hold.start < span.end && span.start < hold.end;
	});
}

export function holdingAt(instant, reservations, context) {
	return holdingDuring({ start: instant, end: instant + 1 }, reservations, context);
}

/** The times within which a reservation's hold can meet that of one in `span`. */
export function reachOf({ start, end }) {
	return { start: start - LONGEST_DAY, end: end + LONGEST_DAY };
}

/** The most guests that these reservations have in the restaurant at once. */
export function peakGuests(reservations, context) {
	const comingsAndGoings = reservations.flatMap((reservation) => {
		const { start, end } = holdOf(reservation, context);
		return [
			{ at: start, change: reservation.partySize },
			{ at: end, change: -reservation.partySize },
		];
	});
	// One party may take another's seats at the very moment that it leaves.
	comingsAndGoings.sort((a, b) => a.at - b.at || a.change - b.change);

	let guests = 0;
	let peak = 0;
	for (const { change } of comingsAndGoings) {
		guests += change;
		peak = Math.max(peak, guests);
	}
	return peak;
}
