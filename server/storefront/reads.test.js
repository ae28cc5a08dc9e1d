import { DAY, MINUTE } from "@passbell/domain/time.js";
import { dataOf, eventually, outcomeOf, walk } from "../../dev/testing/apiChecks.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";
import { FEED_PAGE_SIZE } from "../orders/feed.js";

const server = setUpTestServer();

let restaurant;
let tablet;

beforeEach(async () => {
	restaurant = await server.addRestaurant();
	tablet = restaurant.webAdmin;
});

const get = (path, params) => restaurant.storefront.get(`/storefront${path}`, { params });
const feed = (since) => dataOf(get("/orders", { since }));

describe("the feed", () => {
	test("gives an order as the storefront's GET does", async () => {
		const { id } = await walk(tablet, await restaurant.placeOrder(), "accepted");

		expect((await feed()).orders).toEqual([await dataOf(get(`/orders/${id}`))]);
	});

	test("gives only what has changed since the cursor", async () => {
		const [first] = [await restaurant.placeOrder(), await restaurant.placeOrder()];
		const { cursor } = await feed();

		await walk(tablet, first, "rejected");

		expect((await feed(cursor)).orders).toMatchObject([{ id: first.id, status: "rejected" }]);
	});

	test("gives a storefront that was away for days all that it missed, in pages", async () => {
		const { cursor } = await feed();
		for (let placed = 0; placed < FEED_PAGE_SIZE; placed++) await restaurant.placeOrder();
		const last = await walk(tablet, await restaurant.placeOrder(), "rejected");
		await server.clock.advance(3 * DAY);

		const firstPage = await feed(cursor);

		expect(firstPage).toMatchObject({ orders: { length: FEED_PAGE_SIZE }, hasMore: true });
		expect(await feed(firstPage.cursor)).toMatchObject({
			orders: [{ id: last.id }],
			hasMore: false,
		});
	});

	test("refuses a cursor that it never gave out", async () => {
		expect(await outcomeOf(get("/orders", { since: "7.7" }))).toBe("400 invalid");
	});

	test("never counts as a tablet watching", async () => {
		await tablet.put("/workflow", { pauseWhenUnwatched: true });
		await tablet.get("/orders");
		await server.clock.advance(5 * MINUTE);

		await get("/orders", { watching: true });

		expect((await dataOf(get("/status"))).reason).toBe("unwatched");
	});
});

test("the status gives the opening hours, special days, zones and what is sold out", async () => {
	const intervals = [{ open: "11:00", close: "22:00" }];
	const zone = { name: "Centre", fee: 250, minOrder: 1500, active: true };
	const hours = await dataOf(tablet.put("/opening-hours", { days: [{ day: 1, intervals }] }));
	await tablet.put("/special-days", { days: [{ date: "2099-12-24", intervals }] });
	await tablet.put("/zones", { zones: [zone] });
	await tablet.post("/sold-out", { name: "Tiramisu", until: null });

	expect(await dataOf(get("/status"))).toMatchObject({
		openingHours: hours.days,
		specialDays: [{ date: "2099-12-24", intervals }],
		zones: [zone],
		soldOut: [{ name: "Tiramisu" }],
	});
});

test("a draft that was paid at the till names its order", async () => {
	const { id } = await restaurant.placeDraft();

	const { orderId } = await dataOf(tablet.post(`/drafts/${id}/mark-paid`, { method: "cash" }));

	expect(await dataOf(get(`/drafts/${id}`))).toMatchObject({ state: "paid", orderId });
});

test("a draft that was left for a day has expired", async () => {
	const { id } = await restaurant.placeDraft();

	await server.clock.advance(DAY);

	await eventually(async () => expect((await dataOf(get(`/drafts/${id}`))).state).toBe("expired"));
});
