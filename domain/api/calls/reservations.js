import * as v from "valibot";
import {
	newReservationSchema,
	reservationChangeSchema,
	reservationsQuerySchema,
} from "../../reservations/schemas.js";
import { reservationShape, wordSuchAs } from "../shapes.js";

const savedShape = v.object({
	reservation: reservationShape,
	warnings: v.array(v.object({ code: wordSuchAs(["double_booked"]), message: v.string() })),
});

export const reservationCalls = {
	listReservations: {
		method: "GET",
		path: "/reservations",
		access: "staff",
		summary: "List a day's reservations by time; today's without a date",
		query: reservationsQuerySchema,
		reply: v.object({ reservations: v.array(reservationShape) }),
	},
	addReservation: {
		method: "POST",
		path: "/reservations",
		access: "staff",
		changes: "reservation",
		summary: "Add a booking, or seat a walk-in",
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
		description: "A field that is left out stays as it is, and null clears it.",
		body: reservationChangeSchema,
		reply: savedShape,
		refusals: ["not_allowed"],
	},
};
