import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { fill, isInScrollingPart, pick, tap } from "../../dev/testing/testApp.jsx";
import { openBoardWith, openDetailOf } from "../../dev/testing/testOrders.js";
import { cancelElsewhere, moveElsewhere, TO_READY } from "../../dev/testing/webAdmin.js";

function moveKeyboard(event) {
	return act(async () => DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 400 } }));
}

afterEach(() => moveKeyboard("keyboardDidHide"));

describe("in Order detail", () => {
	test("the refund warning stays in view with the keyboard up", async () => {
		await openDetailOf();
		await tap("Reject");

		await moveKeyboard("keyboardDidShow");
		const warning = screen.getByText(/a refund of .* will be due/);

		expect(isInScrollingPart(warning)).toBe(false);
	});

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

		expect(await screen.findByText("Updated elsewhere: #1 is now accepted.")).toBeVisible();
		expect(screen.getByRole("button", { name: "Confirm" })).toBeDisabled();
	});

	test("cancelling a paid order flags the refund", async () => {
		await openDetailOf({ paymentStatus: "paid" }, ["accepted"]);

		await tap("More");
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

	test("accepting at 45 minutes takes three taps", async () => {
		const { saved } = await openBoardWith();

		await tap("#1");
		await tap("45", "radio");
		await tap("Accept order 1");

		expect((await saved()).prepMinutes).toBe(45);
	});

	test("a chosen prep time outlasts the detail, for the card's Accept", async () => {
		const { saved } = await openDetailOf();
		await tap("45", "radio");
		await tap("Close");
		await screen.findByText("Prep 45 min");

		await tap("Accept order 1");

		expect((await saved()).prepMinutes).toBe(45);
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

	test("keeps asking, and says why, when the order is completed elsewhere", async () => {
		const { restaurant, saved } = await tapComplete();

		await moveElsewhere(restaurant, await saved(), "completed");

		expect(await screen.findByText(/#1 is now completed, and still unpaid/)).toBeVisible();
	});

	test("still records the payment of an order that was completed elsewhere", async () => {
		const { restaurant, saved } = await tapComplete();
		await pick("Payment method", "Cash");
		await moveElsewhere(restaurant, await saved(), "completed");

		await tap("Mark paid");

		expect((await saved()).paidMethod).toBe("cash");
	});

	test("can leave it unpaid", async () => {
		const { saved } = await tapComplete();

		await tap("Complete unpaid");

		expect(await saved()).toMatchObject({ status: "completed", paymentStatus: "unpaid" });
	});
});
