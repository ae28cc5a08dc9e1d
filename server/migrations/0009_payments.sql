-- Up Migration

-- A copy of each order's `payments`, so that a day's money is summed from an index alone.
CREATE TABLE payments (
	order_id uuid NOT NULL,
	position integer NOT NULL,
	tenant_id uuid NOT NULL,
	recorded_at timestamptz NOT NULL,
	method text NOT NULL,
	amount bigint NOT NULL
);

CREATE FUNCTION payments_of(order_id uuid, tenant_id uuid, document json) RETURNS SETOF payments
	LANGUAGE sql STABLE AS $$
	SELECT order_id, position::integer, tenant_id, (payment ->> 'when')::timestamptz,
		payment ->> 'method', (payment ->> 'amount')::bigint
	FROM json_array_elements(document -> 'payments') WITH ORDINALITY AS list (payment, position)
$$;

-- Joined as text, which is quicker than through jsonb and leaves the document as compact as it was.
CREATE FUNCTION with_fields(document json, fields json) RETURNS json LANGUAGE sql STABLE
	AS $$ SELECT (left(document::text, -1) || ',' || substr(fields::text, 2))::json $$;

-- 1.0.0 kept the method of a payment at the till, and the time of any that came after the order.
CREATE FUNCTION with_payment(document json) RETURNS json LANGUAGE plpgsql STABLE AS $$
DECLARE
	kept jsonb := document;
	total bigint := kept -> 'total';
	paid bigint := CASE WHEN kept ->> 'paymentStatus' = 'paid' THEN total ELSE 0 END;
	price bigint := CASE WHEN kept ->> 'status' IN ('rejected', 'cancelled') THEN 0 ELSE total END;
	marked_at jsonb := jsonb_path_query_first(kept, '$.timeline[*] ? (@.what == "paid").when');
	payment json := json_build_object(
		'amount', paid,
		'method', coalesce(kept ->> 'paidMethod', 'online'),
		'when', coalesce(marked_at, kept -> 'createdAt')
	);
BEGIN
	RETURN with_fields(document, json_build_object(
		'reference', null,
		'adjustments', json_build_array(),
		'payments', CASE WHEN paid > 0 THEN json_build_array(payment) ELSE json_build_array() END,
		'amountDue', price - paid
	));
END $$;

-- 1.0.0 had no way to record a refund, so each one that it ever flagged is still due. Those from
-- before the last week of trading were made long ago or never will be. They stay due in their
-- orders, and `is_old_refund` keeps them from burying what staff have yet to do.
ALTER TABLE orders
	ADD COLUMN tip bigint NOT NULL DEFAULT 0,
	ADD COLUMN amount_due bigint,
	ADD COLUMN is_old_refund boolean NOT NULL DEFAULT false;
DROP INDEX orders_by_day;

-- Unlike an UPDATE, this writes each table once, builds its indexes afresh and leaves no dead rows.
ALTER TABLE orders
	ALTER COLUMN document TYPE json USING with_payment(document),
	ALTER COLUMN amount_due TYPE bigint USING
		CASE WHEN status IN ('rejected', 'cancelled') THEN 0 ELSE total END
		- CASE WHEN document ->> 'paymentStatus' = 'paid' THEN total ELSE 0 END,
	ALTER COLUMN amount_due SET NOT NULL;
ALTER TABLE drafts
	ALTER COLUMN document TYPE json USING with_fields(document, '{"reference":null,"adjustments":[]}');
DROP FUNCTION with_payment, with_fields;

UPDATE orders SET is_old_refund = true
WHERE amount_due < 0
	AND created_at < least(now(), (SELECT max(created_at) FROM orders)) - interval '7 days';

UPDATE orders SET deadline_at = (document ->> 'updatedAt')::timestamptz
	+ CASE status WHEN 'collected' THEN interval '10 minutes' ELSE interval '2 hours' END
WHERE is_open AND status IN ('collected', 'out_for_delivery') AND amount_due = 0;

INSERT INTO payments SELECT payment.* FROM orders, payments_of(id, tenant_id, document) AS payment;
ALTER TABLE payments ADD PRIMARY KEY (order_id, position);
CREATE INDEX payments_by_day ON payments (tenant_id, recorded_at) INCLUDE (method, amount);

CREATE INDEX orders_by_day ON orders (tenant_id, created_at)
	INCLUDE (type, status, total, tip, amount_due);

CREATE FUNCTION is_outstanding(amount_due bigint, status text) RETURNS boolean
	LANGUAGE sql IMMUTABLE AS $$
	SELECT amount_due < 0 OR amount_due > 0 AND status IN ('out_for_delivery', 'collected', 'completed')
$$;
CREATE INDEX orders_outstanding ON orders (tenant_id, number) INCLUDE (amount_due)
	WHERE is_outstanding(amount_due, status) AND NOT is_old_refund;
ANALYZE orders, payments;

ALTER TABLE tenants ADD COLUMN outstanding_revision integer NOT NULL DEFAULT 0;

CREATE FUNCTION revise_outstanding() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	UPDATE tenants SET outstanding_revision = outstanding_revision + 1 WHERE id = NEW.tenant_id;
	RETURN NULL;
END $$;

CREATE TRIGGER outstanding_changed AFTER UPDATE ON orders FOR EACH ROW
	WHEN (is_outstanding(OLD.amount_due, OLD.status) OR is_outstanding(NEW.amount_due, NEW.status))
	EXECUTE FUNCTION revise_outstanding();
