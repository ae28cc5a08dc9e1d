// A change can end a station's ticket, by emptying it or by putting its order off. The station may
// then get a new one, and its cook must know which paper to go by.
import { papersOf } from "../orders/papers.js";
import { stationOf } from "../printing/stations.js";
import { changesOf } from "./record.js";

/** Whether the station has, or may have, the paper of a ticket that has since been ended. */
export function hasEndedTicket(station, order) {
	const isOnPaper = ({ id }) => papersOf(order).some(({ ticketId }) => ticketId === id);
	return ticketsAt(station, "order", order)
		.filter(isEnded)
		.some((ticket) => ticket.claimedBy.length > 0 || isOnPaper(ticket));
}

/** Until its slip has printed, the station goes on cooking from an ended ticket. */
export function mayBeCookingAlready(station, order) {
	const isUntold = ticketsAt(station, "change", order).some(({ state }) => state !== "printed");
	return isUntold && hasEndedTicket(station, order);
}

/** Whether a new ticket has taken the place of the one that this slip corrects. */
export function isOvertaken(slip, station, order) {
	const { shares } = changesOf(order).find(({ version }) => version === slip.version);
	const isNewer = ({ id }) => !shares.some(({ ticketId }) => ticketId === id);
	const standing = ticketsAt(station, "order", order).filter((ticket) => !isEnded(ticket));
	return standing.length > 0 && standing.every(isNewer);
}

function isEnded({ isRecalled, itemIndexes }) {
	return isRecalled || itemIndexes?.length === 0;
}

function ticketsAt(station, kind, { tickets }) {
	return tickets.filter((ticket) => ticket.kind === kind && stationOf(ticket) === station);
}
