-- Up Migration

DROP TABLE sign_in_attempts;

CREATE TABLE failed_sign_ins (
	address_hash bytea NOT NULL,
	email_hash bytea NOT NULL,
	expires_at timestamptz NOT NULL
);
CREATE INDEX failed_sign_ins_by_address ON failed_sign_ins (address_hash, expires_at);

-- The IP addresses from which each email has signed in.
CREATE TABLE known_addresses (
	address_hash bytea NOT NULL,
	email_hash bytea NOT NULL,
	expires_at timestamptz NOT NULL,
	PRIMARY KEY (address_hash, email_hash)
);
