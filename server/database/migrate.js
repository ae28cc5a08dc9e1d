import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";
import { migrateJobs } from "../webhooks/jobs.js";
import { checkDatabase } from "./checks.js";
import { withConnection } from "./connection.js";

// The runner narrates every statement, and throws whatever it would log as an error.
const QUIET = { info() {}, warn() {}, error() {} };
// A host may set these for a whole database, and rewriting every order takes minutes.
const NO_TIME_LIMITS = `
	SET statement_timeout = 0;
	SET lock_timeout = 0;
	SET idle_in_transaction_session_timeout = 0`;

/** Refuses a database that can't serve Passbell. Applies missing migrations, and names them. */
export async function migrate(databaseUrl) {
	await checkDatabase(databaseUrl);
	const applied = await withConnection(databaseUrl, async (client) => {
		await client.query(NO_TIME_LIMITS);
		return runner({
			dbClient: client,
			dir: fileURLToPath(new URL("../migrations", import.meta.url)),
			direction: "up",
			migrationsTable: "migrations",
			singleTransaction: true,
			// Several processes may start at once.
			advisoryLockMode: "wait",
			logger: QUIET,
		});
	});
	await withConnection(databaseUrl, migrateJobs);
	return applied.map(({ name }) => name);
}
