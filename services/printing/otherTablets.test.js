import { MINUTE, SECOND } from "@passbell/domain/time.js";
import {
	aKitchen,
	aKitchenTablet,
	anAcceptedOrder,
	aPrintingVenue,
	troublesOn,
} from "../../dev/testing/testPrinting.js";
import { signedInTablet } from "../../dev/testing/testTablet.js";

/** A tablet without printers that has seen the kitchen's print, which is now off. */
async function aFrontTabletAlone() {
	const rig = await aKitchen();
	const front = await signedInTablet(rig);
	await anAcceptedOrder(rig.restaurant);
	rig.switchOff();
	return front;
}

test("a tablet without printers warns when the kitchen's tablet has stopped printing", async () => {
	const front = await aFrontTabletAlone();

	await anAcceptedOrder(front.restaurant);
	await front.pass(2 * MINUTE);

	expect(troublesOn(front)).toMatchObject([{ orderNumber: "2", progress: "overdue" }]);
});

test("it still warns on the next day, after a restart", async () => {
	const before = await aFrontTabletAlone();
	const front = await before.restart(({ clock }) => clock.set("2026-06-06T19:00+01:00"));

	await anAcceptedOrder(front.restaurant);
	await front.pass(2 * MINUTE);

	expect(troublesOn(front)).toHaveLength(1);
});

test("orders taken before any tablet had a mapping raise no alarm on any", async () => {
	const venue = await aPrintingVenue();
	const front = await signedInTablet(venue);
	await anAcceptedOrder(venue.restaurant);
	await front.pass(SECOND);

	const kitchenTablet = await aKitchenTablet(venue);
	await anAcceptedOrder(venue.restaurant);
	const newTablet = await signedInTablet(venue);
	await front.pass(3 * MINUTE);

	expect([front, kitchenTablet, newTablet].flatMap(troublesOn)).toEqual([]);
});
