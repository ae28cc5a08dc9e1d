import { once } from "node:events";
import { setTimeout } from "node:timers/promises";
import proxy from "@fastify/http-proxy";
import getPort from "get-port";
import { spawnMetro } from "./expo.js";
import { LOOPBACK } from "./relay.js";

const RELOAD_SOCKETS = ["/hot", "/message"];
const RETRY_DELAY = 200;

/** Metro, which builds the preview and reloads it when a file changes. */
export async function startMetro({ onExit }) {
	const port = await getPort({ host: LOOPBACK });
	const url = `http://${LOOPBACK}:${port}`;
	const child = spawnMetro(port).on("exit", onExit);
	const exited = once(child, "exit");

	return {
		url,

		/** Metro builds on the first request, and a browser would show a blank page meanwhile. */
		async buildPreview() {
			const [, script] = /<script src="([^"]+)"/.exec(await fetchOnceListening(url));
			await fetchOnceListening(url + script);
		},

		async stop() {
			child.kill();
			await exited;
		},
	};
}

/** A Fastify plugin that serves Metro's preview under the relay's own address. */
export async function metroPages(app, { metroUrl: upstream }) {
	app.register(proxy, { upstream });
	for (const prefix of RELOAD_SOCKETS) {
		app.register(proxy, { upstream, prefix, rewritePrefix: prefix, websocket: true });
	}
}

async function fetchOnceListening(url) {
	try {
		return await (await fetch(url)).text();
	} catch (error) {
		if (error.cause?.code !== "ECONNREFUSED") throw error;
		await setTimeout(RETRY_DELAY);
		return fetchOnceListening(url);
	}
}
