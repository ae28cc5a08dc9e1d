import { isDeepStrictEqual } from "node:util";
import {
	belongsTo,
	coreDigits,
	customerNameIn,
	digitsPattern,
	MIN_PHONE_DIGITS,
	modifiersIn,
	withoutCustomer,
	withoutMentionsOf,
} from "@passbell/domain/erasure.js";
import { isOpen } from "@passbell/domain/orders/status.js";
import { Refusal } from "@passbell/domain/refusal.js";
import { parse, record, requiredText } from "@passbell/domain/validation.js";
import * as v from "valibot";
import { createStorage } from "../storage.js";
import { knownTenantId } from "../tenants/manage.js";
import {
	clearStoredWarnings,
	copiesMatching,
	COPY_TABLES,
	documentsMatching,
	forgetDishes,
	replaceCopy,
} from "./queries.js";

const customerSchema = record({
	phone: v.pipe(
		requiredText("Phone"),
		v.check((phone) => coreDigits(phone).length >= MIN_PHONE_DIGITS, "Give the whole phone number"),
	),
});

/**
 * Each document is saved in a transaction of its own, so the restaurant can go on trading, and
 * tablets and the platform hear of it like any change. If it is cut short, it can be run again.
 * @returns how many `{orders, drafts, reservations}` it changed
 */
export async function eraseCustomer(db, id, details) {
	const { phone } = parse(customerSchema, details);
	const tenantId = await knownTenantId(db, id);
	const storage = createStorage(db);
	// However a phone number is spelt, it ends in the same way.
	const search = { tenantId, pattern: digitsPattern(coreDigits(phone).slice(-MIN_PHONE_DIGITS)) };

	const { candidates, ownIds, names } = await findCandidates({ db, storage, search, phone });
	const isOwn = (document) => ownIds.has(document.id) || belongsTo(phone, document);
	const erased = (document) =>
		withoutMentionsOf(phone, isOwn(document) ? withoutCustomer(document, names) : document);
	const needsErasing = (document) => !isDeepStrictEqual(erased(document), document);
	assertNoneOpen(candidates.orders.filter(needsErasing));

	async function eraseIn(table, alsoChange = (document) => document) {
		const documents = candidates[table].filter(needsErasing);
		for (const document of documents) {
			await storage.withTenantLocked({ tenantId, now: Date.now() }, async ({ stored }) => {
				await stored[table].save(alsoChange(erased(await stored[table].find(document.id))));
			});
		}
		return documents.length;
	}

	// First, as only the orders can say which modifiers held a name.
	const keptModifiers = new Set(modifiersIn(candidates.orders.map(erased)));
	const modifiers = modifiersIn(candidates.orders).filter((text) => !keptModifiers.has(text));
	await forgetDishes(db, { ...search, modifiers });

	const counts = {
		drafts: await eraseIn("drafts", (draft) => (isOwn(draft) ? closed(draft) : draft)),
		orders: await eraseIn("orders", (order) => ({ ...order, version: order.version + 1 })),
		reservations: await eraseIn("reservations"),
	};
	await eraseCopies(db, { ...search, ids: [...ownIds] }, erased);
	await clearStoredWarnings(db, tenantId);
	return counts;
}

/** A draft and the order that it became have one customer, even if only one has the phone. */
async function findCandidates({ db, storage, search, phone }) {
	const stored = storage.ofTenant(search.tenantId);
	const candidates = {
		orders: await documentsMatching(db, "orders", search),
		drafts: await documentsMatching(db, "drafts", search),
		reservations: await documentsMatching(db, "reservations", search),
	};
	const found = Object.values(candidates).flat();
	const foundIds = new Set(found.map(({ id }) => id));
	const own = found.filter((document) => belongsTo(phone, document));

	for (const { orderId, draftId } of own) {
		if (orderId && !foundIds.has(orderId))
			candidates.orders.push(await stored.orders.find(orderId));
		if (draftId && !foundIds.has(draftId))
			candidates.drafts.push(await stored.drafts.find(draftId));
	}
	const ownIds = own.flatMap(({ id, orderId, draftId }) => [id, orderId, draftId]).filter(Boolean);
	const names = [...new Set(own.map(customerNameIn))];
	return { candidates, ownIds: new Set(ownIds), names };
}

function assertNoneOpen(orders) {
	const numbers = orders.filter(isOpen).map(({ number }) => `#${number}`);
	if (numbers.length === 0) return;
	throw new Refusal(
		"not_allowed",
		`Nothing was erased: this phone is on an open order (${numbers.join(", ")}). Finish it first.`,
	);
}

/** Its allergy note is gone, so it must never become an order. */
function closed(draft) {
	return draft.orderId ? draft : { ...draft, state: "void" };
}

/** An idempotency key stays, so a late retry still gets a reply and not a second order. */
async function eraseCopies(db, search, erased) {
	for (const table of COPY_TABLES) {
		for (const { key, copy } of await copiesMatching(db, table, search)) {
			const { reservation } = copy;
			const erasedCopy = reservation ? { ...copy, reservation: erased(reservation) } : erased(copy);
			await replaceCopy(db, table, { tenantId: search.tenantId, key, copy: erasedCopy });
		}
	}
}
