import { screen } from "@testing-library/react-native";
import DatePicker from "../../dev/standIns/DatePicker.jsx";
import { onDate } from "../../dev/testing/hoursFixtures.js";
import { enter } from "../../dev/testing/hoursScreen.js";
import { FRIDAY, londonTime, reserveElsewhere, SATURDAY } from "../../dev/testing/reservations.js";
import { openApp, openSettings, tap } from "../../dev/testing/testApp.jsx";
import { savedSpecialDays, setSpecialDays } from "../../dev/testing/webAdmin.js";

async function openSpecialDays(...days) {
	const rig = await openApp({ parts: { DatePicker } });
	await setSpecialDays(rig.restaurant, ...days);
	await openSettings("Opening hours");
	return rig;
}

async function addOn(day) {
	await tap("Add special day");
	await tap(/^Choose a day/);
	await tap(day);
	await tap("Done");
}

test("a date is closed", async () => {
	const { restaurant } = await openSpecialDays();

	await addOn("20 June 2026");
	await tap("Save day");

	expect(await screen.findByRole("button", { name: "Edit Saturday 20 June" })).toBeVisible();
	expect(await savedSpecialDays(restaurant)).toEqual([onDate("2026-06-20")]);
});

describe("a date that is given hours past midnight", () => {
	beforeEach(async () => {
		await openSpecialDays();
		await tap("Add special day");
		await tap("Other hours", "radio");
		await enter("Special day", "20", "3");
		await tap("Split at midnight");
		await tap("Save day");
	});

	test("offers to end the day later", async () => {
		expect(await screen.findByRole("button", { name: "End the day at 03:00" })).toBeVisible();
	});

	test("is listed as one night", async () => {
		await tap("Keep 00:00");

		expect(await screen.findByText("20:00–03:00")).toBeVisible();
	});
});

test("a special day gets its usual hours back", async () => {
	const { restaurant } = await openSpecialDays(onDate(SATURDAY));

	await tap("Edit Saturday 6 June");
	await tap("Usual hours", "radio");
	await tap("Save day");

	await screen.findByText("Special day removed");
	expect(await savedSpecialDays(restaurant)).toEqual([]);
});

test("closing a day lists the orders and bookings that it already has", async () => {
	const { restaurant } = await openSpecialDays();
	await restaurant.placeOrder({ requestedFor: londonTime("19:00", SATURDAY) });
	await restaurant.placeOrder({ requestedFor: londonTime("22:00", FRIDAY) });
	await reserveElsewhere(restaurant, { time: londonTime("20:00", SATURDAY) });

	await tap("Add special day");

	expect(await screen.findByText("6 Jun 19:00 · Order #1")).toBeVisible();
	expect(await screen.findByText("6 Jun 20:00 · Booking for 2")).toBeVisible();
	expect(screen.getByText(/^You will be closed for 1 order and 1 booking/)).toBeVisible();
});

test("a day that has passed can't be saved", async () => {
	await openSpecialDays();

	await addOn("4 June 2026");

	expect(screen.getByText("That day has passed")).toBeVisible();
	expect(screen.getByRole("button", { name: "Save day" })).toBeDisabled();
});

test("the board says when a restaurant that is closed for the day opens again", async () => {
	const { restaurant } = await openApp({ role: "staff" });

	await setSpecialDays(restaurant, onDate(FRIDAY), onDate(SATURDAY, "12:00–15:00"));

	expect(await screen.findByText(/^Closed until 12:00 tomorrow/)).toBeVisible();
});
