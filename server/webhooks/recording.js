import { isDeepStrictEqual } from "node:util";
import { WEBHOOKS } from "@passbell/domain/api/webhooks.js";
import { addingJobsFor } from "./jobs.js";

/**
 * Makes `saveChange(sql, values, change)`. It runs a statement that saves something and begins with
 * WITH. The same statement records the event, if a storefront can see the change.
 *
 * A change is `{type, before, after}`. Without `before` it always counts, and null never does.
 */
export function createChangeSaver(tx, { tenantId, hasWebhook }) {
	return function saveChange(sql, values, change) {
		const event = hasWebhook && change && eventOf(change);
		if (!event) return tx.query(sql, values);
		const eventValues = [tenantId, event.subjectId, event.type, event.data];
		const places = eventValues.map((_value, index) => `$${values.length + index + 1}`);
		return tx.query(withRecording(sql, places), [...values, ...eventValues]);
	};
}

function eventOf({ type, before, after }) {
	const { view } = WEBHOOKS[type];
	const data = view(after);
	if (before && isDeepStrictEqual(view(before), data)) return null;
	return { type, subjectId: after.id, data };
}

function withRecording(sql, places) {
	return `
		WITH event AS (
			INSERT INTO webhook_events (tenant_id, subject_id, type, data) VALUES (${places.join(", ")})
			RETURNING tenant_id, id, subject_id, created_at, pg_notify('event_recorded', '')
		),
		job AS (${addingJobsFor("event")}),
		${sql.replace("WITH", "")}`;
}
