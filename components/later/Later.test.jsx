import { MINUTE, SECOND } from "@passbell/domain/time.js";
import { act, screen, within } from "@testing-library/react-native";
import { onDate } from "../../dev/testing/hoursFixtures.js";
import { FRIDAY, londonTime, SATURDAY } from "../../dev/testing/reservations.js";
import { lane, openApp, openTab, tap } from "../../dev/testing/testApp.jsx";
import { openBoardWith } from "../../dev/testing/testOrders.js";
import { moveElsewhere, setSpecialDays } from "../../dev/testing/webAdmin.js";

// It is 19:00 on Friday, and an order takes 20 minutes.
const SOON = { requestedFor: londonTime("19:21") };
const TOMORROW = { requestedFor: londonTime("19:00", SATURDAY) };

test("an order for later arrives in New with its day and time", async () => {
	await openBoardWith(TOMORROW);

	expect(await lane("New").findByText("Tomorrow 19:00")).toBeVisible();
	expect(screen.queryByRole("button", { name: /^Later/ })).toBeNull();
});

test("Accept moves it off the lanes and into Later", async () => {
	await openBoardWith(TOMORROW);

	await tap("Accept order 1");

	expect(await screen.findByRole("button", { name: "Later · 1" })).toBeVisible();
	expect(screen.queryByText("#1")).toBeNull();
});

test("Later lists the soonest first", async () => {
	const { restaurant } = await openBoardWith({ requestedFor: londonTime("12:30", "2026-06-13") }, [
		"accepted",
	]);
	await moveElsewhere(restaurant, await restaurant.placeOrder(SOON), "accepted");

	await tap("Later · 2");

	const times = within(screen.getByLabelText("Orders for later")).getAllByText(/^(Today|Sat)/);
	expect(times.map(({ props }) => props.children)).toEqual(["Today 19:21", "Sat 13 Jun 12:30"]);
});

test("at its release it enters Accepted, and its age starts there", async () => {
	const { pass } = await openBoardWith(SOON, ["accepted"]);

	await pass(MINUTE + SECOND);

	await screen.findByLabelText("Accepted lane");
	expect(await lane("Accepted").findByText("0 min")).toBeVisible();
});

test("Start now takes one tap for today's order", async () => {
	await openBoardWith(SOON, ["accepted"]);
	await tap("Later · 1");

	await tap("Start now order 1");

	expect(await screen.findByText("Nothing is waiting")).toBeVisible();
});

test("in the detail of another day's order, Start now asks first", async () => {
	const { saved } = await openBoardWith(TOMORROW, ["accepted"]);
	await tap("Later · 1");
	await tap(/#1/);

	await tap("Start now order 1");
	expect((await saved()).heldUntil).not.toBeNull();

	await tap("Start now");
	expect((await saved()).heldUntil).toBeNull();
});

test("an order that waits quietly is not named as ringing on other tabs", async () => {
	const { restaurant, placeOrder, pass } = await openApp();
	await placeOrder(TOMORROW);
	await openTab("Reservations");
	await screen.findByRole("button", { name: "Show new order 1" });

	await setSpecialDays(restaurant, onDate(FRIDAY));
	await act(() => pass(SECOND));

	expect(screen.queryByRole("button", { name: "Show new order 1" })).toBeNull();
});
