import * as v from "valibot";

export const serviceCalls = {
	checkHealth: {
		method: "GET",
		path: "/health",
		access: "anyone",
		summary: "Check that the server and its database work",
		reply: v.object({ service: v.literal("passbell"), status: v.literal("ok") }),
	},
	getOpenApi: {
		method: "GET",
		path: "/openapi.json",
		access: "anyone",
		summary: "Get this document",
		reply: v.looseObject({ openapi: v.string() }),
	},
};
