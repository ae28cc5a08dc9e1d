import { PRINT_STATUSES } from "@passbell/domain/printing/status.js";

/** Why a printer can't print. `status` is a key of PRINT_STATUSES. */
export class PrinterFault extends Error {
	name = "PrinterFault";

	constructor(status, options) {
		super(PRINT_STATUSES[status].label, options);
		this.status = status;
	}
}
