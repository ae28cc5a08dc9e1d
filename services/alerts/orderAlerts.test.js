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

		expect(device.speaker).toMatchObject({ played: ["autoAccepted"], isRinging: false });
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

		expect(device.speaker.played).toEqual(["autoAccepted"]);
	});

	test("chimes at the next start if it came while the app was not running", async () => {
		const { placeOrder, restart, device } = await autoAcceptingTablet();

		await restart(() => placeOrder());

		expect(device.speaker.played).toEqual(["autoAccepted"]);
	});
});

describe("a cancellation", () => {
	async function tabletWithAcceptedOrder() {
		const rig = await signedInTablet();
		const order = await moveElsewhere(rig.restaurant, await rig.placeOrder(), "accepted");
		await settle();
		return { ...rig, order };
	}

	test("from elsewhere sounds once", async () => {
		const { restaurant, order, pass, device } = await tabletWithAcceptedOrder();

		await cancelElsewhere(restaurant, order);
		await pass(MINUTE);

		expect(device.speaker.played).toEqual(["cancelled"]);
	});

	test("made on this tablet is silent", async () => {
		const { workspace, order, device } = await tabletWithAcceptedOrder();

		await workspace.orderActions.cancel(order, "Out of dough");

		expect(device.speaker.played).toEqual([]);
	});

	test("in the background notifies once, across a restart", async () => {
		const { restaurant, order, leaveApp, pass, restart, device } = await tabletWithAcceptedOrder();
		await leaveApp();

		await cancelElsewhere(restaurant, order);
		await pass(5 * SECOND);
		await restart();

		expect(device.notifications.sounded).toEqual(["Order #1 was cancelled"]);
	});
});
