// A form holds text, and a date and a time on the restaurant's wall clock. A request holds numbers,
// nulls and one instant.
import * as v from "valibot";
import { object } from "yup";
import { formRule } from "../forms.js";
import { instantAt, localDate, localTime, toIso } from "../time.js";
import { invalidField, nullIfBlank, requiredText, tidied } from "../validation.js";
import { reservationFields } from "./schemas.js";
import { listedTable } from "./tables.js";
import { readTypedTime, settleTypedTime } from "./typedTime.js";
import { reservationWarnings } from "./warnings.js";

const { name, partySize, phone, tableLabel, note } = reservationFields;

const digitsAsNumber = (typed) => (/^\s*\d+\s*$/.test(typed) ? Number(typed) : typed);

const typedTime = v.pipe(
	requiredText("Time"),
	v.check(
		(typed) => !readTypedTime(typed).problem,
		({ input }) => readTypedTime(input).problem,
	),
);

export const walkInFormSchema = object({
	name: formRule(nullIfBlank(name)),
	partySize: formRule(tidied(digitsAsNumber, partySize)),
	tableLabel: formRule(tableLabel),
	note: formRule(note),
});

export const bookingFormSchema = walkInFormSchema.shape({
	name: formRule(name),
	date: formRule(requiredText("Date")),
	time: formRule(typedTime),
	phone: formRule(phone),
});

/** @param reservation the one to edit, or as much as is known of a new one */
export function walkInFormValues(reservation) {
	return {
		name: reservation.name ?? "",
		partySize: String(reservation.partySize ?? 2),
		tableLabel: reservation.tableLabel ?? "",
		note: reservation.note ?? "",
	};
}

/** @param booking the one to edit, or the `date` and perhaps the table of a new one */
export function bookingFormValues(booking, timezone) {
	return {
		...walkInFormValues(booking),
		phone: booking.phone ?? "",
		date: booking.time ? localDate(booking.time, timezone) : booking.date,
		time: booking.time ? localTime(booking.time, timezone) : "",
	};
}

/**
 * The `{time}` that a form's date and typed time stand for, as an instant, or else `{problem}`.
 * @param booking the one that the form began with
 */
export function bookingTime({ date, time: typed }, booking, { hours, timezone, now }) {
	const initial = bookingFormValues(booking, timezone);
	// The form's own "10:30" is on the 24-hour clock.
	const isUntouched = booking.time && typed === initial.time;
	const { time: clockTime, problem } = isUntouched
		? initial
		: settleTypedTime(typed, date, { hours, timezone, now });
	if (problem) return { problem };
	// The form drops seconds, and shows both 01:30s alike on the night that the clocks go back.
	if (date === initial.date && clockTime === initial.time) return { time: booking.time };

	const instant = instantAt(date, clockTime, timezone);
	if (localTime(instant, timezone) !== clockTime) {
		return { problem: `The clocks go forward that night, so there is no ${clockTime}` };
	}
	return { time: toIso(instant) };
}

/** The fields to save, from a parsed bookingFormSchema. */
export function bookingFields({ date, ...fields }, booking, context) {
	const { time, problem } = bookingTime({ date, time: fields.time }, booking, context);
	if (problem) throw invalidField("time", problem);
	return { ...fields, time };
}

/** All that staff should know before they save. None of it stops the save. */
export function formWarnings(party, room) {
	const messages = reservationWarnings(party, room).map(({ message }) => message);
	const table = listedTable(party.tableLabel, room.tables);
	const isTooSmall = table?.seats < party.partySize;
	return isTooSmall ? [`${table.label} seats only ${table.seats}`, ...messages] : messages;
}
