import { lineTotal, moneyFormatter } from "../money.js";
import { priceLines } from "../orders/basket.js";
import { isCalledOff } from "../orders/status.js";
import { HEADING, MARK, RULE, STRONG } from "./document.js";
import { placedBlocks, recipientBlocks, requestedBlocks, TYPE_HEADINGS } from "./sharedBlocks.js";

const METHOD_WORDS = { cash: " in cash", card_terminal: " by card", online: " online" };

/**
 * For the bag and the driver. Its dishes are in small print, so that nobody cooks from it.
 * @param {{header: string, footer: string}} words the restaurant's own
 */
export function receiptBlocks(order, tenant, { header, footer }) {
	const money = moneyFormatter(tenant);
	const isDelivery = order.type === "delivery";
	return [
		{ text: tenant.name, ...STRONG, centred: true },
		header && { text: header, centred: true },
		{ text: "RECEIPT", ...MARK, width: 2 },
		{ text: `#${order.number}`, ...HEADING },
		{ text: TYPE_HEADINGS[order.type], bold: true, centred: true },
		order.tableLabel && { text: order.tableLabel, bold: true, centred: true },
		...requestedBlocks(order, tenant.timezone),
		RULE,
		...placedBlocks(order, tenant.timezone, "ddd D MMM YYYY"),
		RULE,
		...order.items.flatMap((item) => itemBlocks(item, money)),
		RULE,
		...totalBlocks(order, money),
		RULE,
		...paymentBlocks(order, money),
		RULE,
		...recipientBlocks(order),
		isDelivery && order.note && { text: order.note, lead: "Note: " },
		footer && RULE,
		footer && { text: footer, centred: true },
	];
}

function itemBlocks(item, money) {
	const lead = `${item.qty} x `;
	return [
		{ text: item.name, lead, amount: money(lineTotal(item)) },
		...item.modifiers.map((modifier) => ({ text: modifier, lead: " ".repeat(lead.length + 1) })),
	];
}

function totalBlocks(order, money) {
	const { sum, includedTaxes } = priceLines(order);
	return [
		...sum.map(({ label, amount }) => ({ text: label, amount: money(amount) })),
		{ text: "TOTAL", amount: money(order.total), ...STRONG },
		...includedTaxes.map(({ label, amount }) => ({
			text: label,
			lead: "includes ",
			amount: money(amount),
		})),
	];
}

function paymentBlocks(order, money) {
	const { payments, amountDue, status, total } = order;
	return [
		isCalledOff(order) && { text: `This order was ${status}`, bold: true },
		total === 0 && { text: "Nothing to pay" },
		...payments.map(({ amount, method }) => ({
			text: (amount < 0 ? "Refunded" : "Paid") + (METHOD_WORDS[method] ?? ""),
			amount: money(Math.abs(amount)),
		})),
		amountDue < 0 && { text: "Refund due", amount: money(-amountDue), bold: true },
		amountDue > 0 && { text: `COLLECT ${money(amountDue)}`, ...MARK, width: 2 },
	];
}
