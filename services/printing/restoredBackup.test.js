import { SECOND } from "@passbell/domain/time.js";
import { ticketsOn } from "../../dev/printer/paper.js";
import { aKitchen, aKitchenTablet, anAcceptedOrder } from "../../dev/testing/testPrinting.js";
import { moveElsewhere } from "../../dev/testing/webAdmin.js";
import { POLL_INTERVAL } from "../orderWatch.js";

/** `acceptAgain` restores a backup in which the order was new, and accepts it once more. */
async function aPrintedOrder() {
	const rig = await aKitchen();
	const order = await rig.placeOrder();
	const rewind = await rig.server.takeBackup();
	async function accept() {
		await moveElsewhere(rig.restaurant, order, "accepted");
		await rig.pass(POLL_INTERVAL);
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
	await rig.pass(2 * POLL_INTERVAL);

	expect(rig.workspace.printing.jobs.getState()).toMatchObject({ jobs: [], papers: [] });
});

test("a job that was queued before another tablet took the ticket is marked too", async () => {
	const rig = await aKitchen();
	const slow = await aKitchenTablet(rig);
	const order = await rig.placeOrder();
	const letClaimThrough = holdBackNextClaim(slow);
	const letFirstClaimThrough = holdBackNextClaim(rig);
	await rig.move(order, "accepted");
	const rewind = await rig.server.takeBackup();
	rig.kitchen.subscribe(rig.network.cut);
	letFirstClaimThrough();
	await rig.pass(SECOND);

	await rewind();
	letClaimThrough();
	await rig.pass(2 * POLL_INTERVAL);

	expect(ticketsOn(rig.kitchen)).toMatchObject([{ marks: [] }, { marks: ["POSSIBLE DUPLICATE"] }]);
});

/** Gives the function that lets the claim reach the server. */
function holdBackNextClaim({ network }) {
	let letThrough;
	const isLetThrough = new Promise((resolve) => (letThrough = resolve));
	network.once(
		({ url }) => url.endsWith("/claim"),
		(config, send) => isLetThrough.then(() => send(config)),
	);
	return letThrough;
}
