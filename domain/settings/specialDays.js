// A special day is `{date, intervals}`. From midnight to midnight, it takes its weekday's place.
import { invalidField } from "../validation.js";
import { inOrder } from "./hours.js";

export const MAX_SPECIAL_DAYS = 366;

/** The earliest first, each with its intervals in order. */
export function inDateOrder(specialDays) {
	return specialDays
		.map(({ date, intervals }) => ({ date, intervals: inOrder(intervals) }))
		.sort((first, second) => (first.date < second.date ? -1 : 1));
}

/** A change with null intervals gives its date the usual hours again. Past dates are dropped. */
export function withSpecialDays(specialDays, changes, today) {
	const unchanged = specialDays.filter(
		({ date }) => date >= today && !changes.some((change) => change.date === date),
	);
	const kept = [...unchanged, ...changes.filter(({ intervals }) => intervals !== null)];
	if (kept.length > MAX_SPECIAL_DAYS) {
		throw invalidField("days", `There can be at most ${MAX_SPECIAL_DAYS} special days`);
	}
	return inDateOrder(kept);
}
