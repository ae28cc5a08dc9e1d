import { backInStockSchema, soldOutSchema } from "../../dishes/schemas.js";
import { catalogueShape, soldOutShape } from "../shapes.js";

export const dishCalls = {
	getCatalogue: {
		method: "GET",
		path: "/dishes",
		access: "staff",
		summary: "List the dishes and modifiers of the last 30 days, each as it was last ordered",
		reply: catalogueShape,
	},
	getSoldOut: {
		method: "GET",
		path: "/sold-out",
		access: "staff",
		summary: "List what is sold out",
		reply: soldOutShape,
	},
	markSoldOut: {
		method: "POST",
		path: "/sold-out",
		access: "staff",
		changes: "soldOut",
		summary: "Mark a dish or a modifier sold out, until the day ends or until further notice",
		body: soldOutSchema,
		reply: soldOutShape,
		refusals: ["not_allowed"],
	},
	bringBack: {
		method: "POST",
		path: "/back-in-stock",
		access: "staff",
		changes: "soldOut",
		summary: "Bring back a dish or a modifier; a repeat changes nothing",
		body: backInStockSchema,
		reply: soldOutShape,
	},
};
