import { screen } from "@testing-library/react-native";
import { fill, lane, openApp, showApp, tap } from "../../dev/testing/testApp.jsx";
import { setUpTestServer } from "../../dev/testing/testServer.js";
import { aVenue, installTablet, signedInTablet, until } from "../../dev/testing/testTablet.js";

const server = setUpTestServer();

test("Setup refuses an http address with “HTTPS required”", async () => {
	showApp(installTablet(await aVenue({ server })));

	await fill("API URL", "http://x.test");
	await tap("Continue");

	expect(await screen.findByText("HTTPS required")).toBeVisible();
});

test("a wrong password shows “Invalid credentials” and stays on Sign in", async () => {
	const { restaurant } = showApp(installTablet(await aVenue({ server })));
	await fill("API URL", server.apiUrl);
	await tap("Continue");

	await fill("Email", restaurant.logins.staff.email);
	await fill("Password", "not the password");
	await tap("Sign in");

	expect(await screen.findByText("Invalid credentials")).toBeVisible();
	expect(screen.getByRole("heading", { name: "Sign in" })).toBeVisible();
});

test("Accept moves the card at once, and the web admin shows the order as accepted", async () => {
	const { restaurant, network } = await openApp({ venue: await aVenue({ server }) });
	const order = await restaurant.placeOrder();
	const reply = network.holdNextWrite();

	await tap("Accept order 1");
	await reply.held;

	expect(lane("Accepted").getByText("#1")).toBeVisible();
	expect((await restaurant.webAdmin.get(`/orders/${order.id}`)).data.status).toBe("accepted");
});

test("Reject waits for a reason, and the order is then final", async () => {
	const { restaurant, workspace } = await openApp({ venue: await aVenue({ server }) });
	const order = await restaurant.placeOrder();
	await tap(/#1/);
	await tap("Reject");
	expect(await screen.findByRole("button", { name: "Confirm" })).toBeDisabled();

	await fill("Reason", "The oven is down");
	await tap("Confirm");
	await until(workspace.orders, ({ open }) => open.length === 0);

	const { data } = await restaurant.webAdmin.get(`/orders/${order.id}`);
	expect(data).toMatchObject({ status: "rejected", rejectReason: "The oven is down" });
});

test("when two tablets accept one order, the second shows Updated elsewhere", async () => {
	const venue = await aVenue({ server });
	const { network } = await openApp({ venue, orders: [{}] });
	const { workspace: other } = await signedInTablet(venue);
	network.dropNudges();
	await other.orderActions.move(other.orders.getState().open[0], { status: "accepted" });

	await tap("Accept order 1");

	expect(await screen.findByText("Updated elsewhere: #1")).toBeOnTheScreen();
	expect(lane("Accepted").getByText("#1")).toBeVisible();
});
