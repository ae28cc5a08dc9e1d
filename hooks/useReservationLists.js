import { inServiceOrder, searchReservations } from "@passbell/domain/reservations/day.js";
import { holdingAt } from "@passbell/domain/reservations/holds.js";
import { addDays, localDate, MINUTE, startOfMinute } from "@passbell/domain/time.js";
import { useMemo, useState } from "react";
import { lastCopies } from "../services/lastCopies.js";
import { useList } from "./useList.js";
import { useServerTime, useTimezone, useToday, useWorkspace } from "./useWorkspace.js";

/** `[date, showDate]` for the day view. Left on today, it turns over at midnight. */
export function useShownDate() {
	const today = useToday();
	const [otherDate, showDate] = useState(null);
	if (otherDate === today) showDate(null);
	return [otherDate ?? today, showDate];
}

/** Stands for now, so that a party seated a moment ago already holds its table. */
export function useEndOfMinute() {
	return useServerTime((now) => startOfMinute(now) + MINUTE - 1);
}

/**
 * One day's reservations, kept up to date; undefined until they have arrived.
 * - `own`: those whose time is on this date.
 * - `shown`: today, also those of another date that hold a table now.
 * - `all`: also any that may hold one at some time in the day.
 */
export function useDay(date) {
	const timezone = useTimezone();
	const isToday = useToday() === date;
	const now = useEndOfMinute();
	const { data } = useList(useWorkspace().reservations.on(date));

	return useMemo(() => {
		if (!data) return undefined;
		const { reservations: own, neighbours } = data;
		const present = isToday ? holdingAt(now, neighbours, { timezone, now }) : [];
		return { own, shown: [...present, ...own], all: [...neighbours, ...own] };
	}, [data, isToday, now, timezone]);
}

/** The latest copy of a reservation, or undefined once it has moved to another day. */
export function useLatestCopy(reservation) {
	const day = useDay(localDate(reservation.time, useTimezone()));
	return day ? day.own.find(({ id }) => id === reservation.id) : reservation;
}

/** The `matches` from today onward. Until the server's `list` arrives, they end with tomorrow's. */
export function useReservationSearch(q) {
	const list = useWorkspace().reservations.matching(q);
	const { data: found } = useList(list);
	const date = useToday();
	const today = useDay(date);
	const tomorrow = useDay(addDays(date, 1));

	const matches = useMemo(() => {
		const held = [today, tomorrow].flatMap((day) => day?.shown ?? []);
		const all = [...(found ?? []), ...searchReservations(held, q)];
		return inServiceOrder(lastCopies(all));
	}, [found, today, tomorrow, q]);

	return { matches, list, isComplete: found !== undefined };
}

/** The online bookings and cancellations that nobody has seen, by time. */
export function useUnseenBookings() {
	return useList(useWorkspace().unseenBookings.list).data ?? [];
}
