import { MINUTE, SECOND } from "@passbell/domain/time.js";
import { ticketsOn } from "../../dev/printer/paper.js";
import {
	BURGER,
	changeElsewhere,
	COLA,
	KITCHEN_AND_BAR,
	SALAD,
} from "../../dev/testing/changes.js";
import {
	addBackup,
	aKitchen,
	aKitchenTablet,
	ALL_RETRIES,
	anAcceptedOrder,
	troublesOn,
} from "../../dev/testing/testPrinting.js";
import { cancelElsewhere } from "../../dev/testing/webAdmin.js";

const OFF = { isUnplugged: true };
const ON = { isUnplugged: false, isOutOfPaper: false };
const TICKET = "2 x Burger";
const ADDED = "CHANGED ADD 1 x Salad";
const REMOVED = "CHANGED REMOVE 1 x Salad";

/** Each paper's warnings and dishes. */
function readOff(printer) {
	const gist = /REPRINT|POSSIBLE DUPLICATE|CANCELLED|CHANGED|ADD|REMOVE|\d x \w+/g;
	return ticketsOn(printer).map(({ text }) => text.match(gist)?.join(" "));
}

async function anOrder({ printerState = ON, rules } = {}) {
	const rig = await aKitchen(rules);
	rig.kitchen.setState(printerState);
	const order = await anAcceptedOrder(rig.restaurant, { items: [BURGER] });

	async function changeTo(...items) {
		await changeElsewhere(rig.restaurant, order, { items });
		await rig.pass(SECOND);
	}

	async function mendPrinter() {
		rig.kitchen.setState(ON);
		await rig.pass(ALL_RETRIES);
	}

	return Object.assign(rig, { order, changeTo, mendPrinter });
}

async function twoChangesWithThePrinterOff() {
	const rig = await anOrder();
	rig.kitchen.setState(OFF);
	await rig.changeTo(BURGER, SALAD);
	await rig.changeTo(BURGER);
	return rig;
}

describe("a change that meets its ticket", () => {
	test("one that is not yet sent just prints the new order", async () => {
		const { changeTo, mendPrinter, kitchen } = await anOrder({ printerState: OFF });

		await changeTo(SALAD);
		await mendPrinter();

		expect(readOff(kitchen)).toEqual(["1 x Salad"]);
	});

	test("one that loses its last item before it is sent never prints", async () => {
		const rig = await anOrder({ printerState: OFF, rules: KITCHEN_AND_BAR });

		await rig.changeTo(COLA);
		await rig.mendPrinter();

		expect(readOff(rig.kitchen)).toEqual([]);
		expect(troublesOn(rig)).toEqual([]);
	});

	test("one that prints before its tablet has heard is followed by a slip", async () => {
		const { changeTo, mendPrinter, kitchen, network, pass } = await anOrder({ printerState: OFF });
		network.cut();
		await changeTo(BURGER, SALAD);
		await mendPrinter();

		network.restore();
		await pass(5 * SECOND);

		expect(readOff(kitchen)).toEqual([TICKET, ADDED]);
	});

	test("one that broke off is printed again, and then corrected", async () => {
		const rig = await anOrder({ printerState: { isAboutToRunOut: true } });

		await rig.changeTo(BURGER, SALAD);
		await rig.mendPrinter();

		expect(readOff(rig.kitchen).slice(1)).toEqual([
			`POSSIBLE DUPLICATE ${TICKET} 1 x Salad`,
			ADDED,
		]);
	});
});

describe("two changes while the printer is off", () => {
	test("give two slips in order, each as it was made", async () => {
		const rig = await twoChangesWithThePrinterOff();
		await aKitchenTablet(rig);

		await rig.mendPrinter();

		expect(readOff(rig.kitchen)).toEqual([TICKET, ADDED, REMOVED]);
	});

	test("keep their order when another tablet takes over", async () => {
		const rig = await twoChangesWithThePrinterOff();
		await aKitchenTablet(rig);
		rig.switchOff();

		await rig.mendPrinter();
		await rig.pass(2 * MINUTE);

		expect(readOff(rig.kitchen)).toEqual([TICKET, `POSSIBLE DUPLICATE ${ADDED}`, REMOVED]);
	});

	test("keep their order across a restart", async () => {
		const rig = await twoChangesWithThePrinterOff();

		await rig.restart();
		await rig.mendPrinter();

		expect(readOff(rig.kitchen)).toEqual([TICKET, ADDED, REMOVED]);
	});

	test("give way to a cancellation", async () => {
		const rig = await twoChangesWithThePrinterOff();

		await cancelElsewhere(rig.restaurant, rig.order);
		await rig.mendPrinter();

		expect(readOff(rig.kitchen)).toEqual([TICKET, `CANCELLED ${TICKET}`]);
	});
});

describe("once the first of two slips has failed", () => {
	async function twoFailedSlips() {
		const rig = await twoChangesWithThePrinterOff();
		await rig.pass(ALL_RETRIES);
		return rig;
	}

	test("both show as not printed", async () => {
		const { workspace } = await twoFailedSlips();

		expect(workspace.printing.troubles.getNotices()).toMatchObject([
			{ title: "2 tickets not printed" },
		]);
	});

	test.each([
		["both, the second first", (troubles) => troubles.toReversed()],
		["only the second", (troubles) => troubles.slice(1)],
	])("reprinting %s gives both in order", async (_which, choose) => {
		const rig = await twoFailedSlips();

		await rig.workspace.printing.reprintTroubles(choose(troublesOn(rig)), rig.kitchenId);
		await rig.pass(SECOND);
		await rig.mendPrinter();

		expect(readOff(rig.kitchen)).toEqual([TICKET, `REPRINT ${ADDED}`, `REPRINT ${REMOVED}`]);
	});

	test("a third change brings all three", async () => {
		const rig = await twoFailedSlips();
		await rig.mendPrinter();

		await rig.changeTo(BURGER, COLA);

		expect(readOff(rig.kitchen)).toEqual([TICKET, ADDED, REMOVED, "CHANGED ADD 1 x Cola"]);
	});

	test("Reprint in the order's detail still gives the whole order", async () => {
		const rig = await twoFailedSlips();

		rig.workspace.printing.reprintOrder(rig.order, rig.kitchenId);
		await rig.mendPrinter();

		expect(readOff(rig.kitchen)).toEqual([TICKET, `REPRINT ${TICKET}`]);
	});
});

test("a slip that is diverted to a printer which has had it says so", async () => {
	const rig = await anOrder();
	const backup = await addBackup(rig, "bar");
	rig.workspace.printing.reprintOrder(rig.order, backup.id);
	await rig.pass(SECOND);
	rig.kitchen.setState(OFF);

	await rig.changeTo(BURGER, SALAD);
	await rig.pass(ALL_RETRIES);

	expect(readOff(rig.printerAt("bar")).slice(1)).toEqual([ADDED, `POSSIBLE DUPLICATE ${ADDED}`]);
});

test("a slip that is diverted to a printer with a newer ticket says so", async () => {
	const rig = await anOrder({ printerState: { isAboutToRunOut: true } });
	await addBackup(rig, "bar");

	await rig.changeTo(BURGER, SALAD);
	await rig.pass(ALL_RETRIES);

	expect(readOff(rig.printerAt("bar")).at(-1)).toBe(`POSSIBLE DUPLICATE ${ADDED}`);
});

test("an old copy that an offline tablet reprints is corrected again", async () => {
	const rig = await anOrder();
	const other = await aKitchenTablet(rig);
	other.network.cut();
	await rig.changeTo(BURGER, SALAD);
	other.workspace.printing.reprintOrder(rig.order, other.kitchenId);
	await rig.pass(SECOND);

	other.network.restore();
	await rig.pass(5 * SECOND);

	expect(readOff(rig.kitchen).slice(2)).toEqual([
		`REPRINT ${TICKET}`,
		`POSSIBLE DUPLICATE ${ADDED}`,
	]);
});
