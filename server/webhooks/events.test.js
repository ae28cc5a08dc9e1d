import { HOUR } from "@passbell/domain/time.js";
import { Webhook } from "standardwebhooks";
import { dataOf, outcomeOf, walk } from "../../dev/testing/apiChecks.js";
import { anOrderRequest, aPaperRequest, aPrintRule, withKey } from "../../dev/testing/requests.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";
import { setUpReceivers, untilCalled, untilDelivered } from "../../dev/testing/testWebhooks.js";

const receivers = setUpReceivers();
// A receiver checks a signature's age by the real time.
const server = setUpTestServer({ receivers, startsAt: Date.now() });

let restaurant;
let storefront;
let tablet;
let receiver;

beforeEach(async () => {
	restaurant = await server.addRestaurant();
	({ storefront, webAdmin: tablet } = restaurant);
	receiver = await receivers.addFor(server, restaurant);
});

async function allEvents() {
	await untilDelivered(server, restaurant);
	return receiver.calls.map(({ event }) => event);
}

const statusesHeard = async () => (await allEvents()).map(({ data }) => data.status);

test("an order's event holds what the storefront's GET gives", async () => {
	const { id } = await restaurant.placeOrder();

	expect(await allEvents()).toEqual([
		{
			type: "order.changed",
			timestamp: expect.stringMatching(/^\d{4}-.+Z$/),
			data: await dataOf(storefront.get(`/storefront/orders/${id}`)),
		},
	]);
});

test("an event passes the Standard Webhooks check, whatever its script", async () => {
	await restaurant.placeOrder({ customerName: "Zoë 山田 🍜" });
	await untilCalled(receiver);
	const [{ body, headers, event }] = receiver.calls;

	expect(new Webhook(receiver.secret).verify(body, headers)).toEqual(event);
});

test("each step that staff take is an event, and they arrive in order", async () => {
	await walk(tablet, await restaurant.placeOrder(), "accepted", "preparing", "ready");

	expect(await statusesHeard()).toEqual(["new", "accepted", "preparing", "ready"]);
});

test("a later change has a later timestamp, even if a process's clock goes back", async () => {
	const order = await restaurant.placeOrder();
	await server.clock.advance(-HOUR);
	await walk(tablet, order, "accepted");

	const [placed, accepted] = await allEvents();

	expect(Date.parse(accepted.timestamp)).toBeGreaterThan(Date.parse(placed.timestamp));
});

test("the storefront hears of its own cancellation, and not of a repeat", async () => {
	const { id } = await restaurant.placeOrder();
	const cancel = () => storefront.post(`/storefront/orders/${id}/cancel`, { reason: "Too late" });

	await cancel();
	await cancel();

	expect(await statusesHeard()).toEqual(["new", "cancelled"]);
});

test("an order that the timer rejects is an event", async () => {
	await tablet.put("/workflow", { answerMinutes: 5 });
	await restaurant.placeOrder();

	await server.clock.advance(HOUR);
	await untilCalled(receiver, 2);

	expect(receiver.calls[1].event.data).toMatchObject({ status: "rejected", missed: true });
});

test("a draft that is paid at the till is heard of as an order", async () => {
	const draft = await restaurant.placeDraft();

	await tablet.post(`/drafts/${draft.id}/mark-paid`, { method: "cash" });

	expect(await allEvents()).toMatchObject([{ data: { status: "accepted", draftId: draft.id } }]);
});

test("a change to an order is an event, and staff seeing it is not", async () => {
	const { id } = await restaurant.placeOrder();

	await storefront.post(`/storefront/orders/${id}/change`, { version: 1, note: "No bell" });
	await tablet.post(`/orders/${id}/seen`, { version: 2 });

	expect((await allEvents()).map(({ data }) => data.note)).toEqual([null, "No bell"]);
});

test("printing makes no event", async () => {
	await tablet.put("/auto-print-rules", { rules: [aPrintRule()] });
	const { id, tickets } = await walk(tablet, await restaurant.placeOrder(), "accepted");

	await tablet.post(`/tickets/${tickets[0].id}/claim`, { deviceId: "A" });
	await tablet.post(`/tickets/${tickets[0].id}/outcome`, { deviceId: "A", state: "printed" });
	await tablet.post(`/orders/${id}/papers`, { deviceId: "A", papers: [aPaperRequest()] });

	expect(await statusesHeard()).toEqual(["new", "accepted"]);
});

test("a retried order makes one event", async () => {
	const place = () => storefront.post("/storefront/orders", anOrderRequest(), withKey("cart-1"));

	await place();
	await place();

	expect(await statusesHeard()).toEqual(["new"]);
});

test("a change that is rolled back takes its event with it", async () => {
	const [first, second] = [await restaurant.placeOrder(), await restaurant.placeOrder()];
	await server.clock.advance(48 * HOUR);
	const orders = [first, { ...second, version: 9 }].map(({ id, version }) => ({ id, version }));

	expect(await outcomeOf(tablet.post("/finish-orders", { orders }))).toBe("409 stale_version");

	expect(await statusesHeard()).toEqual(["new", "new"]);
});

test("a restaurant with no webhook records nothing", async () => {
	const other = await server.addRestaurant();

	await other.placeOrder();
	await other.placeBooking();

	const recorded = "SELECT FROM webhook_events WHERE tenant_id = $1";
	expect(await server.ask("query", recorded, [other.id])).toEqual([]);
});

describe("bookings", () => {
	const statesHeard = async () => (await allEvents()).map(({ data }) => data.reservation.state);

	test("an event holds what the storefront's GET gives", async () => {
		const { id } = await restaurant.placeBooking();

		const [{ type, data }] = await allEvents();

		expect(type).toBe("booking.changed");
		expect(data).toEqual(await dataOf(storefront.get(`/storefront/bookings/${id}`)));
	});

	test("marking one as seen makes no event", async () => {
		const { id, state } = await restaurant.placeBooking();

		await tablet.post("/unseen-bookings/mark-seen", { reservations: [{ id, state }] });

		expect(await statesHeard()).toEqual(["booked"]);
	});

	test("a change by staff is an event", async () => {
		const { id } = await restaurant.placeBooking();

		await tablet.post(`/reservations/${id}`, { state: "cancelled" });

		expect(await statesHeard()).toEqual(["booked", "cancelled"]);
	});

	test("a walk-in makes no event", async () => {
		await tablet.post("/reservations", { kind: "walkin", partySize: 2 }, withKey());

		expect(await statesHeard()).toEqual([]);
	});
});
