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
			const places = new Map([...ids].map((id, place) => [id, place]));
			const known = messages.filter(({ id }) => places.has(id));
			const fresh = messages.filter(({ id }) => !places.has(id));
			return [...known.sort((a, b) => places.get(a.id) - places.get(b.id)), ...fresh];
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
