import { CLAIM_LENGTH } from "@passbell/domain/orders/tickets.js";
import { SECOND } from "@passbell/domain/time.js";
import { ticketsOn } from "../../dev/printer/paper.js";
import { takeOrdersFor } from "../../dev/testing/operators.js";
import {
	addPrinter,
	aKitchen,
	ALL_RETRIES,
	anAcceptedOrder,
	setRules,
	ticketStatesOf,
	troublesOn,
} from "../../dev/testing/testPrinting.js";
import { settle } from "../../dev/testing/testTablet.js";
import { cancelElsewhere } from "../../dev/testing/webAdmin.js";
import { noticesOn } from "../../dev/testing/writes.js";

const UNMARKED = { marks: [] };
const MARKED = { marks: ["POSSIBLE DUPLICATE"] };

/** A kitchen whose printer works again, with a job that has yet to be retried. */
async function aWaitingJob() {
	const rig = await aKitchen();
	rig.kitchen.setState({ isUnplugged: true });
	const order = await anAcceptedOrder(rig.restaurant);
	rig.kitchen.setState({ isUnplugged: false });
	return Object.assign(rig, { order });
}

/** A kitchen where a ticket is out, while the tablet still waits to hear so from the printer. */
async function aTicketComingOut() {
	const rig = await aKitchen();
	rig.kitchen.setState({ isMute: true });
	const order = await anAcceptedOrder(rig.restaurant);
	await rig.clock.advance(SECOND);
	rig.kitchen.setState({ isMute: false });
	return Object.assign(rig, { order });
}

async function signInAgain({ tablet: { session } }, login) {
	await session.signOut();
	await session.signIn(login);
	await settle();
}

function breakStorage({ device }, method) {
	return jest.spyOn(device.storage, method).mockRejectedValue(new Error("The disk is full"));
}

describe("after a restart", () => {
	test("a printed ticket does not print again, even if the server had not heard of it", async () => {
		const { restaurant, kitchen, network, restart } = await aKitchen();
		kitchen.subscribe(network.cut);
		const order = await anAcceptedOrder(restaurant);

		await restart();

		expect(ticketsOn(kitchen)).toHaveLength(1);
		expect(await ticketStatesOf(restaurant, order)).toEqual(["printed"]);
	});

	test("a waiting job prints", async () => {
		const { kitchen, restart } = await aWaitingJob();

		await restart();

		expect(ticketsOn(kitchen)).toMatchObject([UNMARKED]);
	});

	test("a waiting job is dropped if its order was cancelled meanwhile", async () => {
		const { restaurant, clock, kitchen, order, switchOff, restart } = await aWaitingJob();
		await clock.advance(2 * SECOND);
		switchOff();
		await cancelElsewhere(restaurant, order);

		await restart();

		expect(ticketsOn(kitchen)).toEqual([]);
	});

	test("a waiting job does not print until the server confirms its claim", async () => {
		const { clock, kitchen, reboot } = await aWaitingJob();
		await clock.advance(2 * SECOND);
		const next = reboot();
		next.network.cut();

		await next.tablet.start();
		await clock.advance(ALL_RETRIES);

		expect(ticketsOn(kitchen)).toEqual([]);
	});

	test("a ticket whose claim was never answered prints", async () => {
		const { restaurant, kitchen, network, restart } = await aKitchen();
		network.holdNextWrite();
		await anAcceptedOrder(restaurant);

		await restart();

		expect(ticketsOn(kitchen)).toMatchObject([UNMARKED]);
	});

	test("a ticket that was coming out prints again, marked", async () => {
		const { kitchen, restart } = await aTicketComingOut();

		await restart();

		expect(ticketsOn(kitchen)).toMatchObject([UNMARKED, MARKED]);
	});

	test("a ticket whose job was lost prints, marked, once its claim has lapsed", async () => {
		const { restaurant, clock, kitchen, device, restart } = await aWaitingJob();
		await device.storage.setItem(`tenant/${restaurant.id}/printJobs`, '{"jobs": [{');

		await restart();
		await clock.advance(CLAIM_LENGTH);

		expect(ticketsOn(kitchen)).toMatchObject([MARKED]);
	});
});

describe("logins and tenants", () => {
	test("a waiting job prints after signing in again", async () => {
		const rig = await aWaitingJob();
		const { restaurant, kitchen } = rig;

		await signInAgain(rig, restaurant.logins.staff);

		expect(ticketsOn(kitchen)).toMatchObject([UNMARKED]);
	});

	test("a waiting job leaves nothing about the customer on a signed-out tablet", async () => {
		const { tablet, device } = await aWaitingJob();

		await tablet.session.signOut();
		await settle();

		expect([...device.storage.items.values()].join()).not.toMatch(/Ana|Margherita/);
	});

	test("signing out and in while a ticket is coming out gives no unmarked copy", async () => {
		const rig = await aTicketComingOut();
		const { restaurant, clock, kitchen } = rig;

		await signInAgain(rig, restaurant.logins.staff);
		await clock.advance(ALL_RETRIES);
		await rig.restart();

		expect(ticketsOn(kitchen)).toMatchObject([UNMARKED, MARKED]);
	});

	test("a print that ends after a sign-out saves nothing over the next login's printers", async () => {
		const rig = await aTicketComingOut();
		const { restaurant, clock } = rig;
		await signInAgain(rig, restaurant.logins.admin);
		await addPrinter(rig, { host: "bar" });

		await clock.advance(ALL_RETRIES);
		const { workspace } = await rig.restart();

		expect(workspace.printing.setup.getState().printers).toHaveLength(2);
	});

	async function switchToAnotherTenant(rig) {
		const { server, restaurant } = rig;
		const other = await server.addRestaurant();
		await setRules(other);
		await signInAgain(rig, await server.addOperator([restaurant, other]));
		await takeOrdersFor(rig, other);
		return other;
	}

	test("another tenant has the printers, but not the mappings or the jobs", async () => {
		const rig = await aWaitingJob();

		await anAcceptedOrder(await switchToAnotherTenant(rig));
		await rig.clock.advance(ALL_RETRIES);

		expect(rig.workspace.printing.setup.getState().printers).toHaveLength(1);
		expect(ticketsOn(rig.kitchen)).toEqual([]);
	});

	test("a waiting job prints after a switch back to its tenant", async () => {
		const rig = await aWaitingJob();
		await switchToAnotherTenant(rig);

		await takeOrdersFor(rig, rig.restaurant);

		expect(ticketsOn(rig.kitchen)).toMatchObject([UNMARKED]);
	});
});

describe("failing storage", () => {
	async function aTicketThatCouldNotBeSaved() {
		const rig = await aKitchen();
		breakStorage(rig, "setItem");
		await anAcceptedOrder(rig.restaurant);
		await rig.clock.advance(ALL_RETRIES);
		return rig;
	}

	test("a ticket that a restart would forget is not sent, and shows as failed", async () => {
		const rig = await aTicketThatCouldNotBeSaved();
		const { kitchen } = rig;

		expect(ticketsOn(kitchen)).toEqual([]);
		expect(troublesOn(rig)).toMatchObject([
			{ progress: "failed", job: { lastError: "tabletError" } },
		]);
	});

	test("Reprint works while nothing can be saved", async () => {
		const rig = await aTicketThatCouldNotBeSaved();
		const { workspace, kitchen, kitchenId } = rig;

		await workspace.printing.reprintTroubles(troublesOn(rig), kitchenId);
		await settle();

		expect(ticketsOn(kitchen)).toMatchObject([{ marks: ["REPRINT"] }]);
	});

	test("printers that can't be read raise a notice", async () => {
		const rig = await aKitchen();
		breakStorage(rig, "getItem");

		await signInAgain(rig, rig.restaurant.logins.staff);

		expect(noticesOn(rig)).toMatchObject([{ title: "Tickets can’t print" }]);
	});

	test("printers and jobs that could not be read at first are read after the next poll", async () => {
		const rig = await aWaitingJob();
		const { restaurant, clock, kitchen } = rig;
		const fault = breakStorage(rig, "getItem");
		await signInAgain(rig, restaurant.logins.staff);

		fault.mockRestore();
		await clock.advance(6 * SECOND);

		expect(ticketsOn(kitchen)).toMatchObject([UNMARKED]);
	});
});
