import { MINUTE, SECOND } from "@passbell/domain/time.js";
import { screen, waitFor } from "@testing-library/react-native";
import { lane, openApp, tap } from "../../dev/testing/testApp.jsx";
import { aVenue } from "../../dev/testing/testTablet.js";

describe("an order that waits for an answer", () => {
	async function openAfter(waited) {
		const venue = await aVenue({ workflow: {} });
		await venue.restaurant.placeOrder();
		await venue.clock.advance(waited);
		return openApp({ venue });
	}

	test("counts down its last three minutes on its card", async () => {
		const { pass } = await openAfter(12 * MINUTE - SECOND);
		expect(lane("New").getByText("11:59")).toBeVisible();

		await pass(2 * SECOND);

		expect(await lane("New").findByText("2:59 left")).toBeVisible();
	});

	test("counts down in its detail too", async () => {
		await openAfter(14 * MINUTE);

		await tap("#1");

		expect(await screen.findByText("1:00 left to answer")).toBeVisible();
	});

	test("waits in the notice strip once it is missed, until Got it", async () => {
		await openAfter(15 * MINUTE);

		await tap("Got it: Order #1 was missed");

		expect(screen.queryByText(/was missed/)).toBeNull();
	});
});

describe("on Friday at 19:00, the staff's board", () => {
	async function openWithHours(days) {
		const venue = await aVenue();
		await venue.restaurant.webAdmin.put("/opening-hours", { days });
		return openApp({ venue, role: "staff" });
	}

	const opensAt = (day, open) => [{ day, intervals: [{ open, close: "23:00" }] }];

	test.each([
		["Closed until 20:00", opensAt(5, "20:00")],
		["Closed until 12:00 tomorrow", opensAt(6, "12:00")],
		["Closed until 12:00 on Monday 8 June", opensAt(1, "12:00")],
		["Closed on every day in Opening hours", []],
	])("says “%s”", async (words, days) => {
		await openWithHours(days);

		expect(
			await screen.findByText(`${words} · The storefront takes no orders for now`),
		).toBeVisible();
	});

	test("stops saying so when the restaurant opens", async () => {
		const { pass } = await openWithHours(opensAt(5, "19:01"));
		await screen.findByText(/^Closed/);

		await pass(MINUTE);

		await waitFor(() => expect(screen.queryByText(/^Closed/)).not.toBeOnTheScreen());
	});
});

test("after five minutes offline, the board says that ordering has stopped", async () => {
	const { network, pass } = await openApp({ venue: await aVenue({ workflow: {} }) });
	network.cut();
	await pass(4 * MINUTE);
	expect(screen.queryByText(/^Ordering has stopped/)).toBeNull();

	await pass(MINUTE);

	expect(await screen.findByText(/^Ordering has stopped/)).toBeVisible();
});
