import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { text } from "node:stream/consumers";
import { DAY, gapBetween, HOUR, MINUTE } from "@passbell/domain/time.js";
import pg from "pg";
import { dataOf, eventually, outcomeOf } from "../dev/testing/apiChecks.js";
import { apiClient } from "../dev/testing/serverNetwork.js";
import { tokenFor } from "../dev/testing/testRestaurant.js";
import { setUpTestServer } from "../dev/testing/testServer.js";
import { nextEvent, setUpSockets } from "../dev/testing/testSockets.js";
import { connectionTo } from "./database/connection.js";

// These tests compare its clock with PostgreSQL's.
const server = setUpTestServer({ startsAt: Date.now() });
const connectSocket = setUpSockets();

const UNSET = { HOST: "", TLS_CERT_FILE: "", TLS_KEY_FILE: "", TRUST_PROXY: "" };
const FORWARDED = { "X-Forwarded-Proto": "https" };

const runs = [];
let folder;
let tlsFiles;
let auth;

beforeAll(async () => {
	folder = await mkdtemp(path.join(tmpdir(), "passbell-"));
	tlsFiles = {
		TLS_CERT_FILE: path.join(folder, "cert.pem"),
		TLS_KEY_FILE: path.join(folder, "key.pem"),
	};
	await writeFile(tlsFiles.TLS_CERT_FILE, server.certificate.cert);
	await writeFile(tlsFiles.TLS_KEY_FILE, server.certificate.key);
	const restaurant = await server.addRestaurant();
	auth = { token: await tokenFor(server, restaurant.logins.staff), tenantId: restaurant.id };
});

afterAll(async () => {
	for (const { child } of runs) child.kill("SIGKILL");
	await Promise.all(runs.map(({ exitCode }) => exitCode));
	await rm(folder, { recursive: true });
});

function runMain(settings) {
	const env = {
		...process.env,
		...UNSET,
		DATABASE_URL: server.databaseUrl,
		PORT: "0",
		...settings,
	};
	const child = spawn(process.execPath, [require.resolve("./main.js")], { env });
	const run = { child, exitCode: once(child, "exit").then(([code]) => code) };
	runs.push(run);
	return run;
}

async function serve(settings) {
	const main = runMain(settings);
	let log = "";
	main.child.stdout.on("data", (chunk) => (log += chunk));
	await eventually(() => expect(log).toContain("listening at"));
	return { ...main, apiUrl: /listening at ([^"]+)/.exec(log)[1], network: server.network };
}

test.each([
	[{ DATABASE_URL: "", TRUST_PROXY: "127.0.0.1" }, "Set DATABASE_URL"],
	[{}, "Set TLS_CERT_FILE and TLS_KEY_FILE to serve HTTPS, or TRUST_PROXY"],
	[{ TLS_CERT_FILE: "cert.pem" }, "Set both TLS_CERT_FILE and TLS_KEY_FILE"],
	[{ PORT: "https" }, "PORT must be a number"],
	[{ TRUST_PROXY: "true" }, "invalid IP address: true"],
])("with %j it refuses to start, saying why", async (settings, reason) => {
	const { child, exitCode } = runMain(settings);

	expect(await text(child.stderr)).toContain(reason);
	expect(await exitCode).toBe(1);
});

async function serveOnFastMachine() {
	const fastClock = `require(${JSON.stringify(require.resolve("@sinonjs/fake-timers"))})
		.install({ now: Date.now() + ${31 * DAY}, toFake: ["Date"] });`;
	const preload = path.join(folder, "fastClock.cjs");
	await writeFile(preload, fastClock);
	return serve({ ...tlsFiles, NODE_OPTIONS: `--require "${preload}"` });
}

test("on a machine whose clock is 31 days fast, it keeps PostgreSQL's time and its logins", async () => {
	const main = await serveOnFastMachine();

	const { serverTime } = await dataOf(apiClient(main, auth).get("/orders"));
	expect(gapBetween(Date.parse(serverTime), Date.now())).toBeLessThan(HOUR);
});

test("on a machine whose clock is 31 days fast, it rejects only orders that are overdue", async () => {
	const { placeOrder, webAdmin } = await server.addRestaurant({ workflow: {} });
	const statusOf = async ({ id }) => (await dataOf(webAdmin.get(`/orders/${id}`))).status;
	const live = await placeOrder();
	// The test's own process stays behind, so only the fast one can find this order overdue.
	await server.clock.advance(-20 * MINUTE);
	const overdue = await placeOrder();

	await serveOnFastMachine();

	await eventually(async () => expect(await statusOf(overdue)).toBe("rejected"));
	expect(await statusOf(live)).toBe("new");
});

describe("behind a proxy", () => {
	let main;

	beforeAll(async () => {
		main = await serve({ TRUST_PROXY: "::1, 127.0.0.1" });
	});

	test.each([
		["/orders", "https", "ok"],
		["/orders", "http", "403 forbidden"],
		["/orders", "https, http", "403 forbidden"],
		["/orders", undefined, "403 forbidden"],
		["/health", undefined, "ok"],
	])("%s forwarded as %s is %s", async (url, protocol, outcome) => {
		const headers = { "X-Forwarded-Proto": protocol };

		expect(await outcomeOf(apiClient(main, auth).get(url, { headers }))).toBe(outcome);
	});

	test("a socket too must be forwarded as HTTPS", async () => {
		await expect(connectSocket(main, auth)).rejects.toThrow("websocket error");
		await expect(connectSocket(main, auth, { extraHeaders: FORWARDED })).resolves.toHaveProperty(
			"connected",
			true,
		);
	});

	test("nobody but the proxy can vouch for HTTPS", async () => {
		const elsewhere = apiClient(await serve({ TRUST_PROXY: "127.0.0.2" }), auth);

		expect(await outcomeOf(elsewhere.get("/orders", { headers: FORWARDED }))).toBe("403 forbidden");
	});
});

describe("on SIGTERM", () => {
	/** Starts a write that waits for its tenant's lock until `release` is called. */
	async function holdUpAWrite(main) {
		const holder = new pg.Client(connectionTo(server.databaseUrl));
		await holder.connect();
		await holder.query("BEGIN; SELECT FROM tenants FOR UPDATE");
		const outcome = outcomeOf(apiClient(main, auth).post("/resume"));
		const waiting = "SELECT FROM pg_stat_activity WHERE $1 = ANY (pg_blocking_pids(pid))";
		await eventually(async () =>
			expect(await server.ask("query", waiting, [holder.processID])).toHaveLength(1),
		);
		return { outcome, release: () => holder.end() };
	}

	test("it answers the call under way, lets tablets reconnect elsewhere, and exits cleanly", async () => {
		const main = await serve(tlsFiles);
		const dropped = nextEvent(await connectSocket(main, auth), "disconnect");
		const write = await holdUpAWrite(main);

		main.child.kill("SIGTERM");
		const [reason] = await dropped;
		await write.release();

		expect(reason).toBe("transport close");
		expect(await write.outcome).toBe("ok");
		expect(await main.exitCode).toBe(0);
	});
});
