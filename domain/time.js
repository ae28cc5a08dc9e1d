// An "instant" is an ISO 8601 string or milliseconds; a "date" is YYYY-MM-DD.
// moment-timezone carries its own zone data, which Hermes cannot be trusted to have.
import moment from "moment-timezone";

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
/** The one on which the clocks go back. */
export const LONGEST_DAY = 25 * HOUR;

const DATE = "YYYY-MM-DD";

export function toIso(instant) {
	return new Date(instant).toISOString();
}

export function startOfMinute(milliseconds) {
	return milliseconds - (milliseconds % MINUTE);
}

/** Never negative, so that a wait still ends after the tablet's clock has been set back. */
export function gapBetween(first, second) {
	return Math.abs(second - first);
}

export function localDate(instant, timezone) {
	return formatInstant(instant, timezone, DATE);
}

/** "HH:MM" on the restaurant's wall clock. */
export function localTime(instant, timezone) {
	return formatInstant(instant, timezone, "HH:mm");
}

export function wallClockAt(instant, timezone) {
	return { date: localDate(instant, timezone), time: localTime(instant, timezone) };
}

/** Milliseconds of the moment that the restaurant's wall clock shows `time` on `date`. */
export function instantAt(date, time, timezone) {
	return moment.tz(`${date}T${time}`, timezone).valueOf();
}

export function addDays(date, days) {
	return moment.utc(date).add(days, "days").format(DATE);
}

/** Milliseconds from `start` up to, but without, `end`. A clock change makes it 23 or 25 hours. */
export function dayBounds(date, timezone) {
	return {
		start: instantAt(date, "00:00", timezone),
		end: instantAt(addDays(date, 1), "00:00", timezone),
	};
}

export function isWithin({ start, end }, isoTime) {
	return start <= Date.parse(isoTime) && Date.parse(isoTime) < end;
}

export function isSameYear(date, otherDate) {
	return date.slice(0, 4) === otherDate.slice(0, 4);
}

/** 0 is Sunday. */
export function weekday(date) {
	return new Date(date).getUTCDay();
}

/** Years stop at 2999, well short of where adding a day would need a fifth digit. */
export function isDate(text) {
	return /^[12]/.test(text) && moment.utc(text, DATE, true).isValid();
}

/** An ISO 8601 time with its offset. Without one, it would mean another moment in each zone. */
export function isInstant(text) {
	const hasOffset = /^\d{4}-\d\d-\d\d[T ][\d:.]+(Z|[+-]\d\d:?\d\d)$/.test(text);
	return hasOffset && isDate(text.slice(0, DATE.length)) && !Number.isNaN(Date.parse(text));
}

/** The zone's proper spelling, such as "Europe/Paris", or undefined when there is no such zone. */
export function timezoneNamed(name) {
	return moment.tz.zone(name)?.name;
}

/** @param {string} pattern a Moment pattern, such as "dddd D MMMM" */
export function formatDate(date, pattern) {
	return moment.utc(date).format(pattern);
}

export function formatInstant(instant, timezone, pattern) {
	return moment.tz(instant, timezone).format(pattern);
}

/** "M:SS", for a young order's age and for countdowns. */
export function formatStopwatch(milliseconds) {
	const seconds = Math.max(0, Math.floor(milliseconds / SECOND));
	return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

/** "6 min", "1 h 05" or "3 d". */
export function formatElapsed(milliseconds) {
	const minutes = Math.max(0, Math.floor(milliseconds / MINUTE));
	if (milliseconds < HOUR) return `${minutes} min`;
	if (milliseconds >= DAY) return `${Math.floor(milliseconds / DAY)} d`;
	return `${Math.floor(minutes / 60)} h ${String(minutes % 60).padStart(2, "0")}`;
}
