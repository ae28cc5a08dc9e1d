import { screen, waitFor } from "@testing-library/react-native";
import {
	fill,
	killApp,
	openApp,
	openSettings,
	openTab,
	showApp,
	tap,
} from "../../dev/testing/testApp.jsx";
import { settle } from "../../dev/testing/testTablet.js";

const SWITCH = "Unlock with fingerprint or face";

async function openAppWithLock(options) {
	const rig = await openApp(options);
	await rig.tablet.session.setBiometricEnabled(true);
	rig.device.biometrics.willMatch = false;
	return rig;
}

async function leaveAndFailThePrompt({ appState }) {
	appState.moveTo("background");
	appState.moveTo("active");
	await screen.findByText("Not unlocked. Try again, or sign in with your password.");
}

async function unlock({ biometrics }) {
	biometrics.willMatch = true;
	await tap("Unlock");
}

describe("the switch", () => {
	test("turns the lock on after a passed prompt", async () => {
		const { device } = await openApp();
		await openSettings("Biometric unlock");

		await tap(SWITCH, "switch");
		await screen.findByRole("switch", { name: SWITCH, checked: true });
		device.appState.moveTo("background");

		expect(await screen.findByRole("heading", { name: "Locked" })).toBeVisible();
	});

	test("stays off after a failed prompt", async () => {
		const { device } = await openApp();
		await openSettings("Biometric unlock");
		device.biometrics.willMatch = false;

		await tap(SWITCH, "switch");
		await screen.findByText("Biometric unlock is still off");

		expect(screen.getByRole("switch", { name: SWITCH })).not.toBeChecked();
	});

	test("is not offered on a tablet without biometrics", async () => {
		const rig = await openApp();
		rig.device.biometrics.hasEnrolment = false;
		showApp(killApp(rig));

		await openSettings("Account");

		expect(screen.queryByRole("tab", { name: "Biometric unlock" })).not.toBeOnTheScreen();
	});
});

test("nothing shows behind the lock", async () => {
	const { device } = await openAppWithLock({ orders: [{}] });
	const card = screen.getByText("#1");

	await leaveAndFailThePrompt(device);

	expect(card).not.toBeVisible();
});

test("the app switcher sees nothing, and coming straight back needs no prompt", async () => {
	const { device } = await openAppWithLock({ orders: [{}] });
	const card = screen.getByText("#1");

	device.appState.moveTo("inactive");
	await waitFor(() => expect(card).not.toBeVisible());

	device.appState.moveTo("active");
	await waitFor(() => expect(card).toBeVisible());
});

test("a half-typed form outlasts the lock, even if Back is pressed on it", async () => {
	const { device } = await openAppWithLock({ orders: [{}] });
	await tap(/#1/);
	await tap("Reject");
	await fill("Reason", "The oven is");

	await leaveAndFailThePrompt(device);
	device.backButton.press();
	await unlock(device);

	expect(await screen.findByLabelText("Reason")).toHaveDisplayValue("The oven is");
});

test("Sign in again leads to Sign in", async () => {
	const { device } = await openAppWithLock();
	await leaveAndFailThePrompt(device);

	await tap("Sign in again");

	expect(await screen.findByRole("heading", { name: "Sign in" })).toBeVisible();
});

test("the order of the tapped notification is highlighted after unlock, whatever the filters", async () => {
	const { device, restaurant, workspace } = await openAppWithLock();
	workspace.board.filterBy({ type: "delivery" });
	await openTab("Settings");
	device.appState.moveTo("background");
	await restaurant.placeOrder({ type: "pickup" });
	await restaurant.placeOrder({ type: "pickup" });
	await settle();

	device.notifications.tap("New order #1 — open app to accept");
	await screen.findByText(/Not unlocked/);
	await unlock(device);

	expect(await screen.findByRole("button", { name: /#1/, selected: true })).toBeVisible();
	expect(screen.getByRole("button", { name: /#2/ })).not.toBeSelected();
});
