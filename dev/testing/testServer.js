import { createThrowAwayDatabase } from "../database.js";
import { NOW } from "./ruleFixtures.js";
import { startServerProcess } from "./serverProcess.js";

/**
 * Gives a test file the real server on a database of its own. Call it at the top of the file; the
 * object has `startServerProcess`'s fields once the tests run. Each test adds its own restaurant,
 * so none sees another's data.
 * @param [options.receivers] from `setUpReceivers`: the server trusts them, and shares their certificate
 * @param [options.startsAt] its clock's first time. It is fixed, so that no test meets a real midnight
 */
export function setUpTestServer({ receivers = {}, startsAt = NOW } = {}) {
	const server = {};
	let database;

	beforeAll(async () => {
		const { env, certificate } = receivers;
		database = await createThrowAwayDatabase();
		Object.assign(
			server,
			await startServerProcess({ databaseUrl: database.url, env, certificate, startsAt }),
		);
	});

	afterEach(() => server.clock.reset());

	afterAll(async () => {
		await server.kill?.();
		await database?.drop();
	});

	return server;
}
