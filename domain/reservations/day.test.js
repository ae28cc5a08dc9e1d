import { londonTime } from "../../dev/testing/reservations.js";
import { NOW } from "../../dev/testing/ruleFixtures.js";
import { MINUTE } from "../time.js";
import { coverCount, inServiceOrder, lateness, searchReservations, tablesAt } from "./day.js";
import { RESERVATION_STATES } from "./states.js";

function at(clockTime, fields) {
	const time = londonTime(clockTime);
	return { id: clockTime, state: "booked", time, seatedAt: time, tableLabel: "T2", ...fields };
}

const tableAtSeven = (...reservations) =>
	tablesAt([{ label: "T2" }], reservations, NOW, "Europe/London")[0];

test("covers leave out cancellations and no-shows", () => {
	const oneOfEach = RESERVATION_STATES.map((state) => ({ state, partySize: 2 }));

	expect(coverCount(oneOfEach)).toBe(6);
});

test("a day runs by time, with the finished reservations last", () => {
	const day = [at("21:00"), at("12:00", { state: "completed" }), at("18:00", { state: "seated" })];

	expect(inServiceOrder(day).map(({ id }) => id)).toEqual(["18:00", "21:00", "12:00"]);
});

test("two bookings for the same time keep their order, whichever changed last", () => {
	const [first, second] = [at("20:00", { id: "a" }), at("20:00", { id: "b" })];

	expect(inServiceOrder([second, first])).toEqual(inServiceOrder([first, second]));
});

test.each([
	["booked", "18:56", 0],
	["booked", "18:55", 5],
	["seated", "18:00", 0],
])("at 19:00, a %s party due at %s counts as %d minutes late", (state, time, minutes) => {
	expect(lateness(at(time, { state }), NOW)).toBe(minutes * MINUTE);
});

test.each(["zoe", "BRIEN zoë", "t7", "900 123", "07700900123"])(
	"a search for %j finds Zoë",
	(query) => {
		const zoe = { name: "Zoë O’Brien", tableLabel: "T7", phone: "07700 900123" };
		const walkIn = { name: null, tableLabel: null, phone: null };

		expect(searchReservations([walkIn, zoe], query)).toEqual([zoe]);
	},
);

test("a table is held by the party seated at it, however its label was typed", () => {
	const party = at("18:00", { state: "seated", tableLabel: "t 2" });

	expect(tableAtSeven(party).holder).toBe(party);
});

test("a free table knows its next booking that still stands", () => {
	const table = tableAtSeven(at("22:00"), at("19:30", { state: "cancelled" }), at("21:00"));

	expect(table).toMatchObject({
		holder: undefined,
		nextBooking: { id: "21:00" },
		isNeededSoon: false,
	});
});

test("a table that is booked within the hour is needed soon", () => {
	expect(tableAtSeven(at("19:45")).isNeededSoon).toBe(true);
});
