import { dataOf, outcomeOf, outcomesOf, times } from "../../dev/testing/apiChecks.js";
import { on, onDate, SUNDAY } from "../../dev/testing/hoursFixtures.js";
import { aBookingRequest, withKey } from "../../dev/testing/requests.js";
import {
	listTables,
	londonTime,
	reserveElsewhere,
	SATURDAY,
} from "../../dev/testing/reservations.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";
import { changeHours, setSpecialDays } from "../../dev/testing/webAdmin.js";

const server = setUpTestServer();
const SATURDAY_EVENING = londonTime("20:00", SATURDAY);

let restaurant;

beforeEach(async () => {
	await server.clock.set(londonTime("12:00"));
	restaurant = await server.addRestaurant();
	await listTables(restaurant, "T1");
});

function post(fields, key) {
	const request = aBookingRequest({ time: SATURDAY_EVENING, ...fields });
	return restaurant.storefront.post("/storefront/bookings", request, withKey(key));
}

const book = async (fields) => (await dataOf(post(fields))).reservation;
const read = ({ id }) => restaurant.storefront.get(`/storefront/bookings/${id}`);
const cancel = ({ id }) => restaurant.storefront.post(`/storefront/bookings/${id}/cancel`);
const change = ({ id }, fields) => restaurant.webAdmin.post(`/reservations/${id}`, fields);

describe("booking", () => {
	test("04:00 on a closed Sunday is refused as closed", async () => {
		await changeHours(restaurant, on(SUNDAY));

		expect(await outcomeOf(post({ time: londonTime("04:00", "2026-06-07") }))).toBe("422 closed");
	});

	test("a special day's hours count in place of the usual ones", async () => {
		await setSpecialDays(restaurant, onDate(SATURDAY, "11:00–15:00"));

		expect(await outcomeOf(post())).toBe("422 closed");
	});

	test("a party that outnumbers the seats is refused as full", async () => {
		expect(await outcomeOf(post({ partySize: 5 }))).toBe("422 full");
	});

	test("of eight bookings that race for the last seats, one gets them", async () => {
		await book({ partySize: 2 });

		const outcomes = await outcomesOf(times(8, () => post({ partySize: 2 })));

		expect(outcomes).toEqual([...times(7, () => "422 full"), "ok"]);
	});

	test("a booking from before midnight takes seats after it", async () => {
		await book({ partySize: 4, time: londonTime("23:30") });

		expect(await outcomeOf(post({ time: londonTime("00:30", SATURDAY) }))).toBe("422 full");
	});

	test("a walk-in takes seats for its meal, and not for the evening", async () => {
		await reserveElsewhere(restaurant, { kind: "walkin", partySize: 4 });

		expect(await outcomeOf(post({ time: londonTime("13:00") }))).toBe("422 full");
		expect(await outcomeOf(post({ time: londonTime("20:00") }))).toBe("ok");
	});

	test("a retry of the booking that took the last seats gets its first reply", async () => {
		const first = await dataOf(post({ partySize: 4 }, "booking-77"));

		expect(await dataOf(post({ partySize: 4 }, "booking-77"))).toEqual(first);
	});

	test("staff are only warned, when the restaurant is closed and full", async () => {
		await setSpecialDays(restaurant, onDate(SATURDAY));
		const request = aBookingRequest({ time: SATURDAY_EVENING, partySize: 5 });

		const saved = await dataOf(restaurant.webAdmin.post("/reservations", request, withKey()));

		expect(saved.warnings).toMatchObject([{ code: "closed" }, { code: "full" }]);
	});
});

describe("reading", () => {
	test("a booking shows what staff have done to it", async () => {
		const booking = await book();

		await change(booking, { tableLabel: "T1" });

		expect(await dataOf(read(booking))).toEqual({ reservation: { ...booking, tableLabel: "T1" } });
	});

	test("a walk-in is not found", async () => {
		const walkIn = await reserveElsewhere(restaurant, { kind: "walkin" });

		expect(await outcomeOf(read(walkIn))).toBe("404 not_found");
	});
});

describe("cancelling", () => {
	test("frees the seats", async () => {
		await cancel(await book({ partySize: 4 }));

		expect(await outcomeOf(post({ partySize: 4 }))).toBe("ok");
	});

	test("twice gives the cancelled booking again", async () => {
		const booking = await book();
		await cancel(booking);

		const { reservation } = await dataOf(cancel(booking));

		expect(reservation).toEqual({ ...booking, state: "cancelled" });
	});

	test.each(["seated", "no_show"])("is refused once the party is %s", async (state) => {
		const booking = await book({ time: londonTime("12:00") });
		await change(booking, { state });

		expect(await outcomeOf(cancel(booking))).toBe("422 not_allowed");
	});
});

describe("the unseen list", () => {
	const unseen = async () =>
		(await dataOf(restaurant.webAdmin.get("/unseen-bookings"))).reservations.map(
			({ name, state }) => `${name} ${state}`,
		);
	const markSeen = (...reservations) =>
		restaurant.webAdmin.post("/unseen-bookings/mark-seen", { reservations });

	test("has the online bookings of every day by time, and none that staff made", async () => {
		await book({ name: "Ana", time: londonTime("20:00", "2026-07-01") });
		await book({ name: "Cleo" });
		await reserveElsewhere(restaurant);

		expect(await unseen()).toEqual(["Cleo booked", "Ana booked"]);
	});

	test("loses only those that are marked as seen", async () => {
		await book({ name: "Ana" });

		await markSeen(await book({ name: "Cleo" }));

		expect(await unseen()).toEqual(["Ana booked"]);
	});

	test("gets a seen booking back when its guest cancels", async () => {
		const booking = await book({ name: "Ana" });
		await markSeen(booking);

		await cancel(booking);

		expect(await unseen()).toEqual(["Ana cancelled"]);
	});

	test("keeps a cancellation that came while staff were reading the booking", async () => {
		const booking = await book({ name: "Ana" });
		await cancel(booking);

		await markSeen(booking);

		expect(await unseen()).toEqual(["Ana cancelled"]);
	});

	test("doesn't get a seen cancellation back when the storefront repeats it", async () => {
		const { reservation } = await dataOf(cancel(await book()));
		await markSeen(reservation);

		await cancel(reservation);

		expect(await unseen()).toEqual([]);
	});

	test("leaves out a booking that staff cancelled before its guest did", async () => {
		const booking = await book();
		await change(booking, { state: "cancelled" });

		await cancel(booking);

		expect(await unseen()).toEqual([]);
	});

	test("drops a booking a day after its time", async () => {
		await book();

		await server.clock.set(londonTime("20:01", "2026-06-07"));

		expect(await unseen()).toEqual([]);
	});
});
