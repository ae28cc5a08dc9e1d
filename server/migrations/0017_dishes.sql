-- Up Migration

ALTER TABLE tenants ADD COLUMN sold_out jsonb NOT NULL DEFAULT '[]';

-- Each dish and modifier as it was last ordered, so that listing them reads no order.
CREATE TABLE dishes (
	tenant_id uuid NOT NULL,
	is_modifier boolean NOT NULL,
	name text COLLATE "C" NOT NULL,
	unit_price integer,
	category text,
	ordered_at timestamptz NOT NULL,
	PRIMARY KEY (tenant_id, is_modifier, name)
) WITH (fillfactor = 70);

CREATE FUNCTION dishes_in(tenant_id uuid, items json, ordered_at timestamptz) RETURNS SETOF dishes
	LANGUAGE sql STABLE AS $$
	SELECT tenant_id, part.*, ordered_at
	FROM json_to_recordset(items) AS item (name text, "unitPrice" integer, category text, modifiers text[]),
	LATERAL (
		SELECT false, item.name, item."unitPrice", item.category
		UNION ALL SELECT true, unnest(item.modifiers), NULL, NULL
	) AS part
$$;

CREATE FUNCTION note_dishes(ordered dishes[]) RETURNS void LANGUAGE plpgsql STRICT AS $$
BEGIN
	INSERT INTO dishes
	SELECT DISTINCT ON (tenant_id, is_modifier, name) * FROM unnest(ordered)
	ORDER BY tenant_id, is_modifier, name, ordered_at DESC
	ON CONFLICT (tenant_id, is_modifier, name) DO UPDATE
	SET unit_price = excluded.unit_price, category = excluded.category, ordered_at = excluded.ordered_at
	WHERE excluded.ordered_at >= dishes.ordered_at;
END $$;

-- As a trigger this costs an order no round trip.
CREATE FUNCTION note_placed_dishes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	PERFORM note_dishes(array_agg(dish))
	FROM placed, dishes_in(placed.tenant_id, document -> 'items', created_at) AS dish
	GROUP BY placed.tenant_id;
	RETURN NULL;
END $$;

CREATE TRIGGER dishes_placed AFTER INSERT ON orders REFERENCING NEW TABLE AS placed
	FOR EACH STATEMENT EXECUTE FUNCTION note_placed_dishes();

-- Counted back from the last order, so that no clock has a say in it.
SELECT note_dishes(array_agg(dish))
FROM orders, dishes_in(orders.tenant_id, document -> 'items', created_at) AS dish
WHERE created_at >= least(now(), (SELECT max(created_at) FROM orders)) - interval '30 days'
GROUP BY orders.tenant_id;
