import { withConnection } from "../../server/database/connection.js";

/** As `openDatabase`, without its time limits: the run's own work waits out the faults. */
export function patientDatabase(databaseUrl) {
	const transaction = (work) =>
		withConnection(databaseUrl, async (client) => {
			const tx = { query: async (sql, values) => (await client.query(sql, values)).rows };
			await tx.query("BEGIN");
			const result = await work(tx);
			await tx.query("COMMIT");
			return result;
		});

	return { transaction, query: (sql, values) => transaction((tx) => tx.query(sql, values)) };
}
