import { DEFAULT_WORKFLOW } from "@passbell/domain/ordering.js";
import { ALWAYS_OPEN } from "@passbell/domain/settings/hours.js";
import { MINUTE } from "@passbell/domain/time.js";
import { dataOf, outcomeOf, responseTo, times, walk } from "../../dev/testing/apiChecks.js";
import {
	aBookingRequest,
	aDraftRequest,
	anOrderRequest,
	withKey,
} from "../../dev/testing/requests.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";

const server = setUpTestServer();

let restaurant;
let storefront;
let tablet;

beforeEach(async () => {
	restaurant = await server.addRestaurant();
	({ storefront, webAdmin: tablet } = restaurant);
});

const postOrder = (key, overrides) =>
	storefront.post("/storefront/orders", anOrderRequest(overrides), withKey(key));
const status = () => dataOf(storefront.get("/storefront/status"));
const reload = ({ id }) => dataOf(storefront.get(`/storefront/orders/${id}`));

describe("orders", () => {
	test("each restaurant's numbers count up from 1, even for orders placed together", async () => {
		await (await server.addRestaurant()).placeOrder();

		const orders = await Promise.all(times(5, () => restaurant.placeOrder()));

		expect(orders.map(({ number }) => number).sort()).toEqual(["1", "2", "3", "4", "5"]);
	});

	test("the storefront sees the promised time, with any delay", async () => {
		const { id, version } = await walk(tablet, await restaurant.placeOrder(), "accepted");

		await tablet.post(`/orders/${id}/delay`, { version, minutes: 10 });

		const { acceptedAt, promisedAt } = await reload({ id });
		expect(Date.parse(promisedAt) - Date.parse(acceptedAt)).toBe(30 * MINUTE);
	});

	test("the storefront sees neither tickets nor staff", async () => {
		const order = await walk(tablet, await restaurant.placeOrder(), "accepted");

		expect(JSON.stringify(await reload(order))).not.toMatch(/tickets|@example\.test/);
	});
});

test.each([
	["/storefront/orders", anOrderRequest],
	["/storefront/drafts", aDraftRequest],
	["/storefront/bookings", aBookingRequest],
])("%s refuses an unknown field, and names it", async (url, aRequest) => {
	const body = aRequest({ allergy_note: "Peanuts" });

	expect(await responseTo(storefront.post(url, body, withKey()))).toMatchObject({
		status: 400,
		data: { error: { fields: { allergy_note: 'There is no field named "allergy_note"' } } },
	});
});

describe("an Idempotency-Key", () => {
	test("is required", async () => {
		expect(await outcomeOf(storefront.post("/storefront/orders", anOrderRequest()))).toBe(
			"400 invalid",
		);
	});

	test.each([
		["/storefront/orders", anOrderRequest()],
		["/storefront/drafts", aDraftRequest()],
		["/storefront/bookings", aBookingRequest()],
	])("makes repeats of %s that arrive together one call", async (url, body) => {
		const replies = await Promise.all(
			times(5, () => dataOf(storefront.post(url, body, withKey("cart-7")))),
		);

		expect(replies).toEqual(times(5, () => replies[0]));
	});

	test("gets its first result even after ordering is paused", async () => {
		const first = await dataOf(postOrder("cart-7"));

		await tablet.post("/pause", { minutes: null });

		expect(await dataOf(postOrder("cart-7"))).toEqual(first);
	});

	test("can't be used for another order", async () => {
		await postOrder("cart-7");

		expect(await outcomeOf(postOrder("cart-7", { note: "Changed" }))).toBe("422 key_reused");
	});

	test("isn't used up by a refusal", async () => {
		await tablet.post("/pause", { minutes: null });
		await outcomeOf(postOrder("cart-7"));

		await tablet.post("/resume");

		expect(await outcomeOf(postOrder("cart-7"))).toBe("ok");
	});

	test("belongs to one restaurant", async () => {
		const other = await server.addRestaurant();
		await other.storefront.post("/storefront/orders", anOrderRequest(), withKey("cart-7"));

		expect((await dataOf(postOrder("cart-7"))).tenantId).toBe(restaurant.id);
	});
});

describe("a 15-minute pause", () => {
	let tenant;

	beforeEach(async () => {
		tenant = await dataOf(tablet.post("/pause", { minutes: 15 }));
	});

	test("shows in the status, with its end", async () => {
		expect(await status()).toEqual({
			accepting: false,
			reason: "paused",
			pausedUntil: tenant.pausedUntil,
			soldOut: [],
			openingHours: ALWAYS_OPEN,
			specialDays: [],
			zones: [],
			prepMinutes: 20,
		});
	});

	test.each([
		["/storefront/orders", "422 paused", anOrderRequest()],
		["/storefront/drafts", "422 paused", aDraftRequest()],
		["/storefront/bookings", "ok", aBookingRequest()],
	])("answers %s with %s", async (url, outcome, body) => {
		expect(await outcomeOf(storefront.post(url, body, withKey()))).toBe(outcome);
	});

	test("ends by itself, for the storefront and for tablets", async () => {
		await server.clock.advance(15 * MINUTE);

		expect(await outcomeOf(postOrder())).toBe("ok");
		expect((await dataOf(tablet.get("/orders"))).tenant).toMatchObject({
			paused: false,
			pausedUntil: null,
		});
	});
});

test("busy mode lengthens the quoted prep time until it ends", async () => {
	await tablet.post("/busy", { extraMinutes: 15, minutes: 30 });
	expect((await status()).prepMinutes).toBe(35);

	await server.clock.advance(30 * MINUTE);
	expect((await status()).prepMinutes).toBe(20);
});

test.each([
	["17:30", "422 closed"],
	["18:30", "ok"],
])("open from 18:00, an order at %s restaurant time is %s", async (time, outcome) => {
	await tablet.put("/opening-hours", {
		days: [{ day: 5, intervals: [{ open: "18:00", close: "24:00" }] }],
	});

	await server.clock.set(`2026-06-05T${time}+01:00`);

	expect(await outcomeOf(postOrder())).toBe(outcome);
});

describe("the unwatched switch", () => {
	beforeEach(async () => {
		await tablet.get("/orders");
		await tablet.put("/workflow", DEFAULT_WORKFLOW);
	});

	test("doesn't apply before a tablet has first watched", async () => {
		const { placeOrder } = await server.addRestaurant({ workflow: {} });

		await server.clock.advance(60 * MINUTE);

		expect((await placeOrder()).status).toBe("new");
	});

	test("doesn't stop orders the moment it is turned on", async () => {
		expect(await outcomeOf(postOrder())).toBe("ok");
	});

	test("stops orders after 5 minutes without a poll", async () => {
		await server.clock.advance(5 * MINUTE);

		expect((await status()).reason).toBe("unwatched");
		expect(await outcomeOf(postOrder())).toBe("422 paused");
	});

	test("lets orders in as soon as a tablet returns", async () => {
		await server.clock.advance(5 * MINUTE);

		await tablet.get("/orders");

		expect(await outcomeOf(postOrder())).toBe("ok");
	});

	test("doesn't turn each poll into a write", async () => {
		const rowVersion = () =>
			server.ask("query", "SELECT xmin FROM tenants WHERE id = $1", [restaurant.id]);
		const before = await rowVersion();

		await tablet.get("/orders");

		expect(await rowVersion()).toEqual(before);
	});
});
