// server/dishes/queries.js, in memory.
import sortBy from "lodash/sortBy.js";

export function dishesIn(data) {
	const placed = () =>
		[...data.orders.values()].map(({ items, createdAt }) => ({ items, at: Date.parse(createdAt) }));

	return {
		orderedSince: async (instant) =>
			sortBy([...placed(), ...data.addedItems], "at")
				.filter(({ at }) => at >= instant)
				.reverse()
				.flatMap(({ items }) => items.flatMap(rowsOf)),

		async note(items, at) {
			data.addedItems = [...data.addedItems, { items, at }];
		},
	};
}

function rowsOf({ name, unitPrice, category, modifiers }) {
	return [
		{ isModifier: false, name, unitPrice, category },
		...modifiers.map((modifier) => ({ isModifier: true, name: modifier })),
	];
}
