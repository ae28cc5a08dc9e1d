import proxy from "@fastify/http-proxy";
import Fastify from "fastify";

export const LOOPBACK = "127.0.0.1";
export const LOOPBACK_NAMES = [LOOPBACK, "localhost"];

/**
 * The one address that a browser opens. It passes /api/HOST/PORT/PATH on to the dev server over
 * HTTPS, so the browser meets no certificate and the app needs no exception to HTTPS.
 * @param {{ port: number, certificate: { cert: string } }} options.server
 * @param {[plugin: Function, options?: object][]} options.pages Fastify plugins for all the rest
 */
export async function startRelay({ port, server, pages }) {
	const app = Fastify({ forceCloseConnections: true });
	const trust = { ca: server.certificate.cert, rejectUnauthorized: true };

	app.addHook("onRequest", refuseOtherOrigins);
	for (const name of LOOPBACK_NAMES) {
		app.register(proxy, {
			prefix: `/api/${name}/${server.port}`,
			upstream: `https://${LOOPBACK}:${server.port}`,
			undici: { connect: trust },
			destroyAgent: true,
			websocket: true,
			wsClientOptions: trust,
		});
	}
	app.all("/api/*", hangUp);
	for (const [plugin, options] of pages) app.register(plugin, options);

	try {
		return { url: await app.listen({ host: LOOPBACK, port }), close: () => app.close() };
	} catch (error) {
		await app.close();
		throw error;
	}
}

/** Any website can make a browser call loopback, by its address or under a name of its own. */
async function refuseOtherOrigins({ hostname, host, headers: { origin } }, reply) {
	const isOwn = LOOPBACK_NAMES.includes(hostname) && (!origin || origin === `http://${host}`);
	if (!isOwn) return reply.code(403).send("The relay answers only the preview's own pages");
}

/** Gives no reply at all, as an address that can't be reached would. */
function hangUp(request, reply) {
	reply.hijack();
	request.socket.destroy();
}
