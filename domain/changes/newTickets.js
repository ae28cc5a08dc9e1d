// A change can end a station's ticket, by emptying it or by putting its order off. The station may
// then get a new one, and its cook must know which paper to go by.
import { papersOf } from "../orders/papers.js";
import { stationOf } from "../printing/stations.js";
import { oldestVersionOn } from "./slips.js";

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

/** Whether all of the station's standing tickets print after this slip's change, and so have it. */
export function isOvertaken(slip, station, order) {
	const ids = standingAt(station, order).map(({ id }) => id);
	const papers = papersOf(order).filter(({ ticketId }) => ids.includes(ticketId));
	return ids.length > 0 && papers.every((paper) => oldestVersionOn(paper, order) >= slip.version);
}

export function standingAt(station, order) {
	return ticketsAt(station, "order", order).filter((ticket) => !isEnded(ticket));
}

function isEnded({ isRecalled, itemIndexes }) {
	return isRecalled || itemIndexes?.length === 0;
}

function ticketsAt(station, kind, { tickets }) {
	return tickets.filter((ticket) => ticket.kind === kind && stationOf(ticket) === station);
}
