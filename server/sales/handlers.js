import { dayReport, dayToReport } from "@passbell/domain/dayReport.js";
import { salesDays, salesSpans, salesSummary } from "@passbell/domain/sales.js";

export const salesHandlers = {
	async getSales({ query }, { stored, tenant, now }) {
		const days = salesDays(query.range, now, tenant);
		return salesSummary(days, await stored.sales.inSpans(salesSpans(days)));
	},

	async getDayReport({ query }, { stored, tenant, now }) {
		const day = dayToReport(query.date, { tenant, now });
		return dayReport(day, await stored.sales.ofDay(day));
	},
};
