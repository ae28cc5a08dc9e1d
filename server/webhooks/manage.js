import { randomBytes } from "node:crypto";
import { notFound } from "@passbell/domain/refusal.js";
import { parse, record, requiredText } from "@passbell/domain/validation.js";
import * as v from "valibot";
import { uuidOrNull } from "../database/documents.js";
import { addingJobsFor } from "./jobs.js";

const MAX_URL_LENGTH = 2000;

const webhookSchema = record({
	url: v.pipe(
		requiredText("URL", MAX_URL_LENGTH),
		v.regex(/^https:\/\//i, "HTTPS required"),
		v.url("URL must look like https://example.com/passbell"),
	),
});

/** Gives a new secret each time. Undelivered events are tried again at once, at this address. */
export async function setWebhook(db, tenantId, details) {
	const url = new URL(parse(webhookSchema, details).url).href;
	const secret = `whsec_${randomBytes(32).toString("base64")}`;
	await db.transaction(async (tx) => {
		await saveWebhook(tx, tenantId, { url, secret });
		await tx.query(addingJobsFor("webhook_events WHERE tenant_id = $1"), [tenantId]);
	});
	return { secret };
}

/** Undelivered events are dropped. */
export async function turnWebhookOff(db, tenantId) {
	await db.transaction(async (tx) => {
		await saveWebhook(tx, tenantId, { url: null, secret: null });
		await tx.query("DELETE FROM webhook_events WHERE tenant_id = $1", [tenantId]);
	});
	return { secret: null };
}

/** How each webhook is doing, by its tenant's id. */
export async function webhookStates(db) {
	const rows = await db.query(
		`SELECT id, webhook_url AS url, since IS NOT NULL AS failing, since, reason,
			(SELECT count(*)::integer FROM webhook_events WHERE tenant_id = tenants.id) AS undelivered
		FROM tenants LEFT JOIN webhook_failures ON tenant_id = id
		WHERE webhook_url IS NOT NULL`,
	);
	return new Map(rows.map(({ id, ...state }) => [id, state]));
}

/** This takes the tenant's lock, so the next statement sees all of its events. */
async function saveWebhook(tx, tenantId, { url, secret }) {
	const [tenant] = await tx.query(
		"UPDATE tenants SET webhook_url = $2, webhook_secret = $3 WHERE id = $1 RETURNING id",
		[uuidOrNull(tenantId), url, secret],
	);
	if (!tenant) throw notFound("tenant");
	await tx.query("DELETE FROM webhook_failures WHERE tenant_id = $1", [tenantId]);
}
