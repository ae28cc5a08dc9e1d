import { MINUTE, SECOND } from "@passbell/domain/time.js";
import { showList } from "../dev/testing/lists.js";
import {
	FRIDAY,
	londonTime,
	reservationsOnServer,
	reserveElsewhere,
	SATURDAY,
} from "../dev/testing/reservations.js";
import { aVenue, settle, signedInTablet } from "../dev/testing/testTablet.js";
import { attempt, noticeTitles } from "../dev/testing/writes.js";

const SUNDAY = "2026-06-07";
const NEXT_WEEK = "2026-06-12";
const BOOKING = { name: "Ben", partySize: 2, time: londonTime("19:05") };

async function aTablet() {
	const rig = await signedInTablet(await aVenue());
	await settle();
	return { ...rig, store: rig.workspace.reservations };
}

function namesByDay(store) {
	const days = [FRIDAY, SATURDAY, SUNDAY, NEXT_WEEK].flatMap((date) => store.on(date).read() ?? []);
	return Object.fromEntries(
		days.map((day) => [day.date, day.reservations.map(({ name }) => name)]),
	);
}

describe("adding", () => {
	test("after a lost request, saving an edited form makes one booking with the edit", async () => {
		const { store, network, restaurant } = await aTablet();
		const first = network.delayNextWrite();
		await attempt(store.add(BOOKING, "a form"));

		await store.add({ ...BOOKING, partySize: 6 }, "a form");
		await first.arrive();

		expect(await reservationsOnServer(restaurant)).toMatchObject([{ partySize: 6 }]);
	});

	test("a walk-in whose reply is lost is seated once", async () => {
		const { store, network, restaurant } = await aTablet();
		network.loseNextWriteReply();

		await store.add({ kind: "walkin", partySize: 4 }, "a form");

		expect(await reservationsOnServer(restaurant)).toMatchObject([{ state: "seated" }]);
	});

	test("a save that never arrived, for a time that has since passed, does not block the next", async () => {
		const { store, network, restaurant, clock } = await aTablet();
		network.dropNextWrite();
		await attempt(store.add(BOOKING, "a form"));
		clock.set(clock.now() + 10 * MINUTE);

		await store.add({ ...BOOKING, time: londonTime("20:00") }, "a form");

		expect(await reservationsOnServer(restaurant)).toMatchObject([{ time: londonTime("20:00") }]);
	});

	test("two forms with the same fields make two bookings", async () => {
		const { store, restaurant } = await aTablet();

		await store.add(BOOKING, "a form");
		await store.add(BOOKING, "another form");

		expect(await reservationsOnServer(restaurant)).toHaveLength(2);
	});

	test("a booking that was not added keeps its notice when the next one is", async () => {
		const rig = await aTablet();
		rig.network.dropNextWrite();
		await attempt(rig.store.add(BOOKING, "a form"));

		await rig.store.add({ ...BOOKING, name: "Cleo" }, "another form");

		expect(noticeTitles(rig)).toEqual(["Not done: Add a booking for Ben"]);
	});
});

describe("editing", () => {
	test("a field that another tablet changed meanwhile is left alone", async () => {
		const { store, restaurant } = await aTablet();
		const booking = await reserveElsewhere(restaurant, BOOKING);
		await restaurant.webAdmin.post(`/reservations/${booking.id}`, { partySize: 5 });

		await store.edit(booking, { ...BOOKING, name: "Benedict" });

		expect(await reservationsOnServer(restaurant)).toMatchObject([
			{ name: "Benedict", partySize: 5 },
		]);
	});

	test("an edit that was not saved keeps its notice when the party is seated", async () => {
		const rig = await aTablet();
		const booking = await reserveElsewhere(rig.restaurant, BOOKING);
		rig.network.dropNextWrite();
		await attempt(rig.store.edit(booking, { note: "Nut allergy" }));

		await rig.store.move(booking, "seated");

		expect(noticeTitles(rig)).toEqual(["Not done: Save the changes for Ben"]);
	});

	test("a booking moves to its new day with the reply, before the days are fetched again", async () => {
		const { store, network, restaurant } = await aTablet();
		const booking = await reserveElsewhere(restaurant);
		await settle();
		network.dropNudges();
		network.holdNextReply(({ method }) => method === "get");

		await store.edit(booking, { time: londonTime("00:30", SATURDAY) });

		expect(namesByDay(store)).toEqual({ [FRIDAY]: [], [SATURDAY]: ["Ben"] });
	});
});

describe("the offer to undo", () => {
	async function afterSeatingBen() {
		const rig = await aTablet();
		await rig.store.move(await reserveElsewhere(rig.restaurant), "seated");
		return rig;
	}

	test("ends after a minute", async () => {
		const { store, clock } = await afterSeatingBen();

		await clock.advance(MINUTE);

		expect(store.getState().lastMove).toBeNull();
	});

	test("runs for a full minute from a later move", async () => {
		const { store, clock, restaurant } = await afterSeatingBen();
		await clock.advance(30 * SECOND);

		await store.move(await reserveElsewhere(restaurant, { name: "Cleo" }), "no_show");
		await clock.advance(59 * SECOND);

		expect(store.getState().lastMove.reservation.name).toBe("Cleo");
	});

	test("ends when it is taken up", async () => {
		const { store } = await afterSeatingBen();

		await store.undo(store.getState().lastMove.reservation);

		expect(store.getState().lastMove).toBeNull();
	});
});

describe("the days held", () => {
	test("a day on screen is kept up to date", async () => {
		const { tablet, store, restaurant } = await aTablet();
		showList(tablet, store.on(NEXT_WEEK));
		await settle();

		await reserveElsewhere(restaurant, { time: londonTime("20:00", NEXT_WEEK) });
		await settle();

		expect(namesByDay(store)[NEXT_WEEK]).toEqual(["Ben"]);
	});

	test("a day that no screen shows any more is let go", async () => {
		const { tablet, store, clock } = await aTablet();
		const shown = showList(tablet, store.on(NEXT_WEEK));
		await settle();

		shown.destroy();
		await clock.advance(3 * SECOND);

		expect(Object.keys(namesByDay(store))).toEqual([FRIDAY, SATURDAY]);
	});

	test("today and tomorrow move on at the restaurant's midnight", async () => {
		const { store, clock } = await aTablet();
		clock.set(londonTime("23:59:59"));

		await clock.advance(3 * SECOND);

		expect(Object.keys(namesByDay(store))).toEqual([SATURDAY, SUNDAY]);
	});

	test("the offline copy holds a day of 500, and leaves out a whole day that doesn't fit", async () => {
		const { workspace, restaurant, network, clock, reboot } = await aTablet();
		const booking = await reserveElsewhere(restaurant);
		await settle();
		network.cut();
		workspace.lists.show(["reservations"], ({ date }) => ({
			date,
			reservations: Array(date === FRIDAY ? 500 : 5000).fill(booking),
			neighbours: [],
		}));
		await clock.advance(SECOND);

		const next = reboot();
		next.network.cut();
		await next.tablet.start();
		await next.workspace.started;

		expect(namesByDay(next.workspace.reservations)).toEqual({ [FRIDAY]: Array(500).fill("Ben") });
	});
});
