import { DAY_END, isClockTime, tidyClockTime } from "../settings/hours.js";

/** Reads "7:30 pm", "19.30" or "1930" as `{time: "19:30"}`, or else gives `{problem}`. */
export function readTypedTime(typed) {
	const time = tidyClockTime(typed);
	if (!isClockTime(time)) return { problem: "Enter a time such as 19:30 or 7:30 pm" };
	if (time === DAY_END) return { problem: "For midnight, enter 00:00 on the next day" };

	// "7:30" may mean breakfast or dinner, but "07:30" and "7:30 am" do not.
	const isAmbiguous = time < "10:00" && !/^\s*0|a/i.test(typed);
	if (!isAmbiguous) return { time };
	return { problem: `${time} or ${tidyClockTime(`${time} pm`)}? Add am or pm` };
}
