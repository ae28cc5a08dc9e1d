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
			"Open orders come first, then finished ones, each from the highest number down. " +
			"Pass `next` as `before` until it is null.",
		body: orderSearchSchema,
		reply: pageShape,
	},
	searchHistory: {
		method: "GET",
		path: "/order-history",
		access: "staff",
		summary: "Find finished orders",
		description: "As `POST /order-search` with `finishedOnly`, but the search text is in the URL.",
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
