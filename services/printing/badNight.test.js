// Seeded evenings on which printers, networks and tablets fail while staff reprint and cancel.
import { MINUTE, SECOND } from "@passbell/domain/time.js";
import { seededChance } from "../../dev/demo/seededChance.js";
import { ticketsOn } from "../../dev/printer/paper.js";
import {
	addBackup,
	addPrinter,
	aKitchen,
	aKitchenTablet,
	anAcceptedOrder,
} from "../../dev/testing/testPrinting.js";
import { cancelElsewhere } from "../../dev/testing/webAdmin.js";

const HOSTS = ["kitchen", "bar", "office"];
const WORKING = { isUnplugged: false, isOutOfPaper: false, isAboutToRunOut: false };

async function anEvening(seed) {
	const chance = seededChance(seed);
	const venue = await aKitchen();
	const { restaurant, printerAt, pass } = venue;
	const tablets = [venue, await aKitchenTablet(venue)];
	await addBackup(tablets[0], "bar");
	await addPrinter(tablets[1], { host: "office" });
	const open = [await anAcceptedOrder(restaurant)];

	const setSomePrinter = (state) => printerAt(chance.oneOf(HOSTS)).setState(state);
	const events = [
		async () => open.push(await anAcceptedOrder(restaurant)),
		() => open.length > 0 && cancelElsewhere(restaurant, open.shift()),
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
	for (const order of open) await cancelElsewhere(restaurant, order);
	await pass(3 * MINUTE);
	return { printerAt, orders: (await restaurant.webAdmin.get("/orders")).data.orders };
}

function reprintSomething({ orders, printing }, chance) {
	const order = chance.oneOf(orders.getState().open);
	if (order) printing.reprintOrder(order, chance.oneOf(printing.setup.getState().printers).id);
}

test.each([1, 2, 3])(
	"on evening %i, slips are due at just the printers that have an order's paper",
	async (seed) => {
		const { printerAt, orders } = await anEvening(seed);

		for (const { number, tickets } of orders) {
			const hostsWith = (isWanted) =>
				HOSTS.filter((host) => ticketsOn(printerAt(host)).some(isWanted));
			const withPaper = hostsWith((paper) => paper.kind === "order" && paper.number === number);
			// A paper that broke off above its number could be any order's.
			const withScrap = hostsWith((paper) => paper.number === null);
			const withSlip = tickets.flatMap(({ printer }) => printer?.name ?? []);

			expect(withSlip).toEqual(expect.arrayContaining(withPaper));
			expect([...withPaper, ...withScrap]).toEqual(expect.arrayContaining(withSlip));
		}
	},
);
