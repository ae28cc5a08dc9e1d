import { MINUTE } from "@passbell/domain/time.js";
import { screen } from "@testing-library/react-native";
import { lane, openApp, showApp, tap } from "../../dev/testing/testApp.jsx";
import { openBoardWith } from "../../dev/testing/testOrders.js";
import { aKitchen, anAcceptedOrder } from "../../dev/testing/testPrinting.js";
import { TO_READY } from "../../dev/testing/webAdmin.js";

test("a card shows number, age, type, first name, item count and total", async () => {
	await openApp({ orders: [{ type: "pickup", customerName: "Dr. Xavier Blom" }] });

	for (const fact of ["#1", "0:00", "Pickup", "Xavier", "2 items", "£19.00"]) {
		expect(lane("New").getByText(fact)).toBeVisible();
	}
});

test("a delivery's card shows its street", async () => {
	await openApp({ orders: [{ type: "delivery", address: "Flat 2, 14 Example Row, London" }] });

	expect(lane("New").getByText("14 Example Row")).toBeVisible();
});

test("a tap on the total opens the order too", async () => {
	await openApp({ orders: [{}] });

	await tap("£19.00");

	expect(await screen.findByText("Timeline")).toBeVisible();
});

describe("chips", () => {
	test("an allergy and a note each have one", async () => {
		await openApp({ orders: [{ allergyNote: "peanuts", note: "Ring twice" }] });

		expect(lane("New").getByText("Allergy")).toBeVisible();
		expect(lane("New").getByText("Note")).toBeVisible();
	});

	test("a note has none once the food has left", async () => {
		await openBoardWith({ note: "Ring twice" }, [...TO_READY, "collected"]);

		await lane("Out/Collected").findByText("#1");

		expect(screen.queryByText("Note")).toBeNull();
	});

	test("a printed ticket is mentioned in the detail, and not on the card", async () => {
		const rig = await aKitchen();
		await anAcceptedOrder(rig.restaurant);
		showApp(rig);

		await tap("#1");

		await screen.findByText("Printed");
		expect(screen.getAllByText("Printed", { includeHiddenElements: true })).toHaveLength(1);
	});
});

describe("the due time", () => {
	test("shows once the order is accepted", async () => {
		await openBoardWith({}, ["accepted"]);

		expect(await lane("Accepted").findByText("Due 19:20")).toBeVisible();
	});

	test("gives way to the wait after ten minutes in Ready", async () => {
		const { clock } = await openBoardWith({}, TO_READY);

		await clock.skip(10 * MINUTE);

		expect(await lane("Ready").findByText("Ready 10 min")).toBeVisible();
	});
});
