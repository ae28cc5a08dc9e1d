import { lazy } from "yup";
import { isDate, isInstant } from "../time.js";
import {
	choice,
	MAX_NOTE_LENGTH,
	optionalText,
	record,
	requiredText,
	wholeNumber,
} from "../validation.js";
import { RESERVATION_STATES } from "./states.js";

const MAX_PARTY_SIZE = 50;

/** The rules of each field, for forms as well as for requests. */
export const reservationFields = {
	name: requiredText("Name"),
	partySize: wholeNumber("Party size", 1, MAX_PARTY_SIZE),
	time: requiredText("Time").test({
		name: "instant",
		message: "Time must be ISO 8601 with an offset, such as 2030-06-05T19:30:00+01:00",
		skipAbsent: true,
		test: isInstant,
	}),
	phone: optionalText("Phone"),
	tableLabel: optionalText("Table"),
	note: optionalText("Note", MAX_NOTE_LENGTH),
};

const { name, partySize, time, phone, tableLabel, note } = reservationFields;
const kind = choice("Kind", ["booking", "walkin"]).notRequired();
const booking = record({ kind, ...reservationFields });
const walkIn = record({ kind, name: name.notRequired(), partySize, phone, tableLabel, note });

export const newReservationSchema = lazy((request) =>
	request?.kind === "walkin" ? walkIn : booking,
);

export const storefrontBookingSchema = record({ name, partySize, time, phone, note });

export const reservationChangeSchema = record({
	state: unlessAbsent(choice("State", RESERVATION_STATES)),
	name: unlessAbsent(name.nullable()),
	partySize: unlessAbsent(partySize),
	time: unlessAbsent(time),
	phone: unlessAbsent(phone),
	tableLabel: unlessAbsent(tableLabel),
	note: unlessAbsent(note),
});

/** With no date, the day is today. */
export const reservationsQuerySchema = record({
	date: optionalText("Date").test({
		name: "date",
		message: "Date must be written YYYY-MM-DD",
		skipAbsent: true,
		test: isDate,
	}),
});

/** In a change, a field that is left out stays as it is, and null clears it. */
function unlessAbsent(field) {
	return field.optional().default(undefined);
}
