import { aPaperRequest } from "../../dev/testing/requests.js";
import { aContext, aPlacedOrder, changed, NOW } from "../../dev/testing/ruleFixtures.js";
import { DAY } from "../time.js";
import { cancelOrder } from "./lifecycle.js";
import { awaitsSlip } from "./slips.js";
import { recordPapers } from "./tickets.js";

const KITCHEN_TICKET = "order-1_1";
const BAR_TICKET = "order-1_2";

/** @param papers overrides for `aPaperRequest`, each with the `deviceId` that reports it */
function cancelledAfter(...papers) {
	const rules = [{}, { remotePrinterId: "bar" }];
	const accepted = aPlacedOrder({}, aContext({ rules, workflow: { autoAccept: true } }));
	const report = (order, { deviceId = "A", ...paper }) =>
		recordPapers(order, { deviceId, papers: [aPaperRequest(paper)] }, NOW);
	return changed(papers.reduce(report, accepted), cancelOrder, { reason: "Oven broke" });
}

function slipsAfter(...papers) {
	const slips = cancelledAfter(...papers).tickets.filter(({ kind }) => kind === "cancellation");
	return slips.map(({ remotePrinterId, printer }) => [remotePrinterId, printer.address]);
}

test("a ticket that went to two printers gets a slip at each", () => {
	const papers = ["main", "spare"].map((host) => ({ ticketId: KITCHEN_TICKET, host }));

	expect(slipsAfter(...papers)).toEqual([
		["kitchen", "main:9100"],
		["kitchen", "spare:9100"],
	]);
});

test("two stations that share a printer get a slip each", () => {
	expect(slipsAfter({ ticketId: KITCHEN_TICKET }, { ticketId: BAR_TICKET })).toEqual([
		["kitchen", "kitchen:9100"],
		["bar", "kitchen:9100"],
	]);
});

test("a reprint that came before the station's own ticket adds no slip", () => {
	expect(slipsAfter({}, { ticketId: KITCHEN_TICKET })).toEqual([["kitchen", "kitchen:9100"]]);
});

test("two tablets' printers that share only an id are two printers", () => {
	const on = (deviceId, address) => ({ deviceId, printer: { id: "1", address, name: "Pass" } });

	expect(slipsAfter(on("A", "a:9100"), on("B", "b:9100"))).toHaveLength(2);
});

test("a receipt gets no slip", () => {
	expect(slipsAfter({ kind: "receipt" })).toEqual([]);
});

test.each([
	["is awaited on the next day", NOW + DAY / 2, true],
	["is given up on the day after", NOW + 1.5 * DAY, false],
])("a slip that never printed %s", (_title, todayStart, isAwaited) => {
	expect(awaitsSlip(cancelledAfter({}), todayStart)).toBe(isAwaited);
});
