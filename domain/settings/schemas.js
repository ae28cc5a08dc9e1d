import { PAUSE_MINUTES } from "../ordering.js";
import { MAX_PREP_MINUTES, MIN_PREP_MINUTES } from "../orders/promise.js";
import { ORDER_TYPES } from "../orders/status.js";
import { tableKey } from "../reservations/tables.js";
import {
	amount,
	choice,
	flag,
	ifText,
	list,
	optionalText,
	record,
	requiredText,
	wholeNumber,
} from "../validation.js";
import { intervalsOverlap, isClockTime, MAX_INTERVALS, tidyClockTime, WEEKDAYS } from "./hours.js";

const MAX_ZONES = 200;
const MAX_TABLES = 500;
const MAX_SEATS = 100;
const MAX_RULES = 50;
const MAX_COPIES = 10;
const MAX_BUSY_EXTRA_MINUTES = 120;
const MAX_BUSY_MINUTES = 24 * 60;

const interval = record({
	open: clockTime("Opening time"),
	close: clockTime("Closing time").test(
		"afterOpen",
		"Close must be after open",
		(close, { parent: { open } }) => !isClockTime(open) || !isClockTime(close) || open < close,
	),
});

/** One day's intervals. An overlap is reported on the `open` of the later entry. */
const intervals = list("A day", interval, MAX_INTERVALS).test(
	"overlap",
	(entries, { path, createError }) => {
		// yup runs a list's tests even when its entries are at fault.
		const isSound = (entry) =>
			isClockTime(entry?.open) && isClockTime(entry.close) && entry.open < entry.close;
		const index = indexOfClash(
			entries,
			(first, second) => isSound(first) && isSound(second) && intervalsOverlap(first, second),
		);
		return (
			index === -1 ||
			createError({ path: `${path}[${index}].open`, message: "Intervals may not overlap" })
		);
	},
);

export const openingHoursSchema = record({
	days: list("Days", record({ day: wholeNumber("Day", 0, 6), intervals }), WEEKDAYS.length).test(
		unique("day", "This day is listed twice"),
	),
});

export const workflowSchema = record({
	autoAccept: flag("Auto-accept"),
	defaultPrepMinutes: wholeNumber("Prep minutes", MIN_PREP_MINUTES, MAX_PREP_MINUTES),
	usePreparing: flag("The Preparing step"),
	pauseWhenUnwatched: flag("Pause when unwatched"),
});

export const zonesSchema = record({
	zones: listWithIds("Zones", MAX_ZONES, {
		name: requiredText("Zone name"),
		fee: amount("Fee"),
		minOrder: amount("Minimum order"),
		active: flag("Active"),
	}),
});

export const tablesSchema = record({
	tables: listWithIds("Tables", MAX_TABLES, {
		label: requiredText("Table label"),
		seats: wholeNumber("Seats", 1, MAX_SEATS),
	}).test(unique("label", "Another table has this label", tableKey)),
});

export const printRulesSchema = record({
	rules: listWithIds("Rules", MAX_RULES, {
		remotePrinterId: requiredText("Printer ID"),
		trigger: choice("Trigger", ["on_new", "on_accept"]),
		orderTypes: list("Order types", choice("Order type", ORDER_TYPES), ORDER_TYPES.length).min(
			1,
			"Choose at least one order type",
		),
		copies: wholeNumber("Copies", 1, MAX_COPIES),
	}),
});

/** Null minutes pause until someone resumes. */
export const pauseSchema = record({ minutes: choice("Minutes", PAUSE_MINUTES).nullable() });

export const busySchema = record({
	extraMinutes: wholeNumber("Extra minutes", 0, MAX_BUSY_EXTRA_MINUTES),
	minutes: wholeNumber("Minutes", 1, MAX_BUSY_MINUTES).when("extraMinutes", {
		is: 0,
		then: () => wholeNumber("Minutes", 0, MAX_BUSY_MINUTES).notRequired(),
	}),
});

function clockTime(label) {
	return requiredText(label)
		.transform(ifText(tidyClockTime))
		.test("clockTime", `${label} must be a 24-hour time, such as 18:30`, isClockTime);
}

function listWithIds(label, maxLength, fields) {
	const entry = record({ id: optionalText("ID"), ...fields });
	return list(label, entry, maxLength).test(unique("id", "Another entry has this ID"));
}

/** A list's test that no two entries share a value in `field`. Text is compared by `keyOf`. */
function unique(field, message, keyOf = String) {
	return (entries, { path, createError }) => {
		const keys = entries.map((entry) => entry?.[field] ?? null).map(ifText(keyOf));
		const index = indexOfClash(keys, (first, second) => first !== null && first === second);
		return index === -1 || createError({ path: `${path}[${index}].${field}`, message });
	};
}

/** The index of the first entry that clashes with an earlier one, or -1. */
function indexOfClash(entries, clash) {
	return entries.findIndex((entry, index) =>
		entries.slice(0, index).some((earlier) => clash(earlier, entry)),
	);
}
