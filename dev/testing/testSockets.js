/**
 * Gives a test file a way to open nudge sockets, which are closed after each test. The function
 * resolves once connected, and rejects with the server's refusal.
 */
export function setUpSockets() {
	const sockets = [];

	afterEach(() => {
		for (const socket of sockets.splice(0)) socket.close();
	});

	return function connectSocket({ apiUrl, network }, auth, options) {
		const socket = network.openSocket(apiUrl, { transports: ["websocket"], auth, ...options });
		sockets.push(socket);
		return new Promise((resolve, reject) => {
			socket.once("connect", () => resolve(socket));
			socket.once("connect_error", reject);
		});
	};
}

/** The arguments of the socket's next event of this name. */
export function nextEvent(socket, name) {
	return new Promise((resolve) => socket.once(name, (...args) => resolve(args)));
}
