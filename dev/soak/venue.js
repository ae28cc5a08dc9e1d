import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createCertificate } from "../certificate.js";
import { createThrowAwayDatabase } from "../database.js";
import { startVirtualPrinter } from "../printer/virtualPrinter.js";
import { aPrintRule } from "../testing/requests.js";
import { openReceivers } from "../testing/webhookReceivers.js";
import { startKillableServer } from "./killableServer.js";
import { startKillableTablet } from "./killableTablet.js";
import { patientDatabase } from "./patientDatabase.js";
import { startReceiver } from "./receiver.js";
import { rewindableDatabase } from "./rewindableDatabase.js";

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
	const db = patientDatabase(databaseUrl);
	const folder = await mkdtemp(path.join(tmpdir(), "passbell-soak-"));
	cleanUps.add(() => rm(folder, { recursive: true }));
	const certificate = await createCertificate(["127.0.0.1"]);
	const receivers = await closedAtTheEnd(openReceivers());

	const startServer = (name) =>
		closedAtTheEnd(startKillableServer({ name, databaseUrl, certificate, env: receivers.env }));
	const servers = [await startServer("server A"), await startServer("server B")];
	const restaurant = await servers[0].addRestaurant({ workflow: {} });
	await restaurant.webAdmin.put("/auto-print-rules", { rules: PRINT_RULES });
	const receiver = await startReceiver({ receivers, server: servers[0], restaurant });

	const startPrinter = async (name) => ({ name, ...(await closedAtTheEnd(startVirtualPrinter())) });
	const printers = await Promise.all(STATIONS.map(startPrinter));
	const [kitchen, packing] = printers;

	const settings = {
		seed,
		folder,
		ca: certificate.cert,
		login: restaurant.logins.admin,
		printers: printers.map(({ name, host, port }) => ({ name, host, port })),
	};
	// Each till has a method of its own, by which its payments are recognised.
	const startTablet = (name, server, method) =>
		closedAtTheEnd(startKillableTablet({ name, server, settings: { ...settings, method } }));
	const tablets = await Promise.all([
		startTablet("tablet 1", servers[0], "cash"),
		startTablet("tablet 2", servers[1], "card_terminal"),
		startTablet("tablet 3", servers[0], "other"),
	]);

	const storefrontLines = await Promise.all(
		servers.map(async (server) => ({
			name: `storefront to ${server.name}`,
			link: await server.openLink(),
		})),
	);

	return {
		parts: {
			servers,
			tablets,
			printers,
			backedUp: [kitchen],
			notBackedUp: [packing],
			storefrontLines,
			receivers: [receiver],
			databases: [rewindableDatabase(db)],
		},
		db,
		tenantId: restaurant.id,
		timezone: restaurant.timezone,
		storefrontAccess: { key: restaurant.storefrontKey, ca: certificate.cert },
	};
}
