import { WEEKDAYS } from "@passbell/domain/settings/hours.js";
import { MINUTE, SECOND } from "@passbell/domain/time.js";
import { ticketsOn } from "../../dev/printer/paper.js";
import { changeElsewhere } from "../../dev/testing/changes.js";
import { on, onDate } from "../../dev/testing/hoursFixtures.js";
import { londonTime, SATURDAY } from "../../dev/testing/reservations.js";
import { aKitchenTablet, aPrintingVenue } from "../../dev/testing/testPrinting.js";
import { settle } from "../../dev/testing/testTablet.js";
import {
	cancelElsewhere,
	changeHours,
	changeWorkflow,
	setSpecialDays,
} from "../../dev/testing/webAdmin.js";
import { laterOrders, ordersInLanes } from "./ordersStore.js";

const onSaturday = (time) => londonTime(time, SATURDAY);
const timeUntil = (instant, { clock }) => Date.parse(instant) - clock.now();
const heldCopy = ({ workspace }, { id }) => workspace.orders.getState().byId.get(id);
const papersIn = ({ kitchen }) => ticketsOn(kitchen).map(({ text }) => text);
const noticesOn = ({ workspace }) => workspace.notices.getState().notices.map(({ title }) => title);

/** Open from 17:00 to 22:00, with a rule that prints on_new. */
async function aKitchenOnSaturdayAt(time) {
	const venue = await aPrintingVenue([{ trigger: "on_new" }]);
	await changeHours(venue.restaurant, ...WEEKDAYS.map((day) => on(day, "17:00–22:00")));
	await venue.clock.advance(timeUntil(onSaturday(time), venue));
	return aKitchenTablet(venue);
}

function accept(rig, order) {
	return rig.workspace.orderActions.move(heldCopy(rig, order), {
		status: "accepted",
		prepMinutes: 25,
	});
}

/** An order that is accepted with 25 minutes. */
async function aHeldOrder(rig, requestedFor = onSaturday("19:00")) {
	return accept(rig, await rig.placeOrder({ requestedFor }));
}

describe("while the restaurant is closed, a new order for later", () => {
	test("is silent until it opens", async () => {
		const { placeOrder, pass, device } = await aKitchenOnSaturdayAt("16:59");
		const setRinging = jest.spyOn(device.speaker, "setRinging");
		await placeOrder({ requestedFor: onSaturday("19:00") });

		await pass(MINUTE - SECOND);
		expect(setRinging).not.toHaveBeenCalledWith(true);

		await pass(SECOND);
		expect(device.speaker.isRinging).toBe(true);
	});

	test("rings once it is time to cook it", async () => {
		const { placeOrder, pass, device } = await aKitchenOnSaturdayAt("16:39");
		await placeOrder({ requestedFor: onSaturday("17:00") });
		expect(device.speaker.isRinging).toBe(false);

		await pass(MINUTE);

		expect(device.speaker.isRinging).toBe(true);
	});

	test("rings in the background when it opens, even offline", async () => {
		const { placeOrder, leaveApp, network, pass, device } = await aKitchenOnSaturdayAt("16:59");
		await placeOrder({ requestedFor: onSaturday("19:00") });
		await leaveApp();
		network.cut();

		await pass(MINUTE);

		expect(device.notifications.sounded).toContain("New order #1 — open app to accept");
	});

	test("rings when a special day opens it early", async () => {
		const { placeOrder, restaurant, pass, device } = await aKitchenOnSaturdayAt("10:00");
		await placeOrder({ requestedFor: onSaturday("19:00") });

		await setSpecialDays(restaurant, onDate(SATURDAY, "10:00–22:00"));
		await pass(SECOND);

		expect(device.speaker.isRinging).toBe(true);
	});

	test("does not chime if it is accepted automatically", async () => {
		const { placeOrder, restaurant, device } = await aKitchenOnSaturdayAt("10:00");
		await changeWorkflow(restaurant, { autoAccept: true });

		await placeOrder({ requestedFor: onSaturday("19:00") });

		expect(device.speaker.played).toEqual([]);
	});
});

test("an order for now goes on ringing after closing time", async () => {
	const { placeOrder, pass, device } = await aKitchenOnSaturdayAt("21:59");
	await placeOrder();

	await pass(2 * MINUTE);

	expect(device.speaker.isRinging).toBe(true);
});

describe("an order for 19:00 that is accepted with 25 minutes", () => {
	test("prints at 18:35, once for two tablets, with its day and time", async () => {
		const rig = await aKitchenOnSaturdayAt("18:34");
		await aKitchenTablet(rig);
		await aHeldOrder(rig);

		await rig.pass(MINUTE - SECOND);
		expect(papersIn(rig)).toEqual([]);

		await rig.pass(2 * SECOND);
		expect(papersIn(rig)).toEqual([expect.stringMatching(/FOR SAT 6 JUN\s+19:00/)]);
	});

	test("chimes once at 18:35, and not again after a restart", async () => {
		const rig = await aKitchenOnSaturdayAt("18:34");
		await aHeldOrder(rig);

		await rig.pass(2 * MINUTE);
		await rig.restart();

		expect(rig.device.speaker.played).toEqual(["chime"]);
	});

	test("and then wanted at once chimes then", async () => {
		const rig = await aKitchenOnSaturdayAt("18:00");

		await changeElsewhere(rig.restaurant, await aHeldOrder(rig), { requestedFor: null });
		await rig.pass(SECOND);

		expect(rig.device.speaker.played).toEqual(["chime"]);
	});

	test("and cancelled while it waits is told of, and prints nothing", async () => {
		const rig = await aKitchenOnSaturdayAt("18:34");

		await cancelElsewhere(rig.restaurant, await aHeldOrder(rig));
		await rig.pass(2 * MINUTE);

		expect(noticesOn(rig)).toEqual(["Order #1 was cancelled"]);
		expect(papersIn(rig)).toEqual([]);
	});

	test("and started early prints then, and not again at 18:35", async () => {
		const rig = await aKitchenOnSaturdayAt("18:34");

		await rig.workspace.orderActions.start(await aHeldOrder(rig));
		await rig.pass(SECOND);
		expect(papersIn(rig)).toHaveLength(1);

		await rig.pass(2 * MINUTE);
		expect(papersIn(rig)).toHaveLength(1);
	});

	test.each([
		["18:34", "in Later", laterOrders],
		["18:36", "in a lane", ordersInLanes],
	])("at %s is %s before the server has answered", async (time, _place, ordersThere) => {
		const rig = await aKitchenOnSaturdayAt(time);
		const order = await rig.placeOrder({ requestedFor: onSaturday("19:00") });
		rig.network.dropNudges();
		rig.network.holdNextWrite();

		accept(rig, order);
		await settle();

		expect(ordersThere(rig.workspace.orders.getState())).toMatchObject([{ status: "new" }]);
	});
});

test("a tap on the notification of a held order opens its detail", async () => {
	const { restaurant, leaveApp, placeOrder, device, workspace } =
		await aKitchenOnSaturdayAt("18:00");
	await changeWorkflow(restaurant, { autoAccept: true });
	await leaveApp();
	const { id } = await placeOrder({ requestedFor: onSaturday("19:00") });

	device.notifications.tap("New order #1 — accepted automatically");

	expect(workspace.board.getState().openedIds).toEqual([id]);
});

test("an order for Monday is still in Later after midnight", async () => {
	const rig = await aKitchenOnSaturdayAt("22:50");
	await aHeldOrder(rig, londonTime("19:00", "2026-06-08"));

	await rig.clock.skip(90 * MINUTE);

	expect(laterOrders(rig.workspace.orders.getState())).toHaveLength(1);
});

test("a tablet that was off for days prints an order that has just been released", async () => {
	const rig = await aKitchenOnSaturdayAt("18:00");
	await aHeldOrder(rig, londonTime("19:00", "2026-06-12"));

	const { pass } = await rig.restart(() =>
		rig.pass(timeUntil(londonTime("18:40", "2026-06-12"), rig)),
	);
	await pass(SECOND);

	expect(papersIn(rig)).toEqual([expect.stringContaining("FOR FRI 12 JUN")]);
});

describe("a tablet that is offline when an order is due to start", () => {
	async function offlineAtRelease() {
		const rig = await aKitchenOnSaturdayAt("18:34");
		const order = await aHeldOrder(rig);
		rig.network.cut();
		await rig.pass(MINUTE);
		return { ...rig, order };
	}

	test("says so", async () => {
		expect(noticesOn(await offlineAtRelease())).toEqual(["Time to start order #1"]);
	});

	test("stops saying so once staff have seen it", async () => {
		const rig = await offlineAtRelease();

		rig.workspace.later.acknowledge(rig.order.id);

		expect(noticesOn(rig)).toEqual([]);
	});

	test("marks its ticket as a possible duplicate if staff printed it by hand", async () => {
		const rig = await offlineAtRelease();
		rig.workspace.printing.reprintOrder(rig.order, rig.kitchenId);
		await rig.pass(SECOND);

		rig.network.restore();
		await rig.pass(10 * SECOND);

		expect(ticketsOn(rig.kitchen).map(({ marks }) => marks)).toEqual([
			["REPRINT"],
			["POSSIBLE DUPLICATE"],
		]);
	});

	test("prints it when it is back", async () => {
		const rig = await offlineAtRelease();

		rig.network.restore();
		await rig.pass(10 * SECOND);

		expect(papersIn(rig)).toHaveLength(1);
		expect(noticesOn(rig)).toEqual([]);
	});
});
