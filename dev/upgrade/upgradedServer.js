import { readFile } from "node:fs/promises";
import { withConnection } from "../../server/database/connection.js";
import { startServer } from "../../server/start.js";
import { createCertificate } from "../certificate.js";
import { createThrowAwayDatabase } from "../database.js";
import { createManualClock } from "../standIns/manualClock.js";
import { responseTo } from "../testing/apiChecks.js";
import { apiClient, networkTrusting } from "../testing/serverNetwork.js";
import platform from "./format1/platform.json";

const HOST = "127.0.0.1";

/**
 * Today's server, started on the database that 1.0.0 left. Its clock stands still at the moment of
 * the dump, so that every time in a reply can be compared.
 * @param [options.sqlBefore] changes that database before the upgrade
 */
export async function startUpgradedServer({ sqlBefore } = {}) {
	const database = await createThrowAwayDatabase();
	const dump = await readFile(new URL("format1/database.sql", import.meta.url), "utf8");
	const run = (...query) => withConnection(database.url, (client) => client.query(...query));
	await run(dump);
	if (sqlBefore) await run(sqlBefore);
	const clock = createManualClock(platform.savedAt);
	const tls = await createCertificate([HOST]);
	const options = { databaseUrl: database.url, host: HOST, port: 0, tls, clock, logger: false };
	const { port, close } = await startServer(options);
	const server = { apiUrl: `https://${HOST}:${port}`, network: networkTrusting(tls.cert) };

	return {
		...server,
		databaseUrl: database.url,
		clock,
		query: async (sql, values) => (await run(sql, values)).rows,

		/** Sends a recorded request, and gives `{status, reply}`. */
		async send({ caller, method, url, key, body }) {
			const client = apiClient(server, platform.callers[caller]);
			const request = { method, url, data: body, headers: { "Idempotency-Key": key } };
			const { status, data } = await responseTo(client.request(request));
			return { status, reply: data };
		},

		async stop() {
			await close();
			await database.drop();
		},
	};
}
