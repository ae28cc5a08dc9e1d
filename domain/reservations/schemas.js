import * as v from "valibot";
import {
	calendarDate,
	choice,
	dateAndTime,
	either,
	list,
	MAX_NOTE_LENGTH,
	nullIfBlank,
	optionalText,
	record,
	requiredText,
	strictRecord,
	unlessLeftOut,
	wholeNumber,
} from "../validation.js";
import { RESERVATION_KINDS, RESERVATION_STATES } from "./states.js";

/** The longest list of unseen bookings, or of a search's results. */
export const MAX_LISTED = 200;

const MAX_PARTY_SIZE = 50;

/** The rules of each field, for forms as well as for requests. */
export const reservationFields = {
	name: requiredText("Name"),
	partySize: wholeNumber("Party size", 1, MAX_PARTY_SIZE),
	time: dateAndTime("Time"),
	phone: optionalText("Phone"),
	tableLabel: optionalText("Table"),
	note: optionalText("Note", MAX_NOTE_LENGTH),
};

const { name, partySize, time, phone, tableLabel, note } = reservationFields;
const state = choice("State", RESERVATION_STATES);
const walkInKind = choice("Kind", ["walkin"]);
const walkIn = record({
	kind: walkInKind,
	name: nullIfBlank(name),
	partySize,
	phone,
	tableLabel,
	note,
});
const booking = record({
	kind: v.nullish(choice("Kind", RESERVATION_KINDS)),
	...reservationFields,
});

export const newReservationSchema = either(
	(request) => v.is(walkInKind, request?.kind),
	walkIn,
	booking,
);

export const storefrontBookingSchema = strictRecord({ name, partySize, time, phone, note });

/** A field that is left out stays as it is, and null clears it. */
export const reservationChangeSchema = record({
	state: v.optional(state),
	name: unlessLeftOut(nullIfBlank(name)),
	partySize: v.optional(partySize),
	time: v.optional(time),
	phone: unlessLeftOut(phone),
	tableLabel: unlessLeftOut(tableLabel),
	note: unlessLeftOut(note),
});

export const reservationUndoSchema = record({ state });

export const seenBookingsSchema = record({
	reservations: list("Reservations", record({ id: requiredText("ID"), state }), MAX_LISTED),
});

export const reservationSearchSchema = record({ q: optionalText("Search") });

/** With no date, the day is today. */
export const reservationsQuerySchema = record({ date: nullIfBlank(calendarDate("Date")) });
