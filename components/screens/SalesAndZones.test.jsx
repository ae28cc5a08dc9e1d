import { DAY, MINUTE, SECOND } from "@passbell/domain/time.js";
import { fireEvent, screen } from "@testing-library/react-native";
import { sell } from "../../dev/testing/webAdmin.js";
import { NOW } from "../../dev/testing/ruleFixtures.js";
import { killApp, openApp, openTab, showApp, tap } from "../../dev/testing/testApp.jsx";
import { aVenue, settle } from "../../dev/testing/testTablet.js";

const salesRequestFor = (range) => (request) => request.params?.range === range;

/** £50 ten days ago, £30 yesterday, and today a £15 delivery and a £5 pickup. */
async function openSales() {
	const venue = await aVenue({ now: NOW - 10 * DAY });
	await sell(venue.restaurant, 50_00);
	venue.clock.set(NOW - DAY);
	await sell(venue.restaurant, 30_00);
	venue.clock.set(NOW);
	await sell(venue.restaurant, 15_00, { type: "delivery" });
	await sell(venue.restaurant, 5_00);

	const rig = await openApp({ venue });
	await openTab("Sales");
	await screen.findByLabelText("Daily gross chart");
	return rig;
}

/** @param share how far along the chart the finger lands, from 0 to 1 */
function tapChart(share) {
	const chart = screen.getByLabelText("Daily gross chart");
	fireEvent(chart, "layout", { nativeEvent: { layout: { width: 700, height: 300 } } });
	fireEvent(chart, "pressIn", { nativeEvent: { locationX: 700 * share } });
	fireEvent.press(chart);
}

async function restartOffline(rig) {
	await rig.clock.advance(SECOND);
	const restarted = killApp(rig);
	restarted.network.cut();
	await rig.clock.advance(10 * MINUTE);
	showApp(restarted);
}

describe("Sales", () => {
	test.each([
		["Today", "Friday 5 June", "£20.00", 2, "£10.00"],
		["7 days", "30 May – 5 June", "£50.00", 3, "£16.67"],
		["30 days", "7 May – 5 June", "£100.00", 4, "£25.00"],
	])("%s shows the figures of %s", async (range, dates, gross, count, average) => {
		await openSales();

		await openTab(range);

		expect(await screen.findByText(dates)).toBeVisible();
		expect(screen.getByLabelText(`Gross: ${gross}`)).toBeVisible();
		expect(screen.getByLabelText(`Orders: ${count}`)).toBeVisible();
		expect(screen.getByLabelText(`Average order: ${average}`)).toBeVisible();
	});

	test("gross is split by order type", async () => {
		await openSales();

		expect(screen.getByLabelText("Delivery: £15.00, 30%, 1 order")).toBeVisible();
		expect(screen.getByLabelText("Pickup: £35.00, 70%, 2 orders")).toBeVisible();
		expect(screen.getByLabelText("Dine-in: £0.00, 0%, 0 orders")).toBeVisible();
	});

	test("a tap on a bar shows that day's figures", async () => {
		await openSales();

		tapChart(5.5 / 7);

		expect(await screen.findByText("Thu 4 Jun · £30.00 · 1 order")).toBeVisible();
	});

	test("an arrow steps to the day before", async () => {
		await openSales();

		await tap("Previous day");

		expect(await screen.findByText("Thu 4 Jun · £30.00 · 1 order")).toBeVisible();
	});

	test("today's chart is by the hour", async () => {
		await openSales();

		await openTab("Today");

		expect(await screen.findByText("19:00 to 19:59 · £20.00 · 2 orders")).toBeVisible();
	});

	test("yen have no decimals", async () => {
		const { restaurant } = await openApp({
			venue: await aVenue({ currency: "JPY", locale: "en-US" }),
		});
		await sell(restaurant, 1250);

		await openTab("Sales");

		expect(await screen.findByLabelText("Gross: ¥1,250")).toBeVisible();
	});

	test("a restaurant without sales is told so", async () => {
		await openApp();

		await openTab("Sales");

		expect(await screen.findByText("No sales in the last 7 days")).toBeVisible();
	});

	test("a sale is counted while the screen is in view", async () => {
		const { restaurant } = await openSales();

		await sell(restaurant, 7_00);

		expect(await screen.findByLabelText("Gross: £57.00")).toBeVisible();
	});

	test("a sale costs no query once the screen is left", async () => {
		const { restaurant, network } = await openSales();
		await openTab("Orders");

		await sell(restaurant, 7_00);
		await settle();

		expect(network.requests.filter(salesRequestFor("7d"))).toHaveLength(1);
	});

	test("a sale made while the screen was left is counted on return", async () => {
		const { restaurant } = await openSales();
		await openTab("Orders");
		await sell(restaurant, 7_00);

		await openTab("Sales");

		expect(await screen.findByLabelText("Gross: £57.00")).toBeVisible();
	});

	test("a range that is still loading shows no other range's figures", async () => {
		const { network } = await openSales();
		network.holdNextReply(salesRequestFor("30d"));

		await openTab("30 days");

		expect(await screen.findByText("Loading sales…")).toBeVisible();
		expect(screen.queryByLabelText(/^Gross/)).toBeNull();
	});

	test("Try again loads a range that failed", async () => {
		const { network } = await openSales();
		network.cut();
		await openTab("Today");
		await screen.findByText("Couldn’t load sales");
		network.restore();

		await tap("Try again");

		expect(await screen.findByLabelText("Gross: £20.00")).toBeVisible();
	});

	test("offline, the last figures show with their age", async () => {
		await restartOffline(await openSales());

		await openTab("Sales");

		expect(await screen.findByText("Not updated since 19:00")).toBeVisible();
		expect(screen.getByLabelText("Gross: £50.00")).toBeVisible();
	});
});

describe("Delivery zones", () => {
	const CENTRE = { name: "Centre", fee: 2_50, minOrder: 15_00, active: true };

	async function openZones(zones) {
		const rig = await openApp();
		await rig.restaurant.webAdmin.put("/zones", { zones });
		await openTab("Zones");
		return rig;
	}

	test("a zone shows its fee, its minimum order and that it is active", async () => {
		await openZones([CENTRE]);

		expect(await screen.findByText("Centre")).toBeVisible();
		expect(screen.getByLabelText("Delivery fee: £2.50")).toBeVisible();
		expect(screen.getByLabelText("Minimum order: £15.00")).toBeVisible();
		expect(screen.getByText("Active")).toBeVisible();
	});

	test("a zone turned off in the web admin shows as inactive", async () => {
		const { restaurant } = await openZones([CENTRE]);

		await restaurant.webAdmin.put("/zones", { zones: [{ ...CENTRE, active: false }] });

		expect(await screen.findByText("Inactive")).toBeVisible();
	});

	test("a restaurant without zones is told so", async () => {
		await openZones([]);

		expect(await screen.findByText("No delivery zones")).toBeVisible();
	});

	test("offline, the last list shows", async () => {
		await restartOffline(await openZones([CENTRE]));

		await openTab("Zones");

		expect(await screen.findByText("Centre")).toBeVisible();
	});
});
