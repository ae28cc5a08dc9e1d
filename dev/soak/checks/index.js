import { checkAnswers } from "./answers.js";
import { checkArrivals } from "./arrivals.js";
import { checkBoards } from "./boards.js";
import { checkChanges } from "./changes.js";
import { checkCopies } from "./copies.js";
import { withCoverageChecked } from "./coverage.js";
import { checkOrders } from "./orders.js";
import { checkPayments } from "./payments.js";
import { checkReleases } from "./releases.js";
import { checkRewinds } from "./rewinds.js";
import { checkTickets } from "./tickets.js";
import { checkWebhooks } from "./webhooks.js";

const CHECKS = [
	checkOrders,
	checkBoards,
	checkArrivals,
	checkTickets,
	checkCopies,
	checkChanges,
	checkReleases,
	checkAnswers,
	checkPayments,
	checkWebhooks,
	checkRewinds,
];

/**
 * @param records.receipts what the storefront was told
 * @param records.orders what the database holds at the end
 * @param records.paymentRows the same, of its payments
 * @param records.confirmedPayments those that a till or the storefront was told are recorded
 * @param records.receiver the webhooks that it took, and how many it turned away
 * @param records.tablets when each first showed an order or saw a ticket claimed, and what it shows at the end
 * @param records.papers what came out of the printers, oldest first
 * @param records.outages which part was broken when
 * @param records.standstills when the machine kept the relays waiting
 * @param records.rewinds when the database went back, and the orders that this undid
 * @returns {{promise: string, problems: string[], met: object, counts?: object}[]} where `met`
 *   counts what a full run must meet for the check to mean anything, and `counts` the rest
 */
export function runChecks(records) {
	return CHECKS.map((check) => withCoverageChecked(check(records), records));
}
