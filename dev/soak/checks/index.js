import { checkArrivals } from "./arrivals.js";
import { checkBoards } from "./boards.js";
import { checkChanges } from "./changes.js";
import { checkCopies } from "./copies.js";
import { checkOrders } from "./orders.js";
import { checkReleases } from "./releases.js";
import { checkRewinds } from "./rewinds.js";
import { checkTickets } from "./tickets.js";

const CHECKS = [
	checkOrders,
	checkBoards,
	checkArrivals,
	checkTickets,
	checkCopies,
	checkChanges,
	checkReleases,
	checkRewinds,
];

/**
 * @param records.receipts what the storefront was told
 * @param records.orders what the database holds at the end
 * @param records.tablets when each first showed an order or saw a ticket claimed, and what it shows at the end
 * @param records.papers what came out of the printers, oldest first
 * @param records.outages which part was broken when
 * @param records.rewinds when the database went back, and the orders that this undid
 * @returns {{promise: string, counts: Record<string, number>, problems: string[]}[]}
 */
export function runChecks(records) {
	return CHECKS.map((check) => check(records));
}
