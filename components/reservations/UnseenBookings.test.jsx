import { screen, within } from "@testing-library/react-native";
import { londonTime } from "../../dev/testing/reservations.js";
import { openApp, tap } from "../../dev/testing/testApp.jsx";

async function openListOfTwo() {
	const { restaurant } = await openApp();
	await restaurant.placeBooking({ name: "Cleo", time: londonTime("19:30", "2026-06-12") });
	const { id } = await restaurant.placeBooking({ name: "Dev" });
	await restaurant.storefront.post(`/storefront/bookings/${id}/cancel`);
	await tap("Reservations, 2", "tab");
	await screen.findByText("Online: 1 new booking · 1 cancellation");
	await tap("Show what is new online");
	return within(await screen.findByLabelText("Unseen bookings"));
}

test("the count on the tab leads to a list across days", async () => {
	const [dev, cleo] = (await openListOfTwo()).getAllByRole("button");

	expect(dev).toHaveTextContent(/20:00.*Today.*Dev.*Cancelled by guest/);
	expect(cleo).toHaveTextContent(/19:30.*Fri 12 Jun.*Cleo.*New/);
});

test("Got it clears the count", async () => {
	await openListOfTwo();

	await tap("Got it");

	expect(await screen.findByRole("tab", { name: "Reservations" })).toBeOnTheScreen();
});

test("opening a booking marks only that one as seen", async () => {
	await openListOfTwo();

	await tap(/Cleo/);

	const behindDialogs = { includeHiddenElements: true };
	expect(await screen.findByText("Online: 1 cancellation", behindDialogs)).toBeOnTheScreen();
});
