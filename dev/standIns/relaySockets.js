import { EventEmitter } from "eventemitter3";

/** As much of Node's `net` as the TCP transport uses, carried by dev/printer/bridge.js. */
export function createRelaySockets(relayUrl) {
	function createConnection({ host, port }) {
		const url = `${relayUrl}/printers/sockets/${crypto.randomUUID()}`;
		const events = new EventSource(`${url}?${new URLSearchParams({ host, port })}`);
		const socket = new EventEmitter();
		const fail = (message) => socket.emit("error", new Error(message));

		events.addEventListener("connect", () => socket.emit("connect"));
		events.addEventListener("data", ({ data }) => socket.emit("data", JSON.parse(data)));
		events.addEventListener("end", () => socket.emit("end"));
		events.addEventListener("failure", ({ data }) => fail(JSON.parse(data)));
		events.addEventListener("error", () => fail("The relay is out of reach"));

		async function send(bytes) {
			const headers = { "content-type": "application/octet-stream" };
			const response = await fetch(url, { method: "POST", headers, body: bytes });
			if (!(await response.json()).isWritten) throw new Error("The socket is closed");
		}

		return Object.assign(socket, {
			write: (bytes, _encoding, callback) => send(bytes).then(callback, callback),
			destroy: () => events.close(),
		});
	}

	return { createConnection };
}
