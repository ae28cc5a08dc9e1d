import { CLAIM_LENGTH } from "@passbell/domain/orders/tickets.js";
import { SECOND } from "@passbell/domain/time.js";
import { ticketsOn } from "../../dev/printer/paper.js";
import {
	addPrinter,
	aKitchen,
	ALL_RETRIES,
	anAcceptedOrder,
	restart,
	setRules,
	ticketStatesOf,
	troublesOn,
} from "../../dev/testing/testPrinting.js";
import { settle } from "../../dev/testing/testTablet.js";
import { cancelElsewhere } from "../../dev/testing/webAdmin.js";

const UNMARKED = { marks: [] };
const MARKED = { marks: ["POSSIBLE DUPLICATE"] };

/** A kitchen whose printer works again, with a job that has yet to be retried. */
async function aWaitingJob() {
	const venue = await aKitchen();
	venue.kitchen.setState({ isUnplugged: true });
	const order = await anAcceptedOrder(venue.restaurant);
	venue.kitchen.setState({ isUnplugged: false });
	return { ...venue, order };
}

/** A kitchen where a ticket is out, while the tablet still waits to hear so from the printer. */
async function aTicketComingOut() {
	const venue = await aKitchen();
	venue.kitchen.setState({ isMute: true });
	const order = await anAcceptedOrder(venue.restaurant);
	await venue.clock.advance(SECOND);
	venue.kitchen.setState({ isMute: false });
	return { ...venue, order };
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
		const { restaurant, kitchen, rig } = await aKitchen();
		kitchen.subscribe(rig.network.cut);
		const order = await anAcceptedOrder(restaurant);

		await restart(rig);

		expect(ticketsOn(kitchen)).toHaveLength(1);
		expect(await ticketStatesOf(restaurant, order)).toEqual(["printed"]);
	});

	test("a waiting job prints", async () => {
		const { kitchen, rig } = await aWaitingJob();

		await restart(rig);

		expect(ticketsOn(kitchen)).toMatchObject([UNMARKED]);
	});

	test("a waiting job is dropped if its order was cancelled meanwhile", async () => {
		const { restaurant, clock, kitchen, order, rig } = await aWaitingJob();
		await clock.advance(2 * SECOND);
		rig.switchOff();
		await cancelElsewhere(restaurant, order);

		await restart(rig);

		expect(ticketsOn(kitchen)).toEqual([]);
	});

	test("a waiting job does not print until the server confirms its claim", async () => {
		const { clock, kitchen, rig } = await aWaitingJob();
		await clock.advance(2 * SECOND);
		const next = rig.reboot();
		next.network.cut();

		await next.tablet.start();
		await clock.advance(ALL_RETRIES);

		expect(ticketsOn(kitchen)).toEqual([]);
	});

	test("a ticket whose claim was never answered prints", async () => {
		const { restaurant, kitchen, rig } = await aKitchen();
		rig.network.holdNextWrite();
		await anAcceptedOrder(restaurant);

		await restart(rig);

		expect(ticketsOn(kitchen)).toMatchObject([UNMARKED]);
	});

	test("a ticket that was coming out prints again, marked", async () => {
		const { kitchen, rig } = await aTicketComingOut();

		await restart(rig);

		expect(ticketsOn(kitchen)).toMatchObject([UNMARKED, MARKED]);
	});

	test("a ticket whose job was lost prints, marked, once its claim has lapsed", async () => {
		const { restaurant, clock, kitchen, rig } = await aWaitingJob();
		await rig.device.storage.setItem(`tenant/${restaurant.id}/printJobs`, '{"jobs": [{');

		await restart(rig);
		await clock.advance(CLAIM_LENGTH);

		expect(ticketsOn(kitchen)).toMatchObject([MARKED]);
	});
});

describe("logins and tenants", () => {
	test("a waiting job prints after signing in again", async () => {
		const { restaurant, kitchen, rig } = await aWaitingJob();

		await signInAgain(rig, restaurant.logins.staff);

		expect(ticketsOn(kitchen)).toMatchObject([UNMARKED]);
	});

	test("a waiting job leaves nothing about the customer on a signed-out tablet", async () => {
		const { rig } = await aWaitingJob();

		await rig.tablet.session.signOut();
		await settle();

		expect([...rig.device.storage.items.values()].join()).not.toMatch(/Ana|Margherita/);
	});

	test("signing out and in while a ticket is coming out gives no unmarked copy", async () => {
		const { restaurant, clock, kitchen, rig } = await aTicketComingOut();

		await signInAgain(rig, restaurant.logins.staff);
		await clock.advance(ALL_RETRIES);
		await restart(rig);

		expect(ticketsOn(kitchen)).toMatchObject([UNMARKED, MARKED]);
	});

	test("a print that ends after a sign-out saves nothing over the next login's printers", async () => {
		const { restaurant, clock, rig } = await aTicketComingOut();
		await signInAgain(rig, restaurant.logins.admin);
		await addPrinter(rig, { host: "bar" });

		await clock.advance(ALL_RETRIES);
		const { workspace } = await restart(rig);

		expect(workspace.printing.setup.getState().printers).toHaveLength(2);
	});

	async function switchToAnotherTenant({ server, restaurant, rig }) {
		const other = await server.addRestaurant();
		await setRules(other);
		await signInAgain(rig, await server.addOperator([restaurant, other]));
		await rig.tablet.session.chooseTenant(other.id);
		await settle();
		return other;
	}

	test("another tenant has the printers, but not the mappings or the jobs", async () => {
		const venue = await aWaitingJob();

		await anAcceptedOrder(await switchToAnotherTenant(venue));
		await venue.clock.advance(ALL_RETRIES);

		expect(venue.rig.workspace.printing.setup.getState().printers).toHaveLength(1);
		expect(ticketsOn(venue.kitchen)).toEqual([]);
	});

	test("a waiting job prints after a switch back to its tenant", async () => {
		const venue = await aWaitingJob();
		await switchToAnotherTenant(venue);

		await venue.rig.tablet.session.chooseTenant(venue.restaurant.id);
		await settle();

		expect(ticketsOn(venue.kitchen)).toMatchObject([UNMARKED]);
	});
});

describe("failing storage", () => {
	async function aTicketThatCouldNotBeSaved() {
		const venue = await aKitchen();
		breakStorage(venue.rig, "setItem");
		await anAcceptedOrder(venue.restaurant);
		await venue.clock.advance(ALL_RETRIES);
		return venue;
	}

	test("a ticket that a restart would forget is not sent, and shows as failed", async () => {
		const { kitchen, rig } = await aTicketThatCouldNotBeSaved();

		expect(ticketsOn(kitchen)).toEqual([]);
		expect(troublesOn(rig)).toMatchObject([
			{ progress: "failed", job: { lastError: "tabletError" } },
		]);
	});

	test("Reprint works while nothing can be saved", async () => {
		const { printing, kitchen, kitchenId, rig } = await aTicketThatCouldNotBeSaved();

		await printing.reprintTroubles(troublesOn(rig), kitchenId);
		await settle();

		expect(ticketsOn(kitchen)).toMatchObject([{ marks: ["REPRINT"] }]);
	});

	test("printers and jobs that could not be read at first are read after the next poll", async () => {
		const { restaurant, clock, kitchen, rig } = await aWaitingJob();
		const fault = breakStorage(rig, "getItem");
		await signInAgain(rig, restaurant.logins.staff);

		fault.mockRestore();
		await clock.advance(6 * SECOND);

		expect(ticketsOn(kitchen)).toMatchObject([UNMARKED]);
	});
});
