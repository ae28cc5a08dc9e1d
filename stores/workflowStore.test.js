import { HOUR, SECOND } from "@passbell/domain/time.js";
import { aVenue, settle, signedInTablet } from "../dev/testing/testTablet.js";
import {
	changeWorkflow,
	moveElsewhere,
	savedWorkflow,
	TO_COMPLETED,
} from "../dev/testing/webAdmin.js";
import { noticeTitles } from "../dev/testing/writes.js";

const anAdminTablet = async () => signedInTablet(await aVenue());

test("two switches flipped in quick succession are both saved", async () => {
	const { restaurant, workspace } = await anAdminTablet();

	workspace.workflow.change({ autoAccept: true });
	workspace.workflow.change({ usePreparing: false });
	await settle();

	expect(await savedWorkflow(restaurant)).toMatchObject({ autoAccept: true, usePreparing: false });
});

test("a switch flipped back during its save ends as it was last set", async () => {
	const { restaurant, workspace, network } = await anAdminTablet();
	const reply = network.holdNextWrite();
	workspace.workflow.change({ autoAccept: true });
	await reply.held;

	workspace.workflow.change({ autoAccept: false });
	reply.release();
	await settle();

	expect(await savedWorkflow(restaurant)).toMatchObject({ autoAccept: false });
});

test("a save keeps a change from elsewhere that this tablet hasn't heard of", async () => {
	const { restaurant, workspace, network } = await anAdminTablet();
	network.dropNudges();
	await changeWorkflow(restaurant, { defaultPrepMinutes: 45 });

	await workspace.workflow.change({ autoAccept: true });

	expect(await savedWorkflow(restaurant)).toMatchObject({
		autoAccept: true,
		defaultPrepMinutes: 45,
	});
});

test("a poll sent before a save and answered after it doesn't bring the old workflow back", async () => {
	const { workspace, network, clock } = await anAdminTablet();
	network.dropNudges();
	const poll = network.holdNextPoll();
	await clock.advance(3 * SECOND);
	await workspace.workflow.change({ autoAccept: true });

	poll.release();
	await settle();

	expect(workspace.tenant.getState().tenant.workflow.autoAccept).toBe(true);
});

test("a slow save of the prep time does not undo another tablet's Auto-accept", async () => {
	const { restaurant, workspace, network } = await anAdminTablet();
	await changeWorkflow(restaurant, { autoAccept: true });
	network.once(
		({ method }) => method === "put",
		(config, send) => changeWorkflow(restaurant, { autoAccept: false }).then(() => send(config)),
	);

	await workspace.workflow.change({ defaultPrepMinutes: 45 });

	expect(await savedWorkflow(restaurant)).toMatchObject({
		autoAccept: false,
		defaultPrepMinutes: 45,
	});
});

test("a switch that was not saved goes back, and is named in a notice", async () => {
	const rig = await anAdminTablet();
	rig.network.dropNextWrite();

	await rig.workspace.workflow.change({ autoAccept: true });

	expect(rig.workspace.workflow.getState().pending).toEqual({});
	expect(noticeTitles(rig)).toEqual(["Not done: Turn Auto-accept on"]);
});

describe("at 01:00, with an order that was completed at 19:00", () => {
	async function afterMidnight(dayEndsAt) {
		const venue = await aVenue();
		await changeWorkflow(venue.restaurant, { dayEndsAt });
		await moveElsewhere(venue.restaurant, await venue.restaurant.placeOrder(), ...TO_COMPLETED);
		venue.clock.set(venue.clock.now() + 6 * HOUR);
		const rig = await signedInTablet(venue);
		return { ...rig, ordersHeld: () => rig.workspace.orders.getState().byId.size };
	}

	test.each([
		[0, 0],
		[4, 1],
	])("a day that ends at hour %i has %i orders", async (dayEndsAt, count) => {
		const { clock, ordersHeld } = await afterMidnight(dayEndsAt);

		await clock.advance(HOUR / 4);

		expect(ordersHeld()).toBe(count);
	});

	test("ending the day later brings the order back into today", async () => {
		const { restaurant, ordersHeld } = await afterMidnight(0);

		await changeWorkflow(restaurant, { dayEndsAt: 4 });
		await settle();

		expect(ordersHeld()).toBe(1);
	});

	test("ending the day later while the tablet is offline brings it back on reconnecting", async () => {
		const { restaurant, network, workspace, ordersHeld } = await afterMidnight(0);
		network.cut();
		await workspace.watch.check();
		await changeWorkflow(restaurant, { dayEndsAt: 4 });

		network.restore();
		await workspace.watch.check();
		await settle();

		expect(ordersHeld()).toBe(1);
	});
});
