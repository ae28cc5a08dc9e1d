import { isOpen } from "@passbell/domain/orders/status.js";
import { searchTerms } from "@passbell/domain/search.js";
import { pageOf } from "../orders/handlers.js";
import { PAGE_SIZE } from "./queries.js";

// A cursor is the number of a page's last order, after this prefix if that order is open.
const AMONG_OPEN = "open-";
const HIGHEST = Number.MAX_SAFE_INTEGER;

export const searchHandlers = {
	searchOrders: ({ body }, { stored }) => findOrders(body, stored),
	searchHistory: ({ query }, { stored }) => findOrders({ ...query, finishedOnly: true }, stored),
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
