import { MINUTE, SECOND } from "@passbell/domain/time.js";
import { ticketsOn } from "../../dev/printer/paper.js";
import {
	addPrinter,
	aKitchen,
	anAcceptedOrder,
	troublesOn,
} from "../../dev/testing/testPrinting.js";
import { cancelElsewhere } from "../../dev/testing/webAdmin.js";

/** After the mapped printer was deleted, #1 was cancelled and #2 accepted. */
async function aKitchenWithoutItsPrinter() {
	const rig = await aKitchen();
	const first = await anAcceptedOrder(rig.restaurant);
	await rig.workspace.printing.setup.deletePrinter(rig.kitchenId);
	await cancelElsewhere(rig.restaurant, first);
	await anAcceptedOrder(rig.restaurant);
	await rig.pass(SECOND);
	return rig;
}

test("a job whose printer is deleted shows as failed", async () => {
	const rig = await aKitchen();
	rig.kitchen.setState({ isUnplugged: true });
	await anAcceptedOrder(rig.restaurant);

	await rig.workspace.printing.setup.deletePrinter(rig.kitchenId);
	await rig.pass(5 * SECOND);

	expect(troublesOn(rig)).toMatchObject([
		{ progress: "failed", job: { lastError: "printerDeleted" } },
	]);
});

test("tickets and slips for a deleted printer show as not printed at once", async () => {
	const { workspace } = await aKitchenWithoutItsPrinter();

	expect(workspace.printing.troubles.getNotices()).toMatchObject([
		{ title: "2 tickets not printed", detail: "kitchen: Printer deleted" },
	]);
});

test("tickets and slips for a deleted printer print once its replacement is mapped", async () => {
	const rig = await aKitchenWithoutItsPrinter();

	await addPrinter(rig, { host: "replacement", station: "kitchen" });
	await rig.pass(3 * SECOND);

	expect(ticketsOn(rig.printerAt("replacement"))).toMatchObject([
		{ number: "1", kind: "cancellation" },
		{ number: "2", kind: "order" },
	]);
});

test("a rule that an admin has chosen to skip raises no more alarms", async () => {
	const rig = await aKitchen();
	const { setup } = rig.workspace.printing;
	await setup.deletePrinter(rig.kitchenId);

	await setup.map("kitchen", []);
	await anAcceptedOrder(rig.restaurant);
	await rig.pass(3 * MINUTE);

	expect(troublesOn(rig)).toEqual([]);
});
