import { withConnection } from "./connection.js";

/**
 * A clock that keeps PostgreSQL's time, so that all processes agree. One that went by its own
 * machine's wrong time would sign tablets out, and treat waiting orders as overdue.
 * @returns {Promise<{ now: () => number, correct: () => Promise<void> }>}
 */
export async function createDatabaseClock(databaseUrl) {
	let offset;

	function correct() {
		return withConnection(databaseUrl, async (client) => {
			const { rows } = await client.query("SELECT now()");
			offset = rows[0].now - performance.now();
		});
	}

	await correct();
	return { now: () => Math.round(performance.now() + offset), correct };
}
