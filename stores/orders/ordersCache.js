import { oldestFirst } from "@passbell/domain/orders/board.js";
import { upgradedOrder } from "@passbell/domain/orders/earlierCopies.js";
import { soonestFirst } from "@passbell/domain/orders/later.js";
import { isHeld } from "@passbell/domain/orders/status.js";
import { readOrder } from "@passbell/domain/orders/unreadable.js";
import * as v from "valibot";
import { asManyAsFit } from "../cacheLimit.js";
import { indexed } from "./ordersStore.js";

// Android cannot read back a row of more than 2 MB, and a character can take three bytes.
const MAX_CHARACTERS = 600_000;

/** How the board is cached: its open and unreadable orders, and the most needed if not all fit. */
export const ORDERS_CACHE = {
	shape: v.array(v.looseObject({ id: v.string() })),

	toSaved({ open, unreadable }) {
		const newestFirst = open
			.filter((order) => !isHeld(order))
			.sort(oldestFirst)
			.reverse();
		const held = open.filter(isHeld).sort(soonestFirst);
		return asManyAsFit([...newestFirst, ...unreadable, ...held], MAX_CHARACTERS);
	},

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
