import { WEEKDAYS } from "@passbell/domain/settings/hours.js";
import {
	dataOf,
	eventually,
	outcomeOf,
	outcomesOf,
	responseTo,
	times,
	walk,
} from "../../dev/testing/apiChecks.js";
import { changeOnline } from "../../dev/testing/changes.js";
import { on, onDate } from "../../dev/testing/hoursFixtures.js";
import { aPrintRule, anOrderRequest, withKey } from "../../dev/testing/requests.js";
import { londonTime, SATURDAY } from "../../dev/testing/reservations.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";
import { changeHours, setSpecialDays, TO_COMPLETED } from "../../dev/testing/webAdmin.js";

const server = setUpTestServer();

const TONIGHT = { requestedFor: londonTime("19:00") };
const TOMORROW = { requestedFor: londonTime("19:00", SATURDAY) };

let restaurant;
let webAdmin;

beforeEach(async () => {
	await server.clock.set(londonTime("10:00"));
	restaurant = await server.addRestaurant({ workflow: {} });
	({ webAdmin } = restaurant);
	await changeHours(restaurant, ...WEEKDAYS.map((day) => on(day, "17:00–22:00")));
	await webAdmin.put("/auto-print-rules", { rules: [aPrintRule({ trigger: "on_new" })] });
});

const get = (url) => dataOf(webAdmin.get(url));
const aHeldOrder = async (request = TONIGHT) =>
	walk(webAdmin, await restaurant.placeOrder(request), "accepted");

describe("at 10:00, closed until 17:00, an order", () => {
	test("for 19:00 is taken", async () => {
		expect(await restaurant.placeOrder(TONIGHT)).toMatchObject({
			...TONIGHT,
			status: "new",
			answerBy: TONIGHT.requestedFor,
		});
	});

	test("for a closed day is refused as closed", async () => {
		await setSpecialDays(restaurant, onDate(SATURDAY));

		expect(await outcomeOf(restaurant.placeOrder(TOMORROW))).toBe("422 closed");
	});

	test("for later is refused during a pause", async () => {
		await webAdmin.post("/pause", { minutes: 15 });

		expect(await outcomeOf(restaurant.placeOrder(TOMORROW))).toBe("422 paused");
	});

	test("for 19:00 can’t be changed online to one for now", async () => {
		const change = changeOnline(restaurant, await aHeldOrder(), { requestedFor: null });

		expect(await outcomeOf(change)).toBe("422 closed");
	});

	test("whose time has no offset is told so", async () => {
		const { data } = await responseTo(restaurant.placeOrder({ requestedFor: "2026-06-05T19:00" }));

		expect(data.error.fields.requestedFor).toMatch(
			/^Requested time must be ISO 8601 with an offset/,
		);
	});
});

describe("with no tablet watching", () => {
	beforeEach(async () => {
		await get("/orders");
		await server.clock.set(londonTime("18:00"));
	});

	test("an order for later is taken", async () => {
		expect((await restaurant.placeOrder(TONIGHT)).status).toBe("new");
	});

	test("one that is too soon to wait is refused, as any order for now is", async () => {
		const soon = { requestedFor: londonTime("18:10") };

		expect(await outcomeOf(restaurant.placeOrder(soon))).toBe("422 paused");
	});
});

test("a slow checkout makes an order for now, which prints at once", async () => {
	await server.clock.set(londonTime("19:20"));

	const { id } = await restaurant.placeOrder(TONIGHT);

	expect(await get(`/orders/${id}`)).toMatchObject({
		requestedFor: null,
		tickets: [{ state: "due" }],
	});
});

test("a retry gets its first answer, even after the requested time has gone by", async () => {
	const place = () =>
		dataOf(restaurant.storefront.post("/storefront/orders", anOrderRequest(TONIGHT), withKey("k")));
	const first = await place();

	await server.clock.set(londonTime("21:00"));

	expect(await place()).toEqual(first);
});

test("a draft takes no requested time", async () => {
	await server.clock.set(londonTime("17:00"));

	const { data } = await responseTo(restaurant.placeDraft(TONIGHT));

	expect(data.error.message).toBe('There is no field named "requestedFor"');
});

describe("with two processes", () => {
	let twin;

	beforeAll(async () => {
		twin = await server.startTwin();
		await twin.clock.set(londonTime("10:00"));
	});

	afterAll(() => twin.kill());

	test("orders whose time went by unseen are each released once", async () => {
		const orders = await Promise.all(times(20, () => aHeldOrder()));

		await Promise.all([server, twin].map(({ clock }) => clock.set(londonTime("18:55"))));

		const once = { status: "accepted", heldUntil: null, version: 3, tickets: [{ state: "due" }] };
		await eventually(async () =>
			expect((await get("/orders")).orders).toMatchObject(orders.map(() => once)),
		);
	});
});

test("of two tablets that tap Start now, one starts the order", async () => {
	const { id, version } = await aHeldOrder();

	const outcomes = await outcomesOf(
		times(2, () => webAdmin.post(`/orders/${id}/start`, { version })),
	);

	expect(outcomes).toEqual(["409 stale_version", "ok"]);
	expect((await get(`/orders/${id}`)).tickets).toHaveLength(1);
});

describe("an order placed on Friday for Saturday", () => {
	test("is in no sales on Friday", async () => {
		await aHeldOrder(TOMORROW);

		expect((await get("/sales?range=7d")).count).toBe(0);
	});

	test("counts in Saturday's sales", async () => {
		await aHeldOrder(TOMORROW);
		await server.clock.set(londonTime("12:00", SATURDAY));

		const { daily } = await get("/sales?range=7d");

		expect(daily.filter(({ count }) => count > 0)).toMatchObject([{ date: SATURDAY, count: 1 }]);
	});

	test("is on Saturday's board even after it is completed", async () => {
		const order = await restaurant.placeOrder(TOMORROW);
		await server.clock.set(londonTime("18:50", SATURDAY));

		await walk(webAdmin, order, ...TO_COMPLETED);

		expect((await get("/orders")).orders).toMatchObject([{ id: order.id }]);
	});
});
