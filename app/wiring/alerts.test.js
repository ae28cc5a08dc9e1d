import { MINUTE, SECOND } from "@passbell/domain/time.js";
import { operatorsTablet, takeOrdersFor } from "../../dev/testing/operators.js";
import { aVenue, settle, signedInTablet } from "../../dev/testing/testTablet.js";
import { wait } from "../../services/wait.js";

describe("while signed in", () => {
	test("the screen stays awake and the background work runs", async () => {
		const { device } = await signedInTablet();

		expect(device.display.isKeptAwake).toBe(true);
		expect(device.backgroundWork.isRunning).toBe(true);
	});

	test("a run that begins in the background starts its service only once the app is opened", async () => {
		const { leaveApp, restart, returnToApp, device } = await signedInTablet();
		await leaveApp();

		await restart(device.backgroundWork.stop);
		expect(device.backgroundWork.isRunning).toBe(false);

		await returnToApp();
		expect(device.backgroundWork.isRunning).toBe(true);
	});

	test("a service that Android stopped is started when the app is next opened", async () => {
		const { leaveApp, returnToApp, device } = await signedInTablet();
		await leaveApp();
		device.backgroundWork.isRunning = false;

		await returnToApp();

		expect(device.backgroundWork.isRunning).toBe(true);
	});

	test("a service that Android refused is asked for again a minute later", async () => {
		const { restart, pass, device } = await signedInTablet();
		jest.spyOn(device.backgroundWork, "start").mockRejectedValueOnce(new Error("Not allowed"));

		await restart(device.backgroundWork.stop);
		expect(device.backgroundWork.isRunning).toBe(false);

		await pass(MINUTE);
		expect(device.backgroundWork.isRunning).toBe(true);
	});

	test("permission is asked at sign-in, and not again at the next start", async () => {
		const { restart, device } = await signedInTablet();

		await restart();

		expect(device.notifications.timesAsked).toBe(1);
	});
});

describe("an iPad", () => {
	async function anIpad() {
		const rig = await signedInTablet();
		rig.device.backgroundWork.keepsWatching = false;
		return rig;
	}

	test("warns for as long as the app is in the background", async () => {
		const { leaveApp, returnToApp, device } = await anIpad();

		await leaveApp();
		expect(device.notifications.titles()).toEqual(["Keep Passbell open"]);

		await returnToApp();
		expect(device.notifications.titles()).toEqual([]);
	});

	test("leaves the ringing to a notification in the background", async () => {
		const { placeOrder, leaveApp, device } = await anIpad();
		await placeOrder();

		await leaveApp();

		expect(device.speaker.isRinging).toBe(false);
		expect(device.notifications.sounded).toContain("New order #1 — open app to accept");
	});

	test("rings on under a system prompt", async () => {
		const { placeOrder, device } = await anIpad();
		await placeOrder();

		device.appState.moveTo("inactive");

		expect(device.speaker.isRinging).toBe(true);
	});
});

test("signing out stops everything", async () => {
	const { placeOrder, signOut, pass, device } = await signedInTablet();
	await placeOrder();

	await signOut();
	await pass(10 * MINUTE);

	expect(device).toMatchObject({
		speaker: { isRinging: false },
		notifications: { sounded: [] },
		backgroundWork: { isRunning: false },
		display: { isKeptAwake: false },
	});
});

test("a sign-out while storage is still being read leaves nothing to ring", async () => {
	const { signOut, placeOrder, pass, tablet, restaurant, clock, device } = await signedInTablet();
	await signOut();
	device.storage.getItem = async (key) => {
		if (key.endsWith("/announced")) await wait(clock, SECOND);
		return null;
	};
	await tablet.session.signIn(restaurant.logins.staff);
	await placeOrder();

	await signOut();
	await pass(SECOND);

	expect(device.speaker.isRinging).toBe(false);
});

test("a tablet that starts signed out clears what its last run left repeating", async () => {
	const { restart, pass, device } = await signedInTablet();

	await restart(() => device.secrets.items.clear());
	await pass(10 * MINUTE);

	expect(device.notifications.sounded).toEqual([]);
});

describe("after a tenant switch", () => {
	async function switchedWhileRinging() {
		const venue = await aVenue();
		const second = await venue.server.addRestaurant();
		const operator = await operatorsTablet(venue, second);
		await takeOrdersFor(operator, venue.restaurant);
		await operator.placeOrder();
		await takeOrdersFor(operator, second);
		return { ...operator, second };
	}

	test("the last tenant's orders no longer ring", async () => {
		const { placeOrder, device } = await switchedWhileRinging();

		await placeOrder();

		expect(device.speaker.isRinging).toBe(false);
	});

	test("the new tenant's orders ring", async () => {
		const { second, device } = await switchedWhileRinging();

		await second.placeOrder();
		await settle();

		expect(device.speaker.isRinging).toBe(true);
	});

	test("a crash still brings a warning", async () => {
		const { switchOff, pass, device } = await switchedWhileRinging();

		switchOff();
		await pass(3 * MINUTE);

		expect(device.notifications.titles()).toEqual(["This tablet is not getting orders"]);
	});
});
