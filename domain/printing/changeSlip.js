import { countOn, howMade, linesByKind } from "../changes/lines.js";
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
	const { removed, altered, added } = linesByKind(lines);
	const asksForFood = altered.length + added.length > 0;
	const details = detailsOnSlip(change, order);

	return [
		{ text: "CHANGED", ...MARK, width: 3, height: 3 },
		...headingBlocks(order),
		"total" in change.after && collectBlock(change, tenant),
		...(asksForFood && !details.includes("allergyNote") ? allergyBlocks(order) : []),
		...details.flatMap((field) => detailBlocks(field, change, tenant)),
		...lineBlocks("REMOVE", removed),
		...lineBlocks("ALTER", altered),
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
		...lines.flatMap((line) => [
			...itemBlocks({ ...line, qty: countOn(line) }),
			line.from && { text: howMade(line.from) || "(plain)", lead: "    Was: " },
			{ text: tallyOf(line), lead: "    ", bold: true },
		]),
	];
}

function tallyOf({ qty, inAll }) {
	if (inAll > qty) return `(now ${qty} like this, ${inAll} in all)`;
	return qty === 0 ? "(none left)" : `(now ${qty} in all)`;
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
