import { tablesAt } from "@passbell/domain/reservations/day.js";
import { formWarnings } from "@passbell/domain/reservations/form.js";
import { dayBounds } from "@passbell/domain/time.js";
import { useMemo } from "react";
import { useWatch } from "react-hook-form";
import { useHours } from "./useHours.js";
import { useList } from "./useList.js";
import { useDay, useEndOfMinute } from "./useReservationLists.js";
import { useTimezone, useToday, useWorkspace } from "./useWorkspace.js";

/**
 * The restaurant's tables, as `tablesAt` describes them: at a given `time`, or else now. Another
 * day's are shown as it starts, with none of the night before.
 */
export function useTablesOn(date, { time, exceptId } = {}) {
	const timezone = useTimezone();
	const isToday = useToday() === date;
	const now = useEndOfMinute();
	const tables = useList(useWorkspace().tables).data;
	const day = useDay(date);

	return useMemo(() => {
		function at(instant, reservations = []) {
			const others = reservations.filter(({ id }) => id !== exceptId);
			return tablesAt(tables ?? [], others, instant, { timezone, now });
		}
		if (time) return at(Date.parse(time), day?.all);
		return isToday ? at(now, day?.all) : at(dayBounds(date, timezone).start, day?.own);
	}, [tables, day, date, time, exceptId, isToday, timezone, now]);
}

/**
 * For a reservation's form: the `tables` as its party will find them, and any `warning`.
 * @param party its `{id, state, time, seatedAt}`; a new booking has no `time` until one is entered
 */
export function useTableChoice(control, party, date) {
	const timezone = useTimezone();
	const hours = useHours();
	const now = useEndOfMinute();
	const [partySize, tableLabel] = useWatch({ control, name: ["partySize", "tableLabel"] });
	const isSeated = party.state === "seated";
	const today = useToday();
	const dateThere = isSeated ? today : date;
	const day = useDay(dateThere);
	const tables = useTablesOn(dateThere, { time: !isSeated && party.time, exceptId: party.id });
	if (!party.time) return { tables };

	const room = { reservations: day?.all ?? [], tables, hours, timezone, now };
	const warnings = formWarnings({ ...party, partySize: Number(partySize) || 0, tableLabel }, room);
	return { tables, warning: warnings.join(". ") || undefined };
}
