import { SECOND } from "@passbell/domain/time.js";

const CONNECT_TIMEOUT = 3 * SECOND;

/** @param sockets react-native-tcp-socket, or anything else with Node's `createConnection` */
export function createTcpTransport(sockets) {
	return {
		// Looking up the host's name is outside the socket's own timeout.
		connectDeadline: CONNECT_TIMEOUT + 2 * SECOND,
		// Some network cards feed the printer through a serial port, at 11 kB a second.
		timePerByte: 0.1,

		open({ host, port }, { onData, onLost }) {
			const socket = sockets.createConnection({ host, port, connectTimeout: CONNECT_TIMEOUT });
			socket.on("data", onData);
			socket.on("error", onLost);
			socket.on("end", () => onLost());
			socket.on("close", () => onLost());

			return {
				ready: new Promise((resolve) => socket.once("connect", resolve)),

				write: (bytes) =>
					new Promise((resolve, reject) => {
						// With two arguments, react-native-tcp-socket never calls back.
						socket.write(bytes, undefined, (error) => (error ? reject(error) : resolve()));
					}),

				async close() {
					socket.destroy();
				},
			};
		},
	};
}
