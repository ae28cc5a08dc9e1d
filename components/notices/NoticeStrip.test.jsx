import { SECOND } from "@passbell/domain/time.js";
import { screen } from "@testing-library/react-native";
import { openApp, tap } from "../../dev/testing/testApp.jsx";
import { cancelElsewhere, moveElsewhere } from "../../dev/testing/webAdmin.js";

async function cancelAnOrder({ restaurant }, reason) {
	const order = await moveElsewhere(restaurant, await restaurant.placeOrder(), "accepted");
	await cancelElsewhere(restaurant, order, reason);
}

async function openWithTwoNotices() {
	const rig = await openApp();
	await cancelAnOrder(rig);
	await cancelAnOrder(rig);
	await screen.findByText("1 more");
	return rig;
}

test("the strip shows one notice and counts the rest", async () => {
	await openWithTwoNotices();

	expect(screen.getAllByText(/was cancelled/)).toHaveLength(1);
});

test("the strip opens to a list of every notice", async () => {
	await openWithTwoNotices();

	await tap("1 more");

	expect(screen.getAllByText(/was cancelled/)).toHaveLength(2);
});

test("a short notice needs no Show in full", async () => {
	await cancelAnOrder(await openApp(), "No driver");
	await screen.findByText(/was cancelled/);

	expect(screen.queryByText("Show in full")).toBeNull();
});

test("a notice that may be cut short can be shown in full", async () => {
	await cancelAnOrder(await openApp(), "The driver had a flat tyre. ".repeat(7));

	await tap("Show in full");

	expect(screen.getByText("Notices")).toBeVisible();
});

test("a double tap acknowledges only one notice", async () => {
	await openWithTwoNotices();

	await tap(/^Got it/);
	await tap(/^Got it/);

	expect(screen.getByText(/^Order #2 was cancelled/)).toBeVisible();
});

test("the list closes with its last notice", async () => {
	const { clock } = await openWithTwoNotices();
	await tap("1 more");

	await tap("Got it: Order #1 was cancelled");
	await clock.advance(SECOND);
	await tap("Got it: Order #2 was cancelled");

	expect(screen.queryByText("Notices")).toBeNull();
});

test("a notice can be acknowledged above an open dialog, which stays open", async () => {
	const rig = await openApp({ orders: [{}] });
	await tap("#1");
	await cancelAnOrder(rig);

	await tap("Got it: Order #2 was cancelled");

	expect(screen.queryByText(/was cancelled/)).toBeNull();
	expect(screen.getByRole("button", { name: "Close" })).toBeVisible();
});
