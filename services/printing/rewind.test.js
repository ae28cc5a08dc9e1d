import { MINUTE, SECOND } from "@passbell/domain/time.js";
import { ticketsOn } from "../../dev/printer/paper.js";
import { aKitchen, anAcceptedOrder, troublesOn } from "../../dev/testing/testPrinting.js";
import { moveElsewhere, TO_COMPLETED } from "../../dev/testing/webAdmin.js";
import { POLL_INTERVAL } from "../orderWatch.js";

test("an order that the server lost prints from its notice, also after a restart", async () => {
	const lastRun = await aKitchen();
	const rewind = lastRun.server.takeBackup();
	await anAcceptedOrder(lastRun.restaurant);
	rewind();
	await lastRun.pass(POLL_INTERVAL + SECOND);
	const rig = await lastRun.restart();
	const [lost] = rig.workspace.rewind.getState().lost;

	rig.workspace.printing.reprintOrder(lost, lastRun.kitchenId);
	await rig.pass(POLL_INTERVAL);

	expect(ticketsOn(rig.kitchen)).toMatchObject([{ marks: [] }, { marks: ["REPRINT"] }]);
	expect([rig.workspace.printing.jobs.all(), troublesOn(rig)]).toEqual([[], []]);
});

test("a finished order that is accepted again 150 tickets later prints marked", async () => {
	const { server, restaurant, kitchen, placeOrder, move, pass } = await aKitchen();
	const order = await placeOrder();
	const rewind = server.takeBackup();
	await move(order, "accepted");
	await moveElsewhere(restaurant, order, ...TO_COMPLETED.slice(1));
	for (let printed = 0; printed < 150; printed++) await anAcceptedOrder(restaurant);
	rewind();
	await pass(POLL_INTERVAL);

	await move(order, "accepted");

	expect(ticketsOn(kitchen).at(-1)).toMatchObject({ number: "1", marks: ["POSSIBLE DUPLICATE"] });
});

test("a failed ticket is no longer a trouble once the server has lost its order", async () => {
	const rig = await aKitchen();
	const rewind = rig.server.takeBackup();
	rig.kitchen.setState({ isUnplugged: true });
	await anAcceptedOrder(rig.restaurant);
	await rig.pass(2 * MINUTE);
	expect(troublesOn(rig)).toHaveLength(1);

	rewind();
	await rig.pass(POLL_INTERVAL + SECOND);

	expect(troublesOn(rig)).toEqual([]);
});
