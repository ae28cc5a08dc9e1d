import { HOUR, MINUTE, SECOND } from "@passbell/domain/time.js";
import { screen } from "@testing-library/react-native";
import { openApp, openTab, pick, tap } from "../../dev/testing/testApp.jsx";

async function openPausedApp() {
	const rig = await openApp();
	await rig.restaurant.webAdmin.post("/pause", { minutes: 15 });
	await screen.findByText(/Ordering paused/);
	return rig;
}

async function openBusyApp() {
	const rig = await openApp();
	await rig.restaurant.webAdmin.post("/busy", { extraMinutes: 20, minutes: 60 });
	await screen.findByText("Busy to 20:00");
	return rig;
}

/** Jumps ahead, and lets the timers on screen tick once. */
async function skip(clock, milliseconds) {
	clock.set(clock.now() + milliseconds - SECOND);
	await clock.advance(SECOND);
}

test("the banner counts down on every screen", async () => {
	const { clock } = await openPausedApp();

	await openTab("Reservations");
	await skip(clock, 2 * MINUTE + 19 * SECOND);

	expect(await screen.findByText("Ordering paused · resumes in 12:41")).toBeVisible();
});

test("a pause can be extended from its banner", async () => {
	await openPausedApp();

	await tap("Extend 15 min");

	expect(await screen.findByText("Ordering paused · resumes in 30:00")).toBeVisible();
});

test("a double tap on Extend counts once", async () => {
	await openPausedApp();

	await tap("Extend 15 min");
	await tap("Extend 15 min");

	expect(await screen.findByText(/resumes in 30:00/)).toBeVisible();
});

test("a pause until resumed has no countdown", async () => {
	await openApp();

	await tap("Pause");
	await pick("Pause for", "Until resumed");
	await tap("Pause ordering");

	expect(await screen.findByText("Ordering paused until resumed")).toBeVisible();
});

test("a pause that did not reach the server is not shown as one", async () => {
	const { network } = await openApp();
	network.dropNextWrite();

	await tap("Pause");
	await tap("Pause ordering");

	expect(await screen.findByText(/^Not done: Pause ordering/)).toBeOnTheScreen();
	expect(screen.queryByText(/Ordering paused/, { includeHiddenElements: true })).toBeNull();
});

test("a pause whose reply is lost still shows", async () => {
	const { network } = await openApp();
	network.loseNextWriteReply();

	await tap("Pause");
	await tap("Pause ordering");

	expect(await screen.findByText(/Ordering paused/)).toBeVisible();
});

test("a poll sent before the pause and answered after it does not lift the banner", async () => {
	const { network, clock } = await openApp();
	network.dropNudges();
	const oldPoll = network.holdNextPoll();
	await clock.advance(3 * SECOND);
	await tap("Pause");
	await tap("Pause ordering");
	await screen.findByText(/Ordering paused/);

	oldPoll.release();
	await clock.advance(SECOND);

	expect(await screen.findByText(/resumes in 14:59/)).toBeVisible();
});

test("the banner goes when the time is up, even offline", async () => {
	const { network, clock } = await openPausedApp();
	network.cut();

	await skip(clock, 15 * MINUTE);

	expect(await screen.findByRole("button", { name: "Pause" })).toBeVisible();
	expect(screen.queryByText(/Ordering paused/)).toBeNull();
});

test("Resume and Busy are disabled offline", async () => {
	const { network, clock } = await openPausedApp();

	network.cut();
	await clock.advance(3 * SECOND);
	await screen.findByText(/^Offline/);

	expect(screen.getByRole("button", { name: "Resume" })).toBeDisabled();
	expect(screen.getByRole("button", { name: "Busy" })).toBeDisabled();
});

test("the header's toggle resumes in one tap", async () => {
	const { clock } = await openPausedApp();
	await clock.advance(SECOND);

	await tap("Paused");

	expect(await screen.findByRole("button", { name: "Pause" })).toBeVisible();
});

test("a tap meant for Pause does not lift the pause that another tablet has just set", async () => {
	const { clock } = await openPausedApp();

	await tap("Paused");
	await clock.advance(SECOND);

	expect(await screen.findByText(/resumes in 14:59/)).toBeVisible();
});

test("after Resume the banner keeps its place, so that nothing slides under the finger", async () => {
	await openPausedApp();

	await tap("Resume");

	expect(await screen.findByText("Ordering resumed")).toBeVisible();
});

test("busy mode ends by itself", async () => {
	const { clock } = await openBusyApp();

	await skip(clock, HOUR);

	expect(await screen.findByRole("button", { name: "Busy" })).toBeVisible();
	expect(screen.queryByText(/Busy to/)).toBeNull();
});

test("changing the extra minutes keeps the end of busy mode", async () => {
	const { clock } = await openBusyApp();
	await skip(clock, 25 * MINUTE);

	await tap("Busy, +20 min");
	await tap("+30 min", "radio");
	await tap("Update");

	expect(await screen.findByRole("button", { name: "Busy, +30 min" })).toBeVisible();
	expect(screen.getByText("Busy to 20:00")).toBeVisible();
});

test("busy mode can be given another end", async () => {
	await openBusyApp();

	await tap("Busy, +20 min");
	await tap("4 hours", "radio");
	await tap("Update");

	expect(await screen.findByText("Busy to 23:00")).toBeVisible();
});

test("busy mode can be ended early", async () => {
	await openBusyApp();

	await tap("Busy, +20 min");
	await tap("End busy mode");

	expect(await screen.findByRole("button", { name: "Busy" })).toBeVisible();
});
