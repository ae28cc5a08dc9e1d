// What a kitchen ticket and a receipt say in the same words.
import { changesOf } from "../changes/record.js";
import { nameToCall } from "../orders/customer.js";
import { formatInstant, localTime } from "../time.js";
import { HEADING } from "./document.js";

export const TYPE_HEADINGS = { delivery: "DELIVERY", pickup: "PICKUP", dinein: "DINE-IN" };

export function placedBlocks(order, timezone, datePattern) {
	const { createdAt, reference } = order;
	const lastChange = changesOf(order).at(-1);
	const date = formatInstant(createdAt, timezone, datePattern);
	return [
		reference && { text: reference, lead: "Ref: " },
		{ text: `Placed ${localTime(createdAt, timezone)}, ${date}` },
		lastChange && {
			text: `Includes the change at ${localTime(lastChange.when, timezone)}`,
			bold: true,
		},
	];
}

/** It gives the date, never "today", as paper can lie on the pass overnight. */
export function requestedBlocks({ requestedFor }, timezone) {
	if (!requestedFor) return [];
	const date = formatInstant(requestedFor, timezone, "ddd D MMM");
	return [
		{ text: `FOR ${date.toUpperCase()}`, ...HEADING },
		{ text: localTime(requestedFor, timezone), ...HEADING, width: 3, height: 3 },
	];
}

export function recipientBlocks(order) {
	const { type, address, customerPhone } = order;
	return [
		{ text: nameToCall(order), lead: "For: " },
		address && { text: address, lead: "To: ", bold: true },
		type === "delivery" && customerPhone && { text: customerPhone, lead: "Tel: ", bold: true },
	];
}
