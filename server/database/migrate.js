import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";
import pg from "pg";
import { connectionTo } from "./connection.js";

const CONNECT_TIMEOUT = 10_000;

// The runner narrates every statement, and throws whatever it would log as an error.
const QUIET = { info() {}, warn() {}, error() {} };

/** Applies the migrations that are missing, and returns their names. */
export async function migrate(databaseUrl) {
	const client = new pg.Client({
		...connectionTo(databaseUrl),
		connectionTimeoutMillis: CONNECT_TIMEOUT,
	});
	await client.connect();
	try {
		const applied = await runner({
			dbClient: client,
			dir: fileURLToPath(new URL("../migrations", import.meta.url)),
			direction: "up",
			migrationsTable: "migrations",
			singleTransaction: true,
			// Several processes may start at once.
			advisoryLockMode: "wait",
			logger: QUIET,
		});
		return applied.map(({ name }) => name);
	} finally {
		await client.end();
	}
}
