-- Up Migration

ALTER TABLE tenants ADD COLUMN receipt jsonb NOT NULL DEFAULT '{"header": "", "footer": ""}';
