import { MINUTE, SECOND } from "@passbell/domain/time.js";
import { ticketsOn } from "../../dev/printer/paper.js";
import { times } from "../../dev/testing/apiChecks.js";
import { aKitchen, anAcceptedOrder, troublesOn } from "../../dev/testing/testPrinting.js";
import { settle } from "../../dev/testing/testTablet.js";
import { POLL_INTERVAL } from "../orderWatch.js";
import { wait } from "../wait.js";

const isTicketCall = ({ url }) => url.startsWith("/tickets/");

/** A kitchen whose tablet will find 20 tickets due at its next poll. */
async function aBacklog() {
	const rig = await aKitchen();
	rig.network.dropNudges();
	await Promise.all(times(20, () => anAcceptedOrder(rig.restaurant)));
	return rig;
}

/** Each write takes a second. */
function slowStorage({ device: { storage }, clock }) {
	const { setItem } = storage;
	return jest.spyOn(storage, "setItem").mockImplementation(async (key, value) => {
		await setItem(key, value);
		await wait(clock, SECOND);
	});
}

test("a backlog prints without waiting for another poll", async () => {
	const { clock, kitchen } = await aBacklog();

	await clock.advance(POLL_INTERVAL);

	expect(ticketsOn(kitchen)).toHaveLength(20);
});

test("a backlog is claimed three tickets at a time", async () => {
	const { clock, network } = await aBacklog();
	times(20, () => network.holdNextReply(isTicketCall));

	await clock.advance(POLL_INTERVAL);

	expect(network.requests.filter(isTicketCall)).toHaveLength(3);
});

test("a backlog that prints while offline is not reported until a poll is answered", async () => {
	const { clock, kitchen, network } = await aBacklog();
	kitchen.setState({ isUnplugged: true });
	await clock.advance(POLL_INTERVAL);
	const claims = network.requests.filter(isTicketCall);
	network.cut();

	kitchen.setState({ isUnplugged: false });
	await clock.advance(5 * SECOND);

	expect(ticketsOn(kitchen)).toHaveLength(20);
	expect(network.requests.filter(isTicketCall)).toHaveLength(claims.length);
});

test("changes made while the jobs are being saved share the next write", async () => {
	const rig = await aBacklog();
	const { clock } = rig;
	const setItem = slowStorage(rig);

	await clock.advance(POLL_INTERVAL + SECOND);

	expect(setItem.mock.calls.filter(([key]) => key.endsWith("/printJobs"))).toHaveLength(2);
});

test("a ticket that is still waiting to be saved at sign-out is not sent", async () => {
	const rig = await aKitchen();
	const { restaurant, clock, kitchen } = rig;
	slowStorage(rig);
	await anAcceptedOrder(restaurant);

	const signingOut = rig.tablet.session.signOut();
	await settle();
	await clock.advance(5 * SECOND);
	await signingOut;

	expect(ticketsOn(kitchen)).toEqual([]);
});

describe("with more tickets than a printer may have jobs", () => {
	/** 60 tickets for a printer that is unplugged. */
	async function anOverflow() {
		const rig = await aKitchen();
		rig.kitchen.setState({ isUnplugged: true });
		await Promise.all(times(60, () => anAcceptedOrder(rig.restaurant)));
		return rig;
	}

	test("only 50 are claimed", async () => {
		const { network } = await anOverflow();

		expect(network.requests.filter(isTicketCall)).toHaveLength(50);
	});

	test("the rest print as the first ones come out", async () => {
		const { clock, kitchen } = await anOverflow();

		kitchen.setState({ isUnplugged: false });
		await clock.advance(5 * SECOND);

		expect(ticketsOn(kitchen)).toHaveLength(60);
	});

	test("all of them show on the board if the printer stays away", async () => {
		const rig = await anOverflow();
		const { clock } = rig;

		await clock.advance(2 * MINUTE);

		expect(troublesOn(rig)).toHaveLength(60);
	});
});
