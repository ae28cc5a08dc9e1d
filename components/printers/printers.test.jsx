import { MINUTE } from "@passbell/domain/time.js";
import { screen, waitFor } from "@testing-library/react-native";
import { ticketsOn } from "../../dev/printer/paper.js";
import {
	fill,
	lane,
	openApp,
	openSettings,
	pick,
	showApp,
	tap,
} from "../../dev/testing/testApp.jsx";
import {
	addPrinter,
	aKitchen,
	ALL_RETRIES,
	anAcceptedOrder,
	aPrintingVenue,
} from "../../dev/testing/testPrinting.js";
import { signedInTablet } from "../../dev/testing/testTablet.js";

const untilGone = (text) => waitFor(() => expect(screen.queryByText(text)).toBeNull());

/** Settings of a tablet with no printers, in a restaurant with one rule. */
async function openEmptyPrinters() {
	const rig = await openApp({ venue: await aPrintingVenue() });
	await openSettings("Printers");
	return rig;
}

async function openKitchenPrinters(conditions = {}) {
	const rig = await aKitchen();
	rig.kitchen.setState(conditions);
	showApp(rig);
	await openSettings("Printers");
	return rig;
}

describe("Printers", () => {
	test("a pasted host:port adds a network printer of the chosen width", async () => {
		await openEmptyPrinters();

		await tap("Add network printer");
		await fill("Name", "Pass");
		await fill("Host", " Pass.Test:9101 ");
		await pick("Paper width", "58 mm");
		await tap("Save");

		expect(await screen.findByText("pass.test:9101 · 58 mm")).toBeVisible();
	});

	test("the list shows each printer's status", async () => {
		await openKitchenPrinters({ isPaperLow: true });

		expect(await screen.findByText("Paper low")).toBeVisible();
	});

	test("a printer with a fault is not ready for service", async () => {
		await openKitchenPrinters({ isCoverOpen: true });

		await openSettings("Alerts");

		expect(await screen.findByText(/kitchen: Cover open/)).toBeVisible();
	});

	test("deleting a printer leaves its rule with a warning", async () => {
		await openKitchenPrinters();

		await tap("Edit kitchen");
		await tap("Delete");
		await tap("Delete printer");

		expect(await screen.findByText("Not mapped")).toBeVisible();
	});

	test("choosing a printer maps the rule", async () => {
		await addPrinter(await openEmptyPrinters(), { host: "pass" });

		await tap("Choose printer for kitchen");
		await tap("pass", "switch");
		await tap("Save");

		expect(await screen.findByText("Printer ID “kitchen” prints on pass")).toBeVisible();
	});
});

describe("adding a Bluetooth printer", () => {
	test("the permission is not asked for until then", async () => {
		const { bluetoothRadio } = (await openEmptyPrinters()).device;
		expect(bluetoothRadio.getState().timesAsked).toBe(0);

		await tap("Add Bluetooth printer");

		expect(bluetoothRadio.getState().timesAsked).toBe(1);
	});

	test("a printer picked from the scan is added, and the scan ends", async () => {
		const { bluetoothRadio } = (await openEmptyPrinters()).device;

		await tap("Add Bluetooth printer");
		await tap("Add PT-210");
		await tap("Save");

		expect(await screen.findByText("Bluetooth · 58 mm")).toBeVisible();
		expect(bluetoothRadio.getState().isScanning).toBe(false);
	});

	test("a refused permission can be given in system settings", async () => {
		const { bluetoothRadio } = (await openEmptyPrinters()).device;
		bluetoothRadio.setState({ isAllowed: false });
		await tap("Add Bluetooth printer");

		await tap("Open system settings");
		await tap("Try again");

		expect(await screen.findByText("PT-210")).toBeVisible();
	});

	test("the scan starts by itself once Bluetooth is switched on", async () => {
		const { bluetoothRadio } = (await openEmptyPrinters()).device;
		bluetoothRadio.setState({ state: "PoweredOff" });
		await tap("Add Bluetooth printer");
		await screen.findByText("Turn on Bluetooth in system settings.");

		bluetoothRadio.setState({ state: "PoweredOn" });

		expect(await screen.findByText("PT-210")).toBeVisible();
	});
});

describe("the board", () => {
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

		await tap("Reprint");
		await tap("bar", "radio");
		await tap("Reprint all");
		await waitFor(() => expect(lane("Accepted").getAllByText("Printed")).toHaveLength(2));

		expect(ticketsOn(printerAt("bar"))).toMatchObject([{ number: "1" }, { number: "2" }]);
	});

	test("dismissed failures leave the banner but stay on their cards", async () => {
		await openWithTwoFailures();

		await tap("Reprint");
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

		await tap("Reprint");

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
		expect(screen.getByRole("button", { name: "Reprint" })).toBeVisible();
	});
});
