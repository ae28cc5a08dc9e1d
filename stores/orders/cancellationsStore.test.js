import { DAY } from "@passbell/domain/time.js";
import { settle, signedInTablet } from "../../dev/testing/testTablet.js";
import { cancelElsewhere, moveElsewhere } from "../../dev/testing/webAdmin.js";
import { noticesOn } from "../../dev/testing/writes.js";

const NOTICE = { title: "Order #1 was cancelled", detail: "Maya is ill" };

async function tabletPreparingAnOrder() {
	const rig = await signedInTablet();
	const order = await rig.placeOrder({ customerName: "Maya" });
	await moveElsewhere(rig.restaurant, order, "accepted", "preparing");
	await settle();

	async function cancel() {
		await cancelElsewhere(rig.restaurant, order, NOTICE.detail);
		await settle();
	}
	return { rig, order, cancel };
}

async function signIn({ tablet, restaurant }) {
	await tablet.session.signIn(restaurant.logins.staff);
	await settle();
}

test("an order cancelled while the tablet is signed out gives a notice after signing in", async () => {
	const { rig, cancel } = await tabletPreparingAnOrder();
	await rig.signOut();

	const nextRun = await rig.restart(cancel);
	await signIn(nextRun);

	expect(noticesOn(nextRun)).toMatchObject([NOTICE]);
	expect(rig.device.speaker.played).toEqual(["cancelled"]);
});

test("the notice comes even when the order is no longer among today's", async () => {
	const { rig, cancel } = await tabletPreparingAnOrder();
	await rig.signOut();
	await cancel();

	await rig.pass(DAY);
	await signIn(rig);

	expect(noticesOn(rig)).toMatchObject([NOTICE]);
});

test("a notice that nobody acknowledged outlasts a sign-out", async () => {
	const { rig, cancel } = await tabletPreparingAnOrder();
	await cancel();

	await rig.signOut();
	await signIn(rig);

	expect(noticesOn(rig)).toMatchObject([NOTICE]);
});

test("an acknowledged notice does not come back after signing in", async () => {
	const { rig, order, cancel } = await tabletPreparingAnOrder();
	await cancel();
	rig.workspace.cancellations.acknowledge(order.id);

	await rig.signOut();
	await signIn(rig);

	expect(noticesOn(rig)).toEqual([]);
});

test("this tablet's own cancellation gives no notice after signing in", async () => {
	const { rig, order } = await tabletPreparingAnOrder();
	const { orders, orderActions } = rig.workspace;
	await orderActions.cancel(orders.getState().byId.get(order.id), "Out of dough");

	await rig.signOut();
	await signIn(rig);

	expect(noticesOn(rig)).toEqual([]);
});

test("an order that came and went while the tablet was signed out gives no notice", async () => {
	const rig = await signedInTablet();
	await rig.signOut();
	const order = await moveElsewhere(rig.restaurant, await rig.placeOrder(), "accepted");
	await cancelElsewhere(rig.restaurant, order);

	await signIn(rig);

	expect(noticesOn(rig)).toEqual([]);
});

test("a signed-out tablet keeps neither the customer's name nor the reason", async () => {
	const { rig, cancel } = await tabletPreparingAnOrder();
	await cancel();

	await rig.signOut();

	expect([...rig.device.storage.items.values()].join()).not.toContain("Maya");
});

test("a notice stops asking for a refund once the storefront has made it", async () => {
	const { rig, order, cancel } = await tabletPreparingAnOrder();
	await cancel();
	const { id, version } = rig.workspace.orders.getState().byId.get(order.id);

	await rig.restaurant.storefront.post(`/storefront/orders/${id}/mark-refunded`, { version });
	await settle();

	expect(noticesOn(rig)).toMatchObject([{ ...NOTICE, chip: null }]);
});
