import { ORDER_TYPES } from "@passbell/domain/orders/status.js";
import * as v from "valibot";
import { orderShape } from "./shapes.js";

export const printRulesShape = v.object({
	rules: v.array(
		v.object({
			id: v.string(),
			remotePrinterId: v.string(),
			trigger: v.picklist(["on_new", "on_accept"]),
			orderTypes: v.array(v.picklist(ORDER_TYPES)),
			copies: v.number(),
		}),
	),
});

const outcomeShape = v.object({ order: orderShape });
const claimShape = v.object({
	claimed: v.boolean(),
	possibleDuplicate: v.boolean(),
	order: orderShape,
});

export function createPrintingApi(request, getDeviceId) {
	const post = (url, shape, fields) =>
		request({ method: "post", url, data: { ...fields, deviceId: getDeviceId() }, shape });

	return {
		fetchRules: () => request({ url: "/auto-print-rules", shape: printRulesShape }),

		/** Also renews a claim that this tablet holds. */
		claim: (ticketId) => post(`/tickets/${ticketId}/claim`, claimShape),

		/** @param {{state: "printed" | "failed", reprint?: boolean}} outcome */
		reportOutcome: (ticketId, outcome) =>
			post(`/tickets/${ticketId}/outcome`, outcomeShape, outcome),
	};
}
