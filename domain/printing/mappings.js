// A mapping, `{remotePrinterId, printerIds, since}`, says which of this tablet's printers serve one
// station. A `setup` is `{mappings, printers}`.
import { stationOf } from "./stations.js";

/** A mapping may still name a printer that has been deleted. */
export function printersServing(station, { mappings, printers }) {
	const mapping = mappingOf(station, mappings);
	return printers.filter((printer) => mapping?.printerIds.includes(printer.id));
}

/** None for a ticket from before the mapping, or mapping at 20:00 would print the whole evening. */
export function printersForTicket(ticket, setup) {
	const station = stationOf(ticket);
	const mapping = mappingOf(station, setup.mappings);
	return mapping && Date.parse(ticket.dueAt) >= mapping.since
		? printersServing(station, setup)
		: [];
}

/** A slip goes where this tablet sent the station's ticket, which may have been a backup printer. */
export function printersToUse(ticket, order, { sent, ...setup }) {
	if (ticket.kind !== "cancellation") return printersForTicket(ticket, setup);
	const stationTicketIds = order.tickets
		.filter((other) => stationOf(other) === stationOf(ticket))
		.map(({ id }) => id);
	const sends = sent.filter(({ ticketId }) => stationTicketIds.includes(ticketId));
	const used = setup.printers.filter(({ id }) => sends.some(({ printerId }) => printerId === id));
	return used.length > 0 ? used : printersForTicket(ticket, setup);
}

/** The stations of which another tablet has claimed a ticket. */
export function stationsClaimedElsewhere(orders, deviceId) {
	const stations = new Set();
	for (const order of orders) {
		for (const ticket of order.tickets) {
			if (ticket.claimedBy.some((holder) => holder !== deviceId)) stations.add(stationOf(ticket));
		}
	}
	return [...stations];
}

/** Swapping one printer for another keeps `since`, as the station was served all along. */
export function withMapping(setup, { station, printerIds }, now) {
	const earlier = mappingOf(station, setup.mappings);
	const others = setup.mappings.filter((mapping) => mapping !== earlier);
	if (printerIds.length === 0) return others;
	const since = printersServing(station, setup).length > 0 ? earlier.since : now;
	return [...others, { remotePrinterId: station, printerIds, since }];
}

function mappingOf(station, mappings) {
	return mappings.find((mapping) => stationOf(mapping) === station);
}
