// A station is a place that gets tickets, such as "kitchen". The web admin calls it a printer ID.

/** The station of a rule, a ticket or a mapping, which the API and saved records spell this way. */
export function stationOf({ remotePrinterId }) {
	return remotePrinterId;
}
