import { SECOND } from "@passbell/domain/time.js";
import { checkOrders } from "./orders.js";
import { checkRewinds, ticketsTakenUnawares } from "./rewinds.js";

const order = { id: "a", number: "1", status: "new", tickets: [{ id: "a_1", claimedBy: ["one"] }] };
const rewinds = [{ at: 10 * SECOND, undone: [order] }];

function aTablet({ saw, ...overrides }) {
	const firstShownAt = new Map(saw.map((id) => [id, 0]));
	return {
		name: "tablet 1",
		deviceId: "one",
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

test.each([
	["excused from its mark on a tablet that never saw it claimed", [], 1],
	["not excused on one that did", ["a_1"], 0],
])("a ticket that is due again is %s", (_what, saw, count) => {
	const tablets = [aTablet({ saw })];

	expect(ticketsTakenUnawares({ orders: [order], tablets, rewinds })).toHaveLength(count);
});
