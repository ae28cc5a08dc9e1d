import { businessDayAt } from "@passbell/domain/businessDay.js";
import { dayReport } from "@passbell/domain/dayReport.js";
import { wantedAt } from "@passbell/domain/orders/later.js";
import { salesSummary } from "@passbell/domain/sales.js";
import { DAY, isWithin } from "@passbell/domain/time.js";
import fc from "fast-check";
import sum from "lodash/sum.js";
import sumBy from "lodash/sumBy.js";
import { anyHistory, played } from "../../dev/testing/histories.js";
import { setUpStorages } from "../../dev/testing/storages.js";

const { inPostgres, inMemory } = setUpStorages();

/** Stores a played history, and gives the report and the sales of each day that it touches. */
async function cashUp({ tenant, saves, start, end }, open = inMemory) {
	const {
		storage,
		tenant: { id },
	} = await open();
	await storage.withTenantLocked({ tenantId: id, now: end }, async ({ stored }) => {
		for (const order of saves) await stored.orders.save(order);
	});

	const days = [businessDayAt(start, tenant)];
	while (days.at(-1).start < end + 2 * DAY) days.push(businessDayAt(days.at(-1).end, tenant));
	const { sales } = storage.ofTenant(id);
	return {
		reports: await Promise.all(days.map(async (day) => dayReport(day, await sales.ofDay(day)))),
		daily: salesSummary(days, await sales.inSpans(days)).daily,
	};
}

function forAnyHistory(check, numRuns = 100) {
	const property = fc.asyncProperty(anyHistory, (history) => check(played(history)));
	return fc.assert(property, { seed: 15, numRuns });
}

function forAnyReport(check) {
	return forAnyHistory(async (history) => {
		for (const report of (await cashUp(history)).reports) check(report, history.orders);
	});
}

test("items, discounts, fees and added tax come to gross", () =>
	forAnyReport(({ subtotal, discounts, deliveryFees, fees, addedTax, gross }) => {
		expect(subtotal - discounts + deliveryFees + fees + addedTax).toBe(gross);
	}));

test("the methods come to the money taken", () =>
	forAnyReport(({ byMethod, taken }) => {
		expect(sum(Object.values(byMethod))).toBe(taken);
	}));

test("every difference between gross and the money taken is accounted for", () =>
	forAnyReport((report) => {
		const owed = report.toRefund.amount - report.unpaid.amount;
		const otherDays = report.paidForOtherDays - report.paidOnOtherDays;

		expect(report.gross + report.tips + owed + report.paidUnanswered + otherDays).toBe(
			report.taken,
		);
	}));

test("what is put down to other days was recorded on other days", () =>
	forAnyReport((report, orders) => {
		const day = { start: Date.parse(report.start), end: Date.parse(report.end) };
		const payments = orders
			.filter((order) => isWithin(day, wantedAt(order)))
			.flatMap((order) => order.payments.filter(({ when }) => !isWithin(day, when)));

		expect(report.paidOnOtherDays).toBe(sumBy(payments, "amount"));
	}));

test("each order is counted once, on one day", () =>
	forAnyHistory(async (history) => {
		const { reports } = await cashUp(history);

		const groups = reports.flatMap((day) => [
			day,
			day.rejected,
			day.missed,
			day.cancelled,
			day.unanswered,
		]);

		expect(sumBy(groups, "count")).toBe(history.orders.length);
	}));

test("each payment and refund is counted once, on one day", () =>
	forAnyHistory(async (history) => {
		const { reports } = await cashUp(history);

		const payments = history.orders.flatMap((order) => order.payments);

		expect(sumBy(reports, "taken")).toBe(sumBy(payments, "amount"));
	}));

test("the report agrees with Sales", () =>
	forAnyHistory(async (history) => {
		const { reports, daily } = await cashUp(history);

		expect(reports).toMatchObject(daily);
	}));

test("PostgreSQL gives the same figures as storage in memory", () =>
	forAnyHistory(async (history) => {
		expect(await cashUp(history, inPostgres)).toEqual(await cashUp(history, inMemory));
	}, 50));
