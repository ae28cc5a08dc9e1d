import { DAY, MINUTE, SECOND } from "@passbell/domain/time.js";
import { ticketsOn } from "../../dev/printer/paper.js";
import { aKitchen } from "../../dev/testing/testPrinting.js";
import { aVenue, settle, signedInTablet } from "../../dev/testing/testTablet.js";
import { changeWorkflow } from "../../dev/testing/webAdmin.js";
import { noticesOn } from "../../dev/testing/writes.js";

const LIMIT = 5 * MINUTE;

const aTablet = async () => signedInTablet(await aVenue({ workflow: { answerMinutes: 5 } }));

async function missAnOrder({ placeOrder, pass }, paymentStatus = "paid") {
	await placeOrder({ paymentStatus });
	await pass(LIMIT);
}

test("a missed order leaves a notice that flags its refund", async () => {
	const rig = await aTablet();

	await missAnOrder(rig);

	expect(noticesOn(rig)).toMatchObject([{ title: "Order #1 was missed", chip: "Refund due" }]);
});

test("the alarm gives way to a warning", async () => {
	const rig = await aTablet();

	await missAnOrder(rig);

	expect(rig.device.speaker).toMatchObject({ isRinging: false, played: ["warning"] });
});

test("several missed orders share one notice, which says which to refund", async () => {
	const rig = await aTablet();

	await missAnOrder(rig, "unpaid");
	await missAnOrder(rig, "paid");

	expect(noticesOn(rig)).toMatchObject([
		{ title: "2 orders were missed", detail: expect.stringContaining("#1, #2 (to refund)") },
	]);
});

test("a tablet that was off hears of an order that came and was missed days ago", async () => {
	const rig = await aTablet();

	const nextRun = await rig.restart(async () => {
		await rig.placeOrder();
		await rig.pass(2 * DAY);
	});

	expect(noticesOn(nextRun)).toMatchObject([{ title: "Order #1 was missed" }]);
});

test("the notice outlasts a restart with no connection", async () => {
	const rig = await aTablet();
	await missAnOrder(rig);
	await rig.pass(MINUTE);

	const nextRun = await rig.restart(({ network }) => network.cut());

	expect(noticesOn(nextRun)).toHaveLength(1);
});

test("an acknowledged order does not come back after signing in again", async () => {
	const rig = await aTablet();
	await missAnOrder(rig);
	await rig.workspace.missedOrders.acknowledge();
	await rig.signOut();
	await rig.tablet.session.signIn(rig.restaurant.logins.staff);
	await settle();

	await missAnOrder(rig);

	expect(noticesOn(rig)).toMatchObject([{ title: "Order #2 was missed" }]);
});

test("an Accept that comes just too late is taken back, and the notice says why", async () => {
	const rig = await aTablet();
	await rig.pass(SECOND);
	const order = await rig.placeOrder();
	rig.network.dropNudges();
	await rig.pass(LIMIT);

	await expect(rig.move(order, "accepted")).rejects.toThrow("Updated elsewhere");
	await settle();

	expect(rig.workspace.orders.getState().open).toEqual([]);
	expect(noticesOn(rig).map(({ title }) => title)).toContain("Order #1 was missed");
});

test("a missed order whose ticket printed on arrival gets a CANCELLED slip", async () => {
	const rig = await aKitchen([{ trigger: "on_new" }]);
	await changeWorkflow(rig.restaurant, { answerMinutes: 5 });

	await missAnOrder(rig);

	expect(ticketsOn(rig.kitchen)).toMatchObject([{ marks: [] }, { marks: ["CANCELLED"] }]);
});
