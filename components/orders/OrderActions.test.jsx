import { MINUTE, SECOND } from "@passbell/domain/time.js";
import { act, screen, waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { fill, lane, openApp, pick, tap, user } from "../../dev/testing/testApp.jsx";
import {
	cancelElsewhere,
	changeWorkflow,
	moveElsewhere,
	TO_READY,
} from "../../dev/testing/webAdmin.js";

/** The board with order #1, which has been through `statuses`. `saved` reads the server's copy. */
async function openBoardWith(details = {}, statuses = []) {
	const rig = await openApp();
	const order = await rig.restaurant.placeOrder(details);
	await moveElsewhere(rig.restaurant, order, ...statuses);
	await rig.clock.advance(SECOND);
	const saved = async () => (await rig.restaurant.webAdmin.get(`/orders/${order.id}`)).data;
	return { ...rig, order, saved };
}

async function openDetailOf(details, statuses) {
	const rig = await openBoardWith(details, statuses);
	await tap("#1");
	return rig;
}

function moveKeyboard(event) {
	return act(async () => DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 400 } }));
}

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

	test("an accept whose reply is lost is confirmed by the next poll", async () => {
		const { network } = await openBoardWith();
		network.dropNudges();
		network.loseNextWriteReply();

		await tap("Accept order 1");

		const nextStep = { name: "Start preparing order 1", disabled: false };
		expect(await screen.findByRole("button", nextStep)).toBeVisible();
		expect(screen.queryByText(/not updated/)).toBeNull();
	});

	test("an accept that never arrived goes back to New, and says so", async () => {
		const { network } = await openBoardWith();
		network.dropNextWrite();

		await tap("Accept order 1");

		expect(await screen.findByText("Order #1 was not updated. Try again.")).toBeOnTheScreen();
		expect(lane("New").getByText("#1")).toBeVisible();
	});

	test("an accept made as the link drops is marked as not confirmed", async () => {
		const { network } = await openBoardWith();
		network.cut();

		await tap("Accept order 1");

		expect(await lane("Accepted").findByText("Not confirmed")).toBeVisible();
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

	test("Undo takes back the last move", async () => {
		await openBoardWith({}, TO_READY);

		await tap("Undo the last move of order 1");

		expect(await lane("Preparing").findByText("#1")).toBeVisible();
	});

	test("a tap aimed at Undo just as it runs out does not move the order on", async () => {
		const { clock, saved } = await openBoardWith({}, TO_READY);
		await clock.advance(MINUTE);
		await waitFor(() => expect(screen.queryByRole("button", { name: /^Undo/ })).toBeNull());

		await tap("Collected order 1");

		expect((await saved()).status).toBe("ready");
	});

	test("Undo is gone after a minute", async () => {
		const { clock } = await openBoardWith({}, TO_READY);

		await clock.advance(MINUTE);

		await waitFor(() => expect(screen.queryByRole("button", { name: /^Undo/ })).toBeNull());
	});
});

describe("in Order detail", () => {
	test("a quick reason is enough to reject", async () => {
		const { saved } = await openDetailOf();

		await tap("Reject");
		await tap("Too busy", "radio");
		await tap("Confirm");

		expect(await saved()).toMatchObject({ status: "rejected", rejectReason: "Too busy" });
	});

	test("a typed reason is kept as the keyboard comes and goes", async () => {
		await openDetailOf();
		await tap("Reject");

		await moveKeyboard("keyboardDidShow");
		await fill("Reason", "The oven is broken");
		await moveKeyboard("keyboardDidHide");

		expect(screen.getByLabelText("Reason")).toHaveDisplayValue("The oven is broken");
	});

	test("Reject says so when the order is accepted elsewhere meanwhile", async () => {
		const { restaurant, order } = await openDetailOf();
		await tap("Reject");
		await tap("Too busy", "radio");

		await moveElsewhere(restaurant, order, "accepted");

		expect(await screen.findByText("Updated elsewhere: this order is now accepted.")).toBeVisible();
		expect(screen.getByRole("button", { name: "Confirm" })).toBeDisabled();
	});

	test("cancelling a paid order flags the refund", async () => {
		await openDetailOf({ paymentStatus: "paid" }, ["accepted"]);

		await tap("Cancel order");
		await tap("No driver", "radio");
		await tap("Confirm");

		expect(await screen.findByText("Refund due")).toBeVisible();
	});

	test("the prep time chosen before Accept is what is promised", async () => {
		const { saved } = await openDetailOf();

		await tap("Increase prep time");
		await tap("Accept order 1");

		expect((await saved()).prepMinutes).toBe(25);
	});

	test("a delay puts the promised time back", async () => {
		await openDetailOf({}, ["accepted"]);

		await tap("Delay by 10 minutes");

		expect(await screen.findByText("19:30")).toBeVisible();
	});

	test("a double tap on a delay counts once", async () => {
		const { saved } = await openDetailOf({}, ["accepted"]);
		await tap("Delay by 10 minutes");
		await screen.findByText("19:30");

		await tap("Delay by 10 minutes");

		expect((await saved()).prepMinutes).toBe(30);
	});

	test("Mark paid warns against charging for an order that is paid elsewhere meanwhile", async () => {
		const { restaurant, saved } = await openDetailOf({ paymentStatus: "unpaid" });
		const { id, version } = await saved();
		await tap("Mark paid");

		await restaurant.webAdmin.post(`/orders/${id}/mark-paid`, { method: "cash", version });

		expect(await screen.findByText(/already paid. Don’t charge it twice/)).toBeVisible();
	});

	test("Mark paid warns against charging for an order that is cancelled meanwhile", async () => {
		const { restaurant, order } = await openDetailOf({ paymentStatus: "unpaid" }, ["accepted"]);
		await tap("Mark paid");

		await cancelElsewhere(restaurant, order);

		expect(await screen.findByText(/was cancelled. Don’t take money/)).toBeVisible();
	});

	test("an unpaid order can be marked paid", async () => {
		const { saved } = await openDetailOf({ paymentStatus: "unpaid" });

		await tap("Mark paid");
		await pick("Payment method", "Card terminal");
		await tap("Mark paid");

		expect(await saved()).toMatchObject({ paymentStatus: "paid", paidMethod: "card_terminal" });
	});
});

describe("completing an unpaid order", () => {
	async function tapComplete() {
		const rig = await openBoardWith({ paymentStatus: "unpaid" }, [...TO_READY, "collected"]);
		await tap("Complete order 1");
		return rig;
	}

	test("asks about payment first", async () => {
		const { saved } = await tapComplete();

		expect(await screen.findByText("Has #1 been paid?")).toBeVisible();
		expect((await saved()).status).toBe("collected");
	});

	test("can record the payment on the way", async () => {
		const { saved } = await tapComplete();

		await pick("Payment method", "Cash");
		await tap("Mark paid and complete");

		expect(await saved()).toMatchObject({ status: "completed", paidMethod: "cash" });
	});

	test("can leave it unpaid", async () => {
		const { saved } = await tapComplete();

		await tap("Complete unpaid");

		expect(await saved()).toMatchObject({ status: "completed", paymentStatus: "unpaid" });
	});
});
