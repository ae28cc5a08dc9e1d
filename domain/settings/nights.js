// Hours are stored by calendar day, so Friday 18:00–02:00 is one interval on Friday and another on
// Saturday. They are edited by night, so that the late hours go wherever Friday's do.
import { LATEST_DAY_END } from "../businessDay.js";
import {
	DAY_END,
	DAY_START,
	inOrder,
	isClockTime,
	spansOf,
	tidyClockTime,
	WEEKDAYS,
} from "./hours.js";

/**
 * @typedef {object} Night
 * @property {object[]} intervals the day's own; while it is edited, whatever has been typed so far
 * @property {?string} lateUntil when an interval that runs to midnight closes on the next day
 */

export const BLANK_INTERVAL = { open: "", close: "" };
export const CLOSED_NIGHT = { intervals: [], lateUntil: null };

const NOON = "12:00";

/** The Night of a day, from its stored intervals and those of the days on either side. */
export function nightBetween(before, own, after) {
	return {
		intervals: lateClose(before, own) ? own.slice(1) : own,
		lateUntil: lateClose(own, after),
	};
}

/** The stored intervals of a night's day, which begin with the late hours of the night before. */
export function storedIntervals(nightBefore, night) {
	const own = inOrder(night.intervals.map(tidyInterval));
	const late = lateHoursOf(nightBefore);
	if (!late) return own;
	// Merged into an all-day interval, the late hours would be lost when that one is next edited.
	const afterwards = own
		.filter(({ close }) => close > late.close)
		.map(({ open, close }) => ({ open: open < late.close ? late.close : open, close }));
	return [late, ...afterwards];
}

/** The interval that a night puts on the next day, or null. */
export function lateHoursOf({ intervals, lateUntil }) {
	const runsToMidnight = intervals.map(tidyInterval).some(({ close }) => close === DAY_END);
	return lateUntil && runsToMidnight ? { open: DAY_START, close: lateUntil } : null;
}

/** The seven stored days as nights, each with its `day`. */
export function weekAsNights(days) {
	const on = (day) => days[day].intervals;
	return WEEKDAYS.map((day) => ({
		day,
		...nightBetween(on(dayBefore(day)), on(day), on(dayAfter(day))),
	}));
}

/** A `dayEndsAt` that would cover the latest of these nights, or null if this one does as well. */
export function laterDayEndFor(nights, dayEndsAt = 0) {
	const closingHours = nights.map(({ lateUntil }) => {
		const [hour, minute] = (lateUntil ?? DAY_START).split(":").map(Number);
		return Math.ceil(hour + minute / 60);
	});
	const needed = Math.min(Math.max(...closingHours), LATEST_DAY_END);
	return needed > dayEndsAt ? needed : null;
}

/** The stored days that these seven nights would change. */
export function changedDays(days, nights) {
	return WEEKDAYS.map((day) => ({
		day,
		intervals: storedIntervals(nights[dayBefore(day)], nights[day]),
	})).filter(({ day, intervals }) => spansOf(intervals) !== spansOf(days[day].intervals));
}

/** The interval that was typed as running past midnight, if there is one. */
export function overnightInterval({ intervals }) {
	return intervals.map(tidyInterval).find(isOvernight);
}

export function splitAtMidnight(night) {
	const intervals = night.intervals.map(tidyInterval);
	return {
		...night,
		intervals: intervals.map((own) => (isOvernight(own) ? { ...own, close: DAY_END } : own)),
		lateUntil: overnightInterval(night).close,
	};
}

/** Nothing closes as its day starts, so a close at 00:00 means the day's end. */
export function tidyInterval(typed) {
	const close = tidyClockTime(typed.close);
	return { open: tidyClockTime(typed.open), close: close === DAY_START ? DAY_END : close };
}

export function dayBefore(day) {
	return WEEKDAYS.at(day - 1);
}

function dayAfter(day) {
	return (day + 1) % WEEKDAYS.length;
}

/** When a day's last interval closes on the next day, or null if it doesn't run on. */
function lateClose(intervals, nextIntervals) {
	const [last, first] = [intervals.at(-1), nextIntervals[0]];
	if (last?.close !== DAY_END || first?.open !== DAY_START) return null;
	return isOvernight({ open: last.open, close: first.close }) ? first.close : null;
}

/** A night ends by noon. From 18:00 to 15:00 is more likely a slip of the finger. */
function isOvernight({ open, close }) {
	return isClockTime(open) && isClockTime(close) && open < DAY_END && close < open && close <= NOON;
}
