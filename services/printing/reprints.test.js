import { DAY, SECOND } from "@passbell/domain/time.js";
import { ticketsOn } from "../../dev/printer/paper.js";
import {
	addPrinter,
	aKitchen,
	aKitchenTablet,
	ALL_RETRIES,
	anAcceptedOrder,
	restart,
	ticketStatesOf,
	troublesOn,
} from "../../dev/testing/testPrinting.js";
import { settle } from "../../dev/testing/testTablet.js";
import { cancelElsewhere, moveElsewhere, TO_COMPLETED } from "../../dev/testing/webAdmin.js";

/** A kitchen where an order's ticket has failed, and whose printer now works again. */
async function aFailedTicket() {
	const venue = await aKitchen();
	venue.kitchen.setState({ isUnplugged: true });
	const order = await anAcceptedOrder(venue.restaurant);
	await venue.clock.advance(ALL_RETRIES);
	venue.kitchen.setState({ isUnplugged: false });
	return { ...venue, order };
}

/** A kitchen with no rules, and an order that only History still has. */
async function anOldOrder() {
	const venue = await aKitchen([]);
	const { restaurant, clock } = venue;
	const order = await moveElsewhere(restaurant, await restaurant.placeOrder(), ...TO_COMPLETED);
	clock.set(clock.now() + 2 * DAY);
	return { ...venue, order, rig: await restart(venue.rig) };
}

test("Reprint prints a ticket whose retries are used up, and settles it", async () => {
	const { restaurant, printing, kitchen, kitchenId, order, rig } = await aFailedTicket();

	await printing.reprintTroubles(troublesOn(rig), kitchenId);
	await settle();

	expect(ticketsOn(kitchen)).toMatchObject([{ number: "1", marks: ["REPRINT"] }]);
	expect(await ticketStatesOf(restaurant, order)).toEqual(["printed"]);
});

test("a reprint on another tablet clears the failure on this one", async () => {
	const venue = await aFailedTicket();
	const other = await aKitchenTablet(venue);

	await other.printing.reprintTroubles(troublesOn(other.rig), other.kitchenId);
	await settle();

	expect(troublesOn(venue.rig)).toEqual([]);
});

test("after a reprint at the bar, the kitchen still gets its ticket, marked", async () => {
	const { restaurant, clock, printing, printerAt, kitchen, rig } = await aKitchen();
	const bar = await addPrinter(rig, { host: "bar" });
	kitchen.setState({ isOutOfPaper: true });
	const order = await anAcceptedOrder(restaurant);

	printing.reprintOrder(order, bar.id);
	kitchen.setState({ isOutOfPaper: false });
	await clock.advance(ALL_RETRIES);

	expect(ticketsOn(printerAt("bar"))).toHaveLength(1);
	expect(ticketsOn(kitchen)).toMatchObject([{ marks: ["POSSIBLE DUPLICATE"] }]);
});

test("a reprint takes the place of a ticket that waits for the same printer", async () => {
	const { restaurant, clock, printing, kitchen, kitchenId } = await aKitchen();
	kitchen.setState({ isOutOfPaper: true });
	const order = await anAcceptedOrder(restaurant);

	kitchen.setState({ isOutOfPaper: false });
	printing.reprintOrder(order, kitchenId);
	await clock.advance(ALL_RETRIES);

	expect(ticketsOn(kitchen)).toMatchObject([{ marks: ["REPRINT"] }]);
});

test("a reprint needs no server", async () => {
	const { restaurant, printing, kitchen, kitchenId, rig } = await aKitchen([]);
	const order = await anAcceptedOrder(restaurant);
	rig.network.cut();

	printing.reprintOrder(order, kitchenId);
	await settle();

	expect(ticketsOn(kitchen)).toHaveLength(1);
});

test("a reprint that fails shows as failed", async () => {
	const { restaurant, clock, printing, kitchen, kitchenId, rig } = await aKitchen();
	const order = await anAcceptedOrder(restaurant);
	kitchen.setState({ isUnplugged: true });

	printing.reprintOrder(order, kitchenId);
	await clock.advance(2 * ALL_RETRIES);

	expect(troublesOn(rig)).toMatchObject([{ orderNumber: "1", progress: "failed" }]);
});

test("a waiting reprint is dropped when its order is cancelled", async () => {
	const { restaurant, clock, printing, kitchen, kitchenId } = await aKitchen([]);
	const order = await anAcceptedOrder(restaurant);
	kitchen.setState({ isUnplugged: true });
	printing.reprintOrder(order, kitchenId);
	await settle();

	await cancelElsewhere(restaurant, order);
	kitchen.setState({ isUnplugged: false });
	await clock.advance(ALL_RETRIES);

	expect(ticketsOn(kitchen)).toEqual([]);
});

test("an order from History prints, and stays off the board", async () => {
	const { kitchen, kitchenId, order, rig } = await anOldOrder();

	rig.workspace.printing.reprintOrder(order, kitchenId);
	await settle();

	expect(ticketsOn(kitchen)).toMatchObject([{ number: "1", marks: ["REPRINT"] }]);
	expect(rig.workspace.orders.getState().byId.size).toBe(0);
});

test("a waiting reprint from History outlasts a restart", async () => {
	const { clock, kitchen, kitchenId, order, rig } = await anOldOrder();
	kitchen.setState({ isUnplugged: true });
	rig.workspace.printing.reprintOrder(order, kitchenId);
	await clock.advance(SECOND);

	kitchen.setState({ isUnplugged: false });
	await restart(rig);

	expect(ticketsOn(kitchen)).toMatchObject([{ number: "1" }]);
});
