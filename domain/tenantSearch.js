import { searchWords } from "./search.js";

/**
 * Returns a function that gives the tenants whose name holds every word of a query, from A to Z.
 * The names are prepared once, so that a keystroke costs only the comparisons.
 */
export function tenantSearch(tenants) {
	const entries = tenants
		.map((tenant) => ({ tenant, name: searchWords(tenant.name).join(" ") }))
		.sort((first, second) => (first.name < second.name ? -1 : 1));

	return (query) => {
		const words = searchWords(query);
		return entries
			.filter(({ name }) => words.every((word) => name.includes(word)))
			.map(({ tenant }) => tenant);
	};
}
