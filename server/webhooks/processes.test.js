import { randomUUID } from "node:crypto";
import { DAY } from "@passbell/domain/time.js";
import { createThrowAwayDatabase } from "../../dev/database.js";
import { eventually, times } from "../../dev/testing/apiChecks.js";
import { openDatabaseLink } from "../../dev/testing/faultyLink.js";
import { setReadOnly } from "../../dev/testing/readOnly.js";
import { aPlacedOrder, NOW } from "../../dev/testing/ruleFixtures.js";
import { startServerProcess } from "../../dev/testing/serverProcess.js";
import { setUpReceivers, untilCalled, untilDelivered } from "../../dev/testing/testWebhooks.js";
import { hanging, withStatus } from "../../dev/testing/webhookReceivers.js";
import { openDatabase } from "../database/pool.js";
import { createStorage } from "../storage.js";
import { openJobs } from "./jobs.js";

const receivers = setUpReceivers();

const servers = [];
let database;
let db;

beforeEach(async () => {
	database = await createThrowAwayDatabase();
	db = openDatabase(database.url);
});

afterEach(async () => {
	await Promise.all(servers.splice(0).map((server) => server.kill()));
	await db.close();
	await database.drop();
});

async function aServer(databaseUrl = database.url) {
	const server = await startServerProcess({ databaseUrl, env: receivers.env });
	servers.push(server);
	return server;
}

const jobStates = () => db.query("SELECT state FROM pgboss.job");

/** The server is left waiting for the receiver's answer. */
async function aDeliveryUnderWay(server) {
	const restaurant = await server.addRestaurant();
	const receiver = await receivers.addFor(server, restaurant, hanging);
	await restaurant.placeOrder();
	await untilCalled(receiver);
	receiver.answer(withStatus(204));
	return { restaurant, receiver };
}

test("two processes deliver each event once", async () => {
	const [server] = await Promise.all([aServer(), aServer()]);
	const restaurant = await server.addRestaurant();
	const receiver = await receivers.addFor(server, restaurant);

	const orders = await Promise.all(times(30, () => restaurant.placeOrder()));
	await untilDelivered(server, restaurant);

	const heard = receiver.calls.map(({ event }) => event.data.id);
	expect(heard.sort()).toEqual(orders.map(({ id }) => id).sort());
});

test("an event that a killed process held is sent again after 15 seconds", async () => {
	const killed = await aServer();
	const { restaurant, receiver } = await aDeliveryUnderWay(killed);

	await killed.kill();
	await db.query("UPDATE pgboss.job SET started_on = started_on - interval '15 seconds'");

	await untilDelivered(await aServer(), restaurant);
	expect(receiver.calls).toHaveLength(2);
});

test("a process that stops hands its jobs back, and doesn't blame the receiver", async () => {
	const server = await aServer();
	await aDeliveryUnderWay(server);

	await server.ask("close");

	expect(await jobStates()).toEqual([{ state: "retry" }]);
	expect(await db.query("TABLE webhook_failures")).toEqual([]);
});

test("a delivered event leaves no job behind", async () => {
	const server = await aServer();
	const restaurant = await server.addRestaurant();
	await receivers.addFor(server, restaurant);

	await restaurant.placeOrder();

	await eventually(async () => expect(await db.query("TABLE pgboss.job")).toEqual([]));
});

test("an event that was recorded while a process was cut off is delivered once it is back", async () => {
	const link = await openDatabaseLink(database.url);
	const server = await aServer(link.databaseUrl);
	const restaurant = await server.addRestaurant();
	const receiver = await receivers.addFor(server, restaurant);
	link.cut();
	const order = { ...aPlacedOrder(), id: randomUUID() };
	await createStorage(db).withTenantLocked({ tenantId: restaurant.id, now: NOW }, ({ stored }) =>
		stored.orders.save(order),
	);

	link.restore();
	await untilCalled(receiver);
	await link.close();

	expect(receiver.calls[0].event.data.id).toBe(order.id);
});

test("retries go on after the database has been away", async () => {
	const link = await openDatabaseLink(database.url);
	const server = await aServer(link.databaseUrl);
	const restaurant = await server.addRestaurant();
	const receiver = await receivers.addFor(server, restaurant, withStatus(500));
	await restaurant.placeOrder();
	await eventually(async () => expect(await jobStates()).toEqual([{ state: "retry" }]));
	link.cut();
	await eventually(async () => expect(await server.ask("log")).toContain("Webhooks held up"));

	receiver.answer(withStatus(204));
	link.restore();

	await untilDelivered(server, restaurant).finally(link.close);
});

test("an event that waits in a read-only database is delivered once that takes writes", async () => {
	const stopped = await aServer();
	const { restaurant, receiver } = await aDeliveryUnderWay(stopped);
	await stopped.ask("close");
	await setReadOnly(database, true);
	const server = await aServer();
	await eventually(async () => expect(await server.ask("log")).toContain("Webhooks held up"));

	await setReadOnly(database, false);

	await untilDelivered(server, restaurant);
	expect(receiver.calls.length).toBeGreaterThan(1);
});

test("an event is tried for more than a day before the queue gives up", async () => {
	const server = await aServer();
	await aDeliveryUnderWay(server);
	await server.ask("close");
	const jobs = await openJobs(db);
	let waited = 0;

	for (;;) {
		const [job] = await db.query("SELECT id, state, start_after, now() FROM pgboss.job");
		if (job.state === "failed") break;
		waited += job.start_after - job.now;
		await db.query("UPDATE pgboss.job SET start_after = now()");
		await jobs.take();
		await jobs.retryLater([job.id]);
	}

	expect(waited).toBeGreaterThan(DAY);
	expect(waited).toBeLessThan(3 * DAY);
});
