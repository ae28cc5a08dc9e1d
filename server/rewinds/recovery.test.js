import { HOUR } from "@passbell/domain/time.js";
import { dataOf, eventually, outcomeOf, times, walk } from "../../dev/testing/apiChecks.js";
import { takeBackup } from "../../dev/testing/databaseBackup.js";
import { aPrintRule } from "../../dev/testing/requests.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";
import { setUpReceivers, untilDelivered } from "../../dev/testing/testWebhooks.js";
import { openDatabase } from "../database/pool.js";

const receivers = setUpReceivers();
const server = setUpTestServer({ receivers });

let db;
let restaurant;

beforeEach(async () => {
	db = openDatabase(server.databaseUrl);
	restaurant = await server.addRestaurant({ workflow: {} });
});

afterEach(() => db.close());

const read = ({ id }) => dataOf(restaurant.webAdmin.get(`/orders/${id}`));
const accept = ({ id }, version) =>
	outcomeOf(restaurant.webAdmin.patch(`/orders/${id}`, { status: "accepted", version }));

async function aCookedOrderInNewAgain() {
	const order = await restaurant.placeOrder({ paymentStatus: "paid" });
	const rewind = await takeBackup(db);
	await walk(restaurant.webAdmin, order, "accepted", "preparing", "ready");
	await rewind();
	return order;
}

describe("an order that a backup has in New", () => {
	test("is not rejected as missed when its limit has passed", async () => {
		const order = await aCookedOrderInNewAgain();

		await server.clock.advance(HOUR);

		await eventually(async () =>
			expect(await read(order)).toMatchObject({ status: "new", answerBy: null, refundDue: false }),
		);
	});

	test("is not announced to the platform as new", async () => {
		await aCookedOrderInNewAgain();
		const receiver = await receivers.addFor(server, restaurant);

		const next = await restaurant.placeOrder();

		await untilDelivered(server, restaurant);
		expect(receiver.calls.map(({ event }) => event.data.id)).toEqual([next.id]);
	});

	test("can be accepted by the very first write", async () => {
		const order = await aCookedOrderInNewAgain();

		expect(await accept(order, order.version)).toBe("ok");
	});
});

test("an order placed after a restore is missed as usual", async () => {
	await aCookedOrderInNewAgain();
	const order = await restaurant.placeOrder();

	await server.clock.set(order.answerBy);

	await eventually(async () => expect((await read(order)).missed).toBe(true));
});

describe("a ticket", () => {
	beforeEach(() => restaurant.webAdmin.put("/auto-print-rules", { rules: [aPrintRule()] }));

	const accepted = (order) => walk(restaurant.webAdmin, order, "accepted");
	const claim = ({ tickets: [{ id }] }, deviceId) =>
		dataOf(restaurant.webAdmin.post(`/tickets/${id}/claim`, { deviceId }));

	test("whose claim was forgotten may be a duplicate, even as the very first write", async () => {
		const order = await accepted(await restaurant.placeOrder());
		const rewind = await takeBackup(db);
		await claim(order, "A");
		await rewind();

		expect(await claim(order, "B")).toMatchObject({ claimed: true, possibleDuplicate: true });
	});

	test("of an order that is accepted again may be a duplicate", async () => {
		const order = await accepted(await aCookedOrderInNewAgain());

		expect(await claim(order, "B")).toMatchObject({ claimed: true, possibleDuplicate: true });
	});

	test("of a draft that is paid again may be a duplicate", async () => {
		const { id } = await restaurant.placeDraft();
		const pay = () =>
			dataOf(restaurant.webAdmin.post(`/drafts/${id}/mark-paid`, { method: "cash" }));
		const rewind = await takeBackup(db);
		await pay();
		await rewind();

		const order = await read({ id: (await pay()).orderId });

		expect(await claim(order, "B")).toMatchObject({ claimed: true, possibleDuplicate: true });
	});

	test("of an order placed after the restore is no duplicate", async () => {
		await aCookedOrderInNewAgain();
		const order = await accepted(await restaurant.placeOrder());

		expect(await claim(order, "B")).toMatchObject({ claimed: true, possibleDuplicate: false });
	});
});

test("a booking never gets the revision of one that was lost", async () => {
	async function revisionAfterABooking() {
		await restaurant.placeBooking();
		return (await dataOf(restaurant.webAdmin.get("/orders"))).revisions.reservations;
	}
	const rewind = await takeBackup(db);
	const lost = await revisionAfterABooking();
	await rewind();

	expect(await revisionAfterABooking()).toBeGreaterThan(lost);
});

describe("order numbers", () => {
	test("skip those that may be lost, once, however many writes come together", async () => {
		await aCookedOrderInNewAgain();

		const orders = await Promise.all(times(3, () => restaurant.placeOrder()));

		expect(orders.map(({ number }) => number).sort()).toEqual(["1002", "1003", "1004"]);
	});

	test("still skip when the first write is refused", async () => {
		await accept(await aCookedOrderInNewAgain(), 4);

		expect((await restaurant.placeOrder()).number).toBe("1002");
	});

	test("skip on a promoted standby, whose unlogged tables are empty", async () => {
		await restaurant.placeOrder();

		await db.query("TRUNCATE history_marks");

		expect((await restaurant.placeOrder()).number).toBe("1002");
	});
});
