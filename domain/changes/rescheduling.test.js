import { BURGER, COLA } from "../../dev/testing/changes.js";
import {
	aContext,
	aPlacedOrder,
	edited,
	movedThrough,
	NOW,
	refusalOf,
} from "../../dev/testing/ruleFixtures.js";
import { applyOrderDeadline } from "../deadlines.js";
import { ALWAYS_OPEN } from "../settings/hours.js";
import { DAY, MINUTE, toIso } from "../time.js";

const context = aContext({
	hours: { days: ALWAYS_OPEN, specialDays: [{ date: "2026-06-07", intervals: [] }] },
	rules: [{}, { remotePrinterId: "packing", trigger: "on_new" }],
});

const inMinutes = (minutes) => (minutes === null ? null : toIso(NOW + minutes * MINUTE));
const wantedIn = (minutes, order) => edited(order, { requestedFor: inMinutes(minutes) }, context);
const statesOf = ({ tickets }) => tickets.map(({ state }) => state);

function anOrderFor(minutes, ...statuses) {
	const order = aPlacedOrder({ items: [BURGER], requestedFor: inMinutes(minutes) }, context);
	return movedThrough(order, statuses, context);
}

test("a held order is held until its new time", () => {
	expect(wantedIn(180, anOrderFor(120, "accepted"))).toMatchObject({
		heldUntil: inMinutes(160),
		promisedAt: inMinutes(180),
		tickets: [],
	});
});

test.each([null, 10])(
	"a held order that is wanted in %s minutes goes to the kitchen",
	(minutes) => {
		const order = wantedIn(minutes, anOrderFor(120, "accepted"));

		expect(order).toMatchObject({ requestedFor: null, heldUntil: null, promisedAt: inMinutes(20) });
		expect(statesOf(order)).toEqual(["due", "due"]);
	},
);

test("a dish that is added to a held order prints nothing", () => {
	const order = edited(anOrderFor(120, "accepted"), { items: [BURGER, COLA] }, context);

	expect(order.tickets).toEqual([]);
});

test("a new order that is put off may wait for its answer, and prints nothing", () => {
	const order = wantedIn(120, anOrderFor(null));

	expect(order.answerBy).toBe(inMinutes(120));
	expect(statesOf(order)).toEqual(["withdrawn"]);
});

test("a new order that is now wanted at once gets the usual answer limit", () => {
	expect(wantedIn(null, anOrderFor(120)).answerBy).toBe(inMinutes(15));
});

test("an accepted order that is put off waits in Later, and prints in its time", () => {
	const held = wantedIn(120, anOrderFor(null, "accepted"));

	const order = applyOrderDeadline(held, { ...context, now: NOW + 100 * MINUTE });

	expect(held.heldUntil).toBe(inMinutes(100));
	expect(statesOf(order)).toEqual(["withdrawn", "withdrawn", "due", "due"]);
});

test.each([
	["is being prepared", 120, ["accepted", "preparing"]],
	["has no time to wait", 15, ["accepted"]],
])("an order that %s stays in the kitchen with a new promise", (_which, minutes, statuses) => {
	const order = wantedIn(minutes, anOrderFor(null, ...statuses));

	expect(order).toMatchObject({ heldUntil: null, promisedAt: inMinutes(minutes) });
	expect(statesOf(order)).toEqual(["due", "due"]);
});

test("a time on a closed day is refused", () => {
	expect(refusalOf(() => wantedIn((2 * DAY) / MINUTE, anOrderFor(120))).code).toBe("closed");
});

test("sending the same time again changes nothing, however it is spelt and however late", () => {
	const order = anOrderFor(120, "accepted");
	const nextDay = { ...context, now: NOW + DAY };

	expect(edited(order, { requestedFor: "2026-06-05T21:00+01:00" }, nextDay)).toBe(order);
});
