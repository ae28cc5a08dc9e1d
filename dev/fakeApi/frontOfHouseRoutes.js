import { randomUUID } from "node:crypto";
import { payDraft, voidDraft } from "@passbell/domain/drafts.js";
import { pauseOrdering, resumeOrdering, setBusy } from "@passbell/domain/ordering.js";
import { payDraftSchema } from "@passbell/domain/orders/schemas.js";
import { changeReservation, createReservation } from "@passbell/domain/reservations/lifecycle.js";
import * as schemas from "@passbell/domain/reservations/schemas.js";
import { reservationWarnings } from "@passbell/domain/reservations/tables.js";
import { busySchema, pauseSchema } from "@passbell/domain/settings/schemas.js";
import { localDate } from "@passbell/domain/time.js";
import { route } from "./route.js";

export const frontOfHouseRoutes = [
	route("GET /drafts", {}, ({ restaurant }) => ({
		drafts: restaurant.drafts.all().filter(({ state }) => state === "awaiting_payment"),
	})),
	route("POST /drafts/:id/mark-paid", { schema: payDraftSchema }, markDraftPaid),
	route("POST /drafts/:id/void", { access: "admins" }, ({ restaurant: { drafts }, id }) =>
		drafts.save(voidDraft(drafts.find(id))),
	),

	route("GET /reservations", { schema: schemas.reservationsQuerySchema }, readReservations),
	route(
		"POST /reservations",
		{ schema: schemas.newReservationSchema, creates: true },
		addReservation,
	),
	route("POST /reservations/:id", { schema: schemas.reservationChangeSchema }, editReservation),

	route("POST /pause", { schema: pauseSchema }, changingTenant(pauseOrdering)),
	route("POST /resume", {}, changingTenant(resumeOrdering)),
	route("POST /busy", { schema: busySchema }, changingTenant(setBusy)),
];

function markDraftPaid({ restaurant: { drafts, orders }, id, input, context }) {
	const payment = { ...input, orderId: randomUUID(), orderNumber: orders.nextNumber() };
	const { draft, order } = payDraft(drafts.find(id), payment, context);
	if (order) orders.save(order);
	return drafts.save(draft);
}

function readReservations({ restaurant, input, context: { tenant, now } }) {
	const date = input.date ?? localDate(now, tenant.timezone);
	const reservations = restaurant.reservations
		.all()
		.filter(({ time }) => localDate(time, tenant.timezone) === date)
		.sort((first, second) => first.time.localeCompare(second.time));
	return { reservations };
}

function addReservation({ restaurant, input, context }) {
	const reservation = createReservation({ ...input, id: randomUUID() }, context);
	return saveWithWarnings(reservation, restaurant, context);
}

function editReservation({ restaurant, id, input, context }) {
	const reservation = changeReservation(restaurant.reservations.find(id), input, context);
	return saveWithWarnings(reservation, restaurant, context);
}

function saveWithWarnings(reservation, { reservations }, { tenant }) {
	return {
		reservation: reservations.save(reservation),
		warnings: reservationWarnings(reservation, reservations.all(), tenant.timezone),
	};
}

function changingTenant(change) {
	return ({ restaurant, input, context }) =>
		restaurant.saveTenant(change(context.tenant, input, context.now));
}
