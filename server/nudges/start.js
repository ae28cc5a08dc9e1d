import { MINUTE } from "@passbell/domain/time.js";
import { listen } from "../database/listen.js";
import { logFailure } from "../logging.js";
import { openSockets } from "./sockets.js";

/**
 * Passes PostgreSQL's notifications on to tablets and webhooks, whichever process made the change.
 * @returns {Promise<() => Promise<void>>} a function that stops it
 */
export async function startNudges({
	databaseUrl,
	httpServer,
	api,
	db,
	clock,
	cameOverTls,
	wakeWebhooks,
	log,
}) {
	const sockets = openSockets({ httpServer, api, db, clock, cameOverTls, log });

	const stopListening = await listen({
		databaseUrl,
		channels: {
			tenant_changed: sockets.nudge,
			access_ended: sockets.dropRevoked,
			event_recorded: wakeWebhooks,
		},
		onListening() {
			sockets.dropRevoked();
			sockets.nudgeAll();
			wakeWebhooks();
		},
		onError: (error) => logFailure(log, error, "Not listening for changes"),
	});
	// A login that simply runs out sends no notification.
	const recheck = setInterval(sockets.dropRevoked, MINUTE);

	return async () => {
		clearInterval(recheck);
		await stopListening();
		sockets.close();
	};
}
