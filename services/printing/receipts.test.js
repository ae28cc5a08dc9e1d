import { SECOND } from "@passbell/domain/time.js";
import { kindsOn, ticketsOn } from "../../dev/printer/paper.js";
import { dataOf } from "../../dev/testing/apiChecks.js";
import {
	addPrinter,
	aKitchen,
	ALL_RETRIES,
	anAcceptedOrder,
	aPrintingVenue,
	ticketStatesOf,
	troublesOn,
} from "../../dev/testing/testPrinting.js";

const RECEIPT_RULE = { layout: "receipt" };

function reprintReceipt(rig, order, printerId = rig.kitchenId) {
	const { printing, orders } = rig.workspace;
	printing.reprintOrder(orders.getState().byId.get(order.id), printerId, "receipt");
	return rig.pass(SECOND);
}

async function cancel(rig, { id }) {
	await rig.restaurant.storefront.post(`/storefront/orders/${id}/cancel`, { reason: "Too late" });
	await rig.pass(SECOND);
}

test("a rule prints a receipt with the restaurant's header and footer", async () => {
	const rig = await aKitchen([RECEIPT_RULE]);
	await rig.restaurant.webAdmin.put("/receipt", { header: "VAT GB 123", footer: "Thank you" });
	await rig.pass(SECOND);

	await anAcceptedOrder(rig.restaurant);

	expect(ticketsOn(rig.kitchen)).toMatchObject([
		{ kind: "receipt", text: expect.stringMatching(/VAT GB 123.*Thank you/s) },
	]);
});

test("with auto-accept, one printer gives both its kitchen ticket and its receipt", async () => {
	const rig = await aKitchen([{ trigger: "on_new" }, RECEIPT_RULE]);
	await rig.restaurant.webAdmin.put("/workflow", { autoAccept: true });

	await rig.restaurant.placeOrder();
	await rig.pass(SECOND);

	expect(kindsOn(rig.kitchen).sort()).toEqual(["order", "receipt"]);
});

test("a dish that only a receipt would list still reaches the kitchen", async () => {
	const rig = await aKitchen([
		{ categories: ["Pizza"] },
		{ ...RECEIPT_RULE, remotePrinterId: "bag" },
	]);

	await anAcceptedOrder(rig.restaurant, { items: [{ name: "Soup", qty: 1, unitPrice: 500 }] });

	expect(ticketsOn(rig.kitchen)[0].text).toContain("1 x Soup");
});

test("no CANCELLED slip follows a receipt, whether a rule or Reprint asked for it", async () => {
	const rig = await aKitchen([RECEIPT_RULE]);
	const order = await anAcceptedOrder(rig.restaurant);
	await reprintReceipt(rig, order);

	await cancel(rig, order);

	expect(kindsOn(rig.kitchen)).toEqual(["receipt", "receipt"]);
});

test("a tablet that names no kinds, as 1.0.0 does, is not given a receipt to print", async () => {
	const { restaurant } = await aPrintingVenue([RECEIPT_RULE]);
	const { tickets } = await anAcceptedOrder(restaurant);

	const claiming = restaurant.webAdmin.post(`/tickets/${tickets[0].id}/claim`, { deviceId: "old" });

	expect((await dataOf(claiming)).claimed).toBe(false);
});

test("a receipt from Reprint does not stand in for a kitchen ticket that failed", async () => {
	const rig = await aKitchen();
	const counter = await addPrinter(rig, { host: "counter" });
	rig.kitchen.setState({ isUnplugged: true });
	const order = await anAcceptedOrder(rig.restaurant);
	await rig.pass(ALL_RETRIES + 30 * SECOND);

	await reprintReceipt(rig, order, counter.id);

	expect(await ticketStatesOf(rig.restaurant, order)).toEqual(["failed"]);
});

describe("a receipt that failed", () => {
	let rig;

	beforeEach(async () => {
		rig = await aKitchen([RECEIPT_RULE]);
		rig.kitchen.setState({ isUnplugged: true });
		await anAcceptedOrder(rig.restaurant);
		await rig.pass(ALL_RETRIES + 30 * SECOND);
	});

	test("is named as one", () => {
		expect(rig.workspace.printing.troubles.getNotices()).toMatchObject([
			{ title: "Receipt for #1 not printed" },
		]);
	});

	test("is reprinted as one, even after a restart", async () => {
		const restarted = await rig.restart();
		rig.kitchen.setState({ isUnplugged: false });

		await restarted.workspace.printing.reprintTroubles(troublesOn(restarted), rig.kitchenId);
		await rig.pass(SECOND);

		expect(kindsOn(rig.kitchen)).toEqual(["receipt"]);
	});
});

test("staff print the header offline, after a restart", async () => {
	const rig = await aKitchen([]);
	await rig.signOut();
	await rig.tablet.session.signIn(rig.restaurant.logins.staff);
	await rig.restaurant.webAdmin.put("/receipt", { header: "VAT GB 123" });
	const order = await anAcceptedOrder(rig.restaurant);
	await rig.pass(2 * SECOND);
	const offline = await rig.restart(({ network }) => network.cut());

	await reprintReceipt(offline, order, rig.kitchenId);

	expect(ticketsOn(rig.kitchen)[0].text).toContain("VAT GB 123");
});
