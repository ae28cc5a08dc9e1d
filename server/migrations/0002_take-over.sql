-- Up Migration

-- A 1.0.0 process would save orders without their payments, deadlines and search keys. Each of its
-- calls begins by reading this column, so from here on it answers 500 and saves nothing. This comes
-- first, so that the writes it has under way finish before any data is converted.
ALTER TABLE tenants RENAME COLUMN paused TO is_paused;

-- The fields that `request_hash` covers, in the order that they were hashed in. Null for 1.0.0's keys.
ALTER TABLE idempotency_keys ADD COLUMN fields text[];
