export { printRulesShape } from "@passbell/domain/api/shapes.js";

export function createPrintingApi(request, getDeviceId) {
	const write = (name, id, fields) =>
		request(name, { id, body: { ...fields, deviceId: getDeviceId() } });

	return {
		fetchRules: () => request("getPrintRules"),

		/** Also renews a claim that this tablet holds. */
		claim: (ticketId) => write("claimTicket", ticketId),

		/** @param {{state: "printed" | "failed", reprint?: boolean}} outcome */
		reportOutcome: (ticketId, outcome) => write("reportOutcome", ticketId, outcome),
	};
}
