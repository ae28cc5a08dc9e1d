import { appState, notificationSystem } from "../../dev/testing/native/index.js";
import { SECOND } from "@passbell/domain/time.js";
import { screen, waitFor } from "@testing-library/react-native";
import { defineTask } from "expo-task-manager";
import { lane, openApp, showApp } from "../../dev/testing/testApp.jsx";
import { setUpTestServer } from "../../dev/testing/testServer.js";
import { aVenue, signedInTablet } from "../../dev/testing/testTablet.js";
import { device } from "../../device/index.js";

const server = setUpTestServer();

/** A tablet with the real device parts, on which the app was signed in and then killed. */
async function closedApp() {
	const venue = await aVenue({ server });
	const rig = await signedInTablet(venue, { parts: { ...device, clock: venue.clock } });
	const closed = rig.reboot();
	appState.moveTo("background");
	return closed;
}

/** Loads the production entry with no screen, and runs its task until a notification shows. */
async function runBackgroundTask(rig) {
	// The tablet's timers and network stack are native too.
	const { clock, httpAdapter, openSocket } = rig.device;
	Object.assign(device, { clock, httpAdapter, openSocket });
	jest.requireActual("../../index.js");
	const [, task] = defineTask.mock.lastCall;

	const running = task();
	await waitFor(() => expect(notificationSystem.shown.size).toBeGreaterThan(0));
	await rig.clock.advance(20 * SECOND);
	await running;
	return [...notificationSystem.shown.values()];
}

function openFromCold(rig, notification) {
	const nextRun = rig.reboot();
	notificationSystem.launchAppFrom(notification);
	appState.moveTo("active");
	showApp(nextRun);
}

test("a storefront order appears in New, rings, and makes the glance count 1", async () => {
	const rig = await openApp({ venue: await aVenue({ server }) });
	expect(screen.getByText("No orders yet today")).toBeVisible();

	await rig.restaurant.placeOrder();

	expect(await screen.findByLabelText("New: 1")).toBeVisible();
	expect(lane("New").getByText("#1")).toBeVisible();
	expect(rig.device.speaker.isRinging).toBe(true);
});

test("the closed app notifies of a new order, and a tap opens the board on it", async () => {
	const rig = await closedApp();
	await rig.restaurant.placeOrder();

	const shown = await runBackgroundTask(rig);
	expect(shown).toMatchObject([{ content: { title: "New order #1 — open app to accept" } }]);

	openFromCold(rig, shown[0]);
	expect(await screen.findByRole("button", { name: /#1/, selected: true })).toBeVisible();
});
