import { drawText } from "../../dev/printer/drawText.js";
import { readPaper } from "../../dev/printer/paper.js";
import { papersOf } from "../../dev/testing/papers.js";
import { aPlacedOrder, aTenant, changed, movedThrough } from "../../dev/testing/ruleFixtures.js";
import { markOrderPaid, markOrderRefunded } from "../orders/lifecycle.js";
import { ticketDocument } from "./ticket.js";

const DELIVERY = {
	type: "delivery",
	reference: "WEB-7781",
	customerPhone: "07700 900123",
	note: "Ring twice",
	items: [{ name: "Margherita", qty: 2, unitPrice: 1950, modifiers: ["Extra basil"] }],
	deliveryFee: 250,
	adjustments: [
		{ kind: "discount", label: "WELCOME5", amount: 500 },
		{ kind: "tip", amount: 300 },
		{ kind: "included_tax", label: "VAT", amount: 608 },
	],
	paymentStatus: "unpaid",
};

const documentOf = (order, options) =>
	ticketDocument({ order, tenant: aTenant(), layout: "receipt", ...options });
const paperOf = async (...given) => (await papersOf(documentOf(...given), { widthMm: 58 }))[0];
const textOf = async (...given) => readPaper(await paperOf(...given)).text;

test("a receipt holds all that the customer and the driver need, in reading order", async () => {
	const receiptWords = { header: "4 High Street\nVAT GB 123", footer: "Thank you" };

	const text = await textOf(aPlacedOrder(DELIVERY), { receiptWords });

	expect(text.split(/\n(?:-+\n)?/)).toEqual([
		"The Copper Pot",
		"4 High Street",
		"VAT GB 123",
		"RECEIPT",
		"#41",
		"DELIVERY",
		"Ref: WEB-7781",
		"Placed 19:00, Fri 5 Jun 2026",
		"2 x Margherita            £39.00",
		"     Extra basil",
		"Subtotal                  £39.00",
		"Delivery fee               £2.50",
		"WELCOME5                  -£5.00",
		"Tip                        £3.00",
		"TOTAL                     £39.50",
		"includes VAT               £6.08",
		"COLLECT £39.50",
		"For: Ana",
		"To: 12 Mill Lane",
		"Tel: 07700 900123",
		"Note: Ring twice",
		"Thank you",
	]);
});

test("what to collect is large, and the dishes are too small to cook from", async () => {
	const { lines } = await paperOf(aPlacedOrder(DELIVERY));
	const lineWith = (words) => lines.find(({ text }) => text.includes(words));

	expect(lineWith("COLLECT")).toMatchObject({ width: 2, height: 2, inverted: true });
	expect(lineWith("Margherita")).toMatchObject({ width: 1, height: 1 });
});

test("a paid order's receipt says how it was paid, and asks for nothing", async () => {
	const text = await textOf(changed(aPlacedOrder(DELIVERY), markOrderPaid, { method: "cash" }));

	expect(text).toMatch(/Paid in cash +£39.50/);
	expect(text).not.toContain("COLLECT");
});

test("a rejected order's receipt shows the refund as due, and then as made", async () => {
	const rejected = movedThrough(aPlacedOrder(), ["rejected"]);
	const refunded = changed(rejected, markOrderRefunded, { method: "online" });

	expect(await textOf(rejected)).toMatch(/rejected\nPaid online +£19.00\nRefund due +£19.00/);
	expect(await textOf(refunded)).toMatch(/Paid online +£19.00\nRefunded online +£19.00\n-/);
});

test("a right-to-left amount is drawn in one piece beside our word", async () => {
	const tenant = aTenant({ currency: "KWD", locale: "ar-KW" });
	const draw = jest.fn(drawText);

	await papersOf(documentOf(aPlacedOrder(DELIVERY), { tenant }), {}, draw);

	const text = expect.stringMatching(/^COLLECT \u2068٣٫٩٥٠ .+\u2069$/);
	expect(draw).toHaveBeenCalledWith(expect.objectContaining({ text }));
});

describe("the kitchen ticket, for a restaurant with one paper,", () => {
	const kitchenText = (details) => textOf(aPlacedOrder(details), { layout: "kitchen" });

	test("gives the amount to collect, and no other money", async () => {
		const text = await kitchenText(DELIVERY);

		expect(text.match(/.*£.*/g)).toEqual(["Collect £39.50"]);
		expect(text).not.toMatch(/WELCOME5|Tip|VAT/);
	});

	test("gives the phone of a delivery, and not of a pickup", async () => {
		expect(await kitchenText(DELIVERY)).toContain("Tel: 07700 900123");
		expect(await kitchenText({ ...DELIVERY, type: "pickup" })).not.toContain("07700");
	});

	test("gives the platform's reference", async () => {
		expect(await kitchenText(DELIVERY)).toContain("Ref: WEB-7781");
	});
});
