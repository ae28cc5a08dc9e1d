import { Refusal } from "@passbell/domain/refusal.js";
import { SECOND } from "@passbell/domain/time.js";
import pg from "pg";
import { connectionTo, withConnection } from "./connection.js";

// With one more each for LISTEN, two processes and the admin command fit in stock PgBouncer's 20.
const POOL_SIZE = 8;

// All below the tablet's 10 s, so that it hears a 503 rather than nothing.
const CONNECT_TIMEOUT = 4 * SECOND;
// A frozen process keeps a tenant locked for the idle limit with each of its two writes, and that
// must end within the statement limit of another process's waiting write. As options of the pool,
// these would be start-up parameters, which PgBouncer refuses.
const SET_TIMEOUTS = `
	SET statement_timeout = '4s';
	SET idle_in_transaction_session_timeout = '1500ms'`;
// Ours, for a link that has stalled, over which PostgreSQL's own timeout can't be heard.
export const REPLY_TIMEOUT = 5 * SECOND;

// SQLSTATE classes: lost connection, read-only or timed-out transaction, no resources, shutdown.
const OUTAGE_CODES = /^(08|25|53|57)/;

/**
 * `query(sql, values)` gives rows. `transaction(work)` hands `work` an object with the same
 * `query`. While the database is away, both throw an `unavailable` refusal.
 */
export function openDatabase(databaseUrl) {
	const pool = new pg.Pool({
		...connectionTo(databaseUrl),
		max: POOL_SIZE,
		connectionTimeoutMillis: CONNECT_TIMEOUT,
		onConnect: (client) => rowsOf(client, SET_TIMEOUTS),
	});
	const statementNames = new Map();

	// Unheard, these events would end the process. The pool drops the connection, and a query that
	// was using it fails by itself.
	pool.on("error", () => {});
	pool.on("connect", (client) => client.on("error", () => {}));

	/** Named statements are planned once per connection. No SQL here is built from input. */
	async function run(client, text, values) {
		if (!statementNames.has(text)) statementNames.set(text, `passbell_${statementNames.size}`);
		try {
			return await rowsOf(client, { name: statementNames.get(text), text, values });
		} catch (error) {
			const isOutage = !(error instanceof pg.DatabaseError) || OUTAGE_CODES.test(error.code);
			throw isOutage ? unavailable(error) : error;
		}
	}

	async function withClient(work) {
		const client = await pool.connect().catch((error) => {
			throw unavailable(error);
		});
		try {
			const result = await work({ query: (text, values) => run(client, text, values) });
			client.release();
			return result;
		} catch (error) {
			client.release(isConnectionSuspect(error));
			throw error;
		}
	}

	function transaction(work) {
		return withClient(async (tx) => {
			await tx.query("BEGIN");
			try {
				const result = await work(tx);
				await tx.query("COMMIT");
				return result;
			} catch (error) {
				if (!isConnectionSuspect(error)) await tx.query("ROLLBACK");
				throw error;
			}
		});
	}

	return {
		query: (text, values) => withClient((client) => client.query(text, values)),
		transaction,
		/** For several statements, which can't be prepared. After an error, pg closes the connection. */
		runScript: async (text) => (await pool.query({ text, query_timeout: REPLY_TIMEOUT })).rows,
		/** For the admin command: on a connection of its own, with no time limit. */
		slowQuery: (text, values) =>
			withConnection(databaseUrl, async (client) => (await client.query(text, values)).rows),
		close: () => pool.end(),
	};
}

/** pg's own promise and `query_timeout` would each keep the result until a full collection. */
function rowsOf(client, query) {
	return new Promise((resolve, reject) => {
		const timer = setTimeout(() => reject(new Error("PostgreSQL did not reply")), REPLY_TIMEOUT);
		client.query(query, (error, result) => {
			clearTimeout(timer);
			if (error) reject(error);
			else resolve(result.rows);
		});
	});
}

/** Such a connection is closed rather than reused, which also rolls its transaction back. */
function isConnectionSuspect(error) {
	return error.code === "unavailable";
}

function unavailable(cause) {
	const refusal = new Refusal(
		"unavailable",
		"The server can’t use its database. Try again shortly.",
	);
	return Object.assign(refusal, { cause });
}
