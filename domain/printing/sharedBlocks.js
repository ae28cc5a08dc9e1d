// What a kitchen ticket and a receipt say in the same words.
import { firstName } from "../orders/board.js";
import { formatDate, localDate, localTime } from "../time.js";

export const TYPE_HEADINGS = { delivery: "DELIVERY", pickup: "PICKUP", dinein: "DINE-IN" };

export function placedBlocks({ createdAt, reference }, timezone, datePattern) {
	const date = formatDate(localDate(createdAt, timezone), datePattern);
	return [
		reference && { text: reference, lead: "Ref: " },
		{ text: `Placed ${localTime(createdAt, timezone)}, ${date}` },
	];
}

export function recipientBlocks(order) {
	const { type, address, customerPhone } = order;
	return [
		{ text: firstName(order), lead: "For: " },
		address && { text: address, lead: "To: ", bold: true },
		type === "delivery" && customerPhone && { text: customerPhone, lead: "Tel: ", bold: true },
	];
}
