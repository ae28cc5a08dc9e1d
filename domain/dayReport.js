// Orders count on the day that they are for, and money on the day that it was recorded. The report
// leads from the one to the other:
//
//   gross = subtotal − discounts + deliveryFees + fees + addedTax
//   taken = gross + tips − unpaid + toRefund + paidUnanswered − paidOnOtherDays + paidForOtherDays
import { businessDayAt, businessDayOn } from "./businessDay.js";
import { REFUND_METHODS, sumOf } from "./money.js";
import { nameKey } from "./names.js";
import { labelOf } from "./orders/basket.js";
import { isSold, salesTotal } from "./sales.js";
import { toIso } from "./time.js";
import { calendarDate, invalidField, nullIfBlank, record } from "./validation.js";

/**
 * @typedef {object} DaySums rows from storage, each of which may stand for many alike
 * @property {{status, missed, count, gross, tips, amountDue}[]} orders the day's. No row mixes
 *   orders that owe with orders that are owed.
 * @property {{kind, label, qty, amount}[]} lines of the day's sold orders. A kind is "item",
 *   "delivery_fee" or that of an adjustment.
 * @property {{method, amount, isForOtherDay}[]} payments recorded that day. No row mixes payments
 *   with refunds.
 */

const BEST_SELLERS = 10;

export const dayReportQuerySchema = record({ date: nullIfBlank(calendarDate("Date")) });

/** The business day of that date, or today's for null. */
export function dayToReport(date, { tenant, now }) {
	const today = businessDayAt(now, tenant);
	if (date === null) return today;
	if (date > today.date) throw invalidField("date", `Date must be ${today.date} or earlier`);
	return businessDayOn(date, tenant);
}

/** @param {DaySums} sums */
export function dayReport(day, sums) {
	return {
		date: day.date,
		start: toIso(day.start),
		end: toIso(day.end),
		...salesPart(sums),
		...moneyPart(sums),
		...unsoldPart(sums),
	};
}

function salesPart({ orders, lines }) {
	const sold = orders.filter(isSold);
	const ofKind = (...kinds) => lines.filter(({ kind }) => kinds.includes(kind));
	const taxes = ofKind("tax", "included_tax").map((line) => ({ ...line, label: labelOf(line) }));
	return {
		...salesTotal(sold),
		tips: sumOf(sold, "tips"),
		subtotal: sumOf(ofKind("item")),
		discounts: sumOf(ofKind("discount")),
		deliveryFees: sumOf(ofKind("delivery_fee")),
		fees: sumOf(ofKind("fee")),
		addedTax: sumOf(ofKind("tax")),
		taxes: byLabel(taxes).map(({ label, amount }) => ({ label, amount })),
		bestSellers: byLabel(ofKind("item"))
			.sort((a, b) => b.qty - a.qty || largestFirst(a, b))
			.slice(0, BEST_SELLERS)
			.map(({ label, qty, amount }) => ({ name: label, qty, amount })),
	};
}

function moneyPart({ orders, payments }) {
	const takenBy = (method) => sumOf(payments.filter((payment) => payment.method === method));
	const owing = orders.filter(({ amountDue }) => amountDue > 0);
	const paidToDate =
		priceOf(orders.filter(isSold)) + priceOf(orders.filter(isNew)) - sumOf(orders, "amountDue");
	return {
		taken: sumOf(payments),
		byMethod: Object.fromEntries(REFUND_METHODS.map((method) => [method, takenBy(method)])),
		refunded: Math.abs(sumOf(payments.filter(({ amount }) => amount < 0))),
		unpaid: dueOn(owing.filter(isSold)),
		toRefund: dueOn(orders.filter(({ amountDue }) => amountDue < 0)),
		paidUnanswered: priceOf(orders.filter(isNew)) - dueOn(owing.filter(isNew)).amount,
		paidOnOtherDays: paidToDate - sumOf(payments.filter(({ isForOtherDay }) => !isForOtherDay)),
		paidForOtherDays: sumOf(payments.filter(({ isForOtherDay }) => isForOtherDay)),
	};
}

function unsoldPart({ orders }) {
	return {
		rejected: salesTotal(orders.filter(({ status, missed }) => status === "rejected" && !missed)),
		missed: salesTotal(orders.filter(({ missed }) => missed)),
		cancelled: salesTotal(orders.filter(({ status }) => status === "cancelled")),
		unanswered: salesTotal(orders.filter(isNew)),
	};
}

/** One line for each label, whatever its case and spacing, spelt as its largest line spells it. */
function byLabel(lines) {
	const merged = (some, keyOf) => {
		const byKey = new Map();
		for (const { label, qty, amount } of some) {
			const key = keyOf(label);
			const soFar = byKey.get(key) ?? { label, qty: 0, amount: 0 };
			byKey.set(key, { label: soFar.label, qty: soFar.qty + qty, amount: soFar.amount + amount });
		}
		return [...byKey.values()].sort(largestFirst);
	};
	const bySpelling = merged(lines, String);
	return merged(bySpelling, nameKey);
}

function largestFirst(a, b) {
	return b.amount - a.amount || (a.label < b.label ? -1 : 1);
}

function isNew({ status }) {
	return status === "new";
}

function priceOf(orders) {
	return sumOf(orders, "gross") + sumOf(orders, "tips");
}

function dueOn(orders) {
	return { count: sumOf(orders, "count"), amount: Math.abs(sumOf(orders, "amountDue")) };
}
