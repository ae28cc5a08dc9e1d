import { SECOND } from "@passbell/domain/time.js";
import { checkCopies } from "./copies.js";
import { checkOrders } from "./orders.js";
import { checkRewinds } from "./rewinds.js";
import { checkTickets } from "./tickets.js";

const ticket = {
	id: "a_1",
	kind: "order",
	remotePrinterId: "kitchen",
	state: "printed",
	claimedBy: ["one"],
};
const record = { id: "p", kind: "order", printer: { name: "kitchen" } };
const order = { id: "a", number: "1", status: "new", tickets: [ticket], papers: [record] };
const rewinds = [{ at: 10 * SECOND, undone: [order], restored: [] }];

function aTablet({ saw, ...overrides }) {
	const firstShownAt = new Map(saw.map((id) => [id, 0]));
	return {
		name: "tablet 1",
		firstShownAt,
		killedAt: [],
		lostIds: [],
		...overrides,
	};
}

describe("an open order that the database lost", () => {
	const problemsWith = (tablet) =>
		checkRewinds({ orders: [], tablets: [aTablet(tablet)], rewinds }).problems;

	test("fails a tablet that had it and shows no notice", () => {
		expect(problemsWith({ saw: ["a"] })).toEqual(["tablet 1 let #1 vanish in silence"]);
	});

	test.each([
		["shows its notice", { saw: ["a"], lostIds: ["a"] }],
		["never had it", { saw: [] }],
		["was killed before it could save it", { saw: ["a"], killedAt: [SECOND] }],
	])("passes a tablet that %s", (_what, tablet) => {
		expect(problemsWith(tablet)).toEqual([]);
	});

	test("is not expected in the table", () => {
		const receipts = [{ reference: "Checkout 1", orderId: "a" }];

		expect(checkOrders({ receipts, orders: [], rewinds }).problems).toEqual([]);
	});
});

describe("an order that was set back", () => {
	const due = { ...ticket, state: "due", claimedBy: [] };
	const setBack = (before, after) => [{ at: 10 * SECOND, undone: [before], restored: [after] }];
	const unprinted = { ...order, tickets: [due], papers: [] };
	const paperAt = (seconds) => ({
		number: "1",
		kind: "order",
		station: "kitchen",
		printer: "kitchen",
		marks: [],
		isCut: true,
		at: seconds * SECOND,
	});

	test("is still expected in the table", () => {
		const receipts = [{ reference: "Checkout 1", orderId: "a" }];

		const { problems } = checkOrders({ receipts, orders: [], rewinds: setBack(order, unprinted) });

		expect(problems).toEqual(["Checkout 1 is stored 0 times"]);
	});

	describe("and printed again with no mark", () => {
		function problemsWith({ firstMarks = ["POSSIBLE DUPLICATE"], before = order, againAt = 12 }) {
			return checkCopies({
				orders: [order],
				papers: [{ ...paperAt(againAt - 1), marks: firstMarks }, paperAt(againAt)],
				rewinds: setBack(before, unprinted),
			}).problems;
		}

		test("passes if a marked copy overtook the one whose claim was forgotten", () => {
			expect(problemsWith({})).toEqual([]);
		});

		test.each([
			["if the first copy has no mark either", { firstMarks: [] }],
			["if the rewind forgot no claim", { before: unprinted }],
			["if the marked copy came before the rewind", { againAt: 10.5 }],
			["once the forgotten claim has lapsed", { againAt: 131 }],
		])("fails %s", (_when, difference) => {
			expect(problemsWith(difference)).toHaveLength(1);
		});
	});

	test.each([
		["is owed no slip for a paper that the server forgot", unprinted, 0],
		["is owed one for a paper that it still knows of", order, 1],
	])("and then cancelled %s", (_what, after, count) => {
		const { problems } = checkTickets({
			orders: [{ ...after, status: "cancelled" }],
			papers: [paperAt(1)],
			tablets: [],
			rewinds: setBack(order, after),
		});

		expect(problems).toHaveLength(count);
	});
});
