import { MINUTE } from "@passbell/domain/time.js";
import { screen, waitFor } from "@testing-library/react-native";
import { ticketsOn } from "../../dev/printer/paper.js";
import { lane, openTab, showApp, tap } from "../../dev/testing/testApp.jsx";
import {
	addBackup,
	addPrinter,
	aKitchen,
	ALL_RETRIES,
	anAcceptedOrder,
} from "../../dev/testing/testPrinting.js";
import { signedInTablet } from "../../dev/testing/testTablet.js";

const untilGone = (text) => waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());

const REPRINT = /^Reprint: /;
const TWO_FAILED = "2 tickets not printed · kitchen: Printer offline";

async function openWithTwoFailures() {
	const rig = await aKitchen();
	await addPrinter(rig, { host: "bar" });
	rig.kitchen.setState({ isUnplugged: true });
	await anAcceptedOrder(rig.restaurant);
	await anAcceptedOrder(rig.restaurant);
	await rig.clock.advance(ALL_RETRIES);
	showApp(rig);
	await screen.findByText(TWO_FAILED);
	return rig;
}

test("all failed tickets can be sent to another printer at once", async () => {
	const { printerAt } = await openWithTwoFailures();

	await tap(REPRINT);
	await tap("bar", "radio");
	await tap("Reprint all");
	await waitFor(() => expect(ticketsOn(printerAt("bar"))).toHaveLength(2));

	expect(ticketsOn(printerAt("bar"))).toMatchObject([{ number: "1" }, { number: "2" }]);
	expect(lane("Accepted").queryByText("Print failed")).toBeNull();
});

test("dismissed failures leave the strip but stay on their cards", async () => {
	await openWithTwoFailures();

	await tap(REPRINT);
	await tap("Dismiss");
	await untilGone(TWO_FAILED);

	expect(await screen.findAllByText("Print failed")).toHaveLength(2);
});

test("another tablet's failed ticket is offered to its own station's printer", async () => {
	const rig = await aKitchen();
	const second = await signedInTablet(rig, { parts: rig.fakes });
	await addPrinter(second, { host: "bar" });
	await addPrinter(second, { host: "kitchen", name: "Pass", station: "kitchen" });
	second.network.dropNudges();
	rig.kitchen.setState({ isUnplugged: true });
	await anAcceptedOrder(rig.restaurant);
	await rig.clock.advance(ALL_RETRIES + MINUTE);
	showApp(second);

	await tap(REPRINT);

	expect(await screen.findByRole("radio", { name: "Pass" })).toBeChecked();
});

test("a ticket that could not be claimed for two minutes shows Not printed", async () => {
	const rig = await aKitchen();
	const { restaurant, clock } = rig;
	rig.network.holdNextWrite();
	await anAcceptedOrder(restaurant);
	rig.network.cut();
	await clock.advance(2 * MINUTE);

	showApp(rig);

	expect(await screen.findByText("Not printed")).toBeVisible();
	expect(screen.getByRole("button", { name: REPRINT })).toBeVisible();
});

test("a failure shows on Reservations", async () => {
	await openWithTwoFailures();

	await openTab("Reservations");

	expect(screen.getByText(TWO_FAILED)).toBeVisible();
});

test("a failure shows on the lock screen, with no way to the orders", async () => {
	const { tablet, device, leaveApp, returnToApp } = await openWithTwoFailures();
	await tablet.session.setBiometricEnabled(true);
	device.biometrics.willMatch = false;

	await leaveApp();
	await returnToApp();
	await screen.findByText("Locked");

	expect(screen.getByText(TWO_FAILED)).toBeVisible();
	expect(screen.queryByRole("button", { name: REPRINT })).toBeNull();
});

test("a card names the backup that printed its ticket", async () => {
	const rig = await aKitchen();
	await addBackup(rig, "bar");
	rig.kitchen.setState({ isUnplugged: true });
	await anAcceptedOrder(rig.restaurant);
	await rig.pass(ALL_RETRIES);

	showApp(rig);

	expect(await screen.findByText("Printed on bar")).toBeVisible();
});
