import { MINUTE, SECOND } from "@passbell/domain/time.js";
import { alertingTablet } from "../../dev/testing/alertingTablet.js";
import { settle } from "../../dev/testing/testTablet.js";
import { cancelElsewhere, changeWorkflow, moveElsewhere } from "../../dev/testing/webAdmin.js";

describe("an auto-accepted order", () => {
	async function autoAcceptingTablet() {
		const tablet = await alertingTablet();
		await changeWorkflow(tablet.restaurant, { autoAccept: true });
		return tablet;
	}

	test("chimes once", async () => {
		const { placeOrder, pass, speaker } = await autoAcceptingTablet();

		await placeOrder();
		await pass(MINUTE);

		expect(speaker).toMatchObject({ played: ["autoAccepted"], isRinging: false });
	});

	test("says so in its one notification", async () => {
		const { placeOrder, leaveApp, pass, notifications } = await autoAcceptingTablet();
		await leaveApp();

		await placeOrder();
		await pass(MINUTE);

		expect(notifications.sounded).toEqual(["New order #1 — accepted automatically"]);
	});

	test("does not chime again after a restart", async () => {
		const { placeOrder, restart, speaker } = await autoAcceptingTablet();
		await placeOrder();

		await restart();

		expect(speaker.played).toEqual(["autoAccepted"]);
	});

	test("chimes at the next start if it came while the app was not running", async () => {
		const { placeOrder, restart, speaker } = await autoAcceptingTablet();

		await restart(() => placeOrder());

		expect(speaker.played).toEqual(["autoAccepted"]);
	});
});

describe("a cancellation", () => {
	async function tabletWithAcceptedOrder() {
		const tablet = await alertingTablet();
		const order = await moveElsewhere(tablet.restaurant, await tablet.placeOrder(), "accepted");
		await settle();
		return { ...tablet, order };
	}

	test("from elsewhere sounds once", async () => {
		const { restaurant, order, pass, speaker } = await tabletWithAcceptedOrder();

		await cancelElsewhere(restaurant, order);
		await pass(MINUTE);

		expect(speaker.played).toEqual(["cancelled"]);
	});

	test("made on this tablet is silent", async () => {
		const { rig, order, speaker } = await tabletWithAcceptedOrder();

		await rig.workspace.orderActions.cancel(order, "Out of dough");

		expect(speaker.played).toEqual([]);
	});

	test("in the background notifies once, across a restart", async () => {
		const { restaurant, order, leaveApp, pass, restart, notifications } =
			await tabletWithAcceptedOrder();
		await leaveApp();

		await cancelElsewhere(restaurant, order);
		await pass(5 * SECOND);
		await restart();

		expect(notifications.sounded).toEqual(["Order #1 was cancelled"]);
	});
});
