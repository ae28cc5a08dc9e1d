import { PRINTABLE_KINDS } from "@passbell/domain/printing/jobs.js";
import { requestWithOrder } from "./orderReplies.js";

export function createPrintingApi(request, getDeviceId) {
	const write = (name, id, fields) =>
		requestWithOrder(request, name, { id, body: { ...fields, deviceId: getDeviceId() } });

	return {
		fetchRules: () => request("getPrintRules"),

		/** Also renews a claim that this tablet holds. */
		claim: (ticketId, printerAddresses) =>
			write("claimTicket", ticketId, { kinds: PRINTABLE_KINDS, printerAddresses }),

		/** @param {{state: "printed" | "failed", reprint?: boolean}} outcome */
		reportOutcome: (ticketId, outcome, papers) =>
			write("reportOutcome", ticketId, { ...outcome, papers }),

		reportPapers: (orderId, papers) => write("reportPapers", orderId, { papers }),
	};
}
