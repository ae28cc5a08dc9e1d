import { firstName, itemCount } from "../orders/board.js";
import { isCalledOff } from "../orders/status.js";
import { formatDate, localDate, localTime } from "../time.js";
import { HEADING, MARK, RULE, STRONG } from "./document.js";

const TYPE_HEADINGS = { delivery: "DELIVERY", pickup: "PICKUP", dinein: "DINE-IN" };

/**
 * An order's kitchen ticket, with a paper for each copy. A rejected or cancelled order always
 * prints as a CANCELLED slip, so that even a reprint of it can't be cooked.
 *
 * @param {string} [options.station] the printer ID of the rule that asked for it
 * @param {object[]} [options.items] those of the order's items that this station makes
 * @returns {import("./document.js").Document}
 */
export function ticketDocument({
	order,
	tenant,
	station,
	items = order.items,
	copies = 1,
	isReprint,
	possibleDuplicate,
}) {
	const blocks = [
		isReprint && { text: "REPRINT", ...MARK, width: 2 },
		possibleDuplicate && { text: "POSSIBLE DUPLICATE", ...MARK },
		...(isCalledOff(order) ? slipBlocks(order, items) : orderBlocks(order, items, tenant)),
		station && { text: station, lead: "Station: " },
	];
	const papers = Array.from({ length: copies }, (_, index) => [
		copies > 1 && { text: `COPY ${index + 1} OF ${copies}`, ...MARK, height: 1 },
		...blocks,
	]);
	return { papers, locale: tenant.locale };
}

function orderBlocks(order, items, { timezone }) {
	return [
		...headingBlocks(order),
		order.paymentStatus === "unpaid" && { text: "UNPAID", ...MARK, width: 2 },
		RULE,
		...timeBlocks(order, timezone),
		...allergyBlocks(order),
		RULE,
		...items.flatMap(itemBlocks),
		elsewhereBlock(order, items),
		RULE,
		...customerBlocks(order),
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

function timeBlocks({ createdAt, promisedAt }, timezone) {
	const date = formatDate(localDate(createdAt, timezone), "ddd D MMM");
	return [
		{ text: `Placed ${localTime(createdAt, timezone)}, ${date}` },
		promisedAt && { text: `Ready by ${localTime(promisedAt, timezone)}`, bold: true },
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

function customerBlocks(order) {
	return [
		order.note && { text: order.note, lead: "Note: ", ...STRONG },
		{ text: firstName(order), lead: "For: " },
		order.address && { text: order.address, lead: "To: ", bold: true },
	];
}
