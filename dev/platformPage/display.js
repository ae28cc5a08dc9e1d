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

export function dayAndTime(instant, restaurant) {
	const day = { timeZone: restaurant.timezone, weekday: "short", day: "numeric", month: "short" };
	return `${new Date(instant).toLocaleDateString("en-GB", day)} ${clockTime(instant, restaurant)}`;
}

/** Adds the restaurant's offset to a time on its wall clock, such as "2030-06-05T19:30". */
export function withOffset(wallClock, { timezone }) {
	const zone = { timeZone: timezone, timeZoneName: "longOffset" };
	const offsetAt = (instant) => new Date(instant).toLocaleString("en", zone).split("GMT")[1] || "Z";
	// The first guess can be on the wrong side of a clock change.
	return wallClock + offsetAt(wallClock + offsetAt(`${wallClock}Z`));
}

export function orderRow(order, restaurant, ...controls) {
	const details = [
		order.reference,
		TYPE_LOOKS[order.type].label,
		money(order.total, restaurant),
		order.amountDue > 0 && "Unpaid",
		order.requestedFor && `For ${dayAndTime(order.requestedFor, restaurant)}`,
		order.heldUntil && `Starts ${clockTime(order.heldUntil, restaurant)}`,
		order.promisedAt && `Promised for ${clockTime(order.promisedAt, restaurant)}`,
		order.rejectReason ?? order.cancelReason,
		order.refundDue && "Refund due",
		order.payments.some(({ amount }) => amount < 0) && "Refunded",
	];
	const status = chip(statusLabel(order.type, order.status), STATUS_LOOKS[order.status].tone);
	return listRow(`#${order.number} ${order.customerName}`, details, status, ...controls);
}
