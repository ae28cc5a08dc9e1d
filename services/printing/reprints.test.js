import { DAY, MINUTE, SECOND } from "@passbell/domain/time.js";
import { ticketsOn } from "../../dev/printer/paper.js";
import {
	addPrinter,
	aKitchen,
	aKitchenTablet,
	ALL_RETRIES,
	anAcceptedOrder,
	ticketStatesOf,
	troublesOn,
} from "../../dev/testing/testPrinting.js";
import { settle, signedInTablet } from "../../dev/testing/testTablet.js";
import { cancelElsewhere, moveElsewhere, TO_COMPLETED } from "../../dev/testing/webAdmin.js";

/** A kitchen where an order's ticket has failed, and whose printer now works again. */
async function aFailedTicket() {
	const rig = await aKitchen();
	rig.kitchen.setState({ isUnplugged: true });
	const order = await anAcceptedOrder(rig.restaurant);
	await rig.clock.advance(ALL_RETRIES);
	rig.kitchen.setState({ isUnplugged: false });
	return Object.assign(rig, { order });
}

/** A kitchen with no rules, and an order that only Search still has. */
async function anOldOrder() {
	const rig = await aKitchen([]);
	const { restaurant, clock } = rig;
	const order = await moveElsewhere(restaurant, await restaurant.placeOrder(), ...TO_COMPLETED);
	clock.set(clock.now() + 2 * DAY);
	return { ...(await rig.restart()), kitchenId: rig.kitchenId, order };
}

test("Reprint prints a ticket whose retries are used up, and settles it", async () => {
	const rig = await aFailedTicket();
	const { restaurant, workspace, kitchen, kitchenId, order } = rig;

	await workspace.printing.reprintTroubles(troublesOn(rig), kitchenId);
	await settle();

	expect(ticketsOn(kitchen)).toMatchObject([{ number: "1", marks: ["REPRINT"] }]);
	expect(await ticketStatesOf(restaurant, order)).toEqual(["printed"]);
});

test("a reprint on another tablet clears the failure on this one", async () => {
	const rig = await aFailedTicket();
	const other = await aKitchenTablet(rig);

	await other.workspace.printing.reprintTroubles(troublesOn(other), other.kitchenId);
	await settle();

	expect(troublesOn(rig)).toEqual([]);
});

describe("a reprint at the bar while the kitchen's printer is being retried", () => {
	async function aReprintAtTheBar() {
		const rig = await aKitchen();
		const bar = await addPrinter(rig, { host: "bar" });
		rig.kitchen.setState({ isOutOfPaper: true });
		const order = await anAcceptedOrder(rig.restaurant);
		rig.workspace.printing.reprintOrder(order, bar.id);
		return { ...rig, order };
	}

	test("settles the ticket", async () => {
		const rig = await aReprintAtTheBar();

		await rig.pass(ALL_RETRIES);

		expect(await ticketStatesOf(rig.restaurant, rig.order)).toEqual(["printed"]);
		expect(troublesOn(rig)).toEqual([]);
	});

	test("is the only copy, even once the kitchen's printer works", async () => {
		const { kitchen, printerAt, pass } = await aReprintAtTheBar();

		kitchen.setState({ isOutOfPaper: false });
		await pass(ALL_RETRIES);

		expect(ticketsOn(printerAt("bar"))).toMatchObject([{ marks: ["REPRINT"] }]);
		expect(ticketsOn(kitchen)).toEqual([]);
	});
});

test("a failure tells of the copy that a tablet made without knowing of the retries", async () => {
	const rig = await aKitchen();
	const front = await signedInTablet(rig, { parts: rig.fakes });
	const bar = await addPrinter(front, { host: "bar" });
	rig.kitchen.setState({ isOutOfPaper: true });
	front.workspace.printing.reprintOrder(await anAcceptedOrder(rig.restaurant), bar.id);

	await rig.pass(ALL_RETRIES);

	expect([rig, front].flatMap(troublesOn)).toMatchObject([
		{ copiedTo: "bar" },
		{ copiedTo: "bar" },
	]);
});

test("a reprint takes the place of a ticket that waits for the same printer", async () => {
	const { restaurant, clock, workspace, kitchen, kitchenId } = await aKitchen();
	kitchen.setState({ isOutOfPaper: true });
	const order = await anAcceptedOrder(restaurant);

	kitchen.setState({ isOutOfPaper: false });
	workspace.printing.reprintOrder(order, kitchenId);
	await clock.advance(ALL_RETRIES);

	expect(ticketsOn(kitchen)).toMatchObject([{ marks: ["REPRINT"] }]);
});

test("a reprint needs no server", async () => {
	const { restaurant, workspace, kitchen, kitchenId, network } = await aKitchen([]);
	const order = await anAcceptedOrder(restaurant);
	network.cut();

	workspace.printing.reprintOrder(order, kitchenId);
	await settle();

	expect(ticketsOn(kitchen)).toHaveLength(1);
});

test("a reprint that fails shows as failed", async () => {
	const rig = await aKitchen();
	const { restaurant, clock, workspace, kitchen, kitchenId } = rig;
	const order = await anAcceptedOrder(restaurant);
	kitchen.setState({ isUnplugged: true });

	workspace.printing.reprintOrder(order, kitchenId);
	await clock.advance(2 * ALL_RETRIES);

	expect(troublesOn(rig)).toMatchObject([{ orderNumber: "1", progress: "failed" }]);
});

test("a waiting reprint is dropped when its order is cancelled", async () => {
	const { restaurant, clock, workspace, kitchen, kitchenId } = await aKitchen([]);
	const order = await anAcceptedOrder(restaurant);
	kitchen.setState({ isUnplugged: true });
	workspace.printing.reprintOrder(order, kitchenId);
	await settle();

	await cancelElsewhere(restaurant, order);
	kitchen.setState({ isUnplugged: false });
	await clock.advance(ALL_RETRIES);

	expect(ticketsOn(kitchen)).toEqual([]);
});

test("an order from Search prints, and is not kept with today's", async () => {
	const { kitchen, kitchenId, order, workspace, pass } = await anOldOrder();

	workspace.printing.reprintOrder(order, kitchenId);
	await pass(10 * MINUTE);

	expect(ticketsOn(kitchen)).toMatchObject([{ number: "1", marks: ["REPRINT"] }]);
	expect(workspace.orders.getState().byId.size).toBe(0);
});

test("a reprint of a finished order is recorded like any other paper", async () => {
	const { restaurant, kitchenId, order, workspace } = await anOldOrder();

	workspace.printing.reprintOrder(order, kitchenId);
	await settle();

	const { data } = await restaurant.webAdmin.get(`/orders/${order.id}`);
	expect(data.papers).toMatchObject([{ kind: "order", printer: { name: "kitchen" } }]);
});

test("a waiting reprint from Search outlasts a restart", async () => {
	const { clock, kitchen, kitchenId, order, workspace, restart } = await anOldOrder();
	kitchen.setState({ isUnplugged: true });
	workspace.printing.reprintOrder(order, kitchenId);
	await clock.advance(SECOND);

	kitchen.setState({ isUnplugged: false });
	await restart();

	expect(ticketsOn(kitchen)).toMatchObject([{ number: "1" }]);
});
