-- Up Migration

-- An order belongs to the day that it is for, on the board and in sales.
DROP INDEX orders_by_day;
ALTER TABLE orders
	ADD COLUMN requested_for timestamptz,
	ADD COLUMN wanted_at timestamptz GENERATED ALWAYS AS (coalesce(requested_for, created_at)) STORED;
CREATE INDEX orders_by_day ON orders (tenant_id, wanted_at)
	INCLUDE (type, status, total, tip, amount_due);
ANALYZE orders;
