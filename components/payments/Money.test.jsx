import { DAY, SECOND } from "@passbell/domain/time.js";
import { screen } from "@testing-library/react-native";
import { walk } from "../../dev/testing/apiChecks.js";
import { changeElsewhere, changeOnline, COLA } from "../../dev/testing/changes.js";
import { lane, openApp, openTab, pick, tap } from "../../dev/testing/testApp.jsx";
import { openBoardWith, openDetailOf } from "../../dev/testing/testOrders.js";
import { aVenue } from "../../dev/testing/testTablet.js";
import { cancelElsewhere, moveElsewhere, TO_READY } from "../../dev/testing/webAdmin.js";

test("Order detail shows the reference and every line of the basket", async () => {
	const adjustments = [
		{ kind: "discount", label: "WELCOME5", amount: 500 },
		{ kind: "included_tax", label: "VAT", amount: 400 },
	];

	await openDetailOf({ reference: "WEB-7781", adjustments });

	for (const text of ["Ref: WEB-7781", "WELCOME5", "-£5.00", "includes VAT £4.00"]) {
		expect(screen.getByText(text)).toBeVisible();
	}
});

test("an unpaid pickup's card says what to collect, and Collected takes the payment", async () => {
	const { saved } = await openBoardWith({ paymentStatus: "unpaid" }, TO_READY);
	expect(lane("Ready").getByText("Collect £19.00")).toBeVisible();

	await tap("Collected order 1");
	await pick("Payment method", "Cash");
	await tap("Mark paid and collected");

	expect(await saved()).toMatchObject({ status: "collected", paidMethod: "cash" });
});

test("a crowded card keeps the amount to collect when it is not the total", async () => {
	const crowded = { paymentStatus: "paid", allergyNote: "Nuts", note: "Ring twice" };
	const { restaurant, order, clock } = await openBoardWith(crowded, ["accepted"]);

	await changeOnline(restaurant, order, { items: [...order.items, COLA] });
	await clock.advance(SECOND);

	expect(lane("Accepted").getByText("Collect £4.50")).toBeVisible();
});

test("Mark paid warns when the amount changes while it is open", async () => {
	const { restaurant, order } = await openDetailOf({ paymentStatus: "unpaid" }, ["accepted"]);
	await tap("Mark paid");

	await changeElsewhere(restaurant, order, { items: [...order.items, COLA] });

	expect(
		await screen.findByText("The amount due has changed from £19.00 to £23.50."),
	).toBeVisible();
});

test("Mark refunded shows the chosen method's part of an order that was paid in two ways", async () => {
	const { restaurant, order, clock } = await openDetailOf({ paymentStatus: "paid" }, ["accepted"]);
	const { version } = await changeElsewhere(restaurant, order, { items: [...order.items, COLA] });
	await restaurant.webAdmin.post(`/orders/${order.id}/mark-paid`, { version, method: "cash" });
	await cancelElsewhere(restaurant, order);
	await clock.advance(SECOND);

	await tap("Mark refunded");
	await pick("Refund method", "Cash");

	expect(screen.getByLabelText("To refund: £4.50")).toBeVisible();
});

describe("Awaiting Payment, with a draft and last week's unpaid order and refund,", () => {
	beforeEach(async () => {
		const venue = await aVenue();
		const { restaurant, clock } = venue;
		const unpaid = await restaurant.placeOrder({ paymentStatus: "unpaid" });
		await moveElsewhere(restaurant, unpaid, ...TO_READY, "collected", "completed");
		await walk(restaurant.webAdmin, await restaurant.placeOrder(), "rejected");
		await clock.advance(7 * DAY);
		await restaurant.placeDraft({ type: "pickup", label: "Counter", customerName: "Noor Haddad" });
		await openApp({ venue, role: "staff" });
		await openTab("Awaiting Payment");
	});

	test("adds up all that is to collect, and all that is to refund", async () => {
		expect(await screen.findByLabelText("To collect: £38.00")).toBeVisible();
		expect(screen.getByLabelText("To refund: £19.00")).toBeVisible();
	});

	test("names the draft's customer", async () => {
		expect(await screen.findByRole("button", { name: /Counter/ })).toHaveTextContent(/Noor/);
	});

	test("drops the refund once staff have marked it refunded", async () => {
		await tap(/#2/);
		await tap("Mark refunded");
		await pick("Refund method", "Online");
		await tap("Mark refunded");
		await tap("Close");

		expect(await screen.findByRole("tab", { name: "Awaiting Payment, 2" })).toBeVisible();
		expect(screen.queryByLabelText(/To refund/)).toBeNull();
	});
});

test("an earlier day's orders are finished together, but for one that is unticked", async () => {
	const venue = await aVenue();
	const { restaurant, clock } = venue;
	for (const paymentStatus of ["paid", "paid", "unpaid"]) {
		await moveElsewhere(restaurant, await restaurant.placeOrder({ paymentStatus }), "accepted");
	}
	await clock.advance(DAY);
	await openApp({ venue });
	await tap("Finish…");
	expect(screen.getAllByRole("checkbox")[0]).toHaveAccessibleName("Finish order 3");

	await tap("Finish order 2", "checkbox");
	await tap("Finish 2 orders");
	await clock.advance(SECOND);

	expect(lane("Accepted").getByText(/^#\d$/)).toHaveTextContent("#2");
});
