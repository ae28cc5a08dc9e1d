// An interval is `{open, close}`. Times are "HH:MM", which sort as text, and "24:00" closes a day.
import { addDays, instantAt, wallClockAt, weekday } from "../time.js";

/**
 * @typedef {object} Hours
 * @property {{day: number, intervals: object[]}[]} days the usual week; day 0 is Sunday
 * @property {{date: string, intervals: object[]}[]} specialDays the dates that differ from it
 */

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
export const MAX_INTERVALS = 3;
export const DAY_START = "00:00";
export const DAY_END = "24:00";
export const CLOCK_TIME = /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/;

export const ALWAYS_OPEN = WEEKDAYS.map((day) => ({
	day,
	intervals: [{ open: DAY_START, close: DAY_END }],
}));

const DAYS_LOOKED_AHEAD = 366;

/** @param {Hours} hours */
export function isOpenAt(hours, instant, timezone) {
	return isOpenWhen(hours, wallClockAt(instant, timezone));
}

export function isOpenWhen(hours, wallClock) {
	return intervalAt(wallClock, hours) !== undefined;
}

/** From when in a span it was open without a break until the end. That is `end` if it was closed. */
export function openSince(hours, { start, end }, timezone) {
	if (end <= start) return start;
	const justBefore = wallClockAt(end - 1, timezone);
	const interval = intervalAt(justBefore, hours);
	const opening = interval ? instantAt(justBefore.date, interval.open, timezone) : end;
	return opening < end ? openSince(hours, { start, end: opening }, timezone) : end;
}

/** The `{date, time}` at which the next interval opens, or null if none does within a year. */
export function nextOpening(hours, instant, timezone) {
	const { date: today, time } = wallClockAt(instant, timezone);
	for (let ahead = 0; ahead <= DAYS_LOOKED_AHEAD; ahead += 1) {
		const date = addDays(today, ahead);
		const next = intervalsOn(date, hours).find(({ open }) => ahead > 0 || open > time);
		if (next) return { date, time: next.open };
	}
	return null;
}

/** A date's intervals, in order. */
export function intervalsOn(date, { days, specialDays }) {
	const special = specialDays.find((entry) => entry.date === date);
	return inOrder(special?.intervals ?? usualIntervals(weekday(date), days));
}

/** All seven days in order, each with its intervals in order. A day left out is closed. */
export function wholeWeek(days) {
	return WEEKDAYS.map((day) => ({ day, intervals: inOrder(usualIntervals(day, days)) }));
}

/** The week with these days in place of its own. */
export function withDays(week, days) {
	return week.map((own) => days.find(({ day }) => day === own.day) ?? own);
}

/** "11:00–15:00, 18:00–22:00". */
export function spansOf(intervals) {
	return intervals.map(({ open, close }) => `${open}–${close}`).join(", ");
}

export function inOrder(intervals) {
	return [...intervals].sort((first, second) => (first.open < second.open ? -1 : 1));
}

/** Intervals that only touch don't overlap. */
export function intervalsOverlap(first, second) {
	return first.open < second.close && second.open < first.close;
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

function intervalAt({ date, time }, hours) {
	return intervalsOn(date, hours).find(({ open, close }) => open <= time && time < close);
}

function usualIntervals(day, days) {
	return days.find((entry) => entry.day === day)?.intervals ?? [];
}
