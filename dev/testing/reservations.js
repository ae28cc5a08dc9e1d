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
