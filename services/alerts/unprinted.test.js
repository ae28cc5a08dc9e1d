import { aKitchen, ALL_RETRIES, anAcceptedOrder } from "../../dev/testing/testPrinting.js";

async function failToPrintWhileApp(state) {
	const { restaurant, clock, kitchen, device } = await aKitchen();
	device.appState.moveTo(state);
	kitchen.setState({ isOutOfPaper: true });
	await anAcceptedOrder(restaurant);
	await clock.advance(ALL_RETRIES);
	return device;
}

test("a ticket that fails in the background raises a notification", async () => {
	const { notifications } = await failToPrintWhileApp("background");

	expect(notifications.titles()).toEqual(["Ticket for #1 not printed"]);
});

test("a ticket that fails while the app is open sounds a warning", async () => {
	const { speaker } = await failToPrintWhileApp("active");

	expect(speaker.played).toEqual(["warning"]);
});
