import { DAY, MINUTE, SECOND } from "@passbell/domain/time.js";
import pg from "pg";
import { dataOf, eventually, inTurn, outcomeOf } from "../../dev/testing/apiChecks.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";
import { connectionTo } from "../database/connection.js";

const server = setUpTestServer();
const cleanUps = [];

afterEach(() => Promise.all(cleanUps.splice(0).map((cleanUp) => cleanUp())));

const aRestaurant = () => server.addRestaurant({ workflow: {} });
const query = (sql, ...values) => server.ask("query", sql, values);
const saved = async ({ id }, table = "orders") =>
	(await query(`SELECT document FROM ${table} WHERE id = $1`, id))[0].document;
const expectMissed = (order) =>
	eventually(async () => expect((await saved(order)).missed).toBe(true));
const anOrder = async () => (await aRestaurant()).placeOrder();

async function anotherProcess() {
	const twin = await server.startTwin();
	cleanUps.push(twin.kill);
	return twin;
}

async function holdLockOf(tenantId) {
	const client = new pg.Client(connectionTo(server.databaseUrl));
	await client.connect();
	cleanUps.push(() => client.end());
	await client.query("BEGIN");
	await client.query("SELECT FROM tenants WHERE id = $1 FOR UPDATE", [tenantId]);
	return () => client.query("COMMIT");
}

function untilWaitingForLock(count) {
	const sql = `SELECT FROM pg_stat_activity
		WHERE datname = current_database() AND wait_event_type = 'Lock'`;
	return eventually(async () => expect(await query(sql)).toHaveLength(count));
}

describe("the answer limit", () => {
	test("with no tablet on, the storefront sees a paid order missed and its refund due", async () => {
		const { placeOrder, storefront } = await aRestaurant();
		const order = await placeOrder({ paymentStatus: "paid" });

		await server.clock.set(order.answerBy);
		await expectMissed(order);

		expect(await dataOf(storefront.get(`/storefront/orders/${order.id}`))).toMatchObject({
			status: "rejected",
			rejectReason: "Not answered in time",
			missed: true,
			refundDue: true,
		});
	});

	test("two processes reject each order once", async () => {
		const { placeOrder, id } = await aRestaurant();
		const orders = await inTurn(100, () => placeOrder());
		const twin = await anotherProcess();
		const release = await holdLockOf(id);
		await Promise.all([server, twin].map(({ clock }) => clock.advance(15 * MINUTE)));
		await untilWaitingForLock(2);

		await release();
		for (const order of orders) await expectMissed(order);

		const [tenant] = await query("SELECT change_number::int FROM tenants WHERE id = $1", id);
		expect(tenant.change_number).toBe(200);
	});

	test("a process that starts a month later catches up", async () => {
		const order = await anOrder();

		await (await anotherProcess()).clock.advance(29 * DAY);

		await expectMissed(order);
	});

	test("an order that can't be saved does not hold up the next", async () => {
		const { placeOrder } = await aRestaurant();
		const [damaged, sound] = [await placeOrder(), await placeOrder()];
		const damage = "UPDATE orders SET document = (document::jsonb - 'total')::json WHERE id = $1";
		await query(damage, damaged.id);
		cleanUps.push(() => query("DELETE FROM orders WHERE id = $1", damaged.id));

		await server.clock.advance(15 * MINUTE);

		await expectMissed(sound);
		expect(await server.ask("log")).toContain(`Deadline not applied to ${damaged.id}`);
	});

	test("a restaurant whose lock is stuck does not hold up another", async () => {
		const stuck = await anOrder();
		await server.clock.advance(5 * MINUTE);
		const other = await anOrder();
		await holdLockOf(stuck.tenantId);
		await server.clock.set(stuck.answerBy);
		await untilWaitingForLock(1);

		await server.clock.set(other.answerBy);

		await expectMissed(other);
	});
});

describe("an Accept that races the deadline", () => {
	async function aLockedOrder() {
		const { placeOrder, webAdmin, id } = await aRestaurant();
		const order = await placeOrder();
		const accept = () =>
			outcomeOf(webAdmin.patch(`/orders/${order.id}`, { status: "accepted", version: 1 }));
		return { order, accept, release: await holdLockOf(id) };
	}

	test("stands if it is first at the lock", async () => {
		const { order, accept, release } = await aLockedOrder();
		const outcome = accept();
		await untilWaitingForLock(1);
		await server.clock.set(order.answerBy);
		await untilWaitingForLock(2);

		await release();
		await untilWaitingForLock(0);
		// Getting the lock again shows that the timer has had its turn.
		await holdLockOf(order.tenantId);

		expect(await outcome).toBe("ok");
		expect(await saved(order)).toMatchObject({ status: "accepted", missed: false });
	});

	test("is refused if it is second", async () => {
		const { order, accept, release } = await aLockedOrder();
		await server.clock.set(order.answerBy);
		await untilWaitingForLock(1);
		const outcome = accept();
		await untilWaitingForLock(2);

		await release();

		expect(await outcome).toBe("409 stale_version");
		expect(await saved(order)).toMatchObject({ status: "rejected", missed: true });
	});
});

test("a draft leaves Awaiting Payment after 24 hours", async () => {
	const { placeDraft, webAdmin } = await aRestaurant();
	const old = await placeDraft();
	await server.clock.advance(DAY - MINUTE);
	const young = await placeDraft();

	await server.clock.advance(MINUTE + SECOND);
	await eventually(async () => expect((await saved(old, "drafts")).state).toBe("expired"));

	expect((await dataOf(webAdmin.get("/drafts"))).drafts).toMatchObject([{ id: young.id }]);
});
