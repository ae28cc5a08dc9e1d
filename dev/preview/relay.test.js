import { once } from "node:events";
import { createServer } from "node:https";
import axios from "axios";
import { createCertificate } from "../certificate.js";
import { createCleanUps } from "../cleanUps.js";
import { LOOPBACK, startRelay } from "./relay.js";
import { relayPath } from "./relayPath.js";

const OTHER_SITE = "http://shop.example.test";
const WEBSOCKET_HANDSHAKE = {
	Connection: "Upgrade",
	Upgrade: "websocket",
	"Sec-WebSocket-Version": "13",
	"Sec-WebSocket-Key": Buffer.alloc(16).toString("base64"),
};

const cleanUps = createCleanUps();
afterEach(cleanUps.run);

/** An HTTPS server on loopback that answers with the path it was asked for. */
async function aServer() {
	const certificate = await createCertificate([LOOPBACK]);
	const calls = [];
	const https = createServer(certificate, ({ url }, response) => {
		calls.push(url);
		response.end(url);
	});
	await once(https.listen(0, LOOPBACK), "listening");
	cleanUps.add(() => https.close());
	const { port } = https.address();
	return { port, certificate, calls, url: `https://${LOOPBACK}:${port}` };
}

async function aRelayTo(server) {
	const relay = await startRelay({ port: 0, server, pages: [] });
	cleanUps.add(relay.close);
	const get = (url, headers) =>
		axios.get(relay.url + relayPath(url), { headers, proxy: false, validateStatus: null });
	return { url: relay.url, get };
}

test("a call from the preview reaches the dev server", async () => {
	const server = await aServer();
	const relay = await aRelayTo(server);

	const { data } = await relay.get(`${server.url}/orders?since=7`, { Origin: relay.url });

	expect(data).toBe("/orders?since=7");
});

test("any other address is unreachable, even with a server listening there", async () => {
	const relay = await aRelayTo(await aServer());
	const other = await aServer();

	await expect(relay.get(`${other.url}/health`)).rejects.toMatchObject({ code: "ECONNRESET" });
	expect(other.calls).toEqual([]);
});

test("a server with another certificate is sent nothing", async () => {
	const server = await aServer();
	const relay = await aRelayTo({ ...server, certificate: await createCertificate([LOOPBACK]) });

	const { status } = await relay.get(`${server.url}/health`);

	expect(status).toBe(500);
	expect(server.calls).toEqual([]);
});

test.each([
	["a call from another site", { Origin: OTHER_SITE }],
	["a socket from another site", { Origin: OTHER_SITE, ...WEBSOCKET_HANDSHAKE }],
	["a site whose name points at loopback", { Origin: OTHER_SITE, Host: new URL(OTHER_SITE).host }],
])("%s is refused", async (_caller, headers) => {
	const server = await aServer();
	const relay = await aRelayTo(server);

	const { status } = await relay.get(`${server.url}/health`, headers);

	expect(status).toBe(403);
	expect(server.calls).toEqual([]);
});
