import { dataOf, walk } from "../../dev/testing/apiChecks.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";
import { changeWorkflow } from "../../dev/testing/webAdmin.js";

const server = setUpTestServer();

const costing = (unitPrice, qty = 1) => ({ items: [{ name: "Set menu", qty, unitPrice }] });
const salesOf = ({ webAdmin }, range) => dataOf(webAdmin.get("/sales", { params: { range } }));

async function sell(restaurant, instant, order) {
	await server.clock.set(instant);
	return walk(restaurant.webAdmin, await restaurant.placeOrder(order), "accepted");
}

test("sales are summed in all, by type and by day", async () => {
	const restaurant = await server.addRestaurant();
	await sell(restaurant, "2026-06-05T11:00Z", costing(1000));
	await sell(restaurant, "2026-06-05T12:00Z", {
		...costing(2000),
		type: "delivery",
		deliveryFee: 250,
	});

	expect(await salesOf(restaurant, "today")).toEqual({
		from: "2026-06-05",
		to: "2026-06-05",
		gross: 3250,
		count: 2,
		byType: {
			delivery: { gross: 2250, count: 1 },
			pickup: { gross: 1000, count: 1 },
			dinein: { gross: 0, count: 0 },
		},
		daily: [{ date: "2026-06-05", gross: 3250, count: 2 }],
		hourly: expect.any(Array),
	});
});

test("new, rejected and cancelled orders are not sales", async () => {
	const restaurant = await server.addRestaurant();
	const { id, version } = await sell(restaurant, "2026-06-05T12:00Z");
	await restaurant.webAdmin.post(`/orders/${id}/cancel`, { version, reason: "Oven broke" });
	await walk(restaurant.webAdmin, await restaurant.placeOrder(), "rejected");
	await restaurant.placeOrder();

	expect(await salesOf(restaurant, "today")).toMatchObject({ gross: 0, count: 0 });
});

test("a New York order at 02:30 UTC on 6 June is a sale of 5 June", async () => {
	const restaurant = await server.addRestaurant({ timezone: "America/New_York" });
	await sell(restaurant, "2026-06-06T02:30Z");
	await server.clock.set("2026-06-07T16:00Z");

	const { daily } = await salesOf(restaurant, "7d");

	expect(daily.filter(({ count }) => count > 0)).toMatchObject([{ date: "2026-06-05" }]);
});

test("25 October 2026 in Paris covers 25 hours", async () => {
	await server.clock.set("2026-10-24T12:00+02:00");
	const restaurant = await server.addRestaurant({ timezone: "Europe/Paris" });
	await sell(restaurant, "2026-10-24T23:55+02:00", costing(1));
	await sell(restaurant, "2026-10-25T00:00+02:00", costing(10));
	await sell(restaurant, "2026-10-25T23:55+01:00", costing(100));
	await sell(restaurant, "2026-10-26T00:00+01:00", costing(1000));

	const { daily } = await salesOf(restaurant, "30d");

	expect(daily.slice(-3).map(({ gross }) => gross)).toEqual([1, 110, 1000]);
});

test("today is summed by the restaurant's own hours, even half an hour off UTC's", async () => {
	const restaurant = await server.addRestaurant({ timezone: "Asia/Kolkata" });
	await sell(restaurant, "2026-06-05T12:00+05:30", costing(1));
	await sell(restaurant, "2026-06-05T12:59+05:30", costing(10));
	await sell(restaurant, "2026-06-05T13:00+05:30", costing(100));

	const { hourly } = await salesOf(restaurant, "today");

	expect(hourly.slice(11, 15).map(({ gross }) => gross)).toEqual([0, 11, 100, 0]);
});

test.each([
	["2026-03-29T23:30+01:00", 23],
	["2026-06-05T23:30+01:00", 24],
	["2026-10-25T23:30Z", 25],
])("a sale at %s is in the last of that day's %i hours", async (instant, hourCount) => {
	await server.clock.set(instant);
	const restaurant = await server.addRestaurant();
	await sell(restaurant, instant);

	const { hourly } = await salesOf(restaurant, "today");

	expect(hourly.map(({ count }) => count)).toEqual([...Array(hourCount - 1).fill(0), 1]);
});

test("when the day ends at 04:00, today at 01:30 on Saturday is still Friday", async () => {
	const restaurant = await server.addRestaurant();
	await changeWorkflow(restaurant, { dayEndsAt: 4 });
	await sell(restaurant, "2026-06-05T03:59+01:00", costing(1));
	await sell(restaurant, "2026-06-05T20:00+01:00", costing(10));
	await sell(restaurant, "2026-06-06T01:30+01:00", costing(100));

	expect(await salesOf(restaurant, "today")).toMatchObject({ to: "2026-06-05", gross: 110 });
});

test("a sum beyond 32 bits stays an exact number", async () => {
	const restaurant = await server.addRestaurant({ currency: "IDR" });
	await sell(restaurant, "2026-06-05T12:00Z", costing(999_999_999, 999));

	expect((await salesOf(restaurant, "today")).gross).toBe(998_999_999_001);
});
