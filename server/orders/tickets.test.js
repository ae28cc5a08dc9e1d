import { dataOf, responseTo, times, walk } from "../../dev/testing/apiChecks.js";
import { aPaperRequest, aPrintRule } from "../../dev/testing/requests.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";

const server = setUpTestServer();

let restaurant;

beforeEach(async () => {
	await server.clock.set("2026-06-05T23:50+01:00");
	restaurant = await server.addRestaurant();
	await saveRules([aPrintRule()]);
});

const post = (url, body) => dataOf(restaurant.webAdmin.post(url, body));
const saveRules = (rules) => dataOf(restaurant.webAdmin.put("/auto-print-rules", { rules }));
const claim = ({ id }, body) => post(`/tickets/${id}/claim`, { deviceId: "B", ...body });
const cancel = ({ id, version }) => post(`/orders/${id}/cancel`, { version, reason: "No dough" });
const report = ({ id }, papers) => post(`/orders/${id}/papers`, { deviceId: "A", papers });
const loadBoard = async () => (await dataOf(restaurant.webAdmin.get("/orders"))).orders;

async function anAcceptedOrder(request) {
	return walk(restaurant.webAdmin, await restaurant.placeOrder(request), "accepted");
}

/** As release 1.0.0 does it, without saying where. */
async function printSomewhere(ticket) {
	await claim(ticket);
	return (await post(`/tickets/${ticket.id}/outcome`, { deviceId: "B", state: "printed" })).order;
}

async function aSlipForTheBar() {
	const order = await anAcceptedOrder();
	await report(order, [aPaperRequest({ host: "bar" })]);
	return (await cancel(order)).tickets.at(-1);
}

describe("claims", () => {
	test("a ticket of a kind that the tablet doesn't list is refused", async () => {
		const [ticket] = (await anAcceptedOrder()).tickets;

		expect(await claim(ticket, { kinds: ["receipt"] })).toMatchObject({ claimed: false });
	});

	test.each([
		["has its printer", { printerAddresses: ["bar:9100"] }, true],
		["printed the paper", { deviceId: "A" }, true],
		["has another printer", { printerAddresses: ["kitchen:9100"] }, false],
		["names no printers", {}, false],
	])("whether a slip goes to a tablet that %s", async (_which, body, claimed) => {
		expect(await claim(await aSlipForTheBar(), body)).toMatchObject({ claimed });
	});

	test("a tablet that never names its printers gets the slips for what it printed", async () => {
		const printed = await printSomewhere((await anAcceptedOrder()).tickets[0]);

		const slip = (await cancel(printed)).tickets[1];

		expect(slip).toMatchObject({ kind: "cancellation", remotePrinterId: "kitchen" });
		expect(await claim(slip)).toMatchObject({ claimed: true });
	});
});

describe("papers", () => {
	test("a repeated report changes nothing", async () => {
		const order = await anAcceptedOrder();
		const papers = [aPaperRequest()];

		const first = await report(order, papers);

		expect(first.order.papers).toEqual([{ ...papers[0], deviceId: "A" }]);
		expect(await report(order, papers)).toEqual(first);
	});

	test.each([
		["papers[0].when", [aPaperRequest({ when: "just now" })]],
		["papers", times(51, () => aPaperRequest())],
	])("a report with bad %s is refused", async (field, papers) => {
		const { id } = await anAcceptedOrder();

		const sending = restaurant.webAdmin.post(`/orders/${id}/papers`, { deviceId: "A", papers });

		expect(Object.keys((await responseTo(sending)).data.error.fields)).toEqual([field]);
	});
});

test("a fresh load has yesterday's order until its slip has printed", async () => {
	const slip = await aSlipForTheBar();
	await server.clock.set("2026-06-06T00:10+01:00");

	expect(await loadBoard()).toHaveLength(1);
	await post(`/tickets/${slip.id}/outcome`, { deviceId: "B", state: "printed", reprint: true });
	expect(await loadBoard()).toEqual([]);
});

test.each([
	["yesterday", "2026-06-06T23:59+01:00", "claimed"],
	["before yesterday", "2026-06-07T00:01+01:00", "withdrawn"],
])("a slip from %s, asked for at %s, is %s", async (_day, now, state) => {
	const slip = await aSlipForTheBar();
	await server.clock.set(now);

	const { order } = await claim(slip, { deviceId: "A" });

	expect(order.tickets.at(-1).state).toBe(state);
});

describe("categories", () => {
	const items = ["Grill", " Drinks "].map((category) => ({
		name: "Dish",
		qty: 1,
		unitPrice: 100,
		category,
	}));

	test("a paid draft's items go to their stations", async () => {
		await saveRules(["drinks", "grill"].map((name) => aPrintRule({ categories: [name] })));
		const { id } = await restaurant.placeDraft({ items });

		await post(`/drafts/${id}/mark-paid`, { method: "cash" });

		const [{ tickets }] = await loadBoard();
		expect(tickets).toMatchObject([{ itemIndexes: [1] }, { itemIndexes: [0] }]);
	});

	test("the storefront gets an item's category back", async () => {
		expect((await restaurant.placeOrder({ items })).items[1].category).toBe("Drinks");
	});

	test("a rule that is saved without its categories keeps them", async () => {
		const [{ id }] = (await saveRules([aPrintRule({ categories: ["Grill"] })])).rules;

		const { rules } = await saveRules([aPrintRule({ id, copies: 2 })]);

		expect(rules).toMatchObject([{ copies: 2, categories: ["Grill"] }]);
	});
});
