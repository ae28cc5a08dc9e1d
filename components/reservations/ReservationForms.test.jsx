import { screen, waitFor, within } from "@testing-library/react-native";
import { on, SATURDAY } from "../../dev/testing/hoursFixtures.js";
import { londonTime } from "../../dev/testing/reservations.js";
import { resizeScreen } from "../../dev/testing/screenSize.js";
import { fill, isInScrollingPart, tap } from "../../dev/testing/testApp.jsx";
import { changeHours } from "../../dev/testing/webAdmin.js";
import { comeBackOnline } from "../../dev/testing/writes.js";
import { openReservations } from "../../dev/testing/reservationsScreen.js";

const BEN = { name: "Ben" };

const list = (title) => within(screen.getByLabelText(`${title} list`));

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

test("the opening hours settle 10:30, and the toast gives the day and time", async () => {
	const { restaurant } = await openReservations();
	await changeHours(restaurant, on(SATURDAY, "17:00–23:00"));
	await tap("Next day");
	await typeBooking("Cleo", "10:30");

	await tap("Save booking");

	expect(await screen.findByText("Cleo · Booked · Tomorrow 22:30")).toBeOnTheScreen();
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
	await screen.findByText("Cleo · Booked · Today 20:00");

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

test("more guests than seats earns a warning before the save, with no table chosen", async () => {
	await openReservations({ ...BEN, partySize: 7 });

	await typeBooking("Cleo", "20:30");

	expect(await screen.findByText("Overbooked: 9 guests at once, with seats for 8")).toBeVisible();
});

test("a booking's table shows although it is no longer on the list", async () => {
	await openReservations({ ...BEN, tableLabel: "T9" });

	await tap("More for Ben");
	await tap("Edit");

	expect(await screen.findByRole("radio", { name: "T9, No longer listed" })).toBeChecked();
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
