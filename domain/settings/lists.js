/** What was sent, with the stored value of each field that it leaves out. */
export function withStoredFields(sent, stored) {
	const given = Object.entries(sent).filter(([, value]) => value !== undefined);
	return { ...stored, ...Object.fromEntries(given) };
}

/** Zones, tables and rules are replaced whole, and a new entry comes without an id. */
export function withIds(entries, newId) {
	return entries.map((entry) => ({ ...entry, id: entry.id ?? newId() }));
}

/**
 * One printer ID is one station, so "Kitchen" and "kitchen" must not become two. The spelling
 * already in use wins, because tablets have mapped their printers to it.
 */
export function withSettledPrinterIds(rules, previousRules) {
	const spellings = [...previousRules, ...rules].map((rule) => rule.remotePrinterId);
	return rules.map((rule) => ({
		...rule,
		remotePrinterId: spellings.find(
			(spelling) => spelling.toLowerCase() === rule.remotePrinterId.toLowerCase(),
		),
	}));
}
