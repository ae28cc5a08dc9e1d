import { openDatabaseLink, openFaultyLink } from "../testing/faultyLink.js";
import { startServerProcess } from "../testing/serverProcess.js";

const LOOPBACK = "127.0.0.1";

/** A server process that reaches the database through its own faulty `link`. */
export async function startKillableServer({ name, databaseUrl, certificate, env }) {
	const link = await openDatabaseLink(databaseUrl);

	const clientLinks = [];
	let running;
	const address = () => ({ host: LOOPBACK, port: running.port });

	/** On a new port each time, as anything may have taken the old one. */
	async function start() {
		running = await startServerProcess({ databaseUrl: link.databaseUrl, certificate, env });
		for (const clientLink of clientLinks) clientLink.pointAt(address());
	}

	async function kill() {
		for (const clientLink of clientLinks) clientLink.pointAt(null);
		await running.kill();
	}

	await start();
	return {
		name,
		link,
		start,
		kill,
		addRestaurant: (details) => running.addRestaurant(details),
		ask: (...question) => running.ask(...question),

		/** One client's way to this server. Its `apiUrl` stays the same through restarts. */
		async openLink() {
			const clientLink = await openFaultyLink(address());
			clientLinks.push(clientLink);
			return { ...clientLink, apiUrl: `https://${LOOPBACK}:${clientLink.port}` };
		},

		async close() {
			await kill();
			await Promise.all([link, ...clientLinks].map(({ close }) => close()));
		},
	};
}
