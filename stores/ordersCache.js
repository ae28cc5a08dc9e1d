import { oldestFirst } from "@passbell/domain/orders/board.js";
import { upgradedOrder } from "@passbell/domain/orders/earlierCopies.js";
import { readOrder } from "@passbell/domain/orders/unreadable.js";
import * as v from "valibot";
import { asManyAsFit } from "./cacheLimit.js";
import { indexed } from "./ordersStore.js";

// Android cannot read back a row of more than 2 MB, and a character can take three bytes.
const MAX_CHARACTERS = 600_000;

/** How the board is cached: its open and unreadable orders, and the newest if not all fit. */
export const ORDERS_CACHE = {
	shape: v.array(v.looseObject({ id: v.string() })),

	toSaved: ({ open, unreadable }) =>
		asManyAsFit([...[...open].sort(oldestFirst).reverse(), ...unreadable], MAX_CHARACTERS),

	fromSaved(saved) {
		const orders = saved.map(upgradedOrder).map(readOrder);
		const readable = orders.filter((order) => !order.isUnreadable);
		return {
			...indexed(new Map(readable.map((order) => [order.id, order]))),
			unreadable: orders.filter((order) => order.isUnreadable),
			source: "cache",
		};
	},
};
