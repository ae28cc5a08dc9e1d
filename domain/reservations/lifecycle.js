import { Refusal } from "../refusal.js";
import { MINUTE, toIso } from "../time.js";
import { invalidField } from "../validation.js";
import { isActive, nextStates } from "./states.js";
import { listedLabel } from "./tables.js";

/**
 * @param request a parsed newReservationSchema, with the `id` that storage gives it
 * @param {{ tenant: object, tables: object[], now: number }} context
 */
export function createReservation(request, { tenant, tables, now }) {
	const isWalkIn = request.kind === "walkin";
	return {
		id: request.id,
		tenantId: tenant.id,
		kind: isWalkIn ? "walkin" : "booking",
		state: isWalkIn ? "seated" : "booked",
		name: request.name,
		partySize: request.partySize,
		time: isWalkIn ? toIso(now) : bookableTime(request.time, now),
		seatedAt: isWalkIn ? toIso(now) : null,
		phone: request.phone,
		tableLabel: request.tableLabel ? listedLabel(request.tableLabel, tables) : null,
		note: request.note,
	};
}

/**
 * Sets the fields of a parsed reservationChangeSchema. When they are all set already, as after a
 * lost reply, it returns the very reservation that was passed in.
 */
export function changeReservation(reservation, request, { tables, now }) {
	const changes = differences(reservation, {
		...request,
		time: request.time && toIso(request.time),
		tableLabel: request.tableLabel && listedLabel(request.tableLabel, tables),
	});
	if (Object.keys(changes).length === 0) return reservation;

	const isAllowed = changes.state
		? nextStates(reservation).includes(changes.state)
		: isActive(reservation);
	if (!isAllowed) {
		const state = reservation.state === "no_show" ? "a no-show" : reservation.state;
		throw new Refusal("not_allowed", `This reservation is ${state}, so that change can’t be made`);
	}
	if (changes.name === null && reservation.kind === "booking") {
		throw invalidField("name", "Name is required");
	}
	if (changes.time) changes.time = bookableTime(changes.time, now);
	if (changes.state === "seated") changes.seatedAt = toIso(now);
	return { ...reservation, ...changes };
}

function bookableTime(time, now) {
	// Times are picked to the minute, so the current minute is still bookable.
	const isPast = Date.parse(time) <= now - MINUTE;
	if (isPast) throw invalidField("time", "A booking can’t be in the past");
	return toIso(time);
}

function differences(reservation, fields) {
	const differs = ([name, value]) => value !== undefined && value !== reservation[name];
	return Object.fromEntries(Object.entries(fields).filter(differs));
}
