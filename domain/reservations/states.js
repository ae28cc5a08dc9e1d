export const RESERVATION_KINDS = ["booking", "walkin"];
export const RESERVATION_STATES = ["booked", "seated", "completed", "cancelled", "no_show"];

const MOVES = { booked: ["seated", "cancelled", "no_show"], seated: ["completed"] };

/** The states that a reservation may move to, the usual one first. */
export function nextStates(reservation) {
	return MOVES[reservation.state] ?? [];
}

/** Expected or at their table. Only an active reservation can be edited. */
export function isActive(reservation) {
	return nextStates(reservation).length > 0;
}

/** The state that Undo leads back to. A walk-in was never booked, and a guest's own word stands. */
export function previousState({ kind, state, isCancelledOnline }) {
	if (isCancelledOnline || (kind === "walkin" && state === "seated")) return undefined;
	return Object.keys(MOVES).find((from) => MOVES[from].includes(state));
}
