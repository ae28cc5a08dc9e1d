import * as v from "valibot";
import {
	MAX_LISTED,
	newReservationSchema,
	reservationChangeSchema,
	reservationsQuerySchema,
	reservationUndoSchema,
	seenBookingsSchema,
} from "../../reservations/schemas.js";
import { described, reservationListShape, reservationShape, wordSuchAs } from "../shapes.js";

const savedShape = v.object({
	reservation: reservationShape,
	warnings: v.array(
		v.object({ code: wordSuchAs(["closed", "double_booked", "full"]), message: v.string() }),
	),
});

export const reservationCalls = {
	listReservations: {
		method: "GET",
		path: "/reservations",
		access: "staff",
		summary: "List a day's reservations by time; today's without a date",
		query: reservationsQuerySchema,
		reply: v.object({
			reservations: v.array(reservationShape),
			neighbours: described(
				v.array(reservationShape),
				"Those of other days that may hold a table during this one, or just after it",
			),
		}),
	},
	addReservation: {
		method: "POST",
		path: "/reservations",
		access: "staff",
		changes: "reservation",
		summary: "Add a booking, or seat a walk-in",
		description:
			"It is saved whatever its `warnings` say. A booking can't be in the past. It holds its " +
			"table and seats for 90 minutes, and a seated party for as long as it stays. Table labels " +
			"ignore case and spaces.",
		creates: true,
		body: newReservationSchema,
		reply: savedShape,
	},
	changeReservation: {
		method: "POST",
		path: "/reservations/:id",
		access: "staff",
		changes: "reservation",
		summary: "Change a reservation or its state",
		description:
			"A field that is left out stays as it is, and null clears it. A seated party can't move " +
			"to a later day. `booked` moves to `seated`, `cancelled` or `no_show`, and `seated` to " +
			"`completed`. A later day's booking can only be cancelled, until 90 minutes before its time.",
		body: reservationChangeSchema,
		reply: savedShape,
		refusals: ["not_allowed"],
	},
	undoReservationMove: {
		method: "POST",
		path: "/reservations/:id/undo",
		access: "staff",
		changes: "reservation",
		summary: "Take back a reservation's move to `state`",
		description: "Undoing a walk-in's seating cancels it. A guest's own cancellation stands.",
		body: reservationUndoSchema,
		reply: savedShape,
		refusals: ["not_allowed"],
	},
	listUnseenBookings: {
		method: "GET",
		path: "/unseen-bookings",
		access: "staff",
		summary: "List the online bookings and cancellations that staff have not seen",
		description: `The first ${MAX_LISTED} by time. Each drops out a day after its time.`,
		reply: reservationListShape,
	},
	markBookingsSeen: {
		method: "POST",
		path: "/unseen-bookings/mark-seen",
		access: "staff",
		changes: "unseenBookings",
		summary: "Mark bookings as seen, and list those that remain",
		description: "One whose `state` is no longer the one given stays unseen.",
		body: seenBookingsSchema,
		reply: reservationListShape,
	},
};
