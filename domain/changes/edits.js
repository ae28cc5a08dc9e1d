// What staff have entered is kept apart from the order, and laid over its latest copy. So another
// tablet's change neither wipes it nor is undone by it.
import { MAX_QUANTITY } from "../orders/schemas.js";
import { lineKey } from "./lines.js";

/**
 * @typedef {object} LineEdit
 * @property {string} id its row's
 * @property {object} item the line as staff found it, or as they added it
 * @property {boolean} isAdded
 * @property {object} entered what they have set in it
 *
 * @typedef {object} Row a line in the editor, whose `item` may have a `qty` of 0
 * @property {string} id
 * @property {object} item
 * @property {number} was
 */

/** @returns {Row[]} */
export function rowsOf(order, edits) {
	const entered = new Map(edits.map((edit) => [edit.id, edit.entered]));
	const added = edits
		.filter(({ isAdded }) => isAdded)
		.map(({ id, item }) => ({ id, item, was: 0 }));
	return [...ownRows(order), ...added].map((row) => ({
		...row,
		item: { ...row.item, ...entered.get(row.id) },
	}));
}

export function itemsIn(rows) {
	return rows.map(({ item }) => item).filter(({ qty }) => qty > 0);
}

/** @param {Row} row */
export function withRowSet(edits, { id, item }, fields) {
	if (!edits.some((edit) => edit.id === id)) {
		return [...edits, { id, item, isAdded: false, entered: fields }];
	}
	return edits.map((edit) =>
		edit.id === id ? { ...edit, entered: { ...edit.entered, ...fields } } : edit,
	);
}

/** A dish that the order has already goes up by one. */
export function withDishAdded(edits, order, dish) {
	const item = { qty: 1, modifiers: [], note: null, category: null, ...dish };
	const same = rowsOf(order, edits).find((row) => pricedKey(row.item) === pricedKey(item));
	if (same) return withRowSet(edits, same, { qty: Math.min(same.item.qty + 1, MAX_QUANTITY) });
	return [...edits, { id: `added ${edits.length}`, item, isAdded: true, entered: {} }];
}

/** The edits that remove the order's item at this place. */
export function removalOf(order, position) {
	return withRowSet([], ownRows(order)[position], { qty: 0 });
}

/** The items that staff had edited, and that someone else has since removed or replaced. */
export function overtakenItems(order, edits) {
	const ids = new Set(rowsOf(order, edits).map(({ id }) => id));
	return edits.filter(({ id }) => !ids.has(id)).map(({ item }) => item);
}

/** A row's id comes from its content, as its place may move. */
function ownRows({ items }) {
	const counts = new Map();
	return items.map((item) => {
		const key = pricedKey(item);
		counts.set(key, (counts.get(key) ?? 0) + 1);
		return { id: `${key} ${counts.get(key)}`, item, was: item.qty };
	});
}

function pricedKey(item) {
	return `${lineKey(item)} ${item.unitPrice}`;
}
