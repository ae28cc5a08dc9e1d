import { aRoomAt, bookedAt, SATURDAY, seatedAt } from "../../dev/testing/reservations.js";
import { reservationWarnings } from "./warnings.js";

const codesFor = (reservation, room) =>
	reservationWarnings(reservation, room).map(({ code }) => code);
const atNoonWith = (...reservations) => aRoomAt("12:00", { reservations });

describe("a table that is held twice", () => {
	test("T2 at 19:00 and then t2 at 19:30 gives a warning", () => {
		const second = bookedAt("19:30", { tableLabel: "t2" });

		expect(reservationWarnings(second, atNoonWith(bookedAt("19:00")))).toEqual([
			{ code: "double_booked", message: "t2 is also held for Ben at 19:00" },
		]);
	});

	test.each([
		["is cancelled", bookedAt("20:00", { state: "cancelled" })],
		["is 90 minutes earlier", bookedAt("19:00")],
		["is at another table", bookedAt("20:00", { tableLabel: "T1" })],
		["has no table", bookedAt("20:00", { tableLabel: null })],
		["is the same booking", bookedAt("20:30")],
	])("there is no warning when the other booking %s", (_case, other) => {
		expect(codesFor(bookedAt("20:30"), atNoonWith(other))).toEqual([]);
	});

	test("a walk-in at lunch doesn't clash with the evening's booking", () => {
		expect(codesFor(seatedAt("12:02"), atNoonWith(bookedAt("21:00")))).toEqual([]);
	});

	test("a walk-in clashes with a booking that is due during its meal", () => {
		expect(codesFor(seatedAt("12:02"), atNoonWith(bookedAt("13:00")))).toEqual(["double_booked"]);
	});

	test("a party that has outstayed its meal clashes with one that sits down now", () => {
		const room = aRoomAt("15:00", { reservations: [seatedAt("12:00")] });

		expect(codesFor(seatedAt("15:00"), room)).toEqual(["double_booked"]);
	});

	test("a party from before midnight clashes with one after it", () => {
		const room = aRoomAt("00:05", { date: SATURDAY, reservations: [seatedAt("23:50")] });

		expect(codesFor(seatedAt("00:05", { date: SATURDAY }), room)).toEqual(["double_booked"]);
	});
});

describe("with six seats, a party of three at 20:00", () => {
	const party = (clockTime, partySize, fields) =>
		bookedAt(clockTime, { partySize, tableLabel: null, ...fields });
	const tables = [{ seats: 2 }, { seats: 4 }];
	const warningsWith = (...reservations) =>
		reservationWarnings(party("20:00", 3), aRoomAt("12:00", { tables, reservations }));

	test.each([
		["three others take the last seats", [party("19:30", 3)]],
		["four others leave just as it arrives", [party("18:30", 4)]],
		["four others arrive just as it leaves", [party("21:30", 4)]],
		["three others leave before three more arrive", [party("19:00", 3), party("21:00", 3)]],
		["four others have cancelled", [party("19:30", 4, { state: "cancelled" })]],
	])("fits when %s", (_case, others) => {
		expect(warningsWith(...others)).toEqual([]);
	});

	test.each([
		["are still there", party("18:45", 4)],
		["arrive before it has left", party("21:15", 4)],
	])("is one too many when four others %s", (_case, other) => {
		expect(warningsWith(other)).toEqual([
			{ code: "full", message: "Overbooked: 7 guests at once, with seats for 6" },
		]);
	});
});

test("with no tables listed, no number of guests is too many", () => {
	const crowd = (clockTime) => bookedAt(clockTime, { partySize: 50, tableLabel: null });

	expect(codesFor(crowd("20:00"), atNoonWith(crowd("20:15")))).toEqual([]);
});

describe("outside the opening hours", () => {
	const room = aRoomAt("12:00", { hours: { days: [], specialDays: [] } });

	test("a booking gets a warning", () => {
		expect(codesFor(bookedAt("20:00"), room)).toEqual(["closed"]);
	});

	test("a party that is there already gets none", () => {
		expect(codesFor(seatedAt("12:00"), room)).toEqual([]);
	});
});
