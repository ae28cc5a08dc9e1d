import { createSavedIds } from "../storage/savedIds.js";

/** The ids of the messages that staff have had, saved so that a restart repeats none. */
export function createAnnounced({ storage, log, tenantId }) {
	const saved = createSavedIds({ storage, log, tenantId }, "announced");
	let ids = new Set();

	return {
		has: (id) => ids.has(id),
		add: (id) => ids.add(id),

		/** In the order that they were announced, followed by those that have not been. */
		newestLast(messages) {
			const byId = new Map(messages.map((message) => [message.id, message]));
			const known = [...ids].filter((id) => byId.has(id)).map((id) => byId.get(id));
			return [...known, ...messages.filter(({ id }) => !ids.has(id))];
		},

		async load() {
			try {
				ids = new Set(await saved.load());
			} catch (error) {
				// Announcing an order twice is better than not at all.
				log.warn("Announced orders not read", error);
			}
		},

		replaceWith(currentIds) {
			ids = new Set(currentIds);
			saved.save(currentIds).catch((error) => log.warn("Announced orders not saved", error));
		},
	};
}
