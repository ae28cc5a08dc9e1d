// Seeded evenings on which printers, networks and tablets fail while staff reprint, change and cancel.
import { isOpen } from "@passbell/domain/orders/status.js";
import { troublePrinter } from "@passbell/domain/printing/troubleWords.js";
import { MINUTE, SECOND } from "@passbell/domain/time.js";
import { seededChance } from "../../dev/demo/seededChance.js";
import { ticketsOn } from "../../dev/printer/paper.js";
import { changeElsewhere } from "../../dev/testing/changes.js";
import {
	addBackup,
	addPrinter,
	aKitchen,
	aKitchenTablet,
	anAcceptedOrder,
	troublesOn,
} from "../../dev/testing/testPrinting.js";
import { cancelElsewhere } from "../../dev/testing/webAdmin.js";

const HOSTS = ["kitchen", "bar", "office"];
const WORKING = { isUnplugged: false, isOutOfPaper: false, isAboutToRunOut: false };

async function anEvening(seed, { hasBackup = true } = {}) {
	const chance = seededChance(seed);
	const venue = await aKitchen();
	const { restaurant, printerAt, pass } = venue;
	const tablets = [venue, await aKitchenTablet(venue)];
	if (hasBackup) await addBackup(tablets[0], "bar");
	await addPrinter(tablets[1], { host: "office" });
	const open = [await anAcceptedOrder(restaurant)];

	const setSomePrinter = (state) => printerAt(chance.oneOf(HOSTS)).setState(state);
	const events = [
		async () => open.push(await anAcceptedOrder(restaurant)),
		() => open.length > 1 && cancelElsewhere(restaurant, open.shift()),
		() => orderOneMore(restaurant, chance.oneOf(open)),
		() => orderOneMore(restaurant, open.at(-1)),
		() => setSomePrinter({ isUnplugged: true }),
		() => setSomePrinter({ isAboutToRunOut: true }),
		() => setSomePrinter(WORKING),
		(at) => tablets[at].network.cut(),
		(at) => tablets[at].network.restore(),
		async (at) => (tablets[at] = await tablets[at].restart()),
		(at) => reprintSomething(tablets[at].workspace, chance),
	];
	for (let step = 0; step < 60; step += 1) {
		await chance.oneOf(events)(chance.between(0, 1));
		await pass(chance.between(1, 15) * SECOND);
	}

	HOSTS.forEach((host) => printerAt(host).setState(WORKING));
	tablets.forEach(({ network }) => network.restore());
	return { ...venue, tablets, open };
}

async function ordersOf({ webAdmin }) {
	return (await webAdmin.get("/orders")).data.orders;
}

async function orderOneMore(restaurant, { id }) {
	const [item] = (await ordersOf(restaurant)).find((order) => order.id === id).items;
	await changeElsewhere(restaurant, { id }, { items: [{ ...item, qty: item.qty + 1 }] });
}

function reprintSomething({ orders, printing }, chance) {
	const order = chance.oneOf(orders.getState().open);
	if (order) printing.reprintOrder(order, chance.oneOf(printing.setup.getState().printers).id);
}

async function reprintWhatFailed(tablet) {
	const { printing } = tablet.workspace;
	for (const trouble of troublesOn(tablet)) {
		const printer = troublePrinter(trouble, printing.facts.getState());
		if (printer) await printing.reprintTroubles([trouble], printer.id);
	}
	await tablet.pass(5 * SECOND);
}

test.each([1, 2, 3])(
	"on evening %i, slips are due at just the printers that have an order's paper",
	async (seed) => {
		const { printerAt, restaurant, open, pass } = await anEvening(seed);

		for (const order of open) await cancelElsewhere(restaurant, order);
		await pass(3 * MINUTE);

		for (const { number, tickets } of await ordersOf(restaurant)) {
			const hostsWith = (isWanted) =>
				HOSTS.filter((host) => ticketsOn(printerAt(host)).some(isWanted));
			const withPaper = hostsWith(
				(paper) => paper.kind !== "cancellation" && paper.number === number,
			);
			// A paper that broke off above its number could be any order's.
			const withScrap = hostsWith((paper) => paper.number === null);
			const withSlip = tickets
				.filter(({ kind }) => kind === "cancellation")
				.flatMap(({ printer }) => printer?.name ?? []);

			expect(withSlip).toEqual(expect.arrayContaining(withPaper));
			expect([...withPaper, ...withScrap]).toEqual(expect.arrayContaining(withSlip));
		}
	},
);

test.each([4, 5])("on evening %i, each printer's last word on an order is right", async (seed) => {
	const { printerAt, restaurant, tablets, pass } = await anEvening(seed, { hasBackup: false });

	await pass(3 * MINUTE);
	for (const tablet of tablets) await reprintWhatFailed(tablet);
	await pass(3 * MINUTE);

	const lastWords = (await ordersOf(restaurant)).filter(isOpen).flatMap(({ number, items }) =>
		HOSTS.map((host) => ticketsOn(printerAt(host)).findLast((paper) => paper.number === number))
			.filter(Boolean)
			.map(({ text }) => ({ text, qty: items[0].qty })),
	);
	expect(lastWords).not.toEqual([]);
	for (const { text, qty } of lastWords)
		expect(text).toMatch(new RegExp(`now ${qty} in all|\\n${qty} x`));
});
