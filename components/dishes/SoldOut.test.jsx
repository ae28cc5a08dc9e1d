import { SECOND } from "@passbell/domain/time.js";
import { screen } from "@testing-library/react-native";
import { BURGER, SALAD, savedSoldOut, sellOut } from "../../dev/testing/changes.js";
import { fill, openApp, tap } from "../../dev/testing/testApp.jsx";
import { openDetailOf } from "../../dev/testing/testOrders.js";

test("two taps from its line mark a dish, and list the open orders that have it", async () => {
	const orders = [[BURGER], [SALAD], [SALAD, { ...BURGER, name: "BURGER" }]].map((items) => ({
		items,
	}));
	const { restaurant } = await openApp({ role: "staff", orders });
	await tap("#1");

	await tap(/Burger/);
	await tap("Sold out today: Burger");

	expect(await savedSoldOut(restaurant)).toMatchObject([{ name: "Burger" }]);
	expect(await screen.findAllByRole("button", { name: /^Open order [13]$/ })).toHaveLength(2);
	expect(screen.getByText("In 2 open orders:")).toBeVisible();
});

test.each([
	["finds a modifier that was ordered", "basil", "Extra basil"],
	["takes a typed name", "Oysters", "Oysters"],
])("Dishes %s", async (_what, typed, name) => {
	const { restaurant } = await openApp({ orders: [{}] });

	await tap("Dishes");
	await fill("Search or type a dish to mark it sold out", typed);
	await tap(`Until further notice: ${name}`);

	expect(await savedSoldOut(restaurant)).toEqual([{ name, until: null }]);
});

test("the board says how many are off, and one tap brings one back", async () => {
	const { restaurant, clock } = await openApp();
	for (const name of ["Burger", "Salad"]) await sellOut(restaurant, name);
	await clock.advance(SECOND);

	await tap("Dishes · 2 off");
	await tap("Bring back: Burger");

	expect(await savedSoldOut(restaurant)).toMatchObject([{ name: "Salad" }]);
});

test("rejecting for sold out offers to mark the dish, and to remove just that line", async () => {
	const { restaurant, saved } = await openDetailOf({ items: [BURGER, SALAD] });
	await tap("Reject");
	await tap("Item sold out", "radio");

	await tap("Mark Salad sold out");
	await tap("Sold out today: Salad");
	await tap("Done");
	await tap("Remove just Salad");
	await tap("Save changes");

	expect(await savedSoldOut(restaurant)).toMatchObject([{ name: "Salad" }]);
	expect(await saved()).toMatchObject({ status: "new", items: [BURGER], amountDue: -600 });
});
