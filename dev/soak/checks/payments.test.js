import { checkPayments } from "./payments.js";

const cash = (amount) => ({ amount, method: "cash" });
const confirmed = (method) => ({ orderId: "a", position: 0, amount: 1000, method });

function anOrder(overrides) {
	const basket = { items: [{ qty: 2, unitPrice: 500 }], adjustments: [], total: 1000 };
	const paid = { payments: [cash(1000)], amountDue: 0 };
	return { id: "a", number: "1", status: "completed", ...basket, ...paid, ...overrides };
}

function problemsWith({ order = anOrder(), rows = order.payments, ...records }) {
	const paymentRows = rows.map((row) => ({ ...row, orderId: "a" }));
	return checkPayments({ orders: [order], paymentRows, confirmedPayments: [], ...records })
		.problems;
}

test("an order that was paid, cancelled and refunded passes", () => {
	const order = anOrder({ status: "cancelled", payments: [cash(1000), cash(-1000)] });

	expect(problemsWith({ order, confirmedPayments: [confirmed("cash")] })).toEqual([]);
});

test.each([
	["has a total that its lines don't give", { total: 1100, amountDue: 100 }],
	["has payments and a balance that don't add up", { status: "cancelled" }],
	["paid more than its total", { payments: [cash(1000), cash(1000)], amountDue: -1000 }],
	["was refunded more than it paid", { payments: [cash(-1000)], amountDue: 2000 }],
])("it finds an order that %s", (problem, overrides) => {
	expect(problemsWith({ order: anOrder(overrides) })).toEqual([`#1 ${problem}`]);
});

test("a payment that the day report would leave out fails", () => {
	expect(problemsWith({ rows: [] })).toEqual(["#1 has other payments in the day report"]);
});

describe("two tills that were both told they had taken the money", () => {
	const confirmedPayments = [confirmed("other"), confirmed("cash")];
	const backToUnpaid = (payments) => [
		{ undone: [anOrder({ payments })], restored: [anOrder({ payments: [] })] },
	];

	test("fail", () => {
		expect(problemsWith({ confirmedPayments })).toEqual([
			"#1 lacks a payment or a refund that was confirmed",
		]);
	});

	test("pass if a rewind forgot the first", () => {
		const rewinds = backToUnpaid([{ amount: 1000, method: "other" }]);

		expect(problemsWith({ confirmedPayments, rewinds })).toEqual([]);
	});

	test("fail if the rewind forgot something else", () => {
		expect(problemsWith({ confirmedPayments, rewinds: backToUnpaid([]) })).toHaveLength(1);
	});
});
