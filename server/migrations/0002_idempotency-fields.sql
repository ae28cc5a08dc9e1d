-- Up Migration

-- The fields that `request_hash` covers, in the order that they were hashed in. Null for 1.0.0's keys.
ALTER TABLE idempotency_keys ADD COLUMN fields text[];
