-- Up Migration

-- Signing needs the secret itself, so it can't be kept as a hash.
ALTER TABLE tenants ADD COLUMN webhook_url text, ADD COLUMN webhook_secret text;

-- The events that have not been delivered. A job in the queue only names one, so that customers'
-- details stay out of the queue's own tables.
CREATE TABLE webhook_events (
	tenant_id uuid NOT NULL REFERENCES tenants,
	id uuid NOT NULL DEFAULT gen_random_uuid(),
	subject_id uuid NOT NULL,
	type text NOT NULL,
	data json NOT NULL,
	-- Read under the tenant's lock, unlike now(), so it follows the order of the changes.
	created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
	PRIMARY KEY (tenant_id, id)
);
CREATE INDEX webhook_events_by_age ON webhook_events (created_at);

-- A row for each receiver whose latest delivery failed. On `tenants` it would wait for the lock.
CREATE TABLE webhook_failures (
	tenant_id uuid PRIMARY KEY REFERENCES tenants,
	since timestamptz NOT NULL DEFAULT now(),
	reason text NOT NULL
);
