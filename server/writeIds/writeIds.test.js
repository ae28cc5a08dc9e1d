import { CALLS } from "@passbell/domain/api/calls.js";
import { dataOf, outcomeOf, outcomesOf, times } from "../../dev/testing/apiChecks.js";
import { callRoute, EVERY_ROUTE, stock } from "../../dev/testing/everyRoute.js";
import { aBookingRequest, withKey } from "../../dev/testing/requests.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";

const server = setUpTestServer();

let restaurant;
let client;
let ids;

beforeEach(async () => {
	restaurant = await server.addRestaurant();
	client = restaurant.webAdmin;
	ids = await stock(restaurant);
});

const order = () => dataOf(client.get(`/orders/${ids.orders}`));
const delay = (writeId, version = 3) =>
	client.post(`/orders/${ids.orders}/delay`, { writeId, version, minutes: 5 });
const wasMade = async (writeId) =>
	(await dataOf(client.post("/settle-write", { writeId }))).wasMade;

async function whatTabletsSee() {
	const { orders, tenant, revisions } = await dataOf(client.get("/orders"));
	return { orders, tenant, revisions };
}

const CHANGES = EVERY_ROUTE.filter(({ name }) => CALLS[name].changes && !CALLS[name].creates);

test("every staff write takes a writeId, but for those that are safe to repeat without", () => {
	const isStaffWrite = ({ access, method, onlyReads }) =>
		["staff", "admins"].includes(access) && method !== "GET" && !onlyReads;
	const without = Object.keys(CALLS).filter(
		(name) => isStaffWrite(CALLS[name]) && !CALLS[name].changes,
	);

	expect(without.sort()).toEqual(["claimTicket", "reportOutcome", "reportPapers", "settleWrite"]);
});

test.each(CHANGES)("a repeat of $route gets the same reply and changes nothing", async (route) => {
	const write = () =>
		dataOf(callRoute(client, { ...route, input: { ...route.input, writeId: "w" } }, ids));
	const first = await write();
	const before = await whatTabletsSee();

	expect(await write()).toEqual(first);
	expect(await whatTabletsSee()).toEqual(before);
});

test("a repeat answers with the order as it is now, whatever its version", async () => {
	await delay("first");
	await delay("second", 4);

	expect(await dataOf(delay("first"))).toMatchObject({ version: 5 });
});

test("copies of one write that race are all answered, and made once", async () => {
	expect(await outcomesOf(times(5, () => delay("w")))).toEqual(times(5, () => "ok"));
	expect(await order()).toMatchObject({ version: 4 });
});

test("settling finds a write that was made", async () => {
	await delay("w");

	expect(await wasMade("w")).toBe(true);
});

test("a write that was refused counts as not made", async () => {
	await outcomeOf(delay("w", 1));

	expect(await wasMade("w")).toBe(false);
});

test("a write that arrives after it was settled is refused", async () => {
	await wasMade("w");

	expect(await outcomeOf(delay("w"))).toBe("422 withdrawn");
	expect(await order()).toMatchObject({ version: 3 });
});

test("when a write races its settling, the answer is what happened", async () => {
	for (const writeId of times(10, String)) {
		const { version } = await order();

		const [, answer] = await Promise.all([outcomeOf(delay(writeId, version)), wasMade(writeId)]);

		expect(answer).toBe((await order()).version > version);
	}
});

test("an id that was used on something else is refused, not taken for a repeat", async () => {
	await delay("w");

	expect(await outcomeOf(client.post("/pause", { minutes: 15, writeId: "w" }))).toBe(
		"422 key_reused",
	);
});

test("another restaurant's ids are its own", async () => {
	await (await server.addRestaurant()).webAdmin.post("/settle-write", { writeId: "w" });

	expect(await outcomeOf(delay("w"))).toBe("ok");
});

test("one id adds one reservation, even under a new Idempotency-Key", async () => {
	const add = () => client.post("/reservations", aBookingRequest({ writeId: "w" }), withKey());
	await add();

	expect(await outcomeOf(add())).toBe("422 key_reused");
});

test("a second till's payment of a draft by the same method is not taken for a repeat", async () => {
	const pay = (writeId) =>
		client.post(`/drafts/${ids.drafts}/mark-paid`, { method: "cash", writeId });
	await pay("first till");

	expect(await outcomeOf(pay("second till"))).toBe("422 not_allowed");
});

test.each([7, {}, "x".repeat(201)])(
	"an id that is not short text is refused (%#)",
	async (writeId) => {
		expect(await outcomeOf(delay(writeId))).toBe("400 invalid");
	},
);
