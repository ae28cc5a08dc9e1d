// When a save gets no reply, staff save again, perhaps after changing the form. Each function here
// gives the `save(fields)` of one form, and however many of its saves reach the server, the result
// is one reservation with the fields of the last.

export function startAdding(api, idempotencyKey) {
	let firstFields = null;

	async function add(fields) {
		firstFields = fields;
		try {
			return await api.add(fields, idempotencyKey);
		} catch (error) {
			// Nothing was stored, so the key is free for other fields.
			if (error.code === "invalid") firstFields = null;
			throw error;
		}
	}

	/** The key works only with its first fields. They may have gone out of date without arriving. */
	async function repeatFirstSave() {
		try {
			return await add(firstFields);
		} catch (error) {
			if (error.code === "invalid") return null;
			throw error;
		}
	}

	return async function save(fields) {
		const added = firstFields && (await repeatFirstSave());
		return added ? api.change(added.reservation.id, fields) : add(fields);
	};
}

/** Sends only the fields that this form has changed, so another tablet's edit of the rest stands. */
export function startEditing(api, original) {
	const changes = {};

	return function save(fields) {
		for (const [name, value] of Object.entries(fields)) {
			if (value !== original[name] || name in changes) changes[name] = value;
		}
		return api.change(original.id, changes);
	};
}
