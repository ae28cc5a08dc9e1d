import { aPaperRequest } from "../../dev/testing/requests.js";
import {
	aContext,
	aPlacedOrder,
	changed,
	movedThrough,
	NOW,
} from "../../dev/testing/ruleFixtures.js";
import { toIso } from "../time.js";
import { parse } from "../validation.js";
import { cancelOrder } from "./lifecycle.js";
import { CLAIM_LENGTH, claimTicket, recordOutcome, recordPapers } from "./tickets.js";
import { claimSchema } from "./ticketSchemas.js";

const LAPSED = NOW + CLAIM_LENGTH;

function acceptedUnder(rules = [{}]) {
	const context = aContext({ rules });
	return movedThrough(aPlacedOrder({}, context), ["accepted"], context);
}

const claim = (order, deviceId, now = NOW) =>
	claimTicket(order, order.tickets[0].id, parse(claimSchema, { deviceId }), now);
const heldByA = () => claim(acceptedUnder(), "A").order;
const takenOverByB = () => claim(heldByA(), "B", LAPSED).order;
const report = (order, deviceId, state) =>
	recordOutcome(order, order.tickets[0].id, { deviceId, state, papers: [] }, NOW);
const reprint = (order, { id }) =>
	recordOutcome(order, id, { deviceId: "C", state: "printed", reprint: true, papers: [] }, NOW);
const printAll = (order) => order.tickets.reduce(reprint, order);
const cancel = (order) => changed(order, cancelOrder, { reason: "Oven broke" });
const summary = ({ tickets }) =>
	tickets.map(({ remotePrinterId, kind, state }) => `${remotePrinterId} ${kind} ${state}`);

describe("falling due", () => {
	const onNew = { trigger: "on_new" };

	test("a new order fires on_new rules only", () => {
		const order = aPlacedOrder({}, aContext({ rules: [{}, { ...onNew, copies: 2 }] }));

		expect(order.tickets).toMatchObject([{ ruleId: "rule-2", copies: 2, dueAt: toIso(NOW) }]);
	});

	test("accepting fires the on_accept rules for the order's type", () => {
		const order = acceptedUnder([{}, { remotePrinterId: "driver", orderTypes: ["delivery"] }]);

		expect(summary(order)).toEqual(["kitchen order due"]);
	});

	test("with auto-accept, each printer gets one ticket whichever rules it has", () => {
		const rules = [onNew, {}, { ...onNew, remotePrinterId: "bar" }];

		const order = aPlacedOrder({}, aContext({ rules, workflow: { autoAccept: true } }));

		expect(summary(order)).toEqual(["kitchen order due", "bar order due"]);
	});
});

describe("claims", () => {
	test("a second tablet is refused while the claim is live", () => {
		expect(claim(heldByA(), "B", LAPSED - 1).claimed).toBe(false);
	});

	test("the holder can renew, even late, without a duplicate mark", () => {
		const renewal = claim(heldByA(), "A", LAPSED);

		expect(renewal).toMatchObject({ claimed: true, possibleDuplicate: false });
		expect(renewal.order.tickets[0].claimedUntil).toBe(toIso(LAPSED + CLAIM_LENGTH));
	});

	test("taking over a lapsed claim is marked a possible duplicate", () => {
		expect(claim(heldByA(), "B", LAPSED)).toMatchObject({ claimed: true, possibleDuplicate: true });
	});

	test("a ticket that has a paper on record is marked, even for its first holder", () => {
		const order = acceptedUnder();
		const papers = [aPaperRequest({ ticketId: order.tickets[0].id })];

		const withPaper = recordPapers(order, { deviceId: "A", papers }, NOW);

		expect(claim(withPaper, "B").possibleDuplicate).toBe(true);
	});

	test("the mark stays when the new holder renews", () => {
		expect(claim(takenOverByB(), "B", LAPSED).possibleDuplicate).toBe(true);
	});

	test("the first holder can't renew after a takeover", () => {
		expect(claim(takenOverByB(), "A", LAPSED).claimed).toBe(false);
	});

	test.each([
		["printed", () => report(heldByA(), "A", "printed")],
		["failed", () => report(heldByA(), "A", "failed")],
		["withdrawn", () => cancel(heldByA())],
	])("a %s ticket can't be claimed", (_state, anOrder) => {
		expect(claim(anOrder(), "A", LAPSED).claimed).toBe(false);
	});
});

describe("outcomes", () => {
	test("a former holder's print counts", () => {
		expect(summary(report(takenOverByB(), "A", "printed"))).toEqual(["kitchen order printed"]);
	});

	test.each([
		["a former holder's failure", takenOverByB, "A", "failed"],
		["a print by a tablet that never held the claim", heldByA, "B", "printed"],
		["a failure after a print", () => report(heldByA(), "A", "printed"), "A", "failed"],
		["a repeat", () => report(heldByA(), "A", "printed"), "A", "printed"],
	])("%s changes nothing", (_outcome, anOrder, deviceId, state) => {
		const order = anOrder();

		expect(report(order, deviceId, state)).toBe(order);
	});

	test("a reprint by hand settles a failed ticket, from any tablet", () => {
		expect(summary(printAll(report(heldByA(), "A", "failed")))).toEqual(["kitchen order printed"]);
	});
});

describe("an order that becomes final", () => {
	test("withdraws a ticket that is waiting, and prints no slip for it", () => {
		expect(summary(cancel(heldByA()))).toEqual(["kitchen order withdrawn"]);
	});

	test("gets one cancellation slip at each printer that printed it", () => {
		const printed = printAll(
			acceptedUnder([{ trigger: "on_new" }, {}, { remotePrinterId: "bar" }]),
		);

		expect(summary(cancel(printed)).slice(3)).toEqual([
			"kitchen cancellation due",
			"bar cancellation due",
		]);
	});

	test("gets its slip when the print is reported after the cancellation", () => {
		expect(summary(report(cancel(heldByA()), "A", "printed"))).toEqual([
			"kitchen order printed",
			"kitchen cancellation due",
		]);
	});

	test("gets no second slip when the first is printed", () => {
		expect(printAll(cancel(printAll(acceptedUnder()))).tickets).toHaveLength(2);
	});

	test("gets no slip when it is completed", () => {
		const path = ["preparing", "ready", "collected", "completed"];

		expect(summary(movedThrough(printAll(acceptedUnder()), path))).toEqual([
			"kitchen order printed",
		]);
	});
});
