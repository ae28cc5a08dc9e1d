import { alertingTablet } from "../dev/testing/alertingTablet.js";

async function tabletWithLock() {
	const parts = await alertingTablet();
	await parts.tablet.alerts.lock.setEnabled(true);
	parts.biometrics.timesAsked = 0;
	return parts;
}

const isLocked = (tablet) => tablet.alerts.lock.getState().isLocked;

test("with the lock off, leaving the app does not lock it", async () => {
	const { leaveApp, tablet } = await alertingTablet();

	await leaveApp();

	expect(isLocked(tablet)).toBe(false);
});

test("a cold start is locked", async () => {
	const { restart, biometrics } = await tabletWithLock();
	biometrics.willMatch = false;

	const { tablet } = await restart();

	expect(isLocked(tablet)).toBe(true);
});

describe.each([
	["Face ID makes the app inactive", "inactive"],
	["the PIN screen sends the app to the background", "background"],
])("when %s", (_prompt, appStateDuringPrompt) => {
	test("a match unlocks it for good", async () => {
		const { leaveApp, returnToApp, biometrics, tablet } = await tabletWithLock();
		Object.assign(biometrics, { appStateDuringPrompt });

		await leaveApp();
		await returnToApp();

		expect(isLocked(tablet)).toBe(false);
	});

	test("a failed prompt does not come back by itself", async () => {
		const { leaveApp, returnToApp, biometrics } = await tabletWithLock();
		Object.assign(biometrics, { appStateDuringPrompt, willMatch: false });

		await leaveApp();
		await returnToApp();

		expect(biometrics.timesAsked).toBe(1);
	});
});

test("a run with no screen shows no prompt", async () => {
	const { leaveApp, restart, biometrics } = await tabletWithLock();
	await leaveApp();

	await restart();

	expect(biometrics.timesAsked).toBe(0);
});

test("a sensor that breaks leaves the app locked", async () => {
	const { leaveApp, returnToApp, biometrics, tablet } = await tabletWithLock();
	biometrics.authenticate = () => Promise.reject(new Error("Sensor unavailable"));

	await leaveApp();
	await returnToApp();

	expect(isLocked(tablet)).toBe(true);
});

test("removing the tablet's fingerprints does not lift the lock", async () => {
	const { restart, biometrics } = await tabletWithLock();
	Object.assign(biometrics, { hasEnrolment: false, willMatch: false });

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
	const { leaveApp, returnToApp, placeOrder, biometrics, speaker } = await tabletWithLock();
	biometrics.willMatch = false;
	await leaveApp();
	await returnToApp();

	await placeOrder();

	expect(speaker.isRinging).toBe(true);
});
