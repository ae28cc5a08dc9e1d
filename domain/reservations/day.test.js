import { aRoomAt, bookedAt, FRIDAY, SATURDAY, seatedAt } from "../../dev/testing/reservations.js";
import { NOW } from "../../dev/testing/ruleFixtures.js";
import { MINUTE } from "../time.js";
import {
	coverCount,
	dayOf,
	inServiceOrder,
	isForLaterDay,
	lateness,
	searchReservations,
	tablesAt,
} from "./day.js";
import { RESERVATION_STATES } from "./states.js";

const tableAtSeven = (...reservations) =>
	tablesAt([{ label: "T2" }], reservations, NOW, aRoomAt("19:00"))[0];

test("covers leave out cancellations and no-shows", () => {
	const oneOfEach = RESERVATION_STATES.map((state) => ({ state, partySize: 2 }));

	expect(coverCount(oneOfEach)).toBe(6);
});

test("a day runs by time, with the finished reservations last", () => {
	const day = [bookedAt("21:00"), bookedAt("12:00", { state: "completed" }), seatedAt("18:00")];

	expect(inServiceOrder(day).map(({ id }) => id)).toEqual(["18:00", "21:00", "12:00"]);
});

test("two bookings for the same time keep their order, whichever changed last", () => {
	const [first, second] = [bookedAt("20:00", { id: "a" }), bookedAt("20:00", { id: "b" })];

	expect(inServiceOrder([second, first])).toEqual(inServiceOrder([first, second]));
});

test.each([
	["booked", "18:56", 0],
	["booked", "18:55", 5],
	["seated", "18:00", 0],
])("at 19:00, a %s party due at %s counts as %d minutes late", (state, time, minutes) => {
	expect(lateness(bookedAt(time, { state }), NOW)).toBe(minutes * MINUTE);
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
	const party = seatedAt("18:00", { tableLabel: "t 2" });

	expect(tableAtSeven(party).holder).toBe(party);
});

test("a free table knows its next booking that still stands", () => {
	const table = tableAtSeven(
		bookedAt("22:00"),
		bookedAt("19:30", { state: "cancelled" }),
		bookedAt("21:00"),
	);

	expect(table).toMatchObject({
		holder: undefined,
		nextBooking: { id: "21:00" },
		isNeededSoon: false,
	});
});

test("a table that is booked within the hour is needed soon", () => {
	expect(tableAtSeven(bookedAt("19:45")).isNeededSoon).toBe(true);
});

describe("a day's neighbours", () => {
	const neighboursOf = (date, reservations) =>
		dayOf(date, reservations, "Europe/London").neighbours.map(({ id }) => id);

	test("from the night before are those that may hold a table past midnight", () => {
		const friday = [seatedAt("12:00"), seatedAt("21:00"), bookedAt("22:30"), bookedAt("23:55")];

		expect(neighboursOf(SATURDAY, friday)).toEqual(["21:00", "23:55"]);
	});

	test("from the next day are those that a late meal could run into", () => {
		const saturday = ["00:30", "12:00"].map((time) => bookedAt(time, { date: SATURDAY }));

		expect(neighboursOf(FRIDAY, saturday)).toEqual(["00:30"]);
	});
});

test.each([
	["12:00", "23:00", FRIDAY, false],
	["12:00", "00:10", SATURDAY, true],
	["23:50", "00:10", SATURDAY, false],
])("at %s on Friday, a booking for %s on %s is for a later day: %s", (now, time, date, isLater) => {
	expect(isForLaterDay(bookedAt(time, { date }), aRoomAt(now))).toBe(isLater);
});
