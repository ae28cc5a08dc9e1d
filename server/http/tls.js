import proxyAddr from "@fastify/proxy-addr";

/**
 * Makes the check that a caller spoke HTTPS, to this server or to a trusted proxy. It takes Node's
 * own request, because a WebSocket upgrade never passes through Fastify.
 * @param {string} [trustProxy] comma-separated addresses or ranges
 */
export function createTlsCheck(trustProxy) {
	const isProxy = proxyAddr.compile(
		trustProxy ? trustProxy.split(",").map((entry) => entry.trim()) : [],
	);

	return ({ socket, headers }) => {
		const forwarded = headers["x-forwarded-proto"];
		if (!forwarded || !isProxy(socket.remoteAddress, 0)) return socket.encrypted === true;
		// Earlier entries may be the caller's own; the last one is the proxy's.
		return forwarded.split(",").at(-1).trim().toLowerCase() === "https";
	};
}
