-- Up Migration

-- With these, a tenant's health is read from three small indexes and from no order's document.
ALTER TABLE orders ADD COLUMN failed_tickets integer NOT NULL DEFAULT 0;

UPDATE orders SET failed_tickets = failed.count FROM (
	SELECT id, count(*) FROM orders, json_array_elements(document -> 'tickets') AS ticket
	WHERE is_open AND ticket ->> 'state' = 'failed' GROUP BY id
) AS failed WHERE orders.id = failed.id;

CREATE INDEX orders_with_failed_tickets ON orders (tenant_id) INCLUDE (failed_tickets)
	WHERE is_open AND failed_tickets > 0;
CREATE INDEX orders_unanswered ON orders (tenant_id) INCLUDE (created_at, requested_for)
	WHERE status = 'new';
ANALYZE orders (failed_tickets);
