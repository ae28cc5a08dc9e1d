import { withDays } from "@passbell/domain/settings/hoursEditing.js";
import { createMirrorStore } from "./mirrorStore.js";

export function createHoursStore({ api, watch }) {
	const mirror = createMirrorStore({ watch, revision: "settings", fetch: api.fetchHours });

	return {
		...mirror,

		/** The server takes only whole weeks, so the other days are read afresh and sent back. */
		async saveDays(days) {
			const latest = await api.fetchHours();
			mirror.receive(await api.saveHours({ days: withDays(latest.days, days) }));
		},
	};
}
