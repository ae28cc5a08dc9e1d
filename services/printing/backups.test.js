import { backupUsedFor } from "@passbell/domain/printing/progress.js";
import { SECOND } from "@passbell/domain/time.js";
import { ticketsOn } from "../../dev/printer/paper.js";
import {
	addBackup,
	aKitchen,
	ALL_RETRIES,
	anAcceptedOrder,
	ticketStatesOf,
	troublesOn,
} from "../../dev/testing/testPrinting.js";
import { signedInTablet } from "../../dev/testing/testTablet.js";
import { noticesOn } from "../../dev/testing/writes.js";

/** A kitchen whose printer is unplugged. It and the printer `bar` are each other's backup. */
async function aKitchenWithBackup() {
	const rig = await aKitchen();
	const { id: barId } = await addBackup(rig, "bar");
	rig.kitchen.setState({ isUnplugged: true });
	return { ...rig, barId, bar: rig.printerAt("bar") };
}

async function aTicketOnTheBackup() {
	const rig = await aKitchenWithBackup();
	const order = await anAcceptedOrder(rig.restaurant);
	await rig.pass(ALL_RETRIES);
	return { ...rig, order };
}

test("the backup takes a job that has failed", async () => {
	const { restaurant, order, bar } = await aTicketOnTheBackup();

	expect(ticketsOn(bar)).toMatchObject([{ station: "kitchen", marks: [] }]);
	expect(await ticketStatesOf(restaurant, order)).toEqual(["printed"]);
});

test("a job that fails on the backup goes no further", async () => {
	const rig = await aKitchenWithBackup();
	rig.bar.setState({ isUnplugged: true });

	await anAcceptedOrder(rig.restaurant);
	await rig.pass(2 * ALL_RETRIES);

	expect(troublesOn(rig)).toMatchObject([{ progress: "failed", job: { printerId: rig.barId } }]);
});

test("a backup that has printed the ticket itself marks its second copy", async () => {
	const { restaurant, pass, workspace, kitchenId, bar, barId } = await aKitchenWithBackup();
	await workspace.printing.setup.map("kitchen", [kitchenId, barId]);

	await anAcceptedOrder(restaurant);
	await pass(ALL_RETRIES);

	expect(ticketsOn(bar)).toMatchObject([{ marks: [] }, { marks: ["POSSIBLE DUPLICATE"] }]);
});

test("a younger ticket follows the first to the backup without its own retries", async () => {
	const { restaurant, pass, bar } = await aKitchenWithBackup();
	await anAcceptedOrder(restaurant);
	await pass(30 * SECOND);
	await anAcceptedOrder(restaurant);

	await pass(ALL_RETRIES - 30 * SECOND);

	expect(ticketsOn(bar)).toMatchObject([{ number: "1" }, { number: "2" }]);
});

describe("once the backup has taken a ticket", () => {
	test("every tablet can tell where it printed", async () => {
		const { workspace } = await signedInTablet(await aTicketOnTheBackup());

		expect(backupUsedFor(workspace.orders.getState().open[0])).toBe("bar");
	});

	test("the first printer shows as down", async () => {
		expect(noticesOn(await aTicketOnTheBackup())).toMatchObject([
			{ title: "kitchen is down", detail: "Printer offline. Its tickets print on bar." },
		]);
	});

	test("the next ticket goes there at once", async () => {
		const { restaurant, bar } = await aTicketOnTheBackup();

		await anAcceptedOrder(restaurant);

		expect(ticketsOn(bar)).toHaveLength(2);
	});

	test("the first printer takes the next ticket if it works again", async () => {
		const { restaurant, kitchen } = await aTicketOnTheBackup();
		kitchen.setState({ isUnplugged: false });

		await anAcceptedOrder(restaurant);

		expect(ticketsOn(kitchen)).toMatchObject([{ number: "2" }]);
	});

	test("the notice goes by itself when the first printer works again", async () => {
		const rig = await aTicketOnTheBackup();

		rig.kitchen.setState({ isUnplugged: false });
		await rig.pass(30 * SECOND);

		expect(noticesOn(rig)).toEqual([]);
	});

	test("a notice that was acknowledged does not come back with the next ticket", async () => {
		const rig = await aTicketOnTheBackup();
		rig.workspace.printing.setup.acknowledgeOutage(rig.kitchenId);

		await anAcceptedOrder(rig.restaurant);

		expect(noticesOn(rig)).toEqual([]);
	});
});
