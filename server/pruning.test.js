import { DAY } from "@passbell/domain/time.js";
import { outcomeOf } from "../dev/testing/apiChecks.js";
import { apiClient } from "../dev/testing/serverNetwork.js";
import { setUpTestServer } from "../dev/testing/testServer.js";
import { openDatabase } from "./database/pool.js";
import { startPruning } from "./pruning.js";

const TABLES = [
	"logins",
	"idempotency_keys",
	"write_ids",
	"failed_sign_ins",
	"known_addresses",
	"dishes",
];

// These tests compare its clock with PostgreSQL's.
const server = setUpTestServer({ startsAt: Date.now() });

afterEach(async () => {
	jest.useRealTimers();
	await server.ask("query", `TRUNCATE ${TABLES.join(", ")}`);
});

async function fillEveryTable() {
	const restaurant = await server.addRestaurant();
	await restaurant.placeOrder();
	await restaurant.webAdmin.post("/resume", { writeId: "w" });
	const guess = { ...restaurant.logins.staff, password: "a wrong guess" };
	await outcomeOf(apiClient(server).post("/sign-in", guess));
}

async function pruneBy(clock) {
	const db = openDatabase(server.databaseUrl);
	const log = { error: jest.fn() };
	const stop = startPruning({ db, clock, log });
	await stop();
	await db.close();
	expect(log.error).not.toHaveBeenCalled();
}

async function tablesWithRows() {
	const rows = await Promise.all(TABLES.map((table) => server.ask("query", `TABLE ${table}`)));
	return TABLES.filter((_table, position) => rows[position].length > 0);
}

test("what has expired is pruned", async () => {
	await server.clock.advance(-366 * DAY);
	await fillEveryTable();

	await pruneBy(Date);

	expect(await tablesWithRows()).toEqual([]);
});

test("a clock that is 31 days fast prunes nothing live", async () => {
	await fillEveryTable();

	await pruneBy({ now: () => Date.now() + 31 * DAY });

	expect(await tablesWithRows()).toEqual(TABLES);
});

test("nothing live is pruned when PostgreSQL is 31 days ahead of this machine", async () => {
	const databaseTime = Date.now();
	await server.clock.advance(-31 * DAY);
	await fillEveryTable();
	jest.useFakeTimers({ now: databaseTime - 31 * DAY, advanceTimers: true });

	await pruneBy({ now: () => databaseTime });

	expect(await tablesWithRows()).toEqual(TABLES);
});
