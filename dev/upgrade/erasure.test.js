import { openDatabase } from "../../server/database/pool.js";
import { eraseCustomer } from "../../server/erasure/eraseCustomer.js";
import { tablesHolding } from "../testing/databaseText.js";
import platform from "./format1/platform.json";
import { startUpgradedServer } from "./upgradedServer.js";

let server;
let db;

beforeAll(async () => {
	server = await startUpgradedServer();
	db = openDatabase(server.databaseUrl);
});

afterAll(async () => {
	await db?.close();
	await server?.stop();
});

test("a customer whom 1.0.0 stored can be erased", async () => {
	const traces = () => tablesHolding(db.query, /900 ?456|brien/i);
	expect(await traces()).toContain("public.orders");

	await eraseCustomer(db, platform.callers.admin.tenantId, { phone: "+44 7700 900456" });

	expect(await traces()).toEqual([]);
});
