import { checkArrivals } from "./arrivals.js";
import { checkBoards } from "./boards.js";
import { checkCopies } from "./copies.js";
import { checkOrders } from "./orders.js";
import { checkTickets } from "./tickets.js";

const CHECKS = [checkOrders, checkBoards, checkArrivals, checkTickets, checkCopies];

/**
 * @param records.receipts what the storefront was told
 * @param records.orders what the database holds at the end
 * @param records.tablets when each first showed an order, and what it shows at the end
 * @param records.papers what came out of the printers, oldest first
 * @param records.outages which part was broken when
 * @returns {{promise: string, counts: Record<string, number>, problems: string[]}[]}
 */
export function runChecks(records) {
	return CHECKS.map((check) => check(records));
}
