import { moneyFormatter } from "../money.js";
import { itemCount } from "../orders/board.js";
import { isCalledOff } from "../orders/status.js";
import { localTime } from "../time.js";
import { HEADING, MARK, RULE, STRONG } from "./document.js";
import { NO_RECEIPT_WORDS } from "./layouts.js";
import { receiptBlocks } from "./receipt.js";
import { placedBlocks, recipientBlocks, requestedBlocks, TYPE_HEADINGS } from "./sharedBlocks.js";

/**
 * An order's kitchen ticket or its receipt, with a paper for each copy.
 *
 * @param {string} [options.layout] one of LAYOUTS
 * @param {string} [options.station] the printer ID of the rule that asked for it
 * @param {object[]} [options.items] those of the order's items that this station makes
 * @returns {import("./document.js").Document}
 */
export function ticketDocument({
	order,
	tenant,
	layout = "kitchen",
	receiptWords = NO_RECEIPT_WORDS,
	station,
	items = order.items,
	copies = 1,
	isReprint,
	possibleDuplicate,
}) {
	const blocks = [
		isReprint && { text: "REPRINT", ...MARK, width: 2 },
		possibleDuplicate && { text: "POSSIBLE DUPLICATE", ...MARK },
		...(layout === "receipt"
			? receiptBlocks(order, tenant, receiptWords)
			: kitchenBlocks({ order, tenant, station, items })),
	];
	const papers = Array.from({ length: copies }, (_, index) => [
		copies > 1 && { text: `COPY ${index + 1} OF ${copies}`, ...MARK, height: 1 },
		...blocks,
	]);
	return { papers, locale: tenant.locale };
}

/** An order that is called off always prints as a slip, so that even a reprint can't be cooked. */
function kitchenBlocks({ order, tenant, station, items }) {
	return [
		...(isCalledOff(order) ? slipBlocks(order, items) : orderBlocks(order, items, tenant)),
		station && { text: station, lead: "Station: " },
	];
}

function orderBlocks(order, items, tenant) {
	const { amountDue, promisedAt, note } = order;
	return [
		...headingBlocks(order),
		...requestedBlocks(order, tenant.timezone),
		order.paymentStatus === "unpaid" && { text: "UNPAID", ...MARK, width: 2 },
		amountDue > 0 && {
			text: `Collect ${moneyFormatter(tenant)(amountDue)}`,
			...STRONG,
			centred: true,
		},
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
		{ text: "Do not make:", ...STRONG },
		...items.map(({ qty, name }) => ({ text: name, lead: `${qty} x ` })),
		RULE,
		reason && { text: reason, lead: "Reason: " },
	];
}

function headingBlocks(order) {
	return [
		{ text: `#${order.number}`, ...HEADING, width: 3, height: 3 },
		{ text: TYPE_HEADINGS[order.type], ...HEADING },
		order.tableLabel && { text: order.tableLabel, ...HEADING },
	];
}

function allergyBlocks({ allergyNote }) {
	if (!allergyNote) return [];
	return [RULE, { text: "ALLERGY", ...MARK, width: 2 }, { text: allergyNote, ...STRONG }];
}

function itemBlocks({ qty, name, modifiers = [], note }) {
	const lead = `${qty} x `;
	const indent = " ".repeat(lead.length);
	return [
		{ text: name, lead, ...STRONG },
		...modifiers.map((modifier) => ({ text: modifier, lead: `${indent}* `, height: 2 })),
		note && { text: note, lead: `${indent}Note: `, ...STRONG },
	];
}

function elsewhereBlock(order, items) {
	const count = itemCount(order) - itemCount({ items });
	return count > 0 && { text: `+ ${count} ${count === 1 ? "item" : "items"} elsewhere` };
}
