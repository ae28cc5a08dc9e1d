import { MINUTE } from "@passbell/domain/time.js";
import { aVenue } from "../testing/testTablet.js";
import { createScriptedOrderAlerts } from "./scriptedOrderAlerts.js";

const SCRIPT = [{ after: MINUTE, order: { customerName: "Mina Park" } }, { after: 5 * MINUTE }];

async function startScript() {
	const venue = await aVenue();
	const heardIds = [];
	const onNewOrder = (id) => heardIds.push(id);
	const alerts = createScriptedOrderAlerts({ ...venue, script: SCRIPT, onNewOrder });
	await alerts.start();
	return { ...venue, alerts, heardIds };
}

test("a scripted order is placed and reported when its time comes", async () => {
	const { clock, restaurant, heardIds } = await startScript();

	await clock.advance(2 * MINUTE);

	const { data } = await restaurant.webAdmin.get("/orders");
	expect(data.orders).toMatchObject([{ id: heardIds[0], customerName: "Mina Park" }]);
});

test("a stopped script emits nothing more", async () => {
	const { alerts, clock, heardIds } = await startScript();

	alerts.stop();
	await clock.advance(10 * MINUTE);

	expect(heardIds).toEqual([]);
});
