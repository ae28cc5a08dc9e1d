// A mapping, `{remotePrinterId, printerIds, since}`, says which of this tablet's printers serve one
// printer ID of the web admin. A `setup` is `{mappings, printers}`.

/** A mapping may still name a printer that has been deleted. */
export function printersServing(remotePrinterId, { mappings, printers }) {
	const mapping = mappingOf(remotePrinterId, mappings);
	return printers.filter((printer) => mapping?.printerIds.includes(printer.id));
}

/** None for a ticket from before the mapping, or mapping at 20:00 would print the whole evening. */
export function printersForTicket({ remotePrinterId, dueAt }, setup) {
	const mapping = mappingOf(remotePrinterId, setup.mappings);
	return mapping && Date.parse(dueAt) >= mapping.since
		? printersServing(remotePrinterId, setup)
		: [];
}

/** Swapping one printer for another keeps `since`, as the station was served all along. */
export function withMapping(setup, { remotePrinterId, printerIds }, now) {
	const earlier = mappingOf(remotePrinterId, setup.mappings);
	const others = setup.mappings.filter((mapping) => mapping !== earlier);
	if (printerIds.length === 0) return others;
	const since = printersServing(remotePrinterId, setup).length > 0 ? earlier.since : now;
	return [...others, { remotePrinterId, printerIds, since }];
}

function mappingOf(remotePrinterId, mappings) {
	return mappings.find((mapping) => mapping.remotePrinterId === remotePrinterId);
}
