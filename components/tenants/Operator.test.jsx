import { MINUTE } from "@passbell/domain/time.js";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { operatorsTablet, takeOrdersFor } from "../../dev/testing/operators.js";
import { openSettings, openTab, showApp, tap } from "../../dev/testing/testApp.jsx";
import { aVenue, signedInTablet } from "../../dev/testing/testTablet.js";
import { HEALTH_INTERVAL } from "../../stores/session/tenantList.js";

const SCROLLED_DOWN = {
	contentOffset: { x: 0, y: 50 },
	contentSize: { width: 700, height: 200 },
	layoutMeasurement: { width: 700, height: 150 },
};

const row = (name) => screen.getByRole("button", { name });
const namesInOrder = () =>
	screen.getAllByRole("button", { name: /^Café/ }).map(({ props }) => props.accessibilityLabel);
const pass = (rig, time) => act(() => rig.pass(time));
const pause = ({ webAdmin }) => webAdmin.post("/pause", { minutes: null });
const close = ({ webAdmin }) => webAdmin.put("/opening-hours", { days: [] });

async function someCafes(first, ...others) {
	const venue = await aVenue({ name: first });
	const added = await Promise.all(others.map((name) => venue.server.addRestaurant({ name })));
	return { venue, cafes: [venue.restaurant, ...added] };
}

async function openPicker({ venue, cafes }) {
	const rig = showApp(await operatorsTablet(venue, ...cafes.slice(1)));
	await screen.findByText(`${cafes.length} restaurants`);
	return rig;
}

describe("the picker", () => {
	async function twoClosedCafes() {
		const group = await someCafes("Café A", "Café B");
		await Promise.all(group.cafes.map(close));
		return { rig: await openPicker(group), second: group.cafes[1] };
	}

	test("says what is wrong with each restaurant, and puts a closed one last", async () => {
		const group = await someCafes("Café A", "Café B", "Café C", "Café D");
		const [closed, paused, withoutTablet, ignoring] = group.cafes;
		await Promise.all([close(closed), pause(paused), withoutTablet.webAdmin.get("/orders")]);
		await Promise.all([ignoring.placeOrder(), ignoring.placeOrder()]);
		await group.venue.clock.advance(40 * MINUTE);

		await openPicker(group);

		expect(namesInOrder()).toEqual(["Café D", "Café C", "Café B", "Café A"]);
		expect(row("Café D")).toHaveTextContent(/2 orders waiting, oldest 40 min/);
		expect(row("Café C")).toHaveTextContent(/Tablet last seen 40 min ago/);
		expect(row("Café B")).toHaveTextContent(/Paused/);
		expect(row("Café A")).toHaveTextContent(/Closed/);
		expect(screen.getByText("3 need attention")).toBeVisible();
	});

	test("moves new trouble to the top, where it ignores a tap that was meant for another", async () => {
		const { rig, second } = await twoClosedCafes();
		await pause(second);
		await pass(rig, HEALTH_INTERVAL);

		await tap("Café B");

		expect(namesInOrder()).toEqual(["Café B", "Café A"]);
	});

	test.each(["touchStart", "scroll"])(
		"tells of new trouble without moving a row after a %s",
		async (event) => {
			const { rig, second } = await twoClosedCafes();
			fireEvent(screen.getByLabelText("Restaurants"), event, { nativeEvent: SCROLLED_DOWN });

			await pause(second);
			await pass(rig, HEALTH_INTERVAL);

			expect(row("Café B")).toHaveTextContent(/Paused/);
			expect(namesInOrder()).toEqual(["Café A", "Café B"]);
		},
	);

	test("asks for nothing while the app is in the background", async () => {
		const { rig } = await twoClosedCafes();
		await act(rig.leaveApp);
		rig.network.requests.length = 0;

		await pass(rig, MINUTE);

		expect(rig.network.requests).toEqual([]);
	});

	test("tells two restaurants of one name apart by their ids", async () => {
		const group = await someCafes("Café Roma", "Café Roma");

		await openPicker(group);

		for (const { id } of group.cafes) {
			expect(screen.getByText(new RegExp(`^ID ${id.slice(0, 8)}`))).toBeVisible();
		}
	});
});

describe("an operator's board", () => {
	test("says that nobody is watching, until Take orders on this tablet", async () => {
		showApp(await operatorsTablet(await aVenue()));
		await screen.findByText(/^Nobody is watching/);

		await tap("Take orders on this tablet");

		expect(screen.queryByText(/only looking/i)).toBeNull();
	});

	test("offers no Reprint while it only looks", async () => {
		const rig = await operatorsTablet(await signedInTablet());
		await rig.placeOrder();
		showApp(rig);

		await tap(/^#1/);

		expect(await screen.findByRole("button", { name: "Reject" })).toBeVisible();
		expect(screen.queryByRole("button", { name: "Reprint" })).toBeNull();
	});

	test("leaves a booking unseen for the restaurant when it only looks at it", async () => {
		const rig = await operatorsTablet(await aVenue());
		await rig.restaurant.placeBooking({ name: "Cleo" });
		showApp(rig);
		await openTab("Reservations");

		fireEvent.press(await screen.findByText("Cleo"));
		await tap("Close");

		expect(await screen.findByRole("tab", { name: "Reservations, 1" })).toBeVisible();
	});

	test("can't clear the restaurant's new bookings while it only looks", async () => {
		const rig = await operatorsTablet(await aVenue());
		await rig.restaurant.placeBooking({ name: "Cleo" });
		showApp(rig);
		await openTab("Reservations");

		await tap("Show what is new online");

		await screen.findByLabelText("Unseen bookings");
		expect(screen.queryByRole("button", { name: "Got it" })).toBeNull();
	});

	test("goes back to only looking from Settings", async () => {
		const rig = await operatorsTablet(await aVenue());
		await takeOrdersFor(rig, rig.restaurant);
		showApp(rig);
		await openSettings("Account");

		await tap("Only look");
		await tap("Stop and only look");

		expect(await screen.findByText(/^Only looking/)).toBeVisible();
	});
});
