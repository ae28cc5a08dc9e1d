export const RESERVATION_KINDS = ["booking", "walkin"];
export const RESERVATION_STATES = ["booked", "seated", "completed", "cancelled", "no_show"];

const MOVES = { booked: ["seated", "cancelled", "no_show"], seated: ["completed"] };
const UNDOS = {
	booking: { seated: "booked", cancelled: "booked", no_show: "booked", completed: "seated" },
	// A walk-in has no booking to go back to.
	walkin: { seated: "cancelled", cancelled: "seated", completed: "seated" },
};

/** The states that a reservation may move to, the usual one first. */
export function nextStates(reservation) {
	return MOVES[reservation.state] ?? [];
}

/** Expected or at their table. Only an active reservation can be edited. */
export function isActive(reservation) {
	return nextStates(reservation).length > 0;
}

/** Undefined if there is nothing to undo. A guest's own word stands. */
export function stateAfterUndo({ kind, state, isCancelledOnline }) {
	return isCancelledOnline ? undefined : UNDOS[kind][state];
}
