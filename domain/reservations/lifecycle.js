import { Refusal } from "../refusal.js";
import { localDate, MINUTE, toIso } from "../time.js";
import { invalidField } from "../validation.js";
import { isForLaterDay } from "./day.js";
import { isActive, nextStates, stateAfterUndo } from "./states.js";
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
		isUnseen: false,
		isCancelledOnline: false,
	};
}

/**
 * Sets the fields of a parsed reservationChangeSchema. When they are all set already, as after a
 * lost reply, it returns the very reservation that was passed in.
 */
export function changeReservation(reservation, request, { tenant, tables, now }) {
	const changes = differences(reservation, {
		...request,
		time: request.time && toIso(request.time),
		tableLabel: request.tableLabel && listedLabel(request.tableLabel, tables),
	});
	if (Object.keys(changes).length === 0) return reservation;

	const isAllowed = changes.state
		? nextStates(reservation).includes(changes.state)
		: isActive(reservation);
	if (!isAllowed) throw notAllowed(reservation);
	if (changes.name === null && reservation.kind === "booking") {
		throw invalidField("name", "Name is required");
	}
	if (changes.time) changes.time = movedTime(reservation, changes.time, { tenant, now });
	if (changes.state === "seated" || changes.state === "no_show") {
		assertDue({ ...reservation, time: changes.time ?? reservation.time }, { tenant, now });
	}
	if (changes.state) changes.isUnseen = false;
	if (changes.state === "seated") changes.seatedAt = toIso(now);
	return { ...reservation, ...changes };
}

/** Takes back the move to `state`. A repeat returns the very reservation that was passed in. */
export function undoReservationMove(reservation, { state }) {
	const undone = stateAfterUndo({ ...reservation, state });
	if (reservation.state === undone) return reservation;
	if (reservation.state !== state || !undone) throw notAllowed(reservation);
	const seatedAt = undone === "booked" ? null : reservation.seatedAt;
	return { ...reservation, state: undone, seatedAt };
}

export function notAllowed(reservation) {
	const state = reservation.state === "no_show" ? "a no-show" : reservation.state;
	return new Refusal("not_allowed", `This reservation is ${state}, so that change can’t be made`);
}

/** Times are picked to the minute, so the current minute is still bookable. */
export function isBookable(instant, now) {
	return instant > now - MINUTE;
}

function bookableTime(time, now) {
	if (isBookable(Date.parse(time), now)) return toIso(time);
	throw invalidField("time", "A booking can’t be in the past");
}

function movedTime(reservation, time, { tenant: { timezone }, now }) {
	const isOnLaterDay = localDate(time, timezone) > localDate(reservation.time, timezone);
	if (reservation.state === "seated" && isOnLaterDay) {
		throw new Refusal("not_allowed", "A seated party can’t be moved to a later day");
	}
	return bookableTime(time, now);
}

function assertDue(booking, { tenant: { timezone }, now }) {
	if (isForLaterDay(booking, { timezone, now })) {
		throw new Refusal("not_allowed", "This booking is for a later day");
	}
}

function differences(reservation, fields) {
	const differs = ([name, value]) => value !== undefined && value !== reservation[name];
	return Object.fromEntries(Object.entries(fields).filter(differs));
}
