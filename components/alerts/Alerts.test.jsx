import { SECOND } from "@passbell/domain/time.js";
import { screen, waitFor, within } from "@testing-library/react-native";
import { openApp, openSettings, openTab, tap } from "../../dev/testing/testApp.jsx";

const ALERTS_OFF = "Alerts off — enable in system settings";
const SOUND_OFF = "Sound is off — new orders arrive in silence";

const check = (title) => within(screen.getByLabelText(`${title} check`));

async function openAlerts(options) {
	const rig = await openApp(options);
	await openSettings("Alerts");
	return rig;
}

function changeInSystemSettings({ appState }, part, change) {
	appState.moveTo("background");
	Object.assign(part, change);
	appState.moveTo("active");
}

test("on another tab a new order rings and is counted on Orders", async () => {
	const { device, restaurant } = await openApp();
	await openTab("Settings");

	await restaurant.placeOrder();

	expect(await screen.findByRole("tab", { name: "Orders, 1" })).toBeVisible();
	expect(device.speaker.isRinging).toBe(true);
});

describe("with notifications refused", () => {
	async function openWithAlertsOff() {
		const { device } = await openApp();
		changeInSystemSettings(device, device.notifications, { isAllowed: false });
		await screen.findByText(ALERTS_OFF);
		return device;
	}

	test("the board's banner opens the system settings", async () => {
		const { appState } = await openWithAlertsOff();

		await tap("Open system settings");

		expect(appState.currentState).toBe("background");
	});

	test("the banner clears on return from allowing them", async () => {
		const device = await openWithAlertsOff();

		changeInSystemSettings(device, device.notifications, { isAllowed: true });

		await waitFor(() => expect(screen.queryByText(ALERTS_OFF)).not.toBeOnTheScreen());
	});

	test("the tablet is not ready for service", async () => {
		await openWithAlertsOff();

		await openSettings("Alerts");

		expect(check("Notifications").getByText("Needs attention")).toBeVisible();
	});
});

test("the test alert rings in the app and then by notification", async () => {
	const { device, clock } = await openAlerts({ role: "staff" });

	await tap("Test alert");
	await clock.advance(3 * SECOND);

	expect(device.speaker.played).toEqual(["newOrder"]);
	expect(device.notifications.sounded).toEqual(["Test alert"]);
});

test("an admin can turn the sound off", async () => {
	const { device } = await openAlerts({ orders: [{}] });

	await tap("Sound", "switch");

	expect(device.speaker.isRinging).toBe(false);
});

test("staff see that the sound is off, but have no switch", async () => {
	const { tablet } = await openAlerts({ role: "staff" });

	await tablet.preferences.change({ isSoundOn: false });

	expect(await screen.findByText(SOUND_OFF)).toBeVisible();
	expect(screen.queryByRole("switch")).not.toBeOnTheScreen();
});

test("one tap on the board turns the sound back on", async () => {
	const { tablet, device } = await openApp({ role: "staff", orders: [{}] });
	await tablet.preferences.change({ isSoundOn: false });
	await screen.findByText(SOUND_OFF);

	await tap("Turn sound on");

	expect(device.speaker.isRinging).toBe(true);
	expect(screen.queryByText(SOUND_OFF)).not.toBeOnTheScreen();
});

test("Do Not Disturb shows without leaving the app", async () => {
	const { device, clock } = await openAlerts();

	device.doNotDisturb.isSet = true;
	await clock.advance(2 * SECOND);

	expect(await check("Do Not Disturb").findByText("Needs attention")).toBeVisible();
});

test("Ready for service counts what needs attention", async () => {
	const { device, clock } = await openAlerts();

	device.doNotDisturb.isSet = true;
	await clock.advance(2 * SECOND);

	expect(await screen.findByText("1 needs attention")).toBeVisible();
});

test("Got it silences a signed-out tablet, which still says why it needs a sign-in", async () => {
	const { server, restaurant, clock, device } = await openApp();
	await server.ask("removeUser", restaurant.logins.admin);
	await clock.advance(5 * SECOND);

	await tap("Got it");
	await clock.advance(60 * SECOND);

	expect(device.speaker.played).toEqual(["warning"]);
	expect(screen.getByText(/This tablet was signed out/)).toBeVisible();
});

test("battery optimisation is fixed with one tap", async () => {
	const { device } = await openAlerts();
	changeInSystemSettings(device, device.battery, { isExempt: false });

	await tap("Keep Passbell running");

	expect(await check("Battery optimisation").findByText("Ready")).toBeVisible();
});

test("an iPad is told to stay open, in place of the battery check", async () => {
	const { device } = await openApp();
	device.backgroundWork.keepsWatching = false;

	await openSettings("Alerts");

	expect(screen.getByText(/Keep Passbell open during service/)).toBeVisible();
	expect(screen.queryByText("Battery optimisation")).not.toBeOnTheScreen();
});

test("a lost connection can be tried again at once", async () => {
	const { network, clock } = await openAlerts();
	network.cut();
	await clock.advance(3 * SECOND);
	network.restore();

	await tap("Try again");

	expect(await check("Connection").findByText("Ready")).toBeVisible();
});
