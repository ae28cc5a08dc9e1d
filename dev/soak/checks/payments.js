import { isDeepStrictEqual } from "node:util";
import { ONLINE, sumOf } from "@passbell/domain/money.js";
import { totalOf } from "@passbell/domain/orders/basket.js";
import { isCalledOff } from "@passbell/domain/orders/status.js";
import groupBy from "lodash/groupBy.js";
import partition from "lodash/partition.js";
import { setbacksOf } from "./rewinds.js";

export function checkPayments({ orders, paymentRows, confirmedPayments, rewinds }) {
	const rowsByOrder = groupBy(paymentRows, "orderId");
	const confirmedByOrder = groupBy(confirmedPayments, "orderId");

	function faultsOf(order) {
		const { id, payments, total, amountDue } = order;
		const owed = isCalledOff(order) ? 0 : total;
		const held = payments.map((_payment, position) => sumOf(payments.slice(0, position + 1)));
		const recorded = [...entriesOf(payments), ...forgottenEntries(order, rewinds)];
		const confirmed = (confirmedByOrder[id] ?? []).map(entryOf);
		return [
			total !== totalOf(order) && "has a total that its lines don't give",
			sumOf(payments) + amountDue !== owed && "has payments and a balance that don't add up",
			held.some((amount) => amount < 0) && "was refunded more than it paid",
			// No change in this run lowers a total.
			held.some((amount) => amount > total) && "paid more than its total",
			!isDeepStrictEqual(entriesOf(rowsByOrder[id] ?? []), entriesOf(payments)) &&
				"has other payments in the day report",
			confirmed.some((entry) => timesIn(confirmed, entry) > timesIn(recorded, entry)) &&
				"lacks a payment or a refund that was confirmed",
		].filter(Boolean);
	}

	const all = orders.flatMap((order) => order.payments);
	const [online, atTills] = partition(all, { method: ONLINE });
	const isRefund = ({ amount }) => amount < 0;
	const isPayment = ({ amount }) => amount > 0;
	return {
		promise: "Every order's payments add up",
		problems: orders.flatMap((order) =>
			faultsOf(order).map((fault) => `#${order.number} ${fault}`),
		),
		met: {
			"payments online": online.filter(isPayment).length,
			"payments at a till": atTills.filter(isPayment).length,
			"refunds online": online.filter(isRefund).length,
			"refunds at a till": atTills.filter(isRefund).length,
		},
		counts: {
			"excused: forgotten in a rewind": orders.flatMap((order) => forgottenEntries(order, rewinds))
				.length,
		},
	};
}

function forgottenEntries(order, rewinds) {
	return setbacksOf(order, rewinds).flatMap(({ before, after }) =>
		entriesOf(before.payments).slice(after.payments.length),
	);
}

function entriesOf(payments) {
	return payments.map((payment, position) => entryOf({ ...payment, position }));
}

function entryOf({ position, amount, method }) {
	return `${position} ${amount} ${method}`;
}

function timesIn(entries, entry) {
	return entries.filter((other) => other === entry).length;
}
