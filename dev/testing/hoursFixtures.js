export const [SUNDAY, MONDAY, TUESDAY, FRIDAY, SATURDAY] = [0, 1, 2, 5, 6];

/** One day's opening hours, such as `on(MONDAY, "11:00–15:00", "18:00–22:00")`. */
export function on(day, ...spans) {
	return { day, intervals: spans.map(interval) };
}

/** A special day, which is closed if it has no spans. */
export function onDate(date, ...spans) {
	return { date, intervals: spans.map(interval) };
}

export function interval(span) {
	const [open, close] = span.split("–");
	return { open, close };
}
