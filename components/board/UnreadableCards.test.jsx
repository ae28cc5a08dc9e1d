import { screen } from "@testing-library/react-native";
import { aVenueOnNewerServer, UNREADABLE } from "../../dev/testing/newerServer.js";
import { lane, openApp, tap } from "../../dev/testing/testApp.jsx";
import { moveElsewhere, TO_COMPLETED } from "../../dev/testing/webAdmin.js";

test("an unreadable order has a card that says to update Passbell, also once silenced", async () => {
	const { device } = await openApp({ venue: await aVenueOnNewerServer(), orders: [UNREADABLE] });

	await tap("Silence order 1");

	expect(lane("New").getByText("Update Passbell to see this order")).toBeVisible();
	expect(device.speaker.isRinging).toBe(false);
});

test("Search lists an unreadable order among the others", async () => {
	const { restaurant, placeOrder } = await openApp({ venue: await aVenueOnNewerServer() });
	for (const order of [UNREADABLE, { customerName: "Zoë" }]) {
		await moveElsewhere(restaurant, await placeOrder(order), ...TO_COMPLETED);
	}

	await tap("Search");

	expect(await screen.findByText("#2 · Zoë")).toBeVisible();
	expect(screen.getByText("Update Passbell to see order #1")).toBeVisible();
});
