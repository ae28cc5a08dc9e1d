import { createThrowAwayDatabase } from "../dev/database.js";
import { dataOf, eventually, outcomeOf, outcomesOf, signedIn } from "../dev/testing/apiChecks.js";
import { setReadOnly } from "../dev/testing/readOnly.js";
import { anOrderRequest, withKey } from "../dev/testing/requests.js";
import { apiClient } from "../dev/testing/serverNetwork.js";
import { startServerProcess } from "../dev/testing/serverProcess.js";
import { withConnection } from "./database/connection.js";
import { migrate } from "./database/migrate.js";

const servers = [];
let database;

beforeEach(async () => {
	database = await createThrowAwayDatabase();
});

afterEach(async () => {
	await Promise.all(servers.splice(0).map((server) => server.kill()));
	await database.drop();
});

async function aServer() {
	const server = await startServerProcess({ databaseUrl: database.url });
	servers.push(server);
	return server;
}

describe("with a database that is read-only", () => {
	let server;

	const health = () => outcomeOf(apiClient(server).get("/health"));

	beforeEach(async () => {
		await migrate(database.url);
		await setReadOnly(database, true);
		server = await aServer();
	});

	test("health fails", async () => {
		expect(await health()).toBe("503 unavailable");
	});

	test("health returns without a restart once it takes writes", async () => {
		await health();

		await setReadOnly(database, false);

		await eventually(async () => expect(await health()).toBe("ok"));
	});
});

test("the orders of a process that froze holding the lock are taken by another, once", async () => {
	const [frozen, healthy] = await Promise.all([aServer(), aServer()]);
	const restaurant = await healthy.addRestaurant();
	const placeTwoOrders = (server) => {
		const storefront = apiClient(server, { token: restaurant.storefrontKey });
		const place = (key) => storefront.post("/storefront/orders", anOrderRequest(), withKey(key));
		return outcomesOf([place("cart-1"), place("cart-2")]);
	};
	let firstTries;
	await withConnection(database.url, async (holder) => {
		await holder.query("BEGIN; SELECT FROM tenants FOR UPDATE");
		firstTries = placeTwoOrders(frozen);
		const waiting = "SELECT FROM pg_stat_activity WHERE datname = $1 AND wait_event_type = 'Lock'";
		await eventually(async () =>
			expect(await healthy.ask("query", waiting, [database.name])).toHaveLength(2),
		);
		process.kill(frozen.pid, "SIGSTOP");
	});

	const retries = await placeTwoOrders(healthy);
	process.kill(frozen.pid, "SIGCONT");
	await firstTries;

	expect(retries).toEqual(["ok", "ok"]);
	expect((await dataOf(restaurant.webAdmin.get("/orders"))).orders).toHaveLength(2);
});

test("a process that thaws drops a call whose caller gave up, so it undoes no later one", async () => {
	const [frozen, healthy] = await Promise.all([aServer(), aServer()]);
	const restaurant = await healthy.addRestaurant();
	const tablet = await signedIn(frozen, restaurant);
	const withNoBody = { headers: { "Content-Type": false } };
	process.kill(frozen.pid, "SIGSTOP");
	await expect(tablet.post("/resume", undefined, { ...withNoBody, timeout: 200 })).rejects.toThrow(
		"timeout",
	);
	await restaurant.webAdmin.post("/pause", { minutes: null });

	process.kill(frozen.pid, "SIGCONT");

	const tenant = await dataOf(tablet.post("/busy", { extraMinutes: 10, minutes: 30 }));
	expect(tenant.paused).toBe(true);
});
