import { randomUUID } from "node:crypto";
import { checkOutDraft, openDraft } from "@passbell/domain/drafts.js";
import { assertAccepting, storefrontStatus } from "@passbell/domain/ordering.js";
import { cancelFromStorefront } from "@passbell/domain/orders/lifecycle.js";
import { placeOrder, storefrontView } from "@passbell/domain/orders/placing.js";
import { newDraftSchema, newOrderSchema, reasonSchema } from "@passbell/domain/orders/schemas.js";
import { storefrontBookingSchema } from "@passbell/domain/reservations/schemas.js";
import { findDraft, saveDraft } from "../drafts/queries.js";
import { forStorefront } from "../http/access.js";
import { findOrder, insertOrder } from "../orders/queries.js";
import { orderChangeHandler } from "../orders/routes.js";
import { addReservation } from "../reservations/queries.js";
import { readRestaurant } from "../tenants/queries.js";

export async function storefrontRoutes(app, { db, clock, write, writeOnce }) {
	const cancel = orderChangeHandler(write, cancelFromStorefront);
	const creating = (create) => (request, reply) => {
		reply.code(201);
		return writeOnce(request, (context) => create(context, request.body));
	};

	app.get("/storefront/status", forStorefront(), async ({ tenantId }) => {
		const now = clock.now();
		return storefrontStatus(await readRestaurant(db, tenantId, now), now);
	});

	app.get("/storefront/orders/:id", forStorefront(), async ({ tenantId, params }) =>
		storefrontView(await findOrder(db, tenantId, params.id)),
	);

	app.post(
		"/storefront/orders/:id/cancel",
		forStorefront({ body: reasonSchema }),
		async (request) => storefrontView(await cancel(request)),
	);

	app.post("/storefront/orders", forStorefront({ body: newOrderSchema }), creating(takeOrder));
	app.post("/storefront/drafts", forStorefront({ body: newDraftSchema }), creating(takeDraft));
	app.post(
		"/storefront/bookings",
		forStorefront({ body: storefrontBookingSchema }),
		creating(takeBooking),
	);
}

async function takeOrder(context, body) {
	assertAccepting(context, context.now);
	const request = { ...body, id: randomUUID(), number: context.nextOrderNumber };
	const order = body.draftId ? await replaceDraft(context, request) : placeOrder(request, context);
	return storefrontView(await insertOrder(context, order));
}

async function replaceDraft(context, request) {
	const stored = await findDraft(context.tx, context.tenant.id, request.draftId);
	const { draft, order } = checkOutDraft(stored, request, context);
	await saveDraft(context.tx, draft);
	return order;
}

async function takeDraft(context, body) {
	assertAccepting(context, context.now);
	return saveDraft(context.tx, openDraft({ ...body, id: randomUUID() }, context));
}

/** A booking is for later, so a pause or closed doors don't stop it. */
async function takeBooking(context, body) {
	return { reservation: await addReservation(context, body) };
}
