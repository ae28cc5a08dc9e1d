import isEqual from "fast-deep-equal";
import * as v from "valibot";
import { createSavedValue } from "../storage/savedValue.js";

/** The ids of the messages that staff have had, saved so that a restart repeats none. */
export function createAnnounced(device, tenantId) {
	const saved = createSavedValue(device, `tenant/${tenantId}/announced`, v.array(v.string()));
	let ids = new Set();
	let lastSaved;

	return {
		has: (id) => ids.has(id),
		add: (id) => ids.add(id),

		async load() {
			try {
				ids = new Set(await saved.load());
			} catch (error) {
				// Announcing an order twice is better than not at all.
				device.log.warn("Announced orders not read", error);
			}
		},

		replaceWith(currentIds) {
			ids = new Set(currentIds);
			if (isEqual(currentIds, lastSaved)) return;
			lastSaved = currentIds;
			saved.save(currentIds).catch((error) => device.log.warn("Announced orders not saved", error));
		},
	};
}
