import { shouldRecordPoll } from "@passbell/domain/ordering.js";
import {
	cancelOrder,
	delayOrder,
	markOrderPaid,
	moveOrder,
	undoMove,
} from "@passbell/domain/orders/lifecycle.js";
import {
	cancelSchema,
	delaySchema,
	feedQuerySchema,
	historyQuerySchema,
	markPaidSchema,
	moveSchema,
	undoSchema,
} from "@passbell/domain/orders/schemas.js";
import { toIso } from "@passbell/domain/time.js";
import { forStaff } from "../http/access.js";
import { recordWatched } from "../tenants/queries.js";
import { readFeed } from "./feed.js";
import { readHistory } from "./history.js";
import { findOrder, updateOrder } from "./queries.js";

export async function orderRoutes(app, { db, clock, write }) {
	app.get("/orders", forStaff({ querystring: feedQuerySchema }), async ({ restaurant, query }) => {
		const { tenant, revisions } = restaurant;
		const now = clock.now();
		const page = await readFeed(db, restaurant, query.since, now);
		if (shouldRecordPoll(restaurant, now)) await recordWatched(db, tenant.id, now);
		return { ...page, serverTime: toIso(clock.now()), tenant, revisions };
	});

	app.get("/orders/:id", forStaff(), ({ tenantId, params }) => findOrder(db, tenantId, params.id));

	app.get("/order-history", forStaff({ querystring: historyQuerySchema }), ({ tenantId, query }) =>
		readHistory(db, tenantId, query),
	);

	const applying = (change) => orderChangeHandler(write, change);
	app.patch("/orders/:id", forStaff({ body: moveSchema }), applying(moveOrder));
	app.post("/orders/:id/mark-paid", forStaff({ body: markPaidSchema }), applying(markOrderPaid));
	app.post("/orders/:id/delay", forStaff({ body: delaySchema }), applying(delayOrder));
	app.post("/orders/:id/cancel", forStaff({ body: cancelSchema }), applying(cancelOrder));
	app.post("/orders/:id/undo", forStaff({ body: undoSchema }), applying(undoMove));
}

/** Makes the handler that applies one of the lifecycle's changes to the order in the URL. */
export function orderChangeHandler(write, change) {
	return (request) =>
		write(request, async (context) => {
			const order = await findOrder(context.tx, request.tenantId, request.params.id);
			return updateOrder(context, order, change(order, request.body, context));
		});
}
