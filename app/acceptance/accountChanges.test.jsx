import { act, screen, waitFor } from "@testing-library/react-native";
import { chooseRestaurant, operatorsTablet } from "../../dev/testing/operators.js";
import { openApp, openSettings, openTab, showApp, tap } from "../../dev/testing/testApp.jsx";
import { addPrinter } from "../../dev/testing/testPrinting.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";
import { aVenue } from "../../dev/testing/testTablet.js";
import { sell } from "../../dev/testing/webAdmin.js";
import { POLL_INTERVAL } from "../../services/orderWatch.js";

const server = setUpTestServer();

const onePoll = (rig) => act(() => rig.pass(POLL_INTERVAL));

test("an admin who becomes staff can no longer delete the printer that is open", async () => {
	const rig = await openApp({ venue: await aVenue({ server }) });
	await act(() => addPrinter(rig, { host: "kitchen" }));
	await openSettings("Printers");
	await tap(/^Edit kitchen/);
	await screen.findByRole("button", { name: /^Delete/ });

	await server.ask("setRole", { ...rig.restaurant.logins.admin, role: "staff" });
	await onePoll(rig);

	await waitFor(() =>
		expect(screen.queryByRole("button", { name: /^Delete/ })).not.toBeOnTheScreen(),
	);
	expect(screen.queryByRole("tab", { name: "Sales" })).toBeNull();
});

test("staff who become an admin can read Sales", async () => {
	const rig = await openApp({ venue: await aVenue({ server }), role: "staff" });
	await sell(rig.restaurant, 40_00);

	await server.ask("setRole", { ...rig.restaurant.logins.staff, role: "admin" });
	await onePoll(rig);
	await openTab("Sales");

	expect(await screen.findByLabelText("Gross: £40.00")).toBeVisible();
});

test("an admin who is granted a second restaurant can switch to it", async () => {
	const rig = await openApp({ venue: await aVenue({ server }) });
	const { id, name } = await server.addRestaurant({ name: "Zia’s Kitchen" });

	await server.ask("grantTenants", { ...rig.restaurant.logins.admin, tenantIds: [id] });
	await onePoll(rig);
	await tap(/^Switch restaurant/);

	expect(await screen.findByRole("button", { name })).toBeEnabled();
});

test.each([
	[
		"is revoked",
		({ login, restaurant }) =>
			server.ask("revokeTenants", { ...login, tenantIds: [restaurant.id] }),
	],
	["loses its admin login", ({ restaurant }) => server.ask("setAdminLogin", restaurant.id, false)],
])("when the open restaurant %s, the picker says so and offers the rest", async (_how, lose) => {
	const venue = await aVenue({ server });
	await venue.restaurant.placeOrder({ customerName: "Alice" });
	const rig = await operatorsTablet(venue, await server.addRestaurant({ name: "Zia’s Kitchen" }));
	await chooseRestaurant(rig, venue.restaurant);
	showApp(rig);
	await screen.findByText(/Alice/);

	await lose(rig);
	await onePoll(rig);

	expect(await screen.findByText("1 restaurant")).toBeVisible();
	expect(screen.getByText(/no longer has access to The Copper Pot/)).toBeVisible();
	expect(screen.queryByText(/Alice/, { includeHiddenElements: true })).toBeNull();
});
