// Each change is kept in its order's timeline. The screens and the CHANGED slips read it there.
import { nameKey } from "../names.js";
import { isOpen } from "../orders/status.js";

/**
 * @typedef {object} Change
 * @property {number} version the order's, once changed
 * @property {Line[]} lines
 * @property {object} before the other fields that it altered, as they were
 * @property {object} after the same, as they became
 * @property {number} amountDue afterwards
 * @property {boolean} isPutOff whether it took the order back from the kitchen until a later time
 * @property {Share[]} shares for each ticket that it found standing
 *
 * @typedef {object} Line a dish of which there is now more or less
 * @property {string} name
 * @property {string[]} modifiers
 * @property {?string} note
 * @property {?string} category
 * @property {number} was 0 if it is new
 * @property {number} qty 0 if it has gone
 *
 * @typedef {object} Share
 * @property {string} ticketId
 * @property {number[]} lineIndexes which of the change's lines are that ticket's
 * @property {boolean} isEmptied whether they leave it with nothing
 */

export const TEXT_DETAILS = ["allergyNote", "note", "tableLabel", "address", "customerPhone"];
export const DETAILS = [...TEXT_DETAILS, "requestedFor"];

/** @returns {Change[]} the oldest first, each with the `when` and `who` of its entry */
export function changesOf({ timeline }) {
	return timeline.flatMap(({ change, when, who }) => (change ? { ...change, when, who } : []));
}

export function changesSince(version, order) {
	return changesOf(order).filter((change) => change.version > version);
}

/** The order with the details that it had at a version. */
export function withDetailsAt(version, order) {
	const undo = (later, { before }) => ({ ...later, ...before });
	return changesSince(version, order).reduceRight(undo, order);
}

/** What two copies of an order differ in: a change's `lines`, `before` and `after`. */
export function differenceBetween(earlier, later) {
	const altered = [...DETAILS, "total"].filter(
		(field) => (earlier[field] ?? null) !== (later[field] ?? null),
	);
	const valuesIn = (order) =>
		Object.fromEntries(altered.map((field) => [field, order[field] ?? null]));
	return {
		lines: linesBetween(earlier.items, later.items),
		before: valuesIn(earlier),
		after: valuesIn(later),
	};
}

/** A platform that only confirms an estimate has changed nothing that staff can see. */
export function showsDifference({ lines, after }) {
	return lines.length > 0 || Object.keys(after).length > 0;
}

/** Equal for items that a cook can't tell apart, whatever their price. */
export function lineKey({ name, modifiers, note, category }) {
	const texts = [name, note ?? "", category ?? ""].map(nameKey);
	return JSON.stringify([...texts, ...modifiers.map(nameKey).sort()]);
}

/** The storefront's changes that nobody has acknowledged. */
export function unseenChanges(order) {
	const { unseenVersions = [] } = order;
	if (!isOpen(order) || unseenVersions.length === 0) return [];
	return changesOf(order).filter(({ version }) => unseenVersions.includes(version));
}

function linesBetween(earlier, later) {
	const lines = new Map();
	function count(items, side) {
		for (const { name, modifiers, note, category = null, qty } of items) {
			const dish = { name, modifiers, note, category };
			const key = lineKey(dish);
			const line = lines.get(key) ?? { ...dish, was: 0, qty: 0 };
			lines.set(key, { ...line, [side]: line[side] + qty });
		}
	}
	count(earlier, "was");
	count(later, "qty");
	return [...lines.values()].filter(({ was, qty }) => was !== qty);
}
