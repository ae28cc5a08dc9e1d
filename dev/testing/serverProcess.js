import { fork } from "node:child_process";
import { createRequire } from "node:module";
import path from "node:path";
import { networkTrusting } from "./serverNetwork.js";
import { addOperator, addRestaurant } from "./testRestaurant.js";

// Found by package name, because jest-expo has no import.meta.url.
const CHILD = createRequire(path.resolve("package.json")).resolve(
	"@passbell/dev/testing/serverChild.js",
);

/**
 * Starts the real server on loopback, over HTTPS, in a child process. It needs no Jest. Pass the
 * `certificate` and `port` of an earlier one to start its twin or its successor.
 * @param {{ databaseUrl: string, port?: number, certificate?: object, env?: object }} options
 * @param {number | string} [options.startsAt] the time from which its clock runs on; by default, now
 */
export async function startServerProcess({ env, ...options }) {
	const { pid, ask, kill } = forkChild(env);
	const { port, certificate } = await ask("start", options).catch(async (error) => {
		await kill();
		throw error;
	});
	const network = networkTrusting(certificate.cert);

	const server = {
		apiUrl: `https://127.0.0.1:${port}`,
		databaseUrl: options.databaseUrl,
		port,
		pid,
		certificate,
		network,
		clock: {
			now: () => ask("now"),
			set: (instant) => ask("setClock", instant),
			advance: (milliseconds) => ask("advanceClock", milliseconds),
			reset: () => ask("resetClock"),
		},
		/** Starts another process on the same database, with its clock at the same time. */
		startTwin: async () =>
			startServerProcess({ databaseUrl: options.databaseUrl, startsAt: await ask("now") }),
		addRestaurant: (details) => addRestaurant(server, details),
		addOperator: (restaurants) => addOperator(server, restaurants),
		/** Runs one of serverChild.js's commands. */
		ask,
		/** Ends the process at once, as a crash would. */
		kill,
	};
	return server;
}

function forkChild(env) {
	const child = fork(CHILD, { execArgv: [], env: { ...process.env, ...env } });
	const waiting = new Map();
	let lastId = 0;

	child.on("message", ({ id, result, failure }) => {
		const answer = waiting.get(id);
		waiting.delete(id);
		if (failure) answer.reject(new Error(failure));
		else answer.resolve(result);
	});
	child.on("exit", () => {
		for (const { reject } of waiting.values()) reject(new Error("The server process has ended"));
	});
	const exited = new Promise((done) => child.on("exit", done));

	function ask(command, ...args) {
		const id = ++lastId;
		return new Promise((resolve, reject) => {
			waiting.set(id, { resolve, reject });
			child.send({ id, command, args }, (error) => error && reject(error));
		});
	}

	async function kill() {
		child.kill("SIGKILL");
		await exited;
	}

	return { pid: child.pid, ask, kill };
}
