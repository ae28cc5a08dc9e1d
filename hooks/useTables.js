import { tablesAt } from "@passbell/domain/reservations/day.js";
import { tableWarning } from "@passbell/domain/reservations/form.js";
import { dayBounds, MINUTE, startOfMinute, toIso } from "@passbell/domain/time.js";
import { useMemo } from "react";
import { useWatch } from "react-hook-form";
import { useList } from "./useList.js";
import { useReservationsOn } from "./useReservations.js";
import { useServerTime, useTimezone, useToday, useWorkspace } from "./useWorkspace.js";

/**
 * The instant for which a day's tables are shown: its start or, today, the end of this minute,
 * so that a party seated a moment ago already holds its table.
 */
export function useInstantOn(date) {
	const timezone = useTimezone();
	const isToday = useToday() === date;
	const endOfMinute = useServerTime((now) => startOfMinute(now) + MINUTE - 1);
	return isToday ? endOfMinute : dayBounds(date, timezone).start;
}

/** The restaurant's tables, as `tablesAt` describes them. */
export function useTablesAt(instant, reservations) {
	const timezone = useTimezone();
	const tables = useList(useWorkspace().tables).data;
	return useMemo(
		() => tablesAt(tables ?? [], reservations ?? [], instant, timezone),
		[tables, reservations, instant, timezone],
	);
}

/**
 * For a reservation's form: the `tables` as its party will find them, and any `warning` about the
 * chosen one. `arrival` is undefined until a time has been entered.
 */
export function useTableChoice(control, { id, state, date, arrival }) {
	const timezone = useTimezone();
	const [partySize, tableLabel] = useWatch({ control, name: ["partySize", "tableLabel"] });
	const reservations = useReservationsOn(date);
	const others = useMemo(
		() => (reservations ?? []).filter((other) => other.id !== id),
		[reservations, id],
	);
	const dayInstant = useInstantOn(date);
	const tables = useTablesAt(arrival ?? dayInstant, others);
	if (!arrival || !tableLabel) return { tables };

	const time = toIso(arrival);
	const party = { state, time, seatedAt: time, partySize: Number(partySize), tableLabel };
	return { tables, warning: tableWarning(party, others, tables, timezone) };
}
