import { EventEmitter } from "node:events";

/** As much of socket.io's client as a tablet uses. */
export function createSocketFactory({ guards }) {
	return function openSocket(_url, { auth }) {
		const socket = Object.assign(new EventEmitter(), { active: false, connect, disconnect });
		let stopListening;

		// The pause lets the write that caused the nudge finish first.
		const nudge = () => Promise.resolve().then(() => socket.emit("changed"));

		function admit({ restaurant }) {
			if (!socket.active) return;
			stopListening = restaurant.onChange(nudge);
			socket.emit("connect");
		}

		function refuse({ message, code }) {
			socket.active = false;
			socket.emit("connect_error", Object.assign(new Error(message), { data: { code } }));
		}

		function connect() {
			socket.active = true;
			Promise.resolve(auth).then(guards.staff).then(admit, refuse);
		}

		function disconnect() {
			socket.active = false;
			stopListening?.();
		}

		connect();
		return socket;
	};
}
