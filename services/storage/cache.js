import { SECOND } from "@passbell/domain/time.js";
import { createSavedValue } from "./savedValue.js";

const SAVE_DELAY = SECOND;

/** One tenant's copies of server data, shown while offline and erased on leaving the tenant. */
export function createCache({ device, tenantId }) {
	const { clock, log, storage } = device;
	const prefix = `cache/${tenantId}/`;
	const restoring = [];
	let isClosed = false;

	async function restore(store, savedValue, fromSaved) {
		try {
			const saved = await savedValue.load();
			if (saved !== undefined) store.setState(fromSaved(saved));
		} catch (error) {
			// The server has all of it, so the tablet works on without the copy.
			log.warn("Cache not read", error);
		}
	}

	function saveOnChange(store, savedValue, toSaved) {
		let isWaiting = false;
		let lastSaved;

		async function save() {
			isWaiting = false;
			const value = toSaved(store.getState());
			const text = JSON.stringify(value);
			if (isClosed || text === lastSaved) return;
			await savedValue.save(value);
			lastSaved = text;
		}

		store.subscribe(() => {
			if (isWaiting || isClosed) return;
			isWaiting = true;
			clock.after(SAVE_DELAY, () => save().catch((error) => log.warn("Cache not saved", error)));
		});
	}

	return {
		/**
		 * Fills a store from the cache, then keeps the cache in step with it.
		 * @param options.toSaved turns the store's state into the value to save
		 * @param [options.fromSaved] turns that value back into state, where the two differ
		 */
		keep(name, store, { shape, toSaved, fromSaved = (saved) => saved }) {
			const savedValue = createSavedValue(device, prefix + name, shape);
			const restored = restore(store, savedValue, fromSaved).then(() =>
				saveOnChange(store, savedValue, toSaved),
			);
			restoring.push(restored);
			return restored;
		},

		/** Resolves once every store that is kept so far has been filled. */
		restored: () => Promise.all(restoring),

		close() {
			isClosed = true;
		},

		async erase() {
			const keys = await storage.getAllKeys();
			const ownKeys = keys.filter((key) => key.startsWith(prefix));
			await Promise.all(ownKeys.map((key) => storage.removeItem(key)));
		},
	};
}
