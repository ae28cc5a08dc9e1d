import { dataOf, outcomeOf, walk } from "../../dev/testing/apiChecks.js";
import { tablesHolding } from "../../dev/testing/databaseText.js";
import {
	aBookingRequest,
	anOrderRequest,
	aPrintRule,
	withKey,
} from "../../dev/testing/requests.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";
import { setUpReceivers, untilDelivered } from "../../dev/testing/testWebhooks.js";
import { withStatus } from "../../dev/testing/webhookReceivers.js";

const receivers = setUpReceivers();
const server = setUpTestServer({ receivers });

const ITEMS = [{ name: "Margherita", qty: 2, unitPrice: 950, note: "Quartered for the twins" }];
const CUSTOMER = {
	type: "delivery",
	customerName: "Ottoline Vance",
	customerPhone: "07700 900123",
	address: "9 Larkspur Row",
	note: "Beware of the geese",
	allergyNote: "Lupin",
	items: ITEMS,
};
const GUEST = { name: "Ottoline Vance", phone: "+44 (0)7700 900-123", note: "Lupin allergy" };
const ANY_DETAIL = /7700\D?900\D?123|ottoline|vance|larkspur|geese|lupin|twins/i;
const TO_THE_END = ["accepted", "preparing", "ready", "out_for_delivery", "completed"];

let restaurant;
let storefront;
let tablet;

beforeEach(async () => {
	await server.ask("query", "TRUNCATE tenants CASCADE");
	restaurant = await server.addRestaurant();
	({ storefront, webAdmin: tablet } = restaurant);
});

const erase = (phone = "+447700900123") => server.ask("eraseCustomer", restaurant.id, { phone });
const traces = () => tablesHolding((sql) => server.ask("query", sql), ANY_DETAIL);
const reload = ({ id }) => dataOf(tablet.get(`/orders/${id}`));
const finish = (order) => walk(tablet, order, ...TO_THE_END);
const aFinishedOrder = async (fields) =>
	finish(await restaurant.placeOrder({ ...CUSTOMER, ...fields }));

describe("no table holds the customer's details", () => {
	test("after a draft, its order and a booking, with their events undelivered", async () => {
		await receivers.addFor(server, restaurant, withStatus(500));
		await tablet.put("/auto-print-rules", { rules: [aPrintRule()] });
		const draft = await restaurant.placeDraft({ ...CUSTOMER, customerPhone: "0044 7700 900123" });
		await aFinishedOrder({ draftId: draft.id });
		await restaurant.placeBooking(GUEST);
		expect(await traces()).toHaveLength(5);

		expect(await erase()).toEqual({ orders: 1, drafts: 1, reservations: 1 });

		expect(await traces()).toEqual([]);
	});

	test("when only the order gave the phone, and its draft did not", async () => {
		const draft = await restaurant.placeDraft({ ...CUSTOMER, customerPhone: null });
		await aFinishedOrder({ draftId: draft.id });

		await erase();

		expect(await traces()).toEqual([]);
	});

	test("when a draft that was labelled with their name was paid at the till", async () => {
		const draft = await restaurant.placeDraft({ label: "Ottoline", customerPhone: "07700900123" });
		const paid = await dataOf(tablet.post(`/drafts/${draft.id}/mark-paid`, { method: "cash" }));
		await walk(
			tablet,
			{ id: paid.orderId, version: 1 },
			"preparing",
			"ready",
			"collected",
			"completed",
		);

		await erase();

		expect(await traces()).toEqual([]);
	});

	test.each(["07700 900123", "07700 900999"])(
		"when an order's phone, address and notes were changed, and %s is erased",
		async (phone) => {
			const { id, version } = await restaurant.placeOrder(CUSTOMER);
			const items = [{ ...ITEMS[0], note: null }];
			const change = { customerPhone: "07700 900999", address: "1 Mill Lane", note: null, items };
			await finish(
				await dataOf(storefront.post(`/storefront/orders/${id}/change`, { version, ...change })),
			);

			await erase(phone);

			expect(await traces()).toEqual([]);
		},
	);

	test.each(["Ring 07700 900123", "Write OTTOLINE on it"])(
		"when they typed %j as a modifier, which the list of dishes keeps",
		async (modifier) => {
			await aFinishedOrder({ items: [{ ...ITEMS[0], modifiers: [modifier] }] });

			await erase();

			expect(await traces()).toEqual([]);
		},
	);

	test.each([
		["a reference", { reference: "WEB-VANCE-1001" }],
		["a discount", { adjustments: [{ kind: "discount", label: "Ottoline10", amount: 100 }] }],
	])("when the storefront named them in %s, on a draft that had no name", async (_in, fields) => {
		const draft = await restaurant.placeDraft({ ...fields, customerName: null });
		await aFinishedOrder({ ...fields, draftId: draft.id });

		await erase();

		expect(await traces()).toEqual([]);
	});

	test("when the reason for a cancellation named them", async () => {
		const { id } = await restaurant.placeOrder(CUSTOMER);
		await storefront.post(`/storefront/orders/${id}/cancel`, { reason: "Ottoline is ill" });

		await erase();

		expect(await traces()).toEqual([]);
	});

	test("when a warning to another party named them", async () => {
		const book = (party) =>
			tablet.post("/reservations", aBookingRequest({ ...party, tableLabel: "T1" }), withKey());
		await book(GUEST);
		await book({ name: "Ben Okafor" });

		await erase();

		expect(await traces()).toEqual([]);
	});
});

test("a phone in Arabic digits is found", async () => {
	const order = await aFinishedOrder({ customerPhone: "٠٧٧٠٠ ٩٠٠١٢٣" });

	await erase();

	expect(await reload(order)).toMatchObject({ customerName: "Erased", customerPhone: null });
});

test("another customer's note loses the phone, and nothing else", async () => {
	const order = await aFinishedOrder({ customerPhone: "07700 900456", note: "Or 07700 900123" });

	await erase();

	expect(await reload(order)).toMatchObject({
		...CUSTOMER,
		customerPhone: "07700 900456",
		note: "Or Erased",
	});
});

test("a customer whose phone only ends the same is left alone", async () => {
	const order = await aFinishedOrder({ customerPhone: "01632 900123" });

	await erase();

	expect(await reload(order)).toEqual(order);
});

test("the same customer at another restaurant is left alone", async () => {
	await (await server.addRestaurant()).placeBooking(GUEST);

	await erase();

	expect(await traces()).toEqual(["public.idempotency_keys", "public.reservations"]);
});

test("amounts, payments and sales stay", async () => {
	const order = await aFinishedOrder({ adjustments: [{ kind: "tip", amount: 200 }] });
	const { total, adjustments, payments, timeline } = order;
	const sales = () => dataOf(tablet.get("/sales?range=7d"));
	const salesBefore = await sales();

	await erase();

	expect(await reload(order)).toMatchObject({ total, adjustments, payments, timeline });
	expect(await sales()).toEqual(salesBefore);
});

test("an open order stops it, and nothing is erased", async () => {
	const finished = await aFinishedOrder();
	await restaurant.placeOrder(CUSTOMER);

	await expect(erase()).rejects.toThrow("this phone is on an open order (#2)");

	expect(await reload(finished)).toEqual(finished);
});

test.each(["0123", "Ottoline"])("%j is refused, as it is not a whole number", async (phone) => {
	await expect(erase(phone)).rejects.toThrow("Give the whole phone number");
});

test("a retry of an erased order's key gets that order, and cooks nothing", async () => {
	const place = () =>
		dataOf(storefront.post("/storefront/orders", anOrderRequest(CUSTOMER), withKey("cart-1")));
	const { id } = await finish(await place());
	await erase();

	const retried = await place();

	expect(retried).toMatchObject({ id, customerName: "Erased" });
	expect((await dataOf(tablet.get("/orders"))).orders).toHaveLength(1);
});

test("an erased draft, which has lost its allergy note, can't become an order", async () => {
	const { id } = await restaurant.placeDraft(CUSTOMER);

	await erase();

	const payment = tablet.post(`/drafts/${id}/mark-paid`, { method: "cash" });
	expect(await outcomeOf(payment)).toBe("422 not_allowed");
});

test("the platform hears of an erased order as its latest version", async () => {
	const { version } = await aFinishedOrder();
	const receiver = await receivers.addFor(server, restaurant);

	await erase();
	await untilDelivered(server, restaurant);

	expect(receiver.calls).toMatchObject([
		{ event: { data: { version: version + 1, customerName: "Erased" } } },
	]);
});
