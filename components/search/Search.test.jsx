import { DAY, SECOND } from "@passbell/domain/time.js";
import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { fill, openApp, tap } from "../../dev/testing/testApp.jsx";
import { aVenue, reconnect } from "../../dev/testing/testTablet.js";
import { moveElsewhere, TO_COMPLETED } from "../../dev/testing/webAdmin.js";
import { attempt } from "../../dev/testing/writes.js";

/** The finished orders are three days old, so only the server has them. */
async function openSearch({ finished = [], preparing = [] }) {
	const venue = await aVenue();
	const { restaurant } = venue;
	const place = async (customerName, statuses) =>
		moveElsewhere(restaurant, await restaurant.placeOrder({ customerName }), ...statuses);
	for (const name of finished) await place(name, TO_COMPLETED);
	await venue.clock.advance(3 * DAY);
	for (const name of preparing) await place(name, ["accepted", "preparing"]);
	const rig = await openApp({ venue });
	await tap("Search");
	await rig.clock.advance(SECOND);
	return rig;
}

async function search({ clock }, text) {
	await fill("Number, reference, name, phone or street", text);
	await clock.advance(SECOND);
}

const found = async () => within(await screen.findByLabelText("Orders found"));

test("an open order is found with its lane and due time", async () => {
	const rig = await openSearch({ preparing: ["Zoë Hart", "Marek Novak"] });

	await search(rig, "zoe");

	const row = await (await found()).findByRole("button");
	expect(row).toHaveTextContent(/#1 · Zoë.*Preparing.*Due 19:20/);
});

test("an order whose handover is still being saved keeps its due time", async () => {
	const rig = await openSearch({ preparing: ["Zoë Hart"] });
	const { orders, orderActions } = rig.workspace;
	const ready = await act(() => orderActions.move(orders.getState().open[0], { status: "ready" }));
	rig.network.cut();
	await act(() => attempt(orderActions.move(ready, { status: "collected" })));

	await search(rig, "zoe");

	expect(await (await found()).findByText("Due 19:20")).toBeVisible();
});

test("an order from an earlier day opens, with Reprint", async () => {
	await openSearch({ finished: ["Zoë Hart"] });

	await tap("#1 · Zoë");

	expect(await screen.findByText("Margherita")).toBeVisible();
	expect(screen.getByRole("button", { name: /^Reprint/ })).toBeVisible();
});

test("the end of the list fetches the next page", async () => {
	await openSearch({ finished: Array.from({ length: 60 }, () => "Ana") });

	fireEvent(await screen.findByLabelText("Finished orders"), "endReached");

	await waitFor(() => expect(screen.getByLabelText("Finished orders").props.data).toHaveLength(60));
});

test("a search that fails can be tried again", async () => {
	const rig = await openSearch({ finished: ["Zoë Hart"] });
	rig.network.cut();
	await search(rig, "zoe");
	await screen.findByText("Couldn’t load orders");
	rig.network.restore();

	await tap("Try again");

	expect(await screen.findByText("#1 · Zoë")).toBeVisible();
});

describe("offline", () => {
	async function searchOffline() {
		const rig = await openSearch({ finished: ["Zoë Hart"], preparing: ["Zoë Hart"] });
		rig.network.cut();
		await rig.workspace.watch.check();
		await search(rig, "zoe");
		return rig;
	}

	test("an open order is still found", async () => {
		await searchOffline();

		expect(await screen.findByText("#2 · Zoë")).toBeVisible();
		expect(screen.getByText(/Earlier orders will show/)).toBeVisible();
	});

	test("the finished ones join it once the tablet is back online", async () => {
		await reconnect(await searchOffline());

		expect(await screen.findByText("#1 · Zoë")).toBeVisible();
	});
});
