import { MINUTE, SECOND } from "@passbell/domain/time.js";
import { ticketsOn } from "../../dev/printer/paper.js";
import {
	addPrinter,
	aKitchen,
	ALL_RETRIES,
	anAcceptedOrder,
	troublesOn,
} from "../../dev/testing/testPrinting.js";
import { reconnect, settle, signedInTablet } from "../../dev/testing/testTablet.js";
import { cancelElsewhere } from "../../dev/testing/webAdmin.js";

test("a tablet without printers warns when the kitchen's tablet has stopped printing", async () => {
	const venue = await aKitchen();
	const frontTablet = await signedInTablet(venue);
	await anAcceptedOrder(venue.restaurant);
	venue.rig.switchOff();

	await anAcceptedOrder(venue.restaurant);
	await venue.clock.advance(2 * MINUTE);

	expect(troublesOn(frontTablet)).toMatchObject([{ orderNumber: "2", progress: "overdue" }]);
});

test("a CANCELLED slip follows its ticket to the backup printer", async () => {
	const { rig, printing, restaurant, kitchen, kitchenId, printerAt, clock } = await aKitchen();
	const bar = await addPrinter(rig, { host: "bar" });
	await printing.setup.savePrinter({ ...printing.setup.findPrinter(kitchenId), backupId: bar.id });
	kitchen.setState({ isUnplugged: true });
	const order = await anAcceptedOrder(restaurant);
	await clock.advance(ALL_RETRIES + 5 * SECOND);
	kitchen.setState({ isUnplugged: false });

	await cancelElsewhere(restaurant, order);
	await settle();

	expect(ticketsOn(printerAt("bar"))).toMatchObject([{ kind: "order" }, { kind: "cancellation" }]);
});

test("a failed slip for yesterday's order stays in view when the board is loaded afresh", async () => {
	const { rig, restaurant, kitchen, clock } = await aKitchen();
	const order = await anAcceptedOrder(restaurant);
	clock.set("2026-06-06T00:02+01:00");
	kitchen.setState({ isOutOfPaper: true });
	await cancelElsewhere(restaurant, order);
	await clock.advance(ALL_RETRIES + 5 * SECOND);

	await reconnect(rig);

	expect(troublesOn(rig)).toMatchObject([{ progress: "failed" }]);
});
