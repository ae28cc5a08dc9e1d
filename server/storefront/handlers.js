import { randomUUID } from "node:crypto";
import { draftView, orderView } from "@passbell/domain/api/storefrontViews.js";
import { assertInStock, soldOutAt } from "@passbell/domain/dishes/soldOut.js";
import { checkOutDraft, openDraft } from "@passbell/domain/drafts.js";
import {
	assertAccepting,
	assertAcceptingForLater,
	storefrontStatus,
} from "@passbell/domain/ordering.js";
import {
	cancelFromStorefront,
	fromStorefront,
	markOrderPaid,
	markOrderRefunded,
} from "@passbell/domain/orders/lifecycle.js";
import { placeOrder } from "@passbell/domain/orders/placing.js";
import { settledRequestedFor } from "@passbell/domain/orders/scheduling.js";
import { readFeed } from "../orders/feed.js";
import { changingOrder } from "../orders/handlers.js";

const SHOWN_SETTINGS = ["days", "specialDays", "zones", "soldOut"];

export const storefrontHandlers = {
	async getStorefrontStatus(_request, { stored, tenant, watchedAt, now }) {
		const { zones, soldOut, ...hours } = await stored.settings.readSeveral(SHOWN_SETTINGS);
		return {
			...storefrontStatus({ tenant, watchedAt, hours }, now),
			soldOut: soldOutAt(soldOut, now),
			openingHours: hours.days,
			specialDays: hours.specialDays,
			zones,
		};
	},

	async placeOrder({ body }, context) {
		const requestedFor = settledRequestedFor(body.requestedFor, context);
		if (requestedFor) assertAcceptingForLater(context, context.now);
		else assertAccepting(context, context.now);
		assertInStock({ items: body.items, requestedFor }, context);
		const { orders } = context.stored;
		const request = { ...body, requestedFor, id: randomUUID(), number: orders.nextNumber() };
		const order = body.draftId
			? await replaceDraft(request, context)
			: placeOrder(request, context);
		return orderView(await orders.save(order));
	},

	async getStorefrontFeed({ query }, context) {
		const page = await readFeed(query.since, context);
		return { ...page, orders: page.orders.map(orderView) };
	},

	getStorefrontOrder: async ({ id }, { stored }) => orderView(await stored.orders.find(id)),

	cancelStorefrontOrder: changingOwnOrder(cancelFromStorefront),
	reportPayment: changingOwnOrder(fromStorefront(markOrderPaid)),
	reportRefund: changingOwnOrder(fromStorefront(markOrderRefunded)),

	async placeDraft({ body }, context) {
		assertAccepting(context, context.now);
		assertInStock(body, context);
		const draft = openDraft({ ...body, id: randomUUID() }, context);
		return draftView(await context.stored.drafts.save(draft));
	},

	getStorefrontDraft: async ({ id }, { stored }) => draftView(await stored.drafts.find(id)),
};

function changingOwnOrder(change) {
	const handle = changingOrder(change);
	return async (request, context) => orderView(await handle(request, context));
}

async function replaceDraft(request, context) {
	const { drafts } = context.stored;
	const { draft, order } = checkOutDraft(await drafts.find(request.draftId), request, context);
	await drafts.save(draft);
	return order;
}
