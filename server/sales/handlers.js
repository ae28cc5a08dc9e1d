import { salesDays, salesSpans, salesSummary } from "@passbell/domain/sales.js";

export const salesHandlers = {
	async getSales({ query }, { stored, tenant, now }) {
		const days = salesDays(query.range, now, tenant);
		return salesSummary(days, await stored.sales.inSpans(salesSpans(days)));
	},
};
