import { MINUTE, SECOND } from "@passbell/domain/time.js";
import { settle, signedInTablet } from "../../dev/testing/testTablet.js";

const WARNING = "This tablet is signed out";

async function endLogin({ server, restaurant, pass }) {
	await server.ask("removeUser", restaurant.logins.admin);
	await pass(5 * SECOND);
}

describe("a tablet that the server signs out with the app open", () => {
	async function signedOutTablet() {
		const rig = await signedInTablet();
		await endLogin(rig);
		return rig;
	}

	test("keeps its screen on", async () => {
		const { device } = await signedOutTablet();

		expect(device.display.isKeptAwake).toBe(true);
	});

	test("warns every 30 seconds", async () => {
		const { pass, device } = await signedOutTablet();

		await pass(MINUTE);

		expect(device.speaker.played).toEqual(["warning", "warning", "warning"]);
	});

	test("warns again after a restart", async () => {
		const { restart, device } = await signedOutTablet();

		await restart();

		expect(device.speaker.played).toEqual(["warning", "warning"]);
	});

	test("falls silent and may sleep once someone has seen it", async () => {
		const { tablet, pass, device } = await signedOutTablet();

		tablet.alerts.signedOut.acknowledge();
		await pass(MINUTE);

		expect(device.speaker.played).toEqual(["warning"]);
		expect(device.display.isKeptAwake).toBe(false);
	});

	test("falls silent once someone signs in", async () => {
		const { tablet, restaurant, pass, device } = await signedOutTablet();

		await tablet.session.signIn(restaurant.logins.staff);
		await pass(MINUTE);

		expect(device.speaker.played).toEqual(["warning"]);
	});
});

describe("a tablet that the server signs out in the background", () => {
	async function signedOutTablet() {
		const rig = await signedInTablet();
		await rig.leaveApp();
		await rig.placeOrder();
		await endLogin(rig);
		return rig;
	}

	test("says so in its only notification", async () => {
		const { pass, device } = await signedOutTablet();

		await pass(10 * MINUTE);

		expect(device.notifications.titles()).toEqual([WARNING]);
	});

	test("goes on warning after the system has stopped the app", async () => {
		const { switchOff, pass, device } = await signedOutTablet();
		device.notifications.sounded = [];

		switchOff();
		await pass(2 * MINUTE);

		expect(device.notifications.sounded).toEqual([WARNING, WARNING]);
	});

	test("loses that notification at the next sign-in", async () => {
		const { returnToApp, tablet, restaurant, device } = await signedOutTablet();

		await returnToApp();
		await tablet.session.signIn(restaurant.logins.staff);
		await settle();

		expect(device.notifications.titles()).toEqual([]);
	});
});
