import { soonestFirst } from "@passbell/domain/orders/later.js";
import { localDate, localTime } from "@passbell/domain/time.js";
import { useShallow } from "zustand/react/shallow";
import { shortDay } from "../constants/wording.js";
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

	return (instant) =>
		`${shortDay(localDate(instant, timezone), today)} ${localTime(instant, timezone)}`;
}
