import * as v from "valibot";
import { LATEST_DAY_END } from "../businessDay.js";
import { PAUSE_MINUTES } from "../ordering.js";
import { MAX_ANSWER_MINUTES, MIN_ANSWER_MINUTES } from "../orders/answering.js";
import { prepMinutes } from "../orders/schemas.js";
import { ORDER_TYPES } from "../orders/status.js";
import { LAYOUTS } from "../printing/layouts.js";
import { tableKey } from "../reservations/tables.js";
import {
	amount,
	calendarDate,
	checkTogether,
	choice,
	either,
	flag,
	ifText,
	list,
	optionalText,
	record,
	requiredText,
	strictRecord,
	textOrEmpty,
	wholeNumber,
} from "../validation.js";
import {
	CLOCK_TIME,
	intervalsOverlap,
	isClockTime,
	MAX_INTERVALS,
	tidyClockTime,
	WEEKDAYS,
} from "./hours.js";
import { MAX_SPECIAL_DAYS } from "./specialDays.js";

export const PRINT_TRIGGERS = ["on_new", "on_accept"];

const MAX_ZONES = 200;
const MAX_TABLES = 500;
const MAX_SEATS = 100;
const MAX_RULES = 50;
const MAX_COPIES = 10;
const MAX_CATEGORIES = 100;
const MAX_RECEIPT_LENGTH = 500;
const MAX_BUSY_EXTRA_MINUTES = 120;
const MAX_BUSY_MINUTES = 24 * 60;

const interval = v.pipe(
	record({ open: clockTime("Opening time"), close: clockTime("Closing time") }),
	checkTogether(["close", "open"], ({ open, close }) => open < close, "Close must be after open"),
);

export const dayIntervals = v.pipe(
	list("A day", interval, MAX_INTERVALS),
	checkEntries("open", "Intervals may not overlap", indexOfOverlap),
);

export const openingHoursSchema = record({
	days: v.pipe(
		list(
			"Days",
			record({ day: wholeNumber("Day", 0, 6), intervals: dayIntervals }),
			WEEKDAYS.length,
		),
		unique("day", "This day is listed twice"),
	),
});

export const specialDaysSchema = specialDays(v.optional(dayIntervals, []));
export const specialDayChangesSchema = specialDays(v.optional(v.nullable(dayIntervals), []));

/** No field has a default, so one that is left out keeps its stored value. */
export const workflowSchema = record({
	autoAccept: v.optional(flag("Auto-accept")),
	defaultPrepMinutes: v.optional(prepMinutes),
	usePreparing: v.optional(flag("The Preparing step")),
	pauseWhenUnwatched: v.optional(flag("Pause when unwatched")),
	answerMinutes: v.nullish(wholeNumber("Answer limit", MIN_ANSWER_MINUTES, MAX_ANSWER_MINUTES)),
	dayEndsAt: v.optional(wholeNumber("The day’s end", 0, LATEST_DAY_END)),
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
	tables: v.pipe(
		listWithIds("Tables", MAX_TABLES, {
			label: requiredText("Table label"),
			seats: wholeNumber("Seats", 1, MAX_SEATS),
		}),
		unique("label", "Another table has this label", tableKey),
	),
});

export const printRulesSchema = record({
	rules: listWithIds("Rules", MAX_RULES, {
		remotePrinterId: requiredText("Printer ID"),
		trigger: choice("Trigger", PRINT_TRIGGERS),
		orderTypes: v.pipe(
			list("Order types", choice("Order type", ORDER_TYPES), ORDER_TYPES.length),
			v.nonEmpty("Choose at least one order type"),
		),
		copies: wholeNumber("Copies", 1, MAX_COPIES),
		layout: v.optional(choice("Layout", LAYOUTS)),
		categories: v.optional(list("Categories", requiredText("Category"), MAX_CATEGORIES)),
	}),
});

export const receiptSchema = record({
	header: v.optional(textOrEmpty("Header", MAX_RECEIPT_LENGTH)),
	footer: v.optional(textOrEmpty("Footer", MAX_RECEIPT_LENGTH)),
});

/** Null minutes pause until someone resumes. */
export const pauseSchema = record({
	minutes: v.nullable(choice("Minutes", PAUSE_MINUTES)),
	extend: v.optional(flag("Extend")),
});

const extraMinutes = wholeNumber("Extra minutes", 0, MAX_BUSY_EXTRA_MINUTES);
const busyStart = record({
	extraMinutes,
	minutes: v.optional(wholeNumber("Minutes", 1, MAX_BUSY_MINUTES)),
});
const busyEnd = record({ extraMinutes: v.literal(0) });

export const busySchema = either((request) => request?.extraMinutes === 0, busyEnd, busyStart);

function specialDays(intervalsField) {
	const day = strictRecord({ date: calendarDate("Date"), intervals: intervalsField });
	return record({
		days: v.pipe(list("Days", day, MAX_SPECIAL_DAYS), unique("date", "This date is listed twice")),
	});
}

function clockTime(label) {
	return v.pipe(
		requiredText(label),
		v.transform(tidyClockTime),
		v.regex(CLOCK_TIME, `${label} must be a 24-hour time, such as 18:30`),
	);
}

function listWithIds(label, maxLength, fields) {
	const entry = record({ id: optionalText("ID"), ...fields });
	return v.pipe(list(label, entry, maxLength), unique("id", "Another entry has this ID"));
}

/** No two entries share a value in `field`. Text is compared by `keyOf`. */
function unique(field, message, keyOf = String) {
	return checkEntries(field, message, (entries) => {
		const keys = entries.map((entry) => entry?.[field] ?? null).map(ifText(keyOf));
		return indexOfClash(keys, (first, second) => first !== null && first === second);
	});
}

function indexOfOverlap(entries) {
	const isSound = (entry) =>
		isClockTime(entry?.open) && isClockTime(entry.close) && entry.open < entry.close;
	return indexOfClash(
		entries,
		(first, second) => isSound(first) && isSound(second) && intervalsOverlap(first, second),
	);
}

/**
 * For a list's pipe: blames `field` of the entry that `indexOfFault` finds. It runs even when other
 * entries are at fault, so that a form shows the fault beside a row that is still being typed.
 */
function checkEntries(field, message, indexOfFault) {
	return v.rawCheck(({ dataset: { value: entries }, addIssue }) => {
		const index = Array.isArray(entries) ? indexOfFault(entries) : -1;
		if (index !== -1) addIssue({ message, path: [{ key: index }, { key: field }] });
	});
}

/** The index of the first entry that clashes with an earlier one, or -1. */
function indexOfClash(entries, clash) {
	return entries.findIndex((entry, index) =>
		entries.slice(0, index).some((earlier) => clash(earlier, entry)),
	);
}
