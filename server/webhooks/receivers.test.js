import { once } from "node:events";
import { DAY } from "@passbell/domain/time.js";
import { Webhook } from "standardwebhooks";
import { times } from "../../dev/testing/apiChecks.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";
import {
	setUpReceivers,
	untilCalled,
	untilDelivered,
	untilWebhook,
	webhookOf,
} from "../../dev/testing/testWebhooks.js";
import { hanging, openReceivers, withStatus } from "../../dev/testing/webhookReceivers.js";
import { openDatabase } from "../database/pool.js";
import { startPruning } from "../pruning.js";

const receivers = setUpReceivers();
// A receiver checks a signature's age by the real time.
const server = setUpTestServer({ receivers, startsAt: Date.now() });

let restaurant;

beforeEach(async () => {
	restaurant = await server.addRestaurant();
});

const addReceiver = (answer) => receivers.addFor(server, restaurant, answer);
const untilFailing = (reason) => untilWebhook(server, restaurant, { failing: true, reason });

test("a receiver that refuses connections gets the event when it is back", async () => {
	const receiver = await addReceiver();
	await receiver.stop();
	const { id } = await restaurant.placeOrder();
	await untilFailing("ECONNREFUSED");

	await receiver.restart();

	await untilWebhook(server, restaurant, { failing: false, undelivered: 0 });
	expect(receiver.calls).toMatchObject([{ event: { data: { id } } }]);
});

test("a receiver that hangs gets the event when it recovers", async () => {
	const receiver = await addReceiver(hanging);
	await restaurant.placeOrder();
	await untilFailing("No answer in 10 seconds");

	receiver.answer(withStatus(200));

	await untilDelivered(server, restaurant);
	expect(receiver.calls).toHaveLength(2);
});

test("a retry has the same id and body", async () => {
	const receiver = await addReceiver(withStatus(500));

	await restaurant.placeOrder();
	await untilCalled(receiver, 2);

	const [first, retry] = receiver.calls;
	expect(retry.headers["webhook-id"]).toBe(first.headers["webhook-id"]);
	expect(retry.body).toBe(first.body);
});

test("an event that is always refused holds up no other", async () => {
	await addReceiver((reply, { data }) => withStatus(data.status === "new" ? 400 : 200)(reply));
	const { id } = await restaurant.placeOrder();

	await restaurant.storefront.post(`/storefront/orders/${id}/cancel`, { reason: "Too late" });

	await untilWebhook(server, restaurant, { undelivered: 1 });
});

test("several receivers that hang, each with a backlog, hold up no other restaurant", async () => {
	const held = [];
	for (const stuck of await Promise.all(times(5, () => server.addRestaurant()))) {
		const receiver = await receivers.addFor(server, stuck, (reply) => held.push(reply));
		await Promise.all(times(12, () => stuck.placeOrder()));
		await untilCalled(receiver);
	}
	await addReceiver();

	await restaurant.placeOrder();
	await untilDelivered(server, restaurant);

	// None has had to time out to make room, and none was given more than four calls at once.
	expect(held.filter((reply) => reply.destroyed)).toHaveLength(0);
	expect(held.length).toBeLessThanOrEqual(5 * 4);
});

test("a redirect is not followed", async () => {
	const receiver = await addReceiver(withStatus(307, { Location: "/elsewhere" }));

	await restaurant.placeOrder();
	await untilFailing("HTTP 307");

	expect(receiver.calls.map(({ path }) => path)).not.toContain("/elsewhere");
});

test("a receiver whose certificate is not trusted is sent nothing", async () => {
	const strangers = await openReceivers();
	const receiver = await strangers.addFor(server, restaurant);

	await restaurant.placeOrder();
	await untilFailing(expect.stringContaining("CERT"));
	await strangers.close();

	expect(receiver.calls).toEqual([]);
});

test("a reply whose body never ends counts, and is cut off", async () => {
	let cutOff;
	await addReceiver((reply) => {
		cutOff = once(reply, "close");
		reply.write("and more");
	});

	await restaurant.placeOrder();

	await untilDelivered(server, restaurant);
	await expect(cutOff).resolves.toEqual([]);
});

test("a receiver can be named by its host", async () => {
	const receiver = await addReceiver();
	await server.ask("setWebhook", restaurant.id, {
		url: receiver.url.replace("127.0.0.1", "localhost"),
	});

	await restaurant.placeOrder();
	await untilCalled(receiver);

	expect(receiver.calls[0].headers.host).toMatch(/^localhost:/);
});

describe("a receiver that is failing", () => {
	let receiver;

	beforeEach(async () => {
		receiver = await addReceiver(withStatus(503));
		await restaurant.placeOrder({ customerName: "Ottoline Vance" });
		await untilFailing("HTTP 503");
	});

	test("shows in list-tenants, without its secret", async () => {
		expect(await webhookOf(server, restaurant)).toEqual({
			url: receiver.url,
			failing: true,
			since: expect.any(String),
			reason: "HTTP 503",
			undelivered: 1,
		});
	});

	test("is logged without its address, its secret or the customer", async () => {
		const log = await server.ask("log");

		expect(log).toContain(`"tenantId":"${restaurant.id}","reason":"HTTP 503"`);
		for (const secret of [new URL(receiver.url).host, receiver.secret, "Ottoline"]) {
			expect(log).not.toContain(secret);
		}
	});

	test("hands its events to a new address at once, under the new secret", async () => {
		await server.ask("query", "DELETE FROM pgboss.job");

		const successor = await addReceiver();
		await untilCalled(successor);

		const [{ body, headers }] = successor.calls;
		expect(new Webhook(successor.secret).verify(body, headers)).toEqual(receiver.calls[0].event);
	});

	test("loses its events when the webhook is turned off", async () => {
		await server.ask("turnWebhookOff", restaurant.id);

		await addReceiver(hanging);

		expect(await webhookOf(server, restaurant)).toMatchObject({ undelivered: 0 });
	});

	test.each([
		[6, 1],
		[8, 0],
	])("after %i days has %i of its events kept", async (days, undelivered) => {
		const age = "UPDATE webhook_events SET created_at = $2 WHERE tenant_id = $1";
		await server.ask("query", age, [restaurant.id, new Date(Date.now() - days * DAY)]);
		const db = openDatabase(server.databaseUrl);

		const stopPruning = startPruning({ db, clock: Date, log: console });
		await stopPruning().finally(db.close);

		expect(await webhookOf(server, restaurant)).toMatchObject({ undelivered });
	});
});
