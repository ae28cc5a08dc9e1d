import { isOpen } from "@passbell/domain/orders/status.js";
import { searchReservations } from "@passbell/domain/reservations/day.js";
import { MAX_LISTED } from "@passbell/domain/reservations/schemas.js";
import { searchTerms } from "@passbell/domain/search.js";
import { dayBounds, localDate } from "@passbell/domain/time.js";
import { pageOf } from "../orders/handlers.js";
import { PAGE_SIZE } from "./queries.js";

// A cursor is the number of a page's last order, after this prefix if that order is open.
const AMONG_OPEN = "open-";
const HIGHEST = Number.MAX_SAFE_INTEGER;

export const searchHandlers = {
	searchOrders: ({ body }, { stored }) => findOrders(body, stored),
	searchHistory: ({ query }, { stored }) => findOrders({ ...query, finishedOnly: true }, stored),

	async searchReservations({ body }, { stored, tenant: { timezone }, now }) {
		const upcoming = await stored.reservations.from(
			dayBounds(localDate(now, timezone), timezone).start,
		);
		return { reservations: searchReservations(upcoming, body.q).slice(0, MAX_LISTED) };
	},
};

async function findOrders({ q, before, finishedOnly }, { search }) {
	const terms = searchTerms(q);
	const cursor = before ?? `${finishedOnly ? "" : AMONG_OPEN}${HIGHEST}`;
	const isAmongOpen = cursor.startsWith(AMONG_OPEN);
	const number = Number(cursor.replace(AMONG_OPEN, ""));

	const found = await search.orders({
		terms,
		openBelow: isAmongOpen ? number : 0,
		finishedBelow: isAmongOpen ? HIGHEST : number,
	});
	return pageOf(found, PAGE_SIZE, cursorAfter);
}

function cursorAfter(order) {
	return isOpen(order) ? AMONG_OPEN + order.number : order.number;
}
