import { dataOf, outcomeOf, outcomesOf, times } from "../../dev/testing/apiChecks.js";
import { anOrderRequest, aPrintRule, withKey } from "../../dev/testing/requests.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";

const server = setUpTestServer();

let restaurant;
let tablet;
let draft;

beforeEach(async () => {
	restaurant = await server.addRestaurant();
	tablet = restaurant.webAdmin;
	draft = await restaurant.placeDraft();
});

const markPaid = () => tablet.post(`/drafts/${draft.id}/mark-paid`, { method: "cash" });
const voidIt = () => tablet.post(`/drafts/${draft.id}/void`, {});
const payOnline = () =>
	restaurant.storefront.post(
		"/storefront/orders",
		anOrderRequest({ draftId: draft.id }),
		withKey(),
	);
const drafts = async () => (await dataOf(tablet.get("/drafts"))).drafts;
const orders = async () => (await dataOf(tablet.get("/orders"))).orders;

test("a storefront's draft awaits payment", async () => {
	expect(await drafts()).toMatchObject([{ label: "T4", total: 1900, state: "awaiting_payment" }]);
});

test.each([
	["marked paid", markPaid],
	["paid online", payOnline],
	["voided", voidIt],
])("a draft that is %s leaves the list", async (_action, close) => {
	await close();

	expect(await drafts()).toEqual([]);
});

test("marking it paid makes one paid, accepted order that prints", async () => {
	await tablet.put("/auto-print-rules", { rules: [aPrintRule()] });

	const { orderId } = await dataOf(markPaid());

	expect(await orders()).toMatchObject([
		{
			id: orderId,
			status: "accepted",
			paymentStatus: "paid",
			paidMethod: "cash",
			tickets: [{ state: "due" }],
		},
	]);
});

test("Mark paid sent again gives the same paidAt and no second order", async () => {
	const replies = await Promise.all(times(3, () => dataOf(markPaid())));

	expect(replies[0].paidAt).toEqual(expect.any(String));
	expect(replies).toEqual(times(3, () => replies[0]));
	expect(await orders()).toHaveLength(1);
});

test("it can be marked paid while ordering is paused", async () => {
	await tablet.post("/pause", { minutes: null });

	expect(await outcomeOf(markPaid())).toBe("ok");
});

test("when one tablet marks it paid as another voids it, exactly one wins", async () => {
	const [paying, voiding] = await Promise.all([outcomeOf(markPaid()), outcomeOf(voidIt())]);

	expect([paying, voiding].sort()).toEqual(["422 not_allowed", "ok"]);
	expect(await orders()).toHaveLength(paying === "ok" ? 1 : 0);
});

test("paid at the till and online together, it is cooked once", async () => {
	expect(await outcomesOf([markPaid(), payOnline()])).toEqual(["422 not_allowed", "ok"]);
	expect(await orders()).toHaveLength(1);
});
