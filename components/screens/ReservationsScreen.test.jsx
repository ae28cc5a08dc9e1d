import { SECOND } from "@passbell/domain/time.js";
import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import DatePicker from "../../dev/standIns/DatePicker.jsx";
import {
	listTables,
	londonTime,
	reservationsOnServer,
	reserveElsewhere,
	SATURDAY,
} from "../../dev/testing/reservations.js";
import { resizeScreen } from "../../dev/testing/screenSize.js";
import {
	fill,
	isInScrollingPart,
	killApp,
	openApp,
	openTab,
	showApp,
	tap,
	user,
} from "../../dev/testing/testApp.jsx";
import { comeBackOnline } from "../../dev/testing/writes.js";
import { aVenue } from "../../dev/testing/testTablet.js";

const BEN = { name: "Ben" };
const CLEO = { name: "Cleo", time: londonTime("21:00") };

async function openReservations(...reservations) {
	const venue = await aVenue();
	await listTables(venue.restaurant, "T1", "T2");
	for (const fields of reservations) await reserveElsewhere(venue.restaurant, fields);
	const rig = await openApp({ venue, parts: { DatePicker } });
	await openTab("Reservations");
	return rig;
}

const list = (title) => within(screen.getByLabelText(`${title} list`));
const isDayRequest = ({ url, method }) => url === "/reservations" && method === "get";

async function statesOnServer(restaurant) {
	return (await reservationsOnServer(restaurant)).map(({ state }) => state);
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

	test("a search narrows the lists", async () => {
		await openReservations(BEN, CLEO);

		await tap("Search this day");
		await fill("Name, table or phone", "cle");

		expect(screen.getByText("Cleo")).toBeVisible();
		expect(screen.queryByText("Ben")).toBeNull();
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

	test("tomorrow's booking has no Seat button in its row", async () => {
		await openReservations({ ...BEN, time: londonTime("20:00", SATURDAY) });

		await tap("Next day");

		expect(await screen.findByText("Ben")).toBeVisible();
		expect(screen.queryByRole("button", { name: "Seat Ben" })).toBeNull();
	});
});

describe("forms", () => {
	async function typeBooking(name, time) {
		await tap("Add booking");
		await fill("Name", name);
		await fill("Time", time);
	}

	test("a booking for a day from the calendar is shown on that day", async () => {
		await openReservations();
		await typeBooking("Cleo", "7:30 pm");

		await tap(/^Choose a day/);
		await tap("12 June 2026");
		await tap("Done");
		await tap("Save booking");

		expect(await screen.findByText("19:30")).toBeVisible();
		expect(screen.getByText("Friday 12 June")).toBeVisible();
	});

	test("a time in the past is refused, at its field and beside the buttons", async () => {
		await openReservations();
		await typeBooking("Cleo", "18:00");

		await tap("Save booking");

		expect(await screen.findByText("A booking can’t be in the past")).toBeVisible();
		expect(isInScrollingPart(screen.getByText(/^Not saved.*be in the past/))).toBe(false);
	});

	test("the fields are locked while a save is under way", async () => {
		const { network } = await openReservations();
		await typeBooking("Cleo", "20:00");
		network.holdNextWrite();

		await tap("Save booking");

		expect(screen.getByLabelText("Name")).toBeDisabled();
		expect(screen.getByRole("radio", { name: "4" })).toBeDisabled();
	});

	test("a failed save says why and keeps what was typed", async () => {
		const { network } = await openReservations();
		await typeBooking("Cleo", "20:00");
		network.dropNextWrite();

		await tap("Save booking");

		expect(await screen.findByText(/^Not saved: It didn’t get through/)).toBeVisible();
		expect(screen.getByLabelText("Name")).toHaveDisplayValue("Cleo");
	});

	test("closing a form whose reply was lost says that it may have been saved, then that it was", async () => {
		const rig = await openReservations();
		await typeBooking("Cleo", "20:00");
		rig.network.loseNextWriteReply();
		rig.network.cut();
		await tap("Save booking");

		await tap("Go back");
		expect(screen.getByText("May have been saved")).toBeVisible();
		await tap("Close the form");
		await comeBackOnline(rig);

		expect(await screen.findByText("Done: Add a booking for Cleo")).toBeVisible();
	});

	test("a late answer to one form leaves the next one open", async () => {
		const { network } = await openReservations();
		await typeBooking("Cleo", "20:00");
		const reply = network.holdNextWrite();
		await tap("Save booking");
		await tap("Go back");
		await tap("Close the form");
		await typeBooking("Dev", "21:00");

		reply.release();
		await screen.findByText("Cleo · Booked");

		expect(screen.getByLabelText("Name")).toHaveDisplayValue("Dev");
	});

	test("a form closes when Try again saves it, so that it can't be saved twice", async () => {
		const { network } = await openReservations();
		await typeBooking("Cleo", "20:00");
		network.dropNextWrite();
		await tap("Save booking");

		await tap("Try again");

		expect(screen.queryByLabelText("Name")).toBeNull();
	});

	test("a held table earns its warning before the save", async () => {
		await openReservations({ ...BEN, tableLabel: "T2" });
		await typeBooking("Cleo", "20:30");

		await tap("T2, 4 seats, Held 20:00", "radio");

		expect(await screen.findByText("T2 is also held for Ben at 20:00")).toBeVisible();
	});

	test("a late booking can still be given a table", async () => {
		const { clock } = await openReservations(BEN);
		clock.set(londonTime("20:20"));

		await tap("More for Ben");
		await tap("Edit");
		await tap(/^T1/, "radio");
		await tap("Save booking");

		expect(await screen.findByText("2 · T1")).toBeVisible();
	});

	test("a walk-in is offered only the free tables", async () => {
		await openReservations({ kind: "walkin", tableLabel: "T1" });

		await tap("Add walk-in");

		expect(await screen.findByRole("radio", { name: /^T2/ })).toBeVisible();
		expect(screen.queryByRole("radio", { name: /^T1/ })).toBeNull();
	});

	test("a tap on a free table starts a walk-in there", async () => {
		await openReservations();

		await tap("T2, 4 seats, Free");
		await tap("Seat party");

		expect(await screen.findByRole("button", { name: "T2, 4 seats, Seated" })).toBeVisible();
	});

	test("in portrait, a new walk-in brings its list forward", async () => {
		resizeScreen({ width: 800, height: 1280 });
		await openReservations(BEN);

		await tap("Add walk-in");
		await tap("Seat party");

		await waitFor(() => expect(list("Walk-ins").getByText("Party of 2")).toBeVisible());
	});
});
