import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { openDatabase } from "../../server/database/pool.js";
import { createCertificate } from "../certificate.js";
import { createThrowAwayDatabase } from "../database.js";
import { startVirtualPrinter } from "../printer/virtualPrinter.js";
import { aPrintRule } from "../testing/requests.js";
import { startKillableServer } from "./killableServer.js";
import { startKillableTablet } from "./killableTablet.js";
import { readOrders, rewindableDatabase } from "./rewindableDatabase.js";

// The kitchen's printer has the packing one as its backup. That one has none, so its jobs can fail.
const STATIONS = ["kitchen", "packing"];
const PRINT_RULES = [
	aPrintRule({ remotePrinterId: "kitchen" }),
	aPrintRule({
		remotePrinterId: "packing",
		trigger: "on_new",
		orderTypes: ["delivery"],
		copies: 2,
	}),
];

/** One restaurant: two servers on one database, and three tablets that share two printers. */
export async function startVenue({ seed, cleanUps }) {
	async function closedAtTheEnd(starting) {
		const part = await starting;
		cleanUps.add(part.close);
		return part;
	}

	const { url: databaseUrl, drop } = await createThrowAwayDatabase();
	cleanUps.add(drop);
	const db = await closedAtTheEnd(openDatabase(databaseUrl));
	const folder = await mkdtemp(path.join(tmpdir(), "passbell-soak-"));
	cleanUps.add(() => rm(folder, { recursive: true }));
	const certificate = await createCertificate(["127.0.0.1"]);

	const startServer = (name) =>
		closedAtTheEnd(startKillableServer({ name, databaseUrl, certificate }));
	const servers = [await startServer("server A"), await startServer("server B")];
	const restaurant = await servers[0].addRestaurant();
	await restaurant.webAdmin.put("/auto-print-rules", { rules: PRINT_RULES });

	const startPrinter = async (name) => ({ name, ...(await closedAtTheEnd(startVirtualPrinter())) });
	const printers = await Promise.all(STATIONS.map(startPrinter));

	const settings = {
		seed,
		folder,
		ca: certificate.cert,
		login: restaurant.logins.admin,
		printers: printers.map(({ name, host, port }) => ({ name, host, port })),
	};
	const startTablet = (name, server) =>
		closedAtTheEnd(startKillableTablet({ name, server, settings }));
	const tablets = await Promise.all([
		startTablet("tablet 1", servers[0]),
		startTablet("tablet 2", servers[1]),
		startTablet("tablet 3", servers[0]),
	]);

	const storefrontLines = await Promise.all(
		servers.map(async (server) => ({
			name: `storefront to ${server.name}`,
			link: await server.openLink(),
		})),
	);

	return {
		parts: { servers, tablets, printers, storefrontLines, databases: [rewindableDatabase(db)] },
		timezone: restaurant.timezone,
		storefrontAccess: { key: restaurant.storefrontKey, ca: certificate.cert },
		readOrders: () => readOrders(db),
	};
}
