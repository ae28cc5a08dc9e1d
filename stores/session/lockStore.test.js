import { signedInTablet } from "../../dev/testing/testTablet.js";

async function tabletWithLock() {
	const rig = await signedInTablet();
	await rig.tablet.alerts.lock.setEnabled(true);
	rig.device.biometrics.timesAsked = 0;
	return rig;
}

const isLocked = (tablet) => tablet.alerts.lock.getState().isLocked;

test("with the lock off, leaving the app does not lock it", async () => {
	const { leaveApp, tablet } = await signedInTablet();

	await leaveApp();

	expect(isLocked(tablet)).toBe(false);
});

test("a cold start is locked", async () => {
	const { restart, device } = await tabletWithLock();
	device.biometrics.willMatch = false;

	const { tablet } = await restart();

	expect(isLocked(tablet)).toBe(true);
});

describe.each([
	["Face ID makes the app inactive", "inactive"],
	["the PIN screen sends the app to the background", "background"],
])("when %s", (_prompt, appStateDuringPrompt) => {
	test("a match unlocks it for good", async () => {
		const { leaveApp, returnToApp, device, tablet } = await tabletWithLock();
		Object.assign(device.biometrics, { appStateDuringPrompt });

		await leaveApp();
		await returnToApp();

		expect(isLocked(tablet)).toBe(false);
	});

	test("a failed prompt does not come back by itself", async () => {
		const { leaveApp, returnToApp, device } = await tabletWithLock();
		Object.assign(device.biometrics, { appStateDuringPrompt, willMatch: false });

		await leaveApp();
		await returnToApp();

		expect(device.biometrics.timesAsked).toBe(1);
	});
});

test("a run with no screen shows no prompt", async () => {
	const { leaveApp, restart, device } = await tabletWithLock();
	await leaveApp();

	await restart();

	expect(device.biometrics.timesAsked).toBe(0);
});

test("a sensor that breaks leaves the app locked", async () => {
	const { leaveApp, returnToApp, device, tablet } = await tabletWithLock();
	device.biometrics.authenticate = () => Promise.reject(new Error("Sensor unavailable"));

	await leaveApp();
	await returnToApp();

	expect(isLocked(tablet)).toBe(true);
});

test("removing the tablet's fingerprints does not lift the lock", async () => {
	const { restart, device } = await tabletWithLock();
	Object.assign(device.biometrics, { hasEnrolment: false, willMatch: false });

	const { tablet } = await restart();

	expect(isLocked(tablet)).toBe(true);
});

test("a signed-out tablet does not lock", async () => {
	const { signOut, leaveApp, tablet } = await tabletWithLock();
	await signOut();

	await leaveApp();

	expect(isLocked(tablet)).toBe(false);
});

test("a new order rings behind the lock", async () => {
	const { leaveApp, returnToApp, placeOrder, device } = await tabletWithLock();
	device.biometrics.willMatch = false;
	await leaveApp();
	await returnToApp();

	await placeOrder();

	expect(device.speaker.isRinging).toBe(true);
});
