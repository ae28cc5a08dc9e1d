// A form holds text, and a date and a time on the restaurant's wall clock. A request holds numbers,
// nulls and one instant.
import { instantAt, localDate, localTime, toIso } from "../time.js";
import { invalidField, record, requiredText } from "../validation.js";
import { reservationFields } from "./schemas.js";
import { reservationWarnings, tableKey } from "./tables.js";
import { readTypedTime } from "./typedTime.js";

const { name, phone, tableLabel, note } = reservationFields;

// Left to itself, yup would read "1 2" as 12.
const partySize = reservationFields.partySize
	.strict(false)
	.transform((size, typed) => (/^\s*\d+\s*$/.test(typed) ? size : NaN));

const time = requiredText("Time").test({
	name: "readable",
	skipAbsent: true,
	test(typed, { createError }) {
		const { problem } = readTypedTime(typed);
		return !problem || createError({ message: problem });
	},
});

export const walkInFormSchema = record({ name: name.notRequired(), partySize, tableLabel, note });

export const bookingFormSchema = record({
	name,
	partySize,
	date: requiredText("Date"),
	time,
	phone,
	tableLabel,
	note,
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
