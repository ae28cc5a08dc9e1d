-- Up Migration

ALTER TABLE tenants ADD COLUMN special_days jsonb NOT NULL DEFAULT '[]';
