import { searchWords } from "./search.js";

/**
 * Returns a function that gives the tenants whose name holds every word of a query, from A to Z.
 * The names are prepared once, so that a keystroke costs only the comparisons.
 */
export function tenantSearch(tenants) {
	const entries = tenants
		.map(entryFor)
		.sort((first, second) => (first.rank < second.rank ? -1 : 1));

	return (query) => {
		const words = searchWords(query);
		return entries
			.filter(({ name }) => words.every((word) => name.includes(word)))
			.map(({ tenant }) => tenant);
	};
}

function entryFor(tenant) {
	const name = searchWords(tenant.name).join(" ");
	// The padding puts "Branch 2" before "Branch 10".
	const rank = name.replace(/\d+/g, (digits) => digits.padStart(10, "0"));
	return { tenant, name, rank };
}
