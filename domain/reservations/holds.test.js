import fc from "fast-check";
import {
	aRoomAt,
	bookedAt,
	londonTime,
	SATURDAY,
	seatedAt,
} from "../../dev/testing/reservations.js";
import { MINUTE, toIso } from "../time.js";
import { holdingAt, peakGuests } from "./holds.js";

function isHoldingAt(reservation, clockTime, date) {
	const room = aRoomAt(clockTime, { date });
	return holdingAt(room.now, [reservation], room).length === 1;
}

test("a booking frees its table after 90 minutes", () => {
	expect(isHoldingAt(bookedAt("19:00"), "20:29")).toBe(true);
	expect(isHoldingAt(bookedAt("19:00"), "20:30")).toBe(false);
});

test("a lunch party that nobody completes keeps its table until the day ends", () => {
	expect(isHoldingAt(seatedAt("12:00"), "23:59")).toBe(true);
	expect(isHoldingAt(seatedAt("12:00"), "00:00", SATURDAY)).toBe(false);
});

test("a party seated at 23:50 keeps its table past midnight, for up to six hours", () => {
	expect(isHoldingAt(seatedAt("23:50"), "05:49", SATURDAY)).toBe(true);
	expect(isHoldingAt(seatedAt("23:50"), "05:50", SATURDAY)).toBe(false);
});

test("a party seated early holds its table from then", () => {
	const early = bookedAt("20:00", { state: "seated", seatedAt: londonTime("19:00") });

	expect(isHoldingAt(early, "19:00")).toBe(true);
});

test("completing frees the table", () => {
	expect(isHoldingAt(seatedAt("19:00", { state: "completed" }), "19:30")).toBe(false);
});

test("the peak is the most guests that a count at each quarter of an hour finds", () => {
	const room = aRoomAt("12:00");
	const quarter = (index) => room.now + index * 15 * MINUTE;
	const booking = fc.record({
		state: fc.constant("booked"),
		time: fc.nat(20).map((index) => toIso(quarter(index))),
		partySize: fc.integer({ min: 1, max: 50 }),
	});

	const agreesWithCounting = (bookings) => {
		const counts = Array.from({ length: 21 }, (_, index) =>
			holdingAt(quarter(index), bookings, room).reduce((sum, { partySize }) => sum + partySize, 0),
		);
		expect(peakGuests(bookings, room)).toBe(Math.max(...counts));
	};

	fc.assert(fc.property(fc.array(booking), agreesWithCounting), { seed: 1 });
});
