import { dayReportQuerySchema } from "../../dayReport.js";
import { salesQuerySchema } from "../../sales.js";
import { dayReportShape, salesShape } from "../shapes.js";

export const salesCalls = {
	getSales: {
		method: "GET",
		path: "/sales",
		access: "admins",
		summary: "Sum up sales by order type and by day",
		description:
			"An order counts once accepted, on the day that it is for, at its total without tips. Rejected and cancelled orders don't count. Days end at the workflow's `dayEndsAt`.",
		query: salesQuerySchema,
		reply: salesShape,
	},
	getDayReport: {
		method: "GET",
		path: "/day-report",
		access: "admins",
		summary: "Cash up one day: today, or the earlier `date`",
		description:
			"Orders count on the day that they are for, as they stand now. Money counts on the day that it was recorded, less refunds. `gross` = `subtotal` − `discounts` + `deliveryFees` + `fees` + `addedTax`. `taken` = `gross` + `tips` − `unpaid` + `toRefund` + `paidUnanswered` − `paidOnOtherDays` + `paidForOtherDays`.",
		query: dayReportQuerySchema,
		reply: dayReportShape,
	},
};
