// The restaurant's day, which may end after midnight. Orders and money follow it; reservations and
// opening hours keep to the calendar.
import { addDays, instantAt, localDate } from "./time.js";

/**
 * @typedef {object} BusinessDay
 * @property {string} date the calendar date on which it starts
 * @property {number} start
 * @property {number} end the next day's start
 */

export const LATEST_DAY_END = 6;

/** @returns {BusinessDay} */
export function businessDayOn(date, { timezone, workflow }) {
	const time = dayEndTime(workflow.dayEndsAt);
	return {
		date,
		start: instantAt(date, time, timezone),
		end: instantAt(addDays(date, 1), time, timezone),
	};
}

/** @returns {BusinessDay} the one that `milliseconds` falls in */
export function businessDayAt(milliseconds, tenant) {
	const day = businessDayOn(localDate(milliseconds, tenant.timezone), tenant);
	return milliseconds < day.start ? businessDayOn(addDays(day.date, -1), tenant) : day;
}

/** The same for any two tenants whose days are the same. */
export function dayRuleOf({ timezone, workflow }) {
	return `${timezone} ${dayEndTime(workflow.dayEndsAt)}`;
}

/** "04:00" for a `dayEndsAt` of 4. A workflow that 1.0.0 saved has none, and ends at midnight. */
export function dayEndTime(dayEndsAt = 0) {
	return `0${dayEndsAt}:00`;
}
