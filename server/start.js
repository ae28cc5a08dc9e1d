import { createApi } from "./api/createApi.js";
import { migrate } from "./database/migrate.js";
import { openDatabase } from "./database/pool.js";
import { startDeadlineTimer } from "./deadlines/timer.js";
import { buildApp } from "./http/app.js";
import { createTlsCheck } from "./http/tls.js";
import { createSignInLimit } from "./limits/signIns.js";
import { createStorefrontLimit } from "./limits/storefront.js";
import { startNudges } from "./nudges/start.js";
import { startPruning } from "./pruning.js";
import { createStorage } from "./storage.js";
import { startWebhooks } from "./webhooks/start.js";

/**
 * Applies migrations and serves the API.
 * @param {object} options
 * @param {{ cert: string, key: string }} [options.tls] in PEM
 * @param {string} [options.trustProxy] comma-separated addresses of a proxy that ends TLS
 * @param {{ now: () => number }} options.clock
 * @param {boolean | object} options.logger Fastify's `logger` option
 * @returns {Promise<{ port: number, log: object, close: () => Promise<void> }>}
 */
export async function startServer({ databaseUrl, host, port, tls, trustProxy, clock, logger }) {
	const cameOverTls = createTlsCheck(trustProxy);
	const db = openDatabase(databaseUrl);
	const storage = createStorage(db);
	const limits = {
		attemptSignIn: createSignInLimit({ db, clock }),
		countStorefrontCall: createStorefrontLimit(),
	};
	const api = createApi({ storage, limits, clock });
	const app = buildApp({ api, tls, trustProxy, cameOverTls, logger });
	const { log, server: httpServer } = app;

	for (const migration of await migrate(databaseUrl)) log.info({ migration }, "Migration applied");

	const webhooks = await startWebhooks({ db, clock, log });
	const stopNudges = await startNudges({
		databaseUrl,
		httpServer,
		api,
		storage,
		db,
		clock,
		cameOverTls,
		wakeWebhooks: webhooks.wake,
		log,
	});
	const stopPruning = startPruning({ db, clock, log });
	const stopTimer = startDeadlineTimer({ storage, changeTenant: api.changeTenant, clock, log });
	app.addHook("preClose", stopNudges);
	app.addHook("onClose", async () => {
		await Promise.all([stopPruning(), stopTimer(), webhooks.stop()]);
		await db.close();
	});

	try {
		await app.listen({ host, port });
	} catch (error) {
		await app.close();
		throw error;
	}
	return { port: httpServer.address().port, log, close: () => app.close() };
}
