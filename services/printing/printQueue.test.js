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

test("a job is dropped once the server knows that it printed", async () => {
	const { restaurant, workspace } = await aKitchen();

	await anAcceptedOrder(restaurant);

	expect(workspace.printing.jobs.all()).toEqual([]);
});
