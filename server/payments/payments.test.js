import { OUTSTANDING_PAGE_SIZE } from "@passbell/domain/orders/balance.js";
import { DAY, MINUTE } from "@passbell/domain/time.js";
import { createFakeApi } from "../../dev/fakeApi/index.js";
import { createManualClock } from "../../dev/standIns/manualClock.js";
import { dataOf, eventually, outcomeOf, times, walk } from "../../dev/testing/apiChecks.js";
import { NOW } from "../../dev/testing/ruleFixtures.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";

const TO_COLLECTED = ["accepted", "preparing", "ready", "collected"];
const TIP = { kind: "tip", label: null, amount: 200 };

const realServer = setUpTestServer();

let restaurant;

const get = (url, params) => dataOf(restaurant.webAdmin.get(url, { params }));
const fromStaff = ({ id, version }, action, body) =>
	restaurant.webAdmin.post(`/orders/${id}/${action}`, { version, ...body });
const fromStorefront = ({ id, version }, action) =>
	restaurant.storefront.post(`/storefront/orders/${id}/${action}`, { version });
const anOrder = async (paymentStatus, ...statuses) =>
	walk(restaurant.webAdmin, await restaurant.placeOrder({ paymentStatus }), ...statuses);

describe.each([
	["the real server", realServer],
	["the fake API", createFakeApi({ clock: createManualClock(NOW) })],
])("on %s", (_name, server) => {
	beforeEach(async () => {
		await server.clock.set(NOW);
		restaurant = await server.addRestaurant();
	});

	test("a draft hands its reference and adjustments to an order that is paid in full", async () => {
		const draft = await restaurant.placeDraft({ reference: "WEB-7", adjustments: [TIP] });

		const paying = restaurant.webAdmin.post(`/drafts/${draft.id}/mark-paid`, { method: "cash" });

		expect(await get(`/orders/${(await dataOf(paying)).orderId}`)).toMatchObject({
			reference: "WEB-7",
			adjustments: [TIP],
			payments: [{ amount: 2100, method: "cash" }],
			amountDue: 0,
		});
	});

	test("Sales leave tips out", async () => {
		await walk(
			restaurant.webAdmin,
			await restaurant.placeOrder({ adjustments: [TIP] }),
			"accepted",
		);

		expect((await get("/sales", { range: "today" })).gross).toBe(1900);
	});

	describe("the storefront", () => {
		test("reports a payment of its own", async () => {
			expect(await dataOf(fromStorefront(await anOrder("unpaid"), "mark-paid"))).toMatchObject({
				paymentStatus: "paid",
				payments: [{ amount: 1900, method: "online" }],
			});
		});

		test("reports a refund of its own", async () => {
			const order = await anOrder("paid", "rejected");

			expect(await dataOf(fromStorefront(order, "mark-refunded"))).toMatchObject({
				refundDue: false,
				payments: [{ amount: 1900 }, { amount: -1900, method: "online" }],
			});
		});

		test("is told when the till took the money first", async () => {
			const order = await anOrder("unpaid");
			await fromStaff(order, "mark-paid", { method: "cash" });

			expect(await outcomeOf(fromStorefront(order, "mark-paid"))).toBe("409 stale_version");
		});
	});

	test("a refund that staff send twice is recorded once", async () => {
		const order = await anOrder("paid", "rejected");
		const refund = () => fromStaff(order, "mark-refunded", { method: "cash", writeId: "refund" });
		await refund();

		expect((await dataOf(refund())).payments).toHaveLength(2);
	});

	describe("the outstanding orders", () => {
		test("are the unpaid that were handed over and the refunds due, from any day", async () => {
			await anOrder("unpaid", ...TO_COLLECTED, "completed");
			await anOrder("paid", "rejected");
			await server.clock.advance(2 * DAY);
			await anOrder("unpaid", ...TO_COLLECTED);
			await anOrder("unpaid", "accepted");

			expect(await get("/outstanding-orders")).toMatchObject({
				orders: [{ number: "3" }, { number: "2" }, { number: "1" }],
				toCollect: { count: 2, amount: 3800 },
				toRefund: { count: 1, amount: 1900 },
				next: null,
			});
		});

		test("come a page at a time, with totals of them all", async () => {
			const count = OUTSTANDING_PAGE_SIZE + 1;
			await Promise.all(times(count, () => anOrder("paid", "rejected")));

			const first = await get("/outstanding-orders");
			const second = await get("/outstanding-orders", { before: first.next });

			expect(first.toRefund).toEqual({ count, amount: count * 1900 });
			expect(second).toMatchObject({ orders: [{ number: "1" }], next: null });
		});

		test("have a revision that moves as one joins and leaves, and for no other order", async () => {
			const revision = async () => (await get("/orders")).revisions.outstanding;

			await anOrder("paid", ...TO_COLLECTED, "completed");
			expect(await revision()).toBe(0);
			const order = await anOrder("unpaid", ...TO_COLLECTED);
			expect(await revision()).toBe(1);
			await fromStaff(order, "mark-paid", { method: "cash" });
			expect(await revision()).toBe(2);
		});
	});

	test("a paid order that was collected completes with no tablet on", async () => {
		const { id } = await anOrder("paid", ...TO_COLLECTED);

		await server.clock.advance(10 * MINUTE);

		await eventually(async () => {
			const { timeline } = await get(`/orders/${id}`);
			expect(timeline.at(-1)).toMatchObject({ what: "completed", who: "timer" });
		});
	});

	describe("an earlier day's orders", () => {
		const finish = (orders, writeId) =>
			restaurant.webAdmin.post("/finish-orders", { orders, writeId });
		let orders;

		beforeEach(async () => {
			orders = [await anOrder("paid", "accepted"), await anOrder("unpaid", ...TO_COLLECTED)];
			await server.clock.advance(DAY);
		});

		test("are finished by one call", async () => {
			await finish(orders);

			expect((await get("/orders")).orders).toEqual([]);
		});

		test("are all left as they were if one has changed meanwhile", async () => {
			await fromStaff(orders[1], "mark-paid", { method: "cash" });

			expect(await outcomeOf(finish(orders))).toBe("409 stale_version");
			expect((await get(`/orders/${orders[0].id}`)).status).toBe("accepted");
		});

		test("are given back by a repeat of that call", async () => {
			const first = await dataOf(finish(orders, "finish"));

			expect(await dataOf(finish(orders, "finish"))).toEqual(first);
		});
	});
});

test("each payment and refund is stored once, under the time when it was recorded", async () => {
	await realServer.clock.set(NOW);
	restaurant = await realServer.addRestaurant();
	const order = await anOrder("paid", "rejected");
	await realServer.clock.advance(DAY);

	const { payments } = await dataOf(fromStaff(order, "mark-refunded", { method: "cash" }));

	const sql = `SELECT amount::integer, method, recorded_at AS "when" FROM payments
		WHERE tenant_id = $1 ORDER BY recorded_at`;
	const rows = await realServer.ask("query", sql, [restaurant.id]);
	expect(JSON.parse(JSON.stringify(rows))).toEqual(payments);
});
