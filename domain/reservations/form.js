// A form holds text, and a date and a time on the restaurant's wall clock. A request holds numbers,
// nulls and one instant.
import * as v from "valibot";
import { object } from "yup";
import { formRule } from "../forms.js";
import { instantAt, localDate, localTime, toIso } from "../time.js";
import { invalidField, nullIfBlank, requiredText, tidied } from "../validation.js";
import { reservationFields } from "./schemas.js";
import { reservationWarnings, tableKey } from "./tables.js";
import { readTypedTime } from "./typedTime.js";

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

/** The fields to save, from a parsed bookingFormSchema and the booking that the form began with. */
export function bookingFields({ date, time: typed, ...fields }, booking, timezone) {
	const clockTime = readTypedTime(typed).time;
	const initial = bookingFormValues(booking, timezone);
	// The form drops seconds, and shows both 01:30s alike on the night that the clocks go back.
	if (date === initial.date && clockTime === initial.time) return { ...fields, time: booking.time };

	const instant = instantAt(date, clockTime, timezone);
	if (localTime(instant, timezone) !== clockTime) {
		throw invalidField("time", `The clocks go forward that night, so there is no ${clockTime}`);
	}
	return { ...fields, time: toIso(instant) };
}

/** What staff should know before they give a party its table. It never stops the save. */
export function tableWarning(party, others, tables, timezone) {
	const [clash] = reservationWarnings(party, others, timezone);
	if (clash) return clash.message;
	const table = tables.find(({ label }) => tableKey(label) === tableKey(party.tableLabel));
	return table?.seats < party.partySize ? `${table.label} seats only ${table.seats}` : undefined;
}
