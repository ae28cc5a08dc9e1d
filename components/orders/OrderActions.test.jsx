import { MINUTE, SECOND } from "@passbell/domain/time.js";
import { screen, waitFor } from "@testing-library/react-native";
import { lane, openApp, tap, user } from "../../dev/testing/testApp.jsx";
import { openBoardWith, openDetailOf } from "../../dev/testing/testOrders.js";
import { changeWorkflow, moveElsewhere } from "../../dev/testing/webAdmin.js";

const writesTo = (network) => network.requests.filter(({ method }) => method === "patch");

describe("accepting", () => {
	test("a refused accept puts the card back in New, with the reason", async () => {
		const { network } = await openBoardWith();
		network.refuseNextWrite();

		await tap("Accept order 1");

		expect(await screen.findByText("The server said no")).toBeOnTheScreen();
		expect(lane("New").getByText("#1")).toBeVisible();
	});

	test("five quick taps accept one order, and not the one that slid under the finger", async () => {
		const { network, clock } = await openApp({ orders: [{}, {}] });

		for (let taps = 0; taps < 5; taps++) {
			await user.press(lane("New").getAllByRole("button", { name: /^Accept/ })[0]);
			await clock.advance(300);
		}

		expect(lane("New").getByText("#2")).toBeVisible();
		expect(writesTo(network)).toHaveLength(1);
	});

	test("after a moment's pause, the next card takes its tap", async () => {
		const { clock } = await openApp({ orders: [{}, {}] });
		await tap("Accept order 1");
		await clock.advance(SECOND / 2);

		await tap("Accept order 2");

		expect(lane("Accepted").getByText("#2")).toBeVisible();
	});

	test("a double tap in Order detail does not also start preparing", async () => {
		const { saved } = await openDetailOf();

		await tap("Accept order 1");
		await tap("Start preparing order 1");

		expect((await saved()).status).toBe("accepted");
	});

	test("a poll sent before Accept and answered after it leaves the card in Accepted", async () => {
		const { network, workspace } = await openBoardWith();
		network.dropNudges();
		// This poll reads from the start of the feed, so its reply has the order as new.
		const poll = network.holdNextPoll({ since: "0" });
		const loaded = workspace.watch.check();
		await poll.held;
		await tap("Accept order 1");

		poll.release();
		await loaded;

		expect(await lane("Accepted").findByText("#1")).toBeVisible();
	});

	test("an accept whose reply is lost is confirmed by asking the server", async () => {
		const { network } = await openBoardWith();
		network.dropNudges();
		network.loseNextWriteReply();

		await tap("Accept order 1");

		const nextStep = { name: "Start preparing order 1", disabled: false };
		expect(await screen.findByRole("button", nextStep)).toBeVisible();
		expect(screen.queryByText(/^Not done/)).toBeNull();
	});

	test("an accept that never arrived goes back to New, and says so", async () => {
		const { network } = await openBoardWith();
		network.dropNextWrite();

		await tap("Accept order 1");

		expect(await screen.findByText(/^Not done: Accept #1/)).toBeOnTheScreen();
		expect(lane("New").getByText("#1")).toBeVisible();
	});

	test("an accept made as the link drops is marked as not confirmed", async () => {
		const { network } = await openBoardWith();
		network.cut();

		await tap("Accept order 1");

		expect(await lane("Accepted").findByText("Not confirmed")).toBeVisible();
	});

	test("Order detail does not call an order accepted before the server has", async () => {
		const { network } = await openDetailOf();
		network.cut();

		await tap("Accept order 1");

		expect(await screen.findByText("Not confirmed")).toBeVisible();
		expect(screen.queryByText("Accepted")).toBeNull();
	});
});

describe("the status path", () => {
	test.each([
		["delivery", "Send out"],
		["pickup", "Collected"],
		["dinein", "Served"],
	])("a %s order is walked to completed by way of %s", async (type, handOver) => {
		const { saved } = await openBoardWith({ type });

		for (const step of ["Accept", "Start preparing", "Mark ready", handOver, "Complete"]) {
			await tap(`${step} order 1`);
		}

		expect((await saved()).status).toBe("completed");
	});

	test("with the Preparing step off, an accepted order goes straight to Ready", async () => {
		const { restaurant } = await openBoardWith({}, ["accepted"]);
		await changeWorkflow(restaurant, { usePreparing: false });

		await tap("Mark ready order 1");

		expect(lane("Ready").getByText("#1")).toBeVisible();
	});
});

describe("Undo in the toolbar", () => {
	const undoButton = () => screen.queryByRole("button", { name: /^Undo/ });

	async function markReady() {
		const rig = await openBoardWith({ type: "pickup" }, ["accepted", "preparing"]);
		await tap("Mark ready order 1");
		await screen.findByText("Undo #1");
		return rig;
	}

	test("takes back the last move", async () => {
		await markReady();

		await tap("Undo the last move of order 1");

		expect(await lane("Preparing").findByText("#1")).toBeVisible();
	});

	test("stays within reach when the card is out of sight", async () => {
		const { saved } = await markReady();
		await tap("Delivery", "tab");

		await tap("Undo the last move of order 1");

		expect((await saved()).status).toBe("preparing");
	});

	test("is gone after a minute", async () => {
		const { clock } = await markReady();

		await clock.advance(MINUTE + SECOND);

		await waitFor(() => expect(undoButton()).not.toBeOnTheScreen());
	});

	test("is not offered for a move that another tablet has made since", async () => {
		const { restaurant, saved } = await markReady();

		await moveElsewhere(restaurant, await saved(), "collected");

		await lane("Out/Collected").findByText("#1");
		expect(undoButton()).toBeNull();
	});
});
