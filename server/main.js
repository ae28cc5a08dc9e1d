import { MINUTE, SECOND } from "@passbell/domain/time.js";
import { createDatabaseClock } from "./database/clock.js";
import { serverOptionsFrom } from "./environment.js";
import { logFailure } from "./logging.js";
import { startServer } from "./start.js";

const STOP_DEADLINE = 10 * SECOND;

try {
	const options = serverOptionsFrom(process.env);
	const clock = await createDatabaseClock(options.databaseUrl);
	const server = await startServer({ ...options, clock, logger: true });
	keepCorrect(clock, server.log);
	for (const signal of ["SIGTERM", "SIGINT"]) process.once(signal, () => stop(server));
} catch (error) {
	// A connection refused on several addresses has a code but no message.
	console.error(`Passbell can't start: ${error.message || error.code}`);
	process.exitCode = 1;
}

function keepCorrect(clock, log) {
	const onError = (error) => logFailure(log, error, "Clock not corrected");
	setInterval(() => clock.correct().catch(onError), MINUTE).unref();
}

/** Calls under way get their answers, but a peer that has gone silent can't hold up the exit. */
function stop(server) {
	setTimeout(() => process.exit(1), STOP_DEADLINE).unref();
	return server.close();
}
