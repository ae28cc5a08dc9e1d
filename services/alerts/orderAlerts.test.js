import { MINUTE, SECOND } from "@passbell/domain/time.js";
import { settle, signedInTablet } from "../../dev/testing/testTablet.js";
import { cancelElsewhere, changeWorkflow, moveElsewhere } from "../../dev/testing/webAdmin.js";

describe("an auto-accepted order", () => {
	async function autoAcceptingTablet() {
		const rig = await signedInTablet();
		await changeWorkflow(rig.restaurant, { autoAccept: true });
		return rig;
	}

	test("chimes once", async () => {
		const { placeOrder, pass, device } = await autoAcceptingTablet();

		await placeOrder();
		await pass(MINUTE);

		expect(device.speaker).toMatchObject({ played: ["chime"], isRinging: false });
	});

	test("says so in its one notification", async () => {
		const { placeOrder, leaveApp, pass, device } = await autoAcceptingTablet();
		await leaveApp();

		await placeOrder();
		await pass(MINUTE);

		expect(device.notifications.sounded).toEqual(["New order #1 — accepted automatically"]);
	});

	test("does not chime again after a restart", async () => {
		const { placeOrder, restart, device } = await autoAcceptingTablet();
		await placeOrder();

		await restart();

		expect(device.speaker.played).toEqual(["chime"]);
	});

	test("chimes at the next start if it came while the app was not running", async () => {
		const { placeOrder, restart, device } = await autoAcceptingTablet();

		await restart(() => placeOrder());

		expect(device.speaker.played).toEqual(["chime"]);
	});
});

describe("a cancellation", () => {
	async function tabletWithAcceptedOrder() {
		const rig = await signedInTablet();
		const order = await moveElsewhere(rig.restaurant, await rig.placeOrder(), "accepted");
		await settle();
		return { ...rig, order };
	}

	test("from elsewhere sounds at once, and then every 30 seconds", async () => {
		const { restaurant, order, pass, device } = await tabletWithAcceptedOrder();

		await cancelElsewhere(restaurant, order);
		await pass(MINUTE);

		expect(device.speaker.played).toEqual(["cancelled", "cancelled", "cancelled"]);
	});

	test("falls silent once it is acknowledged", async () => {
		const { restaurant, order, workspace, pass, device } = await tabletWithAcceptedOrder();
		await cancelElsewhere(restaurant, order);
		await settle();

		workspace.cancellations.acknowledge(order.id);
		await pass(MINUTE);

		expect(device.speaker.played).toEqual(["cancelled"]);
	});

	test("sounds on after a later one is acknowledged, but not at the tap", async () => {
		const { restaurant, order, placeOrder, workspace, pass, device } =
			await tabletWithAcceptedOrder();
		const later = await moveElsewhere(restaurant, await placeOrder(), "accepted");
		await cancelElsewhere(restaurant, order);
		await cancelElsewhere(restaurant, later);
		await settle();

		workspace.cancellations.acknowledge(later.id);
		expect(device.speaker.played).toHaveLength(2);

		await pass(30 * SECOND);
		expect(device.speaker.played).toHaveLength(3);
	});

	test("is heard at once in a rush of new orders", async () => {
		const { restaurant, order, placeOrder, device } = await tabletWithAcceptedOrder();
		for (let placed = 0; placed < 16; placed += 1) await placeOrder();

		await cancelElsewhere(restaurant, order);
		await settle();

		expect(device.speaker.played).toEqual(["cancelled"]);
	});

	test("made on this tablet is silent", async () => {
		const { workspace, order, device } = await tabletWithAcceptedOrder();

		await workspace.orderActions.cancel(order, "Out of dough");

		expect(device.speaker.played).toEqual([]);
	});

	describe("in the background", () => {
		const TITLE = "Order #1 was cancelled";

		async function cancelledInBackground() {
			const rig = await tabletWithAcceptedOrder();
			await rig.leaveApp();
			await cancelElsewhere(rig.restaurant, rig.order, "Maya is ill");
			await rig.pass(5 * SECOND);
			return rig;
		}

		test("sounds again through both a notification and Android's speaker", async () => {
			const { pass, device } = await cancelledInBackground();

			await pass(30 * SECOND);

			expect(device.notifications.sounded).toEqual([TITLE, TITLE]);
			expect(device.speaker.played).toEqual(["cancelled", "cancelled"]);
		});

		test("sounds again after the app has died", async () => {
			const { switchOff, pass, device } = await cancelledInBackground();

			switchOff();
			await pass(MINUTE);

			expect(device.notifications.sounded).toEqual([TITLE, TITLE]);
		});

		test("keeps its pace across a restart", async () => {
			const { restart, pass, device } = await cancelledInBackground();

			await restart();
			expect(device.notifications.sounded).toEqual([TITLE]);

			await pass(30 * SECOND);
			expect(device.notifications.sounded).toEqual([TITLE, TITLE]);
		});

		test("keeps its reason off the lock screen", async () => {
			const { device } = await cancelledInBackground();

			expect(device.notifications.tray.getState().shown).toMatchObject([
				{ title: TITLE, body: expect.not.stringContaining("Maya") },
			]);
		});
	});
});
