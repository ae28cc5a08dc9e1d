import { randomUUID } from "node:crypto";
import { changeReservation, createReservation } from "@passbell/domain/reservations/lifecycle.js";
import { newReservationSchema } from "@passbell/domain/reservations/schemas.js";
import { addDays, dayBounds, instantAt, localDate, MINUTE, toIso } from "@passbell/domain/time.js";
import { parse } from "@passbell/domain/validation.js";
import { someName, somePhone } from "./customers.js";
import { seededChance } from "./seededChance.js";

const DAYS_AHEAD = [0, 1, 2];
const MEAL_LENGTH = 85 * MINUTE;

// Nobody has T2 or T7, so there is always a table for a walk-in.
const DAILY_BOOKINGS = [
	{ at: "12:30", partySize: 2, tableLabel: "T1" },
	{ at: "13:00", partySize: 5, tableLabel: "T5", note: "Needs a high chair" },
	{ at: "18:30", partySize: 4, tableLabel: "T4" },
	{ at: "19:30", partySize: 8, tableLabel: "T8", note: "Birthday, bringing a cake" },
	{ at: "20:30", partySize: 6, tableLabel: "T5" },
	{ at: "21:45", partySize: 2, tableLabel: "T1", note: "By the window if possible" },
	{ at: "22:30", partySize: 3 },
];
const WALK_INS = [
	{ minutesAgo: 48, partySize: 2, tableLabel: "T3" },
	{ minutesAgo: 14, partySize: 3, tableLabel: "T6" },
];

/** Fills each of the next few days that has no reservations. The very last is new online. */
export async function seedReservations(restaurant, context) {
	const { stored, tenant, now } = context;
	for (const daysAhead of DAYS_AHEAD) {
		const date = addDays(localDate(now, tenant.timezone), daysAhead);
		const existing = await stored.reservations.between(dayBounds(date, tenant.timezone));
		if (existing.length > 0) continue;

		const parties = [...bookingsOn(date, restaurant), ...(daysAhead === 0 ? walkIns(now) : [])];
		for (const party of parties) {
			const isUnseen = daysAhead === DAYS_AHEAD.at(-1) && party === parties.at(-1);
			await stored.reservations.save({ ...reservationFor(party, context), isUnseen });
		}
	}
}

function bookingsOn(date, restaurant) {
	const chance = seededChance(`${restaurant.name} bookings ${date}`);
	return DAILY_BOOKINGS.map(({ at, ...booking }) => ({
		...booking,
		name: someName(chance),
		phone: somePhone(restaurant, chance),
		time: toIso(instantAt(date, at, restaurant.timezone)),
	}));
}

function walkIns(now) {
	return WALK_INS.map(({ minutesAgo, ...party }) => ({
		...party,
		kind: "walkin",
		time: toIso(now - minutesAgo * MINUTE),
	}));
}

/** The reservation as it stands by now, for a party that comes on time. */
function reservationFor(party, { tenant, now }) {
	const contextAt = (instant) => ({ tenant, tables: [], now: instant });
	const arrival = Date.parse(party.time);
	const request = { ...parse(newReservationSchema, party), id: randomUUID() };

	let reservation = createReservation(request, contextAt(Math.min(arrival, now)));
	for (const [state, at] of Object.entries({ seated: arrival, completed: arrival + MEAL_LENGTH })) {
		if (at <= now) reservation = changeReservation(reservation, { state }, contextAt(at));
	}
	return reservation;
}
