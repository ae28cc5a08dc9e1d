import { SECOND, toIso } from "@passbell/domain/time.js";
import { checkArrivals } from "./arrivals.js";
import { checkBoards } from "./boards.js";
import { checkCopies } from "./copies.js";
import { checkOrders } from "./orders.js";
import { checkTickets } from "./tickets.js";

function anOrder(overrides) {
	return {
		id: "a",
		number: "1",
		note: "Checkout 1",
		status: "new",
		createdAt: toIso(0),
		timeline: [],
		...overrides,
	};
}

function aPaper(overrides) {
	return {
		number: "1",
		kind: "order",
		station: "kitchen",
		printer: "kitchen",
		marks: [],
		isCut: true,
		...overrides,
	};
}

describe("every acknowledged order exists once", () => {
	const receipts = [{ reference: "Checkout 1", orderId: "a" }];
	const problemsWith = (orders) => checkOrders({ receipts, orders }).problems;

	test("one that is stored once passes", () => {
		expect(problemsWith([anOrder()])).toEqual([]);
	});

	test("a lost one fails", () => {
		expect(problemsWith([])).toEqual(["Checkout 1 is stored 0 times"]);
	});

	test("a doubled one fails", () => {
		expect(problemsWith([anOrder(), anOrder({ id: "b" })])).toEqual([
			"Checkout 1 is stored 2 times",
		]);
	});

	test("one that the storefront knows by another id fails", () => {
		expect(problemsWith([anOrder({ id: "b" })])).toEqual(["Checkout 1 is stored under another id"]);
	});
});

describe("every tablet ends with the server's board", () => {
	function problemsWith({ stored = [anOrder()], shown, todayStart = 0 }) {
		const tablets = [{ name: "tablet 1", orders: shown }];
		return checkBoards({ orders: stored, tablets, todayStart }).problems;
	}

	test("the same orders pass", () => {
		expect(problemsWith({ shown: [anOrder()] })).toEqual([]);
	});

	test("a missing order fails", () => {
		expect(problemsWith({ shown: [] })).toEqual(["tablet 1 lacks #1"]);
	});

	test("an order in another lane fails", () => {
		const shown = [anOrder({ status: "accepted" })];

		expect(problemsWith({ shown })).toEqual(["tablet 1 differs from the server on #1"]);
	});

	test("an order that only the tablet has fails", () => {
		expect(problemsWith({ stored: [], shown: [anOrder()] })).toHaveLength(1);
	});

	test("yesterday's finished order may be gone", () => {
		const stored = [anOrder({ status: "completed" })];

		expect(problemsWith({ stored, shown: [], todayStart: SECOND })).toEqual([]);
	});
});

describe("an order shows within 5 s whenever a path exists", () => {
	// Times are seconds after the order was placed.
	const anOutage = (part, from, to) => ({ part, from: from * SECOND, to: to * SECOND });

	function problemsWith({ shownAt, outages = [], standstills }) {
		const firstShownAt = new Map(shownAt === null ? [] : [["a", shownAt * SECOND]]);
		const tablets = [{ name: "tablet 1", path: ["tablet 1", "server A"], firstShownAt }];
		return checkArrivals({
			orders: [anOrder()],
			tablets,
			outages,
			standstills,
			endedAt: 60 * SECOND,
		}).problems;
	}

	test("5 s passes", () => {
		expect(problemsWith({ shownAt: 5 })).toEqual([]);
	});

	test("any longer fails", () => {
		expect(problemsWith({ shownAt: 5.5 })).toEqual(["tablet 1 had a path for 5500 ms without #1"]);
	});

	test("one that never shows fails", () => {
		expect(problemsWith({ shownAt: null })).toHaveLength(1);
	});

	test("the time starts again when the last of two outages ends", () => {
		const outages = [anOutage("server A", 4, 30), anOutage("tablet 1", 10, 12)];

		expect(problemsWith({ shownAt: 34, outages })).toEqual([]);
	});

	test("a slow recovery fails", () => {
		expect(problemsWith({ shownAt: 36, outages: [anOutage("tablet 1", 0, 30)] })).toHaveLength(1);
	});

	test("an outage that comes after the 5 s is no excuse", () => {
		expect(problemsWith({ shownAt: 31, outages: [anOutage("tablet 1", 6, 30)] })).toHaveLength(1);
	});

	test.each([
		[7, 0],
		[8, 1],
	])("with the relays at a standstill for 2 s, %i s gives %i failures", (shownAt, count) => {
		const standstills = [{ from: 2 * SECOND, to: 4 * SECOND }];

		expect(problemsWith({ shownAt, standstills })).toHaveLength(count);
	});

	test("an outage off the tablet's path is no excuse", () => {
		expect(problemsWith({ shownAt: 31, outages: [anOutage("server B", 0, 30)] })).toHaveLength(1);
	});
});

describe("every due ticket printed or shows as failed", () => {
	function aTicket(overrides) {
		const owed = { id: "a_1", kind: "order", remotePrinterId: "kitchen", copies: 1 };
		return { ...owed, state: "printed", claimedBy: [], ...overrides };
	}

	const aSlipFor = (name) => aTicket({ id: "a_2", kind: "cancellation", printer: { name } });
	const aTablet = (...failedTicketIds) => ({ failedTicketIds });

	function problemsWith({ status, tickets = [aTicket()], papers = [], tablets = [aTablet()] }) {
		return checkTickets({ orders: [anOrder({ status, tickets })], tablets, papers }).problems;
	}

	test("one that is on paper passes", () => {
		expect(problemsWith({ papers: [aPaper()] })).toEqual([]);
	});

	test("one that is only said to be printed fails", () => {
		expect(problemsWith({ papers: [] })).toEqual([
			"#1 has no order paper for kitchen; its ticket is printed",
		]);
	});

	test.each([
		["that broke off", { isCut: false }],
		["for another station", { station: "packing" }],
		["for another order", { number: "2" }],
	])("a paper %s does not count", (_title, difference) => {
		expect(problemsWith({ papers: [aPaper(difference)] })).toHaveLength(1);
	});

	test("a further reprint takes nothing away from both copies", () => {
		const papers = ["COPY 1 OF 2", "COPY 2 OF 2", "REPRINT"].map((mark) =>
			aPaper({ marks: [mark] }),
		);

		expect(problemsWith({ tickets: [aTicket({ copies: 2 })], papers })).toEqual([]);
	});

	test("the first of two copies, twice, is not enough", () => {
		const first = aPaper({ marks: ["COPY 1 OF 2"] });

		expect(
			problemsWith({ tickets: [aTicket({ copies: 2 })], papers: [first, first] }),
		).toHaveLength(1);
	});

	test("a failure that every tablet shows passes", () => {
		expect(problemsWith({ tablets: [aTablet("a_1"), aTablet("a_1")] })).toEqual([]);
	});

	test("a failure that one tablet hides fails", () => {
		expect(problemsWith({ tablets: [aTablet("a_1"), aTablet()] })).toHaveLength(1);
	});

	test("an order that was called off is owed no ticket", () => {
		expect(problemsWith({ status: "rejected" })).toEqual([]);
	});

	test("its cancellation slip is owed", () => {
		const tickets = [aTicket(), aSlipFor("kitchen")];

		expect(problemsWith({ status: "cancelled", tickets, papers: [aPaper()] })).toHaveLength(1);
	});

	test.each([
		["kitchen", 0],
		["packing", 1],
	])("a slip for the %s printer leaves %i of the kitchen's papers standing", (printer, count) => {
		const tickets = [aTicket(), aSlipFor(printer)];
		const papers = [aPaper(), aPaper({ kind: "cancellation", printer })];

		expect(problemsWith({ status: "cancelled", tickets, papers })).toHaveLength(count);
	});

	test("one slip does not stand for two", () => {
		const tickets = [aTicket(), aSlipFor("kitchen"), aSlipFor("packing")];
		const papers = [aPaper({ kind: "cancellation" })];

		expect(problemsWith({ status: "cancelled", tickets, papers })).not.toEqual([]);
	});

	test("a cancelled order's paper that no slip takes back fails", () => {
		expect(problemsWith({ status: "cancelled", papers: [aPaper()] })).toEqual([
			"#1 is cancelled, and no slip was due for kitchen on kitchen",
		]);
	});
});

describe("no second copy is unmarked", () => {
	const problemsWith = (...papers) =>
		checkCopies({ orders: [anOrder({ tickets: [] })], papers }).problems;

	test("a plain second copy fails", () => {
		expect(problemsWith(aPaper(), aPaper())).toEqual([
			"#1 (order, kitchen, only copy) came out again with no mark",
		]);
	});

	test.each(["POSSIBLE DUPLICATE", "REPRINT"])("one marked %s passes", (mark) => {
		expect(problemsWith(aPaper(), aPaper({ marks: [mark] }))).toEqual([]);
	});

	test("a mark on the first copy does not cover the second", () => {
		expect(problemsWith(aPaper({ marks: ["REPRINT"] }), aPaper())).toHaveLength(1);
	});

	test.each([
		[2, 0],
		[3, 1],
	])("of %i plain slips where two are owed, %i fail", (count, failing) => {
		const slip = { kind: "cancellation", remotePrinterId: "kitchen" };
		const papers = Array(count).fill(aPaper({ kind: "cancellation" }));

		const { problems } = checkCopies({ orders: [anOrder({ tickets: [slip, slip] })], papers });

		expect(problems).toHaveLength(failing);
	});

	test("a ticket that the server made twice is no excuse", () => {
		const ticket = { kind: "order", remotePrinterId: "kitchen" };
		const orders = [anOrder({ tickets: [ticket, ticket] })];

		expect(checkCopies({ orders, papers: [aPaper(), aPaper()] }).problems).toHaveLength(1);
	});

	test("the two copies that a rule asks for are not repeats", () => {
		const copies = ["COPY 1 OF 2", "COPY 2 OF 2"].map((label) => aPaper({ marks: [label] }));

		expect(problemsWith(...copies)).toEqual([]);
	});

	test.each([
		["another station's ticket", { station: "packing" }],
		["a cancellation slip", { kind: "cancellation" }],
	])("%s is not a repeat", (_title, difference) => {
		expect(problemsWith(aPaper(), aPaper(difference))).toEqual([]);
	});
});
