import isEqual from "fast-deep-equal";
import * as v from "valibot";
import { createSavedValue } from "./savedValue.js";

/** A tenant's list of ids, which outlasts a sign-out. Saving the same list again writes nothing. */
export function createSavedIds({ storage, log, tenantId }, name) {
	const key = `tenant/${tenantId}/${name}`;
	const saved = createSavedValue({ storage, log }, key, v.array(v.string()));
	let lastIds = [];

	return {
		async load() {
			lastIds = (await saved.load()) ?? [];
			return lastIds;
		},

		async save(ids) {
			if (isEqual(ids, lastIds)) return;
			lastIds = ids;
			await saved.save(ids);
		},
	};
}
