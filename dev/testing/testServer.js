import { createThrowAwayDatabase } from "../database.js";
import { startServerProcess } from "./serverProcess.js";

/**
 * Gives a test file the real server on a database of its own. Call it at the top of the file; the
 * object has `startServerProcess`'s fields once the tests run. Each test adds its own restaurant,
 * so none sees another's data.
 * @param [receivers] from `setUpReceivers`: the server then trusts them, and shares their certificate
 */
export function setUpTestServer(receivers = {}) {
	const server = {};
	let database;

	beforeAll(async () => {
		const { env, certificate } = receivers;
		database = await createThrowAwayDatabase();
		Object.assign(
			server,
			await startServerProcess({ databaseUrl: database.url, env, certificate }),
		);
	});

	afterEach(() => server.clock.reset());

	afterAll(async () => {
		await server.kill?.();
		await database?.drop();
	});

	return server;
}
