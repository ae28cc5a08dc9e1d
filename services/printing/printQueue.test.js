import { SECOND } from "@passbell/domain/time.js";
import { ticketsOn } from "../../dev/printer/paper.js";
import {
	addPrinter,
	aKitchen,
	ALL_RETRIES,
	anAcceptedOrder,
	ticketStatesOf,
	troublesOn,
} from "../../dev/testing/testPrinting.js";

/** A kitchen whose printer is unplugged and has the printer `bar` as its backup. */
async function aKitchenWithBackup() {
	const rig = await aKitchen();
	const { setup } = rig.workspace.printing;
	const { id: barId } = await addPrinter(rig, { host: "bar", backupId: rig.kitchenId });
	await setup.savePrinter({ ...setup.findPrinter(rig.kitchenId), backupId: barId });
	rig.kitchen.setState({ isUnplugged: true });
	return { ...rig, barId, bar: rig.printerAt("bar") };
}

describe("retries", () => {
	test("a job is tried again after 5, 15 and 45 seconds, and then no more", async () => {
		const { restaurant, clock, kitchen } = await aKitchen();
		kitchen.setState({ isUnplugged: true });
		const start = clock.now();

		await anAcceptedOrder(restaurant);
		await clock.advance(3 * ALL_RETRIES);

		const seconds = kitchen.connections.map(({ openedAt }) => (openedAt - start) / SECOND);
		expect(seconds).toEqual([0, 5, 20, 65]);
	});

	test("a job that has used up its retries is reported as failed", async () => {
		const { restaurant, clock, kitchen } = await aKitchen();
		kitchen.setState({ isUnplugged: true });

		const order = await anAcceptedOrder(restaurant);
		await clock.advance(ALL_RETRIES);

		expect(await ticketStatesOf(restaurant, order)).toEqual(["failed"]);
	});

	test("a retry is unmarked when no part of the ticket was sent before", async () => {
		const { restaurant, clock, kitchen } = await aKitchen();
		kitchen.setState({ isCoverOpen: true });
		await anAcceptedOrder(restaurant);

		kitchen.setState({ isCoverOpen: false });
		await clock.advance(5 * SECOND);

		expect(ticketsOn(kitchen)).toMatchObject([{ marks: [] }]);
	});

	test("a retry after the roll ended mid-ticket is marked POSSIBLE DUPLICATE", async () => {
		const { restaurant, clock, kitchen } = await aKitchen();
		kitchen.setState({ isAboutToRunOut: true });
		await anAcceptedOrder(restaurant);

		kitchen.setState({ isOutOfPaper: false });
		await clock.advance(5 * SECOND);

		expect(ticketsOn(kitchen)).toMatchObject([
			{ isCut: false },
			{ isCut: true, marks: ["POSSIBLE DUPLICATE"] },
		]);
	});

	test("once one ticket prints, the others stop waiting for their retry", async () => {
		const { restaurant, clock, kitchen } = await aKitchen();
		kitchen.setState({ isUnplugged: true });
		await anAcceptedOrder(restaurant);
		await clock.advance(25 * SECOND);

		kitchen.setState({ isUnplugged: false });
		await anAcceptedOrder(restaurant);

		expect(ticketsOn(kitchen)).toHaveLength(2);
	});

	test("a backlog at a stalled printer fails about as soon as one job would", async () => {
		const rig = await aKitchen();
		const { restaurant, clock, kitchen } = rig;
		await anAcceptedOrder(restaurant);
		kitchen.setState({ isStalled: true });

		for (let count = 0; count < 20; count += 1) await anAcceptedOrder(restaurant);
		await clock.advance(ALL_RETRIES + 15 * SECOND);

		expect(troublesOn(rig).filter(({ progress }) => progress === "failed")).toHaveLength(20);
	});
});

describe("backup printers", () => {
	test("the backup takes a job that has failed", async () => {
		const { restaurant, clock, bar } = await aKitchenWithBackup();

		const order = await anAcceptedOrder(restaurant);
		await clock.advance(ALL_RETRIES);

		expect(ticketsOn(bar)).toMatchObject([{ station: "kitchen", marks: [] }]);
		expect(await ticketStatesOf(restaurant, order)).toEqual(["printed"]);
	});

	test("a job that fails on the backup goes no further", async () => {
		const rig = await aKitchenWithBackup();
		const { restaurant, clock, bar, barId } = rig;
		bar.setState({ isUnplugged: true });

		await anAcceptedOrder(restaurant);
		await clock.advance(2 * ALL_RETRIES);

		expect(troublesOn(rig)).toMatchObject([{ progress: "failed", job: { printerId: barId } }]);
	});

	test("a backup that has printed the ticket itself marks its second copy", async () => {
		const { restaurant, clock, workspace, kitchenId, bar, barId } = await aKitchenWithBackup();
		await workspace.printing.setup.map("kitchen", [kitchenId, barId]);

		await anAcceptedOrder(restaurant);
		await clock.advance(ALL_RETRIES);

		expect(ticketsOn(bar)).toMatchObject([{ marks: [] }, { marks: ["POSSIBLE DUPLICATE"] }]);
	});
});

test("a failure on one of a station's two printers still shows when the other has printed", async () => {
	const rig = await aKitchen();
	const { restaurant, clock, workspace, kitchen, kitchenId } = rig;
	const bar = await addPrinter(rig, { host: "bar" });
	await workspace.printing.setup.map("kitchen", [kitchenId, bar.id]);
	kitchen.setState({ isUnplugged: true });

	const order = await anAcceptedOrder(restaurant);
	await clock.advance(2 * ALL_RETRIES);

	expect(await ticketStatesOf(restaurant, order)).toEqual(["printed"]);
	expect(troublesOn(rig)).toMatchObject([{ progress: "failed", job: { printerId: kitchenId } }]);
});

test("a job whose printer is deleted shows as failed", async () => {
	const rig = await aKitchen();
	const { restaurant, clock, workspace, kitchen, kitchenId } = rig;
	kitchen.setState({ isUnplugged: true });
	await anAcceptedOrder(restaurant);

	await workspace.printing.setup.deletePrinter(kitchenId);
	await clock.advance(5 * SECOND);

	expect(troublesOn(rig)).toMatchObject([
		{ progress: "failed", job: { lastError: "printerDeleted" } },
	]);
});

test("a job is dropped once the server knows that it printed", async () => {
	const { restaurant, workspace } = await aKitchen();

	await anAcceptedOrder(restaurant);

	expect(workspace.printing.jobs.all()).toEqual([]);
});
