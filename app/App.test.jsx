import { Refusal } from "@passbell/domain/refusal.js";
import { MINUTE, SECOND } from "@passbell/domain/time.js";
import { screen, waitFor } from "@testing-library/react-native";
import { resizeScreen } from "../dev/testing/screenSize.js";
import {
	fill,
	killApp,
	lane,
	openApp,
	openSettings,
	showApp,
	tap,
} from "../dev/testing/testApp.jsx";
import { aVenue, installTablet, settle } from "../dev/testing/testTablet.js";

const OFFLINE = "Offline — showing last update 19:00";

const openFreshInstall = async (parts) => showApp(installTablet(await aVenue(), parts));

describe("setting up", () => {
	test("the test button says Connected for a Passbell server", async () => {
		const { server } = await openFreshInstall();

		await fill("API URL", server.apiUrl);
		await tap("Test connection");

		expect(await screen.findByText("Connected")).toBeVisible();
	});

	test("the test button says so when something else answers", async () => {
		const { server, network } = await openFreshInstall();
		network.answerAllWith(200, { status: "ok" });

		await fill("API URL", server.apiUrl);
		await tap("Test connection");

		expect(
			await screen.findByText("This address didn’t answer as a Passbell server"),
		).toBeVisible();
	});

	test("an untidy address and email lead to the board", async () => {
		const { server, restaurant } = await openFreshInstall();
		const { email, password } = restaurant.logins.staff;

		await fill("API URL", ` ${server.apiUrl.toUpperCase()}/ `);
		await tap("Continue");
		await fill("Email", ` ${email.toUpperCase()} `);
		await fill("Password", password);
		await tap("Sign in");

		expect(await screen.findByText("No orders yet today")).toBeVisible();
	});

	test("a fresh install has nothing to go back to", async () => {
		await openFreshInstall();
		await screen.findByLabelText("API URL");

		expect(screen.queryByRole("button", { name: "Go back" })).toBeNull();
	});

	test("Change API URL has a way back to Sign in, which keeps the address", async () => {
		const { server } = await openFreshInstall();
		await fill("API URL", server.apiUrl);
		await tap("Continue");
		await tap("Change API URL");
		await fill("API URL", "https://other.example.test");

		await tap("Go back");

		expect(await screen.findByText(server.apiUrl)).toBeVisible();
	});
});

describe("leaving", () => {
	test("signing out returns to Sign in", async () => {
		await openApp();
		await openSettings("Account");

		await tap("Sign out");
		await screen.findByText("Sign out?");
		await tap("Sign out");

		expect(await screen.findByRole("heading", { name: "Sign in" })).toBeVisible();
	});

	test("an expired login returns to Sign in and keeps the API URL", async () => {
		const { network, clock, server } = await openApp();

		network.answerAllWith(401, new Refusal("unauthenticated", "Sign in again").toReply());
		await clock.advance(3 * SECOND);

		expect(await screen.findByRole("heading", { name: "Sign in" })).toBeVisible();
		expect(screen.getByText(server.apiUrl)).toBeVisible();
	});

	test("a new API URL in Settings leads to Sign in at that address", async () => {
		const { network } = await openApp();
		await openSettings("API URL");
		network.answerAllWith(200, { service: "passbell", status: "ok" });

		await fill("API URL", "https://other.example.test");
		await tap("Save address");
		await tap("Change and sign out");

		expect(await screen.findByText("https://other.example.test")).toBeVisible();
	});
});

describe("offline", () => {
	test("the board stays, under a banner, with its actions disabled", async () => {
		const { network, clock } = await openApp({ orders: [{}] });

		network.cut();
		await clock.advance(2 * MINUTE);

		expect(await screen.findByText(OFFLINE)).toBeVisible();
		expect(screen.getByRole("button", { name: "Accept order 1" })).toBeDisabled();
	});

	test("a silent server counts as offline after ten seconds, and not before", async () => {
		const { network, clock } = await openApp();
		await settle();
		network.stall();

		await clock.advance((3 + 9) * SECOND);
		expect(screen.queryByText(OFFLINE)).toBeNull();

		await clock.advance(SECOND);
		expect(await screen.findByText(OFFLINE)).toBeVisible();
	});

	test.each([
		["a Wi-Fi login page", 200],
		["a proxy's password prompt", 401],
		["a proxy's error page", 502],
	])("%s keeps the board and signs nobody out", async (_page, status) => {
		const { network, clock } = await openApp({ orders: [{}] });

		network.answerAllWith(status, "<html>Hello</html>");
		await clock.advance(3 * SECOND);

		expect(await screen.findByText(OFFLINE)).toBeVisible();
		expect(lane("New").getByText("#1")).toBeVisible();
	});

	test("the cached board survives a restart", async () => {
		const rig = await openApp({ orders: [{}] });
		await rig.clock.advance(2 * SECOND);
		const restarted = killApp(rig);
		await rig.clock.advance(5 * MINUTE);
		restarted.network.cut();

		showApp(restarted);

		expect(await screen.findByText(OFFLINE)).toBeVisible();
		expect(lane("New").getByText("#1")).toBeVisible();
	});

	test("orders placed during a 90-second stall appear within five seconds of recovery", async () => {
		const { network, clock, restaurant } = await openApp();
		network.stall();
		await restaurant.placeOrder();
		await restaurant.placeOrder();
		await clock.advance(90 * SECOND);

		network.restore();
		await clock.advance(5 * SECOND);

		expect(await screen.findByLabelText("New: 2")).toBeVisible();
		await waitFor(() => expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen());
	});
});

describe("screen size", () => {
	const TEN_INCH = { width: 1280, height: 800 };

	test.each([
		["an upright phone", { width: 390, height: 844 }],
		["a phone on its side", { width: 844, height: 390 }],
	])("%s is told that a tablet is required", async (_device, size) => {
		resizeScreen(size);
		await openFreshInstall({ isTablet: false });

		expect(await screen.findByText("Tablet required")).toBeVisible();
	});

	test("a narrow split view on a tablet is told the same", async () => {
		resizeScreen(TEN_INCH, { width: 599, height: 800 });
		await openFreshInstall();

		expect(await screen.findByText("Tablet required")).toBeVisible();
	});

	test("a 7-inch tablet that is under 600 dp high is let in", async () => {
		resizeScreen({ width: 962, height: 553 });
		await openFreshInstall({ isTablet: true });

		expect(await screen.findByText("Set up this tablet")).toBeVisible();
	});
});

test("after a failure at start-up, Reload brings the board back", async () => {
	const rig = killApp(await openApp({ orders: [{}] }));
	jest.spyOn(rig.device.secrets, "getItem").mockRejectedValueOnce(new Error("Keychain is busy"));
	// React reports what a boundary has caught.
	jest.spyOn(console, "error").mockImplementationOnce(() => {});
	showApp(rig);

	await tap("Reload");

	expect(await screen.findByText("#1")).toBeVisible();
});
