import { HOUR, SECOND } from "@passbell/domain/time.js";
import fc from "fast-check";
import { aVenue, settle, signedInTablet } from "../../dev/testing/testTablet.js";
import { moveElsewhere, TO_COMPLETED } from "../../dev/testing/webAdmin.js";

const PROPERTY = { seed: 2027, numRuns: 25 };

const openNumbers = (rig) => rig.workspace.orders.getState().open.map((order) => order.number);

async function aTabletWithOneOrder() {
	const rig = await signedInTablet(await aVenue());
	await rig.restaurant.placeOrder();
	await rig.clock.advance(5 * SECOND);
	return rig;
}

test("an order arrives by the poll alone when no nudge gets through", async () => {
	const rig = await signedInTablet(await aVenue());
	await settle();
	rig.network.dropNudges();

	await rig.restaurant.placeOrder();
	await rig.clock.advance(3 * SECOND);

	expect(openNumbers(rig)).toEqual(["1"]);
});

test("whatever text has replaced the cache, the board loads after a restart", async () => {
	const damage = fc.oneof(fc.string(), fc.json());

	await fc.assert(
		fc.asyncProperty(damage, async (text) => {
			const rig = (await aTabletWithOneOrder()).reboot();
			const { items } = rig.device.storage;
			for (const key of items.keys()) if (key.startsWith("cache/")) items.set(key, text);

			await rig.tablet.start();
			await settle();

			expect(openNumbers(rig)).toEqual(["1"]);
		}),
		PROPERTY,
	);
});

test("a reply of any other shape counts as offline and leaves the board as it was", async () => {
	const status = fc.constantFrom(200, 401, 403, 404, 500);

	await fc.assert(
		fc.asyncProperty(status, fc.jsonValue(), async (code, body) => {
			const rig = await aTabletWithOneOrder();

			rig.network.answerAllWith(code, body);
			await rig.clock.advance(3 * SECOND);

			expect(rig.workspace.connectivity.getState().isOffline).toBe(true);
			expect(openNumbers(rig)).toEqual(["1"]);
		}),
		PROPERTY,
	);
});

test("an order with a malformed field never reaches the board", async () => {
	const rig = await aTabletWithOneOrder();
	const { data: feed } = await rig.restaurant.webAdmin.get("/orders");
	const malformed = { ...feed.orders[0], id: "another", number: "2", customerName: null };

	rig.network.answerAllWith(200, { ...feed, orders: [malformed] });
	await rig.clock.advance(3 * SECOND);

	expect(openNumbers(rig)).toEqual(["1"]);
});

test("an idle tablet writes nothing to its storage from one poll to the next", async () => {
	const { device, clock } = await aTabletWithOneOrder();
	const setItem = jest.spyOn(device.storage, "setItem");

	await clock.advance(30 * SECOND);

	expect(setItem).not.toHaveBeenCalled();
});

test("a tablet left on overnight lets go of yesterday's finished orders", async () => {
	const rig = await signedInTablet(await aVenue({ now: "2026-06-05T23:55+01:00" }));
	await moveElsewhere(rig.restaurant, await rig.restaurant.placeOrder(), ...TO_COMPLETED);
	await rig.workspace.watch.check();

	await rig.clock.skip(1.25 * HOUR);

	expect(rig.workspace.orders.getState().byId.size).toBe(0);
});
