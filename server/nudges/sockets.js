import { Refusal } from "@passbell/domain/refusal.js";
import { SECOND } from "@passbell/domain/time.js";
import { Server } from "socket.io";
import { findRevoked } from "../accounts/queries.js";
import { logFailure } from "../logging.js";
import { sha256 } from "../secrets.js";

// A tablet sends nothing but its token and tenant id.
const MAX_MESSAGE_BYTES = 4096;

/** This process's sockets. Each one is in the room of its tenant. */
export function openSockets({ httpServer, api, db, clock, cameOverTls, log }) {
	const io = new Server(httpServer, {
		transports: ["websocket"],
		serveClient: false,
		maxHttpBufferSize: MAX_MESSAGE_BYTES,
		connectTimeout: 10 * SECOND,
		allowRequest: (request, decide) =>
			cameOverTls(request) ? decide(null, true) : decide("HTTPS required", false),
	});
	let latestRecheck = Promise.resolve();

	async function admit(socket) {
		const { token, tenantId } = socket.handshake.auth;
		socket.data = { tokenHash: sha256(typeof token === "string" ? token : ""), tenantId };
		const recheckBefore = latestRecheck;
		const { restaurant } = await api.admitStaff(socket.data);
		socket.data.tenantId = restaurant.tenant.id;
		// A recheck that began meanwhile has passed over this socket.
		if (latestRecheck !== recheckBefore) await admit(socket);
	}

	io.use((socket, next) => {
		admit(socket).then(next, (error) => {
			if (error instanceof Refusal && error.status < 500) {
				return next(Object.assign(new Error(error.message), { data: { code: error.code } }));
			}
			// A client gives up after a refusal, but it retries a dropped connection by itself.
			logFailure(log, error, "A socket could not be checked");
			socket.conn.close();
		});
	});
	io.on("connection", (socket) => socket.join(socket.data.tenantId));

	async function recheck() {
		const sockets = [...io.sockets.sockets.values()];
		if (sockets.length === 0) return;
		const credentials = sockets.map(({ data }) => data);
		for (const position of await findRevoked(db, credentials, clock.now())) {
			sockets[position].disconnect(true);
		}
	}

	return {
		// Notifications come in commit order, so whoever has lost access hears of no later change.
		nudge: (tenantId) => latestRecheck.then(() => io.to(tenantId).emit("changed")),
		nudgeAll: () => latestRecheck.then(() => io.emit("changed")),

		dropRevoked() {
			latestRecheck = recheck().catch((error) =>
				logFailure(log, error, "Sockets could not be rechecked"),
			);
		},

		/** `io.close()` would also close the HTTP server, under the calls that it is still answering. */
		close: () => io.engine.close(),
	};
}
