import { randomUUID } from "node:crypto";
import without from "lodash/without.js";

const WRITABLE_COLUMNS = `
	SELECT table_name::text AS "table", string_agg(quote_ident(column_name), ', ') AS columns
	FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
	WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND is_generated = 'NEVER'
	GROUP BY table_name`;

// It is written without the tenant's lock, so putting its rows back could deadlock.
const LEFT_EMPTY = "webhook_failures";

/**
 * Copies every table of a database in use, and gives the function that takes it back to that copy.
 * No connection is dropped, so nothing but the data tells a server or a tablet what has happened.
 * @param db from `openDatabase`
 */
export async function takeBackup(db) {
	const copy = `"backup ${randomUUID()}"`;
	const rows = await db.query(WRITABLE_COLUMNS);
	const columnsOf = Object.fromEntries(rows.map(({ table, columns }) => [table, columns]));
	const tables = Object.keys(columnsOf);
	const copyBack = (table) =>
		`INSERT INTO ${table} (${columnsOf[table]}) SELECT ${columnsOf[table]} FROM ${copy}.${table}`;

	/** In one statement, at whose end the foreign keys hold again. */
	const onTables = (statementFor, some = tables) =>
		`WITH ${some.map((table) => `on_${table} AS (${statementFor(table)})`).join(", ")} SELECT`;

	await db.transaction(async (tx) => {
		await tx.query("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ");
		await tx.query(`CREATE SCHEMA ${copy}`);
		for (const table of tables) await tx.query(`CREATE TABLE ${copy}.${table} AS TABLE ${table}`);
	});

	async function restore(tx) {
		await tx.query(onTables((table) => `DELETE FROM ${table}`));
		await tx.query(onTables(copyBack, without(tables, LEFT_EMPTY)));
		await tx.query(`DROP SCHEMA ${copy} CASCADE`);
	}

	/** @param [around] takes `(restore, tx)`, to work just before and after with no write between */
	return function rewind(around = (restoreNow) => restoreNow()) {
		return db.transaction(async (tx) => {
			// Every write locks its tenant first, so this waits for those under way.
			await tx.query("LOCK TABLE tenants IN EXCLUSIVE MODE");
			await around(() => restore(tx), tx);
		});
	};
}
