// What an administrator changes on the server while a tablet is signed in.
import { MINUTE, SECOND } from "@passbell/domain/time.js";
import { ticketsOn } from "../../dev/printer/paper.js";
import { showList } from "../../dev/testing/lists.js";
import { chooseRestaurant, operatorsTablet, takeOrdersFor } from "../../dev/testing/operators.js";
import { aKitchen } from "../../dev/testing/testPrinting.js";
import { aVenue, settle, signedInTablet } from "../../dev/testing/testTablet.js";
import { cancelElsewhere, moveElsewhere, sell, TO_COMPLETED } from "../../dev/testing/webAdmin.js";
import { noticesOn } from "../../dev/testing/writes.js";
import { POLL_INTERVAL } from "../../services/orderWatch.js";

const storedText = ({ device }) => [...device.storage.items.values()].join();
const sessionOf = ({ tablet }) => tablet.session.getState();

describe("an admin who becomes staff", () => {
	const demote = ({ server, restaurant }) =>
		server.ask("setRole", { ...restaurant.logins.admin, role: "staff" });

	test("loses the cached sales within a poll", async () => {
		const rig = await signedInTablet();
		await sell(rig.restaurant, 40_00);
		showList(rig.tablet, rig.workspace.salesByRange.today);
		await rig.pass(2 * SECOND);
		expect(storedText(rig)).toContain("gross");

		await demote(rig);
		await rig.pass(POLL_INTERVAL);

		expect(storedText(rig)).not.toContain("gross");
	});

	test("is still staff after a restart with no network", async () => {
		const rig = await signedInTablet();
		await demote(rig);
		await rig.pass(POLL_INTERVAL);

		const restarted = await rig.restart(({ network }) => network.cut());

		expect(sessionOf(restarted).role).toBe("staff");
	});

	test("keeps the restaurant when sales are refused before the poll has told of it", async () => {
		const rig = await signedInTablet();
		await demote(rig);

		showList(rig.tablet, rig.workspace.salesByRange.today);
		await settle();

		expect(sessionOf(rig).tenantId).toBe(rig.restaurant.id);
	});

	test("hears an order that comes with the same poll, and prints it once", async () => {
		const rig = await aKitchen([{ trigger: "on_new" }]);

		await demote(rig);
		await rig.placeOrder();

		expect(rig.device.speaker.isRinging).toBe(true);
		expect(ticketsOn(rig.kitchen)).toMatchObject([{ marks: [] }]);
	});

	test("is told of a cancellation that comes with the same poll", async () => {
		const rig = await signedInTablet();
		const order = await sell(rig.restaurant, 40_00);
		await rig.pass(POLL_INTERVAL);

		await demote(rig);
		await cancelElsewhere(rig.restaurant, order);
		await settle();

		expect(noticesOn(rig)).toMatchObject([{ kind: "cancelled" }]);
	});
});

test("the switch goes within a poll when only one restaurant is left", async () => {
	const rig = await signedInTablet();
	const change = {
		...rig.restaurant.logins.admin,
		tenantIds: [(await rig.server.addRestaurant()).id],
	};
	await rig.server.ask("grantTenants", change);
	await rig.pass(POLL_INTERVAL);
	expect(sessionOf(rig).canSwitchTenant).toBe(true);

	await rig.server.ask("revokeTenants", change);
	await rig.pass(POLL_INTERVAL);

	expect(sessionOf(rig).canSwitchTenant).toBe(false);
});

test("a tablet keeps its restaurant while a proxy gets every call forbidden", async () => {
	const rig = await signedInTablet();

	rig.network.answerAllWith(403, { error: { code: "forbidden", message: "HTTPS required" } });
	await rig.pass(MINUTE);

	expect(sessionOf(rig).tenantId).toBe(rig.restaurant.id);
});

describe("a tablet that loses the restaurant that is open", () => {
	async function runningOneOfTwo() {
		const venue = await aVenue();
		const other = await venue.server.addRestaurant();
		const rig = Object.assign(await operatorsTablet(venue, other), { other });
		await takeOrdersFor(rig, rig.restaurant);
		return rig;
	}

	async function lose({ server, login, pass }, ...restaurants) {
		await server.ask("revokeTenants", { ...login, tenantIds: restaurants.map(({ id }) => id) });
		await pass(POLL_INTERVAL);
	}

	async function afterTheLoss() {
		const rig = await runningOneOfTwo();
		await lose(rig, rig.restaurant);
		return rig;
	}

	test("keeps its login, and opens no other restaurant by itself", async () => {
		const rig = await afterTheLoss();

		expect(sessionOf(rig)).toMatchObject({ email: rig.login.email, tenantId: null });
	});

	test("is signed out if it has no other", async () => {
		const rig = await runningOneOfTwo();

		await lose(rig, rig.restaurant, rig.other);

		expect(sessionOf(rig).token).toBeNull();
	});

	test("erases its customers' details, also from a write that was not done", async () => {
		const rig = await runningOneOfTwo();
		const order = await sell(rig.restaurant, 40_00, { customerName: "Priya Nair" });
		await rig.pass(POLL_INTERVAL);
		rig.network.refuseNextWrite();
		await expect(rig.workspace.orderActions.cancel(order, "Priya rang")).rejects.toThrow();

		await lose(rig, rig.restaurant);

		expect(storedText(rig)).not.toContain("Priya");
	});

	test("warns every 30 seconds, with its screen on", async () => {
		const { pass, device } = await afterTheLoss();

		await pass(MINUTE);

		expect(device.speaker.played).toEqual(["warning", "warning", "warning"]);
		expect(device.display.isKeptAwake).toBe(true);
	});

	test("says so in its only notification while in the background", async () => {
		const rig = await runningOneOfTwo();
		await rig.leaveApp();
		await rig.placeOrder();

		await lose(rig, rig.restaurant);
		await rig.pass(10 * MINUTE);

		expect(rig.device.notifications.titles()).toEqual(["This tablet has lost its restaurant"]);
	});

	test("warns again after a restart", async () => {
		const { restart, device } = await afterTheLoss();

		await restart();

		expect(device.speaker.played).toEqual(["warning", "warning"]);
	});

	test.each([
		["has seen it", ({ tablet }) => tablet.alerts.signedOut.acknowledge()],
		["chooses another", (rig) => chooseRestaurant(rig, rig.other)],
		["signs out", ({ signOut }) => signOut()],
	])("falls silent for good once someone %s", async (_what, respond) => {
		const rig = await afterTheLoss();

		await respond(rig);
		await rig.pass(MINUTE);
		await rig.restart();

		expect(rig.device.speaker.played).toEqual(["warning"]);
	});
});

describe("an edit to the restaurant", () => {
	test("reaches the tablet within a poll", async () => {
		const rig = await signedInTablet();
		const edit = { name: "Le Chaudron", timezone: "Europe/Paris", locale: "fr-FR" };

		await rig.server.ask("editTenant", rig.restaurant.id, edit);
		await rig.pass(POLL_INTERVAL);

		expect(rig.workspace.tenant.getState().tenant).toMatchObject(edit);
	});

	test("brings the orders that its new time zone makes today's", async () => {
		const venue = await aVenue({ now: "2026-06-05T23:50+01:00" });
		const order = await venue.restaurant.placeOrder();
		await moveElsewhere(venue.restaurant, order, ...TO_COMPLETED);
		await venue.clock.advance(20 * MINUTE);
		const rig = await signedInTablet(venue);
		expect(rig.workspace.orders.getState().byId.has(order.id)).toBe(false);

		await rig.server.ask("editTenant", rig.restaurant.id, { timezone: "America/New_York" });
		await rig.pass(POLL_INTERVAL);

		expect(rig.workspace.orders.getState().byId.has(order.id)).toBe(true);
	});
});
