import { DAY_END, isClockTime, isOpenAt, tidyClockTime } from "../settings/hours.js";
import { instantAt } from "../time.js";
import { isBookable } from "./lifecycle.js";

/**
 * Reads "7:30 pm", "19.30" or "1930" as `{times: ["19:30"]}`, or else gives `{problem}`.
 * "7:30" may mean breakfast or dinner, and has both times; "07:30" and "12:30" have one.
 */
export function readTypedTime(typed) {
	const time = tidyClockTime(typed);
	if (!isClockTime(time)) return { problem: "Enter a time such as 19:30 or 7:30 pm" };
	if (time === DAY_END) return { problem: "For midnight, enter 00:00 on the next day" };

	const isAmbiguous = time < "12:00" && !/^\s*0|a/i.test(typed.normalize("NFKC"));
	return { times: isAmbiguous ? [time, tidyClockTime(`${time} pm`)] : [time] };
}

/** The one `{time}` that staff can mean on `date`, by the opening hours and the clock, or `{problem}`. */
export function settleTypedTime(typed, date, { hours, timezone, now }) {
	const { times, problem } = readTypedTime(typed);
	if (problem) return { problem };

	const at = (time) => instantAt(date, time, timezone);
	const open = preferring(times, (time) => isOpenAt(hours, at(time), timezone));
	const [time, other] = preferring(open, (each) => isBookable(at(each), now));
	return other ? { problem: `${time} or ${other}? Add am or pm` } : { time };
}

/** Those that fit or, when none does, all of them. */
function preferring(times, fits) {
	return times.some(fits) ? times.filter(fits) : times;
}
