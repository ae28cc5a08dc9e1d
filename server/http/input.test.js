import fc from "fast-check";
import { outcomeOf, responseTo } from "../../dev/testing/apiChecks.js";
import { allowedClient, callRoute, EVERY_ROUTE, stock } from "../../dev/testing/everyRoute.js";
import { anOrderRequest } from "../../dev/testing/requests.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";

const server = setUpTestServer();

const RUNS = { seed: 20260605, numRuns: 60 };

const awkwardText = fc.string({
	unit: fc.constantFrom("\0", "\ud83d", "\ude00", "\\", "%", "'", "$", "{", "1", "-", " ", "é"),
});
const awkwardValue = fc.oneof(
	awkwardText,
	fc.jsonValue({ maxDepth: 2 }),
	fc.constantFrom(undefined, null, -1, 0.5, 2 ** 31, 2 ** 53, 1e21, 1e308, "1 2", "9".repeat(30)),
	fc.constantFrom(
		"0000-01-01",
		"9999-12-31",
		"2999-12-31T23:59-12:00",
		"㍿".repeat(200),
		"x".repeat(5000),
	),
	fc.constantFrom(
		[null],
		[[]],
		{ toString: 1 },
		{ constructor: 1 },
		{ length: 1e9 },
		JSON.parse('{"__proto__":{"a":1}}'),
	),
);

/** A valid input with one part, at any depth, or the whole of it, replaced by an awkward value. */
function spoilt(input) {
	if (typeof input !== "object" || input === null) return awkwardValue;
	const withPartSpoilt = Object.keys(input).map((key) =>
		spoilt(input[key]).map((part) =>
			Object.assign(Array.isArray(input) ? [] : {}, input, { [key]: part }),
		),
	);
	if (withPartSpoilt.length === 0) return awkwardValue;
	return fc.oneof(
		{ arbitrary: awkwardValue, weight: 1 },
		{ arbitrary: fc.oneof(...withPartSpoilt), weight: 5 },
	);
}

/** A URL can carry only text, though a name may come twice. */
function spoiltQuery(query) {
	const text = awkwardValue.map((value) =>
		typeof value === "string" ? value : JSON.stringify(value),
	);
	const pair = fc.tuple(fc.constantFrom(...Object.keys(query), "constructor"), text);
	return fc.array(pair, { minLength: 1, maxLength: 2 }).map((pairs) => new URLSearchParams(pairs));
}

async function restaurantFor(row) {
	const restaurant = await server.addRestaurant();
	const client = allowedClient(row, restaurant);
	return { id: restaurant.id, client, ids: await stock(restaurant) };
}

function everythingStoredFor(tenantId) {
	const tables = ["orders", "drafts", "reservations", "idempotency_keys"];
	const rows = tables.map((table) => `SELECT ${table}::text FROM ${table} WHERE tenant_id = $1`);
	const sql = `SELECT tenants::text FROM tenants WHERE id = $1 UNION ${rows.join(" UNION ")} ORDER BY 1`;
	return server.ask("query", sql, [tenantId]);
}

test.each(EVERY_ROUTE.filter(({ input }) => input))(
	"$route takes spoilt input or refuses it whole",
	async (row) => {
		const { id, client, ids } = await restaurantFor(row);
		const inputs = row.route.startsWith("GET") ? spoiltQuery(row.input) : spoilt(row.input);
		let before = await everythingStoredFor(id);

		const property = fc.asyncProperty(inputs, async (input) => {
			const outcome = await outcomeOf(callRoute(client, { ...row, input }, ids));
			const after = await everythingStoredFor(id);

			expect(outcome).toMatch(/^(ok|4\d\d \w+)$/);
			if (outcome !== "ok") expect(after).toEqual(before);
			before = after;
		});

		await fc.assert(property, RUNS);
	},
);

describe("on one restaurant", () => {
	let restaurant;

	beforeAll(async () => {
		restaurant = await server.addRestaurant();
	});

	const call = (row, ids) => callRoute(allowedClient(row, restaurant), row, ids);
	const allIds = (id) => ({ orders: id, tickets: id, drafts: id, reservations: id });
	const postOrder = (text) =>
		callRoute(restaurant.storefront, {
			route: "POST /storefront/orders",
			input: Buffer.from(text),
		});

	test("an order in Latin-1 is refused, not stored with its allergy garbled", async () => {
		const order = JSON.stringify(anOrderRequest({ allergyNote: "céleri, sésame" }));

		expect(await outcomeOf(postOrder(Buffer.from(order, "latin1")))).toBe("400 invalid");
	});

	test.each([
		["is missing", "", "400 invalid"],
		["is cut short", '{"version":', "400 invalid"],
		["is nested 100,000 deep", `${"[".repeat(1e5)}${"]".repeat(1e5)}`, "400 invalid"],
		["is over 256 KiB", `"${"x".repeat(256 * 1024)}"`, "413 too_large"],
	])("every route that takes a body refuses one that %s", async (_flaw, text, expected) => {
		const rows = EVERY_ROUTE.filter(({ route, input }) => input && !route.startsWith("GET"));

		for (const row of rows) {
			const outcome = await outcomeOf(call({ ...row, input: Buffer.from(text) }, allIds("1")));

			expect([row.route, outcome]).toEqual([row.route, expected]);
		}
	});

	test.each([
		["a number", "41"],
		["a NUL", "%00"],
		["a broken escape", "%E0%A4%A"],
		["very long", "x".repeat(500)],
	])("an id that is %s is not found on any route", async (_flaw, id) => {
		for (const row of EVERY_ROUTE.filter(({ route }) => route.includes(":id"))) {
			expect([row.route, await outcomeOf(call(row, allIds(id)))]).toEqual([
				row.route,
				"404 not_found",
			]);
		}
	});

	test.each(["type", "note", "items", "deliveryFee"])(
		"an order whose %s is nested 100,000 deep is refused",
		async (field) => {
			const text = JSON.stringify(anOrderRequest({ [field]: "DEEP" }));
			const deep = `${"[".repeat(1e5)}${"]".repeat(1e5)}`;

			expect(await outcomeOf(postOrder(text.replace('"DEEP"', deep)))).toBe("400 invalid");
		},
	);

	test("a refusal names the field at fault, in words for staff", async () => {
		const order = anOrderRequest({ items: [{ name: "Soup", qty: 0, unitPrice: 500 }] });
		const message = "Quantity must be a whole number from 1 to 999";

		const { data } = await responseTo(postOrder(JSON.stringify(order)));

		expect(data).toEqual({
			error: { code: "invalid", message, fields: { "items[0].qty": message } },
		});
	});

	test("a body that starts with a byte order mark is read", async () => {
		expect(await outcomeOf(postOrder(`\uFEFF${JSON.stringify(anOrderRequest())}`))).toBe("ok");
	});

	test("a NUL or half an emoji in a note doesn't lose the order", async () => {
		const { id } = await restaurant.placeOrder({ note: "no\0 onions \ud83d" });

		expect((await restaurant.webAdmin.get(`/orders/${id}`)).data.note).toBe("no onions");
	});
});
