import { MINUTE, SECOND } from "@passbell/domain/time.js";
import { ticketsOn } from "../../dev/printer/paper.js";
import { dataOf } from "../../dev/testing/apiChecks.js";
import { changeOnline } from "../../dev/testing/changes.js";
import { chooseRestaurant, operatorsTablet, takeOrdersFor } from "../../dev/testing/operators.js";
import {
	addPrinter,
	aKitchenTablet,
	ALL_RETRIES,
	anAcceptedOrder,
	aPrintingVenue,
	ticketStatesOf,
} from "../../dev/testing/testPrinting.js";
import { aVenue, signedInTablet } from "../../dev/testing/testTablet.js";
import { noticesOn } from "../../dev/testing/writes.js";

const refusingReason = async ({ restaurant }) =>
	(await dataOf(restaurant.storefront.get("/storefront/status"))).reason;
const isWatched = ({ workspace }) => workspace.connectivity.getState().isWatched;

/** The restaurant's own tablet has been off for long enough to stop the storefront. */
async function lookingAtUnwatched() {
	const venue = await aVenue({ workflow: {} });
	(await signedInTablet(venue)).switchOff();
	await venue.clock.advance(6 * MINUTE);
	return operatorsTablet(venue);
}

async function takingOrders() {
	const rig = await lookingAtUnwatched();
	await takeOrdersFor(rig, rig.restaurant);
	return rig;
}

async function lookingWithAPrinter() {
	const rig = await operatorsTablet(await aPrintingVenue());
	await addPrinter(rig, { host: "office", station: "kitchen" });
	return Object.assign(rig, { office: rig.printerAt("office") });
}

describe("an operator's tablet that only looks", () => {
	test("doesn't reopen an unwatched storefront", async () => {
		const rig = await lookingAtUnwatched();

		await rig.pass(MINUTE);

		expect(await refusingReason(rig)).toBe("unwatched");
	});

	test("knows that nobody is watching, until the restaurant's tablet is back", async () => {
		const rig = await lookingAtUnwatched();
		expect(isWatched(rig)).toBe(false);

		await signedInTablet(rig);
		await rig.pass(3 * SECOND);

		expect(isWatched(rig)).toBe(true);
	});

	test("shows a new order without ringing", async () => {
		const rig = await operatorsTablet(await aVenue());

		await rig.placeOrder();

		expect(rig.workspace.orders.getState().open).toHaveLength(1);
		expect(rig.device.speaker.isRinging).toBe(false);
	});

	test("may sleep, with no warning that it gets no orders", async () => {
		const { device, leaveApp, switchOff, pass } = await operatorsTablet(await aVenue());

		await leaveApp();
		switchOff();
		await pass(10 * MINUTE);

		expect(device.backgroundWork.isRunning).toBe(false);
		expect(device.notifications.sounded).toEqual([]);
	});

	test("claims no ticket, even with a printer mapped to its station", async () => {
		const rig = await lookingWithAPrinter();

		const order = await anAcceptedOrder(rig.restaurant);
		await rig.pass(MINUTE);

		expect(await ticketStatesOf(rig.restaurant, order)).toEqual(["due"]);
	});

	test("can accept an order, which prints in the restaurant", async () => {
		const rig = await lookingWithAPrinter();
		await aKitchenTablet(rig);

		await rig.move(await rig.placeOrder(), "accepted");

		expect(ticketsOn(rig.kitchen)).toHaveLength(1);
		expect(ticketsOn(rig.office)).toEqual([]);
	});

	test("doesn't silence the kitchen by acknowledging a changed order", async () => {
		const kitchen = await signedInTablet();
		const { workspace, restaurant, pass } = await operatorsTablet(kitchen);
		await changeOnline(restaurant, await anAcceptedOrder(restaurant), { allergyNote: "Nuts" });
		await pass(3 * SECOND);

		workspace.unseenChanges.acknowledge(workspace.notices.getState().notices[0]);
		await pass(3 * SECOND);

		expect(workspace.notices.getState().notices).toEqual([]);
		expect(noticesOn(kitchen)).toMatchObject([{ kind: "changed" }]);
	});

	test("still only looks after a restart", async () => {
		const rig = await (await lookingAtUnwatched()).restart();

		expect(await refusingReason(rig)).toBe("unwatched");
	});

	test("rings once its user has become an admin, who has no such choice", async () => {
		const rig = await operatorsTablet(await aVenue());
		await rig.placeOrder();

		await rig.server.ask("setRole", { ...rig.login, role: "admin" });
		await rig.pass(3 * SECOND);

		expect(rig.device.speaker.isRinging).toBe(true);
	});
});

describe("Take orders on this tablet", () => {
	test("reopens the storefront at once", async () => {
		expect(await refusingReason(await takingOrders())).toBeNull();
	});

	test("rings for an order that was already waiting", async () => {
		const rig = await operatorsTablet(await aVenue());
		await rig.placeOrder();

		await takeOrdersFor(rig, rig.restaurant);

		expect(rig.device.speaker.isRinging).toBe(true);
	});

	test("prints a ticket that was already due", async () => {
		const rig = await lookingWithAPrinter();
		await anAcceptedOrder(rig.restaurant);

		await takeOrdersFor(rig, rig.restaurant);

		expect(ticketsOn(rig.office)).toMatchObject([{ marks: [] }]);
	});

	test("outlasts a restart", async () => {
		const rig = await (await takingOrders()).restart();

		await rig.pass(6 * MINUTE);

		expect(await refusingReason(rig)).toBeNull();
	});

	test("doesn't outlast a visit to another restaurant", async () => {
		const venue = await aVenue({ workflow: {} });
		const other = await venue.server.addRestaurant();
		const rig = await operatorsTablet(venue, other);
		await takeOrdersFor(rig, rig.restaurant);

		await chooseRestaurant(rig, other);
		await chooseRestaurant(rig, rig.restaurant);
		await rig.pass(6 * MINUTE);

		expect(await refusingReason(rig)).toBe("unwatched");
	});
});

describe("going back to only looking", () => {
	test("ends the ringing and the background work", async () => {
		const { tablet, device, placeOrder, pass } = await takingOrders();
		await placeOrder();

		await tablet.session.setWatching(false);
		await pass(SECOND);

		expect(device.speaker.isRinging).toBe(false);
		expect(device.backgroundWork.isRunning).toBe(false);
	});

	test("lets a ticket that was waiting for its printer go to another tablet", async () => {
		const rig = await lookingWithAPrinter();
		await takeOrdersFor(rig, rig.restaurant);
		rig.office.setState({ isUnplugged: true });
		await anAcceptedOrder(rig.restaurant);
		await aKitchenTablet(rig);

		await rig.tablet.session.setWatching(false);
		rig.office.setState({ isUnplugged: false });
		await rig.pass(2 * ALL_RETRIES);

		expect(ticketsOn(rig.kitchen)).toHaveLength(1);
		expect(ticketsOn(rig.office)).toEqual([]);
	});
});

test("a tablet goes on taking orders when its admin becomes an operator", async () => {
	const rig = await signedInTablet(await aVenue({ workflow: {} }));

	await rig.server.ask("setRole", { ...rig.restaurant.logins.admin, role: "operator" });
	await rig.pass(6 * MINUTE);

	expect(await refusingReason(rig)).toBeNull();
});
