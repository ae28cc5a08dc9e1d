import * as v from "valibot";
import { claimSchema, outcomeSchema, papersSchema } from "../../orders/ticketSchemas.js";
import { orderShape } from "../shapes.js";

export const ticketCalls = {
	claimTicket: {
		method: "POST",
		path: "/tickets/:id/claim",
		access: "staff",
		summary: "Claim a ticket for printing, or renew the claim",
		body: claimSchema,
		reply: v.object({ claimed: v.boolean(), possibleDuplicate: v.boolean(), order: orderShape }),
	},
	reportOutcome: {
		method: "POST",
		path: "/tickets/:id/outcome",
		access: "staff",
		summary: "Say whether a ticket was printed",
		body: outcomeSchema,
		reply: v.object({ order: orderShape }),
	},
	reportPapers: {
		method: "POST",
		path: "/orders/:id/papers",
		access: "staff",
		summary: "Say where an order has been printed, so that its slips go there",
		body: papersSchema,
		reply: v.object({ order: orderShape }),
	},
};
