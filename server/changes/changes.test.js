import { dataOf, outcomeOf, outcomesOf, responseTo, walk } from "../../dev/testing/apiChecks.js";
import { BURGER, changeElsewhere, changeOnline, COLA, SALAD } from "../../dev/testing/changes.js";
import { aPrintRule } from "../../dev/testing/requests.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";
import { TO_READY } from "../../dev/testing/webAdmin.js";

const server = setUpTestServer();

let restaurant;
let order;

beforeEach(async () => {
	restaurant = await server.addRestaurant();
	await restaurant.webAdmin.put("/auto-print-rules", { rules: [aPrintRule()] });
	order = await restaurant.placeOrder({
		type: "delivery",
		note: "Ring twice",
		allergyNote: "Nuts",
		items: [BURGER, SALAD],
		adjustments: [
			{ kind: "tax", amount: 192 },
			{ kind: "tip", amount: 300 },
		],
	});
});

const get = (url) => dataOf(restaurant.webAdmin.get(url));
const post = (url, body) => dataOf(restaurant.webAdmin.post(url, body));
const change = (body) =>
	restaurant.webAdmin.post(`/orders/${order.id}/change`, { version: order.version, ...body });

test("Sales follow a change", async () => {
	order = await walk(restaurant.webAdmin, order, "accepted");

	await change({ items: [BURGER] });

	expect(await get("/sales?range=today")).toMatchObject({ gross: 2244 - 300, count: 1 });
});

test("a change's refund is listed as due", async () => {
	await change({ items: [BURGER] });

	expect((await get("/outstanding-orders")).toRefund).toEqual({ count: 1, amount: 648 });
});

test("a field that is left out stays, and null clears one", async () => {
	expect(await dataOf(change({ note: null }))).toMatchObject({ note: null, allergyNote: "Nuts" });
});

test("a new phone number finds the order", async () => {
	await change({ customerPhone: "07700 900456" });

	expect((await post("/order-search", { q: "900456" })).orders).toHaveLength(1);
});

test("the timeline says who changed what", async () => {
	const { timeline } = await dataOf(change({ items: [BURGER], allergyNote: "Sesame" }));

	expect(timeline.at(-1)).toMatchObject({
		what: "changed",
		who: restaurant.logins.admin.email,
		change: {
			lines: [{ name: "Salad", was: 1, qty: 0 }],
			before: { allergyNote: "Nuts", total: 2892 },
			after: { allergyNote: "Sesame", total: 2244 },
		},
	});
});

test("a request that alters nothing keeps the version", async () => {
	expect(await dataOf(change({ items: order.items, note: " Ring twice " }))).toMatchObject({
		version: 1,
	});
});

test("of two changes at once, one wins", async () => {
	const racing = [change({ items: [BURGER] }), change({ note: "Knock" })];

	expect(await outcomesOf(racing)).toEqual(["409 stale_version", "ok"]);
});

test.each([
	["items", []],
	["items", null],
	["address", " "],
	["allergy", "Sesame"],
	["requestedFor", "19:00"],
])("%s can't be %j", async (field, value) => {
	const { data } = await responseTo(change({ [field]: value }));

	expect(data.error).toMatchObject({ code: "invalid", fields: { [field]: expect.any(String) } });
});

test.each([
	["ok", TO_READY],
	["422 not_allowed", [...TO_READY, "out_for_delivery"]],
	["422 not_allowed", ["rejected"]],
])("a change is %s after %j", async (outcome, statuses) => {
	order = await walk(restaurant.webAdmin, order, ...statuses);

	expect(await outcomeOf(change({ note: "Knock" }))).toBe(outcome);
});

describe("a storefront's change", () => {
	const unseen = async () => (await get(`/orders/${order.id}`)).unseenVersions ?? [];

	test("is unseen until staff say otherwise, which keeps the version", async () => {
		await changeOnline(restaurant, order, { items: [BURGER, COLA] });
		await changeOnline(restaurant, order, { note: "Knock" });

		expect(await post(`/orders/${order.id}/seen`, { version: 2 })).toMatchObject({ version: 3 });
		expect(await unseen()).toEqual([3]);
	});

	test("that only confirms an estimate is no news", async () => {
		const { adjustments } = await changeElsewhere(restaurant, order, { items: [BURGER] });

		expect(await changeOnline(restaurant, order, { adjustments })).toMatchObject({ quote: null });
		expect(await unseen()).toEqual([]);
	});
});

describe("a tablet of release 1.0.0", () => {
	const claim = (place) => post(`/tickets/${order.id}_${place}/claim`, { deviceId: "old" });

	async function kindsOncePrinted() {
		const outcome = { deviceId: "old", state: "printed" };
		const reply = await post(`/tickets/${order.id}_1/outcome`, outcome);
		return reply.order.tickets.map(({ kind }) => kind);
	}

	beforeEach(async () => {
		order = await walk(restaurant.webAdmin, order, "accepted");
	});

	test("that claims a ticket after a change causes no slip", async () => {
		await change({ items: [BURGER] });
		await claim(1);

		expect(await kindsOncePrinted()).toEqual(["order"]);
	});

	test("that claimed it before causes one, which it is not given to print", async () => {
		await claim(1);
		await change({ items: [BURGER] });

		expect(await kindsOncePrinted()).toEqual(["order", "change"]);
		expect(await claim(2)).toMatchObject({ claimed: false });
	});
});
