// What handlers may ask of the database. dev/fakeApi/ keeps the same things in memory.
import { accountQueries } from "./accounts/queries.js";
import { deadlineQueries, tenantsWithDue } from "./deadlines/queries.js";
import { dishQueries } from "./dishes/queries.js";
import { draftQueries } from "./drafts/queries.js";
import { idempotencyQueries } from "./idempotency/queries.js";
import { orderQueries } from "./orders/queries.js";
import { paymentQueries } from "./payments/queries.js";
import { reservationQueries } from "./reservations/queries.js";
import { rewindQueries } from "./rewinds/queries.js";
import { recoverFromRewind } from "./rewinds/recovery.js";
import { salesQueries } from "./sales/queries.js";
import { searchQueries } from "./search/queries.js";
import { settingQueries } from "./settings/queries.js";
import { healthFactsFor } from "./tenantHealth/queries.js";
import { lockRestaurant, tenantQueries } from "./tenants/queries.js";
import { createWriteQueues } from "./tenants/writeQueues.js";
import { createChangeSaver } from "./webhooks/recording.js";
import { writeIdQueries } from "./writeIds/queries.js";

/** @typedef {ReturnType<typeof createStorage>} Storage */

export function createStorage(db) {
	const inTurn = createWriteQueues();

	return {
		accounts: accountQueries(db),
		/** Asks for the lock that every write needs, on no row. A read-only database refuses even that. */
		checkHealth: () => db.query("SELECT FROM tenants WHERE false FOR UPDATE"),

		tenantsWithDue: (now) => tenantsWithDue(db, now),
		healthFactsFor: (question) => healthFactsFor(db, question),

		/** A tenant's data, for reading. */
		ofTenant: (tenantId) => storedFor(db, tenantId),

		/** Hands `work` what `lockTenant` gives. If it throws, nothing that it saved is kept. */
		withTenantLocked: ({ tenantId, now, write }, work) =>
			inTurn(tenantId, () =>
				db.transaction(async (tx) => work(await lockTenant(tx, tenantId, now, write))),
			),
	};
}

/** Takes the tenant's lock. Gives the restaurant's fields, and its data as `stored`. */
export async function lockTenant(tx, tenantId, now, write) {
	const locked = await lockRestaurant(tx, tenantId, now, write);
	const { restaurant, counters, hasWebhook, mayBeRewound } = locked;
	const saveChange = createChangeSaver(tx, { tenantId, hasWebhook });
	const stored = storedFor(tx, tenantId, { counters, saveChange });
	if (mayBeRewound) await recoverFromRewind(tx, tenantId, { counters, orders: stored.orders });
	return { ...restaurant, stored };
}

function storedFor(db, tenantId, { counters, saveChange } = {}) {
	return {
		orders: orderQueries(db, tenantId, { counters, saveChange }),
		payments: paymentQueries(db, tenantId),
		dishes: dishQueries(db, tenantId),
		drafts: draftQueries(db, tenantId),
		deadlines: deadlineQueries(db, tenantId),
		reservations: reservationQueries(db, tenantId, { saveChange }),
		rewinds: rewindQueries(db, tenantId, { counters }),
		sales: salesQueries(db, tenantId),
		search: searchQueries(db, tenantId),
		settings: settingQueries(db, tenantId),
		tenant: tenantQueries(db, tenantId),
		idempotencyKeys: idempotencyQueries(db, tenantId),
		writeIds: writeIdQueries(db, tenantId),
	};
}
