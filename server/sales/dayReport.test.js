import { HOUR } from "@passbell/domain/time.js";
import { dataOf, eventually, responseTo, walk } from "../../dev/testing/apiChecks.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";
import { changeWorkflow, sell } from "../../dev/testing/webAdmin.js";

const [FRIDAY, SATURDAY] = ["2026-06-05", "2026-06-06"];
const UNPAID = { paymentStatus: "unpaid" };

const server = setUpTestServer();

let restaurant;

const goTo = (date, time) => server.clock.set(`${date}T${time}+01:00`);
const askFor = (date) => restaurant.webAdmin.get("/day-report", { params: { date } });
const reportOf = (date) => dataOf(askFor(date));
const post = ({ id, version }, action, body) =>
	dataOf(restaurant.webAdmin.post(`/orders/${id}/${action}`, { version, ...body }));
const pay = (order, method) => post(order, "mark-paid", { method });
const refund = (order, method) => post(order, "mark-refunded", { method });
const cancel = (order) => post(order, "cancel", { reason: "Oven broke" });

beforeEach(async () => {
	await goTo(FRIDAY, "19:00");
	restaurant = await server.addRestaurant();
});

describe("the day", () => {
	test("that ends at 04:00 has Saturday's order of 01:30 in Friday's report", async () => {
		await changeWorkflow(restaurant, { dayEndsAt: 4 });
		await goTo(SATURDAY, "01:30");
		await sell(restaurant, 1000);
		await goTo(SATURDAY, "12:00");

		expect(await reportOf(FRIDAY)).toMatchObject({ gross: 1000, taken: 1000 });
		expect(await reportOf(SATURDAY)).toMatchObject({ gross: 0, taken: 0 });
	});

	test("of an order for later that is then wanted at once is the day it is cooked", async () => {
		const order = await sell(restaurant, 1000, { requestedFor: `${SATURDAY}T19:00+01:00` });
		await goTo(SATURDAY, "17:00");

		await post(order, "change", { requestedFor: null });

		expect((await reportOf(FRIDAY)).gross).toBe(0);
		expect(await reportOf(SATURDAY)).toMatchObject({ gross: 1000, subtotal: 1000 });
	});

	test("is the one under way when no date is given", async () => {
		await changeWorkflow(restaurant, { dayEndsAt: 4 });
		await goTo(SATURDAY, "01:30");

		expect((await reportOf()).date).toBe(FRIDAY);
	});

	test.each([
		[SATURDAY, "Date must be 2026-06-05 or earlier"],
		["05/06/2026", "Date must be written YYYY-MM-DD"],
		["2026-02-30", "Date must be written YYYY-MM-DD"],
	])("%s is refused", async (date, message) => {
		const { data } = await responseTo(askFor(date));

		expect(data.error.fields).toEqual({ date: message });
	});
});

describe("money", () => {
	test("has the tips that gross leaves out, and is less refunds", async () => {
		const tipped = { ...UNPAID, adjustments: [{ kind: "tip", amount: 200 }] };
		await pay(await sell(restaurant, 1800, tipped), "cash");
		await pay(await sell(restaurant, 1500, UNPAID), "card_terminal");
		await refund(await cancel(await sell(restaurant, 1000)), "online");

		expect(await reportOf(FRIDAY)).toMatchObject({
			gross: 3300,
			tips: 200,
			byMethod: { cash: 2000, card_terminal: 1500, other: 0, online: 0 },
			refunded: 1000,
		});
	});

	test("counts on the day it was recorded, not on its order's", async () => {
		const order = await sell(restaurant, 1000, UNPAID);
		await goTo(SATURDAY, "12:00");

		await pay(order, "cash");

		expect(await reportOf(FRIDAY)).toMatchObject({ gross: 1000, taken: 0, paidOnOtherDays: 1000 });
		expect(await reportOf(SATURDAY)).toMatchObject({ taken: 1000, paidForOtherDays: 1000 });
	});

	test("that is refunded the next day comes out of the next day's drawer", async () => {
		const order = await cancel(await pay(await sell(restaurant, 1000, UNPAID), "cash"));
		await goTo(SATURDAY, "12:00");

		await refund(order, "cash");

		expect((await reportOf(FRIDAY)).byMethod.cash).toBe(1000);
		expect((await reportOf(SATURDAY)).byMethod.cash).toBe(-1000);
	});

	test("for tomorrow's order is today's, and the sale is tomorrow's", async () => {
		await sell(restaurant, 1000, { requestedFor: `${SATURDAY}T19:00+01:00` });
		await goTo(SATURDAY, "12:00");

		expect(await reportOf(FRIDAY)).toMatchObject({ gross: 0, taken: 1000 });
		expect(await reportOf(SATURDAY)).toMatchObject({ gross: 1000, taken: 0 });
	});

	test("that is still to collect or to refund is given apart", async () => {
		await sell(restaurant, 700, UNPAID);
		await cancel(await sell(restaurant, 1000));

		expect(await reportOf(FRIDAY)).toMatchObject({
			unpaid: { count: 1, amount: 700 },
			toRefund: { count: 1, amount: 1000 },
		});
	});

	test("for a draft counts under the method that it was paid by", async () => {
		const { id, total } = await restaurant.placeDraft();

		await restaurant.webAdmin.post(`/drafts/${id}/mark-paid`, { method: "cash" });

		expect((await reportOf(FRIDAY)).byMethod).toMatchObject({ cash: total, online: 0 });
	});
});

describe("sales", () => {
	test("are broken down into the parts of their baskets", async () => {
		await sell(restaurant, 3900, {
			type: "delivery",
			deliveryFee: 250,
			adjustments: [
				{ kind: "discount", amount: 500 },
				{ kind: "fee", amount: 99 },
				{ kind: "tax", amount: 213 },
			],
		});

		expect(await reportOf(FRIDAY)).toMatchObject({
			subtotal: 3900,
			discounts: 500,
			deliveryFees: 250,
			fees: 99,
			addedTax: 213,
			gross: 3962,
		});
	});

	test("give their tax by label, whether added or included, and however it is spelt", async () => {
		const taxed = (kind, label, amount) => ({ adjustments: [{ kind, label, amount }] });
		await sell(restaurant, 2400, taxed("included_tax", "VAT 20%", 400));
		await sell(restaurant, 1000, taxed("tax", "vat 20 %", 200));
		await sell(restaurant, 1000, taxed("tax", undefined, 50));

		expect((await reportOf(FRIDAY)).taxes).toEqual([
			{ label: "VAT 20%", amount: 600 },
			{ label: "Tax", amount: 50 },
		]);
	});

	test("name the best-selling dishes by quantity, without those that were cancelled", async () => {
		const of = (qty, name, unitPrice) => sell(restaurant, 0, { items: [{ qty, name, unitPrice }] });
		await of(2, "Lobster", 4000);
		await of(2, "Chips", 300);
		await of(1, "CHIPS", 300);
		await cancel(await of(9, "Lobster", 4000));

		expect((await reportOf(FRIDAY)).bestSellers).toEqual([
			{ name: "Chips", qty: 3, amount: 900 },
			{ name: "Lobster", qty: 2, amount: 8000 },
		]);
	});

	test("follow a change of dish that leaves the total as it was", async () => {
		const items = [{ name: "Calzone", qty: 1, unitPrice: 1000 }];

		await post(await sell(restaurant, 1000), "change", { items });

		expect((await reportOf(FRIDAY)).bestSellers).toMatchObject([{ name: "Calzone" }]);
	});

	test("follow a change of included tax", async () => {
		const adjustments = [{ kind: "included_tax", label: "VAT", amount: 167 }];

		await post(await sell(restaurant, 1000), "change", { adjustments });

		expect((await reportOf(FRIDAY)).taxes).toEqual([{ label: "VAT", amount: 167 }]);
	});

	test("that were lost are told apart: rejected, missed and cancelled", async () => {
		const costing = (unitPrice) => ({ items: [{ name: "Set menu", qty: 1, unitPrice }] });
		await changeWorkflow(restaurant, { answerMinutes: 15 });
		await walk(restaurant.webAdmin, await restaurant.placeOrder(costing(100)), "rejected");
		await restaurant.placeOrder(costing(200));
		await cancel(await sell(restaurant, 300));

		await server.clock.advance(HOUR);

		await eventually(async () =>
			expect(await reportOf(FRIDAY)).toMatchObject({
				rejected: { count: 1, gross: 100 },
				missed: { count: 1, gross: 200 },
				cancelled: { count: 1, gross: 300 },
			}),
		);
	});

	test("stay exact beyond 32 bits", async () => {
		await sell(restaurant, 0, { items: [{ name: "Banquet", qty: 999, unitPrice: 999_999_999 }] });

		expect((await reportOf(FRIDAY)).subtotal).toBe(998_999_999_001);
	});
});
