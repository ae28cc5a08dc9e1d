// server/dishes/queries.js, in memory.
import sortBy from "lodash/sortBy.js";

export function dishesIn(data) {
	return {
		orderedSince: async (instant) =>
			sortBy(data.orderedItems, "at")
				.filter(({ at }) => at >= instant)
				.reverse()
				.flatMap(({ items }) => items.flatMap(rowsOf)),

		note: async (items, at) => noteDishes(data, items, at),
	};
}

export function noteDishes(data, items, at) {
	data.orderedItems = [...data.orderedItems, { items, at }];
}

function rowsOf({ name, unitPrice, category, modifiers }) {
	return [
		{ isModifier: false, name, unitPrice, category },
		...modifiers.map((modifier) => ({ isModifier: true, name: modifier })),
	];
}
