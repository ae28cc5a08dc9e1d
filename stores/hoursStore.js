import { withDays } from "@passbell/domain/settings/hoursEditing.js";
import { hoursShape } from "../services/api/settingsApi.js";

const KEY = ["hours"];

export function createHoursStore({ api, lists }) {
	return {
		...lists.keep({ key: KEY, follows: ["settings"], fetch: api.fetchHours, shape: hoursShape }),

		/** The server takes only whole weeks, so the other days are read afresh and sent back. */
		async saveDays(days) {
			const latest = await api.fetchHours();
			const saved = await api.saveHours({ days: withDays(latest.days, days) });
			lists.show(KEY, () => saved);
		},
	};
}
