import { SECOND } from "@passbell/domain/time.js";
import { ticketsOn } from "../../dev/printer/paper.js";
import { aKitchen, aKitchenTablet, anAcceptedOrder } from "../../dev/testing/testPrinting.js";
import { moveElsewhere } from "../../dev/testing/webAdmin.js";

const NEXT_POLL = 3 * SECOND;

/** `acceptAgain` restores a backup in which the order was new, and accepts it once more. */
async function aPrintedOrder() {
	const rig = await aKitchen();
	const order = await rig.placeOrder();
	const rewind = await rig.server.takeBackup();
	async function accept() {
		await moveElsewhere(rig.restaurant, order, "accepted");
		await rig.pass(NEXT_POLL);
	}
	async function acceptAgain() {
		await rewind();
		await accept();
	}
	await accept();
	return { ...rig, acceptAgain };
}

test("a ticket that has become due again is marked, however many came after it", async () => {
	const rig = await aPrintedOrder();
	for (let count = 0; count < 110; count += 1) await anAcceptedOrder(rig.restaurant);

	await rig.restart(rig.acceptAgain);

	expect(ticketsOn(rig.kitchen).at(-1)).toMatchObject({
		number: "1",
		marks: ["POSSIBLE DUPLICATE"],
	});
});

test("it is marked by another tablet too", async () => {
	const rig = await aPrintedOrder();
	await aKitchenTablet(rig);
	rig.switchOff();

	await rig.acceptAgain();

	expect(ticketsOn(rig.kitchen)).toMatchObject([{ marks: [] }, { marks: ["POSSIBLE DUPLICATE"] }]);
});

test("a job and its paper are dropped when the server no longer has their order", async () => {
	const rig = await aKitchen();
	const rewind = await rig.server.takeBackup();
	rig.kitchen.subscribe(rig.network.cut);
	await anAcceptedOrder(rig.restaurant);

	await rewind();
	rig.network.restore();
	await rig.pass(2 * NEXT_POLL);

	expect(rig.workspace.printing.jobs.getState()).toMatchObject({ jobs: [], papers: [] });
});
