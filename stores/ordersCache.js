import { orderShape } from "@passbell/domain/api/shapes.js";
import { oldestFirst } from "@passbell/domain/orders/board.js";
import * as v from "valibot";
import { asManyAsFit } from "./cacheLimit.js";
import { indexed } from "./ordersStore.js";

// Android cannot read back a row of more than 2 MB, and a character can take three bytes.
const MAX_CHARACTERS = 600_000;

/** How the board is cached: its open orders, and the newest of them if not all fit. */
export const ORDERS_CACHE = {
	shape: v.array(orderShape),

	toSaved: ({ open }) => asManyAsFit([...open].sort(oldestFirst).reverse(), MAX_CHARACTERS),

	fromSaved: (orders) => ({
		...indexed(new Map(orders.map((order) => [order.id, order]))),
		source: "cache",
	}),
};
