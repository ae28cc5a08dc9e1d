import { signedInTablet } from "../../dev/testing/testTablet.js";
import { POLL_INTERVAL } from "../../services/orderWatch.js";

const pollsOf = ({ network }) => network.requests.filter(({ url }) => url === "/orders");

test("a new order reaches the board without a request", async () => {
	const rig = await signedInTablet();
	const requestsBefore = rig.network.requests.length;

	const { id } = await rig.placeOrder();

	expect(rig.workspace.orders.getState().open).toMatchObject([{ id }]);
	expect(rig.network.requests).toHaveLength(requestsBefore);
});

test("an order that overtakes a poll's reply costs no reload", async () => {
	const rig = await signedInTablet();
	const slowPoll = rig.network.holdNextPoll();
	await rig.pass(POLL_INTERVAL);
	await rig.placeOrder();

	slowPoll.release();
	await rig.pass(2 * POLL_INTERVAL);

	expect(pollsOf(rig).filter(({ params }) => !params.since)).toHaveLength(1);
});
