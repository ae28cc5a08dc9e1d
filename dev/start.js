// `npm run dev`: the real server on demo data, the browser preview and the stand-in page.
import { parseArgs } from "node:util";
import { startServer } from "../server/start.js";
import { createCleanUps } from "./cleanUps.js";
import { createDatabase, dropDatabase } from "./database.js";
import { seedDemo } from "./demo/seed.js";
import { platformPage } from "./platformPage/plugin.js";
import { metroPages, startMetro } from "./preview/metro.js";
import { LOOPBACK, startRelay } from "./preview/relay.js";
import { lanAccess, loopbackAccess } from "./preview/serverAccess.js";
import { welcome } from "./preview/welcome.js";

const DATABASE = "passbell_dev";
const FLAGS = { tablet: { type: "boolean" }, reset: { type: "boolean" } };
const DEFAULT_PORTS = { DEV_PORT: 8080, DEV_API_PORT: 8443 };

const cleanUps = createCleanUps();
let isStopping = false;

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => stop());
await start().catch(stop);

async function start() {
	const { tablet, reset } = parseArgs({ options: FLAGS }).values;
	const [relayPort, port] = [portFrom("DEV_PORT"), portFrom("DEV_API_PORT")];

	if (reset) await dropDatabase(DATABASE);
	const databaseUrl = await createDatabase(DATABASE);
	const { host, certificate, lan } = await (tablet ? lanAccess() : loopbackAccess());
	const logger = { level: "warn" };
	const server = await startServer({
		databaseUrl,
		host,
		port,
		tls: certificate,
		clock: Date,
		logger,
	});
	cleanUps.add(server.close);

	console.log("Adding demo data and building the preview…");
	const metro = await startMetro({ onExit: () => stop(new Error("Metro has stopped")) });
	cleanUps.add(metro.stop);
	const restaurants = await seedDemo(databaseUrl, Date.now());

	const apiUrl = `https://${LOOPBACK}:${port}`;
	const pages = [
		[metroPages, { metroUrl: metro.url }],
		[platformPage, { apiUrl, restaurants }],
	];
	const relay = await startRelay({ port: relayPort, server: { port, certificate }, pages });
	cleanUps.add(relay.close);

	await metro.buildPreview();
	console.log(welcome({ relayUrl: relay.url, apiUrl, lan }));
}

async function stop(error) {
	if (isStopping) return;
	isStopping = true;
	if (error) console.error(explain(error));
	await cleanUps.run();
	process.exit(error ? 1 : 0);
}

function portFrom(setting) {
	const port = Number(process.env[setting] || DEFAULT_PORTS[setting]);
	if (Number.isInteger(port) && port >= 1 && port <= 65535) return port;
	throw new Error(`${setting} must be a port number from 1 to 65535`);
}

function explain(error) {
	if (error.code !== "EADDRINUSE") return error.message;
	const setting = Object.keys(DEFAULT_PORTS).find((name) => portFrom(name) === error.port);
	return `Port ${error.port} is in use. Stop what is using it, or set ${setting} to a free port.`;
}
