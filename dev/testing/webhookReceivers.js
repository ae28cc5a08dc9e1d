import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { createServer } from "node:https";
import { tmpdir } from "node:os";
import path from "node:path";
import { text } from "node:stream/consumers";
import { createCertificate } from "../certificate.js";

const HOST = "127.0.0.1";

// How a receiver answers: `(reply, event) => void`.
export const withStatus = (status, headers) => (reply) => reply.writeHead(status, headers).end();
export const hanging = () => {};

/** HTTPS receivers on loopback. A server process trusts them if it is started with `env`. */
export async function openReceivers() {
	const certificate = await createCertificate([HOST, "localhost"]);
	const folder = await mkdtemp(path.join(tmpdir(), "passbell-"));
	const certificateFile = path.join(folder, "receivers.pem");
	await writeFile(certificateFile, certificate.cert);
	const started = [];

	return {
		certificate,
		env: { NODE_EXTRA_CA_CERTS: certificateFile },

		/** Starts a receiver, and makes it the restaurant's webhook. */
		async addFor(server, restaurant, answer = withStatus(204)) {
			const receiver = await startReceiver(certificate, answer);
			started.push(receiver);
			const { secret } = await server.ask("setWebhook", restaurant.id, { url: receiver.url });
			return { ...receiver, secret };
		},

		async close() {
			await Promise.all(started.map((receiver) => receiver.stop()));
			await rm(folder, { recursive: true });
		},
	};
}

async function startReceiver(certificate, firstAnswer) {
	const calls = [];
	let answer = firstAnswer;

	const server = createServer(certificate, async (request, reply) => {
		const body = await text(request);
		const event = JSON.parse(body);
		calls.push({ path: request.url, headers: request.headers, body, event });
		answer(reply, event);
	});
	await once(server.listen(0, HOST), "listening");
	const { port } = server.address();

	return {
		url: `https://${HOST}:${port}/passbell`,
		/** Every call so far, however it was answered. */
		calls,
		answer: (nextAnswer) => (answer = nextAnswer),
		/** Connections are refused from now until `restart`. */
		async stop() {
			server.close().closeAllConnections();
			await once(server, "close");
		},
		restart: () => once(server.listen(port, HOST), "listening"),
	};
}
