import { firstName } from "../orders/board.js";
import { isCalledOff } from "../orders/status.js";
import { formatDate, localDate, localTime } from "../time.js";
import { CHARACTER_SETS } from "./characterSets.js";
import { joinBytes, paperBytes, RULE } from "./escpos.js";

const TYPE_HEADINGS = { delivery: "DELIVERY", pickup: "PICKUP", dinein: "DINE-IN" };

const STRONG = { height: 2, bold: true };
const HEADING = { ...STRONG, width: 2, centred: true };
// Only these words of ours are white on black, so no note can pass for one of them.
const MARK = { ...STRONG, centred: true, inverted: true };

/**
 * The ESC/POS bytes of an order's ticket, with a cut after each copy. A rejected or cancelled order
 * always prints as a CANCELLED slip, so that even a reprint of it can't be cooked.
 *
 * @param {{widthMm: 58 | 80, characterSet: string}} options.printer
 * @param {string} [options.station] the printer ID of the rule that asked for it
 */
export function ticketBytes({ order, tenant, printer, station, copies = 1, ...marks }) {
	const blocks = [
		marks.isReprint && { text: "REPRINT", ...MARK, width: 2 },
		marks.possibleDuplicate && { text: "POSSIBLE DUPLICATE", ...MARK },
		...(isCalledOff(order) ? slipBlocks(order) : orderBlocks(order, tenant)),
		station && { text: station, lead: "Station: " },
	];
	const papers = Array.from({ length: copies }, (_, index) => {
		const copy = copies > 1 && { text: `COPY ${index + 1} OF ${copies}`, ...MARK, height: 1 };
		return paperBytes([copy, ...blocks].filter(Boolean), printer);
	});
	return joinBytes(papers);
}

export function testPageBytes(printer) {
	const { label, sample } = CHARACTER_SETS[printer.characterSet];
	const blocks = [
		{ text: "TEST PRINT", ...MARK },
		{ text: printer.name, ...HEADING },
		{ text: `${printer.widthMm} mm paper. This line should fill one row:` },
		RULE,
		{ text: `${label}:` },
		{ text: sample, ...STRONG },
	];
	return paperBytes(blocks, printer);
}

function orderBlocks(order, { timezone }) {
	return [
		...headingBlocks(order),
		order.paymentStatus === "unpaid" && { text: "UNPAID", ...MARK, width: 2 },
		RULE,
		...timeBlocks(order, timezone),
		...allergyBlocks(order),
		RULE,
		...order.items.flatMap(itemBlocks),
		RULE,
		...customerBlocks(order),
	];
}

/** The items are in small print, so that a slip doesn't look like something to cook. */
function slipBlocks(order) {
	const reason = order.cancelReason ?? order.rejectReason;
	return [
		{ text: "CANCELLED", ...MARK, width: 3, height: 3 },
		...headingBlocks(order),
		RULE,
		{ text: "Do not make:", ...STRONG },
		...order.items.map(({ qty, name }) => ({ text: name, lead: `${qty} x ` })),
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
		...modifiers.map((modifier) => ({ text: modifier, lead: `${indent}* ` })),
		note && { text: note, lead: `${indent}Note: `, bold: true },
	];
}

function customerBlocks(order) {
	return [
		order.note && { text: order.note, lead: "Note: ", bold: true },
		{ text: firstName(order), lead: "For: " },
		order.address && { text: order.address, lead: "To: ", bold: true },
	];
}
