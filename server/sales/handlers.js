import { salesDays, salesSummary } from "@passbell/domain/sales.js";

export const salesHandlers = {
	async getSales({ query }, { stored, tenant, now }) {
		const days = salesDays(query.range, now, tenant.timezone);
		return salesSummary(days, await stored.sales.onDays(days));
	},
};
