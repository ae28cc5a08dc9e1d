import { salesQuerySchema } from "../../sales.js";
import { salesShape } from "../shapes.js";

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
};
