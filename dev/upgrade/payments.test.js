import { upgradedOrder } from "@passbell/domain/orders/earlierCopies.js";
import { HOUR } from "@passbell/domain/time.js";
import pick from "lodash/pick.js";
import { eventually } from "../testing/apiChecks.js";
import saved from "./format1/tablet.json";
import { startUpgradedServer } from "./upgradedServer.js";

const MONEY = ["reference", "adjustments", "payments", "amountDue", "paymentStatus", "paidMethod"];
const PAID_LATE = "2026-06-05T09:30:00.000Z";

const cachedOrders = saved.storage[`cache/${saved.storage.connection.tenantId}/orders`];

let server;

const get = async (url) => (await server.send({ caller: "staff", method: "GET", url })).reply;
const stored = async (number) =>
	(await server.query("SELECT document FROM orders WHERE number = $1", [number]))[0].document;
const sumsByMethod = () =>
	server.query("SELECT method, sum(amount)::integer FROM payments GROUP BY method ORDER BY method");

describe("after the upgrade", () => {
	beforeAll(async () => {
		server = await startUpgradedServer({
			sqlBefore: `
			UPDATE orders SET created_at = created_at - interval '1 year' WHERE number = 2;
			UPDATE orders SET document = regexp_replace(
				document::text, '("what":"paid"[^}]*"when":")[^"]+', '\\1${PAID_LATE}'
			)::json`,
		});
	});

	afterAll(() => server.stop());

	test.each([
		["online", "4", { amount: 2800, method: "online" }],
		["as a draft", "11", { amount: 650, method: "cash" }],
	])("an order that was paid %s has a payment from when it came", async (_how, number, payment) => {
		const { payments, createdAt } = await stored(number);

		expect(payments).toEqual([{ ...payment, when: createdAt }]);
	});

	test("an order that was marked paid has a payment from that moment", async () => {
		expect((await stored("1")).payments).toEqual([
			{ amount: 1900, method: "card_terminal", when: PAID_LATE },
		]);
	});

	test("an unpaid order has its total due", async () => {
		expect(await stored("6")).toMatchObject({ payments: [], amountDue: 1900 });
	});

	test("every payment can be summed", async () => {
		expect(await sumsByMethod()).toEqual([
			{ method: "card_terminal", sum: 1900 },
			{ method: "cash", sum: 650 },
			{ method: "online", sum: 12950 },
		]);
	});

	test("an unpaid order that was collected and a recent refund are outstanding", async () => {
		expect((await get("/outstanding-orders")).orders).toMatchObject([
			{ number: "10", amountDue: 1900 },
			{ number: "3", amountDue: -1900 },
		]);
	});

	test("last year's refund, which is left off that list, is still due in its order", async () => {
		expect(await stored("2")).toMatchObject({ refundDue: true, amountDue: -1900 });
	});

	test.each(cachedOrders)(
		"a tablet's copy of #$number gains what the server's has",
		async (copy) => {
			expect(pick(upgradedOrder(copy), MONEY)).toEqual(pick(await stored(copy.number), MONEY));
		},
	);

	test("a paid delivery that was out completes by itself, and an unpaid order stays", async () => {
		await server.clock.advance(2 * HOUR);

		await eventually(async () => expect((await stored("9")).status).toBe("completed"));
		expect((await stored("10")).status).toBe("collected");
	});
});
