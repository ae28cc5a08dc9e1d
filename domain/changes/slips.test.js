import { BURGER, COLA, KITCHEN_AND_BAR, SALAD } from "../../dev/testing/changes.js";
import { aPaperRequest } from "../../dev/testing/requests.js";
import { aContext, aPlacedOrder, edited, NOW } from "../../dev/testing/ruleFixtures.js";
import { claimTicket, recordOutcome, recordPapers, TICKET_KINDS } from "../orders/tickets.js";
import { itemsOn } from "../printing/stations.js";
import { MINUTE, toIso } from "../time.js";

const KITCHEN = "order-1_1";
const BAR = "order-1_2";
const context = aContext({ rules: KITCHEN_AND_BAR, workflow: { autoAccept: true } });

const anOrderOf = (...items) => aPlacedOrder({ items }, context);
const withItems = (order, ...items) => edited(order, { items }, context);
const slipsOf = ({ tickets }) => tickets.filter(({ kind }) => kind === "change");

function sharesOf(order) {
	const namesOn = (ticket) => itemsOn([ticket], order).map(({ name }) => name);
	return order.tickets.map((ticket) => [ticket.remotePrinterId, ...namesOn(ticket)]);
}

function claim(order, ticketId, tablet) {
	const usual = { deviceId: "A", kinds: TICKET_KINDS, printerAddresses: [] };
	return claimTicket(order, ticketId, { ...usual, ...tablet }, tablet?.now ?? NOW);
}

function printed(order, ticketId, { deviceId = "A", ...paper } = {}) {
	const { kind } = order.tickets.find(({ id }) => id === ticketId);
	const papers = [aPaperRequest({ ticketId, kind, version: order.version, ...paper })];
	return recordOutcome(order, ticketId, { deviceId, state: "printed", reprint: true, papers }, NOW);
}

function reprinted(order, paper) {
	return recordPapers(order, { deviceId: "A", papers: [aPaperRequest(paper)] }, NOW);
}

describe("shares", () => {
	test("each ticket keeps its dishes when their places move", () => {
		const order = withItems(anOrderOf(SALAD, BURGER, COLA), COLA, BURGER);

		expect(sharesOf(order)).toEqual([
			["kitchen", "Burger"],
			["bar", "Cola"],
		]);
	});

	test("a dish that is sent again without its category is no change", () => {
		const order = anOrderOf(BURGER, COLA);

		expect(withItems(order, BURGER, { ...COLA, category: null })).toBe(order);
	});

	test("a dish of no category goes to every station", () => {
		const order = withItems(anOrderOf(BURGER), BURGER, { ...SALAD, category: null });

		expect(sharesOf(order)).toEqual([
			["kitchen", "Burger", "Salad"],
			["bar", "Salad"],
		]);
	});

	test("a new order gets no ticket that waits for Accept", () => {
		const manual = aContext({ rules: KITCHEN_AND_BAR });
		const order = aPlacedOrder({ items: [BURGER] }, manual);

		expect(edited(order, { items: [BURGER, COLA] }, manual).tickets).toEqual([]);
	});

	test("a removal reaches the paper even after its rule has been deleted", () => {
		const order = printed(anOrderOf(BURGER, COLA), BAR);

		expect(slipsOf(edited(order, { items: [BURGER] }))).toMatchObject([{ remotePrinterId: "bar" }]);
	});
});

test("a new price alone makes no slip", () => {
	const order = withItems(printed(anOrderOf(BURGER), KITCHEN), { ...BURGER, unitPrice: 800 });

	expect(order.total).toBe(1600);
	expect(slipsOf(order)).toEqual([]);
});

describe("claims", () => {
	const twiceChanged = withItems(withItems(printed(anOrderOf(BURGER), KITCHEN), SALAD), BURGER);
	const [first, second] = slipsOf(twiceChanged);

	test("a slip is refused until the one before it has printed", () => {
		expect(claim(twiceChanged, second.id).claimed).toBe(false);
		expect(claim(printed(twiceChanged, first.id), second.id).claimed).toBe(true);
	});

	test("a ticket that was taken over gets a slip for what the first tablet may have printed", () => {
		const changed = withItems(claim(anOrderOf(BURGER), KITCHEN).order, SALAD);
		const takenOver = claim(changed, KITCHEN, { deviceId: "B", now: NOW + 2 * MINUTE }).order;

		expect(slipsOf(printed(takenOver, KITCHEN, { deviceId: "B" }))).toHaveLength(1);
	});
});

describe("a reprint of the whole order", () => {
	test("adds no slip where the station's own says it all", () => {
		const order = reprinted(printed(anOrderOf(BURGER, COLA), KITCHEN));

		expect(slipsOf(withItems(order, SALAD, COLA))).toHaveLength(1);
	});

	test("gets a slip for just what the station's own leaves out", () => {
		const order = reprinted(printed(anOrderOf(BURGER, SALAD, COLA), KITCHEN));

		expect(slipsOf(withItems(order, BURGER))).toMatchObject([
			{ remotePrinterId: "kitchen", change: { lineIndexes: [0] } },
			{ remotePrinterId: "", change: { lineIndexes: [1] } },
		]);
	});

	test("that is reported late is followed by every change since, the latest last", () => {
		const order = withItems(printed(withItems(anOrderOf(BURGER), SALAD), KITCHEN), BURGER, SALAD);

		const slips = slipsOf(reprinted(order, { version: 1, when: toIso(NOW) }));

		expect(slips.map(({ change }) => change.version)).toEqual([3, 2, 3]);
	});
});
