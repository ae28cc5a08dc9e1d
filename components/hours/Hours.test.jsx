import { SECOND } from "@passbell/domain/time.js";
import { screen } from "@testing-library/react-native";
import { FRIDAY, MONDAY, on, TUESDAY } from "../../dev/testing/hoursFixtures.js";
import { enter, openHours, save } from "../../dev/testing/hoursScreen.js";
import { changeHours, savedWeek } from "../../dev/testing/webAdmin.js";
import { fill, openSettings, openTab, tap, user } from "../../dev/testing/testApp.jsx";
import { settle } from "../../dev/testing/testTablet.js";

async function typeWithoutLeaving(label, text) {
	await user.clear(screen.getByLabelText(label));
	await user.type(screen.getByLabelText(label), text, { skipBlur: true });
	await settle();
}

describe("editing", () => {
	test("lunch and dinner are saved, however their times are typed", async () => {
		const { restaurant } = await openHours();

		await enter("Monday", "1130", "15");
		await tap("Add hours on Monday");
		await enter("Monday interval 2", "5:30 pm", "22.00");
		await save();

		expect(await savedWeek(restaurant)).toContainEqual(on(MONDAY, "11:30–15:00", "17:30–22:00"));
	});

	test("leaving a field shows how its time was read", async () => {
		await openHours();

		await fill("Monday opens", "930");

		expect(screen.getByLabelText("Monday opens")).toHaveDisplayValue("09:30");
	});

	test("a time is saved without leaving its field", async () => {
		const { restaurant } = await openHours();

		await typeWithoutLeaving("Monday closes", "22");
		await save();

		expect(await savedWeek(restaurant)).toContainEqual(on(MONDAY, "00:00–22:00"));
	});

	test("closing today is saved, and shows as closed now", async () => {
		const { restaurant } = await openHours();

		await tap("Open on Friday", "checkbox");
		await save();

		expect(await savedWeek(restaurant)).toContainEqual(on(FRIDAY));
		expect(screen.getByText("Closed now")).toBeVisible();
	});

	test("a day that is opened again gets its times back", async () => {
		await openHours();
		await fill("Monday opens", "09:00");

		await tap("Open on Monday", "checkbox");
		await tap("Open on Monday", "checkbox");

		expect(screen.getByLabelText("Monday opens")).toHaveDisplayValue("09:00");
	});

	test("removing lunch leaves dinner", async () => {
		const { restaurant } = await openHours(on(MONDAY, "11:00–15:00", "18:00–22:00"));

		await tap("Remove Monday hours");
		await save();

		expect(await savedWeek(restaurant)).toContainEqual(on(MONDAY, "18:00–22:00"));
	});

	test("a day takes no fourth interval", async () => {
		await openHours(on(MONDAY, "08:00–10:00", "11:00–15:00", "18:00–22:00"));

		expect(screen.getByRole("button", { name: "Add hours on Monday" })).toBeDisabled();
	});

	test("a day is copied to the chosen days only", async () => {
		const { restaurant } = await openHours(on(MONDAY, "11:00–15:00"));

		await tap("Copy Monday to other days");
		await tap("Friday", "checkbox");
		await tap("Copy hours");
		await save();

		const week = await savedWeek(restaurant);
		expect(week).toContainEqual(on(FRIDAY, "11:00–15:00"));
		expect(week).toContainEqual(on(TUESDAY, "00:00–24:00"));
	});

	test("Discard, once confirmed, goes back to the saved hours", async () => {
		await openHours();
		await fill("Monday opens", "09:00");

		await tap("Discard");
		await screen.findByText("Discard changes?");
		await tap("Discard");

		expect(await screen.findByLabelText("Monday opens")).toHaveDisplayValue("00:00");
	});
});

describe("faults", () => {
	test.each([
		["25", "22", "Opening time must be a 24-hour time, such as 18:30"],
		["18", "18", "Close must be after open"],
		["14", "22", "Intervals may not overlap"],
	])("after a lunch until 15:00, %s to %s is told: %s", async (open, close, message) => {
		await openHours(on(MONDAY, "11:00–15:00", "18:00–22:00"));

		await enter("Monday interval 2", open, close);

		expect(await screen.findByText(message)).toBeVisible();
	});

	test("a half-typed time is not called wrong", async () => {
		await openHours(on(MONDAY, "11:00–15:00"));

		await typeWithoutLeaving("Monday closes", "2");

		expect(screen.queryByText("Close must be after open")).toBeNull();
	});

	test("a blank time holds back the save, which names its day", async () => {
		await openHours(on(TUESDAY));
		await tap("Add hours on Tuesday");

		await tap("Save hours");

		expect(await screen.findByText("Check the times on Tuesday")).toBeVisible();
		expect(screen.getByText("Opening time is required")).toBeVisible();
	});
});

describe("unsaved edits", () => {
	test("stay during a visit to the board", async () => {
		await openHours();
		await fill("Monday opens", "09:00");

		await openTab("Orders");
		await openSettings("Opening hours");

		expect(screen.getByLabelText("Monday opens")).toHaveDisplayValue("09:00");
	});

	test("stay when the web admin changes the week, while the other days follow it", async () => {
		const { restaurant } = await openHours();
		await fill("Monday opens", "09:00");

		await changeHours(restaurant, on(MONDAY, "10:00–20:00"), on(TUESDAY, "12:15–20:00"));

		expect(await screen.findByDisplayValue("12:15")).toBeVisible();
		expect(screen.getByLabelText("Monday opens")).toHaveDisplayValue("09:00");
	});

	test("are saved without undoing a change that this tablet hasn't heard of", async () => {
		const { restaurant, network } = await openHours();
		await fill("Monday opens", "09:00");
		network.dropNudges();
		await changeHours(restaurant, on(TUESDAY));

		await save();

		expect(await savedWeek(restaurant)).toContainEqual(on(TUESDAY));
	});

	test("can be saved again after a save has failed", async () => {
		const { restaurant, network } = await openHours();
		await fill("Monday opens", "09:00");
		network.dropNextWrite();
		await tap("Save hours");
		await screen.findByText(/^Not saved/);

		await save();

		expect(await savedWeek(restaurant)).toContainEqual(on(MONDAY, "09:00–24:00"));
	});

	test("are no longer unsaved once Try again has saved them", async () => {
		const { network } = await openHours();
		await fill("Monday opens", "9am");
		network.dropNextWrite();
		await tap("Save hours");

		await tap("Try again");

		expect(screen.queryByText("Unsaved changes")).toBeNull();
	});

	test("stay if they were made after the save that is tried again", async () => {
		const { network } = await openHours();
		await fill("Monday opens", "09:00");
		network.dropNextWrite();
		await tap("Save hours");
		await fill("Tuesday opens", "10:00");

		await tap("Try again");

		expect(screen.getByLabelText("Tuesday opens")).toHaveDisplayValue("10:00");
	});

	test("wait, locked, while the tablet is offline", async () => {
		const { network, clock } = await openHours();
		await fill("Monday opens", "09:00");

		network.cut();
		await clock.advance(3 * SECOND);
		await screen.findByText(/^Offline/);

		expect(screen.getByDisplayValue("09:00")).toBeDisabled();
		expect(screen.getByRole("button", { name: "Save hours" })).toBeDisabled();
	});
});
