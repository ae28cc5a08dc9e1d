// How a day report reads, on the screen and on paper alike.
import { REFUND_METHODS } from "@passbell/domain/money.js";
import { formatInstant, localTime } from "@passbell/domain/time.js";
import { PAYMENT_METHOD_LABELS } from "../../constants/orderLabels.js";

/**
 * @typedef {{label: string, amount: number, qty?: number, needsAction?: boolean}} Line
 *
 * @typedef {object} Section
 * @property {string} title
 * @property {Line[]} lines
 * @property {Line} [total] what the lines add up to
 * @property {(Line & {lead: string})[]} [notes] about the total, and not added to it
 */

/** @returns {Object<string, Section>} in reading order */
export function sectionsOf(report) {
	const taken = { label: "Money taken", amount: report.taken };
	return {
		sales: {
			title: "Sales",
			lines: salesLines(report),
			total: { label: "Gross", amount: report.gross },
			notes: report.taxes.map((tax) => ({ lead: "includes", ...tax })),
		},
		cashingUp: { title: "Cashing up", lines: cashingUpLines(report), total: taken },
		methods: {
			title: "By method",
			lines: REFUND_METHODS.map((method) => ({
				label: PAYMENT_METHOD_LABELS[method],
				amount: report.byMethod[method],
			})),
			total: taken,
			notes: unlessZero({ lead: "after", label: "refunds of", amount: report.refunded }),
		},
		unsold: { title: "Not sold", lines: unsoldLines(report) },
		bestSellers: {
			title: "Best sellers",
			lines: report.bestSellers.map(({ name, qty, amount }) => ({ label: name, qty, amount })),
		},
	};
}

/** "Fri 04:00 to Sat 04:00", or null for a day that is simply its date. */
export function lateDayWords({ start, end }, timezone) {
	const named = (instant) => formatInstant(instant, timezone, "ddd HH:mm");
	return localTime(end, timezone) === "00:00" ? null : `${named(start)} to ${named(end)}`;
}

function salesLines({ subtotal, discounts, deliveryFees, fees, addedTax }) {
	return [
		{ label: "Items", amount: subtotal },
		{ label: "Discounts", amount: less(discounts) },
		...unlessZero(
			{ label: "Delivery fees", amount: deliveryFees },
			{ label: "Fees", amount: fees },
			{ label: "Tax added", amount: addedTax },
		),
	];
}

function cashingUpLines({ gross, tips, unpaid, toRefund, ...report }) {
	return [
		{ label: "Gross", amount: gross },
		{ label: "Tips", amount: tips },
		{
			label: `Still unpaid (${unpaid.count})`,
			amount: less(unpaid.amount),
			needsAction: unpaid.count > 0,
		},
		...unlessZero(
			{ label: `Still to refund (${toRefund.count})`, amount: toRefund.amount, needsAction: true },
			{ label: "Paid, not yet accepted", amount: report.paidUnanswered },
			{ label: "Settled on other days", amount: less(report.paidOnOtherDays) },
			{ label: "For other days’ orders", amount: report.paidForOtherDays },
		),
	];
}

function unsoldLines({ rejected, missed, cancelled, unanswered }) {
	const line = (name, { count, gross }) => ({ label: `${name} (${count})`, amount: gross });
	return [
		line("Rejected", rejected),
		line("Missed", missed),
		line("Cancelled", cancelled),
		...(unanswered.count > 0 ? [line("Not yet accepted", unanswered)] : []),
	];
}

/** Unlike a minus sign, this keeps nothing from showing as "-0.00". */
function less(amount) {
	return 0 - amount;
}

function unlessZero(...lines) {
	return lines.filter(({ amount }) => amount !== 0);
}
