import { DAY_END, MAX_INTERVALS, spansOf } from "@passbell/domain/settings/hours.js";
import { dayBefore } from "@passbell/domain/settings/nights.js";
import { DAY_NAMES } from "../../constants/weekdays.js";

/** "11:00–15:00, 18:00–02:00" or "Closed". */
export function nightLabel({ intervals, lateUntil }) {
	const whole = ({ open, close }) => ({ open, close: (close === DAY_END && lateUntil) || close });
	return spansOf(intervals.map(whole)) || "Closed";
}

export function tooManyIntervals(day) {
	const before = DAY_NAMES[dayBefore(day)];
	return `${DAY_NAMES[day]} can have ${MAX_INTERVALS} intervals, and ${before}’s late hours count as one`;
}
