import { setTimeout as sleep } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";
import { slipsAhead } from "@passbell/domain/changes/slips.js";
import { isHeld } from "@passbell/domain/orders/status.js";
import { CLAIM_LENGTH } from "@passbell/domain/orders/tickets.js";
import { businessDayAt } from "@passbell/domain/businessDay.js";
import { DEFAULT_WORKFLOW } from "@passbell/domain/ordering.js";
import { NO_STATION } from "@passbell/domain/printing/stations.js";
import { MINUTE, SECOND } from "@passbell/domain/time.js";
import { hasEvents } from "../../server/webhooks/queries.js";
import { seededChance } from "../demo/seededChance.js";
import { readPaper } from "../printer/paper.js";
import { SHOW_WITHIN } from "./checks/arrivals.js";
import { inflict, planFaults } from "./faultPlan.js";
import { FAULTS, ROUND } from "./faults.js";
import { shortenAnswerLimits } from "./overlooking.js";
import { collectStandstills } from "./standstills.js";
import { runStorefront } from "./storefront.js";
import { readOrders, readPaymentRows, skipWebhookWaits } from "./tables.js";

const LONGEST_WITHOUT_PROGRESS = CLAIM_LENGTH + MINUTE;

/** Takes orders under faults, lets the restaurant come to rest, and resolves to the records. */
export async function runService(venue, { orderCount, ordersASecond, seed }) {
	const { parts, db, tenantId, storefrontAccess, timezone } = venue;
	const papers = collectPapers(parts.printers);
	const standstills = collectStandstills();
	// A few orders come more slowly, so that they still meet a whole round of faults.
	const runLength = Math.max(ROUND, (orderCount / ordersASecond) * SECOND);
	const plan = planFaults({ faults: FAULTS, parts, runLength, chance: seededChance(seed) });

	const [outages, receipts] = await Promise.all([
		inflict(plan),
		runStorefront({
			...storefrontAccess,
			lines: parts.storefrontLines,
			orderCount,
			runLength,
			chance: seededChance(`${seed} customers`),
		}),
		shortenAnswerLimits({ db, tenantId, runLength }),
	]);

	// They leave the last orders open, so that the boards to compare are not empty.
	for (const tablet of parts.tablets) tablet.sendStaffHome();
	const orders = await ordersAtRest(db);
	const paymentRows = await readPaymentRows(db);
	const tablets = await Promise.all(parts.tablets.map((tablet) => tablet.readRecord()));
	const endedAt = Date.now();
	const todayStart = businessDayAt(endedAt, { timezone, workflow: DEFAULT_WORKFLOW }).start;
	return {
		receipts,
		orders,
		paymentRows,
		confirmedPayments: [
			...receipts.flatMap(({ payment }) => payment ?? []),
			...tablets.flatMap(({ confirmedPayments }) => confirmedPayments),
		],
		tablets,
		papers,
		receiver: parts.receivers[0].record,
		outages,
		standstills,
		rewinds: parts.databases[0].rewinds,
		runLength,
		endedAt,
		todayStart,
	};
}

/** One list for all printers, which grows in the order that the paper comes out. */
function collectPapers(printers) {
	const collected = [];
	for (const printer of printers) {
		printer.subscribe(({ papers }, before) => {
			const fresh = papers.slice(before.papers.length);
			const origin = { printer: printer.name, at: Date.now() };
			for (const paper of fresh.map(readPaper)) {
				collected.push({ ...paper, station: paper.station ?? NO_STATION, ...origin });
			}
		});
	}
	return collected;
}

/** Waits until no ticket or webhook is on its way, and the tablets have had time to catch up. */
async function ordersAtRest(db) {
	let progressAt = Date.now();
	let leastBacklog = Infinity;
	let orders = await readOrders(db);
	while (Date.now() - progressAt < LONGEST_WITHOUT_PROGRESS) {
		const before = orders;
		await skipWebhookWaits(db);
		await sleep(SHOW_WITHIN);
		orders = await readOrders(db);
		const backlog = orders.filter(hasTicketOnItsWay).length;
		if (backlog < leastBacklog) {
			leastBacklog = backlog;
			progressAt = Date.now();
		}
		const isBusy = backlog > 0 || (await hasEvents(db));
		if (isDeepStrictEqual(orders, before) && !isBusy) break;
	}
	return orders;
}

function hasTicketOnItsWay(order) {
	const isOnItsWay = (ticket) =>
		["due", "claimed"].includes(ticket.state) && slipsAhead(ticket, order).length === 0;
	return isHeld(order) || order.tickets.some(isOnItsWay);
}
