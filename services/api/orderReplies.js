// The client takes a reply that doesn't fit its shape for no reply at all. These calls look at each
// order by itself, so that an unreadable one neither stops the rest nor passes for being offline.
import { CALLS } from "@passbell/domain/api/calls.js";
import { readOrder, updateAdvice } from "@passbell/domain/orders/unreadable.js";
import { Refusal } from "@passbell/domain/refusal.js";
import * as v from "valibot";

const anyOrder = v.object({ id: v.string() });
const replyWith = (name, entries) => v.object({ ...CALLS[name].reply.entries, ...entries });

/** For a reply that is an order. Resolves to an Order or an UnreadableOrder. */
export async function requestOrder(request, name, input) {
	return readOrder(await request(name, { ...input, shape: anyOrder }));
}

/** For a reply with `orders`, each of which becomes an Order or an UnreadableOrder. */
export async function requestOrders(request, name, input) {
	const shape = replyWith(name, { orders: v.array(v.unknown()) });
	const reply = await request(name, { ...input, shape });
	return { ...reply, orders: reply.orders.map(readOrder) };
}

/** For a reply with an `order` that the caller can't do without. */
export async function requestWithOrder(request, name, input) {
	const reply = await request(name, { ...input, shape: replyWith(name, { order: anyOrder }) });
	return { ...reply, order: requireReadable(readOrder(reply.order)) };
}

export function requireReadable(order) {
	if (order.isUnreadable) throw new Refusal("unreadable", updateAdvice(order));
	return order;
}
