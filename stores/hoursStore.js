import { hoursShape } from "@passbell/domain/api/shapes.js";
import { DAY_NAMES } from "../constants/weekdays.js";

const KEY = ["hours"];

export function createHoursStore({ request, lists, write }) {
	return {
		...lists.keep({
			key: KEY,
			follows: ["settings"],
			fetch: () => request("getHours"),
			shape: hoursShape,
		}),

		/** Only these days are sent, so another tablet's change to the rest stands. */
		async saveDays(days) {
			const saved = await write({
				name: `Save the hours for ${days.map(({ day }) => DAY_NAMES[day]).join(", ")}`,
				call: "changeHours",
				subjectId: "hours",
				body: { days },
			});
			lists.show(KEY, () => saved);
		},
	};
}
