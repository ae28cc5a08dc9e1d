import { shouldRecordPoll } from "@passbell/domain/ordering.js";
import { MISSED_NEWS_FOR } from "@passbell/domain/orders/answering.js";
import {
	cancelOrder,
	delayOrder,
	finishLeftOver,
	moveOrder,
	startOrder,
	undoMove,
} from "@passbell/domain/orders/lifecycle.js";
import { isWatched } from "@passbell/domain/tenantHealth.js";
import { toIso } from "@passbell/domain/time.js";
import { saveIfChanged } from "../api/saveIfChanged.js";
import { readFeed } from "./feed.js";

export const orderHandlers = {
	async getFeed({ query, caller }, context) {
		const { stored, tenant, revisions, watchedAt, now } = context;
		const { role, hasOtherTenants } = caller.user;
		const page = await readFeed(query.since, context);
		const isWatching = query.watching !== "false";
		if (isWatching && shouldRecordPoll(context, now)) await stored.tenant.recordWatched(now);
		return {
			serverTime: toIso(now),
			tenant,
			revisions,
			isWatched: isWatching || isWatched({ lastSeenAt: watchedAt }, now),
			user: { role, hasOtherTenants },
			// Last, as fields after a spread leave 1 kB a poll that only a full collection frees.
			...page,
		};
	},

	getOrder: ({ id }, { stored }) => stored.orders.find(id),

	async listMissedOrders(_request, { stored, now }) {
		const missed = await stored.orders.missedSince(now - MISSED_NEWS_FOR);
		return { orders: missed.map(({ id, number, refundDue }) => ({ id, number, refundDue })) };
	},

	moveOrder: changingOrder(moveOrder),
	startOrder: changingOrder(startOrder),
	delayOrder: changingOrder(delayOrder),
	cancelOrder: changingOrder(cancelOrder),
	undoMove: changingOrder(undoMove),

	async finishOrders({ body }, context) {
		const finish = changingOrder(finishLeftOver);
		const orders = [];
		for (const { id, version } of body.orders) {
			orders.push(await finish({ id, body: { version } }, context));
		}
		return { orders };
	},
};

/** @param found more than a page of orders if another page follows */
export function pageOf(found, size, cursorAfter = (order) => order.number) {
	const orders = found.slice(0, size);
	return { orders, next: found.length > size ? cursorAfter(orders.at(-1)) : null };
}

/** Makes the handler that applies one of the lifecycle's changes to the order in the URL. */
export function changingOrder(change) {
	return async ({ id, body }, context) => {
		const { orders } = context.stored;
		const order = await orders.find(id);
		return saveIfChanged(orders, order, change(order, body, context));
	};
}
