import { aContext, NOW, refusalOf } from "../../dev/testing/ruleFixtures.js";
import { SECOND, toIso } from "../time.js";
import { parse } from "../validation.js";
import { changeReservation, createReservation, undoReservationMove } from "./lifecycle.js";
import { cancelOnline } from "./online.js";
import { newReservationSchema, reservationChangeSchema } from "./schemas.js";

const TABLES = [{ label: "T1" }, { label: "T2" }];
const NEXT_WEEK = "2026-06-12T20:00+01:00";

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

	test("a seated booking can't be moved to next week", () => {
		const move = () => change(change(booking("20:00"), { state: "seated" }), { time: NEXT_WEEK });

		expect(refusalOf(move).message).toBe("A seated party can’t be moved to a later day");
	});

	test.each(["seated", "no_show"])("next week's booking can't become %s", (state) => {
		const move = () => change(booking("20:00", { time: NEXT_WEEK }), { state });

		expect(refusalOf(move).message).toBe("This booking is for a later day");
	});

	test("a booking can't be seated and moved to next week at once", () => {
		const move = () => change(booking("20:00"), { state: "seated", time: NEXT_WEEK });

		expect(refusalOf(move).code).toBe("not_allowed");
	});

	test("next week's booking can be cancelled", () => {
		const nextWeeks = booking("20:00", { time: NEXT_WEEK });

		expect(change(nextWeeks, { state: "cancelled" }).state).toBe("cancelled");
	});

	test("a change that is sent again changes nothing", () => {
		const completed = change(walkIn(), { state: "completed" });

		expect(change(completed, { state: "completed" })).toBe(completed);
	});
});

describe("undoing", () => {
	const undo = (reservation, state) => undoReservationMove(reservation, { state });

	test.each(["seated", "cancelled", "no_show"])("%s leaves the booking as it was", (state) => {
		expect(undo(change(booking("20:00"), { state }), state)).toEqual(booking("20:00"));
	});

	test("completed seats the party again, as of the time that it first sat down", () => {
		expect(undo(change(walkIn(), { state: "completed" }), "completed")).toEqual(walkIn());
	});

	test("a walk-in's seating cancels it", () => {
		expect(undo(walkIn(), "seated").state).toBe("cancelled");
	});

	test("a walk-in's cancellation seats it as before", () => {
		expect(undo(undo(walkIn(), "seated"), "cancelled")).toEqual(walkIn());
	});

	test("on two tablets at once goes back only one step", () => {
		const seatedAgain = change(booking("20:00"), { state: "seated" });

		expect(undo(seatedAgain, "completed")).toBe(seatedAgain);
	});

	test.each([
		["a guest's own cancellation", "cancelled", () => cancelOnline(booking("20:00"))],
		[
			"a move that isn't the latest",
			"no_show",
			() => change(booking("20:00"), { state: "seated" }),
		],
	])("%s is refused", (_case, state, reservation) => {
		expect(refusalOf(() => undo(reservation(), state)).code).toBe("not_allowed");
	});
});
