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

/** A slip goes where this tablet sent the station's ticket, which may have been a backup printer. */
export function printersToUse(ticket, order, { sent, ...setup }) {
	if (ticket.kind !== "cancellation") return printersForTicket(ticket, setup);
	const stationTicketIds = order.tickets
		.filter(({ remotePrinterId }) => remotePrinterId === ticket.remotePrinterId)
		.map(({ id }) => id);
	const sends = sent.filter(({ ticketId }) => stationTicketIds.includes(ticketId));
	const used = setup.printers.filter(({ id }) => sends.some(({ printerId }) => printerId === id));
	return used.length > 0 ? used : printersForTicket(ticket, setup);
}

/** The printer IDs of which another tablet has claimed a ticket. */
export function stationsClaimedElsewhere(orders, deviceId) {
	const stations = new Set();
	for (const order of orders) {
		for (const { claimedBy, remotePrinterId } of order.tickets) {
			if (claimedBy.some((holder) => holder !== deviceId)) stations.add(remotePrinterId);
		}
	}
	return [...stations];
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
