// A "week" is all seven days of the opening hours, Sunday first. While it is being edited, its
// times are whatever has been typed so far.
import {
	DAY_END,
	DAY_START,
	isClockTime,
	isOvernight,
	MAX_INTERVALS,
	splitOvernight,
	tidyClockTime,
	WEEKDAYS,
} from "./hours.js";

export const BLANK_INTERVAL = { open: "", close: "" };

export function dayAfter(day) {
	return (day + 1) % WEEKDAYS.length;
}

/** The week with these days in place of its own. */
export function withDays(week, days) {
	return week.map((own) => days.find(({ day }) => day === own.day) ?? own);
}

export function tidyInterval({ open, close }) {
	return { open: tidyClockTime(open), close: tidyClockTime(close) };
}

/**
 * How to mend a day's interval that runs past midnight, or null if it does not.
 * - `days`: the days that the split changes.
 * - `carried`: the part after midnight, or null if it closes at midnight.
 * - `fits`: whether the next day has room for that part.
 */
export function overnightSplit(week, day, position) {
	const interval = tidyInterval(week[day].intervals[position]);
	if (!hasClockTimes(interval) || !isOvernight(interval) || interval.open === DAY_END) return null;

	const { sameDay, nextDay: carried } = splitOvernight(interval);
	const days = [{ day, intervals: withInterval(week[day].intervals, position, sameDay) }];
	if (carried) days.push(openedUntil(week[dayAfter(day)], carried.close));
	return { days, carried, fits: days.every(({ intervals }) => intervals.length <= MAX_INTERVALS) };
}

export function withInterval(intervals, position, interval) {
	return intervals.map((own, index) => (index === position ? interval : own));
}

/** The day, also open from midnight until `time`. Intervals that this reaches become one. */
function openedUntil({ day, intervals }, time) {
	const tidied = intervals.map(tidyInterval);
	const reached = tidied.filter(
		(own) => hasClockTimes(own) && !isOvernight(own) && own.open <= time,
	);
	const others = tidied.filter((own) => !reached.includes(own));
	const close = reached.reduce((latest, own) => (own.close > latest ? own.close : latest), time);
	return { day, intervals: [{ open: DAY_START, close }, ...others] };
}

function hasClockTimes({ open, close }) {
	return isClockTime(open) && isClockTime(close);
}
