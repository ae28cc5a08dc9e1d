import { soonestFirst } from "@passbell/domain/orders/later.js";
import { addDays, formatDate, localDate, localTime } from "@passbell/domain/time.js";
import { useShallow } from "zustand/react/shallow";
import { laterOrders } from "../stores/ordersStore.js";
import { useOrders, useTimezone, useToday } from "./useWorkspace.js";

/** The orders that wait in Later, the soonest first. */
export function useLaterOrders() {
	return useOrders(useShallow((state) => laterOrders(state).sort(soonestFirst)));
}

/** A function that shows an instant as "Today 19:00", "Tomorrow 19:00" or "Sat 13 Jun 19:00". */
export function useDayAndTime() {
	const timezone = useTimezone();
	const today = useToday();

	function dayOf(date) {
		if (date === today) return "Today";
		return date === addDays(today, 1) ? "Tomorrow" : formatDate(date, "ddd D MMM");
	}

	return (instant) => `${dayOf(localDate(instant, timezone))} ${localTime(instant, timezone)}`;
}
