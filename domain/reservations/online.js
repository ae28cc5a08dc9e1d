// What guests do on the storefront. Each thing stays unseen until staff have looked at it.
import { Refusal } from "../refusal.js";
import { notAllowed } from "./lifecycle.js";
import { reservationWarnings } from "./warnings.js";

// In words for a guest, since a warning's own may say how busy the restaurant is.
const REFUSALS = {
	closed: "The restaurant is closed at that time",
	full: "The restaurant has no room for that party at that time",
};

/** Takes a new booking from the storefront, unless the restaurant is then closed or full. */
export function bookOnline(booking, room) {
	const obstacle = reservationWarnings(booking, room).find(({ code }) => code in REFUSALS);
	if (obstacle) throw new Refusal(obstacle.code, REFUSALS[obstacle.code]);
	return { ...booking, isUnseen: true };
}

/** A repeat returns the very booking that was passed in. */
export function cancelOnline(booking) {
	if (booking.isCancelledOnline) return booking;
	if (booking.state !== "booked" && booking.state !== "cancelled") throw notAllowed(booking);
	// It is no news if staff have cancelled it already.
	const isUnseen = booking.state === "booked";
	return { ...booking, state: "cancelled", isCancelledOnline: true, isUnseen };
}

/**
 * A booking that was cancelled since staff looked at it stays unseen.
 * @param {{id: string, state: string}[]} shown what they looked at
 */
export function markSeen(booking, shown) {
	const wasShown = shown.some(({ id, state }) => id === booking.id && state === booking.state);
	return wasShown ? { ...booking, isUnseen: false } : booking;
}
