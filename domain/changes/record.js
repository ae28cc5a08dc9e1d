// Each change is kept in its order's timeline. The screens and the CHANGED slips read it there.
import { isOpen } from "../orders/status.js";
import { linesBetween } from "./lines.js";

/**
 * @typedef {object} Change
 * @property {number} version the order's, once changed
 * @property {import("./lines.js").Line[]} lines
 * @property {object} before the other fields that it altered, as they were
 * @property {object} after the same, as they became
 * @property {number} amountDue afterwards
 * @property {boolean} isPutOff whether it took the order back from the kitchen until a later time
 * @property {Share[]} shares for each ticket that it found standing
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

/** The storefront's changes that nobody has acknowledged. */
export function unseenChanges(order) {
	const { unseenVersions = [] } = order;
	if (!isOpen(order) || unseenVersions.length === 0) return [];
	return changesOf(order).filter(({ version }) => unseenVersions.includes(version));
}
