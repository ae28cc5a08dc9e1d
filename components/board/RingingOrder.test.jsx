import { SECOND } from "@passbell/domain/time.js";
import { screen } from "@testing-library/react-native";
import { fill, openApp, openTab, tap } from "../../dev/testing/testApp.jsx";

const ringingOrder = () => screen.queryByRole("button", { name: /^Show new order/ });
const highlightedCard = (name) => screen.findByRole("button", { name, selected: true });

test("a new order whose card is in sight is not named a second time", async () => {
	const { pass } = await openApp({ orders: [{}] });

	await pass(SECOND);

	expect(ringingOrder()).toBeNull();
});

test("a pickup that arrives under the Delivery filter is one tap away", async () => {
	const { placeOrder } = await openApp();
	await tap("Delivery", "tab");
	await placeOrder({ type: "pickup" });

	await tap("Show new order 1");

	expect(await highlightedCard("#1")).toBeVisible();
});

test("on another tab the newest order is named, and the rest are counted", async () => {
	const { placeOrder } = await openApp({ orders: [{}] });
	await openTab("Zones");
	await placeOrder();

	await tap("Show new order 2, and 1 more");

	expect(await highlightedCard("#2")).toBeVisible();
});

test("an order that rings under a form can be accepted without losing what was typed", async () => {
	const { placeOrder } = await openApp();
	await openTab("Reservations");
	await tap("Add booking");
	await fill("Name", "Ben");
	await placeOrder();

	await tap("Show new order 1");
	await tap("Accept order 1");
	await tap("Close");

	expect(await screen.findByDisplayValue("Ben")).toBeVisible();
	expect(ringingOrder()).toBeNull();
});

test("an order whose detail is open is not named over it", async () => {
	await openApp({ orders: [{}] });

	await tap("#1");

	expect(await screen.findByRole("button", { name: "Reject" })).toBeVisible();
	expect(ringingOrder()).toBeNull();
});
