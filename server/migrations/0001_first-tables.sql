-- Up Migration

-- Every write locks its tenant's row first. That puts the counters in commit order, which the
-- order feed depends on.
CREATE TABLE tenants (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	name text NOT NULL,
	timezone text NOT NULL,
	currency text NOT NULL,
	locale text NOT NULL,
	admin_login boolean NOT NULL DEFAULT true,
	storefront_key_hash bytea NOT NULL UNIQUE,

	paused boolean NOT NULL DEFAULT false,
	paused_until timestamptz,
	busy_extra_minutes integer NOT NULL DEFAULT 0,
	busy_until timestamptz,
	watched_at timestamptz,

	workflow jsonb NOT NULL,
	opening_hours jsonb NOT NULL,
	print_rules jsonb NOT NULL DEFAULT '[]',
	zones jsonb NOT NULL DEFAULT '[]',
	dining_tables jsonb NOT NULL DEFAULT '[]',

	last_order_number bigint NOT NULL DEFAULT 0,
	change_number bigint NOT NULL DEFAULT 0,
	drafts_revision integer NOT NULL DEFAULT 0,
	reservations_revision integer NOT NULL DEFAULT 0,
	settings_revision integer NOT NULL DEFAULT 0
) WITH (fillfactor = 50); -- Room to rewrite a row within its page, as every order does.

CREATE TABLE users (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	email text NOT NULL UNIQUE,
	role text NOT NULL CHECK (role IN ('staff', 'admin', 'operator')),
	password_hash text NOT NULL
);

CREATE TABLE memberships (
	user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
	tenant_id uuid NOT NULL REFERENCES tenants,
	PRIMARY KEY (user_id, tenant_id)
);

CREATE TABLE logins (
	token_hash bytea PRIMARY KEY,
	user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
	expires_at timestamptz NOT NULL
);
CREATE INDEX logins_by_user ON logins (user_id);

-- The columns are those that rate-limiter-flexible expects.
CREATE TABLE sign_in_attempts (
	key varchar(255) PRIMARY KEY,
	points integer NOT NULL DEFAULT 0,
	expire bigint
);

-- An order, draft or reservation is always read and written whole, so `document` holds it as the
-- API gives it out. The other columns copy the fields that queries filter, sort or sum.
CREATE TABLE orders (
	id uuid PRIMARY KEY,
	tenant_id uuid NOT NULL REFERENCES tenants,
	number bigint NOT NULL,
	change_number bigint NOT NULL,
	created_at timestamptz NOT NULL,
	total bigint NOT NULL CHECK (total >= 0),
	type text NOT NULL,
	status text NOT NULL,
	is_open boolean NOT NULL,
	search_name text NOT NULL,
	search_phone text NOT NULL,
	document json NOT NULL,
	UNIQUE (tenant_id, number)
);
CREATE UNIQUE INDEX orders_feed ON orders (tenant_id, change_number);
CREATE INDEX orders_open ON orders (tenant_id) WHERE is_open;
-- Sales and searches read these two indexes alone. There a tenant's entries lie side by side,
-- while in the table they are scattered among everyone else's.
CREATE INDEX orders_by_day ON orders (tenant_id, created_at) INCLUDE (type, status, total);
CREATE INDEX orders_history ON orders (tenant_id, number) INCLUDE (search_name, search_phone)
	WHERE NOT is_open;

CREATE TABLE drafts (
	id uuid PRIMARY KEY,
	tenant_id uuid NOT NULL REFERENCES tenants,
	created_at timestamptz NOT NULL,
	state text NOT NULL,
	document json NOT NULL
);
CREATE INDEX drafts_awaiting ON drafts (tenant_id, created_at) WHERE state = 'awaiting_payment';

CREATE TABLE reservations (
	id uuid PRIMARY KEY,
	tenant_id uuid NOT NULL REFERENCES tenants,
	starts_at timestamptz NOT NULL,
	document json NOT NULL
);
CREATE INDEX reservations_by_day ON reservations (tenant_id, starts_at);

CREATE TABLE idempotency_keys (
	tenant_id uuid NOT NULL REFERENCES tenants,
	key_hash bytea NOT NULL,
	request_hash bytea NOT NULL,
	created_at timestamptz NOT NULL,
	reply json NOT NULL,
	PRIMARY KEY (tenant_id, key_hash)
);
CREATE INDEX idempotency_keys_by_age ON idempotency_keys (created_at);

-- Triggers do the notifying so that no write can forget to. PostgreSQL delivers on commit.
CREATE FUNCTION notify_tenant_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	PERFORM pg_notify('tenant_changed', NEW.id::text);
	RETURN NULL;
END $$;

CREATE TRIGGER tenant_changed
	AFTER UPDATE OF change_number, drafts_revision, reservations_revision, settings_revision,
		paused, busy_until
	ON tenants FOR EACH ROW EXECUTE FUNCTION notify_tenant_changed();

CREATE FUNCTION notify_access_ended() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	NOTIFY access_ended;
	RETURN NULL;
END $$;

CREATE TRIGGER login_ended AFTER DELETE ON logins
	FOR EACH ROW EXECUTE FUNCTION notify_access_ended();
CREATE TRIGGER admin_login_ended AFTER UPDATE OF admin_login ON tenants
	FOR EACH ROW WHEN (NOT NEW.admin_login) EXECUTE FUNCTION notify_access_ended();
