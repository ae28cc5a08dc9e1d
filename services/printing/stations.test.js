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
	const rig = await aKitchen();
	const frontTablet = await signedInTablet(rig);
	await anAcceptedOrder(rig.restaurant);
	rig.switchOff();

	await anAcceptedOrder(rig.restaurant);
	await rig.clock.advance(2 * MINUTE);

	expect(troublesOn(frontTablet)).toMatchObject([{ orderNumber: "2", progress: "overdue" }]);
});

test("a CANCELLED slip follows its ticket to the backup printer", async () => {
	const rig = await aKitchen();
	const { workspace, restaurant, kitchen, kitchenId, printerAt, clock } = rig;
	const bar = await addPrinter(rig, { host: "bar" });
	await workspace.printing.setup.savePrinter({
		...workspace.printing.setup.findPrinter(kitchenId),
		backupId: bar.id,
	});
	kitchen.setState({ isUnplugged: true });
	const order = await anAcceptedOrder(restaurant);
	await clock.advance(ALL_RETRIES + 5 * SECOND);
	kitchen.setState({ isUnplugged: false });

	await cancelElsewhere(restaurant, order);
	await settle();

	expect(ticketsOn(printerAt("bar"))).toMatchObject([{ kind: "order" }, { kind: "cancellation" }]);
});

test("a failed slip for yesterday's order stays in view when the board is loaded afresh", async () => {
	const rig = await aKitchen();
	const { restaurant, kitchen, clock } = rig;
	const order = await anAcceptedOrder(restaurant);
	clock.set("2026-06-06T00:02+01:00");
	kitchen.setState({ isOutOfPaper: true });
	await cancelElsewhere(restaurant, order);
	await clock.advance(ALL_RETRIES + 5 * SECOND);

	await reconnect(rig);

	expect(troublesOn(rig)).toMatchObject([{ progress: "failed" }]);
});
