import { startUpgradedServer } from "./upgradedServer.js";

// Copies of order 1, enough for the migration to need a second batch.
const ADD_ORDERS = `
	INSERT INTO public.orders
	SELECT gen_random_uuid(), tenant_id, copy, -copy, created_at, total, type, status, is_open, '', '',
		(document::jsonb || jsonb_build_object('number', copy::text, 'address', null, 'customerPhone', null))::json
	FROM public.orders, generate_series(1001, 6001) AS copy WHERE number = 1`;

let server;

beforeAll(async () => {
	server = await startUpgradedServer({ sqlBefore: ADD_ORDERS });
});

afterAll(() => server.stop());

async function search(q) {
	const request = { caller: "staff", method: "POST", url: "/order-search", body: { q } };
	return (await server.send(request)).reply.orders;
}

test("an order from before the upgrade is found by its street", async () => {
	expect(await search("mill la")).toContainEqual(
		expect.objectContaining({ address: "12 Mill Lane" }),
	);
});

test("an order from before the upgrade is found by the start of its national number", async () => {
	expect(await search("0770")).toContainEqual(
		expect.objectContaining({ customerPhone: "+44 7700 900123" }),
	);
});

test("no order is left without keys", async () => {
	expect(await server.query("SELECT number FROM orders WHERE search_keys = ''")).toEqual([]);
});
