import { hasEndedTicket, isOvertaken, standingAt } from "../changes/newTickets.js";
import { itemCount } from "../orders/board.js";
import { isCalledOff } from "../orders/status.js";
import { localTime } from "../time.js";
import { changeSlipBlocks } from "./changeSlip.js";
import { MARK, RULE, STRONG } from "./document.js";
import { allergyBlocks, collectBlock, headingBlocks, itemBlocks } from "./kitchenBlocks.js";
import { NO_RECEIPT_WORDS } from "./layouts.js";
import { receiptBlocks } from "./receipt.js";
import { placedBlocks, recipientBlocks, requestedBlocks } from "./sharedBlocks.js";

const OUT_OF_DATE = [
	{ text: "OUT OF DATE", ...MARK, width: 2 },
	{ text: "Go by the newest ticket.", ...STRONG, centred: true },
];

/**
 * An order's kitchen ticket or its receipt, with a paper for each copy.
 *
 * @param {string} [options.layout] one of LAYOUTS
 * @param {string} [options.station] the printer ID of the rule that asked for it
 * @param {object[]} [options.items] those of the order's items that this station makes
 * @param {?object} [options.change] makes it that CHANGED slip
 * @returns {import("./document.js").Document}
 */
export function ticketDocument({
	order,
	tenant,
	layout = "kitchen",
	receiptWords = NO_RECEIPT_WORDS,
	station,
	items = order.items,
	change,
	copies = 1,
	isReprint,
	possibleDuplicate,
}) {
	const blocks = [
		isReprint && { text: "REPRINT", ...MARK, width: 2 },
		possibleDuplicate && { text: "POSSIBLE DUPLICATE", ...MARK },
		...(layout === "receipt"
			? receiptBlocks(order, tenant, receiptWords)
			: kitchenBlocks({ order, tenant, station, items, change })),
	];
	const papers = Array.from({ length: copies }, (_, index) => [
		copies > 1 && { text: `COPY ${index + 1} OF ${copies}`, ...MARK, height: 1 },
		...blocks,
	]);
	return { papers, locale: tenant.locale };
}

/** An order that is called off always prints as a slip, so that even a reprint can't be cooked. */
function kitchenBlocks({ order, tenant, station, items, change }) {
	const foot = station && { text: station, lead: "Station: " };
	if (isCalledOff(order)) return [...slipBlocks(order, items), foot];
	if (change) {
		const head = isOvertaken(change, station, order) ? OUT_OF_DATE : [];
		return [...head, ...changeSlipBlocks(order, tenant, change), foot];
	}
	const isReplacement = station && hasEndedTicket(station, order);
	const head = isReplacement ? replacementBlocks(standingAt(station, order).length) : [];
	return [...head, ...orderBlocks(order, items, tenant), foot];
}

/** A station with several rules gets several tickets, and none of those replaces another. */
function replacementBlocks(ticketCount) {
	return [
		{ text: "REPLACES EARLIER TICKET", ...MARK },
		ticketCount > 1 && { text: `Keep all ${ticketCount} new tickets.`, ...STRONG, centred: true },
		{ text: "Make what is not made yet.", centred: true },
	];
}

function orderBlocks(order, items, tenant) {
	const { promisedAt, note } = order;
	return [
		...headingBlocks(order),
		...requestedBlocks(order, tenant.timezone),
		order.paymentStatus === "unpaid" && { text: "UNPAID", ...MARK, width: 2 },
		collectBlock(order, tenant),
		RULE,
		...placedBlocks(order, tenant.timezone, "ddd D MMM"),
		promisedAt && { text: `Ready by ${localTime(promisedAt, tenant.timezone)}`, bold: true },
		...allergyBlocks(order),
		RULE,
		...items.flatMap(itemBlocks),
		elsewhereBlock(order, items),
		RULE,
		note && { text: note, lead: "Note: ", ...STRONG },
		...recipientBlocks(order),
	];
}

/** The items are in small print, so that a slip doesn't look like something to cook. */
function slipBlocks(order, items) {
	const reason = order.cancelReason ?? order.rejectReason;
	return [
		{ text: "CANCELLED", ...MARK, width: 3, height: 3 },
		...headingBlocks(order),
		RULE,
		{ text: items.length > 0 ? "Do not make:" : "Make nothing", ...STRONG },
		...items.map(({ qty, name }) => ({ text: name, lead: `${qty} x ` })),
		RULE,
		reason && { text: reason, lead: "Reason: " },
	];
}

function elsewhereBlock(order, items) {
	const count = itemCount(order) - itemCount({ items });
	return count > 0 && { text: `+ ${count} ${count === 1 ? "item" : "items"} elsewhere` };
}
