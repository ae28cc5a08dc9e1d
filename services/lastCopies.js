/** Of the entries that share an id, the last one, in the place of the first. */
export function lastCopies(entries) {
	return [...new Map(entries.map((entry) => [entry.id, entry])).values()];
}
