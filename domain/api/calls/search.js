import * as v from "valibot";
import { historyQuerySchema, orderSearchSchema } from "../../orders/schemas.js";
import { MAX_LISTED, reservationSearchSchema } from "../../reservations/schemas.js";
import { orderShape, reservationListShape, textOrNull } from "../shapes.js";

const pageShape = v.object({ orders: v.array(orderShape), next: textOrNull });

// A search is a POST because proxies log URLs, and its text may be a customer's name or phone.
export const searchCalls = {
	searchOrders: {
		method: "POST",
		path: "/order-search",
		access: "staff",
		onlyReads: true,
		summary: "Find orders by number, reference, name, phone or street",
		description:
			"Open orders come first, then finished ones, each from the highest number down. Pass " +
			"`next` as `before` until it is null. A page has 50, and a blank `q` matches all. Case, " +
			"accents and punctuation don't matter. `41` or `#41` finds that number, or a reference " +
			"such as `A-041`. Four or more characters are also found inside a reference or a phone, " +
			"in its national or international form. Words must each be somewhere in the name, or " +
			"start a word of the address or reference.",
		body: orderSearchSchema,
		reply: pageShape,
	},
	searchHistory: {
		method: "GET",
		path: "/order-history",
		access: "staff",
		summary: "Find finished orders",
		description:
			"As `POST /order-search` with `finishedOnly`, but the search text is in the URL. Proxies " +
			"log URLs, so prefer the `POST`.",
		query: historyQuerySchema,
		reply: pageShape,
	},
	searchReservations: {
		method: "POST",
		path: "/reservation-search",
		access: "staff",
		onlyReads: true,
		summary: "Find bookings and walk-ins from today onward, by name, phone or table",
		description: `The first ${MAX_LISTED} by time.`,
		body: reservationSearchSchema,
		reply: reservationListShape,
	},
};
