import { SECOND } from "@passbell/domain/time.js";
import { aKitchen, ALL_RETRIES, anAcceptedOrder } from "../../dev/testing/testPrinting.js";

async function failToPrintWhileApp(state, time = ALL_RETRIES) {
	const rig = await aKitchen();
	rig.device.appState.moveTo(state);
	rig.kitchen.setState({ isOutOfPaper: true });
	await anAcceptedOrder(rig.restaurant);
	await rig.pass(time);
	return rig;
}

test("a ticket that fails in the background raises a notification", async () => {
	const { device } = await failToPrintWhileApp("background");

	expect(device.notifications.titles()).toEqual(["Ticket for #1 not printed"]);
});

test("a tap on that notification offers Reprint", async () => {
	const { device, workspace } = await failToPrintWhileApp("background");

	device.notifications.tap("Ticket for #1 not printed");

	expect(workspace.printing.troubles.getState().isListOpen).toBe(true);
});

describe("a tap that launches the app", () => {
	const launchByTap = (rig) =>
		rig.restart(({ device }) => {
			device.notifications.onTap = (listener) => listener({ noticeKind: "unprinted" });
		});

	test("offers Reprint once the ticket has loaded", async () => {
		const { workspace } = await launchByTap(await failToPrintWhileApp("background"));

		expect(workspace.printing.troubles.getState()).toMatchObject({
			isListOpen: true,
			troubles: [{ orderNumber: "1" }],
		});
	});

	test("is forgotten if every ticket has printed by then", async () => {
		const { workspace } = await launchByTap(await aKitchen());

		expect(workspace.printing.troubles.getState().isListOpen).toBe(false);
	});
});

test("a ticket that fails while the app is open sounds a warning", async () => {
	const { device } = await failToPrintWhileApp("active");

	expect(device.speaker.played).toEqual(["warning"]);
});

test("a ticket that is still being retried makes no sound", async () => {
	const { device } = await failToPrintWhileApp("active", ALL_RETRIES - SECOND);

	expect(device.speaker.played).toEqual([]);
});

test("an old ticket that prints as soon as the tablet is back makes no sound", async () => {
	const rig = await aKitchen();
	rig.switchOff();
	await anAcceptedOrder(rig.restaurant);
	await rig.pass(2 * ALL_RETRIES);

	const { device } = await rig.restart();

	expect(device.speaker.played).toEqual([]);
});
