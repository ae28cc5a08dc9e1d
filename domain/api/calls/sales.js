import { salesQuerySchema } from "../../sales.js";
import { salesShape } from "../shapes.js";

export const salesCalls = {
	getSales: {
		method: "GET",
		path: "/sales",
		access: "admins",
		summary: "Sum up sales by order type and by day",
		query: salesQuerySchema,
		reply: salesShape,
	},
};
