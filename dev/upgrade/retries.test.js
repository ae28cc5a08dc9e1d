import callsBefore from "./format1/callsBefore.json";
import { startUpgradedServer } from "./upgradedServer.js";

const [order] = callsBefore;
const [item, ...otherItems] = order.request.body.items;

let server;

const retry = ({ request }, fields) =>
	server.send({ ...request, body: { ...request.body, ...fields } });

beforeAll(async () => {
	server = await startUpgradedServer();
});

afterAll(() => server.stop());

describe("a retry that spans the upgrade gets its first reply", () => {
	test.each(callsBefore)("$title", async (call) => {
		expect(await retry(call)).toEqual({ status: call.status, reply: call.reply });
	});

	// 1.0.0 dropped such fields before it hashed a request, so it stored the same for these.
	test.each(callsBefore)("$title, with an unknown field", async (call) => {
		expect(await retry(call, { coupon: "SAVE5" })).toEqual({ status: 201, reply: call.reply });
	});

	test.each([
		["an unknown field in an item", { items: [{ ...item, sku: "M-1" }, ...otherItems] }],
		["a field that only another call takes", { phone: "07700 900123" }],
		["a total that doesn't match", { total: 1 }],
		["adjustments of its own design", { adjustments: { voucher: 500 } }],
	])("an order with %s", async (_what, fields) => {
		expect(await retry(order, fields)).toEqual({ status: 201, reply: order.reply });
	});
});

test("another order with an unknown field is refused, though 1.0.0 stored its key", async () => {
	const { reply } = await retry(order, { customerName: "Someone else", coupon: "SAVE5" });

	expect(reply.error.code).toBe("invalid");
});

test("an unknown field is refused in the repeat of an order from after the upgrade", async () => {
	const request = { ...order.request, key: "a new key" };
	await server.send(request);

	const { reply } = await retry({ request }, { allergies: "Sesame" });

	expect(reply.error.code).toBe("invalid");
});
