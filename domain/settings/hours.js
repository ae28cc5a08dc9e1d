// Opening hours are [{ day, intervals: [{ open, close }] }]. Day 0 is Sunday. Times are "HH:MM",
// which sort as text, and "24:00" closes a day.
import { addDays, localDate, localTime, weekday } from "../time.js";

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
export const MAX_INTERVALS = 3;
export const DAY_START = "00:00";
export const DAY_END = "24:00";
export const CLOCK_TIME = /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/;

export const ALWAYS_OPEN = WEEKDAYS.map((day) => ({
	day,
	intervals: [{ open: DAY_START, close: DAY_END }],
}));

export function isOpenAt(days, instant, timezone) {
	const time = localTime(instant, timezone);
	const intervals = intervalsOn(weekday(localDate(instant, timezone)), days);
	return intervals.some(({ open, close }) => open <= time && time < close);
}

/** The `{date, time}` at which the next interval opens, or null if no day has one. */
export function nextOpening(days, instant, timezone) {
	const today = localDate(instant, timezone);
	const time = localTime(instant, timezone);
	for (let ahead = 0; ahead <= WEEKDAYS.length; ahead += 1) {
		const date = addDays(today, ahead);
		const intervals = intervalsOn(weekday(date), wholeWeek(days));
		const next = intervals.find(({ open }) => ahead > 0 || open > time);
		if (next) return { date, time: next.open };
	}
	return null;
}

/** All seven days in order, each with its intervals in order. A day left out is closed. */
export function wholeWeek(days) {
	const byOpening = (first, second) => (first.open < second.open ? -1 : 1);
	return WEEKDAYS.map((day) => ({ day, intervals: [...intervalsOn(day, days)].sort(byOpening) }));
}

/** Intervals that only touch don't overlap. */
export function intervalsOverlap(first, second) {
	return first.open < second.close && second.open < first.close;
}

export function isOvernight({ open, close }) {
	return close < open;
}

/** The two halves of an overnight interval. `nextDay` is null when it closes at midnight. */
export function splitOvernight({ open, close }) {
	return {
		sameDay: { open, close: DAY_END },
		nextDay: close === DAY_START ? null : { open: DAY_START, close },
	};
}

/** Reads "9", "930", "9.30", "9h30" and "9:30 pm" as "HH:MM". Other text comes back as it is. */
export function tidyClockTime(text) {
	const typed = text.normalize("NFKC").toLowerCase().trim().replace(/\s+/g, " ");
	const match = /^(\d{1,2}) ?[:.,h]? ?(\d\d)? ?(?:([ap])\.?m?\.?)?$/.exec(typed);
	if (!match) return text;
	const [, typedHour, minutes = "00", half] = match;
	if (half && Number(typedHour) > 12) return text;
	const hour = half ? (Number(typedHour) % 12) + (half === "p" ? 12 : 0) : typedHour;
	return `${String(hour).padStart(2, "0")}:${minutes}`;
}

export function isClockTime(text) {
	return typeof text === "string" && CLOCK_TIME.test(text);
}

function intervalsOn(day, days) {
	return days.find((entry) => entry.day === day)?.intervals ?? [];
}
