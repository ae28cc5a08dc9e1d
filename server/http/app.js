import compress from "@fastify/compress";
import { Refusal } from "@passbell/domain/refusal.js";
import { SECOND } from "@passbell/domain/time.js";
import Fastify, { LogController } from "fastify";
import helmet from "helmet";
import { logCall } from "../logging.js";
import { replyNotFound, replyWithError } from "./errors.js";
import { readBodiesAsJson } from "./input.js";
import { routes } from "./routes.js";

const MAX_BODY_BYTES = 256 * 1024;

// A page of orders shrinks to under a tenth, which a slow link needs. A usual poll is left as it
// is, and requests are never unpacked.
const COMPRESSION = { encodings: ["gzip"], threshold: 8 * 1024, globalDecompression: false };

export function buildApp({ api, tls, trustProxy, cameOverTls, logger }) {
	const app = Fastify({
		https: tls,
		trustProxy,
		logger,
		logController: new LogController({ disableRequestLogging: true }),
		bodyLimit: MAX_BODY_BYTES,
		requestTimeout: 30 * SECOND,
		// While stopping, a call that has already arrived is answered like any other.
		return503OnClosing: false,
		// A URL that the router can't even read, such as one with a broken escape in its id.
		frameworkErrors: (_error, request, reply) => replyNotFound(request, reply),
	});

	app.register(compress, COMPRESSION);
	// Fastify's own helmet plugin builds this anew for every call, which costs time and memory.
	const setSecurityHeaders = helmet();
	app.addHook("onRequest", (request, reply, done) =>
		setSecurityHeaders(request.raw, reply.raw, done),
	);
	app.addHook("onRequest", async (request, reply) => {
		reply.header("cache-control", "no-store");
		// A load balancer checks health from inside, without TLS.
		if (!cameOverTls(request.raw) && request.routeOptions.url !== "/health") {
			throw new Refusal("forbidden", "HTTPS required");
		}
	});
	app.addHook("preHandler", dropIfAbandoned);
	app.addHook("onResponse", logCall);
	app.setErrorHandler(replyWithError);
	app.setNotFoundHandler(replyNotFound);
	endConnectionsWhenStopping(app);
	readBodiesAsJson(app);
	app.decorateRequest("caller", null);
	app.register(routes, { api });
	return app;
}

/** A process that was frozen wakes up to calls that were given up, and would undo later ones. */
async function dropIfAbandoned({ socket }) {
	if (!socket.writable) throw new Refusal("invalid", "The caller has hung up");
}

/** Closing ends only idle connections. A busy one would be kept alive, and hold up the stop. */
function endConnectionsWhenStopping(app) {
	let isStopping = false;
	app.addHook("preClose", async () => {
		isStopping = true;
	});
	app.addHook("onSend", async (_request, reply) => {
		if (isStopping) reply.header("connection", "close");
	});
}
