// Passbell has no menu. It knows the dishes and modifiers that have been ordered lately.
import anyAscii from "any-ascii";
import { nameKey } from "../names.js";
import { DAY } from "../time.js";

export const DISHES_KEPT_FOR = 30 * DAY;
export const MAX_DISHES = 5000;

/**
 * Gives each name once, as it was last ordered.
 * @param {{isModifier: boolean, name: string, unitPrice: ?number, category: ?string}[]} ordered the latest first
 */
export function catalogueOf(ordered) {
	const dishes = eachNameOnce(ordered.filter(({ isModifier }) => !isModifier));
	const modifiers = eachNameOnce(ordered.filter(({ isModifier }) => isModifier));
	return {
		dishes: dishes.map(({ name, unitPrice, category }) => ({ name, unitPrice, category })),
		modifiers: modifiers.map(({ name }) => ({ name })),
	};
}

export function categoriesIn(dishes) {
	const categories = dishes.flatMap(({ category }) => (category ? { name: category } : []));
	return eachNameOnce(categories).map(({ name }) => name);
}

/** In the order of their names. Of two with the same name, the first is kept. */
export function eachNameOnce(entries) {
	const byKey = new Map([...entries].reverse().map((entry) => [nameKey(entry.name), entry]));
	return [...byKey.keys()].sort().map((key) => byKey.get(key));
}

/**
 * Returns `search(typed)`, which gives the entries whose name has every typed word, an exact match
 * first. Plain letters find any script or accent, so "dua" finds both dừa and dứa; "dừa" finds one.
 */
export function searchAmong(entries) {
	const keyed = entries.map((entry) => ({
		entry,
		key: nameKey(entry.name),
		plainKey: nameKey(anyAscii(entry.name)),
	}));

	return (typed) => {
		const whole = nameKey(typed);
		const words = typed.split(/\s+/).map(nameKey);
		return keyed
			.filter(({ key, plainKey }) =>
				words.every((word) => key.includes(word) || plainKey.includes(word)),
			)
			.sort((a, b) => Number(b.key === whole) - Number(a.key === whole))
			.map(({ entry }) => entry);
	};
}
