import { MINUTE, SECOND } from "@passbell/domain/time.js";
import {
	FRIDAY,
	londonTime,
	reservationsOnServer,
	reserveElsewhere,
	SATURDAY,
} from "../dev/testing/reservations.js";
import { aVenue, settle, signedInTablet } from "../dev/testing/testTablet.js";
import { NoReply } from "../services/api/client.js";
import { RESERVATIONS_CACHE } from "./reservationsStore.js";

const NEXT_WEEK = "2026-06-12";
const BOOKING = { name: "Ben", partySize: 2, time: londonTime("19:05") };

async function aTablet() {
	const rig = await signedInTablet(await aVenue());
	await settle();
	return { ...rig, store: rig.workspace.reservations };
}

function namesByDay(store) {
	const days = store.getState().data;
	return Object.fromEntries(
		days.map((day) => [day.date, day.reservations.map(({ name }) => name)]),
	);
}

const unanswered = (saving) => expect(saving).rejects.toThrow(NoReply);

describe("adding", () => {
	test.each([
		["a lost reply", "loseNextWriteReply"],
		["a lost request", "dropNextWrite"],
	])("after %s, saving an edited form makes one booking with the edit", async (_what, fault) => {
		const { store, network, restaurant } = await aTablet();
		const save = store.startAdding();
		network[fault]();
		await unanswered(save(BOOKING));

		await save({ ...BOOKING, partySize: 6 });

		expect(await reservationsOnServer(restaurant)).toMatchObject([{ partySize: 6 }]);
	});

	test("a walk-in saved again after a lost reply is seated once", async () => {
		const { store, network, restaurant } = await aTablet();
		const save = store.startAdding();
		network.loseNextWriteReply();
		await unanswered(save({ kind: "walkin", partySize: 4 }));

		await save({ kind: "walkin", partySize: 4 });

		expect(await reservationsOnServer(restaurant)).toMatchObject([{ state: "seated" }]);
	});

	test("a save that never arrived, for a time that has since passed, does not block the next", async () => {
		const { store, network, restaurant, clock } = await aTablet();
		const save = store.startAdding();
		network.dropNextWrite();
		await unanswered(save(BOOKING));
		clock.set(clock.now() + 10 * MINUTE);

		await save({ ...BOOKING, time: londonTime("20:00") });

		expect(await reservationsOnServer(restaurant)).toMatchObject([{ time: londonTime("20:00") }]);
	});

	test("two forms with the same fields make two bookings", async () => {
		const { store, restaurant } = await aTablet();

		await store.startAdding()(BOOKING);
		await store.startAdding()(BOOKING);

		expect(await reservationsOnServer(restaurant)).toHaveLength(2);
	});
});

describe("editing", () => {
	test("a field that another tablet changed meanwhile is left alone", async () => {
		const { store, restaurant } = await aTablet();
		const booking = await reserveElsewhere(restaurant, BOOKING);
		const save = store.startEditing(booking);
		await restaurant.webAdmin.post(`/reservations/${booking.id}`, { partySize: 5 });

		await save({ ...BOOKING, name: "Benedict" });

		expect(await reservationsOnServer(restaurant)).toMatchObject([
			{ name: "Benedict", partySize: 5 },
		]);
	});

	test("a change whose reply was lost can be taken back", async () => {
		const { store, network, restaurant } = await aTablet();
		const save = store.startEditing(await reserveElsewhere(restaurant, BOOKING));
		network.loseNextWriteReply();
		await unanswered(save({ ...BOOKING, partySize: 6 }));

		await save(BOOKING);

		expect(await reservationsOnServer(restaurant)).toMatchObject([{ partySize: 2 }]);
	});

	test("a booking moves to its new day with the reply, before the days are fetched again", async () => {
		const { store, network, restaurant } = await aTablet();
		const save = store.startEditing(await reserveElsewhere(restaurant));
		await settle();
		network.dropNudges();
		network.holdNextReply(({ method }) => method === "get");

		await save({ time: londonTime("00:30", SATURDAY) });

		expect(namesByDay(store)).toEqual({ [FRIDAY]: [], [SATURDAY]: ["Ben"] });
	});
});

describe("the days held", () => {
	test("a followed day is kept up to date", async () => {
		const { store, restaurant } = await aTablet();
		store.follow(NEXT_WEEK);
		await settle();

		await reserveElsewhere(restaurant, { time: londonTime("20:00", NEXT_WEEK) });
		await settle();

		expect(namesByDay(store)[NEXT_WEEK]).toEqual(["Ben"]);
	});

	test("a day that nobody follows any more is let go", async () => {
		const { store } = await aTablet();
		const unfollow = store.follow("2026-06-11");

		unfollow();
		store.follow(NEXT_WEEK);
		await settle();

		expect(Object.keys(namesByDay(store))).toEqual([FRIDAY, SATURDAY, NEXT_WEEK]);
	});

	test("today and tomorrow move on at the restaurant's midnight", async () => {
		const { store, clock } = await aTablet();
		clock.set(londonTime("23:59:59"));

		await clock.advance(3 * SECOND);

		expect(Object.keys(namesByDay(store))).toEqual([SATURDAY, "2026-06-07"]);
	});

	test("the cache holds a day of 500, and leaves out whole days that don't fit", async () => {
		const booking = await reserveElsewhere((await aVenue()).restaurant);
		const aDayOf = (count) => ({ date: FRIDAY, reservations: Array(count).fill(booking) });

		const { data } = RESERVATIONS_CACHE.toSaved({ data: [aDayOf(500), aDayOf(5000)] });

		expect(data.map((day) => day.reservations.length)).toEqual([500]);
	});
});
