import { SECOND } from "@passbell/domain/time.js";
import { fireEvent, screen, within } from "@testing-library/react-native";
import {
	londonTime,
	reservationsOnServer,
	reserveElsewhere,
	SATURDAY,
} from "../../dev/testing/reservations.js";
import { fill, killApp, openTab, showApp, tap, user } from "../../dev/testing/testApp.jsx";
import { openReservations } from "../../dev/testing/reservationsScreen.js";

const BEN = { name: "Ben" };
const CLEO = { name: "Cleo", time: londonTime("21:00") };

const list = (title) => within(screen.getByLabelText(`${title} list`));
const isDayRequest = ({ url, method }) => url === "/reservations" && method === "get";

async function statesOnServer(restaurant) {
	return (await reservationsOnServer(restaurant)).map(({ state }) => state);
}

async function searchFor({ clock }, text) {
	await tap("Search reservations");
	await fill("Name, table or phone", text);
	await clock.advance(SECOND);
}

describe("the day", () => {
	test("a booking made on the storefront arrives live", async () => {
		const { restaurant } = await openReservations();

		await restaurant.placeBooking({ name: "Cleo", partySize: 5 });

		expect(await screen.findByText("Cleo")).toBeVisible();
		expect(screen.getByLabelText("Covers: 5")).toBeVisible();
	});

	test("today's list does not show while another day is loading", async () => {
		const { network } = await openReservations(BEN);
		network.holdNextReply(isDayRequest);

		await tap("Previous day");

		expect(await screen.findByText("Loading reservations…")).toBeVisible();
		expect(screen.queryByText("Ben")).toBeNull();
	});

	test("a day that failed to load can be tried again", async () => {
		const { network } = await openReservations(BEN);
		network.once(isDayRequest, () => Promise.reject(new Error("Network Error")));
		await tap("Previous day");

		await tap("Try again");

		expect(await screen.findByText("No reservations for this day")).toBeVisible();
	});

	test("a list that could not be refreshed says so", async () => {
		const { network, restaurant } = await openReservations(BEN);
		network.once(isDayRequest, () => Promise.reject(new Error("Network Error")));

		await restaurant.placeBooking();

		expect(await screen.findByText(/Couldn’t refresh reservations/)).toBeVisible();
	});

	test("left on today, the view turns over at the restaurant's midnight", async () => {
		const { clock } = await openReservations({ ...CLEO, time: londonTime("12:00", SATURDAY) });
		await tap("Previous day");
		await tap("Today");

		clock.set(londonTime("23:59:59"));
		await clock.advance(SECOND);

		expect(await screen.findByText("Today, Saturday 6 June")).toBeVisible();
		expect(screen.getByText("Cleo")).toBeVisible();
	});

	test("a day of 500 draws only the first rows", async () => {
		await openReservations(...Array(500).fill(BEN));

		expect(await screen.findByLabelText("Covers: 1000")).toBeVisible();
		expect(screen.getAllByText("Ben").length).toBeLessThan(30);
	});

	test("parties from before midnight stay in view after it, with their tables taken", async () => {
		const { clock, restaurant } = await openReservations();
		clock.set(londonTime("23:50"));
		await reserveElsewhere(restaurant, { ...BEN, kind: "walkin", tableLabel: "T1" });
		await reserveElsewhere(restaurant, { ...CLEO, time: londonTime("23:55"), tableLabel: "T2" });
		await screen.findByText("Cleo");

		clock.set(londonTime("23:59:59"));
		await clock.advance(SECOND);

		await screen.findByText("Today, Saturday 6 June");
		const names = ["Complete Ben", "Seat Cleo", "T1, 4 seats, Seated", "T2, 4 seats, Held 23:55"];
		for (const name of names) expect(await screen.findByRole("button", { name })).toBeVisible();
	});

	test("a search lists today's walk-in together with a booking weeks away", async () => {
		const inJuly = { ...CLEO, time: londonTime("20:00", "2026-07-10") };
		const rig = await openReservations(BEN, inJuly, { kind: "walkin", name: "Clem" });

		await searchFor(rig, "cle");

		await screen.findByText("Cleo");
		expect(screen.getByLabelText("Reservations found")).toHaveTextContent(/Clem.*Fri 10 Jul.*Cleo/);
		expect(screen.queryByText("Ben")).toBeNull();
	});

	test("offline, a search still finds tomorrow's booking, and says what it leaves out", async () => {
		const rig = await openReservations({ ...CLEO, time: londonTime("20:00", SATURDAY) });
		rig.network.cut();
		await rig.workspace.watch.check();

		await searchFor(rig, "cle");

		expect(await screen.findByText("Cleo")).toBeVisible();
		expect(screen.getByText(/The days after tomorrow will show/)).toBeVisible();
	});

	test("after a restart offline, the day shows with its actions disabled", async () => {
		const rig = await openReservations(BEN);
		await rig.clock.advance(SECOND);
		const restarted = killApp(rig);
		restarted.network.cut();

		showApp(restarted);
		await openTab("Reservations");

		expect(await screen.findByRole("button", { name: "Seat Ben" })).toBeDisabled();
		expect(screen.getByRole("button", { name: "Add booking" })).toBeDisabled();
	});
});

describe("changing state", () => {
	test("a second tap on Seat does not complete the party", async () => {
		const { restaurant } = await openReservations(BEN);

		await tap("Seat Ben");
		await tap("Complete Ben");

		expect(await statesOnServer(restaurant)).toEqual(["seated"]);
	});

	test("a second tap on Complete does not seat the party that slid under the finger", async () => {
		const { restaurant, clock } = await openReservations(BEN, CLEO);
		await tap("Seat Ben");
		await screen.findByText("Seated");
		await clock.advance(SECOND);

		await tap("Complete Ben");
		await screen.findByText("Completed");
		await tap("Seat Cleo");

		expect(await statesOnServer(restaurant)).toEqual(["completed", "booked"]);
	});

	test("a swipe to the right seats a booking", async () => {
		await openReservations(BEN);

		fireEvent(await screen.findByText("Ben"), "swipeableWillOpen", "right");

		expect(await list("Bookings").findByText("Seated")).toBeVisible();
	});

	test("a swipe to the left leaves the choice to a tap", async () => {
		const { restaurant } = await openReservations(BEN);

		fireEvent(await screen.findByText("Ben"), "swipeableWillOpen", "left");
		await user.press(screen.getByText("No-show", { includeHiddenElements: true }));

		expect(await statesOnServer(restaurant)).toEqual(["no_show"]);
	});

	test("the question about a no-show gives way when the party is seated elsewhere", async () => {
		const { restaurant } = await openReservations();
		const { id } = await reserveElsewhere(restaurant, BEN);
		await tap("More for Ben");
		await tap("No-show");

		await restaurant.webAdmin.post(`/reservations/${id}`, { state: "seated" });

		expect(await screen.findByText("Seated")).toBeVisible();
	});

	test("a booking is cancelled by button, after a question", async () => {
		await openReservations(BEN);

		await tap("More for Ben");
		await tap("Cancel booking");
		await tap("Yes, cancel it");

		expect(await screen.findByText("Ben · Cancelled")).toBeOnTheScreen();
	});

	test("tomorrow's booking offers neither Seat nor No-show, in its row or when opened", async () => {
		await openReservations({ ...BEN, time: londonTime("20:00", SATURDAY) });
		await tap("Next day");

		await tap("More for Ben");

		expect(await screen.findByRole("button", { name: "Cancel booking" })).toBeVisible();
		expect(screen.queryByText(/^(Seat|No-show)$/, { includeHiddenElements: true })).toBeNull();
	});

	test("Undo takes back a Seat", async () => {
		await openReservations(BEN);
		await tap("Seat Ben");

		await tap("Undo: Ben · Seated");

		expect(await list("Bookings").findByText("Booked")).toBeVisible();
	});

	test("a no-show who turns up after all is undone from the detail", async () => {
		const { restaurant, clock } = await openReservations();
		const { id } = await reserveElsewhere(restaurant, BEN);
		await restaurant.webAdmin.post(`/reservations/${id}`, { state: "no_show" });
		await screen.findByText("No-show");
		await clock.advance(SECOND);

		await tap("More for Ben");
		await tap("Undo no-show");

		expect(await statesOnServer(restaurant)).toEqual(["booked"]);
	});

	test("a walk-in added by mistake is undone from the detail", async () => {
		await openReservations({ ...BEN, kind: "walkin" });

		await tap("More for Ben");
		await tap("Undo seating");

		expect(await list("Walk-ins").findByText("Cancelled")).toBeVisible();
	});
});
