-- Up Migration

-- A change's stamp is its transaction's time in microseconds. It tells the change from another of
-- the same number in a history that a restored backup has cut off: see server/orders/feed.js.
CREATE FUNCTION transaction_stamp() RETURNS bigint LANGUAGE sql STABLE
	AS 'SELECT (extract(epoch FROM now()) * 1000000)::bigint';

-- The tenant's latest stamp, and all of an order's, the latest first. The changes so far share this
-- migration's stamp, so no table is rewritten.
ALTER TABLE tenants ADD COLUMN change_stamp bigint NOT NULL DEFAULT transaction_stamp();
ALTER TABLE orders ADD COLUMN change_stamps bigint[] NOT NULL DEFAULT ARRAY[transaction_stamp()];

-- Triggers do the stamping so that no write can forget to.
CREATE FUNCTION stamp_tenant() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	NEW.change_stamp := transaction_stamp();
	RETURN NEW;
END $$;

CREATE FUNCTION stamp_order() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	NEW.change_stamps := transaction_stamp() || OLD.change_stamps;
	RETURN NEW;
END $$;

CREATE TRIGGER tenant_stamped BEFORE UPDATE OF change_number ON tenants
	FOR EACH ROW WHEN (NEW.change_number <> OLD.change_number) EXECUTE FUNCTION stamp_tenant();
CREATE TRIGGER order_stamped BEFORE UPDATE OF change_number ON orders
	FOR EACH ROW WHEN (NEW.change_number <> OLD.change_number) EXECUTE FUNCTION stamp_order();
