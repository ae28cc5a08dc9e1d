import { DAY } from "@passbell/domain/time.js";
import { dataOf, responseTo, times, walk } from "../../dev/testing/apiChecks.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";
import { FEED_PAGE_SIZE } from "./feed.js";

const server = setUpTestServer();

let restaurant;
let tablet;

beforeEach(async () => {
	await server.clock.set("2026-06-05T12:00-04:00");
	restaurant = await server.addRestaurant({ timezone: "America/New_York" });
	tablet = restaurant.webAdmin;
});

const poll = (since) => dataOf(tablet.get("/orders", { params: { since } }));
const reject = (order) => walk(tablet, order, "rejected");

async function placeMany(count) {
	for (let placed = 0; placed < count; placed++) await restaurant.placeOrder();
}

test("a fresh load has today's orders and older open ones, by the restaurant's midnight", async () => {
	await server.clock.set("2026-06-05T23:55-04:00");
	const stillOpen = await restaurant.placeOrder();
	await reject(await restaurant.placeOrder());
	await server.clock.set("2026-06-06T00:05-04:00");
	const finishedToday = await reject(await restaurant.placeOrder());

	expect((await poll()).orders).toMatchObject([{ id: stillOpen.id }, { id: finishedToday.id }]);
});

test("a poll has only what changed after its cursor", async () => {
	const order = await restaurant.placeOrder();
	await restaurant.placeOrder();
	const { cursor } = await poll();

	const accepted = await walk(tablet, order, "accepted");

	expect((await poll(cursor)).orders).toEqual([accepted]);
});

test("an idle poll keeps its cursor, and still gives the time and the tenant", async () => {
	await restaurant.placeOrder();
	const { cursor } = await poll();

	expect(await poll(cursor)).toMatchObject({
		orders: [],
		cursor,
		hasMore: false,
		serverTime: expect.stringMatching(/^2026-06-05T16:0/),
		tenant: { id: restaurant.id },
	});
});

test("a tablet that was away catches up page by page", async () => {
	const { cursor } = await poll();
	await placeMany(FEED_PAGE_SIZE + 1);

	const first = await poll(cursor);
	const second = await poll(first.cursor);

	expect([first.orders.length, first.hasMore]).toEqual([FEED_PAGE_SIZE, true]);
	expect([second.orders.length, second.hasMore]).toEqual([1, false]);
});

describe("the second page of a fresh load of yesterday's open orders", () => {
	let firstPage;

	beforeEach(async () => {
		await placeMany(FEED_PAGE_SIZE + 1);
		await reject(await restaurant.placeOrder());
		await server.clock.advance(DAY);
		firstPage = await poll();
	});

	test("leaves out yesterday's finished orders", async () => {
		expect(await poll(firstPage.cursor)).toMatchObject({
			orders: [{ status: "new" }],
			hasMore: false,
		});
	});

	test("has an order from the first page that was finished meanwhile", async () => {
		const rejected = await reject(firstPage.orders[0]);

		expect((await poll(firstPage.cursor)).orders).toContainEqual(rejected);
	});
});

test("a tablet that polls during eight writers' work misses no change", async () => {
	const board = {};
	let { cursor } = await poll();
	async function catchUp() {
		const page = await poll(cursor);
		for (const order of page.orders) board[order.number] = order.status;
		cursor = page.cursor;
	}
	async function placeAndAccept(count) {
		for (let done = 0; done < count; done++)
			await walk(tablet, await restaurant.placeOrder(), "accepted");
	}

	let isWriting = true;
	const writers = Promise.all(times(8, () => placeAndAccept(20))).finally(
		() => (isWriting = false),
	);
	while (isWriting) await catchUp();
	await writers;
	await catchUp();

	expect(board).toEqual(Object.fromEntries(times(160, (index) => [index + 1, "accepted"])));
});

test.each([
	["from before a restored backup", "999.1"],
	["that is malformed", "yesterday"],
])("a cursor %s is refused", async (_flaw, since) => {
	const { status, data } = await responseTo(tablet.get("/orders", { params: { since } }));

	expect([status, Object.keys(data.error.fields)]).toEqual([400, ["since"]]);
});

test.each([
	["drafts", () => restaurant.placeDraft()],
	["reservations", () => restaurant.placeBooking()],
	["settings", () => tablet.put("/tables", { tables: [] })],
])("a change of %s moves that revision alone", async (list, change) => {
	const { cursor, revisions } = await poll();

	await change();

	expect((await poll(cursor)).revisions).toEqual({ ...revisions, [list]: revisions[list] + 1 });
});
