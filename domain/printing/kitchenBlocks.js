// What a kitchen ticket and its slips say in the same words.
import { moneyFormatter } from "../money.js";
import { HEADING, MARK, RULE, STRONG } from "./document.js";
import { TYPE_HEADINGS } from "./sharedBlocks.js";

export function headingBlocks(order) {
	return [
		{ text: `#${order.number}`, ...HEADING, width: 3, height: 3 },
		{ text: TYPE_HEADINGS[order.type], ...HEADING },
		order.tableLabel && { text: order.tableLabel, ...HEADING },
	];
}

export function allergyBlocks({ allergyNote }) {
	if (!allergyNote) return [];
	return [RULE, { text: "ALLERGY", ...MARK, width: 2 }, { text: allergyNote, ...STRONG }];
}

export function itemBlocks({ qty, name, modifiers = [], note }) {
	const lead = `${qty} x `;
	const indent = " ".repeat(lead.length);
	return [
		{ text: name, lead, ...STRONG },
		...modifiers.map((modifier) => ({ text: modifier, lead: `${indent}* `, height: 2 })),
		note && { text: note, lead: `${indent}Note: `, ...STRONG },
	];
}

export function collectBlock({ amountDue }, tenant) {
	if (amountDue <= 0) return null;
	return { text: `Collect ${moneyFormatter(tenant)(amountDue)}`, ...STRONG, centred: true };
}
