import fc from "fast-check";
import { changeElsewhere, COLA } from "../../dev/testing/changes.js";
import { signedInTablet } from "../../dev/testing/testTablet.js";
import { cancelElsewhere, moveElsewhere } from "../../dev/testing/webAdmin.js";
import {
	attempt,
	comeBackOnline,
	firstNotice,
	noticeTitles,
	tryAgain,
} from "../../dev/testing/writes.js";

/** An accepted, unpaid order, on which `act` is tried just as the link drops. */
async function cutOff(act) {
	const rig = await signedInTablet();
	const { restaurant, workspace } = rig;
	const order = await moveElsewhere(
		restaurant,
		await rig.placeOrder({ paymentStatus: "unpaid" }),
		"accepted",
	);
	await workspace.watch.check();
	rig.network.cut();
	await attempt(act(workspace.orderActions, order));

	const path = `/orders/${order.id}`;
	return Object.assign(rig, {
		order,
		saved: async () => (await restaurant.webAdmin.get(path)).data,
		elsewhere: (action, body) =>
			restaurant.webAdmin.post(`${path}/${action}`, { ...body, version: order.version }),
	});
}

describe("a payment that is lost", () => {
	const lostPayment = () => cutOff((actions, order) => actions.markPaid(order, "cash"));

	test("says Already paid if another till has taken one, so that the cash goes back", async () => {
		const rig = await lostPayment();
		await rig.elsewhere("mark-paid", { method: "card_terminal" });

		await comeBackOnline(rig);

		expect(firstNotice(rig)).toMatchObject({
			title: "Not done: Mark #1 paid (Cash)",
			detail: "Already paid. Give back any money taken here.",
			canRetry: false,
		});
	});

	test("says to give the money back if the order has been cancelled", async () => {
		const rig = await lostPayment();
		await cancelElsewhere(rig.restaurant, rig.order);

		await comeBackOnline(rig);

		expect(firstNotice(rig).detail).toBe(
			"The order is now cancelled. Give back any money taken here.",
		);
	});

	test("is not tried again once the order costs more than was taken", async () => {
		const rig = await lostPayment();
		await changeElsewhere(rig.restaurant, rig.order, { items: [...rig.order.items, COLA] });

		await comeBackOnline(rig);

		expect(firstNotice(rig)).toMatchObject({
			detail: "Updated elsewhere. Check the order’s amount, and mark it again.",
			canRetry: false,
		});
	});

	test("can be tried again though the order has moved on", async () => {
		const rig = await lostPayment();
		await moveElsewhere(rig.restaurant, rig.order, "preparing");
		await comeBackOnline(rig);

		await tryAgain(rig);

		expect((await rig.saved()).paidMethod).toBe("cash");
	});
});

test("a lost +20 min is not confirmed by another tablet's +5", async () => {
	const rig = await cutOff((actions, order) => actions.delay(order, 20));
	await rig.elsewhere("delay", { minutes: 5 });

	await comeBackOnline(rig);

	expect(noticeTitles(rig)).toEqual(["Not done: Delay #1 by 20 min"]);
});

test("a lost move is not offered again once the order is past it", async () => {
	const rig = await cutOff((actions, order) => actions.move(order, { status: "preparing" }));
	await moveElsewhere(rig.restaurant, rig.order, "preparing", "ready");

	await comeBackOnline(rig);

	expect(firstNotice(rig)).toMatchObject({
		detail: expect.stringContaining("now ready"),
		canRetry: false,
	});
});

describe("an Accept that comes second", () => {
	async function acceptAfter(actElsewhere) {
		const rig = await signedInTablet();
		const order = await rig.placeOrder();
		rig.network.dropNudges();
		await actElsewhere(rig.restaurant, order);
		const everShown = new Set();
		rig.workspace.notices.subscribe(() =>
			noticeTitles(rig).forEach((title) => everShown.add(title)),
		);

		await attempt(rig.move(order, "accepted"));
		return [...everShown];
	}

	test("to another Accept never shows a notice", async () => {
		const accept = (restaurant, order) => moveElsewhere(restaurant, order, "accepted");

		expect(await acceptAfter(accept)).toEqual([]);
	});

	test("to a rejection is named as not done", async () => {
		const reject = ({ webAdmin }, { id, version }) =>
			webAdmin.patch(`/orders/${id}`, { version, status: "rejected", rejectReason: "Too busy" });

		expect(await acceptAfter(reject)).toEqual(["Not done: Accept #1"]);
	});
});

describe("a cancellation that is lost", () => {
	const lostCancellation = () => cutOff((actions, order) => actions.cancel(order, "No driver"));

	test("is named as not done", async () => {
		const rig = await lostCancellation();

		await comeBackOnline(rig);

		expect(noticeTitles(rig)).toEqual(["Not done: Cancel #1"]);
	});

	test("keeps its reason when tried again, and is no news to this tablet", async () => {
		const rig = await lostCancellation();
		await comeBackOnline(rig);

		await tryAgain(rig);

		expect((await rig.saved()).cancelReason).toBe("No driver");
		expect(noticeTitles(rig)).toEqual([]);
	});
});

test("whatever the network does, a write is called done exactly when it was made", async () => {
	const fault = fc.constantFrom("dropNextWrite", "loseNextWriteReply", "delayNextWrite");

	async function isTruthfulUnder(faults, arrivesAfter) {
		const rig = await signedInTablet();
		const order = await moveElsewhere(rig.restaurant, await rig.placeOrder(), "accepted");
		// The first fault hits the write, and the others hit the calls that follow it up.
		const delayed = faults.map((name) => rig.network[name]());
		const outcome = Promise.allSettled([rig.workspace.orderActions.delay(order, 5)]);

		for (let round = 0; round < 6; round++) {
			await comeBackOnline(rig);
			if (round >= arrivesAfter) await Promise.all(delayed.map((request) => request?.arrive?.()));
		}

		const [{ status }] = await outcome;
		const { data: saved } = await rig.restaurant.webAdmin.get(`/orders/${order.id}`);
		expect(saved.version - order.version).toBe(status === "fulfilled" ? 1 : 0);
	}

	const property = fc.asyncProperty(fc.array(fault, { maxLength: 4 }), fc.nat(5), isTruthfulUnder);
	await fc.assert(property, { seed: 12, numRuns: 40 });
});
