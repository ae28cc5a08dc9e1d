// `npm run dev`: the real server on demo data, the browser preview and the stand-in page.
import { parseArgs } from "node:util";
import { startServer } from "../server/start.js";
import { createCleanUps } from "./cleanUps.js";
import { createDatabase, dropDatabase } from "./database.js";
import { seedDemo } from "./demo/seed.js";
import { platformPage } from "./platformPage/plugin.js";
import { portInUseMessage, readPorts } from "./ports.js";
import { metroPages, startMetro } from "./preview/metro.js";
import { LOOPBACK, startRelay } from "./preview/relay.js";
import { lanAccess, loopbackAccess } from "./preview/serverAccess.js";
import { welcome } from "./preview/welcome.js";
import { printerPlugin } from "./printer/plugin.js";

const DATABASE = "passbell_dev";
const FLAGS = { tablet: { type: "boolean" }, reset: { type: "boolean" } };

const cleanUps = createCleanUps();
let isStopping = false;

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => stop());
await start().catch(stop);

async function start() {
	const { tablet, reset } = parseArgs({ options: FLAGS }).values;
	const { relayPort, apiPort: port, printerPorts } = readPorts();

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
		[printerPlugin, { ports: printerPorts }],
	];
	const relay = await startRelay({ port: relayPort, server: { port, certificate }, pages });
	cleanUps.add(relay.close);

	await metro.buildPreview();
	console.log(welcome({ relayUrl: relay.url, apiUrl, lan }));
}

async function stop(error) {
	if (isStopping) return;
	isStopping = true;
	if (error?.code === "EADDRINUSE") console.error(portInUseMessage(error.port));
	else if (error) console.error(error.message);
	await cleanUps.run();
	process.exit(error ? 1 : 0);
}
