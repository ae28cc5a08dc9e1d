import { CLAIM_LENGTH } from "@passbell/domain/orders/tickets.js";
import { MINUTE, SECOND } from "@passbell/domain/time.js";
import { ticketsOn } from "../../dev/printer/paper.js";
import {
	addPrinter,
	aKitchen,
	aKitchenTablet,
	ALL_RETRIES,
	anAcceptedOrder,
	aPrintingVenue,
	ticketStatesOf,
	troublesOn,
} from "../../dev/testing/testPrinting.js";
import { settle, signedInTablet } from "../../dev/testing/testTablet.js";
import { cancelElsewhere, changeWorkflow } from "../../dev/testing/webAdmin.js";
import { POLL_INTERVAL } from "../orderWatch.js";

const isClaim = ({ url }) => url.endsWith("/claim");

/** A kitchen whose tablet has claimed a ticket, failed to print it, and then lost its network. */
async function aHolderGoneOffline() {
	const rig = await aKitchen();
	rig.kitchen.setState({ isUnplugged: true });
	await anAcceptedOrder(rig.restaurant);
	rig.network.cut();
	return rig;
}

describe("which tickets print", () => {
	test("an order accepted in the web admin prints", async () => {
		const { restaurant, kitchen } = await aKitchen();

		await anAcceptedOrder(restaurant);

		expect(ticketsOn(kitchen)).toMatchObject([{ number: "1", marks: [], isCut: true }]);
	});

	test("the reply to Accept is enough to print, with no nudge and no poll", async () => {
		const { restaurant, kitchen, workspace, network } = await aKitchen();
		await restaurant.placeOrder();
		await settle();
		const [order] = workspace.orders.getState().open;
		network.dropNudges();

		await workspace.orderActions.move(order, { status: "accepted" });
		await settle();

		expect(ticketsOn(kitchen)).toHaveLength(1);
	});

	test("an auto-accepted order prints once on a printer with both kinds of rule", async () => {
		const { restaurant, kitchen } = await aKitchen([
			{ trigger: "on_new" },
			{ trigger: "on_accept" },
		]);
		await changeWorkflow(restaurant, { autoAccept: true });

		await restaurant.placeOrder();
		await settle();

		expect(ticketsOn(kitchen)).toHaveLength(1);
	});

	test("a rule's copies all print", async () => {
		const { restaurant, kitchen } = await aKitchen([{ copies: 3 }]);

		await anAcceptedOrder(restaurant);

		expect(ticketsOn(kitchen)).toHaveLength(3);
	});

	test("a rule that is not mapped is skipped without an alarm", async () => {
		const rig = await aKitchen([{ remotePrinterId: "packing" }]);
		const { restaurant, clock, kitchen } = rig;

		await anAcceptedOrder(restaurant);
		await clock.advance(3 * MINUTE);

		expect(ticketsOn(kitchen)).toEqual([]);
		expect(troublesOn(rig)).toEqual([]);
	});

	test("tickets from before the printer was mapped are left alone", async () => {
		const rig = await aKitchen([{ remotePrinterId: "bar" }]);
		const { restaurant, clock, printerAt } = rig;
		await anAcceptedOrder(restaurant);
		await clock.advance(SECOND);

		await addPrinter(rig, { host: "bar", station: "bar" });
		await anAcceptedOrder(restaurant);

		expect(ticketsOn(printerAt("bar"))).toMatchObject([{ number: "2" }]);
	});
});

describe("several tablets", () => {
	test("two tablets that map the same printer print one ticket", async () => {
		const venue = await aPrintingVenue();
		await aKitchenTablet(venue);
		await aKitchenTablet(venue);

		await anAcceptedOrder(venue.restaurant);
		await venue.clock.advance(CLAIM_LENGTH + POLL_INTERVAL);

		expect(ticketsOn(venue.kitchen)).toHaveLength(1);
	});

	test("another tablet takes over a lapsed claim and marks the ticket", async () => {
		const rig = await aHolderGoneOffline();
		rig.switchOff();
		rig.kitchen.setState({ isUnplugged: false });
		await aKitchenTablet(rig);

		await rig.clock.advance(CLAIM_LENGTH + POLL_INTERVAL);

		expect(ticketsOn(rig.kitchen)).toMatchObject([{ marks: ["POSSIBLE DUPLICATE"] }]);
	});

	test("a holder that crashed before saving its job does not wait for its own claim to lapse", async () => {
		const lastRun = await aHolderGoneOffline();
		const { restaurant, kitchen } = lastRun;
		kitchen.setState({ isUnplugged: false });

		await lastRun.restart(({ device }) =>
			device.storage.removeItem(`tenant/${restaurant.id}/printJobs`),
		);

		expect(ticketsOn(kitchen)).toMatchObject([{ number: "1", marks: ["POSSIBLE DUPLICATE"] }]);
	});

	test("a holder keeps its claim for as long as its job waits", async () => {
		const { restaurant, clock, kitchen, workspace } = await aKitchen();
		kitchen.setState({ isUnplugged: true });
		await anAcceptedOrder(restaurant);

		await clock.advance(MINUTE);

		const [{ claimedUntil }] = workspace.orders.getState().open[0].tickets;
		expect(Date.parse(claimedUntil)).toBe(clock.now() + CLAIM_LENGTH);
	});

	test("a holder whose claim lapsed while it slept prints nothing", async () => {
		const { clock, kitchen } = await aHolderGoneOffline();
		clock.set(clock.now() + CLAIM_LENGTH);

		kitchen.setState({ isUnplugged: false });
		await clock.advance(ALL_RETRIES);

		expect(ticketsOn(kitchen)).toEqual([]);
	});

	test("a ticket that is not printed after two minutes shows on a tablet with no printer", async () => {
		const rig = await aHolderGoneOffline();
		const counter = await signedInTablet(rig);

		await rig.clock.advance(2 * MINUTE);

		expect(troublesOn(counter)).toMatchObject([{ orderNumber: "1", progress: "overdue" }]);
	});
});

describe("a poor network", () => {
	test("a lost reply to the claim costs one poll, and the ticket is unmarked", async () => {
		const { restaurant, clock, kitchen, network } = await aKitchen();
		network.loseNextWriteReply();

		await anAcceptedOrder(restaurant);
		await clock.advance(POLL_INTERVAL);

		expect(ticketsOn(kitchen)).toMatchObject([{ marks: [] }]);
	});

	test("an outcome is kept until the server has it", async () => {
		const { restaurant, clock, kitchen, network } = await aKitchen();
		kitchen.subscribe(network.cut);
		const order = await anAcceptedOrder(restaurant);
		await clock.advance(2 * CLAIM_LENGTH);

		network.restore();
		await clock.advance(POLL_INTERVAL);

		expect(await ticketStatesOf(restaurant, order)).toEqual(["printed"]);
		expect(ticketsOn(kitchen)).toHaveLength(1);
	});
});

describe("an order that is called off", () => {
	test("nothing prints when it is rejected while its ticket waits", async () => {
		const { restaurant, clock, kitchen, workspace } = await aKitchen([{ trigger: "on_new" }]);
		kitchen.setState({ isUnplugged: true });
		await restaurant.placeOrder();
		await settle();

		await workspace.orderActions.reject(workspace.orders.getState().open[0], "Too busy");
		kitchen.setState({ isUnplugged: false });
		await clock.advance(ALL_RETRIES);

		expect(ticketsOn(kitchen)).toEqual([]);
	});

	test("nothing prints when it is cancelled while the claim's reply is on its way", async () => {
		const { restaurant, kitchen, network } = await aKitchen();
		const reply = network.holdNextReply(isClaim);
		await cancelElsewhere(restaurant, await anAcceptedOrder(restaurant));
		await settle();

		reply.release();
		await settle();

		expect(ticketsOn(kitchen)).toEqual([]);
	});

	test("one CANCELLED slip follows its ticket, even with two tablets", async () => {
		const rig = await aKitchen();
		await aKitchenTablet(rig);

		await cancelElsewhere(rig.restaurant, await anAcceptedOrder(rig.restaurant));
		await settle();

		expect(ticketsOn(rig.kitchen)).toMatchObject([
			{ marks: [] },
			{ number: "1", marks: ["CANCELLED"] },
		]);
	});

	test("a slip follows a ticket that was coming out at that moment", async () => {
		const { restaurant, clock, kitchen } = await aKitchen();
		kitchen.setState({ isMute: true });
		const order = await anAcceptedOrder(restaurant);
		await clock.advance(SECOND);

		await cancelElsewhere(restaurant, order);
		await clock.advance(10 * SECOND);

		expect(ticketsOn(kitchen)).toMatchObject([{ kind: "order" }, { kind: "cancellation" }]);
	});

	test("a slip follows a ticket that printed only in part", async () => {
		const { restaurant, kitchen } = await aKitchen();
		kitchen.setState({ isAboutToRunOut: true });
		const order = await anAcceptedOrder(restaurant);
		kitchen.setState({ isOutOfPaper: false });

		await cancelElsewhere(restaurant, order);
		await settle();

		expect(ticketsOn(kitchen)).toMatchObject([{ isCut: false }, { kind: "cancellation" }]);
	});
});
