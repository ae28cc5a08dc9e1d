-- Up Migration

-- The fields that `request_hash` covers, in the order that they were hashed in. The default is
-- what 1.0.0 hashes, so it also fits the keys that a 1.0.0 process stores during an upgrade.
ALTER TABLE idempotency_keys ADD COLUMN fields text[] NOT NULL DEFAULT '{
	draftId, paymentStatus, customerName, label, allergyNote, note, customerPhone, deliveryFee,
	tableLabel, address, items, type, modifiers, unitPrice, qty, phone, time, partySize, name, kind
}';
