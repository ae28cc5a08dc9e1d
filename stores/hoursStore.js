import { hoursShape, specialDaysShape } from "@passbell/domain/api/shapes.js";
import { formatDate } from "@passbell/domain/time.js";
import * as v from "valibot";
import { DAY_NAMES } from "../constants/weekdays.js";

// A copy that 1.0.0 saved has no special days.
const savedShape = v.object({
	...hoursShape.entries,
	specialDays: v.optional(specialDaysShape.entries.days),
});

/** The list of the restaurant's Hours: its usual week and its special days. */
export function createHoursStore({ request, lists, write }) {
	async function fetchHours() {
		const [week, special] = await Promise.all([request("getHours"), request("getSpecialDays")]);
		return { days: week.days, specialDays: special.days };
	}

	const list = lists.keep({
		key: ["hours"],
		follows: ["settings"],
		fetch: fetchHours,
		shape: savedShape,
		fromSaved: (saved) => ({ specialDays: [], ...saved }),
	});

	return {
		...list,

		/** Only these days are sent, so another tablet's change to the rest stands. */
		async saveDays(days) {
			const dayNames = days.map(({ day }) => DAY_NAMES[day]);
			const saved = await write({
				name: `Save the hours for ${dayNames.join(", ")}`,
				call: "changeHours",
				subjectId: "hours",
				body: { days },
				sets: dayNames,
			});
			list.show((hours) => ({ ...hours, days: saved.days }));
		},

		/** @param changes from `changesForNight` */
		async saveSpecialDay(changes) {
			const [{ date }] = changes;
			const saved = await write({
				name: `Save the hours for ${formatDate(date, "D MMMM")}`,
				call: "changeSpecialDays",
				subjectId: date,
				body: { days: changes },
			});
			list.show((hours) => ({ ...hours, specialDays: saved.days }));
		},
	};
}
