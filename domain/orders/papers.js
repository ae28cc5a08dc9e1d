/**
 * The record that something came out of a printer for an order, or may have. Slips follow from it.
 *
 * @typedef {object} Paper
 * @property {string} id
 * @property {string} kind what it reads as: one of TICKET_KINDS
 * @property {?string} ticketId null for a copy that no rule asked for
 * @property {?string} deviceId the tablet that sent it, if that is known
 * @property {?{id: string, address: string, name: string}} printer null if the tablet didn't say
 * @property {boolean} isOnBackup
 * @property {?number} version the order's, as printed; null if the tablet didn't say
 * @property {string} when
 */

export const MAX_PAPERS_A_CALL = 50;

/** @returns {Paper[]} none for an order that ended before papers were recorded */
export function papersOf({ papers = [] }) {
	return papers;
}

/** `{deviceId, id, address, name}`, by which any tablet can tell whether it has this printer. */
export function printerOf({ deviceId, printer }) {
	return printer && { deviceId, ...printer };
}

/** Two tablets know a printer by its address. One tablet knows it even after that has changed. */
export function isSamePrinter(a, b) {
	if (!a || !b) return !a && !b;
	return a.address === b.address || (a.deviceId === b.deviceId && a.id === b.id);
}

/** The paper of a ticket that a tablet has printed, without saying where or when. */
export function paperSomewhere(ticket, deviceId) {
	return {
		id: `${ticket.id}/${deviceId}`,
		kind: ticket.kind,
		ticketId: ticket.id,
		deviceId,
		printer: null,
		isOnBackup: false,
		version: null,
		when: ticket.dueAt,
	};
}
