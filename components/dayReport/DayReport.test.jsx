import { DAY, HOUR, SECOND } from "@passbell/domain/time.js";
import { screen } from "@testing-library/react-native";
import DatePicker from "../../dev/standIns/DatePicker.jsx";
import { NOW } from "../../dev/testing/ruleFixtures.js";
import { killApp, openTab, showApp, tap } from "../../dev/testing/testApp.jsx";
import { aKitchenTablet, aPrintingVenue } from "../../dev/testing/testPrinting.js";
import { changeWorkflow, sell } from "../../dev/testing/webAdmin.js";

/** £30 on Thursday, and on Friday evening £15 paid and £5 unpaid. The day ends at 04:00. */
async function openReport(now = NOW) {
	const venue = await aPrintingVenue([]);
	await changeWorkflow(venue.restaurant, { dayEndsAt: 4 });
	venue.clock.set(NOW - DAY);
	await sell(venue.restaurant, 30_00);
	venue.clock.set(NOW);
	await sell(venue.restaurant, 15_00);
	await sell(venue.restaurant, 5_00, { paymentStatus: "unpaid" });
	venue.clock.set(now);

	const rig = await aKitchenTablet({ ...venue, fakes: { ...venue.fakes, DatePicker } });
	await showReport(rig);
	return rig;
}

async function showReport(rig) {
	showApp(rig);
	await openTab("Sales");
	await openTab("Day report");
	await screen.findByText("Cashing up");
}

async function reopenOffline(now) {
	const rig = await openReport();
	await rig.pass(SECOND);
	const restarted = killApp(rig);
	restarted.network.cut();
	restarted.clock.set(now);
	await showReport(restarted);
}

async function print() {
	await tap("Print day report");
	await tap("Print on kitchen");
}

test("at 01:00 the report is still Friday's, and says what is unpaid", async () => {
	await openReport(NOW + 6 * HOUR);

	expect(screen.getByText("Today, 5 Jun")).toBeVisible();
	expect(screen.getByLabelText("Still unpaid (1), -£5.00")).toBeVisible();
});

test("an arrow leads to the day before, and none to tomorrow", async () => {
	await openReport();
	expect(screen.getByRole("button", { name: "Next day" })).toBeDisabled();

	await tap("Previous day");

	expect(await screen.findByLabelText("Gross: £30.00")).toBeVisible();
});

test("at 01:00 the calendar does not offer Saturday yet", async () => {
	await openReport(NOW + 6 * HOUR);

	await tap(/^Choose a day/);

	expect(screen.getByRole("button", { name: "5 June 2026" })).toBeEnabled();
	expect(screen.getByRole("button", { name: "6 June 2026" })).toBeDisabled();
});

test("Print puts the day that is shown on paper", async () => {
	const { kitchen } = await openReport();
	await tap("Previous day");
	await screen.findByLabelText("Gross: £30.00");

	await print();

	expect(await screen.findByText("Day report printed on kitchen")).toBeOnTheScreen();
	const [paper] = kitchen.getState().papers;
	expect(paper.lines.map(({ text }) => text)).toContain("Thursday 4 June 2026");
});

test("a printer that confirms nothing is not said to have printed", async () => {
	const { kitchen, kitchenId, workspace, pass } = await openReport();
	kitchen.setState({ isMute: true });
	const abilities = { answersStatus: false, confirmsTickets: false };
	await workspace.printing.setup.amendPrinter(kitchenId, abilities);

	await print();
	await pass(3 * SECOND);

	expect(await screen.findByText("Day report sent to kitchen")).toBeOnTheScreen();
});

test("a printer that can't print says why", async () => {
	const { kitchen } = await openReport();
	kitchen.setState({ isCoverOpen: true });

	await print();

	expect(await screen.findByText(/^Day report not printed on kitchen. Cover open/)).toBeVisible();
});

test("offline, the last report is not passed off as a later day's", async () => {
	await reopenOffline(NOW + DAY);

	expect(screen.getByText("Fri 5 Jun")).toBeVisible();
});

test("offline, Print warns of the report's age", async () => {
	await reopenOffline(NOW + HOUR);

	await tap("Print day report");

	expect(await screen.findByText("These figures have not been updated since 19:00.")).toBeVisible();
});
