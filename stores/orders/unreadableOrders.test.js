import { SECOND } from "@passbell/domain/time.js";
import { aVenueOnNewerServer, UNREADABLE } from "../../dev/testing/newerServer.js";
import { aKitchenTablet, anAcceptedOrder, setRules } from "../../dev/testing/testPrinting.js";
import { reconnect, settle, signedInTablet } from "../../dev/testing/testTablet.js";
import { moveElsewhere } from "../../dev/testing/webAdmin.js";
import { noticesOn } from "../../dev/testing/writes.js";

const numbersOf = (orders) => orders.map((order) => order.number);
const onBoard = ({ workspace }) => numbersOf(workspace.orders.getState().open);
const unreadable = ({ workspace }) => numbersOf(workspace.orders.getState().unreadable);

async function withUnreadableOrder() {
	const rig = await signedInTablet(await aVenueOnNewerServer());
	return Object.assign(rig, { order: await rig.placeOrder(UNREADABLE) });
}

/** A tablet that can't read an order for as long as it has this status. */
async function aTabletWithout(status) {
	return signedInTablet(await aVenueOnNewerServer((order) => order.status === status));
}

test("the orders after an unreadable one still show, and the tablet stays online", async () => {
	const rig = await withUnreadableOrder();

	await rig.placeOrder();

	expect([unreadable(rig), onBoard(rig)]).toEqual([["1"], ["2"]]);
	expect(rig.workspace.connectivity.getState().isOffline).toBe(false);
});

test("an unreadable order rings until staff have seen it", async () => {
	const { workspace, order, device } = await withUnreadableOrder();
	expect(device.speaker.isRinging).toBe(true);

	workspace.orders.markSeen(order.id);
	await settle();

	expect(device.speaker.isRinging).toBe(false);
});

test("in the background, its notification says to update Passbell", async () => {
	const rig = await signedInTablet(await aVenueOnNewerServer());
	await rig.leaveApp();

	await rig.placeOrder(UNREADABLE);

	expect(rig.device.notifications.titles()).toEqual(["Update Passbell to see order #1"]);
});

test("a seen one stays quiet through a reload and a restart", async () => {
	const lastRun = await withUnreadableOrder();
	lastRun.workspace.orders.markSeen(lastRun.order.id);
	await reconnect(lastRun);
	await lastRun.pass(SECOND);

	const rig = await lastRun.restart();

	expect(unreadable(rig)).toEqual(["1"]);
	expect(rig.device.speaker.isRinging).toBe(false);
});

test("an order that turns unreadable does not stay on the board as it was", async () => {
	const rig = await aTabletWithout("accepted");

	await moveElsewhere(rig.restaurant, await rig.placeOrder(), "accepted");
	await settle();

	expect([unreadable(rig), onBoard(rig)]).toEqual([["1"], []]);
});

test("an order that turns readable again is back on the board", async () => {
	const rig = await aTabletWithout("new");

	await moveElsewhere(rig.restaurant, await rig.placeOrder(), "accepted");
	await settle();

	expect([unreadable(rig), onBoard(rig)]).toEqual([[], ["1"]]);
});

test("yesterday's order that ended unreadably neither fails the load nor counts as lost", async () => {
	const rig = await aTabletWithout("cancelled");
	const { id } = await rig.placeOrder();
	rig.network.cut();
	await rig.restaurant.storefront.post(`/storefront/orders/${id}/cancel`, { reason: "Late" });
	rig.clock.set("2026-06-06T12:00+01:00");

	await reconnect(rig);

	expect([unreadable(rig), onBoard(rig)]).toEqual([["1"], []]);
	expect(rig.workspace.rewind.getState().lost).toEqual([]);
});

test("fetching one by itself fails with what to do", async () => {
	const rig = await aTabletWithout("accepted");
	const order = await rig.placeOrder();
	rig.network.dropNudges();
	await moveElsewhere(rig.restaurant, order, "accepted");

	await expect(rig.move(order, "accepted")).rejects.toThrow("Update Passbell to see order #1");
});

test("a write that makes its order unreadable still counts as done", async () => {
	const rig = await aTabletWithout("accepted");

	await rig.move(await rig.placeOrder(), "accepted");

	expect(noticesOn(rig)).toMatchObject([{ kind: "unreadable" }]);
});

test("a ticket whose order turns unreadable is left to other tablets", async () => {
	const venue = await aVenueOnNewerServer(({ tickets }) => tickets[0]?.state === "claimed");
	await setRules(venue.restaurant);
	const { restaurant, workspace } = await aKitchenTablet(venue);

	await anAcceptedOrder(restaurant);

	expect(unreadable({ workspace })).toEqual(["1"]);
	expect(workspace.printing.jobs.all()).toEqual([]);
});

test.each([null, "text", {}, { id: 7, number: [] }])(
	"%j in place of an order rings too",
	async (sent) => {
		const rig = await signedInTablet();
		const { data: feed } = await rig.restaurant.webAdmin.get("/orders");

		rig.network.answerAllWith(200, { ...feed, orders: [sent] });
		await rig.pass(3 * SECOND);

		expect(unreadable(rig)).toEqual(["?"]);
		expect(rig.device.speaker.isRinging).toBe(true);
	},
);

test("one unreadable order in the cache leaves the others to show offline", async () => {
	const lastRun = await signedInTablet();
	await lastRun.placeOrder({ type: "pickup" });
	await lastRun.placeOrder({ type: "delivery" });
	await lastRun.pass(SECOND);

	const rig = await lastRun.restart(({ device: { storage }, network, restaurant }) => {
		const key = `cache/${restaurant.id}/orders`;
		storage.items.set(key, storage.items.get(key).replace('"pickup"', '"drive_through"'));
		network.cut();
	});

	expect([unreadable(rig), onBoard(rig)]).toEqual([["1"], ["2"]]);
});
