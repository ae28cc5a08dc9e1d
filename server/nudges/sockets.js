import { Refusal } from "@passbell/domain/refusal.js";
import { SECOND } from "@passbell/domain/time.js";
import { Server } from "socket.io";
import { logFailure } from "../logging.js";
import { sha256 } from "../secrets.js";

// A tablet sends nothing but its token and tenant id.
const MAX_MESSAGE_BYTES = 4096;

/** Calls `onAdmitted(socket, restaurant)` for staff's sockets. Returns a function that closes all. */
export function openSockets({ httpServer, api, cameOverTls, onAdmitted, log }) {
	const io = new Server(httpServer, {
		transports: ["websocket"],
		serveClient: false,
		maxHttpBufferSize: MAX_MESSAGE_BYTES,
		connectTimeout: 10 * SECOND,
		allowRequest: (request, decide) =>
			cameOverTls(request) ? decide(null, true) : decide("HTTPS required", false),
	});

	async function admit(socket) {
		const { token, tenantId } = socket.handshake.auth;
		const tokenHash = sha256(typeof token === "string" ? token : "");
		const { restaurant } = await api.admitStaff({ tokenHash, tenantId });
		socket.data = { tokenHash, tenantId: restaurant.tenant.id, restaurant };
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
	io.on("connection", (socket) => onAdmitted(socket, socket.data.restaurant));

	// `io.close()` would also close the HTTP server, under the calls that it is still answering.
	return () => io.engine.close();
}
