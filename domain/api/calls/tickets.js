import * as v from "valibot";
import { claimSchema, outcomeSchema, papersSchema } from "../../orders/ticketSchemas.js";
import { orderShape } from "../shapes.js";

export const ticketCalls = {
	claimTicket: {
		method: "POST",
		path: "/tickets/:id/claim",
		access: "staff",
		summary: "Claim a ticket for printing, or renew the claim",
		description:
			"An order gets a ticket when it reaches an auto-print rule's trigger and type. One that " +
			"arrives accepted fires the `on_accept` rules, and the `on_new` rules for the items that " +
			"those leave out at each printer ID. A claim lasts 2 minutes. Another device can take " +
			"over a lapsed one, and `possibleDuplicate` is then true, as it is for any order from " +
			"before a restored backup. `claimed` is false for a ticket " +
			"whose `kind` is not in `kinds`. A slip that names a `printer` goes only to the device " +
			"that used it, or one that lists its address.",
		body: claimSchema,
		reply: v.object({ claimed: v.boolean(), possibleDuplicate: v.boolean(), order: orderShape }),
	},
	reportOutcome: {
		method: "POST",
		path: "/tickets/:id/outcome",
		access: "staff",
		summary: "Say whether a ticket was printed",
		description:
			"`failed` counts only from the claim's holder. `printed` counts from any device that has " +
			"held it, or from any with `reprint`. An outcome that doesn't count is ignored. A ticket " +
			"that is printed with no `papers` gets one whose `printer` is null.",
		body: outcomeSchema,
		reply: v.object({ order: orderShape }),
	},
	reportPapers: {
		method: "POST",
		path: "/orders/:id/papers",
		access: "staff",
		summary: "Say where an order has been printed, so that its slips go there",
		description:
			"A paper is what came out of a printer, or may have; the order keeps each once. An order " +
			"that becomes final has its unprinted tickets withdrawn. If it was rejected or cancelled, " +
			"each printer with a paper of kind `order` gets a ticket of kind `cancellation`, once for " +
			"each printer ID that printed there.",
		body: papersSchema,
		reply: v.object({ order: orderShape }),
	},
};
