import { DAY } from "@passbell/domain/time.js";
import { screen } from "@testing-library/react-native";
import { lane, openApp, tap } from "../../dev/testing/testApp.jsx";
import { aVenue } from "../../dev/testing/testTablet.js";
import { moveElsewhere, TO_COMPLETED } from "../../dev/testing/webAdmin.js";
import { POLL_INTERVAL } from "../../services/orderWatch.js";

/** #1 was completed and is in New again. #2 is lost. */
async function openAfterRewind() {
	const { server, restaurant, placeOrder, pass } = await openApp();
	const order = await placeOrder();
	const rewind = server.takeBackup();
	await moveElsewhere(restaurant, order, ...TO_COMPLETED);
	await placeOrder({ allergyNote: "No sesame" });
	rewind();
	await pass(POLL_INTERVAL);

	await tap(/^Review: The server went back/);
	return async function acknowledge() {
		await tap("Got it");
		await screen.findByText(/^The server lost order #2/);
		await pass(POLL_INTERVAL);
	};
}

test("the review names each order that was lost or set back", async () => {
	await openAfterRewind();

	expect(await screen.findByText(/^It was New/)).toBeVisible();
	expect(screen.getByText(/^It is now New/)).toBeVisible();
});

test("an order that was answered before is not offered as a new one", async () => {
	await openAfterRewind();

	await screen.findByText(/^It is now New/);

	expect(screen.queryByRole("button", { name: /^Show new order/ })).toBeNull();
});

test("a card says how far its order had come", async () => {
	const acknowledge = await openAfterRewind();

	await acknowledge();

	expect(lane("New").getByText("Was Completed")).toBeVisible();
});

test("one tap moves an order on to where it was", async () => {
	await openAfterRewind();

	await tap("Move 1 order on");

	expect(await screen.findByText("It is now Completed.")).toBeVisible();
});

test("a lost order opens from its notice, with Reprint, until it is removed", async () => {
	const acknowledge = await openAfterRewind();
	await acknowledge();

	await tap("Open: The server lost order #2");
	expect(await screen.findByText(/No sesame/)).toBeVisible();
	expect(screen.getByRole("button", { name: "Reprint" })).toBeEnabled();

	await tap("Remove");
	await tap("Remove for good");
	expect(screen.queryByText(/#2/)).toBeNull();
});

test("finishing an earlier day's orders does not reject one that had been cooked", async () => {
	const venue = await aVenue();
	const order = await venue.restaurant.placeOrder();
	const rewind = venue.server.takeBackup();
	await moveElsewhere(venue.restaurant, order, "accepted");
	await venue.clock.advance(DAY);
	const { pass } = await openApp({ venue });
	rewind();
	await pass(POLL_INTERVAL);

	await tap("Finish…");

	expect(screen.getByRole("checkbox", { name: "Finish order 1" })).not.toBeChecked();
});
