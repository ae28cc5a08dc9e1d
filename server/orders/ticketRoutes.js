import { claimSchema, outcomeSchema } from "@passbell/domain/orders/schemas.js";
import { claimTicket, orderIdOfTicket, recordOutcome } from "@passbell/domain/orders/tickets.js";
import { forStaff } from "../http/access.js";
import { findOrder, updateOrder } from "./queries.js";

export async function ticketRoutes(app, { write }) {
	app.post("/tickets/:id/claim", forStaff({ body: claimSchema }), (request) =>
		write(request, async (context) => {
			const order = await findOrderOfTicket(context, request.params.id);
			const claim = claimTicket(order, request.params.id, request.body, context.now);
			return { ...claim, order: await updateOrder(context, order, claim.order) };
		}),
	);

	app.post("/tickets/:id/outcome", forStaff({ body: outcomeSchema }), (request) =>
		write(request, async (context) => {
			const order = await findOrderOfTicket(context, request.params.id);
			const settled = recordOutcome(order, request.params.id, request.body, context.now);
			return { order: await updateOrder(context, order, settled) };
		}),
	);
}

function findOrderOfTicket({ tx, tenant }, ticketId) {
	return findOrder(tx, tenant.id, orderIdOfTicket(ticketId));
}
