-- `subject` is what the write changed. It is null for an id that was barred before its write came.
CREATE TABLE write_ids (
	tenant_id uuid NOT NULL REFERENCES tenants,
	key_hash bytea NOT NULL,
	subject text,
	created_at timestamptz NOT NULL,
	PRIMARY KEY (tenant_id, key_hash)
);
CREATE INDEX write_ids_by_age ON write_ids (created_at);
