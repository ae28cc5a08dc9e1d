import { randomUUID } from "node:crypto";

const TABLES = "SELECT tablename FROM pg_tables WHERE schemaname = 'public'";

/**
 * Copies every table of a database in use, and gives the function that takes it back to that copy.
 * No connection is dropped, so nothing but the data tells a server or a tablet what has happened.
 * @param db from `openDatabase`
 */
export async function takeBackup(db) {
	const copy = `"backup ${randomUUID()}"`;
	const tables = (await db.query(TABLES)).map((row) => row.tablename);

	/** In one statement, at whose end the foreign keys hold again. */
	const onAllTables = (statementFor) =>
		`WITH ${tables.map((table) => `on_${table} AS (${statementFor(table)})`).join(", ")} SELECT`;

	await db.transaction(async (tx) => {
		await tx.query("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ");
		await tx.query(`CREATE SCHEMA ${copy}`);
		for (const table of tables) await tx.query(`CREATE TABLE ${copy}.${table} AS TABLE ${table}`);
	});

	async function restore(tx) {
		await tx.query(onAllTables((table) => `DELETE FROM ${table}`));
		await tx.query(onAllTables((table) => `INSERT INTO ${table} TABLE ${copy}.${table}`));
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
