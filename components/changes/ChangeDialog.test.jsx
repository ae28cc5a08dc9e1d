import { SECOND } from "@passbell/domain/time.js";
import { screen } from "@testing-library/react-native";
import { BURGER, changeElsewhere, changeOnline, COLA, SALAD } from "../../dev/testing/changes.js";
import { fill, lane, tap } from "../../dev/testing/testApp.jsx";
import { openBoardWith, openDetailOf } from "../../dev/testing/testOrders.js";

async function openEditor(details) {
	const rig = await openDetailOf({ items: [BURGER, SALAD], ...details }, ["accepted"]);
	await tap("More");
	await tap("Change order");
	return rig;
}

test("staff see the refund before they save, and then who changed what", async () => {
	const adjustments = [{ kind: "tax", amount: 192 }];
	const { restaurant } = await openEditor({ adjustments });

	await tap("Remove Salad");
	expect(screen.getByText("Refund £6.48")).toBeVisible();

	await tap("Save changes");
	expect(await screen.findByText(/Removed 1 × Salad/)).toBeVisible();
	expect(screen.getAllByText(restaurant.logins.admin.email)).toHaveLength(2);
});

test("the editor takes over no view of the dialog that it replaces", async () => {
	await openDetailOf({ items: [BURGER] }, ["accepted"]);
	await tap("More");
	const more = screen.getByLabelText("More for #1");

	await tap("Change order");

	expect(more).not.toBeOnTheScreen();
});

test("a dish is added at its last price", async () => {
	const { restaurant, saved } = await openEditor();
	await restaurant.placeOrder({ items: [COLA] });

	await tap("Add a dish");
	await tap(/^Cola/);
	expect(screen.getByText("Collect £4.50")).toBeVisible();

	await tap("Save changes");
	expect((await saved()).items.at(-1)).toMatchObject(COLA);
});

test("a dish can be typed", async () => {
	const { saved } = await openEditor();

	await tap("Add a dish");
	await fill("Search or type a dish", "Soup");
	await tap("New dish: Soup");
	await fill("Price of one (GBP)", "5,5");
	await tap("Done");
	await tap("Save changes");

	expect((await saved()).items.at(-1)).toMatchObject({ name: "Soup", qty: 1, unitPrice: 550 });
});

test("a detail can be emptied, and a time typed", async () => {
	const { saved } = await openEditor({ note: "Knock" });

	await fill("Note", "");
	await fill("Wanted at", "9:30 pm");
	await tap("Save changes");

	expect(await saved()).toMatchObject({ note: null, requestedFor: "2026-06-05T20:30:00.000Z" });
});

test("the last line can't be removed", async () => {
	await openEditor({ items: [BURGER] });

	await tap("Remove Burger");

	expect(screen.getByText(/Cancel the order instead/)).toBeVisible();
	expect(screen.getByRole("button", { name: "Save changes" })).toBeDisabled();
});

test("after another tablet's change, what was typed stays and both are kept", async () => {
	const { restaurant, order, clock, saved } = await openEditor();
	await fill("Allergy", "Nuts");
	await tap("Remove Salad");

	await changeElsewhere(restaurant, order, { items: [COLA, BURGER, SALAD], note: "Knock" });
	await clock.advance(SECOND);
	expect(await screen.findByText(/^Updated elsewhere: Note: Knock · Added 1 × Cola/)).toBeVisible();

	await tap("Save changes");
	expect(await saved()).toMatchObject({
		allergyNote: "Nuts",
		note: "Knock",
		items: [COLA, BURGER],
	});
});

test("the tablet that loses a race sees Updated elsewhere, and what it would replace", async () => {
	const { restaurant, order, network } = await openEditor();
	await fill("Allergy", "Nuts");
	network.dropNudges();
	await changeElsewhere(restaurant, order, { allergyNote: "Sesame" });

	await tap("Save changes");

	expect(await screen.findByText("Not saved: Updated elsewhere: #1")).toBeVisible();
	expect(screen.getByLabelText("Allergy")).toHaveDisplayValue("Nuts");
	expect(screen.getByText("Replaces: Sesame")).toBeVisible();
	expect(screen.queryByRole("button", { name: /^Try again/ })).toBeNull();
});

test("a card says Changed until someone has seen the storefront's change", async () => {
	const { restaurant, order, clock } = await openBoardWith({}, ["accepted"]);

	await changeOnline(restaurant, order, { note: "Knock" });
	await clock.advance(SECOND);
	expect(await lane("Accepted").findByText("Changed")).toBeVisible();

	await tap("Got it: Order #1 was changed");
	expect(lane("Accepted").queryByText("Changed")).toBeNull();
});
