import { outstandingShape } from "@passbell/domain/api/shapes.js";
import { readOrder } from "@passbell/domain/orders/unreadable.js";
import * as v from "valibot";
import { requestOrders } from "../../services/api/orderReplies.js";
import { asManyAsFit } from "../cacheLimit.js";

const FOLLOWS = ["outstanding"];
const MAX_CACHED_CHARACTERS = 200_000;

/** The unpaid orders that were handed over and the refunds due: the latest page, and the totals. */
export function createOutstandingStore({ request, lists }) {
	const fetchPage = (before) => requestOrders(request, "listOutstanding", { query: { before } });

	return {
		...lists.keep({
			key: ["outstanding"],
			follows: FOLLOWS,
			fetch: fetchPage,
			shape: v.object({ ...outstandingShape.entries, orders: v.array(v.unknown()) }),
			fromSaved: (page) => ({ ...page, orders: page.orders.map(readOrder) }),
			trim: (page) => ({ ...page, orders: asManyAsFit(page.orders, MAX_CACHED_CHARACTERS) }),
		}),

		/** The pages after that one, which are fetched only while they are shown. */
		older: (before) =>
			lists.define({
				key: ["olderOutstanding", before],
				follows: FOLLOWS,
				fetch: fetchPage,
				initialPageParam: before,
			}),
	};
}
