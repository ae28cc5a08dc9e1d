import { searchWords } from "./search.js";

// Anything shorter would be the start of too many ids.
const MIN_ID_LENGTH = 4;

/** Enough of a tenant's id to tell it from a namesake, and to find it with the admin command. */
export function shortId({ id }) {
	return id.slice(0, 8);
}

/**
 * An entry `{tenant, hasNamesake}` for each tenant, from A to Z. The names are prepared here, once,
 * so that a keystroke costs only the comparisons.
 */
export function directoryOf(tenants) {
	const entries = tenants.map(entryFor).sort((a, b) => (a.rank < b.rank ? -1 : 1));
	const counts = new Map();
	for (const { name } of entries) counts.set(name, (counts.get(name) ?? 0) + 1);
	return entries.map((entry) => ({ ...entry, hasNamesake: counts.get(entry.name) > 1 }));
}

/** The entries whose name holds every word of the query, or whose id starts with it. */
export function matchesFor(query, entries) {
	const words = searchWords(query);
	const idStart = words.join("-");
	return entries.filter(
		({ tenant, name }) =>
			words.every((word) => name.includes(word)) ||
			(idStart.length >= MIN_ID_LENGTH && tenant.id.startsWith(idStart)),
	);
}

function entryFor(tenant) {
	const name = searchWords(tenant.name).join(" ");
	// The padding puts "Branch 2" before "Branch 10".
	const rank = name.replace(/\d+/g, (digits) => digits.padStart(10, "0"));
	return { tenant, name, rank };
}
