import { ticketsOn } from "../../dev/printer/paper.js";
import {
	addPrinter,
	aKitchen,
	ALL_RETRIES,
	anAcceptedOrder,
	troublesOn,
} from "../../dev/testing/testPrinting.js";
import { settle } from "../../dev/testing/testTablet.js";
import { cancelElsewhere } from "../../dev/testing/webAdmin.js";

const MEAL = {
	allergyNote: "Sesame",
	items: [
		{ name: "Burger", qty: 3, unitPrice: 900, category: "Grill" },
		{ name: "Cola", qty: 1, unitPrice: 300, category: "Drinks" },
	],
};

const dishesOn = (printer) => ticketsOn(printer).map(({ text }) => text.match(/Burger|Cola/g));

async function aKitchenAndBar() {
	const rig = await aKitchen([
		{ categories: ["grill"] },
		{ remotePrinterId: "bar", categories: ["drinks"] },
	]);
	const { id: barId } = await addPrinter(rig, { host: "bar", station: "bar" });
	return { ...rig, barId, bar: rig.printerAt("bar") };
}

test("each station's ticket has only its own items", async () => {
	const { restaurant, kitchen, bar } = await aKitchenAndBar();

	await anAcceptedOrder(restaurant, MEAL);

	expect(dishesOn(kitchen)).toEqual([["Burger"]]);
	expect(dishesOn(bar)).toEqual([["Cola"]]);
});

test.each(["+ 3 items elsewhere", "Sesame"])("a station's ticket also says %s", async (words) => {
	const { restaurant, bar } = await aKitchenAndBar();

	await anAcceptedOrder(restaurant, MEAL);

	expect(ticketsOn(bar)[0].text).toContain(words);
});

test("a station's CANCELLED slip lists its own items", async () => {
	const { restaurant, bar } = await aKitchenAndBar();

	await cancelElsewhere(restaurant, await anAcceptedOrder(restaurant, MEAL));
	await settle();

	expect(dishesOn(bar)).toEqual([["Cola"], ["Cola"]]);
});

test("a reprint from the detail has the whole order", async () => {
	const { restaurant, workspace, bar, barId } = await aKitchenAndBar();

	workspace.printing.reprintOrder(await anAcceptedOrder(restaurant, MEAL), barId);
	await settle();

	expect(dishesOn(bar).at(-1)).toEqual(["Burger", "Cola"]);
});

test("a ticket that failed on a station's second printer is reprinted with the same items", async () => {
	const rig = await aKitchenAndBar();
	const { printing } = rig.workspace;
	const terrace = await addPrinter(rig, { host: "terrace" });
	await printing.setup.map("bar", [rig.barId, terrace.id]);
	rig.printerAt("terrace").setState({ isUnplugged: true });
	await anAcceptedOrder(rig.restaurant, MEAL);
	await rig.pass(ALL_RETRIES);

	await printing.reprintTroubles(troublesOn(rig), rig.barId);
	await settle();

	expect(dishesOn(rig.bar)).toEqual([["Cola"], ["Cola"]]);
});
