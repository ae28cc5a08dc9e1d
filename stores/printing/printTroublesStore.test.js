import { aKitchen, anAcceptedOrder } from "../../dev/testing/testPrinting.js";
import { noticesOn } from "../../dev/testing/writes.js";

test("a standing notice follows its printer's new name", async () => {
	const rig = await aKitchen();
	rig.kitchen.setState({ isUnplugged: true });
	await anAcceptedOrder(rig.restaurant);

	await rig.workspace.printing.setup.amendPrinter(rig.kitchenId, { name: "Grill" });

	expect(noticesOn(rig)).toMatchObject([{ detail: "Grill: Printer offline" }]);
});
