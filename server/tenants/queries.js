import { tenantAt } from "@passbell/domain/ordering.js";
import { recordingWrite } from "../writeIds/queries.js";

/** The columns that `restaurantOf` reads. */
export const RESTAURANT_COLUMNS = `
	tenants.id, name, timezone, currency, locale, is_paused, paused_until, busy_extra_minutes,
	busy_until, workflow, watched_at, change_number, change_stamp, drafts_revision,
	outstanding_revision, reservations_revision, settings_revision`;

const LOCK = `
	SELECT ${RESTAURANT_COLUMNS}, opening_hours, special_days, print_rules, last_order_number,
		last_rewound_number, sold_out, webhook_url IS NOT NULL AS has_webhook, may_be_rewound(id)
	FROM tenants WHERE id = $1 FOR NO KEY UPDATE`;
const LOCK_AND_RECORD = recordingWrite(LOCK);

/** A "restaurant" is the API's tenant together with what only the server needs to know of it. */
export function restaurantOf(row, now) {
	const tenant = {
		id: row.id,
		name: row.name,
		timezone: row.timezone,
		currency: row.currency,
		locale: row.locale,
		paused: row.is_paused,
		pausedUntil: isoOrNull(row.paused_until),
		busyExtraMinutes: row.busy_extra_minutes,
		busyUntil: isoOrNull(row.busy_until),
		workflow: row.workflow,
	};
	return {
		tenant: tenantAt(tenant, now),
		watchedAt: isoOrNull(row.watched_at),
		changeNumber: Number(row.change_number),
		changeStamp: row.change_stamp,
		revisions: {
			drafts: row.drafts_revision,
			outstanding: row.outstanding_revision,
			reservations: row.reservations_revision,
			settings: row.settings_revision,
		},
	};
}

export function hoursOf(row) {
	return { days: row.opening_hours, specialDays: row.special_days };
}

export async function lockRestaurant(tx, tenantId, now, write) {
	const [row] = write
		? await tx.query(LOCK_AND_RECORD, [tenantId, write.keyHash, write.subject, new Date(now)])
		: await tx.query(LOCK, [tenantId]);
	const restaurant = {
		...restaurantOf(row, now),
		hours: hoursOf(row),
		rules: row.print_rules,
		soldOut: row.sold_out,
		isRepeat: row.is_repeat,
	};
	const counters = {
		changeNumber: restaurant.changeNumber,
		orderNumber: Number(row.last_order_number),
		lastRewoundNumber: Number(row.last_rewound_number),
	};
	return { restaurant, counters, hasWebhook: row.has_webhook, mayBeRewound: row.may_be_rewound };
}

export function tenantQueries(db, tenantId) {
	return {
		async savePauseAndBusy(tenant) {
			await db.query(
				`UPDATE tenants SET is_paused = $2, paused_until = $3, busy_extra_minutes = $4, busy_until = $5
				WHERE id = $1`,
				[tenantId, tenant.paused, tenant.pausedUntil, tenant.busyExtraMinutes, tenant.busyUntil],
			);
			return tenant;
		},

		/** Needs no lock. */
		async recordWatched(now) {
			await db.query("UPDATE tenants SET watched_at = $2 WHERE id = $1", [tenantId, new Date(now)]);
		},
	};
}

function isoOrNull(date) {
	return date?.toISOString() ?? null;
}
