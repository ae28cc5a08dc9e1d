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

describe.each([
	["put off", (now) => ({ requestedFor: toIso(now + 90 * MINUTE) }), { requestedFor: null }],
	["emptied", () => ({ items: [COLA] }), { items: [BURGER, COLA] }],
])("after a ticket was %s", (_how, ending, renewal) => {
	async function aNewTicket({ isSlipLost }) {
		const rig = await aKitchen(KITCHEN_AND_BAR);
		const order = await anAcceptedOrder(rig.restaurant, { items: [BURGER, COLA] });
		rig.kitchen.setState({ isUnplugged: isSlipLost });
		await changeElsewhere(rig.restaurant, order, ending(rig.clock.now()));
		await rig.pass(ALL_RETRIES + SECOND);
		rig.kitchen.setState({ isUnplugged: false });
		await changeElsewhere(rig.restaurant, order, renewal);
		await rig.pass(SECOND);
		return rig;
	}

	test("the new one replaces it, and is no duplicate", async () => {
		const { kitchen } = await aNewTicket({ isSlipLost: false });

		expect(lastMarksOn(kitchen)).toEqual(["REPLACES EARLIER TICKET"]);
	});

	test("the new one is a possible duplicate if the kitchen was never told", async () => {
		const { kitchen } = await aNewTicket({ isSlipLost: true });

		expect(lastMarksOn(kitchen)).toEqual(["POSSIBLE DUPLICATE", "REPLACES EARLIER TICKET"]);
	});

	test("a slip that comes out after the new one doesn't stop it", async () => {
		const rig = await aNewTicket({ isSlipLost: true });

		await rig.workspace.printing.reprintTroubles(troublesOn(rig), rig.kitchenId);
		await rig.pass(SECOND);

		expect(lastMarksOn(rig.kitchen)).toContain("OUT OF DATE");
	});
});
