import { screen } from "@testing-library/react-native";
import { lane, openSettings, openTab, showApp } from "../testing/testApp.jsx";
import { aVenue } from "../testing/testTablet.js";
import platform from "./format1/platform.json";
import { installUpdatedTablet } from "./updatedTablet.js";

beforeEach(async () => {
	const rig = await installUpdatedTablet(await aVenue({ now: Date.parse(platform.savedAt) }));
	rig.network.cut();
	showApp(rig);
	await screen.findByText("Offline — showing last update 18:59");
});

describe("offline, a tablet that is updated from 1.0.0 shows what it had cached", () => {
	test("its board, with a cancellation that nobody has seen", () => {
		expect(lane("New").getByText("#4")).toBeVisible();
		expect(lane("Accepted").getByText("#6")).toBeVisible();
		expect(lane("Preparing").getByText("#7")).toBeVisible();
		expect(lane("Ready").getByText("#8")).toBeVisible();
		expect(screen.getByText(/#3 was cancelled/)).toBeVisible();
	});

	test.each([
		["Awaiting Payment", "Buzzer 12"],
		["Reservations", "Lena Fischer"],
		["Sales", "£113.50"],
		["Zones", "Old Town"],
	])("%s", async (tab, text) => {
		await openTab(tab);

		expect((await screen.findAllByText(text, { exact: false }))[0]).toBeVisible();
	});

	test("Opening hours", async () => {
		await openSettings("Opening hours");

		expect(await screen.findByLabelText("Thursday opens")).toHaveDisplayValue("17:00");
	});
});
