import { SECOND } from "@passbell/domain/time.js";
import { act, screen } from "@testing-library/react-native";
import { openSettings, pick, showApp, tap } from "../../dev/testing/testApp.jsx";
import { aKitchenTablet, aPrintingVenue } from "../../dev/testing/testPrinting.js";

async function openPrinters(conditions = {}, parts = {}) {
	const venue = await aPrintingVenue();
	const rig = await aKitchenTablet({ ...venue, fakes: { ...venue.fakes, ...parts } });
	rig.kitchen.setState(conditions);
	showApp(rig);
	await openSettings("Printers");
	return rig;
}

test("four answers about the test page set a printer up", async () => {
	const { clock } = await openPrinters({ model: "Epson TM-T88" });
	async function answer(question, reply) {
		await screen.findByText(question);
		await act(() => clock.advance(2 * SECOND));
		await tap(reply);
	}

	await tap("Test print on kitchen");
	await answer("Did it come out?", "Yes");
	await answer("Where does the ruler end?", "42");
	await answer("Are the letters right?", "Yes");
	await answer("Are the signs right?", "Yes");
	await answer("kitchen is set up", "Done");

	expect(screen.getByText("kitchen:9100 · 80 mm · 42 columns")).toBeVisible();
});

test("a failed test print says what to do", async () => {
	await openPrinters({ isOutOfPaper: true });

	await tap("Test print on kitchen");

	expect(await screen.findByText("Put in a new roll.")).toBeOnTheScreen();
});

test("a buzzer that was switched on sounds with the page", async () => {
	const { kitchen } = await openPrinters();
	await tap("Edit kitchen");
	await pick("Buzzer", "Built in");
	await tap("Save");
	await screen.findByRole("button", { name: "Test print on kitchen" });

	await tap("Test print on kitchen");
	await screen.findByText("Did it come out?");

	expect(kitchen.getState().buzzes).toBe(1);
});

test("on an iPad, a printer out of reach leads to the Local Network permission", async () => {
	const openAppSettings = jest.fn();
	await openPrinters({ isUnplugged: true }, { needsLocalNetworkPermission: true, openAppSettings });
	await screen.findByText(/Local Network permission/);

	await tap("Open system settings");

	expect(openAppSettings).toHaveBeenCalled();
});
