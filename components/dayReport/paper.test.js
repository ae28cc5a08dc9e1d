import { businessDayAt } from "@passbell/domain/businessDay.js";
import { dayReport } from "@passbell/domain/dayReport.js";
import { sumOf } from "@passbell/domain/money.js";
import { MODEL_BY_LANGUAGE, papersOf } from "../../dev/testing/papers.js";
import { aTenant, NOW } from "../../dev/testing/ruleFixtures.js";
import { dayReportDocument } from "./paper.js";
import { sectionsOf } from "./sections.js";

const orders = (status, gross, sums) => ({
	status,
	gross,
	count: 1,
	tips: 0,
	amountDue: 0,
	...sums,
});
const line = (kind, amount, label = null, qty = 1) => ({ kind, amount, label, qty });

/** A day with one of everything. */
const SUMS = {
	orders: [
		orders("completed", 3300, { count: 2, tips: 200 }),
		orders("collected", 700, { amountDue: 700 }),
		orders("cancelled", 1000, { amountDue: -1000 }),
		orders("new", 450),
	],
	lines: [
		line("item", 3900, "Margherita", 3),
		line("discount", 500),
		line("delivery_fee", 250),
		line("fee", 100),
		line("tax", 250, "VAT"),
	],
	payments: [
		{ method: "cash", amount: 2000 },
		{ method: "online", amount: 1450 },
		{ method: "cash", amount: -300, isForOtherDay: true },
	],
};

function documentFor(tenant = aTenant()) {
	const report = dayReport(businessDayAt(NOW, tenant), SUMS);
	return dayReportDocument({ report, updatedAt: NOW, tenant });
}

async function linesOn(document) {
	const [paper] = await papersOf(document, { widthMm: 58 });
	return paper.lines.map(({ text }) => text.trim()).filter(Boolean);
}

test("the lines of each section come to its total", () => {
	const sections = sectionsOf(dayReport(businessDayAt(NOW, aTenant()), SUMS));
	const totalled = Object.values(sections).filter(({ total }) => total);

	expect(totalled.map(({ lines }) => sumOf(lines))).toEqual([4000, 3150, 3150]);
	expect(totalled.map(({ total }) => total.amount)).toEqual([4000, 3150, 3150]);
});

test("the whole report fits narrow paper", async () => {
	expect(await linesOn(documentFor())).toEqual([
		"The Copper Pot",
		"DAY REPORT",
		"Friday 5 June 2026",
		"As of 19:00, 5 Jun 2026",
		"--------------------------------",
		"Orders                         3",
		"--------------------------------",
		"SALES",
		"Items                     £39.00",
		"Discounts                 -£5.00",
		"Delivery fees              £2.50",
		"Fees                       £1.00",
		"Tax added                  £2.50",
		"Gross                     £40.00",
		"includes VAT               £2.50",
		"--------------------------------",
		"CASHING UP",
		"Gross                     £40.00",
		"Tips                       £2.00",
		"Still unpaid (1)          -£7.00",
		"Still to refund (1)       £10.00",
		"Paid, not yet accepted     £4.50",
		"Settled on other days    -£15.00",
		"For other days’ orders    -£3.00",
		"Money taken               £31.50",
		"--------------------------------",
		"BY METHOD",
		"Cash                      £17.00",
		"Card terminal              £0.00",
		"Other                      £0.00",
		"Online                    £14.50",
		"Money taken               £31.50",
		"after refunds of           £3.00",
		"--------------------------------",
		"NOT SOLD",
		"Rejected (0)               £0.00",
		"Missed (0)                 £0.00",
		"Cancelled (1)             £10.00",
		"Not yet accepted (1)       £4.50",
		"--------------------------------",
		"BEST SELLERS",
		"3 x Margherita            £39.00",
	]);
});

test("a day that ends late gives its hours", async () => {
	const document = documentFor(aTenant({ workflow: { dayEndsAt: 4 } }));

	expect(await linesOn(document)).toContain("Fri 04:00 to Sat 04:00");
});

test.each(Object.keys(MODEL_BY_LANGUAGE))(
	"it is one paper on a printer that speaks %s",
	async (language) => {
		expect(await papersOf(documentFor(), { language })).toHaveLength(1);
	},
);
