import { startOfMinute, toIso } from "@passbell/domain/time.js";
import { dataOf } from "../../dev/testing/apiChecks.js";
import { londonTime, reserveElsewhere } from "../../dev/testing/reservations.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";

const server = setUpTestServer();
const YESTERDAY = londonTime("20:00", "2026-06-04");
const LUNCH = londonTime("12:00");
const NOW = londonTime("19:00");
const NEXT_MONTH = londonTime("20:00", "2026-07-10");

let restaurant;

beforeAll(async () => {
	await server.clock.set(YESTERDAY);
	restaurant = await server.addRestaurant();
	await reserveElsewhere(restaurant, { name: "Zoë", time: NEXT_MONTH, phone: "20 12 34 56" });
	for (const time of [YESTERDAY, LUNCH]) await reserveElsewhere(restaurant, { name: "Zoë", time });
	await server.clock.set(NOW);
	await reserveElsewhere(restaurant, { kind: "walkin", name: "Zoe Hart", tableLabel: "T7" });
	await reserveElsewhere(restaurant, { name: "Marek" });
});

beforeEach(() => server.clock.set(NOW));

async function timesFound(q) {
	const { reservations } = await dataOf(restaurant.webAdmin.post("/reservation-search", { q }));
	return reservations.map(({ time }) => toIso(startOfMinute(Date.parse(time))));
}

test("a name finds bookings and walk-ins from the start of today onward, by time", async () => {
	expect(await timesFound("zoe")).toEqual([LUNCH, NOW, NEXT_MONTH]);
});

test("an international number finds a phone that was given without its country", async () => {
	expect(await timesFound("+45 20 12 34 56")).toEqual([NEXT_MONTH]);
});

test("a table finds its party", async () => {
	expect(await timesFound("t 7")).toEqual([NOW]);
});
