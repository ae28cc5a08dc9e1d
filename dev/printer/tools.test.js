import { spawnSync } from "node:child_process";
import Fastify from "fastify";
import { aPlacedOrder, aTenant } from "../testing/ruleFixtures.js";
import { papersFrom, readPaper } from "./paper.js";
import { printerPlugin } from "./plugin.js";
import { startVirtualPrinter } from "./virtualPrinter.js";

describe("the ticket command", () => {
	const run = (input, ...flags) =>
		spawnSync(process.execPath, ["dev/ticket.js", ...flags], { input: JSON.stringify(input) });

	test("it writes a ticket for the chosen paper", () => {
		const { stdout } = run({ order: aPlacedOrder(), tenant: aTenant() }, "--width", "58");

		expect(readPaper(papersFrom(stdout)[0]).text).toMatch(/^#41\nPICKUP\n-{32}\n/);
	});

	test("it writes for the chosen kind of printer and number of columns", () => {
		const flags = ["--printer", "star-prnt", "--columns", "42"];

		const { stdout } = run({ order: aPlacedOrder(), tenant: aTenant() }, ...flags);

		const [paper] = papersFrom(stdout, "Star mC-Print3");
		expect(readPaper(paper).text).toMatch(/^#41\nPICKUP\n-{42}\n/);
	});

	test("it writes the kitchen ticket of a hand-written order", () => {
		const { number, type, createdAt, customerName, items } = aPlacedOrder();
		const order = { number, type, createdAt, customerName, items };

		const { stdout } = run({ order, tenant: aTenant() });

		expect(readPaper(papersFrom(stdout)[0]).number).toBe("41");
	});

	test("it writes a receipt, working out the total of a hand-written order", () => {
		const { number, type, createdAt, customerName, items } = aPlacedOrder();
		const order = { number, type, createdAt, customerName, items, paymentStatus: "unpaid" };

		const { stdout } = run({ order, tenant: aTenant() }, "--layout", "receipt");

		expect(readPaper(papersFrom(stdout)[0]).marks).toEqual(["RECEIPT", "COLLECT £19.00"]);
	});

	test("it needs no currency for an unpaid order's kitchen ticket", () => {
		const order = aPlacedOrder({ paymentStatus: "unpaid" });

		const { stdout } = run({ order, tenant: { timezone: "Europe/Paris" } });

		expect(readPaper(papersFrom(stdout)[0]).marks).toEqual(["UNPAID"]);
	});

	test("it refuses a number of columns that no ticket fits", () => {
		const { stderr } = run({ order: aPlacedOrder(), tenant: aTenant() }, "--columns", "3");

		expect(String(stderr)).toContain("columns");
	});

	test("it fails, naming what its input lacks", () => {
		const { status, stderr } = run({ order: aPlacedOrder(), tenant: {} });

		expect(status).toBe(1);
		expect(String(stderr)).toContain("tenant.timezone");
	});
});

describe("the preview's bridge", () => {
	let app, stranger;

	beforeAll(async () => {
		stranger = await startVirtualPrinter();
		app = Fastify({ forceCloseConnections: true }).register(printerPlugin, { ports: [0, 0] });
		await app.listen({ host: "127.0.0.1", port: 0 });
	});

	afterAll(() => Promise.all([app.close(), stranger.close()]));

	async function firstEventFrom({ host, port }) {
		const response = await fetch(
			`${app.listeningOrigin}/printers/sockets/1?host=${host}&port=${port}`,
		);
		for await (const chunk of response.body) return Buffer.from(chunk).toString();
	}

	test("it connects to its own printers", async () => {
		const [own] = (await app.inject("/printers/all")).json();

		expect(await firstEventFrom(own)).toContain("event: connect");
	});

	test("it refuses any other port", async () => {
		expect(await firstEventFrom(stranger)).toContain("only its virtual printers");
	});
});
