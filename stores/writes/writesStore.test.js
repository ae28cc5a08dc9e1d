import { Refusal } from "@passbell/domain/refusal.js";
import { DAY, MINUTE, SECOND } from "@passbell/domain/time.js";
import { londonTime, reservationsOnServer } from "../../dev/testing/reservations.js";
import { aVenue, settle, signedInTablet } from "../../dev/testing/testTablet.js";
import { savedWeek } from "../../dev/testing/webAdmin.js";
import {
	attempt,
	comeBackOnline,
	firstNotice,
	noticesOn,
	noticeTitles,
	tryAgain,
} from "../../dev/testing/writes.js";

const BOOKING = { name: "Cleo", partySize: 2, time: londonTime("20:00") };

const book = ({ workspace }) => attempt(workspace.reservations.add(BOOKING, "a form"));
const pause = ({ workspace }) => attempt(workspace.ordering.pause(15));
const isPaused = async ({ restaurant }) =>
	(await restaurant.webAdmin.get("/orders")).data.tenant.paused;

async function signedOutRestartedAndIn(rig) {
	await rig.signOut();
	await settle();
	const next = await rig.restart();
	await next.tablet.session.signIn(next.restaurant.logins.staff);
	await next.pass(3 * SECOND);
	return next;
}

test("a write that is answered leaves no notice", async () => {
	const rig = await signedInTablet();

	await pause(rig);

	expect(noticeTitles(rig)).toEqual([]);
});

test("three cards tapped while the link hangs are all named", async () => {
	const rig = await signedInTablet();
	const orders = [await rig.placeOrder(), await rig.placeOrder(), await rig.placeOrder()];
	rig.network.stall();

	for (const order of orders) await attempt(rig.move(order, "accepted"));
	await rig.pass(10 * SECOND);
	await comeBackOnline(rig);

	expect(noticeTitles(rig)).toEqual([
		"Not done: Accept #1",
		"Not done: Accept #2",
		"Not done: Accept #3",
	]);
});

describe("a write whose reply is slow", () => {
	async function waitingFor3Seconds() {
		const rig = await signedInTablet();
		const reply = rig.network.holdNextWrite();
		await pause(rig);
		await rig.pass(3 * SECOND);
		return Object.assign(rig, { reply });
	}

	test("is named long before it times out", async () => {
		expect(noticeTitles(await waitingFor3Seconds())).toEqual(["Not confirmed: Pause ordering"]);
	});

	test("is called done when the reply comes", async () => {
		const rig = await waitingFor3Seconds();

		rig.reply.release();
		await settle();

		expect(noticeTitles(rig)).toEqual(["Done: Pause ordering"]);
	});
});

test("a write is in the tablet's storage before it is sent", async () => {
	const rig = await signedInTablet();
	const { storage } = rig.device;
	const setItem = storage.setItem;
	storage.setItem = (...item) => settle().then(() => setItem(...item));
	let savedBeforeSending;
	rig.network.once(
		({ method }) => method === "post",
		(config, send) => {
			savedBeforeSending = storage.items.get("writes");
			return send(config);
		},
	);

	await rig.workspace.ordering.pause(15);

	expect(savedBeforeSending).toContain("Pause ordering");
});

describe("a write whose reply is lost as the link drops", () => {
	async function bookedWithNoReply() {
		const rig = await signedInTablet();
		rig.network.loseNextWriteReply();
		rig.network.cut();
		await book(rig);
		return rig;
	}

	test("is not confirmed for as long as the link is down", async () => {
		const rig = await bookedWithNoReply();

		await rig.pass(MINUTE);

		expect(noticeTitles(rig)).toEqual(["Not confirmed: Add a booking for Cleo"]);
	});

	test("turns out to be done, and done once", async () => {
		const rig = await bookedWithNoReply();

		await comeBackOnline(rig);

		expect(noticeTitles(rig)).toEqual(["Done: Add a booking for Cleo"]);
		expect(await reservationsOnServer(rig.restaurant)).toHaveLength(1);
	});

	test("needs no dismissing once it is done", async () => {
		const rig = await bookedWithNoReply();
		await comeBackOnline(rig);

		await rig.pass(MINUTE);

		expect(noticeTitles(rig)).toEqual([]);
	});

	test("gets its outcome after a restart", async () => {
		const rig = await bookedWithNoReply();

		expect(noticeTitles(await rig.restart())).toEqual(["Done: Add a booking for Cleo"]);
	});

	test("leaves no customer's name in storage after signing out", async () => {
		const { device, signOut } = await bookedWithNoReply();

		await signOut();

		expect([...device.storage.items.values()].join()).not.toContain("Cleo");
	});

	test("gets its outcome when a colleague signs in", async () => {
		const rig = await bookedWithNoReply();
		await rig.signOut();
		rig.network.restore();

		await rig.tablet.session.signIn(rig.restaurant.logins.staff);
		await rig.pass(3 * SECOND);

		expect(noticeTitles(rig)).toEqual(["Done: Add a booking for Cleo"]);
	});

	test("gets its outcome, without the customer's name, after a sign-out and a restart", async () => {
		const next = await signedOutRestartedAndIn(await bookedWithNoReply());

		expect(noticeTitles(next)).toEqual(["Done: Add a reservation"]);
	});

	test("is not shown to another restaurant's staff", async () => {
		const rig = await bookedWithNoReply();
		await rig.signOut();
		rig.network.restore();

		await rig.tablet.session.signIn((await rig.server.addRestaurant()).logins.staff);

		expect(noticeTitles(rig)).toEqual([]);
	});

	test("is not asked about once the server may have forgotten it", async () => {
		const rig = await bookedWithNoReply();

		const next = await rig.restart(({ clock }) => clock.set(clock.now() + 8 * DAY));

		expect(noticeTitles(next)).toEqual([]);
	});
});

describe("a write that is lost on its way", () => {
	async function notPaused() {
		const rig = await signedInTablet();
		const request = rig.network.delayNextWrite();
		await pause(rig);
		return Object.assign(rig, { request });
	}

	test("is not made by finding out", async () => {
		const rig = await notPaused();

		expect(noticeTitles(rig)).toEqual(["Not done: Pause ordering"]);
		expect(await isPaused(rig)).toBe(false);
	});

	test("stays not done if its request arrives after all", async () => {
		const rig = await notPaused();

		await rig.request.arrive();

		expect(await isPaused(rig)).toBe(false);
	});

	test("is still named after a restart", async () => {
		const rig = await notPaused();

		expect(noticeTitles(await rig.restart())).toEqual(["Not done: Pause ordering"]);
	});

	test("can't be tried again once a sign-out has erased its details", async () => {
		const next = await signedOutRestartedAndIn(await notPaused());

		expect(firstNotice(next)).toMatchObject({ title: "Not done: Pause ordering", canRetry: false });
	});

	test("is made by Try again", async () => {
		const rig = await notPaused();

		await tryAgain(rig);

		expect(noticeTitles(rig)).toEqual([]);
		expect(await isPaused(rig)).toBe(true);
	});

	test("loses its notice when staff do it again by hand", async () => {
		const rig = await notPaused();

		await pause(rig);

		expect(noticeTitles(rig)).toEqual([]);
	});
});

test("a write that was under way when the app died gets its outcome", async () => {
	const rig = await signedInTablet();
	rig.network.stall();
	await pause(rig);

	expect(noticeTitles(await rig.restart())).toEqual(["Not done: Pause ordering"]);
});

test("a write that the rules refuse gives their reason, and no Try again", async () => {
	const rig = await signedInTablet();
	rig.network.refuseNextWrite(new Refusal("forbidden", "Only an admin can do this"));

	await pause(rig);

	expect(noticesOn(rig)).toMatchObject([{ detail: "Only an admin can do this", canRetry: false }]);
});

test("saving Tuesday's hours leaves the notice about Monday's", async () => {
	const rig = await signedInTablet();
	const close = (day) => attempt(rig.workspace.hours.saveDays([{ day, intervals: [] }]));
	rig.network.dropNextWrite();
	await close(1);

	await close(2);

	expect(noticeTitles(rig)).toEqual(["Not done: Save the hours for Monday"]);
});

describe("hours that fail to save after a switch of restaurant", () => {
	async function switchedWhileSaving() {
		const venue = await aVenue({ name: "Fig & Ember" });
		const other = await venue.server.addRestaurant();
		const login = await venue.server.addOperator([venue.restaurant, other]);
		const rig = await signedInTablet(venue, { login });
		await rig.tablet.session.chooseTenant(venue.restaurant.id);
		await settle();
		rig.network.cut();
		await attempt(rig.workspace.hours.saveDays([{ day: 1, intervals: [] }]));
		await rig.tablet.session.chooseTenant(other.id);
		await comeBackOnline(rig);
		return rig;
	}

	test("name their restaurant", async () => {
		expect(noticeTitles(await switchedWhileSaving())).toEqual([
			"Not done: Save the hours for Monday at Fig & Ember",
		]);
	});

	test("are tried again at their own restaurant", async () => {
		const rig = await switchedWhileSaving();

		await tryAgain(rig);

		expect((await savedWeek(rig.restaurant))[1].intervals).toEqual([]);
	});
});
