// Special days as nights. Closing a Saturday keeps Friday's late hours and takes away its own, so
// one night can change two stored dates.
import { addDays, localDate } from "../time.js";
import { intervalsOn, isOpenAt, MAX_INTERVALS, spansOf } from "./hours.js";
import { nightBetween, storedIntervals } from "./nights.js";

export function nightOn(date, hours) {
	return nightBetween(...datesAround(date).map((day) => intervalsOn(day, hours)));
}

export function usualNightOn(date, hours) {
	return nightOn(date, usual(hours));
}

/** The dates from today on whose nights are special, the earliest first. */
export function specialDates(hours, today) {
	const affected = new Set(hours.specialDays.flatMap(({ date }) => datesAround(date)));
	return [...affected].filter((date) => date >= today && isSpecial(date, hours)).sort();
}

/** A date that is stored only to carry the late hours of the night before is not. */
export function isSpecial(date, hours) {
	const spans = spansOf(intervalsOn(date, hours));
	// Such as Christmas on a weekday that is closed anyway, which must stay closed if that changes.
	const isPinned = isStored(date, hours) && spans === spansOf(intervalsOn(date, usual(hours)));
	const usualNight = usualNightOn(date, hours);
	return (
		isPinned ||
		nightOn(date, hours).lateUntil !== usualNight.lateUntil ||
		spans !== spansOf(storedIntervals(nightOn(addDays(date, -1), hours), usualNight))
	);
}

/** The changes to the special days that give a date this night or, with null, its usual one. */
export function changesForNight(date, night, hours) {
	const [before, , after] = datesAround(date);
	const wanted = night ?? usualNightOn(date, hours);
	const nightAfter = isSpecial(after, hours) ? nightOn(after, hours) : usualNightOn(after, hours);
	const own = { date, intervals: storedIntervals(nightOn(before, hours), wanted) };
	const next = { date: after, intervals: storedIntervals(wanted, nightAfter) };
	const unlessUsual = (day) => (isAsIn(usual(hours), day) ? { ...day, intervals: null } : day);

	return [night ? own : unlessUsual(own), ...(isAsIn(hours, next) ? [] : [unlessUsual(next)])];
}

/**
 * The changes to the special days that go with a new usual week. A stored date may hold a part of a
 * usual night beside a special one, and that part must follow the week.
 */
export function changesForWeek(days, hours) {
	const newWeek = usual({ days });
	const isSetApart = (date) => isStored(date, hours) && isSpecial(date, hours);

	function dayUnder(week, date) {
		const night = (on) => nightOn(on, isSetApart(on) ? hours : week);
		return { date, intervals: storedIntervals(night(addDays(date, -1)), night(date)) };
	}

	// Any other date was given by the web admin, from midnight to midnight.
	const isMadeOfNights = (date) => isAsIn(hours, dayUnder(usual(hours), date));
	const isNeeded = (day) => isSetApart(day.date) || !isAsIn(newWeek, day);
	const affected = new Set(hours.specialDays.flatMap(({ date }) => [date, addDays(date, 1)]));
	return [...affected]
		.filter(isMadeOfNights)
		.map((date) => dayUnder(newWeek, date))
		.filter(({ intervals }) => intervals.length <= MAX_INTERVALS)
		.map((day) => (isNeeded(day) ? day : { ...day, intervals: null }));
}

/** Whether changing a date's night leaves something at `instant` outside the opening hours. */
export function isShutOut(instant, { changes, hours, timezone }) {
	// A date's first entry counts, and null intervals fall back to the usual week.
	const changed = { ...hours, specialDays: [...changes, ...hours.specialDays] };
	const isOnThatDate = localDate(instant, timezone) === changes[0].date;
	return (
		!isOpenAt(changed, instant, timezone) && (isOnThatDate || isOpenAt(hours, instant, timezone))
	);
}

function isAsIn(hours, { date, intervals }) {
	return spansOf(intervals) === spansOf(intervalsOn(date, hours));
}

function isStored(date, { specialDays }) {
	return specialDays.some((special) => special.date === date);
}

function usual(hours) {
	return { ...hours, specialDays: [] };
}

function datesAround(date) {
	return [addDays(date, -1), date, addDays(date, 1)];
}
