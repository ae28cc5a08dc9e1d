import { formatDate, isSameYear, localDate, localTime } from "@passbell/domain/time.js";
import { shortDay } from "../constants/wording.js";
import { useTimezone, useToday } from "./useWorkspace.js";

/** A function that shows an instant as "19:42" today, and as "6 Jan 19:42" on any other day. */
export function useWhen() {
	const timezone = useTimezone();
	const today = useToday();

	return (instant) => {
		const date = localDate(instant, timezone);
		const time = localTime(instant, timezone);
		if (date === today) return time;
		return `${formatDate(date, isSameYear(date, today) ? "D MMM" : "D MMM YYYY")} ${time}`;
	};
}

/** A function that shows an instant as "Today 19:00", "Tomorrow 19:00" or "Sat 13 Jun 19:00". */
export function useDayAndTime() {
	const timezone = useTimezone();
	const today = useToday();

	return (instant) =>
		`${shortDay(localDate(instant, timezone), today)} ${localTime(instant, timezone)}`;
}
