// What speaks against a reservation. Staff are told and may go on; see online.js for the storefront.
import { sumOf } from "../money.js";
import { isOpenAt } from "../settings/hours.js";
import { localTime } from "../time.js";
import { holdingDuring, holdOf, peakGuests } from "./holds.js";
import { tableKey } from "./tables.js";

/**
 * All that a reservation is judged against.
 * @typedef {object} Room
 * @property {object[]} reservations at least those within its reach; it may be among them itself
 * @property {object[]} tables
 * @property {import("../settings/hours.js").Hours} hours
 * @property {string} timezone
 * @property {number} now
 */

/**
 * @param reservation an active one
 * @param {Room} room
 * @returns {{code: string, message: string}[]}
 */
export function reservationWarnings(reservation, room) {
	const others = room.reservations.filter(({ id }) => id !== reservation.id);
	const overlapping = holdingDuring(holdOf(reservation, room), others, room);
	const warnings = [
		closedWarning(reservation, room),
		doubleBookingWarning(reservation, overlapping, room),
		fullWarning(reservation, overlapping, room),
	];
	return warnings.filter(Boolean);
}

function closedWarning({ state, time }, { hours, timezone }) {
	if (state !== "booked" || isOpenAt(hours, time, timezone)) return null;
	const message = `The restaurant is closed at ${localTime(time, timezone)} that day`;
	return { code: "closed", message };
}

function doubleBookingWarning({ tableLabel }, overlapping, { timezone }) {
	const isAtTable = (other) => tableKey(other.tableLabel ?? "") === tableKey(tableLabel);
	const rival = tableLabel && overlapping.find(isAtTable);
	if (!rival) return null;
	const party = rival.name ?? "a walk-in";
	const message = `${tableLabel} is also held for ${party} at ${localTime(rival.time, timezone)}`;
	return { code: "double_booked", message };
}

function fullWarning(reservation, overlapping, room) {
	if (room.tables.length === 0) return null;
	const seats = sumOf(room.tables, "seats");
	const guests = peakGuests([reservation, ...overlapping], room);
	if (guests <= seats) return null;
	return { code: "full", message: `Overbooked: ${guests} guests at once, with seats for ${seats}` };
}
