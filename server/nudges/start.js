import { MINUTE } from "@passbell/domain/time.js";
import { listen } from "../database/listen.js";
import { logFailure } from "../logging.js";
import { createRooms } from "./rooms.js";
import { openSockets } from "./sockets.js";

/**
 * Passes PostgreSQL's notifications on to tablets and webhooks, whichever process made the change.
 * @returns {Promise<() => Promise<void>>} a function that stops it
 */
export async function startNudges({
	databaseUrl,
	httpServer,
	api,
	storage,
	db,
	clock,
	cameOverTls,
	wakeWebhooks,
	log,
}) {
	const rooms = createRooms({ storage, db, clock, log });
	const closeSockets = openSockets({ httpServer, api, cameOverTls, onAdmitted: rooms.join, log });

	const stopListening = await listen({
		databaseUrl,
		channels: {
			tenant_changed: rooms.tellOfChange,
			access_ended: rooms.dropRevoked,
			event_recorded: wakeWebhooks,
		},
		onListening() {
			rooms.dropRevoked();
			rooms.nudgeAll();
			wakeWebhooks();
		},
		onError: (error) => logFailure(log, error, "Not listening for changes"),
	});
	// A login that simply runs out sends no notification.
	const recheck = setInterval(rooms.dropRevoked, MINUTE);

	return async () => {
		clearInterval(recheck);
		await stopListening();
		closeSockets();
	};
}
