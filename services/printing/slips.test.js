import { MINUTE } from "@passbell/domain/time.js";
import { kindsOn } from "../../dev/printer/paper.js";
import {
	addBackup,
	addPrinter,
	aKitchen,
	aKitchenTablet,
	ALL_RETRIES,
	anAcceptedOrder,
	troublesOn,
} from "../../dev/testing/testPrinting.js";
import { reconnect, settle } from "../../dev/testing/testTablet.js";
import { cancelElsewhere } from "../../dev/testing/webAdmin.js";
import { POLL_INTERVAL } from "../orderWatch.js";

async function reprint({ workspace }, order, printerId) {
	workspace.printing.reprintOrder(order, printerId);
	await settle();
}

async function cancel({ restaurant, pass }, order) {
	await cancelElsewhere(restaurant, order);
	await pass(POLL_INTERVAL);
}

/** The kitchen's printer works again, after the bar's has printed an order in its place. */
async function anOrderOnTheBackup() {
	const rig = await aKitchen();
	await addBackup(rig, "bar");
	rig.kitchen.setState({ isUnplugged: true });
	const order = await anAcceptedOrder(rig.restaurant);
	await rig.pass(ALL_RETRIES);
	rig.kitchen.setState({ isUnplugged: false });
	return { ...rig, order, bar: rig.printerAt("bar") };
}

describe("after a reprint", () => {
	test("an order that no rule printed gets its slip", async () => {
		const rig = await aKitchen([]);
		const order = await anAcceptedOrder(rig.restaurant);
		await reprint(rig, order, rig.kitchenId);

		await cancel(rig, order);

		expect(kindsOn(rig.kitchen)).toEqual(["order", "cancellation"]);
	});

	test("both printers get a slip", async () => {
		const rig = await aKitchen();
		const order = await anAcceptedOrder(rig.restaurant);
		await reprint(rig, order, (await addPrinter(rig, { host: "bar" })).id);

		await cancel(rig, order);

		expect(kindsOn(rig.kitchen)).toEqual(["order", "cancellation"]);
		expect(kindsOn(rig.printerAt("bar"))).toEqual(["order", "cancellation"]);
	});

	test("a printer that two tablets printed on gets one slip", async () => {
		const rig = await aKitchen();
		const order = await anAcceptedOrder(rig.restaurant);
		const other = await aKitchenTablet(rig);
		await reprint(other, order, other.kitchenId);

		await cancel(rig, order);

		expect(kindsOn(rig.kitchen)).toEqual(["order", "order", "cancellation"]);
	});

	test("the printer that never got the ticket out gets no slip", async () => {
		const rig = await aKitchen();
		rig.kitchen.setState({ isUnplugged: true });
		const order = await anAcceptedOrder(rig.restaurant);
		await reprint(rig, order, (await addPrinter(rig, { host: "bar" })).id);
		rig.kitchen.setState({ isUnplugged: false });

		await cancel(rig, order);

		expect(kindsOn(rig.kitchen)).toEqual([]);
		expect(kindsOn(rig.printerAt("bar"))).toEqual(["order", "cancellation"]);
	});

	test("one made offline gets its slip later, even across a restart", async () => {
		const rig = await aKitchen([]);
		const order = await anAcceptedOrder(rig.restaurant);
		rig.network.cut();
		await reprint(rig, order, rig.kitchenId);
		await cancel(rig, order);

		await rig.restart();

		expect(kindsOn(rig.kitchen)).toEqual(["order", "cancellation"]);
	});

	test("one made offline after the slip came out gets another", async () => {
		const rig = await aKitchen();
		const order = await anAcceptedOrder(rig.restaurant);
		const other = await aKitchenTablet(rig);
		other.network.cut();
		await cancel(rig, order);
		await reprint(other, order, other.kitchenId);

		other.network.restore();
		await rig.pass(POLL_INTERVAL);

		expect(kindsOn(rig.kitchen)).toEqual(["order", "cancellation", "order", "cancellation"]);
	});
});

describe("after a backup printed the ticket", () => {
	test("the slip follows it there", async () => {
		const rig = await anOrderOnTheBackup();

		await cancel(rig, rig.order);

		expect(kindsOn(rig.bar)).toEqual(["order", "cancellation"]);
	});

	test("another tablet that has that printer sends the slip there too", async () => {
		const rig = await anOrderOnTheBackup();
		rig.switchOff();
		await addPrinter(await aKitchenTablet(rig), { host: "bar", name: "Drinks" });

		await cancel(rig, rig.order);

		expect(kindsOn(rig.bar)).toEqual(["order", "cancellation"]);
		expect(kindsOn(rig.kitchen)).toEqual([]);
	});

	test("another tablet that lacks that printer shows the slip as not printed", async () => {
		const rig = await anOrderOnTheBackup();
		rig.switchOff();
		const other = await aKitchenTablet(rig);

		await cancel(rig, rig.order);
		await rig.pass(2 * MINUTE);

		expect(other.workspace.printing.troubles.getNotices()).toMatchObject([
			{ title: "Cancellation slip for #1 not printed", detail: "bar" },
		]);
	});
});

test("a slip finds its printer after that has been given another address", async () => {
	const rig = await aKitchen();
	const { setup } = rig.workspace.printing;
	const order = await anAcceptedOrder(rig.restaurant);
	await setup.map("kitchen", []);
	await setup.savePrinter({ ...setup.findPrinter(rig.kitchenId), host: "moved" });

	await cancel(rig, order);

	expect(kindsOn(rig.printerAt("moved"))).toEqual(["cancellation"]);
});

describe("for yesterday's order", () => {
	async function anOrderBeforeMidnight() {
		const rig = await aKitchen();
		const order = await anAcceptedOrder(rig.restaurant);
		rig.clock.set("2026-06-06T00:02+01:00");
		return Object.assign(rig, { order });
	}

	test("the slip prints after signing in", async () => {
		const rig = await anOrderBeforeMidnight();
		await rig.signOut();
		await cancel(rig, rig.order);

		await rig.tablet.session.signIn(rig.restaurant.logins.staff);
		await settle();

		expect(kindsOn(rig.kitchen)).toEqual(["order", "cancellation"]);
	});

	test("a failed slip stays in view when the board is loaded afresh", async () => {
		const rig = await anOrderBeforeMidnight();
		rig.kitchen.setState({ isOutOfPaper: true });
		await cancel(rig, rig.order);
		await rig.pass(ALL_RETRIES);

		await reconnect(rig);

		expect(troublesOn(rig)).toMatchObject([{ progress: "failed" }]);
	});
});
