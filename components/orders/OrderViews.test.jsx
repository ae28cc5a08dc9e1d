import { MINUTE, SECOND } from "@passbell/domain/time.js";
import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { fill, killApp, openApp, openTab, showApp, tap } from "../../dev/testing/testApp.jsx";
import { aVenue, reconnect } from "../../dev/testing/testTablet.js";
import { cancelElsewhere, moveElsewhere, TO_READY } from "../../dev/testing/webAdmin.js";

async function placeAndMove({ restaurant }, details, statuses) {
	return moveElsewhere(restaurant, await restaurant.placeOrder(details), ...statuses);
}

describe("Order detail", () => {
	async function openDetailOf(details, venue) {
		const rig = await openApp({ venue, orders: [details] });
		await tap("#1");
		return rig;
	}

	test("lists each item with its modifiers and note", async () => {
		const item = { name: "Lamb flatbread", qty: 2, unitPrice: 1250 };
		await openDetailOf({
			items: [{ ...item, modifiers: ["Pickles", "Mild"], note: "Cut in half" }],
		});

		for (const fact of ["2×", "Lamb flatbread", "Pickles", "Mild", "Cut in half"]) {
			expect(await screen.findByText(fact)).toBeVisible();
		}
	});

	test("sets a modifier in the size and colour of its dish", async () => {
		await openDetailOf({
			items: [{ name: "Burger", qty: 1, unitPrice: 900, modifiers: ["NO onion"] }],
		});

		const { fontSize, color } = StyleSheet.flatten((await screen.findByText("Burger")).props.style);

		expect(screen.getByText("NO onion")).toHaveStyle({ fontSize, color });
	});

	test("spells out an allergy", async () => {
		await openDetailOf({ allergyNote: "peanuts" });

		expect(await screen.findByRole("alert", { name: "Allergy: peanuts" })).toBeVisible();
	});

	test("shows the address and the first name, but not the surname", async () => {
		await openDetailOf({ type: "delivery", customerName: "Priya Nair", address: "14 Example Row" });

		expect(await screen.findByText("14 Example Row")).toBeVisible();
		expect(screen.getByText("Priya")).toBeVisible();
		expect(screen.queryByText(/Nair/)).toBeNull();
	});

	test("shows times on the restaurant's clock", async () => {
		await openDetailOf({}, await aVenue({ now: "2026-04-11T11:38Z", timezone: "Europe/Paris" }));

		expect(await screen.findByText("13:38")).toBeVisible();
	});

	test("names who made each change", async () => {
		const { restaurant } = await openDetailOf({});

		await tap("Accept order 1");

		expect(await screen.findByText(restaurant.logins.admin.email)).toBeVisible();
	});

	test("keeps an undone move in the timeline", async () => {
		await placeAndMove(await openApp(), {}, TO_READY);
		await tap("#1");

		await tap(/^Undo/);

		expect(await screen.findByText("Ready undone")).toBeVisible();
	});

	test("Android's back button closes only the topmost dialog", async () => {
		const { device } = await openDetailOf({});
		await tap("Reject");
		await screen.findByText("Reject #1");

		device.backButton.press();

		expect(await screen.findByText("Timeline")).toBeVisible();
	});

	test("a typed reason is not thrown away without a question", async () => {
		await openDetailOf({});
		await tap("Reject");
		await fill("Reason", "The oven is down");

		await tap("Close");
		await tap("Keep editing");

		expect(await screen.findByDisplayValue("The oven is down")).toBeVisible();
	});
});

describe("a cancellation from elsewhere", () => {
	const NOTICE = /^Order #1 was cancelled/;

	async function openAppAndCancel() {
		const rig = await openApp();
		await cancelElsewhere(rig.restaurant, await placeAndMove(rig, {}, ["accepted"]));
		await screen.findByText(NOTICE);
		return rig;
	}

	test("stays on every screen until it is acknowledged", async () => {
		await openAppAndCancel();
		await openTab("Settings");

		await tap(/^Got it/);

		expect(screen.queryByText(NOTICE)).toBeNull();
	});

	test("shows inside the order's open detail, which covers the banner", async () => {
		const rig = await openApp();
		const order = await placeAndMove(rig, {}, ["accepted"]);
		await tap("#1");

		await cancelElsewhere(rig.restaurant, order, "No driver");

		expect(await screen.findByText("This order is cancelled · No driver")).toBeVisible();
	});

	test("is still there after a restart", async () => {
		const rig = await openAppAndCancel();
		await rig.clock.advance(2 * SECOND);

		showApp(killApp(rig));

		expect(await screen.findByText(NOTICE)).toBeVisible();
	});

	test("does not come back once acknowledged", async () => {
		const rig = await openAppAndCancel();
		await tap(/^Got it/);

		await reconnect(rig);

		expect(rig.workspace.cancellations.getState().notices).toEqual([]);
	});

	test("shows even if it happened offline, to an order from before midnight", async () => {
		const rig = await openApp({ venue: await aVenue({ now: "2026-06-05T23:59+01:00" }) });
		const order = await placeAndMove(rig, {}, ["accepted"]);
		await screen.findByText("#1");
		rig.network.cut();
		await cancelElsewhere(rig.restaurant, order);
		await rig.clock.advance(2 * MINUTE);

		rig.network.restore();
		await rig.clock.advance(3 * SECOND);

		expect(await screen.findByText(NOTICE)).toBeVisible();
	});

	test("is not raised for this tablet's own cancellation", async () => {
		await placeAndMove(await openApp(), {}, ["accepted"]);
		await tap("#1");
		await tap("More");
		await tap("Cancel order");
		await tap("No driver", "radio");
		await tap("Confirm");

		await tap("Close");

		expect(await screen.findByText("All caught up")).toBeVisible();
		expect(screen.queryByText(NOTICE)).toBeNull();
	});
});

test("Dishes counts each dish that is still to cook", async () => {
	const rig = await openApp();
	await placeAndMove(rig, {}, ["accepted"]);
	await placeAndMove(rig, {}, ["accepted", "preparing"]);

	await tap("Dishes");

	expect(await screen.findByLabelText("4 Margherita")).toBeVisible();
});
