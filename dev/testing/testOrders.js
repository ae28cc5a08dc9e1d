import { SECOND } from "@passbell/domain/time.js";
import { openApp, tap } from "./testApp.jsx";
import { moveElsewhere } from "./webAdmin.js";

/** The board with order #1, which has been through `statuses`. `saved` reads the server's copy. */
export async function openBoardWith(details = {}, statuses = []) {
	const rig = await openApp();
	const order = await rig.restaurant.placeOrder(details);
	await moveElsewhere(rig.restaurant, order, ...statuses);
	await rig.clock.advance(SECOND);
	const saved = async () => (await rig.restaurant.webAdmin.get(`/orders/${order.id}`)).data;
	return { ...rig, order, saved };
}

export async function openDetailOf(details, statuses) {
	const rig = await openBoardWith(details, statuses);
	await tap("#1");
	return rig;
}
