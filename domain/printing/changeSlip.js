import { changesOf, withDetailsAt } from "../changes/record.js";
import { detailsOnSlip } from "../changes/slips.js";
import { localTime } from "../time.js";
import { MARK, RULE, STRONG } from "./document.js";
import { allergyBlocks, collectBlock, headingBlocks, itemBlocks } from "./kitchenBlocks.js";
import { requestedBlocks } from "./sharedBlocks.js";

const LEADS = { note: "Note: ", tableLabel: "Table: ", address: "To: ", customerPhone: "Tel: " };

/**
 * One change, as it was made. Each dish says how many there now are in all, so that a slip which
 * is read twice adds nothing twice.
 * @param slip the `change` of its ticket
 */
export function changeSlipBlocks(latest, tenant, { version, lineIndexes, isEmptied }) {
	const order = withDetailsAt(version, latest);
	const change = changesOf(order).find((made) => made.version === version);
	const lines = lineIndexes.map((index) => change.lines[index]);
	const added = lines.filter(({ was, qty }) => qty > was);
	const removed = lines.filter(({ was, qty }) => qty < was);
	const details = detailsOnSlip(change, order);

	return [
		{ text: "CHANGED", ...MARK, width: 3, height: 3 },
		...headingBlocks(order),
		"total" in change.after && collectBlock(change, tenant),
		...(added.length > 0 && !details.includes("allergyNote") ? allergyBlocks(order) : []),
		...details.flatMap((field) => detailBlocks(field, change, tenant)),
		...lineBlocks("REMOVE", removed),
		...lineBlocks("ADD", added),
		RULE,
		isEmptied && { text: "Nothing is left on this ticket", ...STRONG },
		{ text: `Changed at ${localTime(change.when, tenant.timezone)}` },
	];
}

function lineBlocks(heading, lines) {
	if (lines.length === 0) return [];
	return [
		RULE,
		{ text: heading, ...MARK, width: 2 },
		...lines.flatMap(({ was, qty, ...dish }) => [
			...itemBlocks({ ...dish, qty: Math.abs(qty - was) }),
			{ text: qty === 0 ? "(none left)" : `(now ${qty} in all)`, lead: "    ", bold: true },
		]),
	];
}

function detailBlocks(field, change, { timezone }) {
	const [was, now] = [change.before[field], change.after[field]];
	if (field === "requestedFor") return timeBlocks(change, timezone);
	const blocks =
		field === "allergyNote"
			? allergyBlocks({ allergyNote: now ?? "(removed)" })
			: [RULE, { text: now ?? "(removed)", lead: LEADS[field], ...STRONG }];
	return [...blocks, { text: was ?? "(none)", lead: "Was: " }];
}

function timeBlocks({ after, isPutOff }, timezone) {
	return [
		RULE,
		...requestedBlocks(after, timezone),
		!after.requestedFor && { text: "As soon as possible", ...STRONG, centred: true },
		isPutOff && { text: "DO NOT MAKE YET", ...MARK },
		isPutOff && { text: "A new ticket prints when it is time.", centred: true },
	];
}
