// A key keeps a hash of its request, and the names of the fields that the hash covers. A repeat is
// compared on those fields alone, so a field that a later release adds can't make it differ.
import { Refusal } from "@passbell/domain/refusal.js";
import { invalidField } from "@passbell/domain/validation.js";
import { sha256 } from "../secrets.js";

/** Wraps a creating call's `handle(context)`: a repeat gets the first reply, and does no work. */
export function onlyOnce({ key, path, body }, handle) {
	if (!key) throw invalidField("Idempotency-Key", "The Idempotency-Key header is required");
	const keyHash = sha256(key);
	const hashOf = (fields) => sha256(JSON.stringify([path, body], fields));

	return async (context) => {
		const { idempotencyKeys } = context.stored;
		const first = await idempotencyKeys.find(keyHash);
		if (first?.requestHash.equals(hashOf(first.fields))) return first.reply;
		if (first) throw new Refusal("key_reused", "This Idempotency-Key was used for another request");

		const reply = await handle(context);
		const fields = [...new Set(fieldNamesIn(body))];
		await idempotencyKeys.save(
			keyHash,
			{ fields, requestHash: hashOf(fields), reply },
			context.now,
		);
		return reply;
	};
}

/** At any depth. A parsed body has every field of its schema, whether or not it was sent. */
function fieldNamesIn(value) {
	if (typeof value !== "object" || value === null) return [];
	const inner = Object.values(value).flatMap(fieldNamesIn);
	return Array.isArray(value) ? inner : [...Object.keys(value), ...inner];
}
