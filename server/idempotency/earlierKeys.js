// Release 1.0.0 took a request with unknown fields, and dropped them. If its retry were refused, the
// storefront would believe that an order in the kitchen had never been placed.
import { safeParse } from "valibot";
import { sha256 } from "../secrets.js";

const ITEM = ["name", "qty", "unitPrice", "modifiers", "note"];
const BASKET = [
	"type",
	"items",
	"address",
	"tableLabel",
	"deliveryFee",
	"customerPhone",
	"note",
	"allergyNote",
];

/** The fields that 1.0.0 read of each creating call. */
const FIELDS = {
	"/storefront/orders": [...BASKET, "customerName", "paymentStatus", "draftId"],
	"/storefront/drafts": [...BASKET, "label", "customerName"],
	"/storefront/bookings": ["name", "partySize", "time", "phone", "note"],
	"/reservations": ["kind", "name", "partySize", "time", "phone", "tableLabel", "note"],
};

/** The reply that 1.0.0 gave to this very request, if it did. `body` is as it was sent. */
export async function replyFromBeforeUpgrade({ key, call, body }, { idempotencyKeys }) {
	const first = key && (await idempotencyKeys.find(sha256(key)));
	if (!first || first.fields) return undefined;

	const fields = FIELDS[call.path];
	const { success, output } = safeParse(call.body, withOnly(body, fields, ITEM));
	// Which way round 1.0.0 hashed the fields depended on whether it had tidied any.
	const bothWays = [
		withOnly(output, fields, ITEM),
		withOnly(output, fields.toReversed(), ITEM.toReversed()),
	];
	const wasHashed = (read) => sha256(JSON.stringify([call.path, read])).equals(first.requestHash);
	return success && bothWays.some(wasHashed) ? first.reply : undefined;
}

function withOnly(body, fields, itemFields) {
	const kept = pick(body, fields);
	if (!Array.isArray(kept.items)) return kept;
	return { ...kept, items: kept.items.map((item) => pick(item, itemFields)) };
}

function pick(object, fields) {
	return Object.fromEntries(fields.map((field) => [field, object?.[field]]));
}
