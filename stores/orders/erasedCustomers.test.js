import { DAY } from "@passbell/domain/time.js";
import { eventually } from "../../dev/testing/apiChecks.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";
import { aVenue, signedInTablet, until } from "../../dev/testing/testTablet.js";
import { cancelElsewhere, moveElsewhere, TO_COMPLETED } from "../../dev/testing/webAdmin.js";
import { noticesOn } from "../../dev/testing/writes.js";
import { POLL_INTERVAL } from "../../services/orderWatch.js";

const server = setUpTestServer();

const PHONE = "07700 900123";
const CUSTOMER = { customerName: "Ottoline Vance", customerPhone: PHONE };

const erase = ({ restaurant }) => server.ask("eraseCustomer", restaurant.id, { phone: PHONE });

/** Waits until these are the tablet's saved records that name the customer. */
function untilNamedIn(rig, records) {
	return eventually(async () => {
		await rig.pass(POLL_INTERVAL);
		const naming = [...rig.device.storage.items].filter(([, saved]) => saved.includes("Ottoline"));
		expect(naming.map(([key]) => key.split("/").at(-1))).toEqual(records);
	});
}

async function aCancelledOrder(restaurant) {
	const order = await moveElsewhere(restaurant, await restaurant.placeOrder(CUSTOMER), "accepted");
	await cancelElsewhere(restaurant, order, "Ottoline is ill");
	return order;
}

test("a tablet drops its copies of an erased customer", async () => {
	const rig = await signedInTablet(await aVenue({ server }));
	const { restaurant, workspace } = rig;
	const unpaid = await restaurant.placeOrder({ ...CUSTOMER, paymentStatus: "unpaid" });
	await moveElsewhere(restaurant, unpaid, ...TO_COMPLETED);
	await aCancelledOrder(restaurant);
	await restaurant.placeDraft(CUSTOMER);
	await restaurant.placeBooking({ name: CUSTOMER.customerName, phone: PHONE });
	const records = ["outstanding", "cancellations", "drafts", "reservations"];
	await untilNamedIn(rig, expect.arrayContaining(records));

	await erase(rig);

	await untilNamedIn(rig, []);
	expect(JSON.stringify([...workspace.orders.getState().byId])).not.toContain("Ottoline");
});

test("erasing an order that was cancelled last week raises no notice", async () => {
	const restaurant = await server.addRestaurant();
	const { id } = await aCancelledOrder(restaurant);
	await server.clock.advance(7 * DAY);
	const rig = await signedInTablet({ ...(await aVenue({ server })), restaurant });

	await erase(rig);
	await rig.workspace.watch.check();
	await until(rig.workspace.orders, ({ byId }) => byId.has(id));

	expect(noticesOn(rig)).toEqual([]);
});
