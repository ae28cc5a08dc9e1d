import { setTimeout as sleep } from "node:timers/promises";
import { SECOND } from "@passbell/domain/time.js";
import pg from "pg";
import { connectionTo } from "./connection.js";

const HEARTBEAT = 2 * SECOND;
const RETRY_DELAY = SECOND / 2;

/**
 * Keeps one connection listening. Notifications sent while it was down are lost, so `onListening`
 * is called each time it comes up.
 * @param {Record<string, (payload: string) => void>} channels
 * @returns {Promise<() => Promise<void>>} after the first try, a function that stops it
 */
export async function listen({ databaseUrl, channels, onListening, onError }) {
	const stopping = new AbortController();
	let endFirstTry;
	const firstTry = new Promise((resolve) => (endFirstTry = resolve));

	/** Resolves to false when cut short by a stop. */
	const pause = (delay) => sleep(delay, true, { signal: stopping.signal }).catch(() => false);

	async function listenUntilFailure(client) {
		client.on("error", onError);
		client.on("notification", ({ channel, payload }) => channels[channel](payload));
		await client.connect();
		for (const channel of Object.keys(channels)) await client.query(`LISTEN ${channel}`);
		onListening();
		endFirstTry();
		// A stalled link raises no error by itself; only a query that times out reveals it.
		while (await pause(HEARTBEAT)) await client.query("SELECT 1");
	}

	async function keepListening() {
		do {
			const client = new pg.Client({
				...connectionTo(databaseUrl),
				connectionTimeoutMillis: HEARTBEAT,
				query_timeout: HEARTBEAT,
			});
			await listenUntilFailure(client).catch(onError);
			endFirstTry();
			await client.end();
		} while (await pause(RETRY_DELAY));
	}

	const stopped = keepListening();
	await firstTry;
	return () => {
		stopping.abort();
		return stopped;
	};
}
