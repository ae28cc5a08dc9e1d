import { lostProgress } from "@passbell/domain/orders/setbacks.js";
import { DAY, MINUTE, SECOND } from "@passbell/domain/time.js";
import { changeElsewhere } from "../../dev/testing/changes.js";
import { reconnect, signedInTablet } from "../../dev/testing/testTablet.js";
import { moveElsewhere, TO_COMPLETED } from "../../dev/testing/webAdmin.js";
import { noticesOn, noticeTitles } from "../../dev/testing/writes.js";
import { POLL_INTERVAL } from "../../services/orderWatch.js";

const REWIND = "The server went back to older data";

const board = ({ workspace }) => workspace.orders.getState().open;
const progressLostBy = ({ workspace }, { id }) => workspace.rewind.getState().setBack.get(id);

/** The server forgets all that `happenings` does, while the tablet goes on polling. */
async function losing(rig, happenings) {
	const rewind = rig.server.takeBackup();
	const result = await happenings();
	await rig.pass(POLL_INTERVAL);
	rewind();
	await rig.pass(POLL_INTERVAL);
	return result;
}

async function withCompletedOrderInNew() {
	const rig = await signedInTablet();
	const order = await rig.placeOrder();
	await losing(rig, () => moveElsewhere(rig.restaurant, order, ...TO_COMPLETED));
	return Object.assign(rig, { order });
}

test.each([1, 5])(
	"one order is lost between two polls, and the next %d all show",
	async (count) => {
		const rig = await signedInTablet();
		const rewind = rig.server.takeBackup();
		await rig.placeOrder({ customerName: "Lost" });
		rig.network.dropNudges();

		rewind();
		for (let placed = 0; placed < count; placed++) await rig.placeOrder({ customerName: "Next" });
		await rig.pass(POLL_INTERVAL);

		expect(board(rig).map((order) => order.customerName)).toEqual(Array(count).fill("Next"));
	},
);

test("ordinary work, an undo and a reload are no rewind, and cost no other reload", async () => {
	const rig = await signedInTablet();
	const order = await rig.placeOrder();
	await rig.move(order, "accepted");
	rig.network.dropNudges();
	await rig.move(order, "preparing");
	await rig.workspace.orderActions.undo(board(rig)[0]);
	const onLoading = jest.fn();
	rig.workspace.watch.on("loading", onLoading);
	await rig.pass(MINUTE);

	await reconnect(rig);

	expect(noticeTitles(rig)).toEqual([]);
	expect(onLoading).toHaveBeenCalledTimes(1);
});

test("an order whose change was lost goes on saying so", async () => {
	const rig = await signedInTablet();
	const order = await rig.placeOrder();

	await losing(rig, () => changeElsewhere(rig.restaurant, order, { allergyNote: "Nuts" }));
	rig.workspace.rewind.acknowledge();

	expect(lostProgress(board(rig)[0], progressLostBy(rig, order)).isChanged).toBe(true);
});

describe("a write that the server confirmed, and lost before the feed brought it", () => {
	async function withLostAccept() {
		const rig = await signedInTablet();
		const order = await rig.placeOrder();
		const rewind = rig.server.takeBackup();
		rig.network.dropNudges();
		await rig.move(order, "accepted");
		rewind();
		return Object.assign(rig, { order });
	}

	test("does not stay on the board", async () => {
		const rig = await withLostAccept();

		await rig.pass(2 * POLL_INTERVAL);

		expect(board(rig)).toMatchObject([{ status: "new" }]);
		expect(noticeTitles(rig)).toEqual([REWIND]);
	});

	test("does not hide another change that got its number", async () => {
		const rig = await withLostAccept();

		await rig.restaurant.storefront.post(`/storefront/orders/${rig.order.id}/cancel`, {
			reason: "Late",
		});
		await rig.pass(2 * POLL_INTERVAL);

		expect(board(rig)).toEqual([]);
		expect(noticeTitles(rig)).toContain("Order #1 was cancelled");
	});
});

describe("an open order that the server lost", () => {
	test("leaves the board for a notice that holds all of it", async () => {
		const rig = await signedInTablet();

		const { items } = await losing(rig, () => rig.placeOrder({ allergyNote: "Sesame" }));

		expect(board(rig)).toEqual([]);
		expect(noticesOn(rig)).toMatchObject([
			{ title: REWIND, detail: "1 open order lost", sound: "warning" },
			{ title: "The server lost order #1", chip: "Paid", order: { items, allergyNote: "Sesame" } },
		]);
	});

	test("outlasts the acknowledgement and a restart", async () => {
		const rig = await signedInTablet();
		await losing(rig, rig.placeOrder);

		rig.workspace.rewind.acknowledge();
		await rig.pass(SECOND);

		expect(noticeTitles(await rig.restart())).toEqual(["The server lost order #1"]);
	});

	test("is found by a tablet that was off during the restore", async () => {
		const rig = await signedInTablet();
		const rewind = rig.server.takeBackup();
		await rig.placeOrder();
		await rig.pass(SECOND);

		expect(noticeTitles(await rig.restart(rewind))).toContain("The server lost order #1");
	});

	test("is still readable when the restore has also ended the login", async () => {
		const rig = await signedInTablet();
		const { session } = rig.tablet;
		await losing(rig, async () => {
			await rig.placeOrder({ allergyNote: "Sesame" });
			session.expire(session.getState().token);
		});

		await session.signIn(rig.restaurant.logins.staff);
		await rig.pass(POLL_INTERVAL);

		expect(noticesOn(rig)).toMatchObject([{ title: REWIND }, { order: { allergyNote: "Sesame" } }]);
	});

	test("is only counted by a tablet that staff had signed out", async () => {
		const rig = await signedInTablet();
		await losing(rig, () => rig.placeOrder().then(rig.signOut));

		await rig.tablet.session.signIn(rig.restaurant.logins.staff);
		await rig.pass(POLL_INTERVAL);

		expect(noticesOn(rig)).toMatchObject([{ title: REWIND, detail: "1 open order lost" }]);
	});

	test("returns to the board if the server finds it again", async () => {
		const rig = await signedInTablet();
		const goForward = await losing(rig, () => rig.placeOrder().then(rig.server.takeBackup));

		goForward();
		await rig.pass(POLL_INTERVAL);

		expect(board(rig)).toHaveLength(1);
		expect(noticeTitles(rig)).toEqual([REWIND]);
	});
});

describe("a finished order that is in New again", () => {
	test("says how far it had come", async () => {
		const rig = await withCompletedOrderInNew();

		expect(progressLostBy(rig, rig.order)).toMatchObject({ status: "completed" });
		expect(noticesOn(rig)).toMatchObject([{ title: REWIND, detail: "1 order set back" }]);
	});

	test("does not ring as a new one", async () => {
		const rig = await withCompletedOrderInNew();

		expect(board(rig)).toMatchObject([{ status: "new" }]);
		expect(rig.device.speaker.isRinging).toBe(false);
	});

	test("still says so after the acknowledgement, a move and a second rewind", async () => {
		const rig = await withCompletedOrderInNew();
		rig.workspace.rewind.acknowledge();

		await losing(rig, () => rig.move(rig.order, "accepted"));

		expect(progressLostBy(rig, rig.order)).toMatchObject({ status: "completed" });
	});

	test("is known after a day of 500 orders and a restart", async () => {
		const lastRun = await signedInTablet();
		const order = await lastRun.placeOrder();
		const rewind = lastRun.server.takeBackup();
		await moveElsewhere(lastRun.restaurant, order, ...TO_COMPLETED);
		lastRun.network.dropNudges();
		for (let placed = 0; placed < 500; placed++) await lastRun.restaurant.placeOrder();
		await lastRun.pass(2 * POLL_INTERVAL);

		const rig = await lastRun.restart(rewind);

		expect(progressLostBy(rig, order)).toMatchObject({ status: "completed" });
	});
});

test("an order whose refund was lost says so, or it would be made twice", async () => {
	const rig = await signedInTablet();
	const { orderActions, orders } = rig.workspace;
	const order = await rig.placeOrder();
	await orderActions.reject(board(rig)[0], "Too busy");

	await losing(rig, () => orderActions.markRefunded(orders.getState().byId.get(order.id), "cash"));

	const lost = lostProgress(orders.getState().byId.get(order.id), progressLostBy(rig, order));
	expect(lost).toEqual({ status: false, isPaid: false, isRefunded: true, isChanged: false });
});

test("an unanswered order whose payment was lost says so, and rings on", async () => {
	const rig = await signedInTablet();
	const order = await rig.placeOrder({ paymentStatus: "unpaid" });

	await losing(rig, () => rig.workspace.orderActions.markPaid(board(rig)[0], "cash"));

	expect(progressLostBy(rig, order)).toMatchObject({ isPaid: true });
	expect(rig.device.speaker.isRinging).toBe(true);
});

test("the progress of an earlier day's orders is not kept", async () => {
	const rig = await signedInTablet();
	await moveElsewhere(rig.restaurant, await rig.placeOrder(), ...TO_COMPLETED);
	rig.clock.set(rig.clock.now() + 2 * DAY);
	await rig.pass(10 * MINUTE);

	const today = await rig.placeOrder();

	expect([...rig.workspace.rewind.getState().seen.keys()]).toEqual([today.id]);
});

test("a lost order outlasts a crash just after the board was saved without it", async () => {
	const rig = await signedInTablet();
	const rewind = rig.server.takeBackup();
	const { id } = await rig.placeOrder();
	await rig.pass(POLL_INTERVAL - SECOND / 2);
	// Any change to the board starts the wait for its next save.
	rig.workspace.orders.endWrite(id);
	rewind();
	await rig.pass(SECOND);

	const { workspace } = await rig.restart();

	expect(workspace.rewind.getState().lost).toMatchObject([{ id }]);
});
