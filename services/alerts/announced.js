import * as v from "valibot";
import { createSavedValue } from "../storage/savedValue.js";

/** The ids of the messages that staff have had, saved so that a restart repeats none. */
export function createAnnounced(device, tenantId) {
	const saved = createSavedValue(device, `tenant/${tenantId}/announced`, v.array(v.string()));
	let ids = new Set();
	let hasUnsavedIds = false;

	return {
		has: (id) => ids.has(id),

		add(id) {
			ids.add(id);
			hasUnsavedIds = true;
		},

		async load() {
			try {
				ids = new Set(await saved.load());
			} catch (error) {
				// Announcing an order twice is better than not at all.
				device.log.warn("Announced orders not read", error);
			}
		},

		/** Forgets the messages that no longer apply, and saves the rest. */
		saveOnly(currentIds) {
			const kept = currentIds.filter((id) => ids.has(id));
			if (kept.length === ids.size && !hasUnsavedIds) return;
			ids = new Set(kept);
			hasUnsavedIds = false;
			saved.save(kept).catch((error) => device.log.warn("Announced orders not saved", error));
		},
	};
}
