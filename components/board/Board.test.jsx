import { HOUR, MINUTE, SECOND } from "@passbell/domain/time.js";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createManualClock } from "../../dev/standIns/manualClock.js";
import { NOW } from "../../dev/testing/ruleFixtures.js";
import { lane, openApp, openTab, tap } from "../../dev/testing/testApp.jsx";
import { aVenue, settle } from "../../dev/testing/testTablet.js";
import {
	changeWorkflow,
	moveElsewhere,
	TO_COMPLETED,
	TO_READY,
} from "../../dev/testing/webAdmin.js";
import OrderSummary from "./OrderSummary.jsx";

// The real component, watched so that tests can tell which cards were drawn again.
jest.mock("./OrderSummary.jsx", () => jest.fn(jest.requireActual("./OrderSummary.jsx").default));

const cardsDrawn = () => new Set(OrderSummary.mock.calls.map(([props]) => props.order.number));
const numbersIn = (name) =>
	lane(name)
		.getAllByText(/^#/)
		.map((text) => text.children.join(""));
const manyOrders = (count) => Array.from({ length: count }, () => ({}));

describe("lanes and cards", () => {
	test("a day without orders says so", async () => {
		await openApp();

		expect(screen.getByText("No orders yet today")).toBeVisible();
	});

	test("a day whose orders are all finished does not claim to have had none", async () => {
		const { restaurant } = await openApp();

		await moveElsewhere(restaurant, await restaurant.placeOrder(), ...TO_COMPLETED);

		expect(await screen.findByText("All caught up")).toBeVisible();
	});

	test("Accepted runs by due time", async () => {
		await openApp({ orders: manyOrders(2) });
		await tap("Accept order 2");

		await tap("#1");
		await tap("45", "radio");
		await tap("Accept order 1");
		await tap("Close");

		expect(numbersIn("Accepted")).toEqual(["#2", "#1"]);
	});

	test("with the Preparing step off, its lane stays until it is empty", async () => {
		const { restaurant } = await openApp();
		const order = await restaurant.placeOrder();
		await moveElsewhere(restaurant, order, "accepted", "preparing");
		await changeWorkflow(restaurant, { usePreparing: false });
		expect(await screen.findByLabelText("Preparing lane")).toBeVisible();

		await tap("Mark ready order 1");

		await waitFor(() => expect(screen.queryByLabelText("Preparing lane")).not.toBeOnTheScreen());
	});

	test("a highlighted order is shown on the board, whatever the tab and the filters", async () => {
		const { restaurant, workspace } = await openApp();
		const order = await restaurant.placeOrder({ type: "pickup" });
		await tap("Delivery", "tab");
		await openTab("Settings");

		workspace.board.highlight(order.id);

		expect(await screen.findByRole("button", { name: "#1", selected: true })).toBeVisible();
	});

	test("a dialog that was left open makes way for a highlighted order", async () => {
		const { restaurant, workspace } = await openApp();
		const order = await restaurant.placeOrder();
		await tap("Dishes");
		await screen.findByText("Nothing to cook");

		workspace.board.highlight(order.id);

		expect(await screen.findByRole("button", { name: "#1", selected: true })).toBeVisible();
	});
});

describe("when a banner moves the board", () => {
	async function openMovedBoard() {
		const rig = await openApp({ orders: manyOrders(1) });
		const board = await screen.findByLabelText("New: 1");
		for (const height of [730, 674])
			fireEvent(board, "layout", { nativeEvent: { layout: { height } } });
		return rig;
	}

	test("a tap that was already on its way accepts nothing", async () => {
		await openMovedBoard();

		await tap("Accept order 1");

		expect(lane("New").getByText("#1")).toBeVisible();
	});

	test("half a second later it takes taps again", async () => {
		const { clock } = await openMovedBoard();
		await clock.advance(SECOND / 2);

		await tap("Accept order 1");

		expect(lane("Accepted").getByText("#1")).toBeVisible();
	});
});

describe("time", () => {
	test("a new order's age counts up by the second", async () => {
		const { clock } = await openApp({ orders: manyOrders(1) });

		await clock.advance(102 * SECOND);

		expect(await screen.findByText("1:42")).toBeVisible();
	});

	test("a fresh order's age starts at 0:00 on a tablet whose clock is ten minutes fast", async () => {
		await openApp({
			orders: manyOrders(1),
			parts: { clock: createManualClock(NOW + 10 * MINUTE) },
		});

		expect(screen.getByText("0:00")).toBeVisible();
	});

	test("an order still open from before midnight stays beside the new day's", async () => {
		const venue = await aVenue({ now: "2026-06-05T23:55+01:00" });
		await openApp({ venue, orders: manyOrders(1) });

		await venue.clock.skip(10 * MINUTE);
		await venue.restaurant.placeOrder();

		await waitFor(() => expect(numbersIn("New")).toEqual(["#1", "#2"]));
	});

	test("average prep starts again at the restaurant's midnight", async () => {
		const venue = await aVenue({ now: "2026-06-05T23:50-04:00", timezone: "America/New_York" });
		const { restaurant, clock } = await openApp({ venue });
		const order = await moveElsewhere(restaurant, await restaurant.placeOrder(), "accepted");
		await clock.skip(6 * MINUTE);
		await moveElsewhere(restaurant, order, "preparing", "ready");
		expect(await screen.findByLabelText("Avg prep: 6 min")).toBeVisible();

		await clock.skip(5 * MINUTE);

		expect(await screen.findByLabelText("Avg prep: —")).toBeVisible();
	});

	test("a card warns when its promised time is near", async () => {
		const { clock } = await openApp({ orders: manyOrders(1) });
		await tap("Accept order 1");

		await clock.skip(17 * MINUTE);

		expect(await screen.findByText("Due in 3 min")).toBeVisible();
	});

	test("a late order says by how much, and the glance strip counts it", async () => {
		const { clock } = await openApp({ orders: manyOrders(1) });
		await tap("Accept order 1");

		await clock.skip(24 * MINUTE);

		expect(await screen.findByText("4 min late")).toBeVisible();
		expect(screen.getByLabelText("Late: 1")).toBeVisible();
	});

	test("an order that is ready is not late, however long it waits", async () => {
		const { restaurant, clock } = await openApp();
		await moveElsewhere(restaurant, await restaurant.placeOrder(), ...TO_READY);

		await clock.skip(24 * MINUTE);

		expect(screen.getByLabelText("Late: 0")).toBeVisible();
	});
});

describe("filters", () => {
	const ONE_OF_EACH = [{ type: "delivery" }, { type: "pickup" }, { type: "dinein" }];

	test("a type filter shows that type alone", async () => {
		await openApp({ orders: ONE_OF_EACH });

		await tap("Pickup", "tab");

		expect(numbersIn("New")).toEqual(["#2"]);
	});

	test("the last two hours leave out an older order", async () => {
		const venue = await aVenue();
		await venue.restaurant.placeOrder();
		await venue.clock.advance(3 * HOUR);
		await openApp({ venue, orders: manyOrders(1) });

		await tap("Last 2 h", "tab");

		expect(numbersIn("New")).toEqual(["#2"]);
	});

	test("the glance strip counts new orders that a filter hides", async () => {
		await openApp({ orders: ONE_OF_EACH });

		await tap("Pickup", "tab");

		expect(screen.getByLabelText("New: 3")).toBeVisible();
	});

	test("a chip says how many orders are hidden, and brings them back", async () => {
		await openApp({ orders: ONE_OF_EACH });
		await tap("Pickup", "tab");

		await tap(/^2 open orders hidden/);

		expect(numbersIn("New")).toEqual(["#1", "#2", "#3"]);
	});
});

describe("drawing", () => {
	test("one order's change draws no other card again", async () => {
		await openApp({ orders: manyOrders(3) });
		OrderSummary.mockClear();

		await tap("Accept order 2");
		await settle();

		expect(cardsDrawn()).toEqual(new Set(["2"]));
	});

	test("ticks and idle polls draw no card again", async () => {
		const { clock } = await openApp({ orders: manyOrders(3) });
		OrderSummary.mockClear();

		await clock.advance(10 * SECOND);
		await screen.findAllByText("0:10");

		expect(cardsDrawn().size).toBe(0);
	});

	test("a long lane draws only its first cards", async () => {
		await openApp({ orders: manyOrders(200) });

		expect(numbersIn("New").length).toBeLessThan(20);
	});
});
