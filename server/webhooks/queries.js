export async function hasEvents(db) {
	return (await db.query("SELECT FROM webhook_events LIMIT 1")).length > 0;
}

/** An event with its tenant's address and secret. Undefined once it is delivered or withdrawn. */
export async function findEvent(db, { tenantId, eventId }) {
	const [event] = await db.query(
		`SELECT events.id, type, created_at AS timestamp, data, webhook_url AS url, webhook_secret AS secret
		FROM webhook_events AS events JOIN tenants ON tenants.id = tenant_id
		WHERE tenant_id = $1 AND events.id = $2`,
		[tenantId, eventId],
	);
	return event;
}

export async function noteDelivered(db, { tenantId, eventId }) {
	await db.query(
		`WITH delivered AS (DELETE FROM webhook_events WHERE tenant_id = $1 AND id = $2)
		DELETE FROM webhook_failures WHERE tenant_id = $1`,
		[tenantId, eventId],
	);
}

export async function noteFailure(db, tenantId, reason) {
	await db.query(
		`INSERT INTO webhook_failures (tenant_id, reason) VALUES ($1, $2)
		ON CONFLICT (tenant_id) DO UPDATE SET reason = $2`,
		[tenantId, reason],
	);
}
