import { SECOND } from "@passbell/domain/time.js";
import { serverOptionsFrom } from "./environment.js";
import { startServer } from "./start.js";

const STOP_DEADLINE = 10 * SECOND;

try {
	const server = await startServer({
		...serverOptionsFrom(process.env),
		clock: Date,
		logger: true,
	});
	for (const signal of ["SIGTERM", "SIGINT"]) process.once(signal, () => stop(server));
} catch (error) {
	// A connection refused on several addresses has a code but no message.
	console.error(`Passbell can't start: ${error.message || error.code}`);
	process.exitCode = 1;
}

/** Calls under way get their answers, but a peer that has gone silent can't hold up the exit. */
function stop(server) {
	setTimeout(() => process.exit(1), STOP_DEADLINE).unref();
	return server.close();
}
