import { assert } from "valibot";

/**
 * One JSON value in the tablet's storage.
 * `load` gives undefined when nothing was saved or the saved text is damaged. It rejects when the
 * storage itself fails, so that a passing fault is not mistaken for an empty list and saved over.
 */
export function createSavedValue({ storage, log }, key, shape) {
	return {
		async load() {
			const text = await storage.getItem(key);
			if (text === null) return undefined;
			try {
				const value = JSON.parse(text);
				assert(shape, value);
				return value;
			} catch (error) {
				// The error's message may quote a customer's details.
				log.warn(`Ignored the damaged record "${key}"`, error.name);
				return undefined;
			}
		},

		save: (value) => storage.setItem(key, JSON.stringify(value)),
	};
}
