import { ALWAYS_OPEN } from "@passbell/domain/settings/hours.js";
import { withKey } from "./requests.js";

// The day on which a test's clock starts, at 19:00 in London, and the day after.
export const FRIDAY = "2026-06-05";
export const SATURDAY = "2026-06-06";

export function londonTime(time, date = FRIDAY) {
	return new Date(`${date}T${time}+01:00`).toISOString();
}

export async function listTables({ webAdmin }, ...labels) {
	await webAdmin.put("/tables", { tables: labels.map((label) => ({ label, seats: 4 })) });
}

/** Adds a reservation in the web admin: by default Ben, for two, on Friday at 20:00. */
export async function reserveElsewhere({ webAdmin }, fields) {
	const request = { name: "Ben", partySize: 2, time: londonTime("20:00"), ...fields };
	return (await webAdmin.post("/reservations", request, withKey())).data.reservation;
}

/** @param [date] today, if left out */
export async function reservationsOnServer({ webAdmin }, date) {
	return (await webAdmin.get("/reservations", { params: { date } })).data.reservations;
}

/** A stored booking: by default Ben, for two, at T2 on Friday. */
export function bookedAt(clockTime, { date, ...fields } = {}) {
	const time = londonTime(clockTime, date);
	const booking = { kind: "booking", state: "booked", name: "Ben", partySize: 2, tableLabel: "T2" };
	return { id: clockTime, ...booking, time, seatedAt: null, ...fields };
}

/** A stored walk-in, likewise. */
export function seatedAt(clockTime, fields) {
	const walkIn = bookedAt(clockTime, { kind: "walkin", state: "seated", name: null, ...fields });
	return { ...walkIn, seatedAt: walkIn.time };
}

/** A Room in London at a time on Friday: always open, with no tables listed and nobody booked. */
export function aRoomAt(clockTime, { date, ...fields } = {}) {
	const now = Date.parse(londonTime(clockTime, date));
	const hours = { days: ALWAYS_OPEN, specialDays: [] };
	return { reservations: [], tables: [], hours, timezone: "Europe/London", now, ...fields };
}
