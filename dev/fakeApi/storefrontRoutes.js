// No tablet makes these calls. They are how a test gives the tablet something to show.
import { randomUUID } from "node:crypto";
import { checkOutDraft, openDraft } from "@passbell/domain/drafts.js";
import { assertAccepting } from "@passbell/domain/ordering.js";
import { cancelFromStorefront } from "@passbell/domain/orders/lifecycle.js";
import { placeOrder, storefrontView } from "@passbell/domain/orders/placing.js";
import * as schemas from "@passbell/domain/orders/schemas.js";
import { createReservation } from "@passbell/domain/reservations/lifecycle.js";
import { storefrontBookingSchema } from "@passbell/domain/reservations/schemas.js";
import { route } from "./route.js";

const access = "storefront";
const creating = (schema) => ({ access, schema, creates: true });

export const storefrontRoutes = [
	route("POST /storefront/orders", creating(schemas.newOrderSchema), takeOrder),
	route("POST /storefront/drafts", creating(schemas.newDraftSchema), takeDraft),
	route("POST /storefront/bookings", creating(storefrontBookingSchema), takeBooking),
	route("POST /storefront/orders/:id/cancel", { access, schema: schemas.reasonSchema }, cancel),
];

function takeOrder({ restaurant: { orders, drafts }, input, context }) {
	assertAccepting(context, context.now);
	const request = { ...input, id: randomUUID(), number: orders.nextNumber() };
	if (!input.draftId) return storefrontView(orders.save(placeOrder(request, context)));
	const { draft, order } = checkOutDraft(drafts.find(input.draftId), request, context);
	drafts.save(draft);
	return storefrontView(orders.save(order));
}

function takeDraft({ restaurant, input, context }) {
	assertAccepting(context, context.now);
	return restaurant.drafts.save(openDraft({ ...input, id: randomUUID() }, context));
}

function takeBooking({ restaurant, input, context }) {
	const booking = createReservation({ ...input, id: randomUUID() }, context);
	return { reservation: restaurant.reservations.save(booking) };
}

function cancel({ restaurant: { orders }, id, input, context }) {
	return storefrontView(orders.save(cancelFromStorefront(orders.find(id), input, context)));
}
