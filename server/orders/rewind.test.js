import { DAY } from "@passbell/domain/time.js";
import { dataOf, responseTo, walk } from "../../dev/testing/apiChecks.js";
import { takeBackup } from "../../dev/testing/databaseBackup.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";
import { openDatabase } from "../database/pool.js";
import { FEED_PAGE_SIZE } from "./feed.js";

const server = setUpTestServer();

let db;
let restaurant;

beforeEach(async () => {
	db = openDatabase(server.databaseUrl);
	restaurant = await server.addRestaurant();
});

afterEach(() => db.close());

const ask = (since) => restaurant.webAdmin.get("/orders", { params: { since } });
const poll = (since) => dataOf(ask(since));
const move = (order, ...statuses) => walk(restaurant.webAdmin, order, ...statuses);

async function placeMany(count) {
	for (let placed = 0; placed < count; placed++) await restaurant.placeOrder();
}

async function expectRefused(since) {
	const { status, data } = await responseTo(ask(since));
	expect([status, data.error?.code]).toEqual([400, "invalid"]);
}

test.each([0, 1, 2, 10])(
	"a cursor at a lost order is refused after %d more orders",
	async (count) => {
		await restaurant.placeOrder();
		const rewind = await takeBackup(db);
		await restaurant.placeOrder();
		const { cursor } = await poll();

		await rewind();
		await placeMany(count);

		await expectRefused(cursor);
	},
);

test("a cursor at a lost change is refused when the same order has changed in its place", async () => {
	const order = await restaurant.placeOrder();
	const rewind = await takeBackup(db);
	await move(order, "accepted");
	const { cursor } = await poll();

	await rewind();
	await move(order, "rejected");

	await expectRefused(cursor);
});

test("a cursor from before the lost changes goes on working", async () => {
	const order = await restaurant.placeOrder();
	const { cursor } = await poll();
	const rewind = await takeBackup(db);
	await restaurant.placeOrder();

	await rewind();
	const preparing = await move(order, "accepted", "preparing");

	expect((await poll(cursor)).orders).toEqual([preparing]);
});

test("a fresh load is refused its next page, although the pages so far were not lost", async () => {
	await placeMany(FEED_PAGE_SIZE + 1);
	const rewind = await takeBackup(db);
	await restaurant.placeOrder();
	const firstPage = await poll();

	await rewind();
	await placeMany(2);

	await expectRefused(firstPage.cursor);
});

test("the cursor of an empty board stands on yesterday's orders", async () => {
	const rewind = await takeBackup(db);
	await move(await restaurant.placeOrder(), "rejected");
	await server.clock.advance(DAY);
	const { orders, cursor } = await poll();
	expect(orders).toEqual([]);

	await rewind();
	await placeMany(3);

	await expectRefused(cursor);
});

test("a cursor from a 1.0.0 server, which proves nothing, is refused", async () => {
	await placeMany(2);

	await expectRefused("1");
});
