import { screen } from "@testing-library/react-native";
import { FRIDAY, on, SATURDAY, SUNDAY } from "../../dev/testing/hoursFixtures.js";
import { enter, openHours, save } from "../../dev/testing/hoursScreen.js";
import { fill, isInScrollingPart, tap } from "../../dev/testing/testApp.jsx";
import { settle } from "../../dev/testing/testTablet.js";
import { savedWeek, savedWorkflow } from "../../dev/testing/webAdmin.js";

const LATE_FRIDAY = [on(FRIDAY, "18:00–24:00"), on(SATURDAY, "00:00–02:00", "12:00–23:00")];

test("on a new restaurant, Friday's late hours outlast the typing of Saturday's", async () => {
	const { restaurant } = await openHours();

	await enter("Friday", "18", "2");
	await tap("Split at midnight");
	await enter("Saturday", "12", "23");
	await save();

	expect(await savedWeek(restaurant)).toEqual(expect.arrayContaining(LATE_FRIDAY));
});

test("an earlier close shortens the late hours", async () => {
	const { restaurant } = await openHours(...LATE_FRIDAY);

	await fill("Friday closes", "1");
	await tap("Split at midnight");
	await save();

	expect(await savedWeek(restaurant)).toContainEqual(on(SATURDAY, "00:00–01:00", "12:00–23:00"));
});

test("when Friday is copied to Saturday, both nights keep their late hours", async () => {
	const { restaurant } = await openHours(...LATE_FRIDAY, on(SUNDAY));

	await tap("Copy Friday to other days");
	await tap("Saturday", "checkbox");
	await tap("Copy hours");
	await save();

	const week = await savedWeek(restaurant);
	expect(week).toContainEqual(on(SATURDAY, "00:00–02:00", "18:00–24:00"));
	expect(week).toContainEqual(on(SUNDAY, "00:00–02:00"));
});

test("for the lowest row too, Split can't be scrolled out of view", async () => {
	await openHours();

	await enter("Sunday", "18", "2");

	const split = await screen.findByRole("button", { name: "Split at midnight" });
	expect(isInScrollingPart(split)).toBe(false);
});

test("late hours are removed on their own night's row", async () => {
	const { restaurant } = await openHours(...LATE_FRIDAY);

	await tap("Remove Friday hours after midnight");
	await save();

	expect(await savedWeek(restaurant)).toContainEqual(on(SATURDAY, "12:00–23:00"));
});

test("late hours that would be the next day's fourth interval hold back the save", async () => {
	await openHours(on(SATURDAY, "08:00–10:00", "12:00–15:00", "18:00–22:00"));
	await enter("Friday", "18", "2");

	await tap("Split at midnight");

	expect(screen.getByText(/^Saturday can have 3 intervals/)).toBeVisible();
	expect(screen.getByRole("button", { name: "Save hours" })).toBeDisabled();
});

test.each([
	["End the day at 02:00", 2],
	["Keep 00:00", 0],
])("after late hours are saved, %s leaves the day ending at hour %i", async (answer, dayEndsAt) => {
	const { restaurant } = await openHours(...LATE_FRIDAY);
	await fill("Friday opens", "17");
	await save();

	await tap(answer);
	await settle();

	expect(await savedWorkflow(restaurant)).toMatchObject({ dayEndsAt });
});
