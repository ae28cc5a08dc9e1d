import { SECOND } from "@passbell/domain/time.js";
import { screen } from "@testing-library/react-native";
import { fill, openApp, openSettings, pick, showApp, tap } from "../../dev/testing/testApp.jsx";
import {
	addBackup,
	addPrinter,
	aKitchen,
	anAcceptedOrder,
	aPrintingVenue,
} from "../../dev/testing/testPrinting.js";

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

	test("a printer that is unplugged while Ready for service shows needs attention", async () => {
		const { kitchen, pass } = await openKitchenPrinters();
		await openSettings("Alerts");
		await screen.findByText("1 printer ready");

		kitchen.setState({ isUnplugged: true });
		await pass(30 * SECOND);

		expect(await screen.findByText("kitchen: Printer offline")).toBeVisible();
	});

	test("Ready for service doesn't go by what a printer said earlier", async () => {
		const { kitchen } = await openKitchenPrinters();
		await screen.findByText("Ready");

		kitchen.setState({ isStalled: true });
		await openSettings("Alerts");

		expect(await screen.findByText("Checking printers…")).toBeVisible();
	});

	test("Delete says what depends on the printer", async () => {
		const rig = await openKitchenPrinters({ isUnplugged: true });
		await addBackup(rig, "bar");
		await anAcceptedOrder(rig.restaurant);

		await tap("Edit kitchen");
		await tap("Delete");

		expect(screen.getByText(/^Tickets for/)).toHaveTextContent(
			"Tickets for “kitchen” won’t print here until you choose another printer. " +
				"bar will have no backup. 1 waiting ticket will fail.",
		);
	});

	test("a rule lists its categories", async () => {
		await openApp({ venue: await aPrintingVenue([{ categories: ["Grill", "Sides"] }]) });

		await openSettings("Printers");

		expect(await screen.findByText(/Categories: Grill, Sides/)).toBeVisible();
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

	test("a tablet that has yet to hear the server's time can't map a rule", async () => {
		const rig = await aKitchen();
		await rig.clock.advance(SECOND);
		showApp(await rig.restart(({ network }) => network.cut()));
		await openSettings("Printers");

		await tap("Change for kitchen");

		expect(await screen.findByRole("button", { name: "Save" })).toBeDisabled();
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
