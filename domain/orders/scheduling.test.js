import { on, onDate } from "../../dev/testing/hoursFixtures.js";
import { londonTime, SATURDAY } from "../../dev/testing/reservations.js";
import {
	aContext,
	aPlacedOrder,
	aTenant,
	changed,
	movedThrough,
	refusalOf,
} from "../../dev/testing/ruleFixtures.js";
import { applyOrderDeadline, orderDeadline } from "../deadlines.js";
import { WEEKDAYS } from "../settings/hours.js";
import { averagePrepMinutes, isWorthKeeping, itemsToCook, passesFilters } from "./board.js";
import { isLeftOver } from "./finishing.js";
import { agesFrom } from "./later.js";
import { cancelOrder, delayOrder, moveOrder, startOrder, undoMove } from "./lifecycle.js";
import { punctuality } from "./promise.js";
import { scheduled, settledRequestedFor } from "./scheduling.js";

const hours = {
	days: WEEKDAYS.map((day) => on(day, "17:00–22:00")),
	specialDays: [onDate("2026-06-07")],
};
const rules = [
	{ remotePrinterId: "kitchen", trigger: "on_accept" },
	{ remotePrinterId: "kitchen", trigger: "on_new" },
	{ remotePrinterId: "packing", trigger: "on_new" },
];
const SEVEN = londonTime("19:00");

const instant = (time, date) => Date.parse(londonTime(time, date));
const at = (time, overrides) => aContext({ hours, rules, now: instant(time), ...overrides });
const stationsOf = ({ tickets }) => tickets.map(({ remotePrinterId }) => remotePrinterId);
const placed = (requestedFor = SEVEN) => aPlacedOrder({ requestedFor }, at("10:00"));
const accept = (order, context) =>
	changed(order, moveOrder, { status: "accepted", prepMinutes: 25 }, context);
const held = (requestedFor) => accept(placed(requestedFor), at("17:00"));

describe("at 18:00 on 5 June, with 20 prep minutes, a time of", () => {
	const settle = (time) => settledRequestedFor(time, at("18:00"));

	test.each(["17:30", "18:00", "18:20"])("%s makes an order for now", (time) => {
		expect(settle(londonTime(time))).toBeNull();
	});

	test.each([
		["2026-06-05T18:21:00+01:00", "2026-06-05T17:21:00.000Z"],
		["2026-06-06T03:00+09:00", SEVEN],
		["2026-07-05T17:00Z", "2026-07-05T17:00:00.000Z"],
	])("%s is kept, as %s", (time, kept) => {
		expect(settle(time)).toBe(kept);
	});

	test.each([
		["2026-06-05T17:29+01:00", "Requested time is more than 30 minutes ago"],
		["2026-07-05T18:01+01:00", "Requested time is more than 30 days ahead"],
	])("%s is refused: %s", (time, message) => {
		expect(refusalOf(() => settle(time)).fields).toEqual({ requestedFor: message });
	});

	test.each(["2026-06-05T22:00+01:00", "2026-06-06T16:59+01:00", "2026-06-07T19:00+01:00"])(
		"%s is refused as closed",
		(time) => {
			expect(refusalOf(() => settle(time)).code).toBe("closed");
		},
	);
});

describe("an order for 19:00", () => {
	test("arrives with no ticket, and may be answered until 19:00", () => {
		expect(placed()).toMatchObject({
			status: "new",
			answerBy: SEVEN,
			heldUntil: null,
			tickets: [],
		});
	});

	test("that nobody answers is missed at 19:00, with no slip", () => {
		expect(applyOrderDeadline(placed(), at("19:00"))).toMatchObject({ missed: true, tickets: [] });
	});

	test("accepted with 25 minutes is held until 18:35, with no ticket", () => {
		expect(held()).toMatchObject({
			heldUntil: londonTime("18:35"),
			promisedAt: SEVEN,
			tickets: [],
		});
	});

	test("is held by auto-accept too", () => {
		const order = aPlacedOrder(
			{ requestedFor: SEVEN },
			at("10:00", { workflow: { autoAccept: true } }),
		);

		expect(order).toMatchObject({
			status: "accepted",
			heldUntil: londonTime("18:40"),
			tickets: [],
		});
	});

	test.each([
		["18:00", "18:40"],
		["20:00", "18:10"],
	])("accepted in a busy spell that lasts to %s is held until %s", (end, start) => {
		const tenant = aTenant({ busyExtraMinutes: 30, busyUntil: londonTime(end) });

		expect(movedThrough(placed(), ["accepted"], at("17:00", { tenant })).heldUntil).toBe(
			londonTime(start),
		);
	});

	test("accepted at 18:50 goes to the kitchen at once, and is promised its whole prep time", () => {
		const order = accept(placed(), at("18:50"));

		expect(order).toMatchObject({ heldUntil: null, promisedAt: londonTime("19:15") });
		expect(stationsOf(order)).toEqual(["kitchen", "packing"]);
	});
});

test.each([
	["forward", "2027-03-28T02:10+01:00", "2027-03-28T00:45:00.000Z"],
	["back", "2026-10-25T01:10+00:00", "2026-10-25T00:45:00.000Z"],
])("when the clocks go %s, the prep time is still 25 real minutes", (_way, time, start) => {
	expect(held(time).heldUntil).toBe(start);
});

describe("a held order", () => {
	const releases = [
		["the timer", () => applyOrderDeadline(held(), at("18:35"))],
		["a timer that was down", () => applyOrderDeadline(held(), at("19:30"))],
		["Start now", () => changed(held(), startOrder, {}, at("18:00"))],
		["a move to Preparing", () => movedThrough(held(), ["preparing"], at("18:00"))],
		[
			"a move to Ready",
			() => movedThrough(held(), ["ready"], at("18:00", { workflow: { usePreparing: false } })),
		],
		[
			"a move that is undone",
			() => changed(movedThrough(held(), ["preparing"], at("18:00")), undoMove, {}, at("18:00")),
		],
	];

	test.each(releases)("released by %s has one ticket for each station", (_name, release) => {
		expect(stationsOf(release())).toEqual(["kitchen", "packing"]);
	});

	test.each(releases)(
		"released by %s keeps its promise, and is not released again",
		(_name, release) => {
			expect(release()).toMatchObject({ heldUntil: null, promisedAt: SEVEN });
			expect(orderDeadline(release())).toBeNull();
		},
	);

	test("is the only kind that can be started", () => {
		expect(refusalOf(() => changed(placed(), startOrder)).code).toBe("not_allowed");
	});

	test("that is cancelled prints nothing, then or later", () => {
		const order = changed(held(), cancelOrder, { reason: "Plans changed" }, at("18:00"));

		expect(applyOrderDeadline(order, at("18:35"))).toMatchObject({ heldUntil: null, tickets: [] });
	});

	test("that is delayed starts at the same time, and is promised later", () => {
		expect(changed(held(), delayOrder, { minutes: 10 }, at("18:00"))).toMatchObject({
			heldUntil: londonTime("18:35"),
			promisedAt: londonTime("19:10"),
		});
	});

	test("follows a change of its time", () => {
		const order = scheduled({ ...held(), requestedFor: londonTime("21:00") }, at("18:00"));

		expect(order).toMatchObject({
			heldUntil: londonTime("20:35"),
			promisedAt: londonTime("21:00"),
		});
	});

	test("has no dishes to cook", () => {
		expect(itemsToCook([held()])).toEqual([]);
	});

	test("is never late", () => {
		expect(punctuality(held(), instant("19:30"))).toBe("onTime");
	});

	test("is not left over on the day after it was placed", () => {
		const order = held(londonTime("19:00", SATURDAY));

		expect(isLeftOver(order, instant("00:00", SATURDAY), instant("12:00", SATURDAY))).toBe(false);
	});
});

describe("an order placed on Friday, and released on Saturday at 18:35,", () => {
	const onSaturday = (time) => at(time, { now: instant(time, SATURDAY) });
	const order = applyOrderDeadline(held(londonTime("19:00", SATURDAY)), onSaturday("18:35"));
	const done = movedThrough(
		order,
		["preparing", "ready", "collected", "completed"],
		onSaturday("18:57"),
	);
	const saturdayStart = instant("00:00", SATURDAY);

	test("ages from then", () => {
		expect(agesFrom(order)).toBe(londonTime("18:35", SATURDAY));
	});

	test("counts in Saturday's average prep from then", () => {
		expect(averagePrepMinutes([done], saturdayStart)).toBe(22);
	});

	test("is among the last two hours' orders", () => {
		expect(
			passesFilters(order, { type: "all", period: "lastTwoHours" }, instant("18:40", SATURDAY)),
		).toBe(true);
	});

	test("is kept for the rest of Saturday", () => {
		expect(isWorthKeeping(done, saturdayStart, instant("23:00", SATURDAY))).toBe(true);
	});
});

test("an order for later that was never held ages from its acceptance", () => {
	expect(agesFrom(accept(placed(), at("18:50")))).toBe(londonTime("18:50"));
});
