import { localTime, MINUTE, todayBounds } from "../time.js";
import { isActive } from "./states.js";

const BOOKING_HOLD = 90 * MINUTE;

/** "T2", "t2" and "T 2" are one table. */
export function tableKey(label) {
	return label.replace(/\s/g, "").toLowerCase();
}

/** The label as the restaurant's list spells it. A label that is not on the list stays as typed. */
export function listedLabel(label, tables) {
	return tables.find((table) => tableKey(table.label) === tableKey(label))?.label ?? label;
}

/** The reservation that holds a table at an instant, a seated party first; or undefined. */
export function tableHolder(label, reservations, instant, timezone) {
	const moment = { start: instant, end: instant + 1 };
	const holders = holdersDuring(moment, label, reservations, timezone);
	return holders.find(({ state }) => state === "seated") ?? holders[0];
}

/** A table that is held twice earns a warning, never a refusal. */
export function reservationWarnings(reservation, neighbours, timezone) {
	const { id, tableLabel } = reservation;
	if (!holdsTable(reservation)) return [];
	const others = neighbours.filter((other) => other.id !== id);
	const [rival] = holdersDuring(holdOf(reservation, timezone), tableLabel, others, timezone);
	if (!rival) return [];
	const party = rival.name ?? "a walk-in";
	const message = `${tableLabel} is also held for ${party} at ${localTime(rival.time, timezone)}`;
	return [{ code: "double_booked", message }];
}

function holdersDuring(span, label, reservations, timezone) {
	const key = tableKey(label);
	return reservations.filter((reservation) => {
		if (!holdsTable(reservation) || tableKey(reservation.tableLabel) !== key) return false;
		const hold = holdOf(reservation, timezone);
		return hold.start < span.end && span.start < hold.end;
	});
}

function holdsTable(reservation) {
	return isActive(reservation) && reservation.tableLabel !== null;
}

/** A party may be seated before or after its booked time, even on the other side of midnight. */
function holdOf({ state, time, seatedAt }, timezone) {
	const booked = Date.parse(time);
	if (state === "booked") return { start: booked, end: booked + BOOKING_HOLD };
	const seated = Date.parse(seatedAt);
	return {
		start: Math.min(booked, seated),
		end: todayBounds(Math.max(booked, seated), timezone).end,
	};
}
