import { WEEKDAYS } from "@passbell/domain/settings/hours.js";
import { MINUTE } from "@passbell/domain/time.js";
import { dataOf, eventually, outcomeOf, walk } from "../../dev/testing/apiChecks.js";
import { on } from "../../dev/testing/hoursFixtures.js";
import { aPrintRule } from "../../dev/testing/requests.js";
import { londonTime, SATURDAY } from "../../dev/testing/reservations.js";
import { apiClient } from "../../dev/testing/serverNetwork.js";
import { tokenFor } from "../../dev/testing/testRestaurant.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";
import { cancelElsewhere, changeHours, changeWorkflow } from "../../dev/testing/webAdmin.js";

const server = setUpTestServer();

let restaurant;
let webAdmin;

beforeEach(async () => {
	await server.clock.set(londonTime("10:00"));
	restaurant = await server.addRestaurant({ workflow: {} });
	({ webAdmin } = restaurant);
});

const health = async () => (await dataOf(webAdmin.get("/tenant-health"))).tenants[0];
const openEveningsOnly = (place = restaurant) =>
	changeHours(place, ...WEEKDAYS.map((day) => on(day, "17:00–22:00")));

async function healthsForOperatorOf(...restaurants) {
	const token = await tokenFor(server, await server.addOperator(restaurants));
	return (await dataOf(apiClient(server, { token }).get("/tenant-health"))).tenants;
}

test("a new restaurant has nothing to report", async () => {
	expect(await health()).toEqual({
		id: restaurant.id,
		name: restaurant.name,
		timezone: restaurant.timezone,
		reason: null,
		lastSeenAt: null,
		waiting: 0,
		oldestWaitingAt: null,
		missedToday: 0,
		failedTickets: 0,
	});
});

test("an operator gets each of their own restaurants' figures, by name", async () => {
	const other = await server.addRestaurant({ name: "Another Pot" });
	await restaurant.placeOrder();

	expect(await healthsForOperatorOf(restaurant, other)).toMatchObject([
		{ id: other.id, waiting: 0 },
		{ id: restaurant.id, waiting: 1 },
	]);
});

test("a restaurant whose admin login is off is left out", async () => {
	const other = await server.addRestaurant();
	await server.ask("setAdminLogin", other.id, false);

	expect(await healthsForOperatorOf(restaurant, other)).toMatchObject([{ id: restaurant.id }]);
});

test.each([
	["paused", () => webAdmin.post("/pause", { minutes: 15 })],
	["closed", openEveningsOnly],
	["unwatched", () => webAdmin.get("/orders").then(() => server.clock.advance(5 * MINUTE))],
])("the reason is %s when the storefront's is", async (reason, bringAbout) => {
	await bringAbout();

	expect(await health()).toMatchObject({ reason });
});

test("each restaurant is open or closed by its own clock", async () => {
	const inTokyo = await server.addRestaurant({ name: "Kumo Ramen", timezone: "Asia/Tokyo" });
	await Promise.all([openEveningsOnly(), openEveningsOnly(inTokyo)]);

	expect(await healthsForOperatorOf(restaurant, inTokyo)).toMatchObject([
		{ id: inTokyo.id, reason: null },
		{ id: restaurant.id, reason: "closed" },
	]);
});

describe("a tablet is seen", () => {
	test.each([{}, { watching: true }])("when it polls with %j", async (params) => {
		const { serverTime } = await dataOf(webAdmin.get("/orders", { params }));

		expect(await health()).toMatchObject({ lastSeenAt: serverTime });
	});

	test("not when it polls with watching=false, though it gets the orders", async () => {
		await restaurant.placeOrder();

		const { orders } = await dataOf(webAdmin.get("/orders?watching=false"));

		expect(orders).toHaveLength(1);
		expect(await health()).toMatchObject({ lastSeenAt: null });
	});

	test("not when `watching` is neither true nor false", async () => {
		expect(await outcomeOf(webAdmin.get("/orders?watching=no"))).toMatch(/invalid$/);
	});
});

describe("waiting", () => {
	test("counts the orders in New, from the oldest", async () => {
		await walk(webAdmin, await restaurant.placeOrder(), "accepted");
		const oldest = await restaurant.placeOrder();
		await server.clock.advance(MINUTE);
		await restaurant.placeOrder();

		expect(await health()).toMatchObject({ waiting: 2, oldestWaitingAt: oldest.createdAt });
	});

	test("leaves out an order for tonight until the restaurant opens", async () => {
		await openEveningsOnly();
		await restaurant.placeOrder({ requestedFor: londonTime("19:00") });
		expect(await health()).toMatchObject({ waiting: 0, oldestWaitingAt: null });

		await server.clock.set(londonTime("17:00"));

		expect(await health()).toMatchObject({ waiting: 1 });
	});

	test.each([
		["19:00", "17:00"],
		["17:10", "16:50"],
	])("an order for %s has waited since %s, when it began to ring", async (wanted, since) => {
		await openEveningsOnly();
		await restaurant.placeOrder({ requestedFor: londonTime(wanted) });

		await server.clock.set(londonTime("17:01"));

		expect(await health()).toMatchObject({ oldestWaitingAt: londonTime(since) });
	});
});

describe("a missed order", () => {
	beforeEach(async () => {
		await restaurant.placeOrder();
		await server.clock.advance(15 * MINUTE);
		await eventually(async () => expect(await health()).toMatchObject({ waiting: 0 }));
	});

	test.each([
		{ time: "23:59", dayEndsAt: 0, missedToday: 1 },
		{ time: "00:01", date: SATURDAY, dayEndsAt: 0, missedToday: 0 },
		{ time: "03:59", date: SATURDAY, dayEndsAt: 4, missedToday: 1 },
	])("counts $missedToday at $time, when the day ends at $dayEndsAt", async (row) => {
		await changeWorkflow(restaurant, { dayEndsAt: row.dayEndsAt });

		await server.clock.set(londonTime(row.time, row.date));

		expect(await health()).toMatchObject({ missedToday: row.missedToday });
	});
});

describe("a failed ticket", () => {
	let order;

	const tell = (step, body) =>
		webAdmin.post(`/tickets/${order.tickets[0].id}/${step}`, { deviceId: "A", ...body });

	beforeEach(async () => {
		await webAdmin.put("/auto-print-rules", { rules: [aPrintRule()] });
		order = await walk(webAdmin, await restaurant.placeOrder(), "accepted");
		await tell("claim");
		await tell("outcome", { state: "failed" });
	});

	test("counts", async () => {
		expect(await health()).toMatchObject({ failedTickets: 1 });
	});

	test.each([
		["it is reprinted", () => tell("outcome", { state: "printed", reprint: true })],
		["its order has ended", () => cancelElsewhere(restaurant, order)],
	])("no longer counts once %s", async (_when, settleIt) => {
		await settleIt();

		expect(await health()).toMatchObject({ failedTickets: 0 });
	});
});
