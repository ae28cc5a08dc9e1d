// A mapping, `{remotePrinterId, printerIds, since}`, says which of this tablet's printers serve one
// station. A `setup` is `{mappings, printers}`.
import { isSamePrinter } from "../orders/papers.js";
import { stationOf } from "./stations.js";

/** The same on every tablet that has this printer. */
export function addressOf({ connection, host, port, btAddress }) {
	return connection === "tcp" ? `${host}:${port}` : btAddress;
}

/** A mapping may still name a printer that has been deleted. */
export function printersServing(station, { mappings, printers }) {
	const mapping = mappingOf(station, mappings);
	return printers.filter((printer) => mapping?.printerIds.includes(printer.id));
}

export function stationsServedBy(printerId, { mappings }) {
	return mappings.filter(({ printerIds }) => printerIds.includes(printerId)).map(stationOf);
}

/** Such a station's tickets wait for its next printer. */
export function hasLostItsPrinter(station, setup) {
	return (
		Boolean(mappingOf(station, setup.mappings)) && printersServing(station, setup).length === 0
	);
}

/** Not a ticket from before the mapping, or mapping at 20:00 would print the whole evening. */
export function isMappedHere(ticket, { mappings }) {
	const mapping = mappingOf(stationOf(ticket), mappings);
	return Boolean(mapping) && Date.parse(ticket.dueAt) >= mapping.since;
}

/**
 * Which of this tablet's printers a ticket goes to. A slip goes to the printer that it names, and
 * to its station's only once the tablet that used that printer has deleted it.
 */
export function printersFor(ticket, setup, deviceId) {
	if (ticket.printer) {
		const named = setup.printers.find((printer) =>
			isSamePrinter(ticket.printer, { deviceId, id: printer.id, address: addressOf(printer) }),
		);
		if (named) return [named];
		if (ticket.printer.deviceId !== deviceId) return [];
	}
	return isMappedHere(ticket, setup) ? printersServing(stationOf(ticket), setup) : [];
}

/** Replacing a printer keeps `since`, so that what fell due in between still prints. */
export function withMapping(mappings, { station, printerIds }, now) {
	const earlier = mappingOf(station, mappings);
	const others = mappings.filter((mapping) => mapping !== earlier);
	if (printerIds.length === 0) return others;
	return [...others, { remotePrinterId: station, printerIds, since: earlier?.since ?? now }];
}

function mappingOf(station, mappings) {
	return mappings.find((mapping) => stationOf(mapping) === station);
}
