// The dishes of which a change leaves more or fewer.
import { isSameName, nameKey } from "../names.js";

/**
 * @typedef {object} Line
 * @property {string} name
 * @property {string[]} modifiers
 * @property {?string} note
 * @property {?string} category
 * @property {number} was 0 if it is new
 * @property {number} qty 0 if it has gone
 * @property {number} inAll how many of that dish the order now has, however they are made
 */

/** Equal for items that a cook can't tell apart, whatever their price. */
export function lineKey({ name, modifiers, note, category }) {
	const texts = [name, note ?? "", category ?? ""].map(nameKey);
	return JSON.stringify([...texts, ...modifiers.map(nameKey).sort()]);
}

/** @returns {Line[]} */
export function linesBetween(earlier, later) {
	const totals = new Map();
	for (const { name, qty } of later) {
		totals.set(nameKey(name), (totals.get(nameKey(name)) ?? 0) + qty);
	}

	const lines = new Map();
	function count(items, side) {
		for (const { name, modifiers, note, category = null, qty } of items) {
			const dish = { name, modifiers, note, category, inAll: totals.get(nameKey(name)) ?? 0 };
			const key = lineKey(dish);
			const line = lines.get(key) ?? { ...dish, was: 0, qty: 0 };
			lines.set(key, { ...line, [side]: line[side] + qty });
		}
	}
	count(earlier, "was");
	count(later, "qty");
	return [...lines.values()].filter(({ was, qty }) => was !== qty);
}

/** How many more, or fewer, there are. */
export function countOn({ was, qty }) {
	return Math.abs(qty - was);
}

/**
 * `{removed, altered, added}`. Dishes that only get another note or other modifiers are altered,
 * and their line has the one that they left as its `from`.
 */
export function linesByKind(lines) {
	const removed = lines.filter(({ was, qty }) => qty < was);
	const [altered, added] = [[], []];
	for (const line of lines.filter(({ was, qty }) => qty > was)) {
		const position = removed.findIndex(
			(other) => countOn(other) === countOn(line) && isSameName(other.name, line.name),
		);
		if (position === -1) added.push(line);
		else altered.push({ ...line, from: removed.splice(position, 1)[0] });
	}
	return { removed, altered, added };
}

/** As items, what must be in stock: the added dishes, and the altered ones' new modifiers. */
export function newlyNeeded(lines) {
	const { added, altered } = linesByKind(lines);
	const newModifiers = altered.flatMap(({ modifiers, from }) =>
		modifiers.filter((modifier) => !from.modifiers.some((old) => isSameName(old, modifier))),
	);
	return [...added, ...newModifiers.map((name) => ({ name, modifiers: [] }))];
}

/** "No onion, cut in half", or "" for a plain dish. */
export function howMade({ modifiers, note }) {
	return [...modifiers, note].filter(Boolean).join(", ");
}
