import { CLAIM_LENGTH } from "@passbell/domain/orders/tickets.js";
import { dataOf, inTurn, outcomeOf, outcomesOf, times, walk } from "../../dev/testing/apiChecks.js";
import { aPrintRule } from "../../dev/testing/requests.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";

const server = setUpTestServer();

let restaurant;
let tablet;

beforeEach(async () => {
	restaurant = await server.addRestaurant();
	tablet = restaurant.webAdmin;
	await tablet.put("/auto-print-rules", { rules: [aPrintRule()] });
});

const reload = ({ id }) => dataOf(tablet.get(`/orders/${id}`));
const anAcceptedOrder = async () => walk(tablet, await restaurant.placeOrder(), "accepted");
const move = ({ id, version }, status) => tablet.patch(`/orders/${id}`, { status, version });

describe("changing an order", () => {
	test("its timeline says who took each step", async () => {
		const path = ["accepted", "preparing", "ready", "collected", "completed"];
		const { email } = restaurant.logins.admin;

		const order = await walk(tablet, await restaurant.placeOrder(), ...path);

		expect((await reload(order)).timeline).toMatchObject([
			{ what: "placed", who: "storefront" },
			...path.map((what) => ({ what, who: email })),
		]);
	});

	test("of tablets that accept together one succeeds, and one ticket falls due", async () => {
		const order = await restaurant.placeOrder();

		const outcomes = await outcomesOf(times(5, () => move(order, "accepted")));

		expect(outcomes).toEqual([...times(4, () => "409 stale_version"), "ok"]);
		expect((await reload(order)).tickets).toHaveLength(1);
	});

	test("a move off the status path is refused and changes nothing", async () => {
		const order = await anAcceptedOrder();

		expect(await outcomeOf(move(order, "completed"))).toBe("422 not_allowed");
		expect(await reload(order)).toEqual(order);
	});
});

describe("tickets", () => {
	const claim = ({ tickets }, deviceId) =>
		dataOf(tablet.post(`/tickets/${tickets[0].id}/claim`, { deviceId }));

	async function print(order) {
		await claim(order, "A");
		await tablet.post(`/tickets/${order.tickets[0].id}/outcome`, {
			deviceId: "A",
			state: "printed",
		});
	}

	test("of tablets that claim together, one is granted the ticket", async () => {
		const order = await anAcceptedOrder();

		const claims = await Promise.all(times(5, (index) => claim(order, `tablet-${index}`)));

		expect(claims.filter(({ claimed }) => claimed)).toHaveLength(1);
	});

	test("a claim lapses by the server's clock", async () => {
		const order = await anAcceptedOrder();
		await claim(order, "A");

		await server.clock.advance(CLAIM_LENGTH);

		expect(await claim(order, "B")).toMatchObject({ claimed: true, possibleDuplicate: true });
	});

	test("a refused claim is not news for the feed", async () => {
		const { order } = await claim(await anAcceptedOrder(), "A");

		await claim(order, "B");

		expect((await reload(order)).changeNumber).toBe(order.changeNumber);
	});

	test("a print reaches the feed without raising the order's version", async () => {
		const order = await anAcceptedOrder();
		const { cursor } = await dataOf(tablet.get("/orders"));

		await print(order);

		const { orders } = await dataOf(tablet.get("/orders", { params: { since: cursor } }));
		expect(orders).toMatchObject([{ version: order.version, tickets: [{ state: "printed" }] }]);
	});

	test("a storefront's cancellation makes a slip fall due where the order printed", async () => {
		const order = await anAcceptedOrder();
		await print(order);

		await restaurant.storefront.post(`/storefront/orders/${order.id}/cancel`, {
			reason: "Mistake",
		});

		expect((await reload(order)).tickets[1]).toMatchObject({
			kind: "cancellation",
			remotePrinterId: "kitchen",
			state: "due",
		});
	});
});

describe("history", () => {
	const aFinishedOrder = async (overrides) =>
		walk(tablet, await restaurant.placeOrder(overrides), "rejected");
	const history = (params) => dataOf(tablet.get("/order-history", { params }));
	const numbersIn = ({ orders }) => orders.map(({ number }) => number);

	test("lists finished orders only, newest first", async () => {
		await aFinishedOrder();
		await anAcceptedOrder();
		await aFinishedOrder();

		expect(numbersIn(await history())).toEqual(["3", "1"]);
	});

	test.each([
		["#2", ["2"]],
		[" MULLER zoe", ["1"]],
		["07700-900123", ["1"]],
		["", ["2", "1"]],
		["%", []],
	])("a search for %j finds %j", async (q, numbers) => {
		await aFinishedOrder({ customerName: "Zoë Müller", customerPhone: "+44 7700 900123" });
		await aFinishedOrder({ customerName: "Zoe Park" });

		expect(numbersIn(await history({ q }))).toEqual(numbers);
	});

	test("comes in pages of 50, which a newly finished order doesn't shift", async () => {
		await inTurn(52, () => aFinishedOrder());

		const first = await history();
		await aFinishedOrder();
		const second = await history({ before: first.next });

		expect(first.orders).toHaveLength(50);
		expect(second).toMatchObject({ orders: [{ number: "2" }, { number: "1" }], next: null });
	});
});
