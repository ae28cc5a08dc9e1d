import { MINUTE, SECOND } from "@passbell/domain/time.js";
import { alertingTablet } from "../../dev/testing/alertingTablet.js";
import { aVenue } from "../../dev/testing/testTablet.js";
import { moveElsewhere } from "../../dev/testing/webAdmin.js";

const ORDER_1 = "New order #1 — open app to accept";
const ORDER_2 = "New order #2 — open app to accept";

async function backgroundTablet() {
	const tablet = await alertingTablet();
	await tablet.leaveApp();
	return tablet;
}

describe("with the app open", () => {
	test("a new order rings, and posts no notification", async () => {
		const { placeOrder, speaker, notifications } = await alertingTablet();

		await placeOrder();

		expect(speaker.isRinging).toBe(true);
		expect(notifications.titles()).toEqual([]);
	});

	test("two new orders ring until both are accepted, here and on another tablet", async () => {
		const venue = await aVenue();
		const [here, there] = [await alertingTablet({ venue }), await alertingTablet({ venue })];
		const [first, second] = [await here.placeOrder(), await here.placeOrder()];

		await here.move(first, "accepted");
		expect(here.speaker.isRinging).toBe(true);

		await there.move(second, "accepted");
		expect(here.speaker.isRinging).toBe(false);
	});

	test("Accept silences the alarm before the server answers", async () => {
		const { placeOrder, move, rig, speaker } = await alertingTablet();
		const order = await placeOrder();
		const reply = rig.network.holdNextWrite();

		move(order, "accepted");
		await reply.held;

		expect(speaker.isRinging).toBe(false);
	});

	test("a refused accept rings again", async () => {
		const { placeOrder, move, rig, speaker } = await alertingTablet();
		const order = await placeOrder();
		rig.network.refuseNextWrite();

		await expect(move(order, "accepted")).rejects.toThrow();

		expect(speaker.isRinging).toBe(true);
	});

	test("an order that the filters hide still rings", async () => {
		const { placeOrder, rig, speaker } = await alertingTablet();
		rig.workspace.board.filterBy({ type: "delivery" });

		await placeOrder({ type: "pickup" });

		expect(speaker.isRinging).toBe(true);
	});

	test("an alarm that the system interrupts starts again", async () => {
		const { placeOrder, pass, speaker } = await alertingTablet();
		await placeOrder();

		speaker.isRinging = false;
		await pass(30 * SECOND);

		expect(speaker.isRinging).toBe(true);
	});

	test("a broken speaker does not keep an order off the board", async () => {
		const { placeOrder, rig, speaker } = await alertingTablet();
		speaker.setRinging = () => Promise.reject(new Error("No audio session"));

		await placeOrder();

		expect(rig.workspace.orders.getState().open).toHaveLength(1);
	});
});

describe("in the background", () => {
	test("each new order has its own notification", async () => {
		const { placeOrder, notifications } = await backgroundTablet();

		await placeOrder();
		await placeOrder();

		expect(notifications.titles()).toEqual([ORDER_1, ORDER_2]);
	});

	test("the notification sounds every 30 seconds", async () => {
		const { placeOrder, pass, notifications } = await backgroundTablet();

		await placeOrder();
		await pass(MINUTE);

		expect(notifications.sounded).toEqual([ORDER_1, ORDER_1, ORDER_1]);
	});

	test("of orders that arrive together after an outage, only the newest carries the sound", async () => {
		const { placeOrder, pass, rig, notifications } = await backgroundTablet();
		rig.network.cut();
		await placeOrder();
		await placeOrder();
		await pass(90 * SECOND);

		rig.network.restore();
		await pass(5 * SECOND);

		expect(notifications.titles().sort()).toEqual([ORDER_1, ORDER_2]);
		expect(notifications.sounded).toEqual([ORDER_2]);
	});

	test("an order accepted elsewhere loses its notification for good", async () => {
		const { placeOrder, pass, restaurant, notifications } = await backgroundTablet();
		const order = await placeOrder();

		await moveElsewhere(restaurant, order, "accepted");
		await pass(2 * MINUTE);

		expect(notifications.titles()).toEqual([]);
	});

	test("leaving the app hands the ringing to a notification", async () => {
		const { placeOrder, leaveApp, speaker, notifications } = await alertingTablet();
		await placeOrder();

		await leaveApp();

		expect(speaker.isRinging).toBe(false);
		expect(notifications.sounded).toEqual([ORDER_1]);
	});

	test("returning to the app hands the ringing back to the speaker", async () => {
		const { placeOrder, returnToApp, speaker, notifications } = await backgroundTablet();
		await placeOrder();

		await returnToApp();

		expect(speaker.isRinging).toBe(true);
		expect(notifications.titles()).toEqual([]);
	});

	test("an order goes on ringing after the app has died", async () => {
		const { placeOrder, pass, rig, notifications } = await backgroundTablet();
		await placeOrder();

		rig.switchOff();
		await pass(MINUTE);

		expect(notifications.sounded).toEqual([ORDER_1, ORDER_1]);
	});

	test("a rush leaves only the newest 15 notifications", async () => {
		const { placeOrder, notifications } = await backgroundTablet();

		for (let placed = 0; placed < 16; placed += 1) await placeOrder();

		expect(notifications.titles()).toHaveLength(15);
		expect(notifications.titles()).not.toContain(ORDER_1);
	});

	test("a notification that fails to post is posted at the next ring", async () => {
		const { placeOrder, pass, notifications } = await backgroundTablet();
		jest.spyOn(notifications, "show").mockRejectedValueOnce(new Error("System busy"));

		await placeOrder();
		await pass(30 * SECOND);

		expect(notifications.titles()).toEqual([ORDER_1]);
	});
});

describe("with the sound off", () => {
	test("a ringing alarm stops", async () => {
		const { placeOrder, tablet, speaker } = await alertingTablet();
		await placeOrder();

		await tablet.preferences.change({ isSoundOn: false });

		expect(speaker.isRinging).toBe(false);
	});

	test("a notification still shows, in silence", async () => {
		const { placeOrder, tablet, notifications } = await backgroundTablet();
		await tablet.preferences.change({ isSoundOn: false });

		await placeOrder();

		expect(notifications.titles()).toEqual([ORDER_1]);
		expect(notifications.sounded).toEqual([]);
	});
});

describe("after a restart", () => {
	async function tabletWithCachedOrder() {
		const tablet = await backgroundTablet();
		const order = await tablet.placeOrder();
		await tablet.pass(5 * SECOND);
		return { ...tablet, order };
	}

	test("an order that is still new rings on, even offline", async () => {
		const { restart, returnToApp, speaker } = await tabletWithCachedOrder();

		await restart(({ network }) => network.cut());
		await returnToApp();

		expect(speaker.isRinging).toBe(true);
	});

	test("an order accepted meanwhile is taken down without another ring", async () => {
		const { restart, pass, restaurant, order, notifications } = await tabletWithCachedOrder();

		await restart(() => moveElsewhere(restaurant, order, "accepted"));
		await pass(2 * MINUTE);

		expect(notifications.sounded).toEqual([ORDER_1]);
		expect(notifications.titles()).toEqual([]);
	});
});
