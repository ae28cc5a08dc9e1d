import { STATUS_LOOKS, statusLabel, TYPE_LOOKS } from "../../constants/orderLabels.js";
import { chip, listRow } from "./dom.js";

const moneyFormat = ({ locale, currency }) =>
	new Intl.NumberFormat(locale, { style: "currency", currency });

/** 100 for pounds, 1 for yen. */
export function minorUnitsPerUnit(restaurant) {
	return 10 ** moneyFormat(restaurant).resolvedOptions().maximumFractionDigits;
}

export function money(minorUnits, restaurant) {
	return moneyFormat(restaurant).format(minorUnits / minorUnitsPerUnit(restaurant));
}

export function clockTime(instant, { timezone }) {
	return new Date(instant).toLocaleTimeString("en-GB", { timeZone: timezone, timeStyle: "short" });
}

export function orderRow(order, restaurant, ...controls) {
	const details = [
		order.reference,
		TYPE_LOOKS[order.type].label,
		money(order.total, restaurant),
		order.amountDue > 0 && "Unpaid",
		order.promisedAt && `Promised for ${clockTime(order.promisedAt, restaurant)}`,
		order.rejectReason ?? order.cancelReason,
		order.refundDue && "Refund due",
		order.payments.some(({ amount }) => amount < 0) && "Refunded",
	];
	const status = chip(statusLabel(order.type, order.status), STATUS_LOOKS[order.status].tone);
	return listRow(`#${order.number} ${order.customerName}`, details, status, ...controls);
}
