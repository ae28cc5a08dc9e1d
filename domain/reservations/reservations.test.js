import { aContext, NOW, refusalOf } from "../../dev/testing/ruleFixtures.js";
import { SECOND, toIso } from "../time.js";
import { parse } from "../validation.js";
import { changeReservation, createReservation } from "./lifecycle.js";
import { newReservationSchema, reservationChangeSchema } from "./schemas.js";
import { reservationWarnings, tableHolder } from "./tables.js";

const TIMEZONE = "Europe/London";
const TABLES = [{ label: "T1" }, { label: "T2" }];

const friday = (time) => `2026-06-05T${time}+01:00`;

function create(request, context = aContext()) {
	const id = `${request.name} at ${request.time}`;
	return createReservation({ ...parse(newReservationSchema, request), id }, context);
}

const booking = (time, overrides, context) =>
	create(
		{ name: "Ben", partySize: 2, time: friday(time), tableLabel: "T2", ...overrides },
		context,
	);
const walkIn = () => create({ kind: "walkin", partySize: 4, tableLabel: "T2" });
const change = (reservation, request, context = aContext()) =>
	changeReservation(reservation, parse(reservationChangeSchema, request), context);
const freeAt = (instant, reservations) =>
	["T1", "T2"].filter((label) => !tableHolder(label, reservations, Date.parse(instant), TIMEZONE));

describe("creating", () => {
	test("a walk-in needs no name or time, whatever the case of its kind", () => {
		expect(create({ kind: " WalkIn ", partySize: 4 })).toMatchObject({ kind: "walkin" });
	});

	test("a walk-in is seated now", () => {
		expect(walkIn()).toMatchObject({ state: "seated", time: toIso(NOW), name: null });
	});

	test.each([
		["partySize", { partySize: 0 }],
		["partySize", { partySize: 51 }],
		["name", { name: " " }],
		["time", { time: friday("18:59") }],
		["time", { time: "2026-06-05T20:00" }],
	])("a booking's %s is refused in %j", (field, overrides) => {
		expect(Object.keys(refusalOf(() => booking("20:00", overrides)).fields)).toEqual([field]);
	});

	test("the current minute can still be booked", () => {
		expect(booking("19:00", {}, aContext({ now: NOW + 59 * SECOND })).state).toBe("booked");
	});

	test("a table is spelt as the restaurant's list spells it", () => {
		expect(booking("20:00", { tableLabel: " t 2" }, aContext({ tables: TABLES })).tableLabel).toBe(
			"T2",
		);
	});
});

describe("changing", () => {
	test("fields that are left out stay, and null clears", () => {
		const before = booking("20:00", { note: "Window", phone: "07700 900123" });

		expect(change(before, { partySize: 3, note: null })).toEqual({
			...before,
			partySize: 3,
			note: null,
		});
	});

	test("a booking whose time has passed can still be edited", () => {
		const later = aContext({ now: Date.parse(friday("20:15")) });

		expect(change(booking("20:00"), { time: friday("20:00"), partySize: 5 }, later).partySize).toBe(
			5,
		);
	});

	test.each([
		["time", { time: friday("18:00") }],
		["name", { name: null }],
	])("a booking's %s can't become %j", (field, request) => {
		expect(refusalOf(() => change(booking("20:00"), request)).fields).toHaveProperty(field);
	});

	test.each(["seated", "cancelled", "no_show"])("a booking can become %s", (state) => {
		expect(change(booking("20:00"), { state }).state).toBe(state);
	});

	test("a booking can't be completed before it is seated", () => {
		expect(refusalOf(() => change(booking("20:00"), { state: "completed" })).code).toBe(
			"not_allowed",
		);
	});

	test.each([{ state: "seated" }, { partySize: 3 }])(
		"a cancelled booking refuses %j",
		(request) => {
			const cancelled = change(booking("20:00"), { state: "cancelled" });

			expect(refusalOf(() => change(cancelled, request)).code).toBe("not_allowed");
		},
	);

	test("a change that is sent again changes nothing", () => {
		const completed = change(walkIn(), { state: "completed" });

		expect(change(completed, { state: "completed" })).toBe(completed);
	});
});

describe("holding a table", () => {
	test("T2 at 19:00 and then t2 at 19:30 gives a warning", () => {
		expect(
			reservationWarnings(booking("19:30", { tableLabel: "t2" }), [booking("19:00")], TIMEZONE),
		).toEqual([{ code: "double_booked", message: "t2 is also held for Ben at 19:00" }]);
	});

	test.each([
		["is cancelled", () => change(booking("20:00"), { state: "cancelled" })],
		["is 90 minutes earlier", () => booking("19:00")],
		["is at another table", () => booking("20:00", { tableLabel: "T1" })],
		["is the same booking", () => booking("20:30")],
	])("there is no warning when the other booking %s", (_case, other) => {
		expect(reservationWarnings(booking("20:30"), [other()], TIMEZONE)).toEqual([]);
	});

	test("a booking frees its table after 90 minutes", () => {
		expect(freeAt(friday("20:29"), [booking("19:00")])).toEqual(["T1"]);
		expect(freeAt(friday("20:30"), [booking("19:00")])).toEqual(["T1", "T2"]);
	});

	test("a seated party keeps its table until the day ends", () => {
		expect(freeAt(friday("23:59"), [walkIn()])).toEqual(["T1"]);
		expect(freeAt("2026-06-06T00:00+01:00", [walkIn()])).toEqual(["T1", "T2"]);
	});

	test("a party seated early holds its table from then", () => {
		expect(freeAt(friday("19:00"), [change(booking("20:00"), { state: "seated" })])).toEqual([
			"T1",
		]);
	});

	test("completing frees the table", () => {
		expect(freeAt(friday("19:30"), [change(walkIn(), { state: "completed" })])).toEqual([
			"T1",
			"T2",
		]);
	});
});
