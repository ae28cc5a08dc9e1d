// In JavaScript, because the keys need the transliteration and phone-number libraries.
import { orderKeys } from "@passbell/domain/search.js";

const ORDERS_A_BATCH = 5000;

export async function up({ db }) {
	await db.query(`
		DROP INDEX orders_history;
		ALTER TABLE orders ADD COLUMN search_keys text NOT NULL DEFAULT '',
			DROP COLUMN search_name, DROP COLUMN search_phone;
		DECLARE stored CURSOR FOR SELECT id, document FROM orders`);

	for (;;) {
		const { rows } = await db.query(`FETCH ${ORDERS_A_BATCH} FROM stored`);
		if (rows.length === 0) break;
		await db.query(
			`UPDATE orders SET search_keys = batch.keys
			FROM unnest($1::uuid[], $2::text[]) AS batch (id, keys) WHERE orders.id = batch.id`,
			[rows.map(({ id }) => id), rows.map(({ document }) => orderKeys(document))],
		);
	}

	await db.query(`
		CLOSE stored;
		CREATE INDEX orders_search ON orders (tenant_id, number) INCLUDE (search_keys)
			WHERE NOT is_open`);
}
