import { HISTORY_PAGE_SIZE, searchKeys, searchTerms } from "@passbell/domain/orders/history.js";
import * as lifecycle from "@passbell/domain/orders/lifecycle.js";
import * as schemas from "@passbell/domain/orders/schemas.js";
import { isOpen } from "@passbell/domain/orders/status.js";
import { claimTicket, orderIdOfTicket, recordOutcome } from "@passbell/domain/orders/tickets.js";
import { todayBounds, toIso } from "@passbell/domain/time.js";
import { route } from "./route.js";

export const orderRoutes = [
	route("GET /orders", { schema: schemas.feedQuerySchema }, readFeed),
	route("GET /orders/:id", {}, ({ restaurant, id }) => restaurant.orders.find(id)),
	route("GET /order-history", { schema: schemas.historyQuerySchema }, readHistory),
	orderChange("PATCH /orders/:id", schemas.moveSchema, lifecycle.moveOrder),
	orderChange("POST /orders/:id/mark-paid", schemas.markPaidSchema, lifecycle.markOrderPaid),
	orderChange("POST /orders/:id/delay", schemas.delaySchema, lifecycle.delayOrder),
	orderChange("POST /orders/:id/cancel", schemas.cancelSchema, lifecycle.cancelOrder),
	orderChange("POST /orders/:id/undo", schemas.undoSchema, lifecycle.undoMove),
	route("POST /tickets/:id/claim", { schema: schemas.claimSchema }, claim),
	route("POST /tickets/:id/outcome", { schema: schemas.outcomeSchema }, settleTicket),
];

/** A route that applies one of the lifecycle's changes to the order in the URL. */
function orderChange(call, schema, change) {
	return route(call, { schema }, ({ restaurant: { orders }, id, input, context }) =>
		orders.save(change(orders.find(id), input, context)),
	);
}

function readFeed({ restaurant, input: { since }, context: { tenant, now } }) {
	const { orders: changeNumber, ...revisions } = restaurant.counters;
	const today = todayBounds(now, tenant.timezone);
	const isOnBoard = (order) => isOpen(order) || Date.parse(order.createdAt) >= today.start;
	const hasChanged = (order) => order.changeNumber > Number(since);
	const orders = restaurant.orders.all().filter(since === null ? isOnBoard : hasChanged);
	restaurant.recordWatched();
	return {
		orders: orders.sort((first, second) => first.changeNumber - second.changeNumber),
		cursor: String(changeNumber),
		hasMore: false,
		serverTime: toIso(now),
		tenant,
		revisions,
	};
}

function readHistory({ restaurant, input: { q, before } }) {
	const found = restaurant.orders
		.all()
		.filter((order) => !isOpen(order) && Number(order.number) < Number(before ?? Infinity))
		.filter((order) => q === null || matchesSearch(order, searchTerms(q)))
		.reverse();
	const orders = found.slice(0, HISTORY_PAGE_SIZE);
	return { orders, next: found.length > orders.length ? orders.at(-1).number : null };
}

function claim({ restaurant: { orders }, id, input, context }) {
	const result = claimTicket(orders.find(orderIdOfTicket(id)), id, input, context.now);
	return { ...result, order: orders.save(result.order) };
}

function settleTicket({ restaurant: { orders }, id, input, context }) {
	const order = recordOutcome(orders.find(orderIdOfTicket(id)), id, input, context.now);
	return { order: orders.save(order) };
}

function matchesSearch(order, { number, phone, words }) {
	const keys = searchKeys(order);
	return (
		order.number === number ||
		(phone !== null && keys.phone.includes(phone)) ||
		(words !== null && words.every((word) => keys.name.includes(word)))
	);
}
