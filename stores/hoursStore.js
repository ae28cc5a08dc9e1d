import { DAY_NAMES } from "../constants/weekdays.js";
import { hoursShape } from "../services/api/settingsApi.js";

const KEY = ["hours"];

export function createHoursStore({ api, lists, write }) {
	return {
		...lists.keep({ key: KEY, follows: ["settings"], fetch: api.fetchHours, shape: hoursShape }),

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
