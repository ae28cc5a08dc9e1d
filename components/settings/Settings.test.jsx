import { MINUTE, SECOND } from "@passbell/domain/time.js";
import { screen, waitFor } from "@testing-library/react-native";
import { PALETTES } from "../../constants/theme.js";
import {
	killApp,
	openApp,
	openSettings,
	openTab,
	showApp,
	tap,
} from "../../dev/testing/testApp.jsx";
import { aVenue, settle } from "../../dev/testing/testTablet.js";
import { changeWorkflow, savedWorkflow } from "../../dev/testing/webAdmin.js";

async function openSection(section, options) {
	const rig = await openApp(options);
	await openSettings(section);
	return rig;
}

const switchNamed = (name) => screen.getByRole("switch", { name });

describe("Workflow", () => {
	test.each([
		["Auto-accept", "switch", { autoAccept: true }],
		["Preparing step", "switch", { usePreparing: false }],
		["Pause when unwatched", "switch", { pauseWhenUnwatched: true }],
		["Answer limit", "switch", { answerMinutes: 15 }],
		["Increase default prep time", "button", { defaultPrepMinutes: 25 }],
		["Increase the day’s end", "button", { dayEndsAt: 1 }],
	])("one tap on %s is saved", async (name, role, change) => {
		const { restaurant } = await openSection("Workflow");

		await tap(name, role);
		await settle();

		expect(await savedWorkflow(restaurant)).toMatchObject(change);
	});

	test.each([
		["Increase time to answer", "button", 20],
		["Answer limit", "switch", null],
	])("from the default limit, one tap on %s is saved", async (name, role, answerMinutes) => {
		const { restaurant } = await openSection("Workflow", { venue: await aVenue({ workflow: {} }) });

		await tap(name, role);

		expect(await savedWorkflow(restaurant)).toMatchObject({ answerMinutes });
	});

	test("a switch moves before the server has answered", async () => {
		const { network } = await openSection("Workflow");
		network.stall();

		await tap("Auto-accept", "switch");

		expect(switchNamed("Auto-accept")).toBeChecked();
	});

	test("the board loses its Preparing lane with the step", async () => {
		await openSection("Workflow", { orders: [{}] });

		await tap("Preparing step", "switch");
		await openTab("Orders");

		expect(await screen.findByLabelText("Accepted lane")).toBeVisible();
		expect(screen.queryByLabelText("Preparing lane")).toBeNull();
	});

	test("a change in the web admin moves the switch", async () => {
		const { restaurant } = await openSection("Workflow");

		await changeWorkflow(restaurant, { autoAccept: true });

		await waitFor(() => expect(switchNamed("Auto-accept")).toBeChecked());
	});

	test("a switch that wasn't saved goes back and says why", async () => {
		const { network } = await openSection("Workflow");
		network.refuseNextWrite();

		await tap("Auto-accept", "switch");

		expect(
			await screen.findByText("Not done: Turn Auto-accept on · The server said no"),
		).toBeVisible();
		expect(switchNamed("Auto-accept")).not.toBeChecked();
	});

	test("Try again saves the change that failed", async () => {
		const { restaurant, network } = await openSection("Workflow");
		network.dropNextWrite();
		await tap("Auto-accept", "switch");

		await tap("Try again");
		await settle();

		expect(await savedWorkflow(restaurant)).toMatchObject({ autoAccept: true });
	});

	test("offline, nothing can be changed", async () => {
		const { network, clock } = await openSection("Workflow");

		network.cut();
		await clock.advance(3 * SECOND);
		await screen.findByText(/^Offline/);

		expect(screen.queryByRole("switch", { disabled: false })).toBeNull();
		expect(screen.getByRole("button", { name: "Increase default prep time" })).toBeDisabled();
	});
});

describe("Appearance", () => {
	const title = () => screen.getByRole("heading", { name: "Appearance" });

	test("Light turns the text dark", async () => {
		await openSection("Appearance");

		await tap("Light", "radio");

		expect(title()).toHaveStyle({ color: PALETTES.light.colors.text });
	});

	test("Largest grows a 24-point title to 32", async () => {
		await openSection("Appearance");

		await tap("Largest", "radio");

		expect(title()).toHaveStyle({ fontSize: 32 });
	});

	test("the choice outlasts a restart", async () => {
		const rig = await openSection("Appearance");
		await tap("Light", "radio");

		showApp(killApp(rig));
		await openSettings("Appearance");

		expect(screen.getByRole("radio", { name: "Light" })).toBeChecked();
	});
});

describe("roles", () => {
	const SCREENS = ["Orders", "Awaiting Payment", "Reservations", "Sales", "Zones", "Settings"];
	const SECTIONS = [
		"Account",
		"Alerts",
		"Biometric unlock",
		"Appearance",
		"Printers",
		"API URL",
		"Opening hours",
		"Workflow",
	];
	const offered = (names) => names.filter((name) => screen.queryByRole("tab", { name }));

	test("staff have no Sales and no Zones", async () => {
		await openApp({ role: "staff" });

		expect(offered(SCREENS)).toEqual(["Orders", "Awaiting Payment", "Reservations", "Settings"]);
	});

	test("staff have only Account and Alerts in Settings", async () => {
		await openSection("Account", { role: "staff" });

		expect(offered(SECTIONS)).toEqual(["Account", "Alerts"]);
	});

	test("staff can test the alert but not silence it", async () => {
		await openSection("Alerts", { role: "staff" });

		expect(screen.getByRole("button", { name: "Test alert" })).toBeVisible();
		expect(screen.queryByRole("switch")).toBeNull();
	});

	test.each(["admin", "operator"])("an %s has every screen and section", async (role) => {
		const venue = await aVenue();
		const logins = {
			...venue.restaurant.logins,
			operator: await venue.server.addOperator([venue.restaurant]),
		};

		await openSection("Account", { venue, login: logins[role] });

		expect(offered(SCREENS)).toEqual(SCREENS);
		expect(offered(SECTIONS)).toEqual(SECTIONS);
	});

	test("a staff tablet never asks for sales or zones", async () => {
		const { network, clock } = await openApp({ role: "staff" });

		for (const name of offered(SCREENS)) await openTab(name);
		await clock.advance(MINUTE);

		expect(network.requests.filter(({ url }) => ["/sales", "/zones"].includes(url))).toEqual([]);
	});
});
