import { MINUTE, SECOND } from "@passbell/domain/time.js";
import { aVenue, signedInTablet } from "../../dev/testing/testTablet.js";
import { moveElsewhere } from "../../dev/testing/webAdmin.js";

const ORDER_1 = "New order #1 — open app to accept";
const ORDER_2 = "New order #2 — open app to accept";

async function backgroundTablet() {
	const rig = await signedInTablet();
	await rig.leaveApp();
	return rig;
}

describe("with the app open", () => {
	test("a new order rings, and posts no notification", async () => {
		const { placeOrder, device } = await signedInTablet();

		await placeOrder();

		expect(device.speaker.isRinging).toBe(true);
		expect(device.notifications.titles()).toEqual([]);
	});

	test("two new orders ring until both are accepted, here and on another tablet", async () => {
		const venue = await aVenue();
		const [here, there] = [await signedInTablet(venue), await signedInTablet(venue)];
		const [first, second] = [await here.placeOrder(), await here.placeOrder()];

		await here.move(first, "accepted");
		expect(here.device.speaker.isRinging).toBe(true);

		await there.move(second, "accepted");
		expect(here.device.speaker.isRinging).toBe(false);
	});

	test("Accept silences the alarm before the server answers", async () => {
		const { placeOrder, move, network, device } = await signedInTablet();
		const order = await placeOrder();
		const reply = network.holdNextWrite();

		move(order, "accepted");
		await reply.held;

		expect(device.speaker.isRinging).toBe(false);
	});

	test("a refused accept rings again", async () => {
		const { placeOrder, move, network, device } = await signedInTablet();
		const order = await placeOrder();
		network.refuseNextWrite();

		await expect(move(order, "accepted")).rejects.toThrow();

		expect(device.speaker.isRinging).toBe(true);
	});

	test("an order that the filters hide still rings", async () => {
		const { placeOrder, workspace, device } = await signedInTablet();
		workspace.board.filterBy({ type: "delivery" });

		await placeOrder({ type: "pickup" });

		expect(device.speaker.isRinging).toBe(true);
	});

	test("an alarm that the system interrupts starts again", async () => {
		const { placeOrder, pass, device } = await signedInTablet();
		await placeOrder();

		device.speaker.isRinging = false;
		await pass(30 * SECOND);

		expect(device.speaker.isRinging).toBe(true);
	});

	test("a broken speaker does not keep an order off the board", async () => {
		const { placeOrder, workspace, device } = await signedInTablet();
		device.speaker.setRinging = () => Promise.reject(new Error("No audio session"));

		await placeOrder();

		expect(workspace.orders.getState().open).toHaveLength(1);
	});
});

describe("in the background", () => {
	test("Android rings even if it shows no notification", async () => {
		const { placeOrder, device } = await backgroundTablet();
		device.notifications.isAllowed = false;

		await placeOrder();

		expect(device.speaker.isRinging).toBe(true);
	});

	test("Android's bell stops when the order is accepted elsewhere", async () => {
		const { placeOrder, pass, restaurant, device } = await backgroundTablet();

		await moveElsewhere(restaurant, await placeOrder(), "accepted");
		await pass(SECOND);

		expect(device.speaker.isRinging).toBe(false);
	});

	test("each new order has its own notification", async () => {
		const { placeOrder, device } = await backgroundTablet();

		await placeOrder();
		await placeOrder();

		expect(device.notifications.titles()).toEqual([ORDER_1, ORDER_2]);
	});

	test("the notification sounds every 30 seconds", async () => {
		const { placeOrder, pass, device } = await backgroundTablet();

		await placeOrder();
		await pass(MINUTE);

		expect(device.notifications.sounded).toEqual([ORDER_1, ORDER_1, ORDER_1]);
	});

	test("of orders that arrive together after an outage, only the newest carries the sound", async () => {
		const { placeOrder, pass, network, device } = await backgroundTablet();
		network.cut();
		await placeOrder();
		await placeOrder();
		await pass(90 * SECOND);

		network.restore();
		await pass(5 * SECOND);

		expect(device.notifications.titles().sort()).toEqual([ORDER_1, ORDER_2]);
		expect(device.notifications.sounded).toEqual([ORDER_2]);
	});

	test("an order accepted elsewhere loses its notification for good", async () => {
		const { placeOrder, pass, restaurant, device } = await backgroundTablet();
		const order = await placeOrder();

		await moveElsewhere(restaurant, order, "accepted");
		await pass(2 * MINUTE);

		expect(device.notifications.titles()).toEqual([]);
	});

	test("leaving the app adds a notification to Android's bell", async () => {
		const { placeOrder, leaveApp, device } = await signedInTablet();
		await placeOrder();

		await leaveApp();

		expect(device.speaker.isRinging).toBe(true);
		expect(device.notifications.sounded).toEqual([ORDER_1]);
	});

	test("returning to the app leaves the ringing to the speaker", async () => {
		const { placeOrder, returnToApp, device } = await backgroundTablet();
		await placeOrder();

		await returnToApp();

		expect(device.speaker.isRinging).toBe(true);
		expect(device.notifications.titles()).toEqual([]);
	});

	test("an order goes on ringing after the app has died", async () => {
		const { placeOrder, pass, switchOff, device } = await backgroundTablet();
		await placeOrder();

		switchOff();
		await pass(MINUTE);

		expect(device.notifications.sounded).toEqual([ORDER_1, ORDER_1]);
	});

	test("a rush leaves only the newest 15 notifications", async () => {
		const { placeOrder, device } = await backgroundTablet();

		for (let placed = 0; placed < 16; placed += 1) await placeOrder();

		expect(device.notifications.titles()).toHaveLength(15);
		expect(device.notifications.titles()).not.toContain(ORDER_1);
	});

	test("a notification that fails to post is posted at the next ring", async () => {
		const { placeOrder, pass, device } = await backgroundTablet();
		jest.spyOn(device.notifications, "show").mockRejectedValueOnce(new Error("System busy"));

		await placeOrder();
		await pass(30 * SECOND);

		expect(device.notifications.titles()).toEqual([ORDER_1]);
	});
});

describe("with the sound off", () => {
	test("a ringing alarm stops", async () => {
		const { placeOrder, tablet, device } = await signedInTablet();
		await placeOrder();

		await tablet.preferences.change({ isSoundOn: false });

		expect(device.speaker.isRinging).toBe(false);
	});

	test("a notification still shows, in silence", async () => {
		const { placeOrder, tablet, device } = await backgroundTablet();
		await tablet.preferences.change({ isSoundOn: false });

		await placeOrder();

		expect(device.notifications.titles()).toEqual([ORDER_1]);
		expect(device.notifications.sounded).toEqual([]);
	});
});

describe("after a restart", () => {
	async function tabletWithCachedOrder() {
		const rig = await backgroundTablet();
		const order = await rig.placeOrder();
		await rig.pass(5 * SECOND);
		return { ...rig, order };
	}

	test("an order that is still new rings on, even offline", async () => {
		const { restart, returnToApp, device } = await tabletWithCachedOrder();

		await restart(({ network }) => network.cut());
		await returnToApp();

		expect(device.speaker.isRinging).toBe(true);
	});

	test("an order accepted meanwhile is taken down without another ring", async () => {
		const { restart, pass, restaurant, order, device } = await tabletWithCachedOrder();

		await restart(() => moveElsewhere(restaurant, order, "accepted"));
		await pass(2 * MINUTE);

		expect(device.notifications.sounded).toEqual([ORDER_1]);
		expect(device.notifications.titles()).toEqual([]);
	});
});
