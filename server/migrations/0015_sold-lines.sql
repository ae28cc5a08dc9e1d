-- Up Migration

UPDATE tenants SET workflow = '{"dayEndsAt": 0}' || workflow;

-- A copy of the priced lines of each order that is a sale, so that a day report reads no document.
CREATE TABLE sold_lines (
	tenant_id uuid NOT NULL,
	wanted_at timestamptz NOT NULL,
	order_id uuid NOT NULL,
	amount bigint NOT NULL,
	qty integer NOT NULL,
	kind text NOT NULL,
	label text
);

CREATE FUNCTION is_sold(status text) RETURNS boolean LANGUAGE sql IMMUTABLE
	AS $$ SELECT status NOT IN ('new', 'rejected', 'cancelled') $$;

CREATE FUNCTION lines_of(document json)
	RETURNS TABLE (amount bigint, qty integer, kind text, label text) LANGUAGE sql STABLE AS $$
	SELECT line.*
	FROM json_to_record(document) AS basket (items json, adjustments json, "deliveryFee" bigint),
	LATERAL (
		SELECT qty * "unitPrice", qty, 'item', name
		FROM json_to_recordset(items) AS item (name text, qty integer, "unitPrice" bigint)
		UNION ALL
		SELECT amount, 1, kind, label
		FROM json_to_recordset(adjustments) AS adjustment (kind text, label text, amount bigint)
		UNION ALL
		SELECT "deliveryFee", 1, 'delivery_fee', NULL WHERE "deliveryFee" > 0
	) AS line
$$;

INSERT INTO sold_lines
SELECT tenant_id, wanted_at, id, line.* FROM orders, lines_of(document) AS line WHERE is_sold(status);
CREATE INDEX sold_lines_by_day ON sold_lines (tenant_id, wanted_at);
-- It has no primary key, without which logical replication would refuse a delete.
ALTER TABLE sold_lines REPLICA IDENTITY FULL;
ANALYZE sold_lines;

-- As a trigger this costs a save no round trip.
CREATE FUNCTION copy_sold_lines() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	DELETE FROM sold_lines
	WHERE tenant_id = NEW.tenant_id AND wanted_at = coalesce(OLD.wanted_at, NEW.wanted_at)
		AND order_id = NEW.id;
	INSERT INTO sold_lines
	SELECT NEW.tenant_id, NEW.wanted_at, NEW.id, * FROM lines_of(NEW.document) WHERE is_sold(NEW.status);
	RETURN NULL;
END $$;

CREATE TRIGGER sold_on_arrival AFTER INSERT ON orders
	FOR EACH ROW WHEN (is_sold(NEW.status)) EXECUTE FUNCTION copy_sold_lines();
CREATE TRIGGER sale_changed AFTER UPDATE ON orders
	FOR EACH ROW WHEN (
		is_sold(OLD.status) <> is_sold(NEW.status)
		OR OLD.wanted_at <> NEW.wanted_at
		OR OLD.total <> NEW.total
		OR OLD.document ->> 'items' <> NEW.document ->> 'items'
		OR OLD.document ->> 'adjustments' <> NEW.document ->> 'adjustments'
	) EXECUTE FUNCTION copy_sold_lines();
