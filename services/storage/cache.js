import { SECOND } from "@passbell/domain/time.js";
import { createSavedValue } from "./savedValue.js";

const SAVE_DELAY = SECOND;

/** One tenant's copies of server data, shown while offline and erased on leaving the tenant. */
export function createCache({ device, tenantId }) {
	const { clock, log, storage } = device;
	const prefix = `cache/${tenantId}/`;
	const restoring = [];
	const records = [];
	let isClosed = false;

	async function load(savedValue, restore) {
		try {
			const saved = await savedValue.load();
			if (saved !== undefined) restore(saved);
		} catch (error) {
			// The server has all of it, so the tablet works on without the copy.
			log.warn("Cache not read", error);
		}
	}

	async function save(record) {
		record.hasChanged = false;
		const value = record.toSaved();
		const text = JSON.stringify(value);
		if (text === record.lastSaved) return;
		await record.savedValue.save(value);
		record.lastSaved = text;
	}

	/** Together, and in the order that they were kept, so a crash never leaves a later one ahead. */
	function saveChanged() {
		if (isClosed) return;
		for (const record of records.filter(({ hasChanged }) => hasChanged)) {
			save(record).catch((error) => log.warn("Cache not saved", error));
		}
	}

	function noteChange(record) {
		const isSaveDue = records.some(({ hasChanged }) => hasChanged);
		record.hasChanged = true;
		if (!isSaveDue && !isClosed) clock.after(SAVE_DELAY, saveChanged);
	}

	/** Hands the saved value to `restore`, then saves `toSaved()` after each change. */
	function keepValue(name, { shape, restore, subscribe, toSaved }) {
		const key = prefix + name;
		const savedValue = createSavedValue(device, key, shape);
		const record = { key, savedValue, toSaved, hasChanged: false, lastSaved: null };
		const restored = load(savedValue, restore).then(() => subscribe(() => noteChange(record)));
		records.push(record);
		restoring.push(restored);
		return restored;
	}

	async function eraseWhere(shouldErase) {
		try {
			const ownKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
			await Promise.all(ownKeys.filter(shouldErase).map((key) => storage.removeItem(key)));
		} catch (error) {
			log.warn("Cache not erased", error);
		}
	}

	return {
		keepValue,

		/**
		 * Fills a store from the cache, then keeps the cache in step with it.
		 * @param options.toSaved turns the store's state into the value to save
		 * @param [options.fromSaved] turns that value back into state, where the two differ
		 */
		keep: (name, store, { shape, toSaved, fromSaved = (saved) => saved }) =>
			keepValue(name, {
				shape,
				restore: (saved) => store.setState(fromSaved(saved)),
				subscribe: store.subscribe,
				toSaved: () => toSaved(store.getState()),
			}),

		/** Resolves once everything that is kept so far has been restored. */
		restored: () => Promise.all(restoring),

		close() {
			isClosed = true;
		},

		erase: () => eraseWhere(() => true),

		/** Erases the copies that nothing keeps any more, such as the sales of a former admin. */
		eraseUnkept: () => eraseWhere((key) => !records.some((record) => record.key === key)),
	};
}
