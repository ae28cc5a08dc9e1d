import { MINUTE, SECOND, toIso } from "@passbell/domain/time.js";
import { ticketsOn } from "../../dev/printer/paper.js";
import { BURGER, changeElsewhere, COLA, KITCHEN_AND_BAR } from "../../dev/testing/changes.js";
import {
	aKitchen,
	ALL_RETRIES,
	anAcceptedOrder,
	troublesOn,
} from "../../dev/testing/testPrinting.js";

const lastMarksOn = (printer) => ticketsOn(printer).at(-1).marks;

const TWO_KITCHEN_RULES = [{ categories: ["Grill"] }, { categories: ["Drinks"] }];
const PUT_OFF = {
	ending: (now) => ({ requestedFor: toIso(now + 90 * MINUTE) }),
	renewal: { requestedFor: null },
};
const EMPTIED = { ending: () => ({ items: [COLA] }), renewal: { items: [BURGER, COLA] } };

async function aNewTicket({ ending, renewal }, { isSlipLost, rules = KITCHEN_AND_BAR }) {
	const rig = await aKitchen(rules);
	const order = await anAcceptedOrder(rig.restaurant, { items: [BURGER, COLA] });
	rig.kitchen.setState({ isUnplugged: isSlipLost });
	await changeElsewhere(rig.restaurant, order, ending(rig.clock.now()));
	await rig.pass(ALL_RETRIES + SECOND);
	rig.kitchen.setState({ isUnplugged: false });
	await changeElsewhere(rig.restaurant, order, renewal);
	await rig.pass(SECOND);
	return rig;
}

describe.each([
	["put off", PUT_OFF],
	["emptied", EMPTIED],
])("after a ticket was %s", (_how, changes) => {
	test("the new one replaces it, and is no duplicate", async () => {
		const { kitchen } = await aNewTicket(changes, { isSlipLost: false });

		expect(lastMarksOn(kitchen)).toEqual(["REPLACES EARLIER TICKET"]);
	});

	test("the new one is a possible duplicate if the kitchen was never told", async () => {
		const { kitchen } = await aNewTicket(changes, { isSlipLost: true });

		expect(lastMarksOn(kitchen)).toEqual(["POSSIBLE DUPLICATE", "REPLACES EARLIER TICKET"]);
	});

	test("a slip that comes out after the new one doesn't stop it", async () => {
		const rig = await aNewTicket(changes, { isSlipLost: true });

		await rig.workspace.printing.reprintTroubles(troublesOn(rig), rig.kitchenId);
		await rig.pass(SECOND);

		expect(lastMarksOn(rig.kitchen)).toContain("OUT OF DATE");
	});
});

test("a station with two rules is told to keep both of its new tickets", async () => {
	const { kitchen } = await aNewTicket(PUT_OFF, { isSlipLost: false, rules: TWO_KITCHEN_RULES });

	expect(ticketsOn(kitchen).at(-1).text).toContain("Keep all 2 new tickets.");
});
