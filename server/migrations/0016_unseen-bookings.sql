-- Up Migration

ALTER TABLE reservations ADD COLUMN is_unseen boolean NOT NULL DEFAULT false;
CREATE INDEX reservations_unseen ON reservations (tenant_id, starts_at) WHERE is_unseen;
