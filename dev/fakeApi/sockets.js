import { EventEmitter } from "node:events";
import { sha256 } from "../../server/secrets.js";

/** As much of socket.io's client as a tablet uses. `changes` emits a changed tenant's id. */
export function createSocketFactory({ api, changes }) {
	return function openSocket(_url, { auth }) {
		const socket = Object.assign(new EventEmitter(), { active: false, connect, disconnect });

		// The pause lets the write that caused the nudge finish first.
		const nudge = () => Promise.resolve().then(() => socket.emit("changed"));

		function admit() {
			if (!socket.active) return;
			changes.on(auth.tenantId, nudge);
			socket.emit("connect");
		}

		function refuse({ message, code }) {
			socket.active = false;
			socket.emit("connect_error", Object.assign(new Error(message), { data: { code } }));
		}

		function connect() {
			socket.active = true;
			api
				.admitStaff({ tokenHash: sha256(auth.token), tenantId: auth.tenantId })
				.then(admit, refuse);
		}

		function disconnect() {
			socket.active = false;
			changes.off(auth.tenantId, nudge);
		}

		connect();
		return socket;
	};
}
