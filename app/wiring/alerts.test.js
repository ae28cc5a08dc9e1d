import { MINUTE, SECOND } from "@passbell/domain/time.js";
import { alertingTablet } from "../../dev/testing/alertingTablet.js";
import { aVenue, settle } from "../../dev/testing/testTablet.js";
import { wait } from "../../services/wait.js";

describe("while signed in", () => {
	test("the screen stays awake and the background work runs", async () => {
		const { display, backgroundWork } = await alertingTablet();

		expect(display.isKeptAwake).toBe(true);
		expect(backgroundWork.isRunning).toBe(true);
	});

	test("a run that begins in the background starts its service only once the app is opened", async () => {
		const { leaveApp, restart, returnToApp, backgroundWork } = await alertingTablet();
		await leaveApp();

		await restart(backgroundWork.stop);
		expect(backgroundWork.isRunning).toBe(false);

		await returnToApp();
		expect(backgroundWork.isRunning).toBe(true);
	});

	test("permission is asked at sign-in, and not again at the next start", async () => {
		const { restart, notifications } = await alertingTablet();

		await restart();

		expect(notifications.timesAsked).toBe(1);
	});
});

describe("an iPad", () => {
	async function anIpad() {
		const tablet = await alertingTablet();
		tablet.backgroundWork.keepsWatching = false;
		return tablet;
	}

	test("warns for as long as the app is in the background", async () => {
		const { leaveApp, returnToApp, notifications } = await anIpad();

		await leaveApp();
		expect(notifications.titles()).toEqual(["Keep Passbell open"]);

		await returnToApp();
		expect(notifications.titles()).toEqual([]);
	});

	test("rings on under a system prompt", async () => {
		const { placeOrder, appState, speaker } = await anIpad();
		await placeOrder();

		appState.moveTo("inactive");

		expect(speaker.isRinging).toBe(true);
	});
});

test("signing out stops everything", async () => {
	const { placeOrder, signOut, pass, ...parts } = await alertingTablet();
	await placeOrder();

	await signOut();
	await pass(10 * MINUTE);

	expect(parts).toMatchObject({
		speaker: { isRinging: false },
		notifications: { sounded: [] },
		backgroundWork: { isRunning: false },
		display: { isKeptAwake: false },
	});
});

test("a sign-out while storage is still being read leaves nothing to ring", async () => {
	const { signOut, placeOrder, pass, tablet, restaurant, clock, storage, speaker } =
		await alertingTablet();
	await signOut();
	storage.getItem = async (key) => {
		if (key.endsWith("/announced")) await wait(clock, SECOND);
		return null;
	};
	await tablet.session.signIn(restaurant.logins.staff);
	await placeOrder();

	await signOut();
	await pass(SECOND);

	expect(speaker.isRinging).toBe(false);
});

test("a tablet that starts signed out clears what its last run left repeating", async () => {
	const { restart, pass, secrets, notifications } = await alertingTablet();

	await restart(() => secrets.items.clear());
	await pass(10 * MINUTE);

	expect(notifications.sounded).toEqual([]);
});

describe("when the login expires in the background", () => {
	async function expiredTablet() {
		const tablet = await alertingTablet();
		await tablet.leaveApp();
		await tablet.placeOrder();
		await tablet.rig.server.ask("removeUser", tablet.restaurant.logins.admin);
		await tablet.pass(5 * SECOND);
		return tablet;
	}

	test("the only notification says that this tablet is signed out", async () => {
		const { pass, notifications } = await expiredTablet();

		await pass(10 * MINUTE);

		expect(notifications.titles()).toEqual(["This tablet is signed out"]);
	});

	test("signing in takes that notification away", async () => {
		const { returnToApp, tablet, restaurant, notifications } = await expiredTablet();

		await returnToApp();
		await tablet.session.signIn(restaurant.logins.staff);
		await settle();

		expect(notifications.titles()).toEqual([]);
	});
});

describe("after a tenant switch", () => {
	async function switchedWhileRinging() {
		const venue = await aVenue();
		const second = await venue.server.addRestaurant();
		const login = await venue.server.addOperator([venue.restaurant, second]);
		const operator = await alertingTablet({ venue, login });
		await operator.tablet.session.chooseTenant(venue.restaurant.id);
		await operator.placeOrder();
		await operator.tablet.session.chooseTenant(second.id);
		await settle();
		return { ...operator, second };
	}

	test("the last tenant's orders no longer ring", async () => {
		const { placeOrder, speaker } = await switchedWhileRinging();

		await placeOrder();

		expect(speaker.isRinging).toBe(false);
	});

	test("the new tenant's orders ring", async () => {
		const { second, speaker } = await switchedWhileRinging();

		await second.placeOrder();
		await settle();

		expect(speaker.isRinging).toBe(true);
	});

	test("a crash still brings a warning", async () => {
		const { rig, pass, notifications } = await switchedWhileRinging();

		rig.switchOff();
		await pass(3 * MINUTE);

		expect(notifications.titles()).toEqual(["This tablet is not getting orders"]);
	});
});
